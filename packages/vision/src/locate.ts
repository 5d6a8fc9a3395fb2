import { describePicture } from './describe';
import { workingLayersOf } from './image/layers';
import { cornersOf } from './image/pose';
import { asPrinted, unpackThumbnail } from './index/thumbnail';
import { guessPoses } from './match/guesses';
import { Likeness } from './match/likeness';
import { MEDIUM } from './match/template';
import { align } from './match/align';
import { Outlines } from './outline/outlines';
import type { Corners, RgbImage } from './types';

const TRIES_PER_ROUND = 4;
const ALIGNED_FIT = 0.45;

/** The likeliest card outlines, best first: clockwise, short side first, either end up. */
export function findCard(image: RgbImage): { corners: Corners; support: number }[] {
  return new Outlines(workingLayersOf(image)).thorough.map(({ pose, support }) => ({
    corners: cornersOf(pose),
    support,
  }));
}

/** Where the corners of a known catalog picture lie in the photo; null if it is not there. */
export async function alignToPicture(
  image: RgbImage,
  picture: Uint8Array,
): Promise<Corners | null> {
  const photo = workingLayersOf(image);
  const likeness = new Likeness(unpackThumbnail(await describePicture(picture)));
  for (const { poses } of guessPoses(photo, new Outlines(photo))) {
    const [best] = poses
      .map((pose) => align(likeness.template(MEDIUM), photo, pose, 1))
      .sort((a, b) => b.fit - a.fit)
      .slice(0, TRIES_PER_ROUND)
      .map(({ pose }) => likeness.settle(photo, likeness.approach(photo, pose).pose))
      .sort((a, b) => b.fit - a.fit);
    if (best?.fit >= ALIGNED_FIT) return cornersOf(asPrinted(best.pose, likeness.thumbnail));
  }
  return null;
}
