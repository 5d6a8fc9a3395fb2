import { CARD_ASPECT, distance, type Point, poseOf } from '../image/pose';
import type { Corners } from '../types';
import { type Segment, supportBetween } from './lines';
import { bendAt, type Outline, pointOn } from './quads';

const NEARLY_PARALLEL = Math.cos(0.25);
const NEARLY_SQUARE = Math.cos(1.1);
const LEAST_SIDE_SUPPORT = 0.45;
const LEAST_SUPPORT = 0.68;
/** How much of a side its own segment must cover. */
const LEAST_COVER = 0.33;
/** How much wider or narrower than a card a tilted one can look. */
const MOST_MISSHAPEN = 0.22;
/** Shapes whose place and size differ by less than this share of their width count as one. */
const SAME_SHAPE = 0.06;

/** The widths of card to look for, in the segments' pixels. */
export type Widths = [least: number, most: number];

/** A segment that can be the top or bottom between two long sides. */
interface End {
  segment: Segment;
  onLeft: number;
  onRight: number;
  length: number;
  support: number;
}

interface Shape {
  left: Segment;
  right: Segment;
  top: End;
  bottom: End;
  support: number;
  score: number;
}

const cosineOf = (a: Segment, b: Segment): number => a.normalX * b.normalX + a.normalY * b.normalY;

/** How far along `on` the other segment's line crosses it. */
function crossing(on: Segment, other: Segment): number {
  const sine = on.normalX * other.normalY - on.normalY * other.normalX;
  return (other.offset - on.offset * cosineOf(on, other)) / sine;
}

/** The supported share of a segment's line between two places; 0 when that cannot be a side. */
function sideSupport(segment: Segment, first: number, second: number): number {
  const start = Math.min(first, second);
  const end = Math.max(first, second);
  const covered = Math.min(end, segment.to) - Math.max(start, segment.from);
  if (covered <= LEAST_COVER * (end - start)) return 0;
  const support = supportBetween(segment, start, end) / (end - start);
  return support < LEAST_SIDE_SUPPORT ? 0 : support;
}

/** Whether two segments lie across from each other, as a card's long sides do. */
function areLongSides(a: Segment, b: Segment, [least, most]: Widths): boolean {
  if (Math.abs(cosineOf(a, b)) < NEARLY_PARALLEL) return false;
  const [x, y] = pointOn(b, (b.from + b.to) / 2);
  const apart = Math.abs(x * a.normalX + y * a.normalY - a.offset);
  const along = Math.abs(y * a.normalX - x * a.normalY - (a.from + a.to) / 2);
  const [first, second] = [a.to - a.from, b.to - b.from];
  return (
    apart >= least &&
    apart <= most &&
    Math.min(first, second) > (LEAST_COVER * apart) / CARD_ASPECT &&
    along - (first + second) / 2 < 0.3 * apart
  );
}

/** A segment that crosses a long side, and how far along each of the two it does. */
interface Crossing {
  segment: Segment;
  onSide: number;
  onSegment: number;
}

/** The segments that cross `side`, or would if they were a card's width longer, in their order along it. */
function across(side: Segment, segments: Segment[], [, widest]: Widths): Crossing[] {
  const reach = Math.min(widest, side.to - side.from);
  const found: Crossing[] = [];
  for (const segment of segments) {
    if (Math.abs(cosineOf(side, segment)) > NEARLY_SQUARE) continue;
    const onSide = crossing(side, segment);
    if (!(onSide > side.from - reach && onSide < side.to + reach)) continue;
    const onSegment = crossing(segment, side);
    if (onSegment > segment.from - 0.7 * widest && onSegment < segment.to + 0.7 * widest)
      found.push({ segment, onSide, onSegment });
  }
  return found.sort((a, b) => a.onSide - b.onSide);
}

function endsBetween(left: Crossing[], right: Segment): End[] {
  const ends: End[] = [];
  for (const { segment, onSide: onLeft, onSegment: first } of left) {
    const second = crossing(segment, right);
    const support = sideSupport(segment, first, second);
    if (!support) continue;
    const onRight = crossing(right, segment);
    ends.push({ segment, onLeft, onRight, length: Math.abs(first - second), support });
  }
  return ends;
}

/** The best shape that has these long sides and the end at `first`. */
function shapeFrom(left: Segment, right: Segment, ends: End[], first: number): Shape | null {
  const top = ends[first];
  let best: Shape | null = null;
  for (let last = first + 1; last < ends.length; last++) {
    const bottom = ends[last];
    const leftLength = bottom.onLeft - top.onLeft;
    const rightLength = Math.abs(bottom.onRight - top.onRight);
    const stretch = (top.length + bottom.length) / (leftLength + rightLength) / CARD_ASPECT - 1;
    if (stretch > MOST_MISSHAPEN) continue;
    if (stretch < -MOST_MISSHAPEN) break;
    if (Math.abs(cosineOf(top.segment, bottom.segment)) < NEARLY_PARALLEL) continue;
    const leftSupport = sideSupport(left, top.onLeft, bottom.onLeft);
    const rightSupport = leftSupport && sideSupport(right, top.onRight, bottom.onRight);
    const support = (leftSupport + rightSupport + top.support + bottom.support) / 4;
    if (!rightSupport || support < LEAST_SUPPORT) continue;
    const taper = Math.abs(leftLength / rightLength - 1) + Math.abs(top.length / bottom.length - 1);
    const score = support - 0.6 * Math.abs(stretch) - 0.4 * taper;
    if (!best || score > best.score) best = { left, right, top, bottom, support, score };
  }
  return best;
}

/** Equal for shapes of about the same place, size and direction. */
function binOf({ left, right, top, bottom }: Shape): number {
  const [from, to] = [pointOn(left, top.onLeft), pointOn(right, bottom.onRight)];
  const size = Math.round(Math.log(distance(from, to)) / SAME_SHAPE);
  const step = 0.6 * SAME_SHAPE * Math.exp(size * SAME_SHAPE);
  const x = Math.round((from[0] + to[0]) / 2 / step) & 1023;
  const y = Math.round((from[1] + to[1]) / 2 / step) & 1023;
  return (((size << 10) | x) << 11) | (y << 1) | Number(Math.abs(left.normalX) > Math.SQRT1_2);
}

/** Clockwise, from the end that is higher in the photo. */
function cornersOf({ left, right, top, bottom }: Shape): Corners {
  const [a, b]: Point[] = [pointOn(left, top.onLeft), pointOn(right, top.onRight)];
  const [c, d]: Point[] = [pointOn(right, bottom.onRight), pointOn(left, bottom.onLeft)];
  const clockwise = bendAt([a, b, c, d], 0) > 0 ? [a, b, c, d] : [b, a, d, c];
  return a[1] + b[1] < c[1] + d[1] ? clockwise : [...clockwise.slice(2), ...clockwise.slice(0, 2)];
}

/**
 * Everything that four segments bound in a card's shape, best first. That includes half a card,
 * two cards side by side and a whole page: all have the same proportions.
 */
export function findCardShapes(segments: Segment[], widths: Widths, most: number): Outline[] {
  const bins = new Map<number, Shape>();
  segments.forEach((left, place) => {
    const rights = segments.slice(place + 1).filter((right) => areLongSides(left, right, widths));
    const candidates = rights.length > 0 ? across(left, segments, widths) : [];
    for (const right of rights) {
      const ends = endsBetween(candidates, right);
      for (let first = 0; first < ends.length; first++) {
        const shape = shapeFrom(left, right, ends, first);
        if (!shape) continue;
        const bin = binOf(shape);
        if (shape.score > (bins.get(bin)?.score ?? 0)) bins.set(bin, shape);
      }
    }
  });
  return [...bins.values()]
    .sort((a, b) => b.score - a.score)
    .slice(0, most)
    .map((shape) => ({
      pose: poseOf(cornersOf(shape)),
      support: shape.support,
      score: shape.score,
    }));
}
