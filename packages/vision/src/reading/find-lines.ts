import { clamp } from '../image/linear';
import { type Pose, sizeOf } from '../image/pose';
import type { RgbImage } from '../types';
import { type Box, poseOfBox, rectify } from './rectify';

/** Pixels to a capital's height while looking for lines. */
const GRAIN = 8;
const WIDEST = 480;
const LEAST_SHARE = 0.15;

/**
 * Boxes for `readLine` around the lines of text in a region, strongest first. Letters change from
 * left to right, which borders and rules do not. `capHeight` is a fraction of the pose's height.
 */
export function findLines(image: RgbImage, pose: Pose, region: Box, capHeight: number): Box[] {
  const padded = {
    ...region,
    top: region.top - capHeight / 2,
    bottom: region.bottom + capHeight / 2,
  };
  const [across, down] = sizeOf(poseOfBox(pose, padded));
  const height = Math.ceil((GRAIN * (padded.bottom - padded.top)) / capHeight);
  const width = clamp(Math.round((height * across) / down) || 0, GRAIN, WIDEST);
  const { data } = rectify(image, pose, padded, width, height);

  const busy = new Float64Array(height + 1);
  for (let y = 0; y < height; y++) {
    let sum = 0;
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      sum += Math.sqrt(Math.abs(data[at + 1] - data[at - 1]) + 2);
    }
    busy[y + 1] = busy[y] + sum;
  }
  const mean = (from: number, to: number): number => {
    const [first, last] = [clamp(from, 0, height - 1), clamp(to, 1, height)];
    return (busy[last] - busy[first]) / (last - first);
  };
  const half = GRAIN / 2;
  const rows = Array.from({ length: Math.max(0, height - GRAIN + 1) }, (_, top) => {
    const around = (mean(top - half + 1, top) + mean(top + GRAIN, top + GRAIN + half - 1)) / 2;
    return {
      middle: top + half,
      strength: mean(top, top + GRAIN) - 0.8 * around - 0.2 * Math.SQRT2 * width,
    };
  }).sort((a, b) => b.strength - a.strength);

  const lines: number[] = [];
  for (const { middle, strength } of rows) {
    if (strength < LEAST_SHARE * rows[0].strength) break;
    if (lines.every((other) => Math.abs(other - middle) >= GRAIN)) lines.push(middle);
  }
  return lines.map((middle) => {
    const centre = padded.top + (middle / height) * (padded.bottom - padded.top);
    return { ...region, top: centre - capHeight, bottom: centre + capHeight };
  });
}
