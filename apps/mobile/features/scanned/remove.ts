import { cancelWrite } from '@/lib/outbox';
import { deliver, followers } from './destinations';
import { photoWrite } from './photos';
import { isSettled } from './record';
import { scannedOf, updateRecords } from './store';

/**
 * Takes cards off their list, deal or trade, and returns what puts them back. With `everywhere`
 * they leave the collection and their lot as well.
 */
export function removeScanned(keys: string[], { everywhere = false } = {}): () => void {
  const records = keys.flatMap((key) => scannedOf(key) ?? []).filter(({ removed }) => !removed);
  const taken = new Set(records.map(({ key }) => key));
  const photos = photoWrite.pending().filter(({ key }) => taken.has(key));
  const settled = records.filter(isSettled);
  const putBacks = everywhere
    ? [...followers.values()].map(({ release }) => release?.(settled))
    : [];
  for (const { key } of photos) cancelWrite(key);
  updateRecords([...taken], { removed: true });

  return () => {
    updateRecords([...taken], { removed: false });
    for (const { key, job } of photos) photoWrite.add(job, key);
    for (const putBack of putBacks) putBack?.();
    // Those that were settled meanwhile, in history.
    for (const record of records) if (!isSettled(record)) deliver(record.key);
  };
}
