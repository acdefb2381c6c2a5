/** Every size and duration that the screens use. */

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const corner = { small: 8, control: 16, card: 18, sheet: 24, hero: 28, pill: 999 } as const;

export const size = {
  line: 1,
  ring: 2,
  dot: 8,
  iconSmall: 16,
  icon: 20,
  iconLarge: 26,
  bubbleSmall: 28,
  bubble: 36,
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  plus: 52,
  row: 56,
  tabBar: 64,
  thumbnail: 72,
  portrait: 104,
  wheel: 160,
  dialog: 360,
  column: 720,
} as const;

export const duration = { press: 120, enter: 200, sheet: 320 } as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const PRESSED_SCALE = 0.95;

export type Weight = '400' | '500' | '600';

export const typeScale = {
  display: { size: 32, line: 40, weight: '600' },
  title: { size: 28, line: 34, weight: '600' },
  heading: { size: 18, line: 24, weight: '600' },
  strong: { size: 16, line: 22, weight: '600' },
  body: { size: 16, line: 24, weight: '400' },
  label: { size: 15, line: 20, weight: '600' },
  plain: { size: 15, line: 22, weight: '400' },
  note: { size: 13, line: 18, weight: '400' },
  tag: { size: 13, line: 18, weight: '600' },
  tiny: { size: 12, line: 16, weight: '500' },
} as const satisfies Record<string, { size: number; line: number; weight: Weight }>;

export type TypeStyle = keyof typeof typeScale;

/** From this text scale on, rows stack and grids lose columns. */
export const LARGE_TEXT = 1.3;
