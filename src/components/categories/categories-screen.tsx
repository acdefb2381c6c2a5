/** Categories. */
import type { ReactNode } from 'react';

import { Page } from '../ui/page';

export function CategoriesScreen(): ReactNode {
  return <Page title="Categories">{null}</Page>;
}
