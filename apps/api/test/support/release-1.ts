import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { createDatabase } from '../../src/db/database';
import { connectEmbedded } from '../../src/db/embedded';
import { writeTables } from '../../src/db/table-copy';
import { PATHS } from '../../src/paths';
import stored from '../fixtures/release-1.json';
import { scratchDir } from './scratch';

// The fixture is what release 637c7d0 stored for an account with one of everything, that account's
// token, and the replies that the release then gave.
export { stored };

const RELEASED_MIGRATIONS = 2;

async function releasedMigrations() {
  const folder = scratchDir();
  cpSync(PATHS.migrations, folder, { recursive: true });
  const path = join(folder, 'meta/_journal.json');
  const journal = await Bun.file(path).json();
  journal.entries.length = RELEASED_MIGRATIONS;
  await Bun.write(path, JSON.stringify(journal));
  return folder;
}

async function connect({ DATA_DIR, DATABASE_URL }) {
  const migrationsFolder = await releasedMigrations();
  if (!DATABASE_URL) return connectEmbedded(join(DATA_DIR, 'database'), migrationsFolder);
  const pool = new pg.Pool({ connectionString: DATABASE_URL });
  await migrate(drizzle(pool), { migrationsFolder });
  return { drizzle: drizzle(pool), close: () => pool.end() };
}

/** Fills an empty installation as that release left it. Each file holds its own path. */
export async function installRelease1(env) {
  const connection = await connect(env);
  const db = createDatabase(connection.drizzle);
  const chunks = Object.entries(stored.tables).map(([table, rows]) => ({
    table,
    rows: JSON.stringify(rows),
  }));
  await writeTables(db, chunks, stored.counters);
  await db.rows(sql`UPDATE sessions SET expires_at = now() + interval '30 days'`);
  await db.rows(sql`UPDATE media SET created_at = now() - interval '1 year'`);
  await connection.close();
  for (const path of stored.files) await Bun.write(join(env.DATA_DIR, 'files', path), path);
}
