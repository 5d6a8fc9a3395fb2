import { existsSync } from 'node:fs';
import { join } from 'node:path';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { printings, users } from '../db/schema';
import { readCounters, readTables, writeTables } from '../db/table-copy';
import { found, Refusal } from '../errors';
import type { Platform } from '../platform';
import type { Settings } from '../settings';
import { tryLock, workDirOf } from './instance-lock';
import { openLocked } from './open-locked';
import type { Terminal } from './terminal';

const UPLOADS_AT_ONCE = 16;

async function copyFiles(from: Platform, to: Platform, terminal: Terminal): Promise<number> {
  const paths = (await Array.fromAsync(from.files.list(''))).flat().map(({ path }) => path);
  let done = 0;
  await pLimit(UPLOADS_AT_ONCE).map(paths, async (path) => {
    const bytes = found(await from.files.get(path), 'file');
    await pRetry(() => to.files.put(path, bytes), { retries: 5 });
    terminal.progress('Copying files', ++done, paths.length);
  });
  return paths.length;
}

async function copy(from: Platform, to: Platform, terminal: Terminal): Promise<void> {
  if ((await to.db.$count(users)) + (await to.db.$count(printings)) > 0)
    throw new Refusal(
      'conflict',
      'DATABASE_URL already holds accounts or cards. Use an empty database.',
    );
  // Files go first and the rows in one transaction, so a move that was cut short can be run again.
  if (to.settings.S3_BUCKET)
    terminal.print(`Copied ${await copyFiles(from, to, terminal)} files to the bucket`);
  await to.db.atomically(async () => {
    await writeTables(to.db, readTables(from.db), await readCounters(from.db));
    for (const { name, data, startAfter } of await from.jobs.unfinished())
      await to.jobs.enqueue(name, data, { startAfter });
  });
}

/** Copies the embedded database to DATABASE_URL, and its files to the bucket if one is set. */
export async function move(settings: Settings, terminal: Terminal): Promise<boolean> {
  const { DATA_DIR, DATABASE_URL } = settings;
  if (!DATABASE_URL) throw new Refusal('invalid', 'Set DATABASE_URL to the Postgres to move to.');
  if (!existsSync(join(DATA_DIR, 'database')))
    throw new Refusal(
      'invalid',
      `${DATA_DIR} holds no embedded database. Set DATA_DIR to its folder.`,
    );
  const embedded = { ...settings, DATABASE_URL: undefined, S3_BUCKET: undefined };
  const [fromDir, toDir] = [workDirOf(embedded), workDirOf(settings)];
  if (!tryLock(fromDir) || !tryLock(toDir))
    throw new Refusal('conflict', `${DATA_DIR} is in use. Stop the server, then move.`);

  const from = await openLocked({ settings: embedded, workDir: fromDir, demo: false });
  const to = await openLocked({ settings, workDir: toDir, demo: false });
  await copy(from.services.platform, to.services.platform, terminal).finally(() =>
    Promise.all([from.close(), to.close()]),
  );
  terminal.print(
    'Moved. Start the server with these settings; the embedded database is left as it was.',
  );
  return true;
}
