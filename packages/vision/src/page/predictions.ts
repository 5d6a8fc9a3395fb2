import { type Point, type Pose, poseOf, scaled, upsideDown } from '../image/pose';
import type { Segment } from '../outline/lines';
import { pointOn } from '../outline/quads';
import { centreOf, extentOf, offsetFrom, shifted } from './geometry';
import type { Place } from './places';

/** From one card's centre to the next, in widths and heights, where the photo shows no other. */
const USUAL_PITCH: Point = [1.1, 1.07];

/** The usual distance between neighbouring cards along one axis, in their widths or heights. */
function pitchOf(places: Place[], axis: 0 | 1): number {
  const steps = places
    .flatMap(({ pose }) => places.map((other) => offsetFrom(pose, centreOf(other.pose))))
    .filter((step) => step[axis] > 0.85 && step[axis] < 1.7 && Math.abs(step[1 - axis]) < 0.25)
    .map((step) => step[axis]);
  return steps.sort((a, b) => a - b)[steps.length >> 1] ?? USUAL_PITCH[axis];
}

/** How large a card is at each point, since perspective shrinks the far ones. A plane in logarithms. */
function extentAcross(places: Place[]): (point: Point) => number {
  const mean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0) / values.length;
  const sizes = places.map(({ pose }) => Math.log(extentOf(pose)));
  const size = mean(sizes);
  const trends = [0, 1].map((axis) => {
    const spots = places.map(({ pose }) => centreOf(pose)[axis]);
    const middle = mean(spots);
    const together = mean(spots.map((spot, at) => (spot - middle) * (sizes[at] - size)));
    // A few cards close together say little about a trend.
    const spread =
      mean(spots.map((spot) => (spot - middle) ** 2)) + Math.exp(2 * size) / places.length;
    return (place: number): number => ((place - middle) * together) / spread;
  });
  return ([x, y]) => Math.exp(size + trends[0](x) + trends[1](y));
}

/** For any card of the grid that `places` form, where its four neighbours would lie. */
export function gridOf(places: Place[]): (pose: Pose) => Pose[] {
  const [across, down] = [pitchOf(places, 0), pitchOf(places, 1)];
  const extentAt = extentAcross(places);
  const steps: Point[] = [
    [across, 0],
    [-across, 0],
    [0, down],
    [0, -down],
  ];
  return (pose) =>
    steps.map((step) => {
      const extent = extentAt(centreOf(shifted(pose, step)));
      const reach = (1 + extent / extentAt(centreOf(pose))) / 2;
      const next = shifted(pose, [reach * step[0], reach * step[1]]);
      return scaled(next, extent / extentOf(next));
    });
}

/** The cards of a size that have this long side: on either hand of it, and from either end. */
export function cardsAlong(side: Segment, [width, height]: [number, number]): Pose[] {
  return [side.from, side.to - height].flatMap((start) =>
    [0, -width].map((inward) => {
      const corner = (across: number, down: number): Point =>
        pointOn({ ...side, offset: side.offset + inward + across }, start + down);
      const pose = poseOf([
        corner(0, 0),
        corner(width, 0),
        corner(width, height),
        corner(0, height),
      ]);
      return side.normalX > 0 ? pose : upsideDown(pose);
    }),
  );
}

/** Whether the place has a card beside it and another above or below: its row and column exist. */
export function isGapIn(places: Place[], pose: Pose): boolean {
  const offsets = places.map((other) => offsetFrom(pose, centreOf(other.pose)).map(Math.abs));
  return [0, 1].every((axis) => offsets.some((step) => step[axis] < 1.5 && step[1 - axis] < 0.3));
}
