/** Shortcuts. */
import type { ReactNode } from 'react';

import { Page } from '../ui/page';

export function ShortcutsScreen(): ReactNode {
  return <Page title="Shortcuts">{null}</Page>;
}
