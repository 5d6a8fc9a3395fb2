import { blankPlane, lumaOf, type Plane, workingLayersOf } from '../image/layers';
import { clamp } from '../image/linear';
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
    const { plane, origin } = fullSizeGrey(image, part);
    samplePlane(plane, compose(origin, part), out);
  }
  return out;
}

/** The photo's own pixels around `part`, and the move from the photo's pixels to these. */
function fullSizeGrey(image: RgbImage, part: Pose): { plane: Plane; origin: Pose } {
  const corners = cornersOf(part);
  const span = (axis: 0 | 1, size: number): [start: number, length: number] => {
    const places = corners.map((corner) => corner[axis]);
    const start = clamp(Math.floor(Math.min(...places)) - 1 || 0, 0, size - 2);
    return [start, clamp(Math.ceil(Math.max(...places)) + 1 || 0, start + 2, size) - start];
  };
  const [[left, width], [top, height]] = [span(0, image.width), span(1, image.height)];
  return { plane: lumaOf(image, { left, top, width, height }), origin: boxPose(-left, -top, 1, 1) };
}
