import { Tabs } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import { TAB_BAR, useWide } from '@/lib/layout';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const wide = useWide();
  const homeBar = use(BottomSpaceContext);
  return (
    <BottomSpaceContext value={homeBar + (wide ? 0 : TAB_BAR.height + TAB_BAR.margin)}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={() => !wide && <TabBar />}
      />
    </BottomSpaceContext>
  );
}
