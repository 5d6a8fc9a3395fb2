import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { afterUrgentWork } from './precedence';

/**
 * A vacuum cannot be cut short, and of these would hold every request for seconds once they are
 * large. They can do without: their rows are added, or replaced in place, and hardly ever deleted.
 */
const CATALOG_TABLES = ['printings', 'cards', 'prices', 'price_months'];
const LARGE_BYTES = 16 * 2 ** 20;

/**
 * The embedded database has no autovacuum. A table that has not changed costs next to nothing, and
 * one is analysed only when its size has moved by a fifth since the planner last looked.
 */
export async function vacuumTables(db: Database): Promise<void> {
  const tables = await db.rows<{ name: string; bytes: number; resized: boolean }>(sql`
    SELECT oid::regclass::text AS name, pg_relation_size(oid) AS bytes,
      abs(pg_relation_size(oid) / 8192 - relpages) > relpages / 5 AS resized
    FROM pg_class
    WHERE relkind = 'r' AND relnamespace::regnamespace::text IN ('public', 'pgboss')`);
  for (const { name, bytes, resized } of tables) {
    const vacuumed = bytes < LARGE_BYTES || !CATALOG_TABLES.includes(name);
    if (!vacuumed && !resized) continue;
    const started = performance.now();
    await db.rows(sql.raw(`${vacuumed ? 'VACUUM' : ''} ${resized ? 'ANALYZE' : ''} ${name}`));
    await pause(5);
    // After a load, several long statements follow one another, and one scan would wait for them all.
    await afterUrgentWork((performance.now() - started) * 2);
  }
}
