import { getStockTotals, type StockItem } from '@tcscan/contracts/stock';
import { knownValueOf } from '@tcscan/contracts/valuation';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { formatValue } from '@/features/cards/describe-copy';
import { describeCounts } from '@/features/cards/describe-totals';
import { useApiQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { AdjustmentsSheet, AdjustSheet } from './Adjustments';
import { StockList } from './StockList';

function StockValue({ onAdjustments }: { onAdjustments: () => void }): ReactElement {
  const money = useMoney();
  const query = { currency: money.currency, perDollar: money.perDollar };
  const totals = useApiQuery(getStockTotals, { query }, { staleTime: 0 }).data;
  return (
    <View role="group" aria-label="Stock value" className="gap-1 border-b border-rule py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="gap-1">
          <Text variant="label">Market value</Text>
          <Text variant="figure">{formatValue(totals ? knownValueOf(totals) : null, money)}</Text>
        </View>
        <Button compact label="Adjustments" variant="outline" onPress={onAdjustments} />
      </View>
      {totals && (
        <Text variant="small" tone="soft">
          {joinFacts(describeCounts(totals), `cost ${formatValue(totals.cost, money)}`)}
        </Text>
      )}
      <Text variant="caption">
        Of like copies, the oldest is sold first. Tap a row to correct its count.
      </Text>
    </View>
  );
}

export function StockTool(): ReactElement {
  const [adjusting, setAdjusting] = useState<StockItem | null>(null);
  const [listing, setListing] = useState(false);
  return (
    <>
      <StockList
        onPick={setAdjusting}
        header={<StockValue onAdjustments={() => setListing(true)} />}
      />
      {adjusting && <AdjustSheet item={adjusting} onClose={() => setAdjusting(null)} />}
      {listing && <AdjustmentsSheet onClose={() => setListing(false)} />}
    </>
  );
}
