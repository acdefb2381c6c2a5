/** The overflow menu. */
import { router } from 'expo-router';
import Dog from 'lucide-react-native/icons/dog';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';

const PLACES = [
  { title: 'Year in Review', icon: Sparkles, path: '/year' },
  { title: 'Dogs', icon: Dog, path: '/dogs' },
  { title: 'Categories', icon: LayoutGrid, path: '/categories' },
  { title: 'Settings', icon: Settings, path: '/settings' },
];

export function MenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  function open(path: string): void {
    onClose();
    router.push(path);
  }
  return (
    <Sheet title="Menu" onClose={onClose}>
      <RowCard>
        {PLACES.map(({ title, icon, path }) => (
          <Row key={path} title={title} icon={icon} onPress={() => open(path)} />
        ))}
      </RowCard>
    </Sheet>
  );
}
