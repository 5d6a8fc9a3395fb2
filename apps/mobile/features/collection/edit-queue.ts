import { createBinder, deleteBinder, listBinders, renameBinder } from '@tcscan/contracts/binders';
import { ApiError } from '@tcscan/contracts/client';
import {
  editEntries,
  getCollectionTotals,
  listCollection,
  updateEntry,
  type CollectionItem,
} from '@tcscan/contracts/collection';
import { defineWrite, useOutbox, type Attempt } from '@/lib/outbox';
import { cacheEdit } from './cached-entries';
import { entryIdsOf, type Edit } from './entry-changes';

interface EntryWatcher {
  /** The user has edited it in the collection. */
  onEdited: (entry: CollectionItem) => void;
  /** The server has said whether it has these entries. */
  onConfirmed: (ids: string[], present: boolean) => void;
}

export const entryWatchers: EntryWatcher[] = [];

function confirm(edit: Edit, present: boolean): void {
  const ids = entryIdsOf(edit);
  if (ids.length > 0) for (const { onConfirmed } of entryWatchers) onConfirmed(ids, present);
}

function send(edit: Edit, { call }: Attempt): Promise<unknown> {
  switch (edit.type) {
    case 'add-entries':
      return call(editEntries, { body: { add: edit.entries } });
    case 'remove-entries':
      return call(editEntries, { body: { remove: edit.ids } });
    case 'update-entry':
      return call(updateEntry, { params: { id: edit.id }, body: edit.changes });
    case 'create-binder':
      return call(createBinder, { body: { id: edit.id, name: edit.name } });
    case 'rename-binder':
      return call(renameBinder, { params: { id: edit.id }, body: { name: edit.name } });
    case 'delete-binder':
      return call(deleteBinder, { params: { id: edit.id } });
  }
}

function bindersNamedBy(edit: Edit): string[] {
  const fields =
    edit.type === 'add-entries' ? edit.entries : edit.type === 'update-entry' ? [edit.changes] : [];
  return [...new Set(fields.flatMap(({ binderId }) => (binderId ? [`binder:${binderId}`] : [])))];
}

export const editWrite = defineWrite<Edit, unknown>({
  name: 'collection',
  label: ({ label }) => label,
  changes: (edit) =>
    'id' in edit && edit.type !== 'update-entry'
      ? [`binder:${edit.id}`]
      : entryIdsOf(edit).map((id) => `entry:${id}`),
  needs: bindersNamedBy,
  invalidates: [listCollection, getCollectionTotals, listBinders],
  send,
  onSent(_, edit) {
    cacheEdit(edit);
    confirm(edit, edit.type !== 'remove-entries');
  },
  onRefused(error, edit) {
    if (!(error instanceof ApiError && error.code === 'not_found')) return false;
    if (edit.type !== 'update-entry') return edit.type === 'delete-binder';
    confirm(edit, false);
    return edit.ifThere === true;
  },
});

const presences = new WeakMap<object, Map<string, boolean>>();

/** Whether the waiting edits leave the collection with this entry. Undefined if they do not say. */
export function waitingPresenceOf(id: string): boolean | undefined {
  const { writes } = useOutbox.getState();
  const presence = presences.get(writes) ?? new Map<string, boolean>();
  if (!presences.has(writes)) {
    for (const edit of editWrite.jobs().filter(({ type }) => type !== 'update-entry'))
      for (const touched of entryIdsOf(edit)) presence.set(touched, edit.type === 'add-entries');
    presences.set(writes, presence);
  }
  return presence.get(id);
}
