import { setImmediate as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { onlyRow } from './rows';

// Copies live rows alone. A database's own files also hold deleted ones, until they are overwritten.

/** Of 8 kB each: few enough that one statement does not hold the embedded database up. */
const PAGES_PER_CHUNK = 128;

/** Some rows of a table, as a JSON array. */
export interface Chunk {
  table: string;
  rows: string;
}

/** The last number that each sequence gave out. */
export type Counters = Record<string, number>;

function tablesOf(db: Database): Promise<{ name: string; pages: number; columns: string }[]> {
  return db.rows(sql`
    SELECT relname AS name, (pg_relation_size(oid) / 8192)::int AS pages,
      (SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
        WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = '') AS columns
    FROM pg_class WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace`);
}

/** Nothing may write to the database meanwhile. */
export async function* readTables(db: Database, signal?: AbortSignal): AsyncIterable<Chunk> {
  for (const { name, pages, columns } of await tablesOf(db)) {
    for (let page = 0; page < pages; page += PAGES_PER_CHUNK) {
      const [from, to] = [page, page + PAGES_PER_CHUNK].map((number) => `(${number},0)`);
      const { rows } = onlyRow(
        await db.rows<{ rows: string | null }>(sql`
          SELECT json_agg(chunk.*)::text AS rows FROM (
            SELECT ${sql.raw(columns)} FROM ${sql.identifier(name)}
            WHERE ctid >= ${from}::tid AND ctid < ${to}::tid) chunk`),
      );
      if (rows) yield { table: name, rows };
      await pause(undefined, { signal });
    }
  }
}

export async function readCounters(db: Database): Promise<Counters> {
  const rows = await db.rows<{ name: string; value: number }>(sql`
    SELECT sequencename AS name, last_value AS value FROM pg_sequences
    WHERE schemaname = 'public' AND last_value IS NOT NULL`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Replaces every table's rows, in one transaction. Both databases must have the same migrations. */
export function writeTables(
  db: Database,
  chunks: AsyncIterable<Chunk>,
  counters: Counters,
): Promise<void> {
  return db.atomically(async () => {
    const columnsOf = new Map((await tablesOf(db)).map(({ name, columns }) => [name, columns]));
    // Rows arrive in no order, so references are checked once, at the end. An index too is built
    // far faster from all its rows than kept up row by row.
    const deferred = await db.rows<{ drop: string; add: string }>(sql`
      SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
        format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
      FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      UNION ALL
      SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
      FROM pg_index JOIN pg_class ON oid = indrelid
      WHERE NOT indisunique AND relnamespace = 'public'::regnamespace`);
    for (const { drop } of deferred) await db.rows(sql.raw(drop));
    for (const name of columnsOf.keys()) await db.rows(sql`TRUNCATE ${sql.identifier(name)}`);
    for await (const { table, rows } of chunks) {
      const [name, columns] = [sql.identifier(table), sql.raw(columnsOf.get(table) ?? '')];
      await db.rows(sql`
        INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
        SELECT ${columns} FROM json_populate_recordset(NULL::${name}, ${rows}::text::json)`);
    }
    for (const { add } of deferred) await db.rows(sql.raw(add));
    for (const [name, value] of Object.entries(counters))
      await db.rows(sql`SELECT setval(quote_ident(${name}), ${value})`);
    await db.rows(sql`ANALYZE`);
  });
}
