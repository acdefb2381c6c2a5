/** Inter in a browser. Sizes are in rem, so that they follow the browser's text size. */
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { TextStyle } from 'react-native';

import interLatinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import interLatin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

import { typeScale } from './scales';
import type { TypeStyle } from './scales';

const REM = 16;

export async function loadLettering(): Promise<void> {
  const faces = [
    [interLatinExtended, 'U+100-2FF, U+1E00-1EFF'],
    [interLatin, 'U+0-FF, U+2000-206F, U+2191-2193, U+2212'],
  ] as const;
  // A style sheet, not `FontFace`: the year image is laid out in a copy of the page, which gets only sheets.
  const rules = faces.map(
    ([file, range]) => `@font-face { font-family: Inter; font-weight: 400 600; font-display: swap;
      src: url(${file}); unicode-range: ${range} }`,
  );
  document.head.appendChild(document.createElement('style')).textContent = rules.join('');
}

const styles = new Map<string, TextStyle>();

export function useLettering(style: TypeStyle, maxScale?: number): TextStyle {
  const key = `${style} ${maxScale}`;
  if (!styles.has(key)) {
    const { size, line, weight } = typeScale[style];
    const scaled = (points: number): number =>
      (maxScale
        ? `min(${points / REM}rem, ${points * maxScale}px)`
        : `${points / REM}rem`) as never;
    const fontFamily = 'Inter, system-ui, sans-serif';
    const text = {
      fontFamily,
      fontWeight: weight,
      fontSize: scaled(size),
      lineHeight: scaled(line),
    };
    styles.set(key, StyleSheet.create({ text }).text);
  }
  return styles.get(key)!;
}

// No event tells of a new text size, but a box one rem wide changes with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: fixed; width: 1rem';
let textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;

function watchRuler(onChange: () => void): () => void {
  const observer = new ResizeObserver(([entry]) => {
    textScale = entry!.contentRect.width / REM;
    onChange();
  });
  observer.observe(ruler);
  return () => observer.disconnect();
}

export function useTextScale(): number {
  return useSyncExternalStore(watchRuler, () => textScale);
}
