import type { Layers } from '../image/layers';
import { ramp } from '../image/linear';
import type { Pose } from '../image/pose';
import { inView } from './align';
import type { Likeness } from './likeness';
import { FINE } from './template';

/** How well an aligned photo agrees with a reference. Correlations, from -1 to 1. */
export interface Evidence {
  /** In the parts of the artwork that set this card apart. */
  artwork: number;
  /** In the other parts that set it apart: text, or more artwork. */
  rest: number;
  /** Outside the artwork, whether distinctive or not. */
  frame: number;
  colour: number;
  /** How many blocks' worth of distinctive artwork were in view. */
  blocks: number;
}

export function weighEvidence(
  likeness: Likeness,
  photo: Layers,
  pose: Pose,
  distinction?: Float32Array,
): Evidence {
  const template = likeness.template(FINE);
  const inArtwork = likeness.artwork(FINE);
  const sums = [0, 0, 0];
  const weights = [1e-6, 1e-6, 1e-6];
  template.compare(photo.luma, pose).forEach((agreement, block) => {
    if (!inView(photo, pose, FINE.u[block], FINE.v[block])) return;
    const own = 0.02 + 0.98 * (distinction?.[block] ?? 1);
    const outside = 1 - inArtwork[block];
    [own * inArtwork[block], own * outside, outside].forEach((share, part) => {
      sums[part] += share * template.detail[block] * agreement;
      weights[part] += share * template.detail[block];
    });
  });
  const [artwork, rest, frame] = sums.map((sum, part) => sum / weights[part]);
  return {
    artwork,
    rest,
    frame,
    colour: likeness.colourAgreement(photo, pose),
    blocks: weights[0],
  };
}

/** The chance that the photo shows the reference's artwork. */
export function artworkChance({ artwork, rest, colour, blocks }: Evidence): number {
  const strength =
    artwork + 0.25 * Math.min(rest, artwork) - 0.4 * ramp(colour, 0.5, 0) - 0.3 / Math.sqrt(blocks);
  return 1 / (1 + Math.exp(-(strength - 0.45) / 0.05));
}
