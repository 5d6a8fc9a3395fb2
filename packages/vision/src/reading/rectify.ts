import { blankPlane, type Plane } from '../image/layers';
import { boxPose, compose, type Pose, sizeOf } from '../image/pose';
import type { Box, RgbImage } from '../types';

export type { Box };

export function poseOfBox(pose: Pose, { left, top, right, bottom }: Box): Pose {
  return compose(pose, boxPose(left, top, right - left, bottom - top));
}

const MOST_SAMPLES = 4;

/** The box in grey, seen straight on, from the photo's own pixels. Its edge repeats beyond it. */
export function rectify(
  image: RgbImage,
  pose: Pose,
  box: Box,
  width: number,
  height: number,
): Plane {
  const part = poseOfBox(pose, box);
  const { data } = image;
  const row = 3 * image.width;
  const [lastX, lastY] = [image.width - 1.001, image.height - 1.001];
  const samples = Math.min(MOST_SAMPLES, Math.ceil(sizeOf(part)[1] / height / 1.6));
  const out = blankPlane(width, height, 1);
  const target = out.data;
  const grey = (at: number): number => 77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2];
  const share = 1 / (256 * samples * samples);
  const [stepX, stepY, stepDepth] = [part[0] / width, part[3] / width, part[6] / width];
  for (let line = 0; line < height * samples; line++) {
    const v = (line + 0.5) / (height * samples);
    const first = Math.floor(line / samples) * width;
    for (let sample = 0.5; sample < samples; sample++) {
      let rawX = part[1] * v + part[2] + (stepX * sample) / samples;
      let rawY = part[4] * v + part[5] + (stepY * sample) / samples;
      let depth = part[7] * v + part[8] + (stepDepth * sample) / samples;
      for (let to = first; to < first + width; to++) {
        let x = rawX / depth - 0.5;
        let y = rawY / depth - 0.5;
        x = x > 0 ? (x < lastX ? x : lastX) : 0;
        y = y > 0 ? (y < lastY ? y : lastY) : 0;
        const left = x | 0;
        const top = y | 0;
        const at = top * row + 3 * left;
        const upper = grey(at) * (1 + left - x) + grey(at + 3) * (x - left);
        const lower = grey(at + row) * (1 + left - x) + grey(at + row + 3) * (x - left);
        target[to] += share * (upper + (y - top) * (lower - upper));
        rawX += stepX;
        rawY += stepY;
        depth += stepDepth;
      }
    }
  }
  return out;
}
