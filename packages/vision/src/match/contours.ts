import type { Plane } from '../image/layers';
import type { Grid } from './template';

/**
 * The direction of the edge at each pixel, as the cosine and sine of twice its angle, so that
 * light on dark equals dark on light: foil scans dark and photographs bright, or the reverse.
 */
export function contoursOf({ data, width }: Plane): Float32Array {
  const contours = new Float32Array(2 * data.length);
  let total = 0;
  for (let at = width; at < data.length - width; at++) {
    const dx = data[at + 1] - data[at - 1];
    const dy = data[at + width] - data[at - width];
    contours[2 * at] = dx * dx - dy * dy;
    contours[2 * at + 1] = 2 * dx * dy;
    total += Math.abs(dx) + Math.abs(dy);
  }
  const faint = 0.25 * (total / data.length) ** 2 + 1;
  for (let at = 0; at < contours.length; at += 2) {
    const gain = 1 / (Math.sqrt(contours[at] ** 2 + contours[at + 1] ** 2) + faint);
    contours[at] *= gain;
    contours[at + 1] *= gain;
  }
  return contours;
}

/** For each block, from -1 where the edges cross to 1 where they run the same way. */
export function compareContours(grid: Grid, a: Float32Array, b: Float32Array): Float32Array {
  const { starts, block: side, width } = grid;
  const agreement = new Float32Array(starts.length);
  for (let block = 0; block < starts.length; block++) {
    let both = 0;
    let first = 0.01;
    let second = 0.01;
    for (let row = 0; row < side; row++) {
      for (let at = 2 * (starts[block] + row * width), end = at + 2 * side; at < end; at++) {
        both += a[at] * b[at];
        first += a[at] * a[at];
        second += b[at] * b[at];
      }
    }
    agreement[block] = both / Math.sqrt(first * second);
  }
  return agreement;
}
