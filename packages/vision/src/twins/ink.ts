import type { Plane } from '../image/layers';

export interface Ink extends Plane {
  /** 2 where it was enlarged so much that every other row and column says all. */
  step: 1 | 2;
}

const RADIUS = 4;
const SOFT_FROM = 1.4;

/** Smooths each row a little, takes away its local mean, and returns it as a column. */
function bandPassRows({ data, width, height, scale }: Plane): Plane {
  const out = new Float32Array(data.length);
  const line = new Float32Array(width + 2 * RADIUS + 1);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    for (let x = 0; x < width; x++) line[x + RADIUS] = data[start + x];
    for (let i = 0; i < RADIUS; i++) line[i] = data[start];
    for (let i = width + RADIUS; i < line.length; i++) line[i] = data[start + width - 1];
    let sum = 0;
    for (let i = 0; i <= 2 * RADIUS; i++) sum += line[i];
    for (let x = 0; x < width; x++) {
      const at = x + RADIUS;
      const smooth = 0.44 * line[at] + 0.28 * (line[at - 1] + line[at + 1]);
      out[x * height + y] = smooth - sum * (1 / (2 * RADIUS + 1));
      sum += line[at + RADIUS + 1] - line[x];
    }
  }
  return { data: out, width: height, height: width, scale };
}

/**
 * Keeps glyphs and emblems. Filtering the two directions in turn removes all that is constant along
 * either: lighting, but also the borders and rules that would make any two corners look alike.
 */
export function inkOf(grey: Plane, enlargement: number): Ink {
  return { ...bandPassRows(bandPassRows(grey)), step: enlargement >= SOFT_FROM ? 2 : 1 };
}
