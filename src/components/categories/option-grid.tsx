/** Round options in even columns, one of them chosen: a category's icon, or its colour. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed, useColumnWidth } from '@/theme';

import { Field } from '../ui/field';
import { Tap } from '../ui/tap';

export type Option = { label: string; selected: boolean; choose: () => void; face: ReactNode };

export function OptionGrid({ label, options }: { label: string; options: Option[] }): ReactNode {
  const styles = useStyles();
  const room = useColumnWidth() - 2 * space.lg;
  const width = Math.floor(room / Math.floor(room / size.control));
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(({ label, selected, choose, face }) => (
          <Tap
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={selected}
            onPress={choose}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.ring, selected && styles.selected]}>{face}</View>
          </Tap>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themed((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: size.control, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: space.hair,
    borderRadius: corner.pill,
    borderWidth: size.ring,
    borderColor: palette.page,
  },
  selected: { borderColor: palette.accent },
}));
