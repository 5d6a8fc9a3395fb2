import { verdictOf, type ScanReply } from '@tcscan/contracts/scan';
import { WHOLE, type Crop } from '@tcscan/vision/live/crop';
import type { PhotoToScan, Upload } from '@/features/scanned';
import { isOnline } from '@/lib/online';
import { discardPhoto, type Bitmap, type Photo } from '@/lib/photo';

// How much of a picture is sent. `npm run bench -- shutter` measures what these sizes cost and lose.

/** The server reads no more than this. */
const MAX_SIDE = 1600;
/** JPEG qualities, and the bytes that a pixel of a card takes at each. Under the last, pixels are dropped. */
const LEAN = { quality: 0.6, bytesPerPixel: 0.1 };
const QUALITIES = [
  { quality: 0.92, bytesPerPixel: 0.4 },
  { quality: 0.8, bytesPerPixel: 0.15 },
  LEAN,
];
/** A photo that has to wait gets no second one. */
const STORED_BYTES = 200_000;

/** Under this rate, asking the user is quicker than a second photo. */
const SLOW = 200_000;

/** By the rate of whole round trips in bits a second: the bytes of a first photo, and of a second. */
const LINKS = [
  { from: 2_000_000, first: 80_000, second: 300_000 },
  { from: SLOW, first: 54_000, second: 200_000 },
  { from: 60_000, first: 42_000, second: 120_000 },
  { from: 0, first: 24_000, second: 120_000 },
] as const;

/** An answer from a lean photo that is less likely than this may change with more detail. */
const SURE = 0.9;

/** A decoded picture takes about 20 MB, so only a few may wait for their answers. */
const MOST_HELD = 3;

let bitsPerSecond = 1_000_000;
let held = 0;

const link = (): (typeof LINKS)[number] =>
  LINKS.find(({ from }) => bitsPerSecond >= from) ?? LINKS[3];

function measure({ bytes, ms, error }: Upload): void {
  const measured = error ? 0 : (8000 * bytes) / Math.max(1, ms);
  // A worse link counts at once. A better one must show itself more than once.
  bitsPerSecond = Math.min(measured, (bitsPerSecond + measured) / 2);
}

async function photoWithin(bitmap: Bitmap, crop: Crop, bytes: number): Promise<Photo> {
  const [width, height] = [bitmap.width * crop.width, bitmap.height * crop.height];
  const side = Math.min(MAX_SIDE, Math.max(width, height));
  const pixels = (side * side * Math.min(width, height)) / Math.max(width, height);
  const { quality } =
    QUALITIES.find(({ bytesPerPixel }) => pixels * bytesPerPixel <= bytes) ?? LEAN;
  const lean = side * Math.min(1, Math.sqrt(bytes / (pixels * LEAN.bytesPerPixel)));
  const photo = await bitmap.jpeg({ maxSide: lean, quality }, crop);
  const excess = photo.file.size / bytes;
  if (excess < 1.5) return photo;
  // A foil or a busy playmat.
  discardPhoto(photo);
  return bitmap.jpeg({ maxSide: lean / Math.sqrt(excess), quality: LEAN.quality }, crop);
}

function needsDetail({ candidates, seen: { slab } }: ScanReply): boolean {
  return (candidates[0]?.confidence ?? 0) < SURE || (slab !== null && !(slab.grade && slab.cert));
}

export interface PreparedScan extends Pick<PhotoToScan, 'photo' | 'retake'> {
  /** Call it once the scan is answered, or has to wait. */
  release: () => void;
  /** The bitmap can still be used. */
  isHeld: () => boolean;
}

/** A photo of the crop at a size that suits the link, and the means to send a better one. */
export async function prepareScan(bitmap: Bitmap, crop: Crop): Promise<PreparedScan> {
  const budget = isOnline() ? link().first : STORED_BYTES;
  const photo = await photoWithin(bitmap, crop, budget).catch((error: unknown) => {
    bitmap.release();
    throw error;
  });
  let holding = true;

  const release = (): void => {
    if (!holding) return;
    holding = false;
    held--;
    bitmap.release();
  };
  if (++held > MOST_HELD) release();

  async function retake(last: Upload): Promise<Photo | null> {
    measure(last);
    const { reply } = last;
    if (!holding) return null;
    if (!reply) return photoWithin(bitmap, crop, Math.min(link().first, last.bytes / 2));
    // Hands-free leaves such a frame unrecorded, and takes another by itself.
    if (!reply.scanId || !needsDetail(reply)) return null;
    const [verdict, slow] = [verdictOf(reply.candidates), bitsPerSecond < SLOW];
    // The outline may have been that of something else.
    if (verdict === 'unrecognized' && crop.width * crop.height < 0.9)
      return photoWithin(bitmap, WHOLE, slow ? link().first : link().second);
    // A price that shows at once can mislead, so it earns its detail on any link.
    if (link().second <= budget || (slow && verdict !== 'direct')) return null;
    const sharper = await photoWithin(bitmap, crop, link().second);
    if (sharper.file.size > 1.3 * last.bytes) return sharper;
    discardPhoto(sharper);
    return null;
  }

  return { photo, retake, release, isHeld: () => holding };
}
