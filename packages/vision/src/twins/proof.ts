import { imprintSupport, shareImprint, sidesOf } from './duel';
import { type Clue, cluesAt, type Comparison, weigh, worstFit } from './evidence';
import type { Suspect } from './lineup';
import type { Mark } from './marks';
import { sliceFits } from './patch';
import { NUMBER_PLACES, SYMBOL_PLACE, WHOLE_CARD } from './places';
import type { CardView } from './view';

const LEAST_PROOF = 0.3;
/** The most support that the rival may have, as a share of the twin's. */
const MOST_DOUBT = 0.25;
const LEAST_SYMBOL_FIT = 0.72;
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

/** The marks beside a clue, which spell the rest of its number. */
function lineOf({ mark: { place, x, y } }: Clue, twin: CardView): Mark[] {
  const { markWidth, markHeight } = place.grain;
  return twin
    .marks(place)
    .filter(
      (mark) => Math.abs(mark.y - y) < markHeight / 3 && Math.abs(mark.x - x) < markWidth * 0.6,
    );
}

/** Fitting better is not enough, as the card may be a third printing that the catalog lacks. */
function imprintProves(side: Comparison): boolean {
  const { photo, twin } = side;
  const [best] = NUMBER_PLACES.flatMap((place) => cluesAt(place, side)).sort(
    (a, b) => b.strength - a.strength,
  );
  const corners = NUMBER_PLACES.flatMap((place) => twin.marks(place));
  return (
    imprintSupport(side) >= LEAST_PROOF &&
    worstFit(SYMBOL_PLACE, side) >= LEAST_SYMBOL_FIT &&
    (!best || lineOf(best, twin).every((mark) => reaches(photo, mark, READABLE))) &&
    corners.every((mark) => mark.weight < 1 || reaches(photo, mark, UNCONTRADICTED))
  );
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
export function isProven(photo: CardView, twin: Suspect, rival: Suspect): boolean {
  const [forTwin, forRival] = sidesOf(photo, twin, rival);
  if (shareImprint(twin, rival)) return stampProves(forTwin, forRival);
  return imprintProves(forTwin) && imprintSupport(forRival) <= imprintSupport(forTwin) * MOST_DOUBT;
}
