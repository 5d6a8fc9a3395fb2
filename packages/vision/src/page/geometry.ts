import { cornersOf, distance, encloses, type Point, type Pose, project } from '../image/pose';

const GRID = 5;
const SPOTS = Array.from({ length: GRID * GRID }, (_, at): Point => [
  ((at % GRID) + 0.5) / GRID,
  (Math.floor(at / GRID) + 0.5) / GRID,
]);

export const centreOf = (pose: Pose): Point => project(pose, 0.5, 0.5);

/** The side of a square as large as the card. */
export function extentOf(pose: Pose): number {
  const determinant =
    pose[0] * (pose[4] * pose[8] - pose[5] * pose[7]) -
    pose[1] * (pose[3] * pose[8] - pose[5] * pose[6]) +
    pose[2] * (pose[3] * pose[7] - pose[4] * pose[6]);
  const depth = (pose[6] + pose[7]) / 2 + pose[8];
  return Math.sqrt(Math.abs(determinant / (depth * depth * depth)));
}

/** The share of `pose` that lies on `other`. */
function shareOn(pose: Pose, other: Pose): number {
  const corners = cornersOf(other);
  let count = 0;
  for (const spot of SPOTS) {
    const point = project(pose, spot[0], spot[1]);
    if (encloses(corners, point[0], point[1])) count++;
  }
  return count / SPOTS.length;
}

/** The share of the smaller card that lies on the larger. */
export function overlapOf(a: Pose, b: Pose): number {
  const [first, second] = [extentOf(a), extentOf(b)];
  if (distance(centreOf(a), centreOf(b)) > 0.6 * (first + second)) return 0;
  return first < second ? shareOn(a, b) : shareOn(b, a);
}

const VIEW_GRID = 20;

export function shareInView(
  { width, height }: { width: number; height: number },
  pose: Pose,
): number {
  const isInView = ([x, y]: Point): boolean => x >= 0 && y >= 0 && x <= width && y <= height;
  if (cornersOf(pose).every(isInView)) return 1;
  let count = 0;
  for (let at = 0; at < VIEW_GRID ** 2; at++) {
    const [u, v] = [(at % VIEW_GRID) + 0.5, Math.floor(at / VIEW_GRID) + 0.5];
    if (isInView(project(pose, u / VIEW_GRID, v / VIEW_GRID))) count++;
  }
  return count / VIEW_GRID ** 2;
}

/** From the card's centre to the middle of its right side, and to that of its bottom, doubled. */
function axesOf(pose: Pose): [across: Point, down: Point] {
  const between = (from: Point, to: Point): Point => [to[0] - from[0], to[1] - from[1]];
  return [
    between(project(pose, 0, 0.5), project(pose, 1, 0.5)),
    between(project(pose, 0.5, 0), project(pose, 0.5, 1)),
  ];
}

/** Where a point lies from the card's centre, in its widths to the right and heights down. */
export function offsetFrom(pose: Pose, [x, y]: Point): Point {
  const [[ax, ay], [dx, dy]] = axesOf(pose);
  const [centreX, centreY] = centreOf(pose);
  const area = ax * dy - ay * dx;
  return [
    ((x - centreX) * dy - (y - centreY) * dx) / area,
    ((y - centreY) * ax - (x - centreX) * ay) / area,
  ];
}

/** The same shape, that many of its widths to the right and heights down. */
export function shifted(pose: Pose, [right, down]: Point): Pose {
  const [[ax, ay], [dx, dy]] = axesOf(pose);
  const [x, y] = [right * ax + down * dx, right * ay + down * dy];
  return pose.map((value, at) => value + (at < 6 ? (at < 3 ? x : y) * pose[6 + (at % 3)] : 0));
}

/** The cosine of the angle by which one card is turned against the other. */
export function turnBetween(a: Pose, b: Pose): number {
  const [[, [ax, ay]], [, [bx, by]]] = [axesOf(a), axesOf(b)];
  return (ax * bx + ay * by) / Math.sqrt((ax * ax + ay * ay) * (bx * bx + by * by));
}

export function isSideways(pose: Pose): boolean {
  const [, [x, y]] = axesOf(pose);
  return Math.abs(x) > Math.abs(y);
}
