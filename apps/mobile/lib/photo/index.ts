import { uploadMedia } from '@tcscan/contracts/media';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { api } from '@/lib/api';
import { discardPhoto, openBitmap } from './bitmap';
import { ATTACHMENT_SIZE, type Bitmap, type Photo, type PhotoSize } from './photo';

export { bitmapFromBytes, discardPhoto, openBitmap } from './bitmap';
export type { Bitmap, Photo, PhotoSize } from './photo';

/** The whole picture as a JPEG. The bitmap is released. */
export function photoOf(bitmap: Bitmap, size: PhotoSize): Promise<Photo> {
  return bitmap.jpeg(size).finally(() => bitmap.release());
}

/** Opens the photo library. Returns a function for each photo, so that they are decoded one at a time. */
export async function pickBitmaps(most: number): Promise<(() => Promise<Bitmap>)[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  // The library hands over copies, which would stay in the cache.
  return (assets ?? []).map((copy) => () => openBitmap(copy.uri).finally(() => discardPhoto(copy)));
}

/** Opens the photo library. Null when the user backs out. */
export async function pickPhoto(size: PhotoSize = ATTACHMENT_SIZE): Promise<Photo | null> {
  const [open] = await pickBitmaps(1);
  return open ? photoOf(await open(), size) : null;
}

const uploadedKeys = new WeakMap<Photo, string>();

/** Returns the photo's media key. A retried form gets the same key, without a second upload. */
export async function uploadPhoto(photo: Photo): Promise<string> {
  const key =
    uploadedKeys.get(photo) ?? (await api(uploadMedia, { body: { photo: photo.file } })).key;
  uploadedKeys.set(photo, key);
  return key;
}
