import sharp from 'sharp';
import { packThumbnail, THUMBNAIL_HEIGHT, THUMBNAIL_WIDTH } from './index/thumbnail';
import type { RgbImage } from './types';

/** The picture at thumbnail size, turned upright if it is a landscape one. */
export async function shrinkPicture(picture: Uint8Array): Promise<RgbImage & { turned: boolean }> {
  const source = sharp(picture, { autoOrient: true });
  const { width, height } = (await source.metadata()).autoOrient;
  const turned = width > height;
  const [across, down] = turned
    ? [THUMBNAIL_HEIGHT, THUMBNAIL_WIDTH]
    : [THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT];
  const data = await source
    .flatten({ background: '#808080' })
    .resize(across, down, { fit: 'fill', kernel: 'mitchell' })
    .rotate(turned ? 90 : 0)
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return { data, width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT, turned };
}

/** Everything that the index keeps of one catalog picture. */
export async function describePicture(picture: Uint8Array): Promise<Uint8Array> {
  const image = await shrinkPicture(picture);
  return packThumbnail(image, image.turned);
}
