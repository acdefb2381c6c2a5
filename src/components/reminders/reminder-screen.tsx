/** Reminder. */
import type { ReactNode } from 'react';

import { Page } from '../ui/page';

export function ReminderScreen(): ReactNode {
  return <Page title="Reminder">{null}</Page>;
}
