/** Delete all data. */
import type { ReactNode } from 'react';

import { Page } from '../ui/page';

export function DeleteAllScreen(): ReactNode {
  return <Page title="Delete all data">{null}</Page>;
}
