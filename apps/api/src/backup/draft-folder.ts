import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { nullWhen } from '../errors';

const PREFIX = 'draft-';
/** Holds the path of the unfinished archive, which lies outside the data folder. */
const OUTSIDE_NOTE = 'outside.txt';

async function discard(draft: string): Promise<void> {
  const outside = await readFile(join(draft, OUTSIDE_NOTE), 'utf8').catch(nullWhen('ENOENT'));
  if (outside) await rm(outside, { force: true });
  await rm(draft, { recursive: true, force: true });
}

/** A scratch folder that goes when `work` ends, and the file `outside` with it. */
export async function withDraftFolder<T>(
  dataDir: string,
  work: (draft: string) => Promise<T>,
  outside?: string,
): Promise<T> {
  const draft = await mkdtemp(join(dataDir, PREFIX));
  if (outside) await writeFile(join(draft, OUTSIDE_NOTE), outside);
  return work(draft).finally(() => discard(draft));
}

/** What a killed backup or restore left. The caller must hold the embedded database's lock. */
export async function discardOldDrafts(dataDir: string): Promise<void> {
  for (const name of await readdir(dataDir))
    if (name.startsWith(PREFIX)) await discard(join(dataDir, name));
}
