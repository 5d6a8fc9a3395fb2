import { createBinder, deleteBinder, listBinders, renameBinder } from '@tcscan/contracts/binders';
import {
  editEntries,
  getCollectionTotals,
  listCollection,
  updateEntry,
  type EntryFields,
  type NewEntry,
} from '@tcscan/contracts/collection';
import { showError } from '@/components/ui';
import { api, invalidate, queryClient } from '@/lib/api';
import { createOutbox } from '@/lib/queue';

/** Version 1 of what waits on the device. `label` names the edit to the user if it is refused. */
export type Edit = { label: string } & (
  | { type: 'add-entries'; entries: NewEntry[] }
  | { type: 'update-entry'; id: string; changes: Partial<EntryFields> }
  | { type: 'remove-entries'; ids: string[] }
  | { type: 'create-binder'; id: string; name: string }
  | { type: 'rename-binder'; id: string; name: string }
  | { type: 'delete-binder'; id: string }
);

const EDITED_READS = [listCollection, getCollectionTotals, listBinders];

function send(edit: Edit, idempotencyKey: string): Promise<unknown> {
  if (edit.type === 'add-entries')
    return api(editEntries, { body: { add: edit.entries }, idempotencyKey });
  if (edit.type === 'remove-entries')
    return api(editEntries, { body: { remove: edit.ids }, idempotencyKey });

  const request = { params: { id: edit.id }, idempotencyKey };
  switch (edit.type) {
    case 'update-entry':
      return api(updateEntry, { ...request, body: edit.changes });
    case 'create-binder':
      return api(createBinder, { body: { id: edit.id, name: edit.name }, idempotencyKey });
    case 'rename-binder':
      return api(renameBinder, { ...request, body: { name: edit.name } });
    case 'delete-binder':
      return api(deleteBinder, request);
  }
}

export const editQueue = createOutbox<Edit>({
  name: 'collection',
  version: 1,
  // Reads rest while edits wait, so this only marks them; they run once the queue is empty.
  send: (edit, key) => send(edit, key).finally(() => void invalidate(...EDITED_READS)),
  onRefused: ({ label }, reason) => showError(`Not saved: ${label}. ${reason}`),
});

export function queueEdit(edit: Edit): void {
  // A read under way would come back without this edit and wipe it from the screen.
  for (const { path } of EDITED_READS) void queryClient.cancelQueries({ queryKey: [path] });
  editQueue.add(edit);
}

export function useWaitingEditCount(): number {
  return editQueue.usePending().filter(({ refusal }) => !refusal).length;
}
