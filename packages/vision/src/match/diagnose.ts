import { blankPlane, type Layers, type Plane, sampleCard } from '../image/layers';
import { boxPose, type Pose, scaled } from '../image/pose';
import type { Outline } from '../outline/quads';
import type { FailureReason } from '../types';

const CARD_LIKE_SCORE = 0.45;
const SMALLEST_PHOTO = 32;
/** Grey levels. */
const DIM_HIGHLIGHTS = 60;
const BURNT_OUT = 248;
const LEAST_CONTRAST = 25;
const GLARING_SHARE = 0.12;
const SHARP_ENOUGH = 0.3;

const view = blankPlane(128, 176, 1);

/** Change between neighbours against change four pixels apart: 0.25 for a ramp, 0.5 for a step. */
function sharpness({ data, width }: Plane): number {
  const along = (step: number): number => {
    let near = 0;
    let far = 1;
    for (let at = 0; at < data.length - 4 * step; at++) {
      if (at % width >= width - 4) continue;
      near += (data[at + step] - data[at]) ** 2;
      far += (data[at + 4 * step] - data[at]) ** 2;
    }
    return Math.sqrt(near / far);
  };
  // A shaken phone blurs one direction only.
  return Math.min(along(1), along(width));
}

/** The likeliest reason why no card was recognised, judged inside the best outline. */
export function diagnose(photo: Layers, outline: Outline | undefined): FailureReason {
  if (Math.min(photo.width, photo.height) < SMALLEST_PHOTO) return 'no-card';
  const card = outline && outline.score >= CARD_LIKE_SCORE ? outline.pose : null;
  const middle: Pose = scaled(boxPose(0, 0, photo.width, photo.height), 0.7);
  sampleCard(photo.luma, card ?? middle, view);
  const levels = Uint8Array.from(view.data).sort();
  const levelAt = (share: number): number => levels[Math.floor(share * levels.length)];

  if (levelAt(0.97) < DIM_HIGHLIGHTS) return 'dark';
  if (levelAt(0.97) - levelAt(0.03) < LEAST_CONTRAST) return 'no-card';
  if (levelAt(1 - GLARING_SHARE) >= BURNT_OUT) return 'glare';
  if (sharpness(view) < SHARP_ENOUGH) return 'blurred';
  return card ? 'unknown-card' : 'no-card';
}
