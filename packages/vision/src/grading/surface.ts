import type { Plane } from '../image/layers';
import { ramp } from '../image/linear';
import { blur, brightMarks, darkMarks, dilate, erode, subtract } from './filters';
import { PER_MM } from './views';

const MARK_RADIUS = 3;
/** The print may sit this far from where the catalog picture has it. */
const MISFIT = 3;
const RIM = 2 * PER_MM;
/** Shares of the level of white. */
const FAINTEST_MARK = 0.06;
const TEXTURE = 0.035;
const SHORTEST_SCRATCH = { known: 2 * PER_MM, unknown: 9 * PER_MM };
const WIDEST_SCRATCH = 0.7 * PER_MM;
/** Without a picture to compare, a line this close to level or upright is taken for the frame. */
const FRAME_SLOPE = 0.1;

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
  width: number;
  height: number;
  pixels: number;
  /** The sum of its pixels' strengths. */
  weight: number;
}

/** Erases the group of marked pixels that `seed` belongs to, and measures it. */
function takeStreak({ data, width, height }: Plane, seed: number): Streak {
  let [left, right, top, bottom, pixels, weight] = [width, 0, height, 0, 0, 0];
  const open = [seed];
  for (let at = open.pop(); at !== undefined; at = open.pop()) {
    const [x, y] = [at % width, Math.floor(at / width)];
    if (data[at] < FAINTEST_MARK || Math.min(x, y, width - x, height - y) < RIM) continue;
    [left, right, top, bottom] = [
      Math.min(left, x),
      Math.max(right, x),
      Math.min(top, y),
      Math.max(bottom, y),
    ];
    pixels++;
    weight += data[at];
    data[at] = 0;
    for (const row of [at - width, at, at + width]) open.push(row - 1, row, row + 1);
  }
  return { width: right - left + 1, height: bottom - top + 1, pixels, weight };
}

/**
 * Square millimetres of scratches and creases, each counted by its whiteness. `face` and the
 * catalog `picture`, where there is one, are brightness seen straight on at the same size.
 */
export function surfaceWearOf(face: Plane, white: number, picture: Plane | null): number {
  const marks = strayMarks(face, white, picture);
  const shortest = SHORTEST_SCRATCH[picture ? 'known' : 'unknown'];
  let wear = 0;
  for (let at = 0; at < marks.data.length; at++) {
    if (marks.data[at] < FAINTEST_MARK) continue;
    const { width, height, pixels, weight } = takeStreak(marks, at);
    if (pixels === 0) continue;
    const length = Math.hypot(width, height);
    if (
      !picture &&
      (Math.min(width, height) < FRAME_SLOPE * length || pixels > WIDEST_SCRATCH * length)
    )
      continue;
    wear += weight * ramp(length, shortest, 1.5 * shortest);
  }
  return wear / PER_MM ** 2;
}
