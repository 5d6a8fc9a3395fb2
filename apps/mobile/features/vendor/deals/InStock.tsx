import { copyKey, copyOf } from '@tcscan/contracts/copy';
import { listStock, type StockItem } from '@tcscan/contracts/stock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { joinFacts, languageOf } from '@/features/cards/describe';
import { cardAsHeld, stateOf } from '@/features/cards/describe-copy';
import { useApiQuery } from '@/lib/api';
import { formatBooked } from '../amounts';
import type { DraftLine } from './draft';
import type { DealDraft } from './useDealDraft';

const keyOf = (copy: StockItem | DraftLine): string => copyKey(copy.card.id, copy);
const copiesIn = (rows: { quantity: number }[]): number =>
  rows.reduce((sum, { quantity }) => sum + quantity, 0);

function nameOf(item: StockItem): string {
  const card = cardAsHeld(item.card, item);
  return joinFacts(stateOf(item), card.variant, card.language !== 'en' && languageOf(card));
}

/** Whether a card going out is in stock as it is described, and which copies are if it is not. */
export function InStock({
  draft,
  line,
}: {
  draft: DealDraft;
  line: DraftLine;
}): ReactElement | null {
  const query = { printingId: line.card.printingId, limit: 200 };
  const rows = useApiQuery(listStock, { query }, { staleTime: 0 }).data?.items;
  // Once the deal is on its way, stock may have moved for it already.
  if (!rows || draft.write) return null;

  const outgoing = draft.lines.filter(({ direction }) => direction === 'out');
  const like = <Copies extends StockItem | DraftLine>(all: Copies[], key: string): Copies[] =>
    all.filter((one) => keyOf(one) === key);
  const spare = (key: string): number => copiesIn(like(rows, key)) - copiesIn(like(outgoing, key));
  const held = like(rows, keyOf(line));
  const oldest = held.at(-1);
  if (oldest && spare(keyOf(line)) >= 0) {
    return (
      <Text variant="caption">
        {copiesIn(held)} in stock. The oldest copy is sold first, and cost{' '}
        {formatBooked(oldest.unitCost, oldest)}.
      </Text>
    );
  }

  const others = [...new Map(rows.map((row) => [keyOf(row), row]))].filter(
    ([key]) => spare(key) > 0,
  );
  return (
    <View className="gap-2">
      <Text variant="small" tone="loss">
        {oldest ? `Only ${copiesIn(held)} in stock` : 'Not in stock'}
        {others.length > 0 ? ' like this, but you have another copy.' : '.'}
      </Text>
      {others.map(([key, item]) => (
        <Button
          key={key}
          compact
          variant="outline"
          label={`Use the copy in stock: ${nameOf(item)}`}
          onPress={() => {
            const { card, prices, estimates, slabValue } = item;
            draft.change(line.key, { card, prices, estimates, slabValue, ...copyOf(item) });
          }}
        />
      ))}
    </View>
  );
}
