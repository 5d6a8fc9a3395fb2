import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import pTimeout from 'p-timeout';
import { writeWhole } from '../disk';
import { nullWhen, Refusal } from '../errors';
import type { Settings } from '../settings';
import { createDiskSpace, type DiskSpace } from './disk-space';

interface StoredFile {
  path: string;
  modifiedAt: Date;
}

/** Photos and card pictures. Paths are made by our code, never taken from a request unchecked. */
export interface FileStore {
  put(path: string, bytes: Uint8Array): Promise<void>;
  get(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  remove(path: string): Promise<void>;
  removeFolder(path: string): Promise<void>;
  /** Everything under a folder, a page at a time. */
  list(folder: string): AsyncIterable<StoredFile[]>;
}

const PAGE = 1000;

function folderStore(root: string, disk: DiskSpace): FileStore {
  async function* list(folder: string): AsyncIterable<StoredFile[]> {
    const entries = await readdir(join(root, folder), {
      recursive: true,
      withFileTypes: true,
    }).catch(nullWhen('ENOENT'));
    const page: StoredFile[] = [];
    for (const entry of entries?.filter((found) => found.isFile()) ?? []) {
      const path = join(entry.parentPath, entry.name);
      const facts = await stat(path).catch(nullWhen('ENOENT'));
      if (facts)
        page.push({ path: relative(root, path).replaceAll(sep, '/'), modifiedAt: facts.mtime });
      if (page.length === PAGE) yield page.splice(0);
    }
    yield page;
  }
  const remove = (path: string): Promise<void> =>
    rm(join(root, path), { recursive: true, force: true });
  return {
    list,
    async put(path, bytes) {
      disk.requireRoom();
      await writeWhole(join(root, path), bytes);
    },
    get: (path) => readFile(join(root, path)).catch(nullWhen('ENOENT')),
    remove,
    removeFolder: remove,
  };
}

const BUCKET_TIMEOUT_MS = 15_000;

async function fromBucket<T>(request: Promise<T>): Promise<T> {
  try {
    return await pTimeout(request, { milliseconds: BUCKET_TIMEOUT_MS });
  } catch (cause) {
    throw new Refusal('unavailable', 'Photo storage is not answering. Try again in a minute.', {
      cause,
    });
  }
}

function bucketStore(settings: Settings): FileStore {
  const bucket = new Bun.S3Client({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
  async function* list(folder: string): AsyncIterable<StoredFile[]> {
    for (let startAfter: string | undefined, more = true; more;) {
      const page = await fromBucket(bucket.list({ prefix: `${folder}/`, startAfter }));
      const { contents = [], isTruncated = false } = page;
      yield contents.map(({ key, lastModified }) => ({
        path: key,
        modifiedAt: new Date(lastModified ?? Date.now()),
      }));
      [startAfter, more] = [contents.at(-1)?.key, isTruncated];
    }
  }
  const remove = (path: string): Promise<void> => fromBucket(bucket.delete(path));
  return {
    put: async (path, bytes) => void (await fromBucket(bucket.write(path, bytes))),
    get: (path) => fromBucket(bucket.file(path).bytes().catch(nullWhen('NoSuchKey'))),
    remove,
    list,
    async removeFolder(folder) {
      for await (const page of list(folder)) for (const { path } of page) await remove(path);
    },
  };
}

export function createFileStore(settings: Settings): FileStore {
  return settings.S3_BUCKET
    ? bucketStore(settings)
    : folderStore(join(settings.DATA_DIR, 'files'), createDiskSpace(settings));
}
