/** The theme in use, and styles that follow it. */
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTextScale } from './lettering';
import { categoryColor, PALETTES } from './palettes';
import type { Palette, Scheme } from './palettes';
import { LARGE_TEXT, size } from './scales';

export { useTextScale } from './lettering';
export { tint } from './palettes';
export type { Palette, Scheme } from './palettes';
export * from './scales';

/** Set once at the root. A part that must look the same in both themes sets it again. */
export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Turns a category's stored colour into the one to draw. */
export function useCategoryColor(): (stored: string) => string {
  return PAINTERS[use(SchemeContext)];
}

const PAINTERS: Record<Scheme, (stored: string) => string> = {
  light: (stored) => categoryColor(stored, 'light'),
  dark: (stored) => categoryColor(stored, 'dark'),
};

export function useLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT;
}

/** The width that screens are laid out in: the window's, up to one column. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, size.column);
}

/** Makes a hook that gives these styles in the current theme. Each theme's are built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
