import { type Pose, poseOf, project } from '../image/pose';
import { outerBoundary } from './lines';
import { PER_MM, quantile, type Side, sidesOf, type Tones, viewOf } from './views';

/** One of the card's four cut edges, on top. */
export interface CutSide extends Side {
  /** How much deeper than a straight line its middle lies. */
  bow: number;
}

/** A catalog picture may have had its border cropped; an outline may be a frame deep in the print. */
const OUTWARD = { print: 4 * PER_MM, outline: 11 * PER_MM };
const INWARD = 1.5 * PER_MM;

/** A card's corner leaves its very tip empty. A sleeve's, or the printed frame's, does not. */
function isSquare(tones: Tones, side: Side): boolean {
  const colourAt = (depth: number): number[] =>
    tones.channels.map(
      (channel) => viewOf(channel, side, [depth - 0.5, depth - 0.5, 1, 1]).data[0],
    );
  const tip = colourAt(0.15 * PER_MM);
  const gap = (other: number[]): number => Math.hypot(...tip.map((level, at) => level - other[at]));
  return gap(colourAt(1.2 * PER_MM)) < 0.5 * gap(colourAt(-0.5 * PER_MM));
}

/**
 * Whether what lies outside a side looks more like the opposite side's border than like the table
 * there. The cut was then too faint to find, and the side lies on a printed frame.
 */
function liesInPrint(tones: Tones, side: Side, opposite: Side): boolean {
  const colourAt = (edge: Side, depth: number): number[] =>
    tones.channels.map((channel) =>
      quantile(viewOf(channel, edge, [edge.length / 4, depth, edge.length / 2, 2]).data, 0.5),
    );
  const outside = colourAt(side, -PER_MM);
  const gap = (other: number[]): number =>
    Math.hypot(...outside.map((level, at) => level - other[at]));
  return gap(colourAt(opposite, PER_MM)) < 0.5 * gap(colourAt(opposite, -PER_MM));
}

/** The card's cut edges near a rough pose: top, right, bottom, left. Null when they cannot be seen. */
export function findCut(tones: Tones, rough: Pose, from: keyof typeof OUTWARD): CutSide[] | null {
  const sides = sidesOf(rough);
  const edges = sides.flatMap((side) => outerBoundary(tones, side, -OUTWARD[from], INWARD) ?? []);
  if (edges.length < 4) return null;
  const corners = sides.map(({ pose, length, across }, index) =>
    project(pose, edges[(index + 3) % 4].end / length, edges[index].start / across),
  );
  const cut = sidesOf(poseOf(corners)).map((side, index) => ({ ...side, bow: edges[index].bow }));
  if (cut.some((side, index) => liesInPrint(tones, side, cut[(index + 2) % 4]))) return null;
  return cut.filter((side) => isSquare(tones, side)).length >= 3 ? null : cut;
}
