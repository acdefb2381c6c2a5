/** Category. */
import type { ReactNode } from 'react';

import { Page } from '../ui/page';

export function CategoryScreen(): ReactNode {
  return <Page title="Category">{null}</Page>;
}
