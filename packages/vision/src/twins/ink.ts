import type { Plane } from '../image/layers';

const RADIUS = 4;

/** Smooths each row a little, takes away its local mean, and returns it as a column. */
function bandPassRows({ data, width, height, scale }: Plane): Plane {
  const out = new Float32Array(data.length);
  const line = new Float32Array(width + 2 * RADIUS + 1);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    for (let i = 0; i < line.length; i++) {
      line[i] = data[start + Math.max(0, Math.min(width - 1, i - RADIUS))];
    }
    let sum = 0;
    for (let i = 0; i <= 2 * RADIUS; i++) sum += line[i];
    for (let x = 0; x < width; x++) {
      const at = x + RADIUS;
      const smooth = 0.44 * line[at] + 0.28 * (line[at - 1] + line[at + 1]);
      out[x * height + y] = smooth - sum / (2 * RADIUS + 1);
      sum += line[at + RADIUS + 1] - line[x];
    }
  }
  return { data: out, width: height, height: width, scale };
}

/**
 * Keeps glyphs and emblems. Filtering the two directions in turn removes all that is constant along
 * either: lighting, but also the borders and rules that would make any two corners look alike.
 */
export function inkOf(grey: Plane): Plane {
  return bandPassRows(bandPassRows(grey));
}
