import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, Text } from '@/components/ui';
import { ValueChart } from '@/features/prices/ValueChart';
import { formatAmount, NO_PRICE, useMoney } from '@/lib/money';
import { describeCounts, knownValueOf } from './describe-totals';
import { useSnapshots, type CollectionView } from './useCollection';

export function PortfolioValue({ view }: { view: CollectionView }): ReactElement {
  const { totals, filtered, cutOff } = view;
  const money = useMoney();
  const snapshots = useSnapshots();
  const value = totals && knownValueOf(totals);

  // Snapshots are dated in UTC. Today's bar is the live total.
  const today = new Date().toISOString().slice(0, 10);
  const points = snapshots
    .filter(({ date }) => date < today)
    .map(({ date, totalValue }) => ({ date, value: totalValue }))
    .reverse();
  if (value) points.push({ date: today, value: value / money.perDollar });

  return (
    <View className="gap-2">
      <View role="group" aria-label="Total value" className="gap-1">
        <Text variant="label">{filtered ? 'Value of these cards' : 'Total value'}</Text>
        {totals || cutOff ? (
          <Text variant="figure">
            {value === null ? NO_PRICE : formatAmount(value, money.currency)}
          </Text>
        ) : (
          <Skeleton className="h-9 w-40" />
        )}
        {totals && (
          <Text variant="small" tone="soft">
            {describeCounts(totals)}
          </Text>
        )}
        {money.note && <Text variant="caption">{money.note}</Text>}
      </View>
      {!filtered && totals?.cardCount !== 0 && (
        <ValueChart label="Value over time" points={points} />
      )}
    </View>
  );
}
