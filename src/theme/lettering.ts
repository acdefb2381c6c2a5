/** Inter on a phone, and the system's text size. */
import { loadAsync } from 'expo-font';
import { useWindowDimensions } from 'react-native';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';

import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

import { typeScale } from './scales';
import type { TypeStyle } from './scales';

const useInterLoaded = create(() => false);

/** Nothing waits for this: text is drawn in the system font until Inter is there. */
export async function loadLettering(): Promise<void> {
  await loadAsync({ Inter400: interRegular, Inter500: interMedium, Inter600: interSemiBold });
  useInterLoaded.setState(true);
}

/** `maxScale` is for the web twin. On a phone, pass it as `maxFontSizeMultiplier` too. */
export function useLettering(style: TypeStyle, _maxScale?: number): TextStyle {
  const { size, line, weight } = typeScale[style];
  const face = useInterLoaded() ? { fontFamily: `Inter${weight}` } : { fontWeight: weight };
  return { fontSize: size, lineHeight: line, ...face };
}

/** 1 at the default text size, 2 at double. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
