import { knownValueOf } from '@tcscan/contracts/valuation';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { formatValue } from '@/features/cards/describe-copy';
import { useTally, type Tally } from '@/features/scanned';
import { countOf } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { useServerInfo } from '@/lib/server-info';

export function caveatsOf({ unpricedCount, estimatedCount }: Tally): string {
  return joinFacts(
    unpricedCount > 0 && `${unpricedCount} unpriced`,
    estimatedCount > 0 && `${estimatedCount} estimated`,
  );
}

export function TallyButton({ onPress }: { onPress: () => void }): ReactElement {
  const tally = useTally();
  const summary = joinFacts(
    countOf(tally.cardCount, 'card'),
    formatValue(knownValueOf(tally), useMoney()),
  );
  const caveats = joinFacts(useServerInfo()?.demo && 'Demo', caveatsOf(tally));
  return (
    <Tappable
      aria-label={`Scanned cards: ${joinFacts(summary, caveats)}`}
      onPress={onPress}
      className="shrink justify-center"
    >
      <View className="flex-row items-center gap-1">
        <Text
          variant="price"
          testID="tally"
          className="shrink uppercase"
          maxFontSizeMultiplier={1.3}
        >
          {summary}
        </Text>
        <Icon icon={CaretRightIcon} size={12} weight="bold" />
      </View>
      {caveats ? (
        <Text variant="caption" tone="loss" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {caveats}
        </Text>
      ) : null}
    </Tappable>
  );
}
