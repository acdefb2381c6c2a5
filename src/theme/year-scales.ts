/** The sizes and shades that only Year in Review uses. */
import type { Scheme } from './palettes';

/** From the quietest days to the fullest, each with the tone that a date on it is written in. */
export const HEAT_SHADES: Record<Scheme, readonly { fill: string; tone: 'ink' | 'onFill' }[]> = {
  light: [
    { fill: '#B5E2F4', tone: 'ink' },
    { fill: '#76C8E8', tone: 'ink' },
    { fill: '#35A3CE', tone: 'ink' },
    { fill: '#0B6A8F', tone: 'onFill' },
  ],
  dark: [
    { fill: '#1B4E63', tone: 'ink' },
    { fill: '#216E8D', tone: 'ink' },
    { fill: '#3BA0C8', tone: 'onFill' },
    { fill: '#8AD8F4', tone: 'onFill' },
  ],
};

/** As shares of the distance from one day to the next. */
export const heatCell = { side: 0.84, corner: 0.22, speck: 0.2, date: 0.34 } as const;

export const yearSize = { bars: 112, bar: 40, swatch: 12, figure: 160, month: 320 } as const;

/** The opacity of a month's bar that the text doesn't name: about the least that holds 3:1. */
export const FAINT_BAR = 0.72;

/** Width over height of a mosaic's photo, by how many share its row. */
export const MOSAIC_SHAPES: Record<number, number> = { 1: 3 / 2, 2: 1, 3: 1 };

/** How much of a portrait the next one covers. */
export const PORTRAIT_OVERLAP = 0.25;

/** The most of the screen's height that the preview takes, which leaves room for its button. */
export const PREVIEW_SHARE = 0.56;

const LEADING = 1.22;

/** The shared image, in its own pixels. */
export const poster = {
  width: 1080,
  height: 1350,
  margin: 56,
  gap: 24,
  tight: 8,
  padding: 36,
  corner: 44,
  rule: 2,
  leading: LEADING,
  discs: [
    { width: 720, top: -300, left: 620 },
    { width: 460, top: 1040, left: -190 },
  ],
  head: { height: 400, gap: 48, portrait: 384, ring: 10 },
  /** Where one, two or three portraits stand in their square, as shares of its side. */
  portraits: [
    [{ width: 1, top: 0, left: 0 }],
    [
      { width: 0.62, top: 0, left: 0 },
      { width: 0.62, top: 0.38, left: 0.38 },
    ],
    [
      { width: 0.56, top: 0, left: 0.22 },
      { width: 0.56, top: 0.44, left: 0 },
      { width: 0.56, top: 0.44, left: 0.44 },
    ],
  ],
  figures: { height: 228, paddingTop: 14, paddingBottom: 24 },
  heat: { width: 580, height: 444, gap: 16, label: 30 },
  bubble: 64,
  icon: 30,
  type: { year: 44, figure: 80, label: 30, detail: 22, month: 22, age: 30, brand: 26 },
  name: { width: 536, height: 250, leading: LEADING, sizes: [120, 100, 84, 72, 60, 52, 44, 38] },
  category: { width: 196, height: 76, leading: LEADING, sizes: [30, 26, 22, 19, 16] },
} as const;
