/** The colours that a category can take, and the eight categories that every install starts with. */
import type { Category } from './types';

/** A category stores the light value and is drawn with its dark twin in the dark theme. */
export const SWATCHES = {
  gold: { light: '#846900', dark: '#F9CF51' },
  rust: { light: '#783C09', dark: '#FFAE87' },
  blue: { light: '#2469CF', dark: '#0CABFF' },
  red: { light: '#6C061B', dark: '#FC6654' },
  green: { light: '#06633F', dark: '#96F0C0' },
  violet: { light: '#754E8D', dark: '#B187CC' },
  indigo: { light: '#1B2493', dark: '#B1C6FF' },
  pink: { light: '#B43F6C', dark: '#F67EA8' },
  teal: { light: '#1B7875', dark: '#42A89C' },
  olive: { light: '#637242', dark: '#909F6F' },
  plum: { light: '#63095A', dark: '#DBABCF' },
  slate: { light: '#394248', dark: '#D2DEE4' },
} as const;

/** The same on every install, so that histories from two phones merge. */
export const CATEGORY_IDS = {
  potty: '00000000-0000-4000-8000-000000000001',
  meal: '00000000-0000-4000-8000-000000000002',
  water: '00000000-0000-4000-8000-000000000003',
  medication: '00000000-0000-4000-8000-000000000004',
  walk: '00000000-0000-4000-8000-000000000005',
  training: '00000000-0000-4000-8000-000000000006',
  nap: '00000000-0000-4000-8000-000000000007',
  play: '00000000-0000-4000-8000-000000000008',
} as const;

export const DEFAULT_CATEGORIES: Category[] = (
  [
    ['potty', 'Potty', 'sprout', 'gold'],
    ['meal', 'Meal', 'bone', 'rust'],
    ['water', 'Water', 'droplet', 'blue'],
    ['medication', 'Medication', 'pill', 'red'],
    ['walk', 'Walk', 'footprints', 'green'],
    ['training', 'Training', 'graduation-cap', 'violet'],
    ['nap', 'Nap', 'moon', 'indigo'],
    ['play', 'Play', 'volleyball', 'pink'],
  ] as const
).map(([key, name, icon, swatch], sortOrder) => ({
  id: CATEGORY_IDS[key],
  name,
  icon,
  color: SWATCHES[swatch].light,
  isPotty: key === 'potty',
  hidden: false,
  sortOrder,
  isDefault: true,
}));

/** A restored file may use its own ids, so the icon and the name identify a dose too. */
export function isMedication({ id, icon, name }: Category): boolean {
  return id === CATEGORY_IDS.medication || icon === 'pill' || name.toLowerCase() === 'medication';
}
