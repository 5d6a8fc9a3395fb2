import { MOST_WEIGHT, Workspace } from '../image/convolution';
import type { Layers } from '../image/layers';
import { clamp } from '../image/linear';
import type { Pose } from '../image/pose';
import { blankPatch, FEATURE_COUNT, featuresOf, samplePatch } from './features';

export const DIMENSIONS = 192;
/** The length of every signature, chosen so that its values fit a byte. */
export const SIGNATURE_LENGTH = 320;

/** What a card is looked up by. Near signatures mean alike cards. */
export type Signature = Int8Array;

/** All features together are at most 9 long, so with rows up to `MOST_WEIGHT` long, sums fit 16 bits. */
const UNIT = 900;

const patch = blankPatch();
const features = new Float64Array(FEATURE_COUNT);

/** Turns the card at a pose into its signature. */
export class Projection {
  private readonly centred: Int16Array;
  private readonly projected: Int16Array;
  private readonly project: (columns: number) => void;

  /** `weights` holds the mean features, then one row for each dimension. */
  constructor(readonly weights: Float32Array<ArrayBuffer>) {
    const rows = Array.from({ length: DIMENSIONS }, (_, row) =>
      weights.subarray((row + 1) * FEATURE_COUNT, (row + 2) * FEATURE_COUNT),
    );
    const gain = (0.99 * MOST_WEIGHT) / Math.max(1e-9, ...rows.map((row) => Math.hypot(...row)));
    const workspace = new Workspace((DIMENSIONS + 4) * FEATURE_COUNT);
    const [input, output] = [FEATURE_COUNT, DIMENSIONS].map((count) => workspace.reserve(count));
    this.centred = workspace.values.subarray(input, input + FEATURE_COUNT);
    this.projected = workspace.values.subarray(output, output + DIMENSIONS);
    this.project = workspace.compile({
      input: { start: input, step: 0 },
      rows: { count: 1, step: 0 },
      runs: { count: 1, step: 0, length: FEATURE_COUNT },
      channels: DIMENSIONS,
      output: { start: output, step: 0 },
      weight: (at, channel) => gain * rows[channel][at],
      together: 1,
    });
  }

  sign(layers: Layers, pose: Pose): Signature {
    const { weights, centred, projected } = this;
    samplePatch(layers, pose, patch);
    featuresOf(patch, features);
    for (let i = 0; i < FEATURE_COUNT; i++)
      centred[i] = Math.round(UNIT * (features[i] - weights[i]));
    this.project(1);
    let energy = 1e-9;
    for (let i = 0; i < DIMENSIONS; i++) energy += projected[i] * projected[i];
    const gain = SIGNATURE_LENGTH / Math.sqrt(energy);
    const signature = new Int8Array(DIMENSIONS);
    for (let i = 0; i < DIMENSIONS; i++) {
      signature[i] = clamp(Math.floor(projected[i] * gain + 0.5), -127, 127);
    }
    return signature;
  }
}
