/** The one dialog. It is our own because `Alert` does nothing on the web. */
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppStore } from '@/lib/store';
import { corner, size, space, themed } from '@/theme';

import { Button } from '../ui/button';
import { Overlay } from '../ui/overlay';
import { Text } from '../ui/text';

export function DialogHost(): ReactNode {
  const styles = useStyles();
  const dialog = useAppStore((state) => state.dialog);
  if (!dialog) return null;
  const { title, message, confirm, cancel = confirm ? 'Cancel' : 'OK', danger, answer } = dialog;
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <View testID="dialog" style={styles.box}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="inkMuted" style={styles.message}>
            {message}
          </Text>
          {confirm !== undefined && (
            <Button
              kind={danger ? 'danger' : 'main'}
              label={confirm}
              onPress={() => answer(true)}
            />
          )}
          <Button kind="plain" label={cancel} onPress={() => answer(false)} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: size.row,
  },
  box: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.sm,
    padding: space.xl,
    borderRadius: corner.sheet,
    backgroundColor: palette.panel,
  },
  message: { marginBottom: space.sm },
}));
