import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { CommandContext } from '.';
import { writeArchive } from '../../backup/write-archive';
import { Refusal } from '../../errors';

export async function backupCommand(
  { file }: { file: string },
  { services: { platform, accountDeletion }, terminal, cwd, signal }: CommandContext,
): Promise<boolean> {
  const { DATABASE_URL, S3_BUCKET } = platform.settings;
  if (DATABASE_URL) {
    throw new Refusal(
      'invalid',
      'This covers the embedded database. Back up Postgres with pg_dump.',
    );
  }
  const path = resolve(cwd, file);
  if (existsSync(path)) throw new Refusal('conflict', `${file} exists. Choose a new name.`);
  await accountDeletion.purgeAll();
  await writeArchive(platform, path, signal);
  terminal.print(`Saved ${path}`);
  if (S3_BUCKET) terminal.note('Photos and pictures in the S3 bucket are not in it.');
  return true;
}
