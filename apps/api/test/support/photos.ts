import sharp from 'sharp';

export const asFile = (bytes: Uint8Array | string) =>
  new File([bytes], 'photo.jpg', { type: 'image/jpeg' });

export const plainPicture = (width = 320, height = 240) =>
  sharp({ create: { width, height, channels: 3, background: '#467' } });

/** A JPEG whose EXIF names its owner. */
export async function photoWithMetadata() {
  const exif = { IFD0: { Copyright: 'private owner' } };
  return asFile(await plainPicture().withExif(exif).jpeg().toBuffer());
}
