import type { Plane } from '../image/layers';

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
  for (let i = 0; i < data.length; i++) data[i] = (data[i] - mean) / length;
  return { data, width, height, contrast: length / Math.sqrt(data.length) };
}

function correlate(a: Patch, b: Patch): number {
  let sum = 0;
  for (let i = 0; i < a.data.length; i++) sum += a.data[i] * b.data[i];
  return sum;
}

/** The plane is band-passed, so its local mean is taken as zero. Widths are multiples of 4. */
function fitAt(patch: Patch, plane: Plane, x: number, y: number, rowStep: number): number {
  const { data, width, height } = patch;
  const { data: source, width: stride } = plane;
  if (x < 1 || y < 1 || x + width + 1 >= stride || y + height + 1 >= plane.height) return -1;
  let sum = 0;
  let squares = 1e-6;
  for (let row = rowStep >> 1; row < height; row += rowStep) {
    for (
      let i = row * width, end = i + width, at = (y + row) * stride + x;
      i < end;
      i += 4, at += 4
    ) {
      const a = source[at];
      const b = source[at + 1];
      const c = source[at + 2];
      const d = source[at + 3];
      sum += a * data[i] + b * data[i + 1] + (c * data[i + 2] + d * data[i + 3]);
      squares += a * a + b * b + (c * c + d * d);
    }
  }
  return sum / Math.sqrt(squares);
}

function peakOffset(before: number, peak: number, after: number): number {
  const curve = before + after - 2 * peak;
  return before === -1 || after === -1 || curve >= 0 ? 0 : (before - after) / (2 * curve);
}

/** The nearest peak of the fit uphill from a point, to a fraction of a pixel. */
export function settle(patch: Patch, plane: Plane, startX: number, startY: number): PatchMatch {
  let x = Math.max(1, Math.min(plane.width - patch.width - 2, Math.round(startX)));
  let y = Math.max(1, Math.min(plane.height - patch.height - 2, Math.round(startY)));
  let peak = fitAt(patch, plane, x, y, 1);
  for (let steps = 0; steps < 4; steps++) {
    const left = fitAt(patch, plane, x - 1, y, 1);
    const right = fitAt(patch, plane, x + 1, y, 1);
    const up = fitAt(patch, plane, x, y - 1, 1);
    const down = fitAt(patch, plane, x, y + 1, 1);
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
export function locate(
  patch: Patch,
  plane: Plane,
  x: number,
  y: number,
  reach: number,
): PatchMatch {
  let best = -Infinity;
  let bestX = x;
  let bestY = y;
  // Every other row and a chequerboard of shifts: a quarter of the work finds the same hill.
  for (let dy = -reach; dy <= reach; dy++) {
    for (let dx = -reach + (dy & 1); dx <= reach; dx += 2) {
      const fit = fitAt(patch, plane, x + dx, y + dy, 2);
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
