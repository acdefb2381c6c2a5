/** A row with a switch. */
import type { ReactNode } from 'react';

import { Row } from './row';
import { Switch } from './switch';
import type { SwitchProps } from './switch';

export function SwitchRow({ detail, ...rest }: SwitchProps & { detail?: string }): ReactNode {
  return <Row title={rest.label} detail={detail} controls={<Switch {...rest} />} />;
}
