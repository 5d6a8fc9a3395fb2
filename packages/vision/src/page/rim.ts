import { ramp } from '../image/linear';
import { boxPose, compose, type Pose, quarterTurned, sizeOf, upsideDown } from '../image/pose';
import type { RgbImage } from '../types';

/** Each side is looked at in stretches, so that glare or a thumb costs only what it covers. */
const STRETCHES = 4;
const SAMPLES = 4;
const CORNER = 0.07;
/** How far to either side of the outline colours are taken, as a share of the card's width. */
const DEPTH = 0.018;
const LEAST_DEPTH_PIXELS = 1.3;
/** The colour difference that counts as half an edge. */
const FAIR_STEP = 18;
const CHANNELS = 3;

const inside = new Float32Array(4 * STRETCHES * CHANNELS);
const outside = new Float32Array(inside.length);

/** The mean colour of each stretch of the line at height `v`. NaN where it leaves the photo. */
function sampleLine(image: RgbImage, pose: Pose, v: number, out: Float32Array, at: number): void {
  const { data, width, height } = image;
  for (let stretch = 0; stretch < STRETCHES; stretch++, at += CHANNELS) {
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let i = 0; i < SAMPLES; i++) {
      const u = CORNER + ((1 - 2 * CORNER) * (stretch * SAMPLES + i + 0.5)) / (STRETCHES * SAMPLES);
      const depth = pose[6] * u + pose[7] * v + pose[8];
      const x = (pose[0] * u + pose[1] * v + pose[2]) / depth;
      const y = (pose[3] * u + pose[4] * v + pose[5]) / depth;
      if (x >= 0 && y >= 0 && x < width && y < height) {
        const pixel = CHANNELS * ((y | 0) * width + (x | 0));
        red += data[pixel];
        green += data[pixel + 1];
        blue += data[pixel + 2];
      } else red = NaN;
    }
    out[at] = red / SAMPLES;
    out[at + 1] = green / SAMPLES;
    out[at + 2] = blue / SAMPLES;
  }
}

/** The outline four times, with its top, right, bottom and left side on top. */
function sidesOf(pose: Pose): Pose[] {
  const turned = quarterTurned(pose);
  return [pose, turned, upsideDown(pose), upsideDown(turned)];
}

function depthsOf(pose: Pose): [down: number, across: number] {
  const [width, height] = sizeOf(pose);
  const pixels = Math.max(LEAST_DEPTH_PIXELS, DEPTH * width);
  return [pixels / height, pixels / width];
}

/** From 0 to 1, how clearly the colour changes across one side, where it is in view. */
function stepAt(side: number): number {
  let total = 0;
  let seen = 0;
  for (let at = side * STRETCHES * CHANNELS, left = STRETCHES; left > 0; left--, at += CHANNELS) {
    const step = Math.max(
      Math.abs(inside[at] - outside[at]),
      Math.abs(inside[at + 1] - outside[at + 1]),
      Math.abs(inside[at + 2] - outside[at + 2]),
    );
    if (Number.isNaN(step)) continue;
    total += step / (step + FAIR_STEP);
    seen++;
  }
  return seen > 0 ? total / seen : 0.5;
}

/** From 0 to 1, how much of a ring keeps its colour from each stretch to the next. */
function evennessOf(ring: Float32Array): number {
  let unevenness = 0;
  for (let at = 0; at < ring.length; at += CHANNELS) {
    const next = (at + CHANNELS) % ring.length;
    const change = Math.max(
      Math.abs(ring[at] - ring[next]),
      Math.abs(ring[at + 1] - ring[next + 1]),
      Math.abs(ring[at + 2] - ring[next + 2]),
    );
    if (!Number.isNaN(change)) unevenness += ramp(change, 8, 60);
  }
  return 1 - unevenness / (4 * STRETCHES);
}

/**
 * From 0 to 1, how much the outline looks like a card's rim: a change of colour on all four sides,
 * with one colour all round on either side of it. An outline across two cards has neither.
 */
export function rimOf(image: RgbImage, pose: Pose): number {
  const depths = depthsOf(pose);
  const steps = sidesOf(pose).map((side, index) => {
    sampleLine(image, side, depths[index % 2], inside, index * STRETCHES * CHANNELS);
    sampleLine(image, side, -depths[index % 2], outside, index * STRETCHES * CHANNELS);
    return stepAt(index);
  });
  const step = (steps[0] + steps[1] + steps[2] + steps[3] + 2 * Math.min(...steps)) / 6;
  const [within, around] = [evennessOf(inside), evennessOf(outside)];
  return 0.4 * step + 0.4 * Math.max(within, around) + 0.2 * Math.min(within, around);
}

const SNAP_STEP = 0.01;
const SNAP_STEPS = 16;
const MOST_STRETCH_STEPS = 5;
/** What a move of the whole reach costs, against the 2 that two perfect edges are worth. */
const SNAP_COST = 0.25;

/** Moves and slightly stretches an outline that is about right until its sides lie on edges. */
export function snapped(image: RgbImage, pose: Pose): Pose {
  const depths = depthsOf(pose);
  const [top, right, bottom, left] = sidesOf(pose).map((side, index) =>
    Array.from({ length: 2 * SNAP_STEPS + 1 }, (_, step) => {
      const inset = (step - SNAP_STEPS) * SNAP_STEP;
      sampleLine(image, side, inset + depths[index % 2], inside, 0);
      sampleLine(image, side, inset - depths[index % 2], outside, 0);
      return stepAt(0) - (SNAP_COST * Math.abs(step - SNAP_STEPS)) / SNAP_STEPS / 2;
    }),
  );
  const span = (near: number[], far: number[]): [start: number, length: number] => {
    let best = { worth: -Infinity, first: 0, last: 0 };
    near.forEach((one, first) =>
      far.forEach((other, last) => {
        const stretch = Math.abs(first + last - 2 * SNAP_STEPS);
        const worth = one + other - 0.02 * stretch;
        if (stretch <= MOST_STRETCH_STEPS && worth > best.worth) best = { worth, first, last };
      }),
    );
    const [start, end] = [best.first, best.last].map((step) => (step - SNAP_STEPS) * SNAP_STEP);
    return [start, 1 - start - end];
  };
  const [[u, width], [v, height]] = [span(left, right), span(top, bottom)];
  return compose(pose, boxPose(u, v, width, height));
}
