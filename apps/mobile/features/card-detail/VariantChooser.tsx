import type { Card, Condition, PricedCard } from '@tcscan/contracts/cards';
import { valueOf } from '@tcscan/contracts/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';

interface VariantChooserProps {
  variants: PricedCard[];
  chosen: Card;
  condition: Condition;
  onChoose: (card: Card) => void;
}

/** Every variant of the printing, with its price. */
export function VariantChooser({
  variants,
  chosen,
  condition,
  onChoose,
}: VariantChooserProps): ReactElement | null {
  const money = useMoney();
  if (variants.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label="Variant"
      className="flex-row flex-wrap rounded-control bg-well"
    >
      {variants.map((variant) => {
        const checked = variant.card.id === chosen.id;
        const { market, estimated } = valueOf(variant, { condition });
        const tone = checked ? 'ink' : 'soft';
        return (
          <Tappable
            key={variant.card.id}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(variant.card)}
            className={cn(
              'grow items-center justify-center rounded-control border px-2',
              checked ? 'border-ink-soft bg-surface' : 'border-transparent',
            )}
          >
            <Text variant="caption" tone={tone}>
              {joinFacts(variant.card.variant, variant.card.delisted && 'no longer listed')}
            </Text>
            <Text variant="price" tone={tone}>
              {money.format(market)}
              {estimated && ' est.'}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
