import { FINISH_NAMES } from '@tcscan/contracts/variant-names';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { languageNameOf } from '@/features/scan-result/describe-record';
import { NO_SETTINGS, useRunSettings } from './run-settings';

/** The run's settings that are on. They wrap, since one out of sight would misprice a whole box. */
export function RunChips({ withPlace }: { withPlace: boolean }): ReactElement | null {
  const { set, finish, language, condition, place } = useRunSettings();
  const labels: [keyof typeof NO_SETTINGS, string | false | null | undefined][] = [
    ['set', set?.name],
    ['finish', finish && FINISH_NAMES[finish]],
    ['language', language && languageNameOf(language)],
    ['condition', condition !== 'NM' && condition],
    ['place', withPlace && place && `To ${place.name}`],
  ];
  const chips = labels.filter(([, label]) => label);
  if (chips.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Settings that are on"
      className="-mt-1 flex-row flex-wrap gap-x-1.5 px-4"
    >
      {chips.map(([name, label]) => (
        <Tappable
          key={name}
          aria-label={`Turn off ${label}`}
          onPress={() => useRunSettings.setState({ [name]: NO_SETTINGS[name] })}
          className="justify-center"
        >
          <View className="flex-row items-center gap-1.5 rounded-control bg-ink px-2 py-1.5">
            <Text
              variant="name"
              tone="inverse"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="max-w-36 text-xs"
            >
              {label}
            </Text>
            <Icon icon={XIcon} size={12} tone="inverse" weight="bold" />
          </View>
        </Tappable>
      ))}
    </View>
  );
}
