import { copyOf, type Copy } from '@tcscan/contracts/copy';
import { isUndecided, type Lot, type LotItem } from '@tcscan/contracts/lots';
import { quote, totalsOf } from '@tcscan/contracts/offer';
import type { ScannedVariant } from '@tcscan/contracts/scan';

export type CardCopy = ScannedVariant & Partial<Copy>;
export type LineChanges = Partial<CardCopy> & { offerOverride?: number | null };

/** Kept on the device until the server has it. */
export type LotEdit = {
  lotId: string;
  itemId: string;
  /** It comes from a scan and not from the lot's screen, so it must not reopen an offer. */
  onlyIfOpen?: boolean;
} & ({ kind: 'add'; line: CardCopy } | { kind: 'change'; line: LineChanges } | { kind: 'remove' });

function itemAfter(lot: Lot, item: LotItem | undefined, edit: LotEdit): LotItem | undefined {
  if (edit.kind === 'remove') return undefined;
  const base = item ?? (edit.kind === 'add' && { ...edit.line, offerOverride: null });
  if (!base) return undefined;
  // Only the server knows what another card or grade sells for.
  const regraded = item && (edit.line.card || edit.line.slab !== undefined);
  const line = { ...base, ...(regraded && { slabValue: null }), ...edit.line };
  return {
    ...line,
    ...copyOf(line),
    ...quote(line, lot),
    slabValue: line.slabValue ?? null,
    id: edit.itemId,
    lotId: lot.id,
    cardId: line.card.id,
  };
}

/** The lot as the server will have it once these edits arrive. */
export function withEdits(lot: Lot, edits: LotEdit[]): Lot {
  const open = lot.status === 'open';
  const own = edits.filter(({ lotId, onlyIfOpen }) => lotId === lot.id && (open || !onlyIfOpen));
  if (own.length === 0 || !isUndecided(lot)) return lot;
  const unfrozen = open ? lot.items : lot.items.map((item) => ({ ...item, ...quote(item, lot) }));
  const oldestFirst = new Map([...unfrozen].reverse().map((item) => [item.id, item]));
  for (const edit of own) {
    const item = itemAfter(lot, oldestFirst.get(edit.itemId), edit);
    if (item) oldestFirst.set(item.id, item);
    else oldestFirst.delete(edit.itemId);
  }
  const items = [...oldestFirst.values()].reverse();
  return { ...lot, status: 'open', items, totals: totalsOf(items) };
}
