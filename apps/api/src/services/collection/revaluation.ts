import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { collectionItems as items } from '../../db/schema';
import type { Platform } from '../../platform';
import type { JobData } from '../../platform/jobs';
import { readSharedValue, writeSharedValue } from '../../platform/shared-values';
import { catalogRevision } from '../catalog/revision';
import { storeValues } from './valuation';

const ENTRIES_PER_JOB = 2000;
const LAST_BEGUN = 'revaluation-revision';

/** An entry whose variant the catalog lacked moves to that variant's card once there is one. */
async function renew(db: Database, entries: SQL): Promise<void> {
  await db.rows(sql`
    UPDATE ${items} SET card_id = listed.id, unlisted_variant = NULL
    FROM cards stand_in JOIN cards listed USING (printing_id)
    WHERE ${entries} AND stand_in.id = card_id AND listed.variant = unlisted_variant`);
  await storeValues(db, entries);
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

  const rest = sql`(${items.userId}, ${items.id}) > (${after[0]}, ${after[1]})`;
  const [last] = await db
    .select({ userId: items.userId, id: items.id })
    .from(items)
    .where(rest)
    .orderBy(items.userId, items.id)
    .offset(ENTRIES_PER_JOB - 1)
    .limit(1);
  if (!last) return renew(db, rest);
  await renew(db, sql`${rest} AND (${items.userId}, ${items.id}) <= (${last.userId}, ${last.id})`);
  await jobs.enqueue('revalue-collections', { revision: current, after: [last.userId, last.id] });
}
