import type { Plane } from '../image/layers';
import { cornersOf, type Pose, scaled, sizeOf } from '../image/pose';
import type { RgbImage } from '../types';
import { blur } from '../image/filters';
import { PER_MM, quantile } from './views';

/** Why a photo cannot be graded. */
export type GradeFault =
  | 'no-card'
  | 'other-card'
  | 'slab'
  | 'same-side'
  | 'cropped'
  | 'too-small'
  | 'dark'
  | 'blurred'
  | 'glare'
  | 'unclear-edges';

/** About seven pixels a millimetre; under that, a chipped edge is less than a pixel deep. */
const LEAST_CARD_PIXELS = 600;
const DIMMEST_WHITE = 80;
const LEAST_SHARPNESS = 0.27;
const BURNT_OUT = 250;
const MOST_GLARING_SHARE = 0.015;
/** Shares of white: how much brighter than its like a patch may be, and how bright glare is. */
const MOST_SHEEN = 0.3;
const DIMMEST_GLARE = 0.65;
const TONE_STEP = 24;

const everyFew = (data: Float32Array): Float32Array =>
  Float32Array.from({ length: data.length / 7 }, (_, at) => data[at * 7]);

/** The level of white print. Nearly every card has some, if only its smallest text. */
export function whiteOf(face: Plane): number {
  return quantile(everyFew(face.data), 0.995);
}

/** `margin` is the room wanted around the card, as a share of its size. */
export function framingFault(
  { width, height }: RgbImage,
  pose: Pose,
  margin = 0,
): GradeFault | null {
  if (sizeOf(pose)[1] < LEAST_CARD_PIXELS) return 'too-small';
  const inside = cornersOf(scaled(pose, 1 + margin)).every(
    ([x, y]) => x > 0 && y > 0 && x < width && y < height,
  );
  return inside ? null : 'cropped';
}

/** The share of a strong contour's step that falls within one pixel, in the worse direction. */
function sharpnessOf({ data, width }: Plane): number {
  const strongStep = (reach: number): number =>
    quantile(
      Float32Array.from({ length: (data.length - reach) / 7 }, (_, at) =>
        Math.abs(data[at * 7 + reach] - data[at * 7]),
      ),
      0.995,
    );
  return Math.min(...[1, width].map((step) => strongStep(step) / (strongStep(6 * step) + 1)));
}

/** Cameras change contrast, so a patch is set against others that are printed as bright as it is. */
function glaringShare(face: Plane, white: number, picture: Plane | null): number {
  const seen = everyFew(blur(face, PER_MM).data);
  if (!picture) return seen.filter((level) => level >= BURNT_OUT).length / seen.length;
  const printed = everyFew(blur(picture, PER_MM).data);
  const tones = Map.groupBy(seen, (_, at) => Math.floor(printed[at] / TONE_STEP));
  let glaring = 0;
  for (const levels of tones.values()) {
    const limit = Math.max(quantile(levels, 0.5) + MOST_SHEEN * white, DIMMEST_GLARE * white);
    glaring += levels.filter((level) => level > limit).length;
  }
  return glaring / seen.length;
}

export function lightFault(face: Plane, white: number, picture: Plane | null): GradeFault | null {
  if (white < DIMMEST_WHITE) return 'dark';
  if (sharpnessOf(face) < LEAST_SHARPNESS) return 'blurred';
  return glaringShare(face, white, picture) > MOST_GLARING_SHARE ? 'glare' : null;
}
