import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';

/** The run and the file that a price or a sale came from. */
export interface Origin {
  importId: number | null;
  fileId: number | null;
}

export const NO_ORIGIN: Origin = { importId: null, fileId: null };

/** The id of each of these files in `source_files`, which gains those that are new. */
export async function sourceFileIds(db: Database, names: string[]): Promise<Map<string, number>> {
  if (names.length === 0) return new Map();
  // Looked up first, since even an insert that conflicts would use up an id.
  const rows = await db.rows<{ name: string; id: number }>(sql`
    WITH known AS (SELECT name, id FROM source_files WHERE name = ANY(${sql.param(names)})),
    added AS (
      INSERT INTO source_files (name)
      SELECT unnest(${sql.param(names)}::text[]) EXCEPT SELECT name FROM known ORDER BY 1
      ON CONFLICT (name) DO UPDATE SET name = excluded.name RETURNING name, id
    )
    SELECT * FROM known UNION ALL SELECT * FROM added`);
  return new Map(rows.map(({ name, id }) => [name, id]));
}
