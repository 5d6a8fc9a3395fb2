import type { Plane, Pyramid } from './layers';
import { clamp } from './linear';
import { type Pose, sizeOf } from './pose';

/** A place is a whole number: 16 bits of pixels, and 16 of a pixel's fraction. */
const ONE = 1 << 16;
/** In pixels: beyond any plane, and within 32 bits. */
const FARTHEST = 16_000;
/** In pixels: how far even steps may stray from the steps of true perspective. */
const MOST_STRAY = 0.02;

const fixed = (place: number): number => (ONE * clamp(place - 0.5, -FARTHEST, FARTHEST)) | 0;

/** The smallest level that still has about one pixel for each of `samples` on the card. */
function levelFor(pyramid: Pyramid, pose: Pose, samples: number): Plane {
  const [width, height] = sizeOf(pose);
  const step = Math.sqrt((width * height) / samples);
  let level = 0;
  while (level + 1 < pyramid.length && step * pyramid[level + 1].scale >= 0.85) level++;
  return pyramid[level];
}

/** Fills `out` with the card at `pose`, seen straight on. The picture's edge repeats beyond it. */
export function sampleCard(pyramid: Pyramid, pose: Pose, out: Plane): void {
  samplePlane(levelFor(pyramid, pose, out.data.length), pose, out);
}

/** Like `sampleCard`, from one level. Each row goes in spans of even steps, which need no division. */
export function samplePlane({ data, width, height, scale }: Plane, pose: Pose, out: Plane): void {
  const { data: target, width: columns, height: rows } = out;
  const stepX = (scale * pose[0]) / columns;
  const stepY = (scale * pose[3]) / columns;
  const stepDepth = pose[6] / columns;
  const bend = ((scale * sizeOf(pose)[0]) / columns) * Math.abs(stepDepth / pose[8]);
  const longestSpan = clamp(Math.sqrt((4 * MOST_STRAY) / bend) || 1, 1, columns) | 0;
  const lastX = (width - 1) * ONE - 1;
  const lastY = (height - 1) * ONE - 1;
  for (let row = 0, to = 0; row < rows; row++) {
    const v = (row + 0.5) / rows;
    let rawX = scale * (pose[1] * v + pose[2]) + stepX / 2;
    let rawY = scale * (pose[4] * v + pose[5]) + stepY / 2;
    let depth = pose[7] * v + pose[8] + stepDepth / 2;
    let x = fixed(rawX / depth);
    let y = fixed(rawY / depth);
    for (const rowEnd = to + columns; to < rowEnd;) {
      const span = Math.min(longestSpan, rowEnd - to);
      rawX += span * stepX;
      rawY += span * stepY;
      depth += span * stepDepth;
      const moveX = ((fixed(rawX / depth) - x) / span) | 0;
      const moveY = ((fixed(rawY / depth) - y) / span) | 0;
      // Each `| 0` spares a check for overflow.
      for (const end = to + span; to < end; to = (to + 1) | 0) {
        const insideX = x < 0 ? 0 : x > lastX ? lastX : x;
        const insideY = y < 0 ? 0 : y > lastY ? lastY : y;
        const at = (Math.imul(insideY >> 16, width) + (insideX >> 16)) | 0;
        const below = (at + width) | 0;
        const across = (insideX & 0xffff) * 2 ** -16;
        const upper = data[at] + across * (data[(at + 1) | 0] - data[at]);
        const lower = data[below] + across * (data[(below + 1) | 0] - data[below]);
        target[to] = upper + (insideY & 0xffff) * 2 ** -16 * (lower - upper);
        x = (x + moveX) | 0;
        y = (y + moveY) | 0;
      }
    }
  }
}
