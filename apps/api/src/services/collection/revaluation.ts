import { and, count, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { collectionItems as items } from '../../db/schema';
import type { Platform } from '../../platform';
import type { JobData } from '../../platform/jobs';
import { readSharedValue, writeSharedValue } from '../../platform/shared-values';
import { catalogRevision } from '../catalog/revision';
import { giveWay } from '../catalog/write/batches';
import { storeValues } from './valuation';

const ENTRIES_PER_BATCH = 2000;
const LAST_BEGUN = 'revaluation-revision';

/** Below this, a total is quick even while it has to look every price up. */
const LARGE_COLLECTION = 2000;

type EntryKey = [userId: string, id: string];

/** Renews the next batch of `among`. Gives where to go on, or null at the end. */
async function renewBatch(
  db: Database,
  [userId, id]: EntryKey,
  among?: SQL,
): Promise<EntryKey | null> {
  const key = sql`(${items.userId}, ${items.id})`;
  const rest = and(among, sql`${key} > (${userId}, ${id})`);
  const [last] = await db
    .select({ userId: items.userId, id: items.id })
    .from(items)
    .where(rest)
    .orderBy(items.userId, items.id)
    .offset(ENTRIES_PER_BATCH - 1)
    .limit(1);
  const outdated = and(
    rest,
    last && sql`${key} <= (${last.userId}, ${last.id})`,
    sql`${items.valuedAt} IS DISTINCT FROM ${catalogRevision}`,
  );
  // An entry whose variant the catalog lacked moves to that variant's card once there is one.
  await db.rows(sql`
    UPDATE ${items} SET card_id = listed.id, unlisted_variant = NULL
    FROM cards stand_in JOIN cards listed USING (printing_id)
    WHERE ${outdated} AND stand_in.id = card_id AND listed.variant = unlisted_variant`);
  await storeValues(db, outdated);
  return last ? [last.userId, last.id] : null;
}

/** Follows an import of prices, so that no total is slow once it is done. The job does the rest. */
export async function revalueLargeCollections(db: Database): Promise<void> {
  const owners = await db
    .select({ userId: items.userId })
    .from(items)
    .groupBy(items.userId)
    .having(gte(count(), LARGE_COLLECTION));
  for (const { userId } of owners) {
    for (let after: EntryKey | null = [userId, '']; after; await giveWay())
      after = await renewBatch(db, after, eq(items.userId, userId));
  }
}

/** Renews the stored values after the catalog has changed, a batch in each job. */
export async function revalueCollections(
  { db, jobs }: Platform,
  { revision, after = ['', ''] }: JobData['revalue-collections'],
): Promise<void> {
  const { current } = onlyRow(
    await db.rows<{ current: string }>(sql`SELECT ${catalogRevision} AS current`),
  );
  // An import is under way; a later round takes over.
  if (revision !== undefined && revision !== current) return;
  if (revision === undefined) {
    if ((await readSharedValue(db, LAST_BEGUN)) === current) return;
    await writeSharedValue(db, LAST_BEGUN, current);
  }
  const next = await renewBatch(db, after);
  if (next) await jobs.enqueue('revalue-collections', { revision: current, after: next });
}
