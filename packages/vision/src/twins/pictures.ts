import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { type Greys, lumaOf, pyramidOf } from '../image/layers';
import type { PictureLoader, Reference } from '../types';

/** Up to here a picture is used as it is, since shrinking it a little costs more than it saves. */
const LONGEST_SIDE = 900;
const LARGE_CARD = 540;
/** Sizes go in these steps, so that a decoded picture serves the next photo too. */
const SIDE_STEP = 32;

/** A byte to a pixel: planes take five times the room. */
interface Levels {
  levels: Uint8Array;
  width: number;
  height: number;
}

const recent = new LRUCache<string, Levels>({
  maxSize: 10 * 2 ** 20,
  sizeCalculation: ({ levels }) => levels.length,
});

async function decodePicture(bytes: Uint8Array, side: number): Promise<Levels> {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: '#808080' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { width, height, levels: new Uint8Array(lumaOf({ data, width, height }).data) };
}

/**
 * The picture, no sharper than a card `cardLength` pixels long: detail that the photo cannot show
 * would only lower every fit. Null when it is lost or damaged, which must not cost the whole scan.
 */
export async function openPicture(
  twin: Reference,
  load: PictureLoader,
  cardLength: number,
): Promise<Greys | null> {
  const side =
    cardLength > LARGE_CARD ? LONGEST_SIDE : SIDE_STEP * Math.ceil(cardLength / SIDE_STEP);
  const key = `${twin.id} ${twin.pictureKey} ${side}`;
  const picture =
    recent.get(key) ??
    (await load(twin.pictureKey)
      .then((bytes) => decodePicture(bytes, side))
      .catch(() => null));
  if (!picture) return null;
  recent.set(key, picture);
  const { levels, width, height } = picture;
  const data = new Float32Array(levels);
  return { width, height, luma: pyramidOf({ data, width, height, scale: 1 }) };
}
