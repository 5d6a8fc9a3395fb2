import { clamp } from '../image/linear';
import { mean, PER_MM, rowOf, type Side, type Tones, viewOf } from './views';

/** A change of colour that runs beside a side, by its depth into the card. */
export interface Boundary {
  /** At the side's two ends. */
  start: number;
  end: number;
  /** How much deeper the middle lies: cards curl, and lenses bend straight lines. */
  bow: number;
}

interface Scored extends Boundary {
  /** The colour step across it, in levels. */
  strength: number;
}

const CORNER_CLEARANCE = 5 * PER_MM;
const SEGMENT = 3 * PER_MM;
const MOST_SLANT = 0.8 * PER_MM;
const MARGIN = 2 * PER_MM;
/** A step of the second size always counts; down to the first, only when none near is far stronger. */
const FAINT_STEP = 12;
const CLEAR_STEP = 32;
/** A sleeve's seam or a table's grain is a line with the same colour this far to either side. */
const BEYOND_A_LINE = 0.6 * PER_MM;
const NUDGES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
  [-0.6, -0.6, 1],
  [1, 1, 0],
];

/** `along` runs from 0 to 1. */
export function depthAt({ start, end, bow }: Boundary, along: number): number {
  return start + (end - start) * along + 4 * bow * along * (1 - along);
}

/** The mean colours of a side's segments, at each depth. */
class Band {
  private readonly segments: { along: number; colours: number[][] }[];

  constructor(
    tones: Tones,
    side: Side,
    private readonly top: number,
    private readonly rows: number,
  ) {
    const count = Math.floor((side.length - 2 * CORNER_CLEARANCE) / SEGMENT);
    const left = (side.length - count * SEGMENT) / 2;
    const views = tones.channels.map((channel) =>
      viewOf(channel, side, [left, top - 0.5, count * SEGMENT, rows]),
    );
    this.segments = Array.from({ length: count }, (_, index) => ({
      along: (left + (index + 0.5) * SEGMENT) / side.length,
      colours: Array.from({ length: rows }, (_, row) =>
        views.map(
          (view) =>
            rowOf(view, row, index * SEGMENT, (index + 1) * SEGMENT).reduce((a, b) => a + b) /
            SEGMENT,
        ),
      ),
    }));
  }

  /** Scores boundaries by the difference between the colours `reach` to either side of them. */
  scorer(reach: number): (boundary: Boundary) => Scored {
    const inside = (row: number): number => clamp(row, 0, this.rows - 1);
    // Square roots favour a step that runs the whole way over a strong one that runs part of it.
    const roots = this.segments.map(({ colours }) =>
      colours.map((_, row) => {
        const [outer, inner] = [colours[inside(row - reach)], colours[inside(row + reach)]];
        return Math.sqrt(Math.hypot(...inner.map((level, channel) => level - outer[channel])));
      }),
    );
    return (boundary) => {
      const onLine = this.segments.map(({ along }, index) => {
        const row = clamp(depthAt(boundary, along) - this.top, 0, this.rows - 2);
        const above = Math.floor(row);
        return (
          roots[index][above] + (row - above) * (roots[index][above + 1] - roots[index][above])
        );
      });
      return { ...boundary, strength: mean(onLine) ** 2 };
    };
  }
}

const strongest = (candidates: Scored[]): Scored =>
  candidates.reduce((a, b) => (b.strength > a.strength ? b : a));

function bend(straight: Scored, score: (boundary: Boundary) => Scored): Scored {
  let best = straight;
  for (const size of [2, 2, 1, 1, 1, 0.5, 0.5, 0.25]) {
    const { start, end, bow } = best;
    const moves = NUDGES.flatMap(([a, b, c]) =>
      [size, -size].map((by) =>
        score({ start: start + a * by, end: end + b * by, bow: bow + c * by }),
      ),
    );
    best = strongest([best, ...moves]);
  }
  return best;
}

/** The outermost boundary between two depths. */
export function outerBoundary(tones: Tones, side: Side, from: number, to: number): Boundary | null {
  const band = new Band(tones, side, from - MARGIN, to - from + 2 * MARGIN);
  const [sharp, broad] = [band.scorer(1), band.scorer(BEYOND_A_LINE)];
  const slants = Array.from({ length: 2 * MOST_SLANT + 1 }, (_, step) => step - MOST_SLANT);
  const lines = Array.from({ length: to - from + 1 }, (_, step) =>
    strongest(
      slants.map((slant) =>
        sharp({ start: from + step - slant, end: from + step + slant, bow: 0 }),
      ),
    ),
  );
  const least = clamp(0.35 * strongest(lines).strength, FAINT_STEP, CLEAR_STEP);
  const peaks = lines.filter(
    (line, at) => at > 0 && strongest(lines.slice(Math.max(0, at - 2), at + 3)) === line,
  );
  const boundaries = peaks.map((peak) => bend(peak, sharp));
  return boundaries.find((each) => each.strength >= least && broad(each).strength >= least) ?? null;
}
