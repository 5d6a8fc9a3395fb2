import type { Layers } from '../image/layers';
import { CARD_ASPECT, distance, type Pose, poseOf, quarterTurned, sizeOf } from '../image/pose';
import type { Corners } from '../types';
import { brightnessEdges, type Edges } from './edges';
import { findLines, type Line, supportBetween } from './lines';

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
const LEAST_SUPPORT = 0.45;
const DISTINCT = 0.025;
const MOST_OUTLINES = 14;

/** For each two lines that cross squarely, how far along the first one they meet; else NaN. */
function crossings(lines: Line[], { width, height }: Edges): Float64Array {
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

function pointOn({ normalX, normalY, offset }: Line, place: number): Corners[number] {
  return [offset * normalX - place * normalY, offset * normalY + place * normalX];
}

function parallel(a: Line, b: Line): boolean {
  return Math.abs(a.normalX * b.normalX + a.normalY * b.normalY) > NEARLY_PARALLEL;
}

function scoreOf(corners: Corners, support: number, { width, height }: Edges): number {
  const [a, b, c, d] = corners;
  const [top, right, bottom, left] = [
    distance(a, b),
    distance(b, c),
    distance(c, d),
    distance(d, a),
  ];
  const across = Math.min(top + bottom, left + right) / 2;
  const down = Math.max(top + bottom, left + right) / 2;
  const shape = Math.log(across / down / CARD_ASPECT);
  const taper = Math.abs(Math.log(top / bottom)) + Math.abs(Math.log(left / right));
  const offCentre = distance([(a[0] + c[0]) / 2, (a[1] + c[1]) / 2], [width / 2, height / 2]);
  return (
    support -
    Math.min(0.8 * Math.abs(shape), 0.12 + 0.3 * Math.abs(shape)) -
    0.25 * taper +
    0.07 * Math.log((across * down) / (width * height)) -
    (0.5 * offCentre) / Math.max(width, height)
  );
}

function findQuads(edges: Edges): Quad[] {
  const lines = findLines(edges);
  const count = lines.length;
  const places = crossings(lines, edges);
  const shortest = SHORTEST_SIDE * Math.max(edges.width, edges.height);
  /** The supported share of line `on` between two others; 0 when that cannot be a card's side. */
  const side = (on: number, from: number, to: number): number => {
    const start = places[on * count + from];
    const end = places[on * count + to];
    const length = Math.abs(end - start);
    if (!(length > shortest)) return 0;
    const share = supportBetween(lines[on], start, end) / length;
    return share < LEAST_SIDE_SUPPORT ? 0 : share;
  };
  const quads: Quad[] = [];
  for (let a = 0; a < count; a++) {
    for (let c = a + 1; c < count; c++) {
      if (!parallel(lines[a], lines[c])) continue;
      const rungs: number[] = [];
      for (let b = a + 1; b < count; b++) if (side(b, a, c)) rungs.push(b);
      for (let i = 0; i < rungs.length; i++) {
        for (let j = i + 1; j < rungs.length; j++) {
          const [b, d] = [rungs[i], rungs[j]];
          const first = side(a, b, d);
          const second = first && side(c, b, d);
          if (!second || !parallel(lines[b], lines[d])) continue;
          const support = (first + second + side(b, a, c) + side(d, a, c)) / 4;
          if (support < LEAST_SUPPORT) continue;
          const corners = [
            pointOn(lines[a], places[a * count + d]),
            pointOn(lines[a], places[a * count + b]),
            pointOn(lines[c], places[c * count + b]),
            pointOn(lines[c], places[c * count + d]),
          ];
          quads.push({ corners, support, score: scoreOf(corners, support, edges) });
        }
      }
    }
  }
  return quads;
}

/** Positive where the outline bends clockwise. */
function bendAt(corners: Corners, i: number): number {
  const [a, b, c] = [corners[i], corners[(i + 1) % 4], corners[(i + 2) % 4]];
  return Math.sign((b[0] - a[0]) * (c[1] - b[1]) - (b[1] - a[1]) * (c[0] - b[0]));
}

function alike(a: Corners, b: Corners): boolean {
  const reach = DISTINCT * distance(a[0], a[2]);
  return a.every((corner) => b.some((other) => distance(corner, other) < reach));
}

/** The likeliest distinct outlines in the photo's pixels, best first. */
export function findOutlines(edges: Edges, most: number): Outline[] {
  const kept: Quad[] = [];
  for (const quad of findQuads(edges).sort((a, b) => b.score - a.score)) {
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

export function findCardOutlines(photo: Layers): Outline[] {
  return findOutlines(brightnessEdges(photo), MOST_OUTLINES);
}
