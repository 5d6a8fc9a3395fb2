import { join } from 'node:path';
import { format } from 'date-fns';
import { holdsData, unpackArchive } from '../backup/unpack-archive';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import { tryLock, workDirOf } from './instance-lock';
import type { Terminal } from './terminal';

export async function restore(
  file: string,
  replace: boolean,
  settings: Settings,
  terminal: Terminal,
): Promise<boolean> {
  const { DATA_DIR, DATABASE_URL } = settings;
  if (DATABASE_URL) {
    throw new Refusal('invalid', 'A backup holds the embedded database. Unset DATABASE_URL.');
  }
  if (!tryLock(workDirOf(settings))) {
    throw new Refusal('conflict', `${DATA_DIR} is in use. Stop the server, then restore.`);
  }
  const occupied = holdsData(DATA_DIR);
  if (occupied && !replace) {
    const advice = 'Use an empty DATA_DIR, or add --replace to move that data aside.';
    throw new Refusal('conflict', `${DATA_DIR} already holds data. ${advice}`);
  }
  const asideDir = join(DATA_DIR, `replaced-${format(new Date(), 'yyyy-MM-dd-HHmmss')}`);
  await unpackArchive(file, settings, asideDir);
  terminal.print(`Restored ${file} into ${DATA_DIR}`);
  if (occupied) terminal.print(`The data that was there is now in ${asideDir}`);
  return true;
}
