import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import * as tar from 'tar';
import { createDatabase } from '../db/database';
import { connectEmbedded } from '../db/embedded';
import { writeTables, type Chunk } from '../db/table-copy';
import { flushToDisk, flushTree } from '../disk';
import { nullWhen, Refusal } from '../errors';
import { PATHS } from '../paths';
import { openRuntime } from '../runtime';
import type { Settings } from '../settings';
import { withDraftFolder } from './draft-folder';
import { MANIFEST, type Manifest, type RowsManifest } from './manifest';

const FOLDERS = ['database', 'files'];

export const holdsData = (dataDir: string): boolean =>
  FOLDERS.some((folder) => existsSync(join(dataDir, folder)));

const migrationCount = (migrationsFolder: string): number =>
  readMigrationFiles({ migrationsFolder }).length;

async function* chunksIn(draft: string, { chunks }: RowsManifest): AsyncIterable<Chunk> {
  for (const [index, table] of chunks.entries()) {
    const packed = await readFile(join(draft, 'tables', `${index}.json.gz`));
    yield { table, rows: gunzipSync(packed).toString() };
  }
}

/** Loads the rows into the schema of their own day, then lets today's migrations run on them. */
async function buildDatabase(
  draft: string,
  manifest: RowsManifest,
  settings: Settings,
): Promise<void> {
  const then = await connectEmbedded(join(draft, 'database'), join(draft, 'migrations'));
  await writeTables(createDatabase(then.drizzle), chunksIn(draft, manifest), manifest.counters);
  await then.close();
  const now = await openRuntime({
    settings: { ...settings, DATA_DIR: draft },
    workDir: draft,
    demo: false,
  });
  for (const { name, data, startAfter } of manifest.jobs)
    await now.services.platform.jobs.enqueue(name, data, { startAfter });
  await now.close();
}

/** Touches nothing until the whole archive has been read. Present data moves to `asideDir`. */
export function unpackArchive(file: string, settings: Settings, asideDir: string): Promise<void> {
  const dataDir = settings.DATA_DIR;
  return withDraftFolder(dataDir, async (draft) => {
    const manifest: Manifest = await tar
      .extract({ file, cwd: draft, strict: true, preserveOwner: false })
      .then(() => Bun.file(join(draft, MANIFEST)).json())
      .catch((cause: Error) => {
        throw new Refusal('invalid', `${file} is not a whole tcscan backup (${cause.message}).`);
      });
    if (manifest.format !== 1) {
      const known =
        manifest.format === 2 &&
        migrationCount(join(draft, 'migrations')) <= migrationCount(PATHS.migrations);
      if (!known)
        throw new Refusal('invalid', `${file} was made by a newer release. Upgrade, then restore.`);
      await buildDatabase(draft, manifest, settings);
    }
    await flushTree(draft);
    if (holdsData(dataDir)) await mkdir(asideDir);
    for (const folder of FOLDERS) {
      await rename(join(dataDir, folder), join(asideDir, folder)).catch(nullWhen('ENOENT'));
      await rename(join(draft, folder), join(dataDir, folder));
    }
    await flushToDisk(dataDir);
  });
}
