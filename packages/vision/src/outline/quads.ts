import {
  CARD_ASPECT,
  distance,
  type Point,
  type Pose,
  poseOf,
  quarterTurned,
  sizeOf,
} from '../image/pose';
import type { Corners } from '../types';
import type { Edges } from './edges';
import { findLines, type EdgeLine, supportBetween } from './lines';

/** Four straight edges that may bound a card. Which end is the top is not known. */
export interface Outline {
  /** Upright: the short sides are top and bottom. */
  pose: Pose;
  /** The share of the perimeter that lies on an edge. */
  support: number;
  /** Higher for outlines that are well supported, card-shaped, large and central. */
  score: number;
}

interface Quad {
  corners: Corners;
  support: number;
  score: number;
}

const NEARLY_PARALLEL = Math.cos(0.55);
const NEARLY_SQUARE = Math.cos(0.85);
const SHORTEST_SIDE = 0.07;
const LEAST_SIDE_SUPPORT = 0.15;
const LEAST_SCORE = 0.15;
const SCORE_RANGE = 0.25;
const DISTINCT = 0.025;

/** For each two lines that cross squarely, how far along the first one they meet; else NaN. */
function crossings(lines: EdgeLine[], { width, height }: Edges): Float64Array {
  const places = new Float64Array(lines.length ** 2).fill(NaN);
  lines.forEach((a, i) =>
    lines.forEach((b, j) => {
      const cosine = a.normalX * b.normalX + a.normalY * b.normalY;
      if (Math.abs(cosine) > NEARLY_SQUARE) return;
      const place =
        (b.offset - a.offset * cosine) / (a.normalX * b.normalY - a.normalY * b.normalX);
      const [x, y] = pointOn(a, place);
      if (Math.abs(x / width - 0.5) < 0.65 && Math.abs(y / height - 0.5) < 0.65) {
        places[i * lines.length + j] = place;
      }
    }),
  );
  return places;
}

export function pointOn({ normalX, normalY, offset }: EdgeLine, place: number): Point {
  return [offset * normalX - place * normalY, offset * normalY + place * normalX];
}

function parallel(a: EdgeLine, b: EdgeLine): boolean {
  return Math.abs(a.normalX * b.normalX + a.normalY * b.normalY) > NEARLY_PARALLEL;
}

/** How unlike a card in the middle of a photo the quadrilateral with these sides is. */
function penaltyOf(a: number, b: number, c: number, d: number, photoArea: number): number {
  const across = Math.min(a + c, b + d) / 2;
  const down = Math.max(a + c, b + d) / 2;
  const shape = Math.abs(Math.log(across / down / CARD_ASPECT));
  const taper = (2 * Math.abs(a - c)) / (a + c) + (2 * Math.abs(b - d)) / (b + d);
  return (
    Math.min(0.8 * shape, 0.12 + 0.3 * shape) +
    0.25 * taper -
    0.07 * Math.log(Math.min(1, (across * down) / photoArea))
  );
}

/** The quadrilaterals that score within `SCORE_RANGE` of the best one so far. */
function findQuads(lines: EdgeLine[], edges: Edges): Quad[] {
  const { width, height } = edges;
  const count = lines.length;
  const places = crossings(lines, edges);
  const shortest = SHORTEST_SIDE * Math.max(width, height);
  const lengthOf = (on: number, from: number, to: number): number =>
    Math.abs(places[on * count + from] - places[on * count + to]);
  /** The supported share of line `on` between two others; 0 when that cannot be a card's side. */
  const supportOf = (on: number, from: number, to: number): number => {
    const length = lengthOf(on, from, to);
    if (!(length > shortest)) return 0;
    const total = supportBetween(lines[on], places[on * count + from], places[on * count + to]);
    return total < LEAST_SIDE_SUPPORT * length ? 0 : total / length;
  };
  const corner = (on: number, at: number): Point => pointOn(lines[on], places[on * count + at]);

  const quads: Quad[] = [];
  const rungs = new Int32Array(count);
  const rungSupports = new Float64Array(count);
  let least = LEAST_SCORE;
  for (let a = 0; a < count; a++) {
    for (let c = a + 1; c < count; c++) {
      if (!parallel(lines[a], lines[c])) continue;
      let found = 0;
      for (let b = a + 1; b < count; b++) {
        const last = supportOf(b, a, c);
        if (!last) continue;
        for (let rung = 0; rung < found; rung++) {
          const d = rungs[rung];
          if (!(lengthOf(a, b, d) > shortest)) continue;
          const first = supportOf(a, b, d);
          const second = first && supportOf(c, b, d);
          const support = (first + second + last + rungSupports[rung]) / 4;
          if (!second || support < least || !parallel(lines[b], lines[d])) continue;
          const [top, bottom] = [lengthOf(a, b, d), lengthOf(c, b, d)];
          let score =
            support - penaltyOf(top, lengthOf(b, a, c), bottom, lengthOf(d, a, c), width * height);
          if (score < least) continue;
          const [from, to] = [corner(a, d), corner(c, b)];
          const offCentre = distance([from[0] + to[0], from[1] + to[1]], [width, height]) / 2;
          score -= (0.5 * offCentre) / Math.max(width, height);
          if (score < least) continue;
          least = Math.max(least, score - SCORE_RANGE);
          quads.push({ corners: [from, corner(a, b), to, corner(c, d)], support, score });
        }
        rungs[found] = b;
        rungSupports[found++] = last;
      }
    }
  }
  return quads.filter(({ score }) => score >= least);
}

/** Positive where the outline bends clockwise. */
export function bendAt(corners: Corners, i: number): number {
  const [a, b, c] = [corners[i], corners[(i + 1) % 4], corners[(i + 2) % 4]];
  return Math.sign((b[0] - a[0]) * (c[1] - b[1]) - (b[1] - a[1]) * (c[0] - b[0]));
}

function alike(a: Corners, b: Corners): boolean {
  const reach = DISTINCT * distance(a[0], a[2]);
  return a.every((corner) => b.some((other) => distance(corner, other) < reach));
}

/** The likeliest distinct outlines in the photo's pixels, best first. */
export function findOutlines(
  edges: Edges,
  { lines, most }: { lines: number; most: number },
): Outline[] {
  const kept: Quad[] = [];
  for (const quad of findQuads(findLines(edges, lines), edges).sort((a, b) => b.score - a.score)) {
    if (kept.length === most) break;
    if (kept.some((other) => alike(other.corners, quad.corners))) continue;
    const bends = quad.corners.reduce((sum, _, i) => sum + bendAt(quad.corners, i), 0);
    if (bends === -4) quad.corners.reverse();
    if (Math.abs(bends) === 4) kept.push(quad);
  }
  return kept.map(({ corners, support, score }) => {
    const pose = poseOf(corners.map(([x, y]) => [x / edges.scale, y / edges.scale]));
    const [width, height] = sizeOf(pose);
    return { pose: width > height ? quarterTurned(pose) : pose, support, score };
  });
}
