import type { Binder } from '@tcscan/contracts/binders';
import type { PricedCard } from '@tcscan/contracts/cards';
import {
  copyOfEntry,
  entryFieldsOf,
  MAX_BATCH,
  NEW_ENTRY,
  withChanges,
  type CollectionItem,
  type EntryFields,
} from '@tcscan/contracts/collection';
import { dollarsOf } from '@tcscan/contracts/typed-amount';
import { randomUUID } from 'expo-crypto';
import { countOf } from '@/lib/format';
import { showBinders, showEntryChange } from './device-copy';
import { queueEdit } from './edit-queue';

// Each edit here is queued for the server and shown at once, with or without a connection.

export type Addition = PricedCard & Partial<EntryFields>;

export function fieldsOf(entry: CollectionItem): EntryFields {
  const { quantity, binderId, purchasePriceTyped: purchasePrice } = entry;
  return { ...entryFieldsOf(copyOfEntry(entry)), quantity, binderId, purchasePrice };
}

const asShown = (
  fields: EntryFields,
): Omit<EntryFields, 'purchasePrice'> &
  Pick<CollectionItem, 'purchasePrice' | 'purchasePriceTyped'> => ({
  ...fields,
  purchasePrice: dollarsOf(fields.purchasePrice),
  purchasePriceTyped: fields.purchasePrice,
});

/** "Psyduck", or "12 cards". */
export function nameOf(entries: CollectionItem[]): string {
  const copies = entries.reduce((sum, { quantity }) => sum + quantity, 0);
  return (entries.length === 1 && entries[0]?.card.name) || countOf(copies, 'card');
}

function inBatches(entries: CollectionItem[]): CollectionItem[][] {
  return Array.from({ length: Math.ceil(entries.length / MAX_BATCH) }, (_, batch) =>
    entries.slice(batch * MAX_BATCH, (batch + 1) * MAX_BATCH),
  );
}

export function addEntries(userId: string, additions: Addition[]): CollectionItem[] {
  const added = additions.map(({ card, prices, ...fields }) => ({
    ...asShown(withChanges(NEW_ENTRY, fields)),
    id: randomUUID(),
    userId,
    cardId: card.id,
    addedAt: new Date().toISOString(),
    card,
    prices,
    slabValue: null,
  }));
  for (const batch of inBatches(added)) {
    const entries = batch.map((item) => ({ id: item.id, cardId: item.cardId, ...fieldsOf(item) }));
    queueEdit({ type: 'add-entries', entries, label: `adding ${nameOf(batch)}` });
  }
  showEntryChange({ before: [], after: added });
  return added;
}

/** Sends only what differs, so that it undoes no other change made on another device. */
export function saveEntry(entry: CollectionItem, edited: EntryFields): void {
  const old = fieldsOf(entry);
  const fields = withChanges(old, edited);
  const differs = (name: keyof EntryFields): boolean =>
    JSON.stringify(fields[name]) !== JSON.stringify(old[name]);
  const { kind, condition, gradeCompany, gradeValue, quantity, purchasePrice, binderId } = fields;
  const regraded = differs('condition') || differs('gradeCompany') || differs('gradeValue');
  const changes = {
    ...(regraded && { kind, condition, gradeCompany, gradeValue }),
    ...(differs('quantity') && { quantity }),
    ...(differs('purchasePrice') && { purchasePrice }),
    ...(differs('binderId') && { binderId }),
  };
  if (Object.keys(changes).length === 0) return;
  queueEdit({ type: 'update-entry', id: entry.id, changes, label: `editing ${entry.card.name}` });
  // Only the server knows what the new grade sells for.
  const slabValue = regraded ? null : entry.slabValue;
  showEntryChange({ before: [entry], after: [{ ...entry, ...asShown(fields), slabValue }] });
}

export function removeEntries(entries: CollectionItem[]): void {
  for (const batch of inBatches(entries)) {
    const ids = batch.map(({ id }) => id);
    queueEdit({ type: 'remove-entries', ids, label: `deleting ${nameOf(batch)}` });
  }
  showEntryChange({ before: entries, after: [] });
}

export function addBinder(userId: string, name: string): void {
  const id = randomUUID();
  queueEdit({ type: 'create-binder', id, name, label: `creating the binder ${name}` });
  showBinders((all) => [...all, { id, userId, name, createdAt: new Date().toISOString() }]);
}

export function saveBinderName({ id, name: old }: Binder, name: string): void {
  queueEdit({ type: 'rename-binder', id, name, label: `renaming the binder ${old}` });
  showBinders((all) => all.map((binder) => (binder.id === id ? { ...binder, name } : binder)));
}

/** Its entries go on naming it until the next read; screens take an unknown binder for none. */
export function removeBinder({ id, name }: Binder): void {
  queueEdit({ type: 'delete-binder', id, label: `deleting the binder ${name}` });
  showBinders((all) => all.filter((binder) => binder.id !== id));
}
