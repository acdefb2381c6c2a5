/** The four tabs, under one bar. */
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { PillBar } from '@/components/shell/pill-bar';
import { TabScene } from '@/components/shell/tab-scene';
import { TopBar } from '@/components/shell/top-bar';
import { usePalette } from '@/theme';

export default function TabRoutes(): ReactNode {
  return (
    <>
      <TopBar />
      <Tabs
        tabBar={(props) => <PillBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: usePalette().page } }}
      />
    </>
  );
}
