import type { LotSummary } from '@tcscan/contracts/lots';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { NO_PRICE } from '@/lib/money';
import { formatBooked } from '../amounts';

export function TotalsBar({ lot }: { lot: LotSummary }): ReactElement {
  const { market, offer, margin, marginPct, itemCount, unpricedCount } = lot.totals;
  const priceless = itemCount > 0 && unpricedCount === itemCount;
  const figures = [
    { name: 'Market', amount: priceless ? null : market },
    { name: 'Offer', amount: offer },
    { name: 'Margin', amount: margin, share: marginPct === null ? NO_PRICE : `${marginPct}%` },
  ];
  return (
    <View role="group" aria-label="Lot totals" className="flex-row flex-wrap gap-x-3">
      {figures.map(({ name, amount, share }) => (
        <View key={name} className="grow">
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {share ? `${name} ${share}` : name}
          </Text>
          <Text
            testID={`lot-${name.toLowerCase()}`}
            variant="price"
            tone={amount !== null && amount < 0 ? 'loss' : 'ink'}
            className="text-base"
            maxFontSizeMultiplier={1.4}
          >
            {formatBooked(amount, lot)}
          </Text>
        </View>
      ))}
    </View>
  );
}
