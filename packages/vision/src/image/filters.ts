import { blankPlane, type Plane, type Pyramid } from './layers';
import type { Pose } from './pose';
import { sampleCard } from './sampling';

type Pass = (
  row: Float32Array,
  radius: number,
  out: Float32Array,
  at: number,
  stride: number,
) => void;

/** Runs `pass` along the rows, then along the columns. Each run also transposes the plane. */
function separable(plane: Plane, radius: number, pass: Pass): Plane {
  const run = ({ data, width, height }: Plane): Plane => {
    const turned = blankPlane(height, width, 1);
    const padded = new Float32Array(width + 2 * radius);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) padded[radius + x] = data[y * width + x];
      for (let x = 0; x < radius; x++) {
        padded[x] = padded[radius];
        padded[radius + width + x] = padded[radius + width - 1];
      }
      pass(padded, radius, turned.data, y, height);
    }
    return turned;
  };
  return run(run(plane));
}

const maximum: Pass = (row, radius, out, at, stride) => {
  for (let x = 2 * radius; x < row.length; x++, at += stride) {
    let most = row[x];
    for (let near = x - 2 * radius; near < x; near++) most = row[near] > most ? row[near] : most;
    out[at] = most;
  }
};

const average: Pass = (row, radius, out, at, stride) => {
  let sum = 0;
  for (let x = 0; x < row.length; x++) {
    sum += row[x];
    if (x < 2 * radius) continue;
    out[at] = sum / (2 * radius + 1);
    at += stride;
    sum -= row[x - 2 * radius];
  }
};

export function sampled(pyramid: Pyramid, pose: Pose, width: number, height: number): Plane {
  const plane = blankPlane(width, height, 1);
  sampleCard(pyramid, pose, plane);
  return plane;
}

export function subtract(a: Plane, b: Plane): Plane {
  const difference = blankPlane(a.width, a.height, 1);
  for (let at = 0; at < a.data.length; at++) difference.data[at] = a.data[at] - b.data[at];
  return difference;
}

const negate = (plane: Plane): Plane => subtract(blankPlane(plane.width, plane.height, 1), plane);

export const blur = (plane: Plane, radius: number): Plane => separable(plane, radius, average);
export const dilate = (plane: Plane, radius: number): Plane => separable(plane, radius, maximum);
export const erode = (plane: Plane, radius: number): Plane => negate(dilate(negate(plane), radius));

/** How far each pixel stands above its surroundings, for bright marks up to `2 * radius` wide. */
export function brightMarks(plane: Plane, radius: number): Plane {
  return subtract(plane, dilate(erode(plane, radius), radius));
}

export const darkMarks = (plane: Plane, radius: number): Plane =>
  brightMarks(negate(plane), radius);
