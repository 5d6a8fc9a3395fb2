import sharp, { type Sharp } from 'sharp';
import type { RgbImage } from './types';

// No photo is decoded twice, so the decoder's cache would only hold memory.
sharp.cache(false);

export const MAX_PHOTO_PIXELS = 52_000_000;

export type PhotoFault = 'empty' | 'not-an-image' | 'heic' | 'too-many-pixels' | 'damaged';

const MESSAGES: Record<PhotoFault, string> = {
  empty: 'The photo file is empty.',
  'not-an-image': 'That file is not a photo. Send a JPEG, PNG or WebP picture.',
  heic: 'HEIC photos cannot be read. Save the photo as JPEG and send that.',
  'too-many-pixels': 'The photo has more than 50 megapixels. Send a smaller one.',
  damaged: 'The photo is damaged or truncated. Send it again.',
};

// Photos only: the decoder also renders SVG, which is a program more than a picture.
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

export class UnreadablePhoto extends Error {
  override readonly name = 'UnreadablePhoto';

  constructor(readonly fault: PhotoFault) {
    super(MESSAGES[fault]);
  }
}

/** Checks the header, then runs `read` on the upright, opaque photo, at most `maxSide` long. */
export async function readPhoto<T>(
  bytes: Uint8Array,
  maxSide: number,
  read: (photo: Sharp) => Promise<T>,
): Promise<T> {
  if (bytes.length === 0) throw new UnreadablePhoto('empty');
  // Phones write harmless oddities that the decoder warns about; only real damage should fail.
  const photo = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const header = await photo.metadata().catch((error: Error) => {
    throw new UnreadablePhoto(/unsupported/.test(error.message) ? 'not-an-image' : 'damaged');
  });
  if (!PHOTO_FORMATS.has(header.format)) throw new UnreadablePhoto('not-an-image');
  if (header.compression === 'hevc') throw new UnreadablePhoto('heic');
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw new UnreadablePhoto('too-many-pixels');

  photo.autoOrient().resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
  if (header.hasAlpha) photo.flatten();
  return read(photo.toColourspace('srgb')).catch(() => {
    throw new UnreadablePhoto('damaged');
  });
}

export function decodePhoto(bytes: Uint8Array, maxSide = 1600): Promise<RgbImage> {
  return readPhoto(bytes, maxSide, async (photo) => {
    const { data, info } = await photo.raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  });
}

/** The photo as an upright JPEG with no metadata: no location, device or time. */
export function cleanPhoto(bytes: Uint8Array, maxSide: number): Promise<Uint8Array<ArrayBuffer>> {
  return readPhoto(bytes, maxSide, (photo) =>
    // A transparent screenshot is drawn for a white page.
    photo.flatten({ background: 'white' }).jpeg({ quality: 88, optimiseCoding: false }).toBuffer(),
  );
}
