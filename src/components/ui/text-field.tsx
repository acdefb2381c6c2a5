/** A labelled text input. */
import { use, useRef } from 'react';
import type { ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps, TextStyle } from 'react-native';

import { corner, size, space, themed, usePalette } from '@/theme';
import { useLettering } from '@/theme/lettering';

import { Field } from './field';
import type { FieldProps } from './field';
import { RevealContext } from './scroller';

export function TextField({
  label,
  error,
  hint,
  ...input
}: FieldProps & TextInputProps): ReactNode {
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const reveal = use(RevealContext);
  // A line height makes iOS drop a single line of input below its box.
  const { lineHeight: _, ...lettering } = useLettering('body');
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        ref={field}
        onFocus={() => field.current && reveal(field.current)}
        aria-label={label}
        placeholderTextColor={usePalette().inkFaint}
        style={[lettering, styles.input, input.multiline && styles.tall, !!error && styles.invalid]}
        {...input}
      />
    </Field>
  );
}

const useStyles = themed((palette) => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    borderWidth: size.line,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
    color: palette.ink,
  },
  tall: {
    minHeight: size.thumbnail,
    textAlignVertical: 'top',
    // A phone's input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  invalid: { borderColor: palette.danger },
}));
