import { clamp } from '../image/linear';
import { boxPose, compose, cornersOf, project, scaled, upsideDown } from '../image/pose';
import { type Frame, liesSideways } from './frame';

/** Part of a picture, in shares of its width and height. */
export interface Crop {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const WHOLE: Crop = { x: 0, y: 0, width: 1, height: 1 };

/** The outline may follow the card's inner frame, and the server needs its edges too. */
const MARGIN = 0.12;
/** How far a slab's label reaches beyond the card's top, in card heights. */
const LABEL_REACH = 0.5;

/**
 * What to upload: the card, and every other outline that may be its slab or the rest of its page.
 * A slab's clear case often shows no outline, so the label's place is always included.
 */
export function cropOf({ card, others, layers }: Frame): Crop {
  if (!card) return WHOLE;
  const upright = project(card, 0.5, 0)[1] < project(card, 0.5, 1)[1] ? card : upsideDown(card);
  const tops = liesSideways(card) ? [card, upsideDown(card)] : [upright];
  const points = [
    ...tops.map((top) => compose(top, boxPose(-MARGIN, -LABEL_REACH, 1 + 2 * MARGIN, 1))),
    scaled(card, 1 + 2 * MARGIN),
    ...others.map((other) => scaled(other, 1.1)),
  ].flatMap(cornersOf);
  const xs = points.map(([x]) => clamp(x / layers.width, 0, 1));
  const ys = points.map(([, y]) => clamp(y / layers.height, 0, 1));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
