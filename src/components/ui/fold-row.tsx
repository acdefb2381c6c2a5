/** A row that shows a value, and unfolds the controls that change it. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, usePalette } from '@/theme';

import { RevealContext } from './scroller';
import { Tap } from './tap';
import { Text } from './text';

type Props = { label: string; value: string; startOpen?: boolean; children: ReactNode };

export function FoldRow({ label, value, startOpen = false, children }: Props): ReactNode {
  const [open, setOpen] = useState(startOpen);
  const Chevron = open ? ChevronUp : ChevronDown;
  const whole = useRef<View>(null);
  const reveal = use(RevealContext);
  // Near the foot of a page, the controls would unfold behind Save.
  useEffect(() => {
    if (open && whole.current) reveal(whole.current);
  }, [open, reveal]);
  return (
    <View ref={whole} collapsable={false}>
      <Tap
        aria-label={`${label}: ${value}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="body">{label}</Text>
          <Text variant="strong" tone="accent" style={styles.value}>
            {value}
          </Text>
        </View>
        <Chevron size={size.iconSmall} color={usePalette().inkFaint} />
      </Tap>
      {open && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { flexShrink: 1 },
  controls: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
});
