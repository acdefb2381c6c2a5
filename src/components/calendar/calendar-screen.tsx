/** Calendar. */
import type { ReactNode } from 'react';

import { TabPage } from '../ui/page';

export function CalendarScreen(): ReactNode {
  return <TabPage title="Calendar">{null}</TabPage>;
}
