import { blankPlane, type Layers } from '../image/layers';
import { boxPose, type Pose, scaled } from '../image/pose';
import { sampleCard } from '../image/sampling';
import { sharpnessOf } from '../image/sharpness';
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

/** The likeliest reason why no card was recognised, judged inside the best outline. */
export function diagnose(photo: Layers, outline?: Pick<Outline, 'pose' | 'score'>): FailureReason {
  if (Math.min(photo.width, photo.height) < SMALLEST_PHOTO) return 'no-card';
  const card = outline && outline.score >= CARD_LIKE_SCORE ? outline.pose : null;
  const middle: Pose = scaled(boxPose(0, 0, photo.width, photo.height), 0.7);
  sampleCard(photo.luma, card ?? middle, view);
  const levels = Uint8Array.from(view.data).sort();
  const levelAt = (share: number): number => levels[Math.floor(share * levels.length)];

  if (levelAt(0.97) < DIM_HIGHLIGHTS) return 'dark';
  if (levelAt(0.97) - levelAt(0.03) < LEAST_CONTRAST) return 'no-card';
  if (levelAt(1 - GLARING_SHARE) >= BURNT_OUT) return 'glare';
  if (sharpnessOf(view) < SHARP_ENOUGH) return 'blurred';
  return card ? 'unknown-card' : 'no-card';
}
