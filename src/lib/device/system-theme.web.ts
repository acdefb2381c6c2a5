/** Makes what the browser draws for the app (drop-downs, scroll bars) follow the chosen theme. */
import type { ThemeChoice } from '../rules/types';

export function applySystemTheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
