import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { countOf } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { tallyOf, useScanList, type Tally } from './scan-list';

export function caveatsOf({ unpriced, estimated }: Tally): string {
  return joinFacts(
    unpriced > 0 && `${unpriced} unpriced`,
    estimated > 0 && `${estimated} estimated`,
  );
}

export function TallyButton({ onPress }: { onPress: () => void }): ReactElement {
  const tally = tallyOf(useScanList((state) => state.lines));
  const money = useMoney();
  const summary = joinFacts(countOf(tally.cards, 'card'), money.format(tally.value));
  const caveats = caveatsOf(tally);
  return (
    <Tappable
      aria-label={`Scanned cards: ${joinFacts(summary, caveats)}`}
      onPress={onPress}
      className="shrink flex-row items-center gap-1"
    >
      <View className="shrink">
        <Text variant="price" className="uppercase" maxFontSizeMultiplier={1.4}>
          {summary}
        </Text>
        {caveats ? (
          <Text variant="caption" tone="loss" maxFontSizeMultiplier={1.4}>
            {caveats}
          </Text>
        ) : null}
      </View>
      <Icon icon={CaretRightIcon} size={14} tone="soft" weight="bold" />
    </Tappable>
  );
}
