import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pTimeout from 'p-timeout';
import { nullWhen, Refusal } from '../errors';
import type { Settings } from '../settings';
import { writeWhole } from '../disk';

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
  const remove = (path: string): Promise<void> => fromBucket(bucket.delete(path));
  return {
    put: async (path, bytes) => void (await fromBucket(bucket.write(path, bytes))),
    get: (path) => fromBucket(bucket.file(path).bytes().catch(nullWhen('NoSuchKey'))),
    remove,
    async removeFolder(path) {
      for (let more = true; more;) {
        const { contents = [], isTruncated } = await fromBucket(
          bucket.list({ prefix: `${path}/` }),
        );
        for (const { key } of contents) await remove(key);
        more = isTruncated === true;
      }
    },
  };
}

export function createFileStore(settings: Settings): FileStore {
  return settings.S3_BUCKET ? bucketStore(settings) : folderStore(join(settings.DATA_DIR, 'files'));
}
