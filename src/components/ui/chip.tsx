/** A pill that acts or selects. It looks small, and is a full target. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed } from '@/theme';

import { Tap } from './tap';
import type { TapProps } from './tap';
import { Text } from './text';
import type { Tone } from './text';

type Props = TapProps & {
  label: string;
  /** Makes it one of a set: a radio button, unless `role` says checkbox. */
  selected?: boolean;
  lead?: ReactNode;
  tone?: Tone;
};

export function Chip({ label, selected, lead, tone, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {lead}
        <Text variant="tag" tone={tone ?? (selected ? 'accent' : 'inkMuted')} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** Chips that wrap. With `label` they are announced as one choice. */
export function ChipSet({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={useStyles().set}>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  set: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.sheet,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  selected: { backgroundColor: palette.wash, borderColor: palette.accent },
  // Without the least width, a browser lets one long word push out of the pill.
  label: { flexShrink: 1, minWidth: 0 },
}));
