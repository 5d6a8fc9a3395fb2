import type { Plane } from '../image/layers';
import { ramp } from '../image/linear';
import { blur, brightMarks, darkMarks, dilate, erode, subtract } from '../image/filters';
import { PER_MM } from './views';

const MARK_RADIUS = 3;
/** The print may sit this far from where the catalog picture has it. */
const MISFIT = 3;
/** Shares of the level of white. */
const FAINTEST_MARK = 0.06;
const TEXTURE = 0.035;
/** Shorter marks are as often dust or noise. */
const SHORTEST_SCRATCH = 2 * PER_MM;
const FACE: Zone = [2 * PER_MM, Infinity];
const BORDER: Zone = [0.8 * PER_MM, 1.6 * PER_MM];
/** The length that a mark across the border is taken to have. */
const USUAL_CREASE = 15 * PER_MM;

/** Bright marks that the print does not explain, as shares of white. */
function strayMarks(face: Plane, white: number, picture: Plane | null): Plane {
  const marks = brightMarks(face, MARK_RADIUS);
  // Between the letters of a text in another language, and in foil, bright and dark marks alternate.
  const texture = blur(darkMarks(face, MARK_RADIUS), 5).data;
  const printed = picture && dilate(brightMarks(picture, MARK_RADIUS + 1), MISFIT).data;
  const contrast = picture && subtract(dilate(picture, MISFIT), erode(picture, MISFIT)).data;
  for (let at = 0; at < marks.data.length; at++) {
    // Cameras sharpen, which draws a bright halo beside every printed contour.
    const explained = printed && contrast ? (1.2 * printed[at] + 0.25 * contrast[at]) / 255 : 0;
    const crowded = 3 * Math.max(0, texture[at] / white - TEXTURE);
    marks.data[at] = marks.data[at] / white - explained - crowded;
  }
  return marks;
}

interface Streak {
  length: number;
  /** Its area in square millimetres, each part counted by its whiteness. */
  wear: number;
}

/** Between which distances from the card's edge to look. */
type Zone = [from: number, to: number];

/** Erases the group of marked pixels that `seed` belongs to, and measures it. */
function takeStreak({ data, width, height }: Plane, seed: number, [from, to]: Zone): Streak | null {
  let [left, right, top, bottom, weight] = [width, 0, height, 0, 0];
  const open = [seed];
  for (let at = open.pop(); at !== undefined; at = open.pop()) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const depth = Math.min(x, y, width - x, height - y);
    if (data[at] < FAINTEST_MARK || depth < from || depth > to) continue;
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
    weight += data[at];
    data[at] = 0;
    for (const row of [at - width, at, at + width]) open.push(row - 1, row, row + 1);
  }
  return weight
    ? { length: Math.hypot(right - left, bottom - top), wear: weight / PER_MM ** 2 }
    : null;
}

function streaksOf(marks: Plane, zone: Zone): Streak[] {
  const streaks: Streak[] = [];
  for (let at = 0; at < marks.data.length; at++) {
    const streak = marks.data[at] >= FAINTEST_MARK && takeStreak(marks, at, zone);
    if (streak) streaks.push(streak);
  }
  return streaks;
}

/** Square millimetres of scratches and creases that the card's catalog picture does not have. */
export function scratchesOn(face: Plane, white: number, picture: Plane): number {
  return streaksOf(strayMarks(face, white, picture), FACE).reduce(
    (sum, { wear, length }) => sum + wear * ramp(length, SHORTEST_SCRATCH, 1.5 * SHORTEST_SCRATCH),
    0,
  );
}

/** With no picture, a scratch looks like a line in the art, except where it crosses a plain border. */
export function creasesOn(face: Plane, white: number): number {
  const band = BORDER[1] - BORDER[0];
  return streaksOf(strayMarks(face, white, null), BORDER)
    .filter(({ length }) => length >= band && length <= 3 * band)
    .reduce((sum, { wear, length }) => sum + (wear * USUAL_CREASE) / length, 0);
}
