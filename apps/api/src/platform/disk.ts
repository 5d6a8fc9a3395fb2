import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function flushToDisk(path: string): Promise<void> {
  await using file = await open(path);
  await file.sync();
}

/** After a crash the file is either whole or absent. */
export async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const draft = `${path}.${crypto.randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, content, { flush: true, mode: 0o600 });
  await rename(draft, path);
  await flushToDisk(dirname(path));
}
