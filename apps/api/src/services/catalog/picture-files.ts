import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { cleanPhoto } from '@tcscan/vision/decode';
import { found } from '../../errors';
import type { FileStore } from '../../platform/file-store';

const THUMB_MAX_SIDE = 280;

/** A key is the file's content hash and extension, so its URL can be cached for ever. */
export const picturePath = (key: string): string => `pictures/${key.slice(0, 2)}/${key}`;
export const pictureUrl = (key: string): string => `${API_PREFIX}/pictures/${key}`;

export async function readPicture(files: FileStore, key: string): Promise<Uint8Array<ArrayBuffer>> {
  return found(await files.get(picturePath(key)), 'picture');
}

export async function pictureFile(
  files: FileStore,
  key: string,
  size: 'thumb' | 'full',
): Promise<Blob> {
  const bytes = await readPicture(files, key);
  return size === 'full'
    ? new Blob([bytes], { type: Bun.file(key).type })
    : new Blob([await cleanPhoto(bytes, THUMB_MAX_SIDE)], { type: 'image/jpeg' });
}
