/** The platform's picker: a wheel on iOS, a drop-down elsewhere. */
import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { corner, size, space, themed, usePalette, useTextScale } from '@/theme';
import { useLettering } from '@/theme/lettering';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  value: Value;
  choices: Choice<Value>[];
  onChange: (value: Value) => void;
};

export function Select<Value extends string | number>({
  label,
  value,
  choices,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const lettering = useLettering('body');
  const flexBasis = size.thumbnail * useTextScale();
  return (
    <View style={[styles.frame, { flexBasis }]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        // The web reports every value as text, so go by position.
        onValueChange={(_, index) => onChange(choices[index]!.value)}
        dropdownIconColor={palette.inkMuted}
        itemStyle={styles.wheel}
        style={StyleSheet.flatten([
          styles.picker,
          Platform.OS === 'web' && [lettering, styles.web],
        ])}
      >
        {choices.map((choice) => (
          <Picker.Item key={choice.value} {...choice} />
        ))}
      </Picker>
    </View>
  );
}

/** Pickers side by side, for the parts of one value. */
export function SelectSet({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().set}>{children}</View>;
}

const useStyles = themed((palette) => ({
  set: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  frame: {
    flexGrow: 1,
    borderRadius: corner.control,
    backgroundColor: palette.well,
    overflow: 'hidden',
  },
  picker: { color: palette.ink },
  web: {
    minHeight: size.control,
    paddingHorizontal: space.sm,
    marginRight: space.sm,
    borderWidth: 0,
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  wheel: { height: size.wheel, color: palette.ink },
}));
