/** The triangle that stands for an accident wherever other events are dots or dashes. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { themed } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

type Props = ViewProps & { width?: number };

export function AccidentSign({
  width = calendarSize.accidentBase,
  style,
  ...rest
}: Props): ReactNode {
  const sides = { borderLeftWidth: width / 2, borderRightWidth: width / 2 };
  return <View style={[useStyles().triangle, sides, style]} {...rest} />;
}

const useStyles = themed((palette) => ({
  triangle: {
    width: 0,
    height: 0,
    borderBottomWidth: calendarSize.accident,
    borderBottomColor: palette.ink,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
}));
