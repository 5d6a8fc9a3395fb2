import { fromCents, toCents } from '@tcscan/contracts/money';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, Sheet, showToast, Text } from '@/components/ui';
import { describeCounts } from '@/features/cards/describe-totals';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import {
  addCard,
  refreshScanned,
  removeScanned,
  tallyOf,
  useScannedFor,
  type Tally,
} from '@/features/scanned';
import { CardScanner } from '@/features/scanner/CardScanner';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { countOf } from '@/lib/format';
import { formatAmount, useMoney } from '@/lib/money';
import { SIDE_NAMES, SIDES, tradeSide, type Side } from './trade';
import { TradeColumn } from './TradeColumn';

function Difference({ give, get }: Record<Side, Tally>): ReactElement {
  const { currency, note } = useMoney();
  const gain = fromCents(toCents(get.totalValue) - toCents(give.totalValue));
  const amount = formatAmount(Math.abs(gain), currency);
  const unpriced = give.unpricedCount + get.unpricedCount;
  const unchecked = give.toCheck + give.unsent + get.toCheck + get.unsent;
  const leftOut = [
    unpriced > 0 && `${countOf(unpriced, 'card')} without a price`,
    unchecked > 0 && `${countOf(unchecked, 'card')} not identified yet`,
  ]
    .filter(Boolean)
    .join(' and ');
  const even = leftOut ? 'The priced cards are even' : 'Even trade';
  return (
    <View role="status" aria-label="Difference" className="gap-0.5">
      <Text variant="label">Difference</Text>
      {give.cardCount + get.cardCount === 0 ? (
        <Text tone="soft">Scan or search for the cards on each side.</Text>
      ) : (
        <Text variant="heading" tone={gain === 0 || leftOut ? 'ink' : gain > 0 ? 'gain' : 'loss'}>
          {gain === 0 ? even : `You ${gain > 0 ? 'get' : 'give'} ${amount} more`}
        </Text>
      )}
      {leftOut ? (
        <Text variant="small" tone="loss">
          This leaves out {leftOut}.
        </Text>
      ) : null}
      {note && <Text variant="caption">{note}</Text>}
    </View>
  );
}

export function TradeScreen(): ReactElement {
  const money = useMoney();
  const records = { give: useScannedFor(tradeSide('give')), get: useScannedFor(tradeSide('get')) };
  const totals = { give: tallyOf(records.give, money), get: tallyOf(records.get, money) };
  const keys = [...records.give, ...records.get].map(({ key }) => key);
  const [side, setSide] = useState<Side>('give');
  const [addingBy, setAddingBy] = useState<'scan' | 'search' | null>(null);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const stopAdding = (): void => setAddingBy(null);
  const clear = (): void => showToast('Trade cleared', { undo: removeScanned(keys) });
  useEffect(() => void refreshScanned(), []);

  return (
    <Screen
      title="Trade check"
      back="/more"
      actions={
        keys.length > 0 && (
          <Button compact guardsSpot label="Clear" variant="ghost" onPress={clear} />
        )
      }
      footer={<Difference {...totals} />}
    >
      <View className="flex-row items-start gap-2">
        {SIDES.map((column) => (
          <TradeColumn
            key={column}
            side={column}
            records={records[column]}
            onAdd={(by) => {
              setSide(column);
              setAddingBy(by);
            }}
            onOpen={setOpenKey}
          />
        ))}
      </View>
      <CardSearchSheet
        title={SIDE_NAMES[side]}
        open={addingBy === 'search'}
        onClose={stopAdding}
        onPick={(priced) => addCard(priced, tradeSide(side))}
      />
      <Sheet
        title={SIDE_NAMES[side]}
        open={addingBy === 'scan'}
        onClose={stopAdding}
        scroll={false}
      >
        <CardScanner
          destination={tradeSide(side)}
          summary={<Text variant="mono">{describeCounts(totals[side])}</Text>}
        />
      </Sheet>
      {openKey && <RecordSheet recordKey={openKey} onClose={() => setOpenKey(null)} />}
    </Screen>
  );
}
