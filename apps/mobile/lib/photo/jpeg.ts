import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UserError } from '@/lib/errors';
import { fitWithin, type Photo, type PhotoSize } from './photo';

/** Scales a picture once and saves it as an upright JPEG. The phone decodes HEIC too. */
export async function toJpeg(uri: string, { maxSide, quality }: PhotoSize): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync().catch(() => {
    throw new UserError("That file can't be read as a photo. Choose another.");
  });
  const scaled = await context
    .resize(fitWithin(original.width, original.height, maxSide))
    .renderAsync();
  const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // Decoded photos are tens of megabytes each, too many to leave to the garbage collector.
  for (const held of [context, original, scaled]) held.release();
  return { uri: saved.uri, file: new File(saved.uri), width: saved.width, height: saved.height };
}

/** Frees a photo that will not be shown or sent again. */
export function discardPhoto({ uri }: Pick<Photo, 'uri'>): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function photoFromBytes(bytes: ArrayBuffer, size: PhotoSize): Promise<Photo> {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(bytes));
  return toJpeg(file.uri, size).finally(() => file.delete());
}
