import { FINISH_NAMES } from '@tcscan/contracts/variant-names';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { languageNameOf } from '@/features/cards/describe-copy';
import { NO_SETTINGS, useRunSettings } from './run-settings';

interface RunBarProps {
  withPlace: boolean;
  onPress: () => void;
}

/** The run's settings that are on. It is never cut short, since one out of sight could misprice a box. */
export function RunBar({ withPlace, onPress }: RunBarProps): ReactElement | null {
  const { set, finish, language, condition, place } = useRunSettings();
  const summary = joinFacts(
    set?.name,
    finish && FINISH_NAMES[finish],
    language && languageNameOf(language),
    condition !== 'NM' && condition,
    withPlace && place && `To ${place.name}`,
  );
  if (!summary) return null;
  return (
    <View className="shrink flex-row">
      <Tappable
        aria-label={`Settings that are on: ${summary}`}
        onPress={onPress}
        className="shrink py-1.5"
      >
        <View className="grow justify-center rounded-l-control bg-ink py-1 pl-2.5">
          <Text variant="name" tone="inverse" maxFontSizeMultiplier={1.3} className="text-xs">
            {summary}
          </Text>
        </View>
      </Tappable>
      <Tappable
        aria-label="Turn the settings off"
        onPress={() => useRunSettings.setState(NO_SETTINGS)}
        className="py-1.5"
      >
        <View className="-ml-px grow items-center justify-center rounded-r-control bg-ink">
          <Icon icon={XIcon} size={14} tone="inverse" weight="bold" />
        </View>
      </Tappable>
    </View>
  );
}
