import { blur, dilate, erode, sampled } from '../image/filters';
import type { Layers, Plane } from '../image/layers';
import { dot, factorise, solveLower, solveUpper } from '../image/linear';
import { boxPose, compose, type Pose } from '../image/pose';
import {
  type Thumbnail,
  THUMBNAIL_HEIGHT,
  THUMBNAIL_WIDTH,
  WHOLE_THUMBNAIL,
} from '../index/thumbnail';
import { inView } from '../match/align';
import type { Box } from '../reading/rectify';

const ARTWORK: Box = { left: 0.1, top: 0.15, right: 0.9, bottom: 0.48 };
const BODY: Box = { left: 0.12, top: 0.55, right: 0.88, bottom: 0.85 };

/** The body with room for the filters, in rows of the thumbnail. */
const BAND = { top: 44, rows: 36 };
const inBand = (v: number): number => (v * THUMBNAIL_HEIGHT - BAND.top) / BAND.rows;
const BODY_IN_BAND: Box = { ...BODY, top: inBand(BODY.top), bottom: inBand(BODY.bottom) };

function bandOf({ luma }: Layers, card: Pose, zoom: number): Plane {
  const band = boxPose(0, BAND.top / THUMBNAIL_HEIGHT, 1, BAND.rows / THUMBNAIL_HEIGHT);
  return sampled(luma, compose(card, band), zoom * THUMBNAIL_WIDTH, zoom * BAND.rows);
}

/** A ratio of these is the same in bright and dim light, and noise in the blacks stays small. */
const logLevel = (level: number): number => Math.log(level + 16);

function cellsIn({ width, height }: Plane, box: Box): number[] {
  const cells = [];
  for (let y = Math.round(box.top * height); y < box.bottom * height - 0.5; y++) {
    for (let x = Math.round(box.left * width); x < box.right * width - 0.5; x++)
      cells.push(y * width + x);
  }
  return cells;
}

const median = (values: number[]): number => Float32Array.from(values).sort()[values.length >> 1];

/** How much the body's brightness typically bends from left to right, over `lag` pixels. */
function unevenness(plane: Plane, lag: number): number {
  const { data } = plane;
  const bend = (at: number): number =>
    Math.abs(2 * logLevel(data[at]) - logLevel(data[at - lag]) - logLevel(data[at + lag]));
  return median(
    cellsIn(plane, BODY_IN_BAND)
      .filter((at) => at % 3 === 0)
      .map(bend),
  );
}

type Eraser = (plane: Plane, radius: number) => Plane;
const withoutDarkText: Eraser = (plane, radius) => erode(dilate(plane, radius), radius);
const withoutLightText: Eraser = (plane, radius) => dilate(erode(plane, radius), radius);

/**
 * How uneven the card's body is behind its text, in the photo and in the reference. Paper is as
 * even as its picture under any smooth light. Foil shows a pattern, or streaks of what it mirrors.
 */
export function bodyTexture(
  photo: Layers,
  pose: Pose,
  thumbnail: Thumbnail,
): { seen: number; expected: number } {
  const reference = bandOf(thumbnail, WHOLE_THUMBNAIL, 1);
  const [dark, light] = [withoutDarkText, withoutLightText].map((erase) => ({
    erase,
    expected: unevenness(erase(reference, 1), 3),
  }));
  const { erase, expected } = light.expected < 0.8 * dark.expected ? light : dark;
  return { seen: unevenness(blur(erase(bandOf(photo, pose, 2), 2), 1), 5), expected };
}

/** What is left of `values` after the least-squares fit to the rows of `causes`. */
function unexplained(causes: Float64Array[], values: number[]): number[] {
  const size = causes[0].length;
  const normal = new Float64Array(size * size);
  const weights = new Float64Array(size);
  causes.forEach((row, cell) => {
    for (let i = 0; i < size; i++) {
      weights[i] += row[i] * values[cell];
      for (let j = 0; j <= i; j++) normal[i * size + j] += row[i] * row[j];
    }
  });
  for (let i = 0; i < size; i++) normal[i * (size + 1)] += 1e-3;
  factorise(normal, size);
  solveLower(normal, weights);
  solveUpper(normal, weights);
  return causes.map((row, cell) => values[cell] - dot(row, weights));
}

/** Colourful artwork differs more between two honest pictures of it than foil makes it differ. */
const MOST_COLOURFUL_BODY = 2;
const HUES = [0, 1, 2, 3, 4, 5].map((step) => (step * Math.PI) / 6);

/**
 * How far the photo's colours stray from the reference's, along the hue in which they stray least,
 * in the artwork or the body, whichever is less. A tinted lamp, glare or a finger moves colours one
 * way, or in one place; foil throws every hue over the whole card.
 */
export function iridescence(photo: Layers, pose: Pose, thumbnail: Thumbnail): number {
  const [[red], [blue]] = [thumbnail.red, thumbnail.blue];
  const { width, height } = red;
  const [seenRed, seenBlue, seenLuma] = [photo.red, photo.blue, photo.luma].map(
    (pyramid) => sampled(pyramid, pose, width, height).data,
  );
  const isPlain = ({ data }: Plane): boolean =>
    median(cellsIn(red, BODY).map((at) => Math.abs(data[at] - data[at + 2]))) <=
    MOST_COLOURFUL_BODY;
  if (!isPlain(red) || !isPlain(blue)) return 0;
  const luma = sampled(thumbnail.luma, WHOLE_THUMBNAIL, width, height).data;
  const strayIn = (box: Box): number => {
    if (!inView(photo, pose, box.left, box.top) || !inView(photo, pose, box.right, box.bottom))
      return 0;
    const cells = cellsIn(red, box);
    const causes = cells.map((at) => {
      const [r, b] = [red.data[at] / 30, blue.data[at] / 30];
      const place = [(at % width) / width, at / width / height];
      return Float64Array.of(
        1,
        r,
        b,
        r * r,
        r * b,
        b * b,
        logLevel(seenLuma[at]),
        logLevel(luma[at]),
        ...place,
      );
    });
    const [reds, blues] = [seenRed, seenBlue].map((seen) =>
      unexplained(
        causes,
        cells.map((at) => seen[at]),
      ),
    );
    const along = (hue: number): number =>
      median(
        reds.map((stray, cell) => Math.abs(stray * Math.cos(hue) + blues[cell] * Math.sin(hue))),
      );
    return Math.min(...HUES.map(along));
  };
  return Math.min(strayIn(BODY), strayIn(ARTWORK));
}
