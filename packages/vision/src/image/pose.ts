import type { Corners } from '../types';

/**
 * Where a card lies: a row-major homography from the unit square of the card, held upright,
 * to pixels. Pixel edges are at whole numbers.
 */
export type Pose = Float64Array;
export type Point = Corners[number];

/** Width over height. Yu-Gi-Oh! cards, at 0.686, are close enough to share it. */
export const CARD_ASPECT = 63 / 88;

export function poseOf(corners: Corners): Pose {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const h = ((x1 - x2) * skewY - (y1 - y2) * skewX) / determinant;
  const top = [x1 - x0 + g * x1, x3 - x0 + h * x3, x0];
  const middle = [y1 - y0 + g * y1, y3 - y0 + h * y3, y0];
  return Float64Array.of(...top, ...middle, g, h, 1);
}

export function boxPose(left: number, top: number, width: number, height: number): Pose {
  return Float64Array.of(width, 0, left, 0, height, top, 0, 0, 1);
}

export function project(pose: Pose, u: number, v: number): Point {
  const depth = pose[6] * u + pose[7] * v + pose[8];
  return [
    (pose[0] * u + pose[1] * v + pose[2]) / depth,
    (pose[3] * u + pose[4] * v + pose[5]) / depth,
  ];
}

export function cornersOf(pose: Pose): Corners {
  return [project(pose, 0, 0), project(pose, 1, 0), project(pose, 1, 1), project(pose, 0, 1)];
}

/** The pose that applies `inner` first. */
export function compose(outer: Pose, inner: Pose): Pose {
  const product = new Float64Array(9);
  for (let row = 0; row < 9; row += 3) {
    for (let column = 0; column < 3; column++) {
      product[row + column] =
        outer[row] * inner[column] +
        outer[row + 1] * inner[column + 3] +
        outer[row + 2] * inner[column + 6];
    }
  }
  return product;
}

/** Grows the card about its centre. */
export function scaled(pose: Pose, across: number, down: number = across): Pose {
  return compose(pose, boxPose((1 - across) / 2, (1 - down) / 2, across, down));
}

export function upsideDown(pose: Pose): Pose {
  return scaled(pose, -1);
}

export function mirrored(pose: Pose): Pose {
  return scaled(pose, -1, 1);
}

/** The same outline, with its second corner taken as the top left. */
export function quarterTurned(pose: Pose): Pose {
  return compose(pose, Float64Array.of(0, -1, 1, 1, 0, 0, 0, 0, 1));
}

export function distance(a: Point, b: Point): number {
  const across = a[0] - b[0];
  const down = a[1] - b[1];
  return Math.sqrt(across * across + down * down);
}

/** The card's width and height in pixels, measured through its centre. */
export function sizeOf(pose: Pose): [width: number, height: number] {
  return [
    distance(project(pose, 0, 0.5), project(pose, 1, 0.5)),
    distance(project(pose, 0.5, 0), project(pose, 0.5, 1)),
  ];
}

/** Whether corresponding corners lie, on average, within `share` of the card's height. */
export function isNear(a: Corners, b: Corners, share: number): boolean {
  let total = 0;
  for (let i = 0; i < 4; i++) total += distance(a[i], b[i]);
  return total < 4 * share * distance(a[0], a[3]);
}

export function encloses(corners: Corners, x: number, y: number): boolean {
  let turns = 0;
  for (let i = 0; i < 4; i++) {
    const from = corners[i];
    const to = corners[(i + 1) % 4];
    turns += (to[0] - from[0]) * (y - from[1]) > (to[1] - from[1]) * (x - from[0]) ? 1 : -1;
  }
  return Math.abs(turns) === 4;
}

export function contains(pose: Pose, [x, y]: Point): boolean {
  return encloses(cornersOf(pose), x, y);
}
