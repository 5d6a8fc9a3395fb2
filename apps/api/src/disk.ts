import { mkdir, open, readdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';

export async function flushToDisk(path: string): Promise<void> {
  await using file = await open(path);
  await file.sync();
}

export async function flushTree(folder: string): Promise<void> {
  const entries = await readdir(folder, { recursive: true });
  await pLimit(32).map(entries, (entry) => flushToDisk(join(folder, entry)));
}

/** After a crash the file is either whole or absent. */
export async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const draft = `${path}.${crypto.randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, content, { flush: true, mode: 0o600 });
  await rename(draft, path);
  await flushToDisk(dirname(path));
}
