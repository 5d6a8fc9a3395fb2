import { imprintSupport, shareImprint, sidesOf } from './pairwise';
import { type Clue, cluesAt, type Comparison, weigh, worstFit } from './evidence';
import type { AlignedTwin } from './aligned-twins';
import type { Mark } from './marks';
import { sliceFits } from './patch';
import { NUMBER_PLACES, SYMBOL_PLACE, WHOLE_CARD } from './places';
import type { CardView } from './view';

const LEAST_PROOF = 0.3;
/** The most support that the rival may have, as a share of the twin's. */
const MOST_DOUBT = 0.25;
const LEAST_SYMBOL_FIT = 0.72;
const LEAST_CLUE = 0.1;
/** Further in, a line runs on into the copyright notice, which changes between print runs. */
const LEAST_WEIGHT_ON_LINE = 0.75;
const GLYPH_WIDTH = 6;
/** The least fit of a mark, and how far below its fit any one glyph may fall. */
const READABLE = { fit: 0.7, glyphDrop: 0.25 };
const UNCONTRADICTED = { fit: 0.6, glyphDrop: 0.3 };
const LEAST_STAMP_PROOF = 0.5;
/** In pixels of the whole card's grain: about a third of its width. */
const LARGEST_STAMP = 80;

function reaches(photo: CardView, mark: Mark, least: typeof READABLE): boolean {
  const { fit, patch } = photo.sight(mark);
  return (
    fit >= least.fit &&
    Math.min(...sliceFits(mark.patch, patch, GLYPH_WIDTH)) >= fit - least.glyphDrop
  );
}

function sharesLine(mark: Mark, { mark: other }: Clue): boolean {
  return mark.place === other.place && Math.abs(mark.y - other.y) < mark.patch.height / 3;
}

function isBeside(mark: Mark, clue: Clue): boolean {
  return sharesLine(mark, clue) && Math.abs(mark.x - clue.mark.x) < mark.patch.width * 0.6;
}

/**
 * Fitting better is not enough, as the card may be a third printing that the catalog lacks. The
 * best clue must be readable, and nothing may clash on a clue's line or where numbers usually stand.
 */
function imprintProves(side: Comparison): boolean {
  const { photo, twin } = side;
  if (imprintSupport(side) < LEAST_PROOF) return false;
  if (worstFit(SYMBOL_PLACE, side) < LEAST_SYMBOL_FIT) return false;
  const clues = NUMBER_PLACES.flatMap((place) => cluesAt(place, side))
    .filter(({ strength }) => strength >= LEAST_CLUE)
    .sort((a, b) => b.strength - a.strength);
  return NUMBER_PLACES.flatMap((place) => twin.marks(place)).every((mark) => {
    if (clues.length > 0 && isBeside(mark, clues[0])) return reaches(photo, mark, READABLE);
    const matters =
      mark.weight === 1 ||
      (mark.weight >= LEAST_WEIGHT_ON_LINE && clues.some((clue) => sharesLine(mark, clue)));
    return !matters || reaches(photo, mark, UNCONTRADICTED);
  });
}

/** Foil and wording differ all over the card, and light can hide or fake foil. A stamp is compact. */
function stampProves(side: Comparison, otherSide: Comparison): boolean {
  const clues = cluesAt(WHOLE_CARD, side);
  const support = weigh(clues);
  if (support < LEAST_STAMP_PROOF) return false;
  const [{ mark: centre }] = clues;
  return (
    clues.every(({ mark }) => Math.hypot(mark.x - centre.x, mark.y - centre.y) <= LARGEST_STAMP) &&
    weigh(cluesAt(WHOLE_CARD, otherSide)) <= support * MOST_DOUBT &&
    worstFit(WHOLE_CARD, side) >= LEAST_SYMBOL_FIT
  );
}

/** Whether the photo shows a number, symbol or stamp that is the twin's and not the rival's. */
export function isProven(photo: CardView, twin: AlignedTwin, rival: AlignedTwin): boolean {
  const [forTwin, forRival] = sidesOf(photo, twin, rival);
  if (shareImprint(twin, rival)) return stampProves(forTwin, forRival);
  return imprintProves(forTwin) && imprintSupport(forRival) <= imprintSupport(forTwin) * MOST_DOUBT;
}
