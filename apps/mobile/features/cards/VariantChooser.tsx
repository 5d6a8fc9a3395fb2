import { valueAt, type Condition, type PricedCard } from '@tcscan/contracts/cards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';

interface VariantChooserProps {
  scanned: { variants: PricedCard[]; chosen: PricedCard; condition: Condition };
  onRevise: (revision: { chosen: PricedCard }) => void;
}

/** A photo seldom shows foil or edition, so every variant is one tap away, with its price. */
export function VariantChooser({
  scanned: { variants, chosen, condition },
  onRevise,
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
        const checked = variant.card.id === chosen.card.id;
        const { market, estimated } = valueAt(variant.prices, condition);
        const tone = checked ? 'ink' : 'soft';
        return (
          <Tappable
            key={variant.card.id}
            role="radio"
            aria-checked={checked}
            onPress={() => onRevise({ chosen: variant })}
            className={cn(
              'grow items-center justify-center rounded-control border px-2',
              checked ? 'border-ink-soft bg-surface' : 'border-transparent',
            )}
          >
            <Text variant="caption" tone={tone}>
              {variant.card.variant}
            </Text>
            <Text variant="price" tone={tone}>
              {money.format(market)}
              {estimated && ' NM'}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
