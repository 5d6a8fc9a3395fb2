import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { type Greys, lumaOf, pyramidOf } from '../image/layers';
import type { PictureLoader, Reference } from '../types';

/** Up to here a picture is used as it is, since shrinking it a little costs more than it saves. */
const LONGEST_SIDE = 900;

const recent = new LRUCache<string, Greys>({
  maxSize: 48 * 2 ** 20,
  sizeCalculation: ({ luma }) => luma.reduce((bytes, { data }) => bytes + data.byteLength, 0),
});

async function decodePicture(bytes: Uint8Array): Promise<Greys> {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#808080' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { width, height, luma: pyramidOf(lumaOf({ data, width, height })) };
}

/** Null when the picture is lost or damaged, which must not cost the user the whole scan. */
export async function openPicture(twin: Reference, load: PictureLoader): Promise<Greys | null> {
  const key = `${twin.id} ${twin.pictureKey}`;
  const picture =
    recent.get(key) ??
    (await load(twin.pictureKey)
      .then(decodePicture)
      .catch(() => null));
  if (picture) recent.set(key, picture);
  return picture;
}
