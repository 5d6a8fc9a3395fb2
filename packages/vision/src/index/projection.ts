import type { Layers } from '../image/layers';
import { clamp, dot, multiply } from '../image/linear';
import type { Pose } from '../image/pose';
import { blankPatch, FEATURE_COUNT, featuresOf, samplePatch } from './features';

export const DIMENSIONS = 192;
/** The length of every signature, chosen so that its values fit a byte. */
export const SIGNATURE_LENGTH = 320;

/** What a card is looked up by. Near signatures mean alike cards. */
export type Signature = Int8Array;

const patch = blankPatch();
const features = new Float64Array(FEATURE_COUNT);
const projected = new Float64Array(DIMENSIONS);

/** Turns the card at a pose into its signature. */
export class Projection {
  /** `weights` holds the mean features, then one row for each dimension. */
  constructor(readonly weights: Float32Array<ArrayBuffer>) {}

  sign(layers: Layers, pose: Pose): Signature {
    const { weights } = this;
    samplePatch(layers, pose, patch);
    featuresOf(patch, features);
    for (let i = 0; i < FEATURE_COUNT; i++) features[i] -= weights[i];
    multiply(weights.subarray(FEATURE_COUNT), features, projected);
    const gain = SIGNATURE_LENGTH / Math.sqrt(dot(projected, projected) + 1e-9);
    const signature = new Int8Array(DIMENSIONS);
    for (let i = 0; i < DIMENSIONS; i++) {
      signature[i] = clamp(Math.floor(projected[i] * gain + 0.5), -127, 127);
    }
    return signature;
  }
}
