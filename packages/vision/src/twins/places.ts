import { ramp } from '../image/linear';

/** Part of a card in which to look for marks. Its edges are fractions of the card's size. */
export interface Place {
  left: number;
  right: number;
  top: number;
  bottom: number;
  grain: Grain;
  mostMarks: number;
  /** From 0 to 1: how typical a spot is of what the place is searched for. */
  focus?: (u: number, v: number) => number;
}

/** How closely a place is examined. Sizes are in pixels of a card `cardLength` long. */
export interface Grain {
  cardLength: number;
  markWidth: number;
  markHeight: number;
  /** The least distance between neighbouring marks on a line. */
  spacing: number;
  /** How far a mark may have moved, as it does between print runs and languages. */
  reach: number;
}

const SMALL_PRINT: Grain = {
  cardLength: 672,
  markWidth: 28,
  markHeight: 12,
  spacing: 7,
  reach: 10,
};
const EMBLEM: Grain = { cardLength: 336, markWidth: 16, markHeight: 14, spacing: 8, reach: 6 };

function place(
  [left, right]: [number, number],
  [top, bottom]: [number, number],
  grain: Grain,
  mostMarks: number,
): Place {
  return { left, right, top, bottom, grain, mostMarks };
}

/** At the right, under the artwork. */
export const SYMBOL_PLACE = place([0.84, 0.99], [0.51, 0.625], EMBLEM, 5);

/** The bottom corners. Toward their inner edges lie flavour text and the copyright line. */
export const NUMBER_PLACES: Place[] = [
  {
    ...place([0.76, 0.975], [0.935, 0.988], SMALL_PRINT, 14),
    focus: (u, v) => ramp(u, 0.74, 0.865) * ramp(v, 0.91, 0.955),
  },
  {
    ...place([0.03, 0.3], [0.925, 0.988], SMALL_PRINT, 16),
    focus: (u, v) => ramp(u, 0.52, 0.2) * ramp(v, 0.9, 0.952),
  },
];

/** Where a stamp, a frame or the wording may differ. */
export const WHOLE_CARD = place([0.02, 0.98], [0.02, 0.98], { ...EMBLEM, spacing: 12 }, 140);
