import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';

/** A query's rows, read as one JSON value: from a few dozen rows up, that is several times faster. */
export async function rowsAsJson<Row>(db: Database, query: SQL): Promise<Row[]> {
  const found = await db.rows<{ rows: Row[] | null }>(
    sql`SELECT json_agg(found) AS rows FROM (${query}) found`,
  );
  return onlyRow(found).rows ?? [];
}
