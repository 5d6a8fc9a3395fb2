import { CONDITION_NAMES, CONDITIONS, type Condition } from '@tcscan/contracts/cards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section, Tappable, Text } from '@/components/ui';
import { joinFacts, priceAt, priceDateOf } from '@/features/cards/describe';
import { cn } from '@/lib/cn';
import { formatDateTime } from '@/lib/format';
import { useMoney } from '@/lib/money';
import type { CardDetail } from './usePricedCard';

const COLUMN = 'min-w-20 text-right';

interface ConditionPricesProps {
  detail: CardDetail;
  condition: Condition;
  onChoose: (condition: Condition) => void;
}

/** Market and low for each condition. The chosen row is the one that the rest of the page shows. */
export function ConditionPrices({
  detail: { prices, loadedAt },
  condition: chosen,
  onChoose,
}: ConditionPricesProps): ReactElement {
  const money = useMoney();
  const asOf = prices[0] && priceDateOf(prices[0]);
  const columns = (
    <View className="flex-row gap-2 pr-3">
      <Text variant="label" className={COLUMN}>
        Market
      </Text>
      <Text variant="label" className={COLUMN}>
        Low
      </Text>
    </View>
  );
  return (
    <Section title="Condition" action={columns}>
      <View role="radiogroup" aria-label="Condition">
        {CONDITIONS.map((condition) => {
          const price = priceAt(prices, condition);
          const ownDate = price && priceDateOf(price);
          return (
            <Tappable
              key={condition}
              role="radio"
              aria-checked={condition === chosen}
              onPress={() => onChoose(condition)}
              className={cn(
                'flex-row items-center gap-2 border px-3 py-1',
                condition === chosen
                  ? 'rounded-control border-ink-soft bg-surface'
                  : 'border-transparent border-b-rule',
              )}
            >
              <View className="flex-1">
                <Text variant={condition === chosen ? 'name' : 'small'}>
                  {CONDITION_NAMES[condition]}
                </Text>
                {ownDate && ownDate !== asOf && <Text variant="caption">{ownDate}</Text>}
              </View>
              <Text variant="price" className={COLUMN}>
                {money.format(price?.market)}
              </Text>
              <Text variant="mono" tone="soft" className={COLUMN}>
                {money.format(price?.low)}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <Text variant="caption" className="pt-2">
        {joinFacts(
          asOf ? (prices[0]?.date ? `Prices as of ${asOf}` : `Prices: ${asOf}`) : 'No prices yet',
          `checked ${formatDateTime(loadedAt)}`,
          money.note,
        )}
      </Text>
    </Section>
  );
}
