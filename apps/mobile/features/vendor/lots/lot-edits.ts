import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import { copyOf } from '@tcscan/contracts/copy';
import { isUndecided, type Lot, type LotItem } from '@tcscan/contracts/lots';
import { quote, totalsOf } from '@tcscan/contracts/offer';

export type CardCopy = PricedCard & { condition: Condition };
export type LineChanges = Partial<CardCopy> & { offerOverride?: number | null };

/** Kept on the device until the server has it. */
export type LotEdit = { lotId: string; itemId: string } & (
  { kind: 'add'; line: CardCopy } | { kind: 'change'; line: LineChanges } | { kind: 'remove' }
);

function itemsAfter(lot: Lot, items: LotItem[], edit: LotEdit): LotItem[] {
  const { lotId, itemId: id } = edit;
  if (edit.kind === 'remove') return items.filter((item) => item.id !== id);
  const priced = (line: CardCopy & Pick<LotItem, 'offerOverride'>): LotItem => ({
    slabValue: null,
    ...copyOf(line),
    ...line,
    ...quote(line, lot),
    id,
    lotId,
    cardId: line.card.id,
  });
  if (edit.kind === 'add' && !items.some((item) => item.id === id))
    return [priced({ ...edit.line, offerOverride: null }), ...items];
  return items.map((item) => (item.id === id ? priced({ ...item, ...edit.line }) : item));
}

/** The lot as the server will have it once these edits arrive. */
export function withEdits(lot: Lot, edits: LotEdit[]): Lot {
  const own = edits.filter(({ lotId }) => lotId === lot.id);
  if (own.length === 0 || !isUndecided(lot)) return lot;
  const unfrozen =
    lot.status === 'open' ? lot.items : lot.items.map((item) => ({ ...item, ...quote(item, lot) }));
  const items = own.reduce((edited, edit) => itemsAfter(lot, edited, edit), unfrozen);
  return { ...lot, status: 'open', items, totals: totalsOf(items) };
}
