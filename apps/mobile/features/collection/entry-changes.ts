import {
  valueOfEntry,
  type CollectionFilter,
  type CollectionItem,
  type CollectionTotals,
} from '@tcscan/contracts/collection';
import { fromCents, toCents } from '@tcscan/contracts/money';

/** Entries as they were and as they are now. An edited one is on both sides. */
export interface EntryChange {
  before: CollectionItem[];
  after: CollectionItem[];
}

export const NO_TOTALS: CollectionTotals = {
  totalValue: 0,
  cardCount: 0,
  unpricedCount: 0,
  estimatedCount: 0,
  cost: 0,
  gain: 0,
};

export function matching(
  entries: CollectionItem[],
  { kind, game, binderId }: CollectionFilter,
): CollectionItem[] {
  return entries.filter(
    (entry) =>
      (!kind || entry.kind === kind) &&
      (!game || entry.card.game === game) &&
      (!binderId || entry.binderId === binderId),
  );
}

export function totalsAfter(totals: CollectionTotals, change: EntryChange): CollectionTotals {
  const sums = { ...totals, totalValue: toCents(totals.totalValue) };
  function count(entry: CollectionItem, copies: number): void {
    const { market, estimated } = valueOfEntry(entry);
    sums.cardCount += copies;
    if (market === null) sums.unpricedCount += copies;
    else sums.totalValue += copies * toCents(market);
    if (estimated) sums.estimatedCount += copies;
  }
  for (const entry of change.before) count(entry, -entry.quantity);
  for (const entry of change.after) count(entry, entry.quantity);
  return { ...sums, totalValue: fromCents(sums.totalValue) };
}

/** Edited entries keep their place, and those new to the list go on top of its first page. */
export function pagesAfter(pages: CollectionItem[][], change: EntryChange): CollectionItem[][] {
  const replaced = new Set(change.before.map(({ id }) => id));
  const unplaced = new Map(change.after.map((entry) => [entry.id, entry]));
  const [first = [], ...rest] = pages.map((page) =>
    page.flatMap((entry) => {
      const edited = unplaced.get(entry.id);
      unplaced.delete(entry.id);
      return edited ?? (replaced.has(entry.id) ? [] : entry);
    }),
  );
  return [[...[...unplaced.values()].reverse(), ...first], ...rest];
}
