/** The bar over every tab: the dog switcher and the menu. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveDog } from '@/lib/queries/roster';
import { size, space, usePalette } from '@/theme';

import { DogPortrait } from '../dogs/dog-portrait';
import { GlyphButton } from '../ui/glyph-button';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { later } from './later';

const DogSheet = later('DogSheet');
const MenuSheet = later('MenuSheet');

export function TopBar(): ReactNode {
  const dog = useActiveDog();
  const [open, setOpen] = useState<'dogs' | 'menu' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <View style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <Tap
        aria-label={`${dog.name}, switch dog`}
        onPress={() => setOpen('dogs')}
        style={styles.switcher}
      >
        <DogPortrait photo={dog.photoUri} diameter={size.bubbleSmall} />
        <Text variant="label" numberOfLines={1} maxScale={1.5} style={styles.name}>
          {dog.name}
        </Text>
        <ChevronDown size={size.iconSmall} color={usePalette().inkMuted} />
      </Tap>
      <GlyphButton icon={Ellipsis} label="Menu" onPress={() => setOpen('menu')} />
      {open === 'dogs' && <DogSheet onClose={close} />}
      {open === 'menu' && <MenuSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  switcher: {
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
  },
  name: { flexShrink: 1 },
});
