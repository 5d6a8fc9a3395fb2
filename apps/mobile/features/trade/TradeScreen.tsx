import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import type { Totals } from '@tcscan/contracts/valuation';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button, Sheet, showToast, Text } from '@/components/ui';
import { describeCounts } from '@/features/collection/describe-totals';
import { CardScanner } from '@/features/scanner/CardScanner';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { countOf } from '@/lib/format';
import { formatAmount, useMoney } from '@/lib/money';
import { SIDE_NAMES, totalsOf, type Side, type TradeLine } from './trade';
import { TradeColumn } from './TradeColumn';

function Difference({ give, get }: Record<Side, Totals>): ReactElement {
  const { currency, note } = useMoney();
  const gain = get.totalValue - give.totalValue;
  const amount = formatAmount(Math.abs(gain), currency);
  const unpriced = give.unpricedCount + get.unpricedCount;
  const even = unpriced > 0 ? 'The priced cards are even' : 'Even trade';
  return (
    <View role="status" aria-label="Difference" className="gap-0.5">
      <Text variant="label">Difference</Text>
      {give.cardCount + get.cardCount === 0 ? (
        <Text tone="soft">Scan or search for the cards on each side.</Text>
      ) : (
        <Text variant="heading" tone={gain === 0 || unpriced ? 'ink' : gain > 0 ? 'gain' : 'loss'}>
          {gain === 0 ? even : `You ${gain > 0 ? 'get' : 'give'} ${amount} more`}
        </Text>
      )}
      {unpriced > 0 && (
        <Text variant="small" tone="loss">
          This leaves out {countOf(unpriced, 'card')} without a price.
        </Text>
      )}
      {note && <Text variant="caption">{note}</Text>}
    </View>
  );
}

// A trade is not stored, so it can never be judged on the prices of another day.
export function TradeScreen(): ReactElement {
  const { perDollar } = useMoney();
  const [lines, setLines] = useState<TradeLine[]>([]);
  const [side, setSide] = useState<Side>('give');
  const [addingBy, setAddingBy] = useState<'scan' | 'search' | null>(null);
  useLeaveGuard(lines.length > 0);

  const linesOf = (wanted: Side): TradeLine[] => lines.filter((line) => line.side === wanted);
  const totals = {
    give: totalsOf(linesOf('give'), perDollar),
    get: totalsOf(linesOf('get'), perDollar),
  };
  const stopAdding = (): void => setAddingBy(null);

  function add({ card, prices }: PricedCard, condition: Condition = 'NM'): void {
    const line = { key: randomUUID(), side, card, prices, condition };
    setLines((all) => [line, ...all]);
  }

  function clear(): void {
    setLines([]);
    showToast('Trade cleared', { undo: () => setLines((added) => [...added, ...lines]) });
  }

  return (
    <Screen
      title="Trade check"
      back="/more"
      actions={lines.length > 0 && <Button compact label="Clear" variant="ghost" onPress={clear} />}
      footer={<Difference {...totals} />}
    >
      <View className="flex-row items-start gap-2">
        {(['give', 'get'] as const).map((column) => (
          <TradeColumn
            key={column}
            side={column}
            lines={linesOf(column)}
            onAdd={(by) => {
              setSide(column);
              setAddingBy(by);
            }}
            onCondition={(changed, condition) =>
              setLines(lines.map((line) => (line === changed ? { ...line, condition } : line)))
            }
            onRemove={(removed) => setLines(lines.filter((line) => line !== removed))}
          />
        ))}
      </View>
      <CardSearchSheet
        title={SIDE_NAMES[side]}
        open={addingBy === 'search'}
        onClose={stopAdding}
        onPick={(priced) => add(priced)}
      />
      <Sheet
        title={SIDE_NAMES[side]}
        open={addingBy === 'scan'}
        onClose={stopAdding}
        scroll={false}
      >
        <CardScanner
          destination={{ kind: 'trade', side }}
          summary={<Text variant="mono">{describeCounts(totals[side])}</Text>}
        />
      </Sheet>
    </Screen>
  );
}
