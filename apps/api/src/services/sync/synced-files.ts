import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { syncedFiles } from '../../db/schema';
import { inBatches } from '../catalog/write/batches';

export interface Version {
  /** The file's path or URL. */
  name: string;
  fingerprint: string;
}

/** Those that differ from what an earlier sync imported. */
export async function changedAmong<File extends Version>(
  db: Database,
  files: File[],
): Promise<File[]> {
  const changed: File[] = [];
  for await (const batch of inBatches(files)) {
    const names = batch.map(({ name }) => name);
    const rows = await db.select().from(syncedFiles).where(isAnyOf(syncedFiles.name, names));
    const known = new Map(rows.map(({ name, fingerprint }) => [name, fingerprint]));
    changed.push(...batch.filter(({ name, fingerprint }) => known.get(name) !== fingerprint));
  }
  return changed;
}

export async function markSynced(db: Database, { name, fingerprint }: Version): Promise<void> {
  await db
    .insert(syncedFiles)
    .values({ name, fingerprint })
    .onConflictDoUpdate({ target: syncedFiles.name, set: { fingerprint } });
}
