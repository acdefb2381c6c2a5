/** The app's page in the system's settings. */
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Null in a browser, which has no such link. */
export const openSystemSettings: (() => Promise<void>) | null =
  Platform.OS === 'web' ? null : () => openSettings();
