import { clamp } from '../image/linear';
import { poseOf, type Pose, project } from '../image/pose';
import { PER_MM, rowOf, type Side, sidesOf, type Tones, viewOf } from './views';

/** A straight change of colour beside a side: its depth into the card at both of the side's ends. */
export interface Boundary {
  start: number;
  end: number;
  /** The colour step across it, in levels. */
  strength: number;
}

const CORNER_CLEARANCE = 6 * PER_MM;
const SEGMENT = 3 * PER_MM;
const MOST_SLANT = 0.8 * PER_MM;
/** A step of the second size always counts; down to the first, only when nothing near is far stronger. */
const FAINT_STEP = 12;
const CLEAR_STEP = 40;

/** For each segment along the side, the colour step at each depth from `from` to `to`. */
function colourSteps(tones: Tones, side: Side, from: number, to: number): number[][] {
  const count = Math.floor((side.length - 2 * CORNER_CLEARANCE) / SEGMENT);
  const left = (side.length - count * SEGMENT) / 2;
  const views = tones.channels.map((channel) =>
    viewOf(channel, side, [left, from - 1.5, count * SEGMENT, to - from + 3]),
  );
  return Array.from({ length: count }, (_, segment) => {
    const colours = Array.from({ length: to - from + 3 }, (_, row) =>
      views.map(
        (view) =>
          rowOf(view, row, segment * SEGMENT, (segment + 1) * SEGMENT).reduce((a, b) => a + b) /
          SEGMENT,
      ),
    );
    return colours
      .slice(2)
      .map((inner, row) =>
        Math.hypot(...inner.map((level, channel) => level - colours[row][channel])),
      );
  });
}

/** The boundaries between two depths, outermost first. */
export function boundariesOf(tones: Tones, side: Side, from: number, to: number): Boundary[] {
  // Square roots favour a step that runs the whole way over a strong one that runs part of it.
  const roots = colourSteps(tones, side, from - MOST_SLANT - 1, to + MOST_SLANT + 2).map((steps) =>
    steps.map(Math.sqrt),
  );
  const lineAt = (depth: number, slant: number): Boundary => {
    let sum = 0;
    roots.forEach((steps, segment) => {
      const along = ((segment + 0.5 - roots.length / 2) * SEGMENT) / side.length;
      const row = depth - from + MOST_SLANT + 1 + 2 * slant * along;
      const above = Math.floor(row);
      sum += steps[above] + (row - above) * (steps[above + 1] - steps[above]);
    });
    return { start: depth - slant, end: depth + slant, strength: (sum / roots.length) ** 2 };
  };
  const best: Boundary[] = [];
  for (let depth = from; depth <= to; depth += 0.5) {
    const slants = Array.from({ length: 4 * MOST_SLANT + 1 }, (_, step) =>
      lineAt(depth, step / 2 - MOST_SLANT),
    );
    best.push(slants.reduce((a, b) => (b.strength > a.strength ? b : a)));
  }
  const least = clamp(
    0.35 * Math.max(...best.map(({ strength }) => strength)),
    FAINT_STEP,
    CLEAR_STEP,
  );
  return best.filter(
    ({ strength }, at) =>
      strength >= least &&
      at > 0 &&
      best.slice(Math.max(0, at - 3), at + 4).every((near) => near.strength <= strength),
  );
}

/**
 * Moves a rough pose onto the card's cut edges, looking up to `outward` and `inward` from each side.
 * Null when an edge cannot be told from what the card lies on.
 */
export function cutPose(tones: Tones, rough: Pose, outward: number, inward: number): Pose | null {
  const sides = sidesOf(rough);
  const edges = sides.flatMap((side) => boundariesOf(tones, side, -outward, inward).slice(0, 1));
  if (edges.length < 4) return null;
  return poseOf(
    sides.map(({ pose, length, across }, index) =>
      project(pose, edges[(index + 3) % 4].end / length, edges[index].start / across),
    ),
  );
}
