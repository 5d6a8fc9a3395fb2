import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { writeWhole } from './disk';

/** Photos and card pictures. Paths are made by our code, never taken from a request unchecked. */
export interface FileStore {
  put(path: string, bytes: Uint8Array): Promise<void>;
  get(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  remove(path: string): Promise<void>;
  removeFolder(path: string): Promise<void>;
}

function folderStore(root: string): FileStore {
  const remove = (path: string): Promise<void> =>
    rm(join(root, path), { recursive: true, force: true });
  return {
    put: (path, bytes) => writeWhole(join(root, path), bytes),
    get: (path) =>
      readFile(join(root, path)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove,
    removeFolder: remove,
  };
}

export function createFileStore(settings: Settings): FileStore {
  return folderStore(join(settings.DATA_DIR, 'files'));
}
