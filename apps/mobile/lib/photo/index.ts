import { uploadMedia } from '@tcscan/contracts/media';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { api } from '@/lib/api';
import { toJpeg } from './jpeg';
import { ATTACHMENT_SIZE, type Photo, type PhotoSize } from './photo';

export { discardPhoto, toJpeg } from './jpeg';
export type { Photo, PhotoSize } from './photo';

/** Opens the photo library. Null when the user backs out. */
export async function pickPhoto(size: PhotoSize = ATTACHMENT_SIZE): Promise<Photo | null> {
  const picked = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const asset = picked.assets?.[0];
  return asset ? toJpeg(asset.uri, size) : null;
}

const uploadedKeys = new WeakMap<Photo, string>();

/** Returns the photo's media key. A retried form gets the same key, without a second upload. */
export async function uploadPhoto(photo: Photo): Promise<string> {
  const key =
    uploadedKeys.get(photo) ?? (await api(uploadMedia, { body: { photo: photo.file } })).key;
  uploadedKeys.set(photo, key);
  return key;
}
