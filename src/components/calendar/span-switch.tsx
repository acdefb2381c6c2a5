/** Chooses how many days show, and whether as a timeline or a list. */
import Columns from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPANS } from '@/lib/rules/calendar/place';
import type { Span } from '@/lib/rules/calendar/place';
import { setFlags } from '@/lib/store';
import { corner, size, space, themed } from '@/theme';
import { GRID_TEXT } from '@/theme/calendar-scales';

import { GlyphButton } from '../ui/glyph-button';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

type Props = { span: Span; asList: boolean; onChange: (span: Span) => void };

export function SpanSwitch({ span, asList, onChange }: Props): ReactNode {
  const styles = useStyles();
  const listing = asList && span !== 'month';
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Days shown" style={styles.spans}>
        <View style={styles.track} />
        {SPANS.map((each) => (
          <Tap
            key={each}
            role="radio"
            aria-checked={each === span}
            onPress={() => onChange(each)}
            style={styles.target}
          >
            <View style={[styles.segment, each === span && styles.selected]}>
              <Text variant="tag" tone={each === span ? 'onFill' : 'inkMuted'} maxScale={GRID_TEXT}>
                {each === 'month' ? 'Month' : `${each} days`}
              </Text>
            </View>
          </Tap>
        ))}
      </View>
      <GlyphButton
        icon={listing ? Columns : List}
        label={listing ? 'Show as a timeline' : 'Show as a list'}
        onPress={() => {
          setFlags({ calendarAsList: !listing });
          if (span === 'month') onChange(3);
        }}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { flexDirection: 'row', paddingLeft: space.lg, paddingRight: space.xs, gap: space.xs },
  spans: { flex: 1, flexDirection: 'row', paddingHorizontal: space.hair },
  track: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderRadius: corner.pill,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  target: { flexGrow: 1, height: size.target, paddingVertical: space.xs + space.hair },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: palette.ink },
}));
