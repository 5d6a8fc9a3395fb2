import { UserError } from '@/lib/errors';
import { bitmapOf } from './canvas';
import type { Bitmap, Photo } from './photo';

export async function openBitmap(uri: string): Promise<Bitmap> {
  const image = new Image();
  image.src = uri;
  await image.decode().catch(() => {
    throw new UserError(
      "This browser can't read that file as a photo. Choose a JPEG, PNG or WebP; only Safari reads HEIC.",
    );
  });
  return bitmapOf(await createImageBitmap(image));
}

export function discardPhoto({ uri }: Pick<Photo, 'uri'>): void {
  URL.revokeObjectURL(uri);
}

export function bitmapFromBytes(bytes: ArrayBuffer): Promise<Bitmap> {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return openBitmap(uri).finally(() => discardPhoto({ uri }));
}
