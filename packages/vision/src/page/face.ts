import { blankPlane, type Layers, type Plane } from '../image/layers';
import { boxPose, compose, type Pose, quarterTurned, scaled } from '../image/pose';
import { sampleCard } from '../image/sampling';

/** The border is left out: it is as regular on a face as on a back. */
const INSET = 0.84;
const CELL = 10;
const fine = blankPlane(4 * CELL, 5 * CELL, 1);
const coarse = blankPlane(12, 16, 1);
const strip = blankPlane(1, 24, 1);
const tall = blankPlane(24, 72, 1);
/** In grey levels: the mean change at which a cell shows print, and the most that one spot adds. */
const PRINTED = 4;
const SHARPEST = 30;
const RULED_ROWS = 10;
/** Colour varies far less than brightness, and says as much. */
const COLOUR_WEIGHT = 4;
const BLANK = 0.45;

/** The share of the card that shows print. A pocket's fabric and a sleeve's back have none. */
export function printedShare(photo: Layers, pose: Pose): number {
  sampleCard(photo.luma, scaled(pose, INSET), fine);
  const { data, width, height } = fine;
  const changes = new Float32Array(data.length / CELL ** 2);
  for (let y = 0; y < height - 2; y++) {
    for (let x = 0, at = y * width; x < width - 2; x++, at++) {
      const across = Math.min(Math.abs(data[at + 2] - data[at]), SHARPEST);
      const down = Math.min(Math.abs(data[at + 2 * width] - data[at]), SHARPEST);
      changes[Math.floor(y / CELL) * (width / CELL) + Math.floor(x / CELL)] += (across + down) / 2;
    }
  }
  return changes.filter((change) => change > PRINTED * CELL ** 2).length / changes.length;
}

/** From 0 to 1, how clearly lines run right across the card, as a frame's and a text's do. */
function ruledness(photo: Layers, pose: Pose): number {
  sampleCard(photo.luma, scaled(pose, 0.74, INSET), tall);
  const { data, width, height } = tall;
  const rows = Float32Array.from({ length: height - 2 }, (_, row) => {
    let together = 0;
    for (let at = row * width, end = at + width; at < end; at++) {
      const change = data[at + 2 * width] - data[at];
      together += change / (Math.abs(change) + 6);
    }
    return Math.abs(together) / width;
  });
  const clearest = rows.sort().subarray(-RULED_ROWS);
  return clearest.reduce((sum, row) => sum + row, 0) / RULED_ROWS;
}

/** The plane less its mean and the slope that light adds. Half of a slope downward may be design. */
function levelled({ data, width, height }: Plane): Float32Array {
  const xs = data.map((_, at) => (at % width) - (width - 1) / 2);
  const ys = data.map((_, at) => Math.floor(at / width) - (height - 1) / 2);
  const along = (axis: Float32Array): number =>
    data.reduce((sum, value, at) => sum + value * axis[at], 0) /
    axis.reduce((sum, place) => sum + place * place, 0);
  const mean = data.reduce((sum, value) => sum + value, 0) / data.length;
  const [slopeX, slopeY] = [along(xs), along(ys)];
  return data.map((value, at) => value - mean - slopeX * xs[at] - 0.5 * slopeY * ys[at]);
}

/** From -1 to 1, how alike the card is to itself upside down, and to its mirror image. */
function symmetryOf(photo: Layers, pose: Pose): { turned: number; mirrored: number } {
  let [energy, turned, mirrored] = [1, 0, 0];
  for (const pyramid of [photo.luma, photo.red, photo.blue]) {
    sampleCard(pyramid, scaled(pose, INSET), coarse);
    const values = levelled(coarse);
    values.forEach((value, at) => {
      const weighed = pyramid === photo.luma ? value : COLOUR_WEIGHT * value;
      energy += weighed * value;
      turned += weighed * values[values.length - 1 - at];
      mirrored += weighed * values[at + coarse.width - 1 - 2 * (at % coarse.width)];
    });
  }
  return { turned: turned / energy, mirrored: mirrored / energy };
}

/** Backs have dark borders. An energy card, which is as even as a back, has a light one. */
function hasLightBorder(photo: Layers, pose: Pose): boolean {
  sampleCard(photo.luma, pose, fine);
  const light = fine.data.toSorted()[Math.floor(0.8 * fine.data.length)];
  const isLightAt = (inset: number): boolean => {
    const greys = [inset, 1 - inset].flatMap((u) => {
      sampleCard(photo.luma, compose(pose, boxPose(u - 0.005, 0.1, 0.01, 0.8)), strip);
      return [...strip.data];
    });
    return greys.sort((a, b) => a - b)[greys.length >> 1] > light;
  };
  // The outline may be the inside of the border, and a light page around a back is none.
  return isLightAt(0.025) || (isLightAt(-0.02) && !isLightAt(-0.08));
}

/** A card's lines run from one long side to the other. Those of half a card, or of two, do not. */
export function isRuledAcross(photo: Layers, pose: Pose): boolean {
  return ruledness(photo, pose) > ruledness(photo, quarterTurned(pose));
}

/**
 * False for an empty pocket and for a back. Every game's back is an emblem that looks much the same
 * either way up, where a face has artwork above and lines of text below.
 */
export function showsFace(photo: Layers, pose: Pose): boolean {
  if (printedShare(photo, pose) < BLANK) return false;
  if (hasLightBorder(photo, pose)) return true;
  const { turned, mirrored } = symmetryOf(photo, pose);
  return Math.min(turned, mirrored) < 0.35 || turned < ruledness(photo, pose) - 0.12;
}
