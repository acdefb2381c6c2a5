/** A day's number, on a disc when it is today. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Day } from '@/lib/rules/types';
import { corner, space, themed } from '@/theme';
import { GRID_TEXT } from '@/theme/calendar-scales';

import { Text } from '../ui/text';

type Props = { day: Day; today: Day; faint?: boolean; small?: boolean };

export function DateNumber({ day, today, faint, small }: Props): ReactNode {
  const styles = useStyles();
  const isToday = day === today;
  const quiet = !isToday && (faint || day > today);
  return (
    <View style={[styles.disc, small && styles.small, isToday && styles.today]}>
      <Text
        variant={small ? 'tiny' : quiet ? 'note' : 'label'}
        tone={isToday ? 'onFill' : quiet ? 'inkFaint' : 'ink'}
        maxScale={small ? 1 : GRID_TEXT}
      >
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  disc: {
    minWidth: space.xxl + space.hair,
    height: space.xxl + space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  small: { minWidth: space.xl, height: space.xl },
  today: { backgroundColor: palette.accent },
}));
