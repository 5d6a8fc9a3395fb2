import { WHOLE } from '@tcscan/vision/live/crop';
import type { PictureRef } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { UserError } from '@/lib/errors';
import { fitWithin, inPixels, type Bitmap, type Photo } from './photo';

/** Decodes a file, HEIC too, or takes over the camera's picture, and turns it upright. */
export async function openBitmap(source: string | PictureRef): Promise<Bitmap> {
  const loading = ImageManipulator.manipulate(source);
  const image = await loading
    .renderAsync()
    .catch(() => {
      throw new UserError("That file can't be read as a photo. Choose another.");
    })
    .finally(() => loading.release());

  const jpeg: Bitmap['jpeg'] = async ({ maxSide, quality, keepsPng }, crop = WHOLE) => {
    const png = keepsPng && typeof source === 'string' && /\.png$/i.test(source);
    const { x, y, width, height } = inPixels(crop, image);
    const context = ImageManipulator.manipulate(image)
      .crop({ originX: x, originY: y, width, height })
      .resize(fitWithin(width, height, maxSide));
    const scaled = await context.renderAsync().finally(() => context.release());
    const saved = await scaled
      .saveAsync({ format: png ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality })
      .finally(() => scaled.release());
    return { uri: saved.uri, file: new File(saved.uri), width: saved.width, height: saved.height };
  };

  return {
    width: image.width,
    height: image.height,
    jpeg,
    // Expo gives no access to pixels, so they come by way of a small file.
    async pixels(maxSide) {
      const small = await jpeg({ maxSide, quality: 0.9 });
      const bytes = await new File(small.uri).bytes().finally(() => discardPhoto(small));
      return decode(bytes, { useTArray: true, formatAsRGBA: false });
    },
    release: () => image.release(),
  };
}

/** Frees a photo that will not be shown or sent again. */
export function discardPhoto({ uri }: Pick<Photo, 'uri'>): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function bitmapFromBytes(bytes: ArrayBuffer): Promise<Bitmap> {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(bytes));
  return openBitmap(file.uri).finally(() => file.delete());
}
