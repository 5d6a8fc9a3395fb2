import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { giveWay } from './write/batches';
import { SAMPLE_ID_PREFIX } from './write/printings';

/** Counting a whole catalog at once would hold the embedded database for a second. */
const ROWS_PER_COUNT = 10_000;

async function countInParts(
  db: Database,
  table: string,
  serial: string,
  where: SQL,
): Promise<number> {
  const [from, column] = [sql.identifier(table), sql.identifier(serial)];
  let total = 0;
  for (let after = 0; ; await giveWay()) {
    const { count, last } = onlyRow(
      await db.rows<{ count: number; last: number | null }>(sql`
      SELECT count(*) FILTER (WHERE counts)::int AS count, max(${column}) AS last FROM (
        SELECT ${column}, ${where} AS counts FROM ${from}
        WHERE ${column} > ${after} ORDER BY ${column} LIMIT ${ROWS_PER_COUNT}
      ) part`),
    );
    if (last === null) return total;
    [total, after] = [total + count, last];
  }
}

/** Of the real catalog, without the samples. */
export async function catalogSize(
  db: Database,
): Promise<{ printings: number; withoutPicture: number }> {
  const printings = await countInParts(db, 'printings', 'ordinal', sql`NOT sample`);
  const isRealFront = sql`face = 0 AND NOT starts_with(printing_id, ${SAMPLE_ID_PREFIX})`;
  return {
    printings,
    withoutPicture: printings - (await countInParts(db, 'pictures', 'id', isRealFront)),
  };
}
