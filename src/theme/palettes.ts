/** The colours of both themes. Every text colour holds 4.5:1 on every ground. */
import { SWATCHES } from '../lib/rules/category-set';

export type Scheme = 'light' | 'dark';

/** `accentBright` and `hairline` are decoration, never text. */
const light = {
  page: '#F5F8F9',
  panel: '#FFFFFF',
  well: '#EDF6F9',
  wash: '#DDF3FB',
  hairline: '#DFE7EA',
  outline: '#788890',
  ink: '#152126',
  inkMuted: '#4C5A62',
  inkFaint: '#5E6B73',
  accent: '#0B6A8F',
  accentBright: '#1A8FBC',
  good: '#23704A',
  caution: '#875A0B',
  danger: '#B3323F',
  onFill: '#FFFFFF',
  goodWash: '#E4F3EA',
  cautionWash: '#FBF1DE',
  dangerWash: '#FCEDEE',
  scrim: '#15212666',
  glow: '#47B9E21F',
  shadow: '#1521261A',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0D161A',
  panel: '#162228',
  well: '#1E2E36',
  wash: '#12333F',
  hairline: '#2A3B44',
  outline: '#6F848E',
  ink: '#EAF2F5',
  inkMuted: '#B0BFC6',
  inkFaint: '#92A3AC',
  accent: '#74CDEE',
  accentBright: '#47B9E2',
  good: '#78CC9C',
  caution: '#E8B662',
  danger: '#F5949B',
  onFill: '#0D161A',
  goodWash: '#173327',
  cautionWash: '#352B16',
  dangerWash: '#3A2026',
  scrim: '#000000A6',
  glow: '#47B9E214',
  shadow: '#00000066',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** A colour at 10%, the most that still leaves the same colour legible on top of it. */
export function tint(color: string): string {
  return `${color}1A`;
}

function distance(one: string, other: string): number {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  return Math.hypot(...[1, 3, 5].map((at) => channel(one, at) - channel(other, at)));
}

/** A stored colour as a theme draws it. A restored file may hold any; it becomes the nearest legible one. */
export function categoryColor(stored: string, scheme: Scheme): string {
  return Object.values(SWATCHES).reduce((best, swatch) =>
    distance(swatch.light, stored) < distance(best.light, stored) ? swatch : best,
  )[scheme];
}
