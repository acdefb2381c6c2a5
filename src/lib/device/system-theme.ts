/** Makes what the system draws for the app (pickers, the keyboard) follow the chosen theme. */
import { Appearance } from 'react-native';

import type { ThemeChoice } from '../rules/types';

export function applySystemTheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
