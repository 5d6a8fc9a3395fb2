import type { Binder } from '@tcscan/contracts/binders';
import type { Denomination } from '@tcscan/contracts/books';
import {
  totalsOfEntries,
  withChanges,
  type CollectionFilter,
  type CollectionItem,
  type CollectionTotals,
  type EntryChanges,
  type EntryFields,
  type NewEntry,
} from '@tcscan/contracts/collection';
import { fromCents, toCents } from '@tcscan/contracts/money';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { dollarsOf } from '@tcscan/contracts/typed-amount';
import { matchesWords } from '@/features/cards/match-words';

// What an edit does to the collection. Applied twice, it does the same as once, so it can be laid
// over a reply whether or not the server had it by then.

/** What waits on the device. `label` names the edit to the user; release 0.1 left no `shown`. */
export type Edit = { label: string } & (
  | { type: 'add-entries'; entries: NewEntry[]; shown?: CollectionItem[] }
  | {
      type: 'update-entry';
      id: string;
      changes: EntryChanges;
      priced?: ScannedVariant;
      /** The entry may well be gone, which is then no failure. */
      ifThere?: boolean;
    }
  | { type: 'remove-entries'; ids: string[] }
  | { type: 'create-binder'; id: string; name: string }
  | { type: 'rename-binder'; id: string; name: string }
  | { type: 'delete-binder'; id: string }
);

export function entryIdsOf(edit: Edit): string[] {
  if (edit.type === 'add-entries') return edit.entries.flatMap(({ id }) => id ?? []);
  if (edit.type === 'remove-entries') return edit.ids;
  return edit.type === 'update-entry' ? [edit.id] : [];
}

export function fieldsOf(entry: CollectionItem): EntryFields {
  const { kind, condition, gradeCompany, gradeValue, cert, language, unlistedVariant } = entry;
  const { quantity, binderId, purchasePriceTyped: purchasePrice } = entry;
  const copy = { kind, condition, gradeCompany, gradeValue, cert, language, unlistedVariant };
  return { ...copy, quantity, binderId, purchasePrice };
}

export const asShown = (
  fields: EntryFields,
): Omit<EntryFields, 'purchasePrice'> &
  Pick<CollectionItem, 'purchasePrice' | 'purchasePriceTyped'> => ({
  ...fields,
  purchasePrice: dollarsOf(fields.purchasePrice),
  purchasePriceTyped: fields.purchasePrice,
});

export function entryAfter(
  entry: CollectionItem,
  { cardId = entry.cardId, ...changes }: EntryChanges,
  priced: ScannedVariant = entry,
): CollectionItem {
  const fields = withChanges(fieldsOf(entry), changes);
  const { card, prices, estimates } = cardId === entry.cardId ? entry : priced;
  // Only the server knows what another card or grade sells for.
  const sameSlab =
    cardId === entry.cardId &&
    fields.gradeCompany === entry.gradeCompany &&
    fields.gradeValue === entry.gradeValue;
  const slabValue = sameSlab ? entry.slabValue : null;
  return { ...entry, ...asShown(fields), cardId, card, prices, estimates, slabValue };
}

/** Entries as they were and as they are now. An edited one is on both sides. */
export interface EntryChange {
  before: CollectionItem[];
  after: CollectionItem[];
}

/** `known` holds the entries that the device has, by id. */
export function changeOf(edits: Edit[], known: Map<string, CollectionItem>): EntryChange {
  const touched = [...new Set(edits.flatMap(entryIdsOf))];
  const before = touched.flatMap((id) => known.get(id) ?? []);
  const after = new Map(before.map((entry) => [entry.id, entry]));
  for (const edit of edits) {
    if (edit.type === 'remove-entries') for (const id of edit.ids) after.delete(id);
    if (edit.type === 'add-entries')
      for (const entry of edit.shown ?? []) after.set(entry.id, after.get(entry.id) ?? entry);
    const entry = edit.type === 'update-entry' && after.get(edit.id);
    if (entry) after.set(edit.id, entryAfter(entry, edit.changes, edit.priced));
  }
  return { before, after: [...after.values()] };
}

export function matching(
  entries: CollectionItem[],
  { kind, game, binderId, q }: CollectionFilter,
): CollectionItem[] {
  return entries.filter(
    (entry) =>
      (!kind || entry.kind === kind) &&
      (!game || entry.card.game === game) &&
      (!binderId || entry.binderId === binderId) &&
      (!q || matchesWords(q, entry.card, entry.unlistedVariant, entry.cert)),
  );
}

export function totalsAfter(
  totals: CollectionTotals,
  { before, after }: EntryChange,
  filter: CollectionFilter,
  money: Denomination,
): CollectionTotals {
  const lost = totalsOfEntries(matching(before, filter), money);
  const gained = totalsOfEntries(matching(after, filter), money);
  const changed = { ...totals };
  for (const name of Object.keys(gained) as (keyof CollectionTotals)[])
    changed[name] = fromCents(toCents(totals[name]) - toCents(lost[name]) + toCents(gained[name]));
  return changed;
}

/** Edited entries keep their place, and those new to the list go on top of its first page. */
export function pagesAfter(
  pages: CollectionItem[][],
  { before, after }: EntryChange,
  filter: CollectionFilter,
): CollectionItem[][] {
  const replaced = new Set(before.map(({ id }) => id));
  const unplaced = new Map(matching(after, filter).map((entry) => [entry.id, entry]));
  const [first = [], ...rest] = pages.map((page) =>
    page.flatMap((entry) => {
      const edited = unplaced.get(entry.id);
      unplaced.delete(entry.id);
      return edited ?? (replaced.has(entry.id) ? [] : entry);
    }),
  );
  return [[...[...unplaced.values()].reverse(), ...first], ...rest];
}

/** A deleted binder's entries go on naming it until they are read again; screens take it for none. */
export function bindersAfter(binders: Binder[], edits: Edit[], userId: string): Binder[] {
  const after = new Map(binders.map((binder) => [binder.id, binder]));
  for (const edit of edits) {
    if (edit.type === 'delete-binder') after.delete(edit.id);
    if (edit.type !== 'create-binder' && edit.type !== 'rename-binder') continue;
    const { id, name } = edit;
    const created = { id, userId, createdAt: new Date().toISOString() };
    if (after.has(id) || edit.type === 'create-binder')
      after.set(id, { ...(after.get(id) ?? created), name });
  }
  return [...after.values()];
}
