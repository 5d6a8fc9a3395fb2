import { createWriteStream } from 'node:fs';
import { cp, link, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import * as tar from 'tar';
import { createDatabase } from '../db/database';
import { connectEmbedded } from '../db/embedded';
import { readCounters, readTables } from '../db/table-copy';
import { flushToDisk } from '../disk';
import { nullWhen } from '../errors';
import { PATHS } from '../paths';
import type { Platform } from '../platform';
import { withDraftFolder } from './draft-folder';
import { MANIFEST, type RowsManifest } from './manifest';

/** Stored files never change, so a hard link is a copy that a deletion cannot disturb. */
async function linkFiles(dataDir: string, draft: string): Promise<void> {
  const entries = await readdir(join(dataDir, 'files'), {
    recursive: true,
    withFileTypes: true,
  }).catch(nullWhen('ENOENT'));
  await mkdir(join(draft, 'files'));
  for (const entry of entries ?? []) {
    if (!entry.isFile() || entry.name.endsWith('.part')) continue;
    const source = join(entry.parentPath, entry.name);
    const target = join(draft, relative(dataDir, source));
    await mkdir(dirname(target), { recursive: true });
    await link(source, target).catch(nullWhen('ENOENT'));
  }
}

async function dumpTables(
  { disk }: Platform,
  draft: string,
  signal: AbortSignal,
): Promise<Pick<RowsManifest, 'chunks' | 'counters'>> {
  const copy = await connectEmbedded(join(draft, 'database'));
  try {
    const db = createDatabase(copy.drizzle);
    const chunks: string[] = [];
    for await (const { table, rows } of readTables(db, signal)) {
      disk.requireRoom();
      await Bun.write(
        join(draft, 'tables', `${chunks.length}.json.gz`),
        Bun.gzipSync(rows, { level: 1 }),
      );
      chunks.push(table);
    }
    return { chunks, counters: await readCounters(db) };
  } finally {
    await copy.close();
  }
}

export function writeArchive(platform: Platform, file: string, signal: AbortSignal): Promise<void> {
  const { db, disk, settings } = platform;
  const folder = join(settings.DATA_DIR, 'database');
  const partial = `${file}.part`;

  async function write(draft: string): Promise<void> {
    // The transaction holds the embedded database's one connection, so nothing writes meanwhile.
    // Rows are then read from the copy, and requests go on.
    const jobs = await db.atomically(async () => {
      await db.rows(sql`CHECKPOINT`);
      const filter = (): boolean => (signal.throwIfAborted(), disk.requireRoom(), true);
      await cp(folder, join(draft, 'database'), { recursive: true, filter });
      return platform.jobs.unfinished();
    });
    await linkFiles(settings.DATA_DIR, draft);
    await cp(PATHS.migrations, join(draft, 'migrations'), { recursive: true });
    const dumped = await dumpTables(platform, draft, signal);
    const manifest: RowsManifest = { format: 2, madeAt: new Date().toISOString(), jobs, ...dumped };
    await writeFile(join(draft, MANIFEST), JSON.stringify(manifest));
    await pipeline(
      // The manifest goes last, so an archive that was cut short lacks it.
      tar.create({ cwd: draft }, ['migrations', 'tables', 'files', MANIFEST]),
      createGzip({ level: 1 }),
      createWriteStream(partial, { mode: 0o600 }),
      { signal },
    );
    await flushToDisk(partial);
    await rename(partial, file);
  }
  return withDraftFolder(settings.DATA_DIR, write, partial);
}
