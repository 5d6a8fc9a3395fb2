import { blankPlane, lumaOf, type Plane, type Pyramid, pyramidOf } from '../image/layers';
import { boxPose, compose, type Pose, quarterTurned } from '../image/pose';
import { sampleCard } from '../image/sampling';
import type { RgbImage } from '../types';

/** Every card is measured as if it were of the standard size, at this many pixels a millimetre. */
export const PER_MM = 10;
export const CARD_WIDTH = 63 * PER_MM;
export const CARD_HEIGHT = 88 * PER_MM;

export interface Tones {
  channels: Pyramid[];
  luma: Pyramid;
  /** The weakest channel, which is high only for white: bare cardboard stands out even on yellow. */
  whiteness: Pyramid;
}

export function tonesOf(image: RgbImage): Tones {
  const [red, green, blue, whiteness] = [0, 1, 2, 3].map(() =>
    blankPlane(image.width, image.height, 1),
  );
  for (let at = 0; at < red.data.length; at++) {
    whiteness.data[at] = Math.min(
      (red.data[at] = image.data[3 * at]),
      (green.data[at] = image.data[3 * at + 1]),
      (blue.data[at] = image.data[3 * at + 2]),
    );
  }
  return {
    channels: [red, green, blue].map(pyramidOf),
    luma: pyramidOf(lumaOf(image)),
    whiteness: pyramidOf(whiteness),
  };
}

/** The card turned so that one of its sides is on top. */
export interface Side {
  pose: Pose;
  length: number;
  /** The distance to the opposite side. */
  across: number;
}

/** Top, right, bottom, left. */
export function sidesOf(upright: Pose): Side[] {
  const poses = [upright];
  while (poses.length < 4) poses.push(quarterTurned(poses[poses.length - 1]));
  return poses.map((pose, index) =>
    index % 2
      ? { pose, length: CARD_HEIGHT, across: CARD_WIDTH }
      : { pose, length: CARD_WIDTH, across: CARD_HEIGHT },
  );
}

/** A rectangle seen straight on, placed from the side's left end. A negative `top` is off the card. */
export function viewOf(
  source: Pyramid,
  { pose, length, across }: Side,
  [left, top, width, height]: [number, number, number, number],
): Plane {
  const view = blankPlane(width, height, 1);
  sampleCard(
    source,
    compose(pose, boxPose(left / length, top / across, width / length, height / across)),
    view,
  );
  return view;
}

export function faceOf(source: Pyramid, pose: Pose): Plane {
  return viewOf(source, sidesOf(pose)[0], [0, 0, CARD_WIDTH, CARD_HEIGHT]);
}

export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.floor(share * (values.length - 1))];
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function rowOf({ data, width }: Plane, row: number, from = 0, to = width): Float32Array {
  return data.subarray(row * width + from, row * width + to);
}
