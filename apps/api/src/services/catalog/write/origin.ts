import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { onlyRow } from '../../../db/rows';

/** The run and the file that a price or a sale came from. */
export interface Origin {
  importId: number | null;
  fileId: number | null;
}

export const NO_ORIGIN: Origin = { importId: null, fileId: null };

export async function sourceFileId(db: Database, name: string): Promise<number> {
  // Looked up first, since even an insert that conflicts would use up an id.
  const [known] = await db.rows<{ id: number }>(
    sql`SELECT id FROM source_files WHERE name = ${name}`,
  );
  if (known) return known.id;
  const added = await db.rows<{ id: number }>(sql`
    INSERT INTO source_files (name) VALUES (${name})
    ON CONFLICT (name) DO UPDATE SET name = excluded.name RETURNING id`);
  return onlyRow(added).id;
}
