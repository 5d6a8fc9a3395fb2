import type { Plane } from './layers';

/** Change between neighbours against change four pixels apart: 0.25 for a ramp, 0.5 for a step. */
export function sharpnessOf({ data, width }: Plane): number {
  const along = (step: number): number => {
    let near = 0;
    let far = 1;
    for (let at = 0; at < data.length - 4 * step; at++) {
      if (at % width >= width - 4) continue;
      near += (data[at + step] - data[at]) ** 2;
      far += (data[at + 4 * step] - data[at]) ** 2;
    }
    return Math.sqrt(near / far);
  };
  // A shaken phone blurs one direction only.
  return Math.min(along(1), along(width));
}
