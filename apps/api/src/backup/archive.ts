import { existsSync } from 'node:fs';
import { cp, link, mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import * as tar from 'tar';
import type { Database } from '../db/database';
import { nullWhen, Refusal } from '../errors';
import { flushToDisk, flushTree } from '../disk';

// A backup is a gzipped tar of these folders and a manifest. The index is left out: it is rebuilt.
const FOLDERS = ['database', 'files'];
const MANIFEST = 'tcscan-backup.json';
const FORMAT = 1;

async function withDraftFolder<T>(
  dataDir: string,
  work: (draft: string) => Promise<T>,
): Promise<T> {
  const draft = await mkdtemp(join(dataDir, 'draft-'));
  return work(draft).finally(() => rm(draft, { recursive: true, force: true }));
}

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

export function writeArchive(db: Database, dataDir: string, file: string): Promise<void> {
  return withDraftFolder(dataDir, async (draft) => {
    // The transaction holds the embedded database's one connection, so nothing writes meanwhile.
    await db.atomically(async () => {
      await db.rows(sql`CHECKPOINT`);
      await cp(join(dataDir, 'database'), join(draft, 'database'), { recursive: true });
    });
    await linkFiles(dataDir, draft);
    await writeFile(join(draft, MANIFEST), JSON.stringify({ format: FORMAT, madeAt: new Date() }));
    const partial = `${file}.part`;
    // The manifest goes last, so an archive that was cut short lacks it.
    await tar.create({ file: partial, cwd: draft, gzip: { level: 1 }, mode: 0o600 }, [
      ...FOLDERS,
      MANIFEST,
    ]);
    await flushToDisk(partial);
    await rename(partial, file);
  });
}

export const holdsData = (dataDir: string): boolean =>
  FOLDERS.some((folder) => existsSync(join(dataDir, folder)));

/** Touches nothing until the whole archive has been read. Present data moves to `asideDir`. */
export function unpackArchive(file: string, dataDir: string, asideDir: string): Promise<void> {
  return withDraftFolder(dataDir, async (draft) => {
    const manifest = await tar
      .extract({ file, cwd: draft, strict: true, preserveOwner: false })
      .then(() => Bun.file(join(draft, MANIFEST)).json())
      .catch((cause: Error) => {
        throw new Refusal('invalid', `${file} is not a whole tcscan backup (${cause.message}).`);
      });
    if (manifest.format !== FORMAT) {
      throw new Refusal('invalid', `${file} was made by a newer release. Upgrade, then restore.`);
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
