import { valueOf } from '@tcscan/contracts/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { formatValue } from '@/features/cards/describe-copy';
import { revise, type Settled } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';

/** Every variant of the printing with its price, and the one seen if the catalog lacks it. */
export function Variants({ record }: { record: Settled }): ReactElement | null {
  const { key, variants, chosen, copy } = record;
  const money = useMoney();
  const listed = (variants.length > 0 ? variants : [chosen]).map((variant) => {
    const isChosen = variant.card.id === chosen.card.id;
    const { market } = valueOf(isChosen ? chosen : variant, copy, money);
    return {
      name: variant.card.variant,
      price: formatValue(market, money),
      checked: isChosen && !copy.unlistedVariant,
      choose: () => revise(key, { chosen: variant }),
    };
  });
  const options = copy.unlistedVariant
    ? [{ name: copy.unlistedVariant, price: 'Stand-in', checked: true, choose() {} }, ...listed]
    : listed;
  if (options.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label="Variant"
      className="flex-row flex-wrap rounded-control bg-well"
    >
      {options.map(({ name, price, checked, choose }) => (
        <Tappable
          key={name}
          role="radio"
          aria-checked={checked}
          onPress={choose}
          className={cn(
            'grow items-center justify-center rounded-control border px-2',
            checked ? 'border-ink-soft bg-surface' : 'border-transparent',
          )}
        >
          <Text variant="caption" tone={checked ? 'ink' : 'soft'}>
            {name}
          </Text>
          <Text variant="price" tone={checked ? 'ink' : 'soft'}>
            {price}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
