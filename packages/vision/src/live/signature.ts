import { blankPlane, type Layers } from '../image/layers';
import { boxPose, compose, type Pose, scaled, upsideDown } from '../image/pose';
import { sampleCard } from '../image/sampling';

const COLUMNS = 10;
const ROWS = 14;
/** Grey levels of spread that count as no pattern at all, so that noise resembles nothing. */
const FLAT = 2;
const SHIFTS = [0, -0.08, 0.08, -0.16, 0.16];

/** A card's pattern of brightness and colour, so coarse that blur and lighting hardly change it. */
export type Signature = Float32Array;

const cells = blankPlane(COLUMNS, ROWS, 1);

export function signatureAt({ luma, red, blue }: Layers, pose: Pose): Signature {
  const count = cells.data.length;
  const signature = new Float32Array(3 * count);
  const inner = scaled(pose, 0.88);
  let energy = count * FLAT ** 2;
  [luma, red, blue].forEach((pyramid, plane) => {
    sampleCard(pyramid, inner, cells);
    const mean = cells.data.reduce((sum, value) => sum + value, 0) / count;
    for (let at = 0; at < count; at++) {
      const value = (cells.data[at] - mean) * (plane === 0 ? 1 : 2);
      signature[plane * count + at] = value;
      energy += value * value;
    }
  });
  return signature.map((value) => value / Math.sqrt(energy));
}

/** 1 for the same pattern, and around 0 for unrelated ones. */
export function likeness(a: Signature, b: Signature): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
  return sum;
}

/** Like `likeness`, except that two blank pictures also reach 1. */
export function sameness(a: Signature, b: Signature): number {
  return 1 + likeness(a, b) - (likeness(a, a) + likeness(b, b)) / 2;
}

/** The best likeness of anything at or around `pose`, either way up. Stops once it has `enough`. */
export function likenessNear(
  signature: Signature,
  layers: Layers,
  pose: Pose,
  enough: number,
): number {
  const shifted = SHIFTS.flatMap((x) => SHIFTS.map((y) => compose(pose, boxPose(x, y / 2, 1, 1))));
  let best = 0;
  for (const each of [...shifted, upsideDown(pose)]) {
    best = Math.max(best, likeness(signature, signatureAt(layers, each)));
    if (best >= enough) break;
  }
  return best;
}
