import { CONDITION_NAMES, CONDITIONS, type Condition } from '@tcscan/contracts/cards';
import { valueOf } from '@tcscan/contracts/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section, Tappable, Text } from '@/components/ui';
import { priceAt, priceBehind, priceDateOf } from '@/features/cards/describe';
import { PriceOrigin } from '@/features/cards/PriceOrigin';
import { cn } from '@/lib/cn';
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
  detail,
  condition: chosen,
  onChoose,
}: ConditionPricesProps): ReactElement {
  const money = useMoney();
  const { card, prices } = detail;
  const basis = priceBehind(prices, chosen) ?? priceAt(prices, chosen);
  const usualDate = prices[0] && priceDateOf(prices[0]);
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
          const { market, estimated } = valueOf(detail, { condition });
          const ownDate = price && priceDateOf(price);
          const note = estimated ? 'estimated' : ownDate !== usualDate && ownDate;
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
                {note && <Text variant="caption">{note}</Text>}
              </View>
              <Text variant="price" tone={estimated ? 'soft' : 'ink'} className={COLUMN}>
                {money.format(market)}
              </Text>
              <Text variant="mono" tone="soft" className={COLUMN}>
                {money.format(price?.low)}
              </Text>
            </Tappable>
          );
        })}
      </View>
      {basis && <PriceOrigin card={card} price={basis} estimated={basis.condition !== chosen} />}
      {money.note && <Text variant="caption">{money.note}</Text>}
    </Section>
  );
}
