import type { Edges } from './edges';

/** The points where `x·normalX + y·normalY = offset`, in the edge map's pixels. */
export interface EdgeLine {
  normalX: number;
  normalY: number;
  offset: number;
  start: number;
  /** The running total of edge evidence along the line from `start`; see `supportBetween`. */
  support: Float32Array;
}

/** A line, and the places along it between which its own pixels lie. */
export interface Segment extends EdgeLine {
  from: number;
  to: number;
}

/** Sums over a run of edge pixels, from which its best line follows. */
class Run {
  count = 0;
  weight = 0;
  x = 0;
  y = 0;
  xx = 0;
  xy = 0;
  yy = 0;
  normalX = 0;
  normalY = 0;
  offset = 0;

  addPixel(x: number, y: number): void {
    this.count++;
    this.x += x;
    this.y += y;
    this.xx += x * x;
    this.xy += x * y;
    this.yy += y * y;
  }

  absorb(other: Run): void {
    this.count += other.count;
    this.weight += other.weight;
    this.x += other.x;
    this.y += other.y;
    this.xx += other.xx;
    this.xy += other.xy;
    this.yy += other.yy;
    this.fit();
  }

  fit(): void {
    const { count, x, y } = this;
    const angle =
      Math.atan2(2 * (this.xy - (x * y) / count), this.xx - this.yy - (x * x - y * y) / count) / 2;
    this.normalX = -Math.sin(angle);
    this.normalY = Math.cos(angle);
    this.offset = (this.normalX * x + this.normalY * y) / count;
  }

  /** Where these pixels begin and end along a line, taking them to be evenly spread. */
  extentAlong({ normalX: a, normalY: b }: Run): [from: number, to: number] {
    const middle = (a * this.y - b * this.x) / this.count;
    const squares = (b * b * this.xx - 2 * a * b * this.xy + a * a * this.yy) / this.count;
    const reach = Math.sqrt(3 * Math.max(0, squares - middle * middle));
    return [middle - reach, middle + reach];
  }

  /** The mean squared distance of these pixels from the other run's line. */
  strayFrom({ normalX: a, normalY: b, offset }: Run): number {
    const squares = a * a * this.xx + 2 * a * b * this.xy + b * b * this.yy;
    return (squares - 2 * offset * (a * this.x + b * this.y)) / this.count + offset * offset;
  }
}

const SHORTEST_RUN = 8;
const SAME_DIRECTION = Math.cos(0.35);
const MOST_RUNS = 250;
/** Between two parts of one segment, as a share of their lengths. */
const WIDEST_GAP = 0.25;
/** How far past each of its ends a segment's support is known, in its own lengths. */
const MEASURED_BEYOND = 1.5;
/** What the photo's own edge counts as evidence, for a card that fills or overflows the frame. */
const FRAME_SUPPORT = 0.4;

/** Groups touching crest pixels that face the same way. */
function traceRuns({ width, strength, normalX, normalY, crests }: Edges): Run[] {
  const open = new Uint8Array(strength.length);
  for (const at of crests) open[at] = 1;
  const around = Int32Array.of(-1, 1, width - 1, width, width + 1, -width - 1, -width, 1 - width);
  const queue = new Int32Array(crests.length);
  const runs: Run[] = [];
  for (const seed of crests) {
    if (!open[seed]) continue;
    open[seed] = 0;
    queue[0] = seed;
    let length = 1;
    let sumX = normalX[seed];
    let sumY = normalY[seed];
    for (let next = 0; next < length; next++) {
      const least = SAME_DIRECTION * Math.sqrt(sumX * sumX + sumY * sumY);
      const [faceX, faceY] = [sumX, sumY];
      for (let side = 0; side < 8; side++) {
        const at = queue[next] + around[side];
        if (!open[at] || normalX[at] * faceX + normalY[at] * faceY < least) continue;
        open[at] = 0;
        queue[length++] = at;
        sumX += normalX[at];
        sumY += normalY[at];
      }
    }
    if (length < SHORTEST_RUN) continue;
    const run = new Run();
    for (let i = 0; i < length; i++) {
      run.addPixel((queue[i] % width) + 0.5, Math.floor(queue[i] / width) + 0.5);
      run.weight += strength[queue[i]] / (strength[queue[i]] + 40);
    }
    run.fit();
    if (run.strayFrom(run) < 1.5) runs.push(run);
  }
  return runs;
}

function areClose(run: Run, host: Run): boolean {
  const [[from, to], [hostFrom, hostTo]] = [run.extentAlong(host), host.extentAlong(host)];
  return Math.max(from - hostTo, hostFrom - to) < WIDEST_GAP * (hostTo - hostFrom + to - from);
}

function joinCollinear(runs: Run[], most: number, onlyClose: boolean): Run[] {
  const joined: Run[] = [];
  for (const run of runs.sort((a, b) => b.count - a.count).slice(0, most)) {
    const host = joined.find(
      (other) =>
        Math.abs(other.normalX * run.normalX + other.normalY * run.normalY) > 0.99 &&
        run.strayFrom(other) < 1.5 &&
        (!onlyClose || areClose(run, other)),
    );
    if (host) host.absorb(run);
    else joined.push(run);
  }
  return joined.sort((a, b) => b.weight - a.weight);
}

function lineWith(
  { width, height }: Edges,
  { normalX, normalY, offset }: Omit<EdgeLine, 'start' | 'support'>,
  evidenceAt: (at: number) => number,
  [first, last] = [-Infinity, Infinity],
): EdgeLine {
  const reach = Math.ceil(Math.hypot(width, height));
  const start = Math.max(Math.floor(first), -reach);
  const support = new Float32Array(Math.min(Math.ceil(last), reach) - start + 1);
  for (let i = 1; i < support.length; i++) {
    const x = offset * normalX - (i + start) * normalY;
    const y = offset * normalY + (i + start) * normalX;
    const inside = x >= 0 && y >= 0 && x <= width && y <= height;
    support[i] = support[i - 1] + (inside ? evidenceAt((y | 0) * width + (x | 0)) : 0);
  }
  return { normalX, normalY, offset, start, support };
}

function measuredLine(edges: Edges, run: Run, within?: [number, number]): EdgeLine {
  const { width, strength, normalX, normalY } = edges;
  const step = Math.abs(run.normalX) > Math.abs(run.normalY) ? 1 : width;
  const evidenceAt = (centre: number): number => {
    let best = 0;
    if (centre < step || centre + step >= strength.length) return 0;
    for (let at = centre - step; at <= centre + step; at += step) {
      const facing = Math.abs(normalX[at] * run.normalX + normalY[at] * run.normalY);
      if (facing > 0.95 && strength[at] > best) best = strength[at];
    }
    return best / (best + 12);
  };
  return lineWith(edges, run, evidenceAt, within);
}

/** The evidence, at most 1 a pixel, between two places along the line. */
export function supportBetween({ start, support }: EdgeLine, from: number, to: number): number {
  const last = support.length - 1;
  const a = Math.max(0, Math.min(last, (from - start) | 0));
  const b = Math.max(0, Math.min(last, (to - start) | 0));
  return Math.abs(support[b] - support[a]);
}

/** The longest straight edges, and the four sides of the photo. */
export function findLines(edges: Edges, most: number): EdgeLine[] {
  const runs = joinCollinear(traceRuns(edges), MOST_RUNS, false);
  const frame = [
    { normalX: 1, normalY: 0, offset: 0 },
    { normalX: 1, normalY: 0, offset: edges.width },
    { normalX: 0, normalY: 1, offset: 0 },
    { normalX: 0, normalY: 1, offset: edges.height },
  ];
  return [
    ...runs.slice(0, most).map((run) => measuredLine(edges, run)),
    ...frame.map((side) => lineWith(edges, side, () => FRAME_SUPPORT)),
  ];
}

/** The longest straight edges, each kept apart from others far along the same line. */
export function findSegments(edges: Edges, most: number): Segment[] {
  return joinCollinear(traceRuns(edges), 2 * most, true)
    .slice(0, most)
    .map((run) => {
      const [from, to] = run.extentAlong(run);
      const beyond = MEASURED_BEYOND * (to - from);
      const { normalX, normalY, offset, start, support } = measuredLine(edges, run, [
        from - beyond,
        to + beyond,
      ]);
      return { normalX, normalY, offset, start, support, from, to };
    });
}
