/** Reminders. */
import type { ReactNode } from 'react';

import { TabPage } from '../ui/page';

export function RemindersScreen(): ReactNode {
  return <TabPage title="Reminders">{null}</TabPage>;
}
