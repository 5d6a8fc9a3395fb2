import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { syncedFiles } from '../../db/schema';
import { given, giveWay } from '../catalog/write/batches';
import type { FileReport } from '../import/report';

const NAMES_PER_READ = 200;

export interface Version {
  /** The file's path or URL. */
  name: string;
  fingerprint: string;
}

export interface SyncedFile extends Version {
  stamp: string | null;
  /** A card has arrived that it could not price when it went in. */
  wanted: boolean;
}

const LAST_ORDINAL = sql`(SELECT coalesce(max(ordinal), 0) FROM printings)`;

const wanted: SQL = sql`awaits_after < ${LAST_ORDINAL} OR EXISTS (
  SELECT FROM unnest(awaited_ids) awaited(id), LATERAL (
    SELECT FROM printings WHERE id = awaited.id
    UNION ALL
    SELECT FROM printings WHERE tcgplayer_id = substring(awaited.id FROM '^tcgplayer-(\\d{1,9})$')::int
    OFFSET 0
  ) arrived)`;

/** What earlier syncs imported under these names. */
export async function syncedAmong(db: Database, names: string[]): Promise<Map<string, SyncedFile>> {
  const known = new Map<string, SyncedFile>();
  for (let at = 0; at < names.length; at += NAMES_PER_READ, await giveWay()) {
    const rows = await db.rows<SyncedFile>(sql`
      SELECT name, fingerprint, stamp, (${wanted}) IS TRUE AS wanted FROM synced_files
      WHERE ${isAnyOf(syncedFiles.name, names.slice(at, at + NAMES_PER_READ))}`);
    for (const row of rows) known.set(row.name, row);
  }
  return known;
}

/** Those that differ from what an earlier sync imported, or that can price more cards than then. */
export async function pendingAmong<File extends Version>(
  db: Database,
  files: File[],
): Promise<File[]> {
  const known = await syncedAmong(
    db,
    files.map(({ name }) => name),
  );
  return files.filter(
    ({ name, fingerprint }) =>
      known.get(name)?.fingerprint !== fingerprint || known.get(name)?.wanted,
  );
}

export async function markSynced(
  db: Database,
  { name, fingerprint }: Version,
  report?: FileReport,
): Promise<void> {
  const facts = {
    fingerprint,
    stamp: null,
    awaitedIds: [...(report?.awaitedIds ?? [])],
    awaitsAfter: report?.awaitsCards ? LAST_ORDINAL : null,
  };
  await db
    .insert(syncedFiles)
    .values({ name, ...facts })
    .onConflictDoUpdate({ target: syncedFiles.name, set: facts });
}

/** Notes that those of these versions that are in need not be fetched again until the stamp changes. */
export async function stampSynced(db: Database, files: Version[], stamp: string): Promise<void> {
  await db.rows(sql`
    UPDATE synced_files SET stamp = ${stamp} FROM ${given(
      files.map(({ name, fingerprint }) => ({ name, fingerprint })),
      { name: 'text', fingerprint: 'text' },
    )}
    WHERE (synced_files.name, synced_files.fingerprint) = (given.name, given.fingerprint)`);
}
