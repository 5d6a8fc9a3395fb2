import { blankPlane, lumaOf, type Plane, windowAround, workingLayersOf } from '../image/layers';
import { boxPose, compose, cornersOf, type Pose, sizeOf } from '../image/pose';
import { samplePlane } from '../image/sampling';
import type { Box, RgbImage } from '../types';

export type { Box };

export function poseOfBox(pose: Pose, { left, top, right, bottom }: Box): Pose {
  return compose(pose, boxPose(left, top, right - left, bottom - top));
}

/** From this many of the photo's pixels to each of ours, its half-size plane has enough detail. */
const COARSE_STEP = 1.7;

/** The box in grey, seen straight on. The photo's edge repeats beyond it. */
export function rectify(
  image: RgbImage,
  pose: Pose,
  box: Box,
  width: number,
  height: number,
): Plane {
  const part = poseOfBox(pose, box);
  const [across, down] = sizeOf(part);
  const step = Math.min(across / width, down / height);
  const { luma } = workingLayersOf(image);
  const out = blankPlane(width, height, 1);
  if (luma[0].scale === 1 || step >= COARSE_STEP) {
    samplePlane(
      luma.findLast(({ scale }) => 2 * step * scale >= COARSE_STEP) ?? luma[0],
      part,
      out,
    );
  } else {
    const window = windowAround(image, cornersOf(part), 1);
    const origin = boxPose(-window.left, -window.top, 1, 1);
    samplePlane(lumaOf(image, window), compose(origin, part), out);
  }
  return out;
}
