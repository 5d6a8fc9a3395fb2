import { blankPlane, type Layers, type Plane } from '../image/layers';
import type { Pose } from '../image/pose';
import { sampleCard } from '../image/sampling';
import type { Thumbnail } from '../index/thumbnail';
import { inView } from './align';

/** Added to both variances and the covariance, so that two plain cards agree. */
const PLAIN = 2;

/** The photo's variance, the reference's, and their covariance. */
function spreads(seen: Plane, expected: Plane, weights: Float32Array): number[] {
  let [total, a, b, aa, bb, ab] = [1e-6, 0, 0, 0, 0, 0];
  for (let at = 0; at < weights.length; at++) {
    const weight = weights[at];
    const here = seen.data[at];
    const there = expected.data[at];
    total += weight;
    a += weight * here;
    b += weight * there;
    aa += weight * here * here;
    bb += weight * there * there;
    ab += weight * here * there;
  }
  return [aa - (a * a) / total, bb - (b * b) / total, ab - (a * b) / total].map((s) => s / total);
}

/** The correlation of the two cards' colours about their means, which a colour cast leaves alone. */
export function colourAgreement(thumbnail: Thumbnail, photo: Layers, pose: Pose): number {
  const { width, height } = thumbnail.red[0];
  const seen = blankPlane(width, height, 1);
  const weights = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const u = (x + 0.5) / width;
      const v = (y + 0.5) / height;
      if (inView(photo, pose, u, v)) weights[y * width + x] = 1;
    }
  }
  const [red, blue] = (['red', 'blue'] as const).map((channel) => {
    sampleCard(photo[channel], pose, seen);
    return spreads(seen, thumbnail[channel][0], weights);
  });
  const [inPhoto, inReference, both] = red.map((spread, i) => spread + blue[i] + PLAIN);
  return both / Math.sqrt(inPhoto * inReference);
}
