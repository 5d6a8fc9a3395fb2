import { distance, type Point, type Pose } from '../image/pose';
import type { Outline } from '../outline/quads';
import type { RgbImage } from '../types';
import { centreOf, extentOf, overlapOf, turnBetween } from './geometry';
import { rimOf } from './rim';

/** Where a card, face up or down, seems to lie. */
export interface Place {
  pose: Pose;
  /** How well its rim and shape speak for it, from 0 to 1. */
  quality: number;
  /** It is very like a catalog picture, so the pose is exact and the right way up. */
  familiar?: boolean;
  namesakes?: number;
}

/** Perspective makes near cards this much larger than middle ones. Half a card is 1.41 smaller. */
export const SIZE_SPREAD = { aligned: 1.25, turned: 1.14 };
const MOST_OVERLAP = 0.25;

/** Best first. */
export function rated(image: RgbImage, shapes: Outline[]): Place[] {
  return shapes
    .map(({ pose, score }) => ({ pose, quality: (2 * rimOf(image, pose) + score) / 3 }))
    .sort((a, b) => b.quality - a.quality);
}

export const isFree = (pose: Pose, taken: Place[]): boolean =>
  taken.every((other) => overlapOf(pose, other.pose) <= MOST_OVERLAP);

export const isAligned = (pose: Pose, model: Pose): boolean =>
  Math.abs(turnBetween(pose, model)) > Math.SQRT1_2;

export function isSizedLike(pose: Pose, model: Pose): boolean {
  const spread = isAligned(pose, model) ? SIZE_SPREAD.aligned : SIZE_SPREAD.turned;
  return Math.abs(Math.log(extentOf(pose) / extentOf(model))) <= Math.log(spread);
}

/** Adds each of `shapes` that there is still room for. */
export function pack(places: Place[], shapes: Place[]): Place[] {
  for (const shape of shapes) if (isFree(shape.pose, places)) places.push(shape);
  return places;
}

export function nearestTo(point: Point, places: Place[]): Place {
  const away = ({ pose }: Place): number => distance(centreOf(pose), point);
  return places.reduce((a, b) => (away(b) < away(a) ? b : a));
}

export function packLikeNeighbours(places: Place[], shapes: Place[]): void {
  for (const shape of shapes) {
    if (isSizedLike(shape.pose, nearestTo(centreOf(shape.pose), places).pose))
      pack(places, [shape]);
  }
}
