import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { TAB_BAR } from '@/lib/layout';
import { Mark } from './Mark';
import { useTabBadges, useTabs, type Tab } from './tabs';

function TabButton({ tab, className }: { tab: Tab; className: string }): ReactElement {
  const segments: string[] = useSegments();
  const active = segments.includes(tab.name);
  const unread = useTabBadges((badges) => badges[tab.name] ?? 0);
  const tone = active ? 'ink' : 'soft';

  function open(): void {
    if (segments.includes('(tabs)')) router.navigate(`/${tab.name}`);
    else router.dismissTo(`/${tab.name}`);
  }

  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? `${tab.label}, ${unread} unread` : tab.label}
      onPress={open}
      className={cn(
        'items-center justify-center gap-0.5 rounded-control',
        active && 'bg-well',
        className,
      )}
    >
      <View>
        <Icon icon={tab.icon} tone={tone} weight={active ? 'fill' : 'regular'} />
        <Badge count={unread} className="absolute -top-1 left-4" />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {tab.label}
      </Text>
    </Tappable>
  );
}

export function TabBar(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 items-center px-3"
      style={{ bottom: bottom + TAB_BAR.margin, pointerEvents: 'box-none' }}
    >
      <View
        role="tablist"
        className="w-full max-w-100 flex-row rounded-control border border-rule bg-surface p-0.5"
        style={{ height: TAB_BAR.height }}
      >
        {useTabs().map((tab) => (
          <TabButton key={tab.name} tab={tab} className="shrink grow" />
        ))}
      </View>
    </View>
  );
}

export function Rail(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-21 items-center gap-5 border-r border-rule bg-surface px-1.5"
      style={{ paddingTop: top + 16 }}
    >
      <Mark size={32} />
      <View role="tablist" aria-orientation="vertical" className="gap-1 self-stretch">
        {useTabs().map((tab) => (
          <TabButton key={tab.name} tab={tab} className="h-14" />
        ))}
      </View>
    </View>
  );
}
