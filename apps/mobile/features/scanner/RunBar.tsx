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
    <View className="mx-3 mb-1 flex-row">
      <View className="shrink flex-row rounded-control bg-ink">
        <Tappable
          aria-label={`Settings that are on: ${summary}`}
          onPress={onPress}
          className="shrink justify-center  py-1 pl-2.5"
        >
          <Text
            variant="name"
            tone="inverse"
            maxFontSizeMultiplier={1.3}
            className="text-[13px] leading-4"
          >
            {summary}
          </Text>
        </Tappable>
        <Tappable
          aria-label="Turn the settings off"
          onPress={() => useRunSettings.setState(NO_SETTINGS)}
          className="items-center justify-center"
        >
          <Icon icon={XIcon} size={14} tone="inverse" weight="bold" />
        </Tappable>
      </View>
    </View>
  );
}
