import { knownValueOf } from '@tcscan/contracts/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, Text } from '@/components/ui';
import { formatValue } from '@/features/cards/describe-copy';
import { ValueChart } from '@/features/prices/ValueChart';
import { useMoney } from '@/lib/money';
import { describeCounts } from '@/features/cards/describe-totals';
import { Gain } from './Gain';
import { useSnapshots, type CollectionView } from './useCollection';
import { valuePoints } from './value-points';

export function PortfolioValue({ view }: { view: CollectionView }): ReactElement {
  const { totals, filtered, cutOff } = view;
  const money = useMoney();
  const snapshots = useSnapshots();
  const value = totals && knownValueOf(totals);
  const points = valuePoints(snapshots, value && value / money.perDollar);

  return (
    <View className="gap-2">
      <View role="group" aria-label="Total value" className="gap-1">
        <Text variant="label">{filtered ? 'Value of these cards' : 'Total value'}</Text>
        {totals || cutOff ? (
          <Text variant="figure">{formatValue(value, money)}</Text>
        ) : (
          <Skeleton className="h-9 w-40" />
        )}
        {totals && <Gain long totals={totals} />}
        {totals && (
          <Text variant="small" tone="soft">
            {describeCounts(totals)}
          </Text>
        )}
        {money.note && <Text variant="caption">{money.note}</Text>}
      </View>
      {!filtered &&
        totals?.cardCount !== 0 &&
        (points.length > 1 ? (
          <ValueChart label="Value over time" points={points} />
        ) : (
          totals && (
            <Text variant="caption">The chart of its value starts with its second day.</Text>
          )
        ))}
    </View>
  );
}
