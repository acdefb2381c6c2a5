/** The bottom sheet for short tasks. Mount it to open it. */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, duration, size, space, themed } from '@/theme';

import { GlyphButton } from './glyph-button';
import { Overlay } from './overlay';
import { Text } from './text';

type Props = { title: string; onClose: () => void; children: ReactNode };

const SLIDE = { duration: duration.enter };

export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.column}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={top + space.huge}
            animationConfigs={SLIDE}
            backgroundComponent={Paper}
            handleComponent={Grip}
            onClose={onClose}
          >
            <BottomSheetScrollView
              contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
            >
              <View style={styles.head}>
                <Text role="heading" variant="heading" maxScale={1.5} style={styles.title}>
                  {title}
                </Text>
                <GlyphButton icon={X} label="Close" onPress={() => sheet.current?.close()} />
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Paper({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().paper]} />;
}

function Grip(): ReactNode {
  return <View style={useStyles().grip} />;
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  paper: {
    backgroundColor: palette.page,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  grip: {
    alignSelf: 'center',
    width: size.bubble,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.outline,
  },
  content: { paddingHorizontal: space.lg, gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
}));
