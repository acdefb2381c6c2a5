/** A form field's frame: its label above, and its error or hint below. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { ErrorText } from './error-text';
import { Text } from './text';

export type FieldProps = { label: string; error?: string; hint?: string };

export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="tag" tone="inkMuted">
        {label}
      </Text>
      {children}
      <ErrorText text={error} />
      {hint !== undefined && (
        <Text variant="note" tone="inkMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
