/** Small settings that live outside the database. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ThemeChoice } from '../rules/types';

export type Flags = {
  theme: ThemeChoice;
  /** A record for the export only. Whether onboarding shows depends on there being a dog. */
  onboardingDone: boolean;
  /** The categories that the calendar is narrowed to. Empty means all. */
  calendarCategoryIds: string[];
  /** Whether the calendar's days show as a list. Null leaves it to the text size and the screen reader. */
  calendarAsList: boolean | null;
  /** The year whose review banner was dismissed. */
  yearBannerDismissed: number | null;
};

export const DEFAULT_FLAGS: Flags = {
  theme: 'system',
  onboardingDone: false,
  calendarCategoryIds: [],
  calendarAsList: null,
  yearBannerDismissed: null,
};

const NAMES = Object.keys(DEFAULT_FLAGS);

export async function readFlags(): Promise<Flags> {
  const stored = (await AsyncStorage.multiGet(NAMES)).flatMap(([name, text]) =>
    text ? [[name, JSON.parse(text)]] : [],
  );
  return { ...DEFAULT_FLAGS, ...(Object.fromEntries(stored) as Partial<Flags>) };
}

export async function storeFlags(changes: Partial<Flags>): Promise<void> {
  await AsyncStorage.multiSet(
    Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}
