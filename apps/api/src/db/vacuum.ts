import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from './database';

/**
 * The embedded database has no autovacuum. A table that has not changed costs next to nothing, and
 * one is analysed only when its size has moved by a fifth since the planner last looked.
 */
export async function vacuumTables(db: Database): Promise<void> {
  const tables = await db.rows<{ name: string; resized: boolean }>(sql`
    SELECT oid::regclass::text AS name,
      abs(pg_relation_size(oid) / 8192 - relpages) > relpages / 5 AS resized
    FROM pg_class
    WHERE relkind = 'r' AND relnamespace::regnamespace::text IN ('public', 'pgboss')`);
  for (const { name, resized } of tables) {
    await db.rows(sql.raw(`VACUUM ${resized ? 'ANALYZE' : ''} ${name}`));
    await pause(5);
  }
}
