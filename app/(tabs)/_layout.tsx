/** The four tabs, under one bar. */
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { later } from '@/components/shell/later';
import { PillBar } from '@/components/shell/pill-bar';
import { TabScene } from '@/components/shell/tab-scene';
import { TopBar } from '@/components/shell/top-bar';
import { usePalette } from '@/theme';

const StrandedPictureWatch = later('StrandedPictureWatch');

export default function TabRoutes(): ReactNode {
  return (
    <>
      <TopBar />
      {Platform.OS === 'android' && <StrandedPictureWatch />}
      <Tabs
        tabBar={(props) => <PillBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: usePalette().page } }}
      />
    </>
  );
}
