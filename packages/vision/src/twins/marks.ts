import type { Plane } from '../image/layers';
import { cutPatch, type Patch } from './patch';
import type { Place } from './places';

/** A small inked window of a picture: a few digits, a symbol, part of a stamp. */
export interface Mark {
  place: Place;
  /** The ink that it was cut from. */
  source: Plane;
  x: number;
  y: number;
  patch: Patch;
  /** The place's focus at the mark. */
  weight: number;
}

/** Mean ink, in grey levels, under which a window holds only paper grain and compression. */
const LEAST_INK = 0.8;
const LEAST_SHARE_OF_STRONGEST = 0.25;

function summedInk({ data, width, height }: Plane): Float64Array {
  const sums = new Float64Array((width + 1) * (height + 1));
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = 0, at = (y + 1) * (width + 1) + 1; x < width; x++, at++) {
      row += Math.abs(data[y * width + x]);
      sums[at] = row + sums[at - width - 1];
    }
  }
  return sums;
}

/** The most inked windows of a place, which lies `margin` pixels inside `ink`. */
export function findMarks(ink: Plane, place: Place, margin: number): Mark[] {
  const { markWidth, markHeight, spacing } = place.grain;
  const sums = summedInk(ink);
  const stride = ink.width + 1;
  const meanInk = (x: number, y: number, inset: number): number => {
    const width = markWidth - 2 * inset;
    const height = markHeight - 2 * inset;
    const top = (y + inset) * stride + x + inset;
    const bottom = top + height * stride;
    return (sums[bottom + width] - sums[bottom] - sums[top + width] + sums[top]) / (width * height);
  };

  const focusAt = (x: number, y: number): number => {
    const across = (x + markWidth / 2 - margin) / (ink.width - 2 * margin);
    const down = (y + markHeight / 2 - margin) / (ink.height - 2 * margin);
    const { left, right, top, bottom, focus } = place;
    return focus?.(left + across * (right - left), top + down * (bottom - top)) ?? 1;
  };

  // One candidate for each small cell keeps the sort small.
  const candidates: { x: number; y: number; strength: number }[] = [];
  const lastX = ink.width - margin - markWidth;
  const lastY = ink.height - margin - markHeight;
  const cellWidth = markWidth >> 2;
  const cellHeight = markHeight >> 1;
  for (let top = margin; top <= lastY; top += cellHeight) {
    for (let x = margin; x <= lastX; x += cellWidth) {
      const best = { x, y: top, strength: 0 };
      for (let y = top; y < top + cellHeight && y <= lastY; y++) {
        // Counting the middle twice centres the window on its ink.
        const strength = (meanInk(x, y, 0) + meanInk(x, y, 3)) / 2;
        if (strength > best.strength) Object.assign(best, { y, strength });
      }
      if (best.strength >= LEAST_INK)
        candidates.push({ ...best, strength: best.strength * focusAt(x, best.y) ** 2 });
    }
  }
  candidates.sort((a, b) => b.strength - a.strength);

  const marks: Mark[] = [];
  for (const { x, y, strength } of candidates) {
    if (marks.length === place.mostMarks) break;
    if (strength < candidates[0].strength * LEAST_SHARE_OF_STRONGEST) break;
    const crowded = marks.some(
      (mark) => Math.abs(mark.x - x) < spacing && Math.abs(mark.y - y) < markHeight * 0.7,
    );
    if (crowded) continue;
    const patch = cutPatch(ink, x, y, markWidth, markHeight);
    marks.push({ place, source: ink, x, y, patch, weight: focusAt(x, y) });
  }
  return marks;
}
