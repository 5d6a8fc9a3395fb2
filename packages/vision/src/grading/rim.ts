import type { Plane, Pyramid } from '../image/layers';
import { ramp } from '../image/linear';
import { compose } from '../image/pose';
import type { CutSide } from './cut';
import { depthAt } from './lines';
import { mean, PER_MM, quantile, rowOf, type Side, type Tones, viewOf } from './views';

/** Square millimetres of rim that differ from the rest of it, for each corner and each edge. */
export interface RimWear {
  corners: number[];
  edges: number[];
  /** Bare cardboard looks much like this border, so some wear may go unseen. */
  paleBorder: boolean;
}

/** Views start this far off the card. */
const OUTSIDE = 0.6 * PER_MM;
/** Wear is looked for down to this depth, and compared with the print at the next. */
const WEAR_DEPTH = 1.1 * PER_MM;
const PRINT_DEPTH = 1.4 * PER_MM;
const CORNER_SIZE = 5 * PER_MM;
const STRETCH = 13 * PER_MM;
const RADII = [1.5, 1.8, 2.1, 2.4, 2.7, 3, 3.3].map((mm) => mm * PER_MM);

/** Wear is either whiter than the border (bare cardboard) or darker (dirt, a missing piece). */
interface Look {
  source: Pyramid;
  sign: 1 | -1;
  /** The level of a mark at full strength. */
  extreme: number;
  white: number;
}

function signedView(
  { source, sign }: Look,
  side: Side,
  left: number,
  width: number,
  depth: number,
): Plane {
  const view = viewOf(source, side, [left, -OUTSIDE, width, OUTSIDE + depth]);
  if (sign < 0) view.data.forEach((level, at) => (view.data[at] = -level));
  return view;
}

/** From 0 to 1: how far `level` has gone from what was expected toward a full mark. */
function markStrength({ extreme, white }: Look, level: number, expected: number): number {
  const room = Math.max(extreme - expected, 0.5 * white);
  return ramp((level - expected) / room, 0.24, 0.75);
}

/** What an unworn rim looks like at each row: the table, a blur, then the border. */
function soundProfile(strip: Plane): number[] {
  const typical = Array.from({ length: strip.height }, (_, row) =>
    quantile(rowOf(strip, row), 0.3),
  );
  const ceiling = Math.max(
    ...typical.slice(0, OUTSIDE - 2),
    ...typical.slice(OUTSIDE + WEAR_DEPTH - 2),
  );
  // A row of slack either way forgives an edge that is placed or cut a little off straight.
  return typical.map((_, row) =>
    Math.min(ceiling, Math.max(...typical.slice(Math.max(0, row - 1), row + 2))),
  );
}

/** The side's stretches between its corners, each short enough to be straight. */
function stripsOf(look: Look, side: CutSide): Plane[] {
  const span = side.length - 2 * CORNER_SIZE;
  const count = Math.round(span / STRETCH);
  const width = Math.floor(span / count);
  const sag = (along: number): number =>
    depthAt({ start: 0, end: 0, bow: side.bow }, along) / side.across;
  return Array.from({ length: count }, (_, index) => {
    const left = CORNER_SIZE + index * width;
    const [from, to] = [left / side.length, (left + width) / side.length];
    const slope = (sag(to) - sag(from)) / (to - from);
    const shear = Float64Array.of(1, 0, 0, slope, 1, sag(from) - slope * from, 0, 0, 1);
    return signedView(
      look,
      { ...side, pose: compose(side.pose, shear) },
      left,
      width,
      PRINT_DEPTH + 1,
    );
  });
}

function stripWear(look: Look, strip: Plane): number {
  const profile = soundProfile(strip);
  const print = rowOf(strip, OUTSIDE + PRINT_DEPTH);
  let pixels = 0;
  for (let row = OUTSIDE; row < OUTSIDE + WEAR_DEPTH; row++) {
    rowOf(strip, row).forEach((level, column) => {
      pixels += markStrength(look, level, Math.max(profile[row], print[column]));
    });
  }
  return pixels / PER_MM ** 2;
}

const cornerView = (look: Look, side: Side): Plane =>
  signedView(look, side, -OUTSIDE, OUTSIDE + CORNER_SIZE, CORNER_SIZE);

const levelAt = ({ data, width }: Plane, x: number, y: number): number =>
  data[Math.floor(y + OUTSIDE) * width + Math.floor(x + OUTSIDE)];

/** Games cut their corners differently. Wear only blunts them, so the tightest clear arc is the cut. */
function cutRadius(tones: Tones, sides: Side[]): number {
  const views = sides.flatMap((side) =>
    tones.channels.map((source) => cornerView({ source, sign: 1, extreme: 0, white: 0 }, side)),
  );
  const steps = RADII.map((radius) =>
    mean(
      views.flatMap((view) =>
        [0.55, 0.7, 0.85, 1].map((angle) => {
          const at = (reach: number): number =>
            levelAt(view, radius - reach * Math.cos(angle), radius - reach * Math.sin(angle));
          return Math.abs(at(radius + 1) - at(radius - 1));
        }),
      ),
    ),
  );
  return RADII[steps.findIndex((step) => step >= 0.85 * Math.max(...steps))];
}

function cornerWear(look: Look, side: Side, radius: number, neighbours: Plane[]): number {
  const view = cornerView(look, side);
  const profiles = neighbours.map(soundProfile);
  let pixels = 0;
  for (let y = 0.5; y < CORNER_SIZE; y++) {
    for (let x = 0.5; x < CORNER_SIZE; x++) {
      const [outX, outY] = [Math.max(radius - x, 0), Math.max(radius - y, 0)];
      const out = Math.hypot(outX, outY);
      const depth = radius - out;
      if (depth < 0 || depth >= WEAR_DEPTH) continue;
      const inward = (PRINT_DEPTH - depth) / out;
      const print = levelAt(view, x + outX * inward, y + outY * inward);
      const sound = profiles.map((profile) => profile[Math.floor(OUTSIDE + depth)]);
      pixels += markStrength(look, levelAt(view, x, y), Math.max(print, ...sound));
    }
  }
  return pixels / PER_MM ** 2;
}

/** `white` is the level of white print in this photo. */
export function rimWearOf(tones: Tones, sides: CutSide[], white: number): RimWear {
  const radius = cutRadius(tones, sides);
  const looks: Look[] = [
    { source: tones.whiteness, sign: 1, extreme: white, white },
    { source: tones.luma, sign: -1, extreme: 0, white },
  ];
  const strips = looks.map((look) => sides.map((side) => stripsOf(look, side)));
  const total = (wear: (look: Look, ofSides: Plane[][]) => number): number =>
    looks.reduce((sum, look, index) => sum + wear(look, strips[index]), 0);
  const border = mean(
    strips[0].flat().map((strip) => quantile(rowOf(strip, OUTSIDE + PRINT_DEPTH), 0.5)),
  );
  return {
    corners: sides.map((side, index) =>
      total((look, ofSides) =>
        cornerWear(look, side, radius, [ofSides[index][0], ofSides[(index + 3) % 4].at(-1)!]),
      ),
    ),
    edges: sides.map((_, index) =>
      total((look, ofSides) =>
        ofSides[index].reduce((sum, strip) => sum + stripWear(look, strip), 0),
      ),
    ),
    paleBorder: border > 0.65 * white,
  };
}
