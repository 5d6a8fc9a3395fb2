import type { Plane } from '../image/layers';

/** A connected patch of ink: a letter, or several that touch. Bounds are pixel edges. */
export interface Blob {
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** Lighter than its ground. */
  light: boolean;
}

const REACH = 12;
/** Ink differs from its surroundings' mean by this many grey levels, and this share of their spread. */
const LEAST_CONTRAST = 5;
const LEAST_DEVIATIONS = 0.5;

/** For each pixel: -1 for dark ink, 1 for light ink, 0 for neither. */
function inkOf({ data, width, height }: Plane): Int8Array {
  const pitch = width + 1;
  const sums = new Float64Array(pitch * (height + 1));
  const squares = new Float64Array(sums.length);
  for (let y = 0, at = 0; y < height; y++) {
    let sum = 0;
    let square = 0;
    for (let to = (y + 1) * pitch + 1, end = to + width; to < end; to++, at++) {
      sums[to] = sums[to - pitch] + (sum += data[at]);
      squares[to] = squares[to - pitch] + (square += data[at] * data[at]);
    }
  }
  const ink = new Int8Array(data.length);
  // The outermost pixels stay blank, so that a blob's neighbours need no bounds check.
  for (let y = 1; y < height - 1; y++) {
    const above = Math.max(0, y - REACH) * pitch;
    const below = Math.min(height, y + REACH + 1) * pitch;
    for (let x = 1; x < width - 1; x++) {
      const left = Math.max(0, x - REACH);
      const right = Math.min(width, x + REACH + 1);
      const share = pitch / ((right - left) * (below - above));
      const mean =
        share *
        (sums[below + right] - sums[below + left] - sums[above + right] + sums[above + left]);
      const power =
        share *
        (squares[below + right] -
          squares[below + left] -
          squares[above + right] +
          squares[above + left]);
      const difference = data[y * width + x] - mean;
      const least = Math.max(LEAST_CONTRAST ** 2, LEAST_DEVIATIONS ** 2 * (power - mean * mean));
      if (difference * difference > least) ink[y * width + x] = difference > 0 ? 1 : -1;
    }
  }
  return ink;
}

/** Dark and light patches between two heights. */
export function findBlobs(plane: Plane, lowest: number, highest: number): Blob[] {
  const { width } = plane;
  const ink = inkOf(plane);
  const queue = new Int32Array(ink.length);
  const around = Int32Array.of(-1, 1, -width, width);
  const blobs: Blob[] = [];
  for (let seed = 0; seed < ink.length; seed++) {
    const kind = ink[seed];
    if (kind === 0) continue;
    ink[seed] = 0;
    queue[0] = seed;
    let [left, right, last] = [width, 0, seed];
    for (let next = 0, length = 1; next < length; next++) {
      const at = queue[next];
      left = Math.min(left, at % width);
      right = Math.max(right, (at % width) + 1);
      last = Math.max(last, at);
      for (let side = 0; side < 4; side++) {
        if (ink[at + around[side]] !== kind) continue;
        ink[at + around[side]] = 0;
        queue[length++] = at + around[side];
      }
    }
    const [top, bottom] = [Math.floor(seed / width), Math.floor(last / width) + 1];
    if (bottom - top >= lowest && bottom - top <= highest)
      blobs.push({ left, top, right, bottom, light: kind > 0 });
  }
  return blobs;
}
