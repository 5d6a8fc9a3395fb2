import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { GamePicker } from './GamePicker';
import { RunBar } from './RunBar';
import { Shade } from './Shade';

export interface TopBarProps {
  /** At the left. Without it, the run's settings take its place. */
  tally?: ReactNode;
  /** At the right. */
  tools?: ReactNode;
  /** Under the rest. */
  banner?: ReactNode;
  /** The status bar's height, where the camera runs on behind it. */
  topSpace?: number;
}

/** With very large text it gives way, so that the result and the shutter stay on screen. */
export function TopBar({
  tally,
  tools,
  banner,
  topSpace = 0,
  withPlace,
  onSettings,
}: TopBarProps & { withPlace: boolean; onSettings: () => void }): ReactElement {
  const settings = <RunBar withPlace={withPlace} onPress={onSettings} />;
  return (
    <View className="shrink" style={{ paddingTop: topSpace + 6 }}>
      <Shade edge="top" />
      <View className="shrink overflow-hidden">
        <View className="flex-row items-center pr-1 pl-4">
          <View className="flex-1 flex-row pr-1">{tally ?? settings}</View>
          <GamePicker />
          <IconButton
            icon={SlidersHorizontalIcon}
            label="Run settings"
            className="min-w-[44px]"
            onPress={onSettings}
          />
          {tools}
        </View>
        {tally ? <View className="flex-row px-4">{settings}</View> : null}
        {banner}
      </View>
    </View>
  );
}
