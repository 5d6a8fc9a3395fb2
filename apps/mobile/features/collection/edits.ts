import type { Binder } from '@tcscan/contracts/binders';
import {
  MAX_BATCH,
  NEW_ENTRY,
  withChanges,
  type CollectionItem,
  type EntryChanges,
  type EntryFields,
} from '@tcscan/contracts/collection';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { randomUUID } from 'expo-crypto';
import { inChunks } from '@/lib/chunks';
import { countOf } from '@/lib/format';
import { openAccountId } from '@/lib/session/account-store';
import { editWrite, entryWatchers } from './edit-queue';
import { asShown, entryAfter, fieldsOf } from './entry-changes';

// Each edit here is queued for the server and shown at once, with or without a connection.

export type Addition = ScannedVariant & Partial<EntryFields> & { id?: string };

/** "Psyduck", or "12 cards". */
export function nameOf(entries: CollectionItem[]): string {
  const copies = entries.reduce((sum, { quantity }) => sum + quantity, 0);
  return (entries.length === 1 && entries[0]?.card.name) || countOf(copies, 'card');
}

export function addEntries(additions: Addition[]): CollectionItem[] {
  const added = additions.map(({ id = randomUUID(), card, prices, estimates, ...rest }) => {
    const { slabValue = null, ...fields } = rest;
    return {
      ...asShown(withChanges(NEW_ENTRY, fields)),
      ...{ id, userId: openAccountId() ?? '', addedAt: new Date().toISOString() },
      ...{ cardId: card.id, card, prices, estimates, slabValue },
    };
  });
  for (const shown of inChunks(added, MAX_BATCH)) {
    const entries = shown.map((item) => ({ id: item.id, cardId: item.cardId, ...fieldsOf(item) }));
    editWrite.add({ type: 'add-entries', entries, shown, label: `adding ${nameOf(shown)}` });
  }
  return added;
}

/** Changes an entry that may have been deleted meanwhile. `priced` is its card after the change. */
export function changeEntry(id: string, changes: EntryChanges, priced: ScannedVariant): void {
  const label = `editing ${priced.card.name}`;
  editWrite.add({ type: 'update-entry', id, changes, priced, label, ifThere: true });
}

const STATE: (keyof EntryFields)[] = ['kind', 'condition', 'gradeCompany', 'gradeValue'];

/** Sends only what differs, so that it undoes no other change made on another device. */
export function saveEntry(
  entry: CollectionItem,
  edited: EntryFields,
  priced?: ScannedVariant,
): void {
  const old = fieldsOf(entry);
  const fields = withChanges(old, edited);
  const differs = (name: keyof EntryFields): boolean =>
    JSON.stringify(fields[name]) !== JSON.stringify(old[name]);
  const names = (Object.keys(old) as (keyof EntryFields)[]).filter((name) =>
    STATE.includes(name) ? STATE.some(differs) : differs(name),
  );
  const changes: EntryChanges = Object.fromEntries(names.map((name) => [name, fields[name]]));
  if (priced && priced.card.id !== entry.cardId) changes.cardId = priced.card.id;
  if (Object.keys(changes).length === 0) return;
  const label = `editing ${entry.card.name}`;
  editWrite.add({ type: 'update-entry', id: entry.id, changes, priced, label });
  for (const { onEdited } of entryWatchers) onEdited(entryAfter(entry, changes, priced));
}

export function removeEntryIds(all: string[], name = countOf(all.length, 'card')): void {
  for (const ids of inChunks(all, MAX_BATCH))
    editWrite.add({ type: 'remove-entries', ids, label: `deleting ${name}` });
}

export const removeEntries = (entries: CollectionItem[]): void =>
  removeEntryIds(
    entries.map(({ id }) => id),
    nameOf(entries),
  );

export function addBinder(name: string): string {
  const id = randomUUID();
  editWrite.add({ type: 'create-binder', id, name, label: `creating the binder ${name}` });
  return id;
}

export function saveBinderName({ id, name: old }: Binder, name: string): void {
  editWrite.add({ type: 'rename-binder', id, name, label: `renaming the binder ${old}` });
}

export function removeBinder({ id, name }: Binder): void {
  editWrite.add({ type: 'delete-binder', id, label: `deleting the binder ${name}` });
}
