import type { Layers } from '../image/layers';
import { sampleCard } from '../image/sampling';
import type { Pose } from '../image/pose';
import { inView } from './align';
import { FINE } from './template';

/** Pixels of the fine grid, in from the card's edge. */
const DEPTH = 1;

/**
 * The share of the card that is darker than its border: near 0 for a black border and near 1 for
 * a white one, in any light. Null when most of the border is outside the photo.
 */
export function borderLightness(card: Layers, pose: Pose): number | null {
  const { view, width, height } = FINE;
  sampleCard(card.luma, pose, view);
  const rim: number[] = [];
  const take = (x: number, y: number): void => {
    if (inView(card, pose, x / width, y / height)) rim.push(view.data[y * width + x]);
  };
  for (let y = 6; y < height - 6; y += 2) for (const x of [DEPTH, width - 1 - DEPTH]) take(x, y);
  for (let x = 6; x < width - 6; x += 2) for (const y of [DEPTH, height - 1 - DEPTH]) take(x, y);
  if (rim.length < height / 2) return null;
  const level = Float32Array.from(rim).sort()[rim.length >> 1];
  let darker = 0;
  for (let at = 0; at < view.data.length; at++) if (view.data[at] < level) darker++;
  return darker / view.data.length;
}
