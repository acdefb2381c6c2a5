/** Year in Review. */
import type { ReactNode } from 'react';

import { Page } from '../ui/page';

export function YearScreen(): ReactNode {
  return <Page title="Year in Review">{null}</Page>;
}
