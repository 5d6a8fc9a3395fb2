import {
  copyOfEntry,
  entryFieldsOf,
  listCollection,
  MAX_IDS,
  type CollectionItem,
  type EntryChanges,
} from '@tcscan/contracts/collection';
import { showToast } from '@/components/ui';
import { editWrite, entryWatchers, waitingPresenceOf } from '@/features/collection/edit-queue';
import { addEntries, changeEntry, removeEntryIds } from '@/features/collection/edits';
import { backgroundApi } from '@/lib/api/client';
import { inChunks } from '@/lib/chunks';
import { useOutbox } from '@/lib/outbox';
import { defineDestination, followers, type Revision } from './destinations';
import { entryIdOf, isCounted, isListed, isSettled, type Scanned, type Settled } from './record';
import { removeScanned } from './remove';
import { revise } from './revise';
import { allScanned, scannedOf, updateRecords } from './store';

// A scanned card's collection entry has the card's key for its id, so no link can be lost.

export const isInCollection = (record: Scanned): boolean =>
  waitingPresenceOf(entryIdOf(record)) ?? record.entryConfirmed;

export const useInCollection = (record: Scanned | undefined): boolean =>
  useOutbox(() => record !== undefined && isInCollection(record));

const settledOf = (keys: string[]): Settled[] =>
  keys.flatMap((key) => scannedOf(key) ?? []).filter(isSettled);

const additionOf = (record: Settled) => ({
  ...record.chosen,
  ...entryFieldsOf(record.copy),
  id: entryIdOf(record),
  quantity: record.quantity,
});

/** Adds those of the cards that the collection lacks, and returns what takes them out again. */
export function collect(keys: string[], binderId: string | null = null): () => void {
  const lacking = settledOf(keys).filter((record) => !isInCollection(record));
  addEntries(lacking.map((record) => ({ ...additionOf(record), binderId })));
  return () => uncollect(lacking.map(({ key }) => key));
}

export function uncollect(keys: string[]): void {
  removeEntryIds(settledOf(keys).filter(isInCollection).map(entryIdOf));
}

/** Cards that still need something stay in the list. `count` is of the copies that were added. */
export function addAllToCollection(binderId?: string | null): { count: number; undo: () => void } {
  const records = allScanned().filter(isListed).filter(isCounted);
  const keys = records.map(({ key }) => key);
  const lacking = records.filter((record) => !isInCollection(record));
  const undoSteps = [collect(keys, binderId), removeScanned(keys)];
  return {
    count: lacking.reduce((sum, { quantity }) => sum + quantity, 0),
    undo: () => undoSteps.forEach((step) => step()),
  };
}

defineDestination('binder', { receive: ({ key }, { id }) => void collect([key], id) });

function entryChangesOf({ copy }: Settled, revision: Revision): EntryChanges {
  const { chosen, condition, slab, ...sameNames } = revision;
  const { language: _, unlistedVariant: _variant, ...state } = entryFieldsOf(copy);
  const regraded = slab !== undefined || (condition !== undefined && !copy.slab);
  return { ...sameNames, ...(regraded && state), ...(chosen && { cardId: chosen.card.id }) };
}

followers.set('collection', {
  follow(record, revision) {
    const changes = entryChangesOf(record, revision);
    const known = isInCollection(record);
    if (!(known || record.entryUnknown) || Object.keys(changes).length === 0) return;
    changeEntry(entryIdOf(record), changes, record.chosen);
    if (known) showToast('Changed in your collection too');
  },
  release(records) {
    const held = records.filter(isInCollection);
    uncollect(held.map(({ key }) => key));
    return () => {
      for (const { key, destination: to } of held)
        collect([key], to.kind === 'binder' ? to.id : null);
    };
  },
});

function keysOfEntries(ids: string[]): string[] {
  const wanted = new Set(ids);
  return allScanned().flatMap((record) => (wanted.has(entryIdOf(record)) ? [record.key] : []));
}

function takeEntry(entry: CollectionItem): void {
  const { id, card, prices, estimates, quantity, kind } = entry;
  const [key] = scannedOf(id) ? [id] : keysOfEntries([id]);
  const { condition, ...copy } = copyOfEntry(entry);
  const raw = kind === 'raw' && { condition };
  if (key)
    revise(key, { ...copy, ...raw, quantity, chosen: { card, prices, estimates } }, 'collection');
}

const confirmEntries = (ids: string[], present: boolean): void =>
  updateRecords(keysOfEntries(ids), { entryConfirmed: present, entryUnknown: false });

entryWatchers.push({ onEdited: takeEntry, onConfirmed: confirmEntries });

/** Learns what other devices have done to the entries of the listed cards. */
export async function pullEntries(): Promise<void> {
  const collected = allScanned().filter(
    (record) => record.entryUnknown || (record.entryConfirmed && isListed(record)),
  );
  for (const records of inChunks(collected, MAX_IDS)) {
    const touched = (): Set<string> =>
      new Set(editWrite.pending().flatMap(({ changes }) => changes));
    const [asked, editedBefore] = [records.map(({ key }) => scannedOf(key)), touched()];
    const query = { ids: records.map(entryIdOf).join(), limit: MAX_IDS };
    const { items } = await backgroundApi(listCollection, { query });
    const [entries, editedNow] = [new Map(items.map((item) => [item.id, item])), touched()];
    for (const record of asked) {
      if (!record || scannedOf(record.key) !== record) continue;
      const id = entryIdOf(record);
      // The reply may be older than this device's own edit.
      if (editedBefore.has(`entry:${id}`) || editedNow.has(`entry:${id}`)) continue;
      const entry = entries.get(id);
      if (record.entryUnknown || !entry) confirmEntries([id], entry !== undefined);
      if (entry && !record.entryUnknown) takeEntry(entry);
    }
  }
}
