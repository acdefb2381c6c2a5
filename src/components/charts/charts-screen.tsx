/** Charts. */
import type { ReactNode } from 'react';

import { TabPage } from '../ui/page';

export function ChartsScreen(): ReactNode {
  return <TabPage title="Charts">{null}</TabPage>;
}
