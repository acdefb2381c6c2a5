/** The icons that a category can take, and a category drawn with its own. */
import type { LucideIcon } from 'lucide-react-native';
import Bath from 'lucide-react-native/icons/bath';
import Bone from 'lucide-react-native/icons/bone';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Car from 'lucide-react-native/icons/car';
import Cookie from 'lucide-react-native/icons/cookie';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Scissors from 'lucide-react-native/icons/scissors';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Toilet from 'lucide-react-native/icons/toilet';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import type { Category } from '@/lib/rules/types';
import { size, useCategoryColor } from '@/theme';

import { Bubble } from '../ui/bubble';

/** By Lucide name. */
export const CATEGORY_ICONS = new Map<string, LucideIcon>([
  ['sprout', Sprout],
  ['bone', Bone],
  ['droplet', Droplet],
  ['pill', Pill],
  ['footprints', Footprints],
  ['graduation-cap', GraduationCap],
  ['moon', Moon],
  ['volleyball', Volleyball],
  ['paw-print', PawPrint],
  ['dog', Dog],
  ['toilet', Toilet],
  ['utensils', Utensils],
  ['cookie', Cookie],
  ['syringe', Syringe],
  ['stethoscope', Stethoscope],
  ['thermometer', Thermometer],
  ['heart-pulse', HeartPulse],
  ['weight', Weight],
  ['bath', Bath],
  ['scissors', Scissors],
  ['brush-cleaning', BrushCleaning],
  ['house', House],
  ['car', Car],
  ['trees', Trees],
  ['sun', Sun],
  ['users', Users],
  ['puzzle', Puzzle],
  ['star', Star],
]);

type Look = Pick<Category, 'icon' | 'color'>;

/** A restored file may name an icon that the app doesn't carry. */
export function useCategoryLook({ icon, color }: Look): { icon: LucideIcon; color: string } {
  return { icon: CATEGORY_ICONS.get(icon) ?? PawPrint, color: useCategoryColor()(color) };
}

export function CategoryBubble({
  category,
  diameter,
}: {
  category: Look;
  diameter?: number;
}): ReactNode {
  return <Bubble {...useCategoryLook(category)} diameter={diameter} />;
}

/** The bare icon, as in a chip. */
export function CategoryIcon({ category }: { category: Look }): ReactNode {
  const { icon: Icon, color } = useCategoryLook(category);
  return <Icon size={size.iconSmall} color={color} />;
}
