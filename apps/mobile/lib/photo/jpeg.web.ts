import { UserError } from '@/lib/errors';
import { drawJpeg } from './draw-jpeg';
import type { Photo, PhotoSize } from './photo';

export async function toJpeg(uri: string, size: PhotoSize): Promise<Photo> {
  const image = new Image();
  image.src = uri;
  await image.decode().catch(() => {
    throw new UserError(
      "This browser can't read that file as a photo. Choose a JPEG, PNG or WebP; only Safari reads HEIC.",
    );
  });
  return drawJpeg(
    image,
    { x: 0, y: 0, width: image.naturalWidth, height: image.naturalHeight },
    size,
  );
}

export function discardPhoto({ uri }: Pick<Photo, 'uri'>): void {
  URL.revokeObjectURL(uri);
}

export function photoFromBytes(bytes: ArrayBuffer, size: PhotoSize): Promise<Photo> {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return toJpeg(uri, size).finally(() => discardPhoto({ uri }));
}
