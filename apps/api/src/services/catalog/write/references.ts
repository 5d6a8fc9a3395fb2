import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { given } from './batches';

export interface Move {
  fromId: string;
  toId: string;
}

export const MOVE = { fromId: 'text', toId: 'text' };

interface Reference {
  table: string;
  column: string;
  unique: boolean;
}

/** Read from the database itself, so that a table added later is covered without a word here. */
function referencesTo(db: Database, target: string): Promise<Reference[]> {
  return db.rows<Reference>(sql`
    SELECT relname::text AS table, attname::text AS column,
      EXISTS (
        SELECT FROM pg_index WHERE indrelid = conrelid AND indisunique AND attnum = ANY(indkey::int2[])
      ) AS unique
    FROM pg_constraint
      JOIN pg_class ON pg_class.oid = conrelid
      JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE contype = 'f' AND confrelid = ${target}::text::regclass`);
}

/**
 * Points every foreign key at the new ids. Where a unique constraint forbids both rows, one that
 * says just what the other does is dropped; one that differs makes this fail, and nothing is lost.
 */
export async function followReferences(
  db: Database,
  target: 'cards' | 'printings',
  moves: Move[],
): Promise<void> {
  if (moves.length === 0) return;
  for (const reference of await referencesTo(db, target)) {
    const [table, column] = [sql.identifier(reference.table), sql.identifier(reference.column)];
    if (reference.unique) {
      const incidental = sql`ARRAY['id', 'created_at', 'updated_at', 'import_id', 'file_id', ${reference.column}]`;
      await db.rows(sql`
        DELETE FROM ${table} moved USING ${given(moves, MOVE)}, ${table} kept
        WHERE moved.${column} = given.from_id AND kept.${column} = given.to_id
          AND to_jsonb(moved) - ${incidental} = to_jsonb(kept) - ${incidental}`);
    }
    await db.rows(sql`
      UPDATE ${table} moved SET ${column} = given.to_id
      FROM ${given(moves, MOVE)} WHERE moved.${column} = given.from_id`);
  }
}
