import type { Plane } from '../image/layers';
import type { Ink } from './ink';

/** A cut-out with zero mean and unit length, so that a dot product is a correlation. */
export interface Patch {
  data: Float32Array;
  width: number;
  height: number;
  /** The root mean square before scaling. */
  contrast: number;
}

export interface PatchMatch {
  x: number;
  y: number;
  /** The correlation, from -1 to 1. */
  fit: number;
  patch: Patch;
}

/** Cuts between pixels too. The patch and one more row and column must lie inside the plane. */
export function cutPatch(plane: Plane, x: number, y: number, width: number, height: number): Patch {
  const { data: source, width: stride } = plane;
  const data = new Float32Array(width * height);
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const down = y - top;
  let sum = 0;
  let squares = 0;
  for (let row = 0, out = 0; row < height; row++) {
    for (let at = (top + row) * stride + left, end = at + width; at < end; at++) {
      const upper = source[at] + (source[at + 1] - source[at]) * across;
      const lower = source[at + stride] + (source[at + stride + 1] - source[at + stride]) * across;
      const value = upper + (lower - upper) * down;
      data[out++] = value;
      sum += value;
      squares += value * value;
    }
  }
  const mean = sum / data.length;
  const length = Math.sqrt(Math.max(squares - sum * mean, 1e-6));
  const gain = 1 / length;
  for (let i = 0; i < data.length; i++) data[i] = (data[i] - mean) * gain;
  return { data, width, height, contrast: length / Math.sqrt(data.length) };
}

function correlate(a: Patch, b: Patch): number {
  let sum = 0;
  for (let i = 0; i < a.data.length; i++) sum += a.data[i] * b.data[i];
  return sum;
}

/** The plane is band-passed, so its local mean is taken as zero. Widths are multiples of 4. */
export function fitAt(
  patch: Patch,
  plane: Plane,
  x: number,
  y: number,
  step: number,
  rowStep = step,
): number {
  const { data, width, height } = patch;
  const { data: source, width: stride } = plane;
  if (x < 1 || y < 1 || x + width + 1 >= stride || y + height + 1 >= plane.height) return -1;
  let sum = 0;
  let squares = 1e-6;
  for (let row = rowStep >> 1; row < height; row += rowStep) {
    const offset = (y + row) * stride + x - row * width;
    for (let i = row * width, end = i + width; i < end; i = (i + 2 * step) | 0) {
      const a = source[(i + offset) | 0];
      const b = source[(i + offset + step) | 0];
      sum += a * data[i] + b * data[(i + step) | 0];
      squares += a * a + b * b;
    }
  }
  return sum / Math.sqrt(squares);
}

function peakOffset(before: number, peak: number, after: number): number {
  const curve = before + after - 2 * peak;
  return before === -1 || after === -1 || curve >= 0 ? 0 : (before - after) / (2 * curve);
}

/** The nearest peak of the fit uphill from a point, to a fraction of a pixel. */
export function settle(patch: Patch, plane: Ink, startX: number, startY: number): PatchMatch {
  let x = Math.max(1, Math.min(plane.width - patch.width - 2, Math.round(startX)));
  let y = Math.max(1, Math.min(plane.height - patch.height - 2, Math.round(startY)));
  let peak = fitAt(patch, plane, x, y, plane.step);
  for (let steps = 0; steps < 4; steps++) {
    const left = fitAt(patch, plane, x - 1, y, plane.step);
    const right = fitAt(patch, plane, x + 1, y, plane.step);
    const up = fitAt(patch, plane, x, y - 1, plane.step);
    const down = fitAt(patch, plane, x, y + 1, plane.step);
    const best = Math.max(left, right, up, down);
    if (best <= peak) {
      x += peakOffset(left, peak, right);
      y += peakOffset(up, peak, down);
      break;
    }
    if (best === left) x--;
    else if (best === right) x++;
    else if (best === up) y--;
    else y++;
    peak = best;
  }
  const found = cutPatch(plane, x, y, patch.width, patch.height);
  return { x, y, fit: correlate(patch, found), patch: found };
}

/** The best fit within `reach` pixels of a point. */
export function locate(patch: Patch, plane: Ink, x: number, y: number, reach: number): PatchMatch {
  const { step } = plane;
  let best = -Infinity;
  let bestX = x;
  let bestY = y;
  // Every other row and a chequerboard of shifts: a quarter of the work finds the same hill.
  for (let dy = -reach, row = 0; dy <= reach; dy += step, row++) {
    for (let dx = -reach + (row & 1) * step; dx <= reach; dx += 2 * step) {
      const fit = fitAt(patch, plane, x + dx, y + dy, step, 2);
      if (fit > best) {
        best = fit;
        bestX = x + dx;
        bestY = y + dy;
      }
    }
  }
  return settle(patch, plane, bestX, bestY);
}

const SLICE_STEP = 2;

/**
 * The correlation of each upright slice, left to right, which shows one wrong digit in a row of
 * right ones. A slice that is nearly blank in both patches has nothing to disagree on and gives 1.
 */
export function sliceFits(a: Patch, b: Patch, sliceWidth: number): number[] {
  const fits: number[] = [];
  for (let left = 0; left + sliceWidth <= a.width; left += SLICE_STEP) {
    let product = 0;
    let inkOfA = 0;
    let inkOfB = 0;
    for (let start = left; start < a.data.length; start += a.width) {
      for (let at = start; at < start + sliceWidth; at++) {
        product += a.data[at] * b.data[at];
        inkOfA += a.data[at] ** 2;
        inkOfB += b.data[at] ** 2;
      }
    }
    const blank = Math.max(inkOfA, inkOfB) < (0.6 * sliceWidth) / a.width;
    fits.push(blank ? 1 : product / Math.sqrt(inkOfA * inkOfB + 1e-9));
  }
  return fits;
}
