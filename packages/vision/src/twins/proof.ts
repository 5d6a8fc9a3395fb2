import { imprintSupport, shareImprint, sidesOf } from './duel';
import { type Clue, cluesAt, type Comparison, weigh, worstFit } from './evidence';
import type { Suspect } from './lineup';
import type { Mark } from './marks';
import { weakestSlice } from './patch';
import { NUMBER_PLACES, SYMBOL_PLACE, WHOLE_CARD } from './places';
import type { CardView } from './view';

const LEAST_PROOF = 0.3;
const MOST_DOUBT = 0.12;
const LEAST_FIT = 0.72;
const LEAST_GLYPH_FIT = 0.6;
const GLYPH_WIDTH = 8;
/** In pixels of the whole card's grain: about a third of its width. */
const LARGEST_STAMP = 80;

function showsEveryGlyph(photo: CardView, mark: Mark): boolean {
  const { fit, patch } = photo.sight(mark);
  return fit >= LEAST_FIT && weakestSlice(mark.patch, patch, GLYPH_WIDTH) >= LEAST_GLYPH_FIT;
}

/** The marks beside a clue, which spell the rest of its number. */
function lineOf({ mark: { place, x, y } }: Clue, twin: CardView): Mark[] {
  const { markWidth, markHeight } = place.grain;
  return twin
    .marks(place)
    .filter((mark) => Math.abs(mark.y - y) < markHeight / 3 && Math.abs(mark.x - x) <= markWidth);
}

/** Fitting better is not enough, as the card may be a third printing that the catalog lacks. */
function imprintProves(side: Comparison): boolean {
  if (worstFit(SYMBOL_PLACE, side) < LEAST_FIT) return false;
  const numberClues = NUMBER_PLACES.flatMap((place) => cluesAt(place, side).slice(0, 1));
  if (
    numberClues.length === 0 &&
    NUMBER_PLACES.some((place) => worstFit(place, side) < LEAST_FIT)
  ) {
    return false;
  }
  return (
    imprintSupport(side) >= LEAST_PROOF &&
    numberClues.every((clue) =>
      lineOf(clue, side.twin).every((mark) => showsEveryGlyph(side.photo, mark)),
    )
  );
}

/** Foil and wording differ all over the card, and light can hide or fake foil. A stamp is compact. */
function stampProves(side: Comparison, otherSide: Comparison): boolean {
  const clues = cluesAt(WHOLE_CARD, side);
  if (weigh(clues) < 0.5 || weigh(cluesAt(WHOLE_CARD, otherSide)) > MOST_DOUBT) return false;
  const [{ mark: centre }] = clues;
  return (
    worstFit(WHOLE_CARD, side) >= LEAST_FIT &&
    clues.every(({ mark }) => Math.hypot(mark.x - centre.x, mark.y - centre.y) <= LARGEST_STAMP)
  );
}

/** Whether the photo shows a number, symbol or stamp that is the twin's and not the rival's. */
export function isProven(photo: CardView, twin: Suspect, rival: Suspect): boolean {
  const [forTwin, forRival] = sidesOf(photo, twin, rival);
  if (imprintSupport(forRival) > MOST_DOUBT) return false;
  return shareImprint(twin, rival) ? stampProves(forTwin, forRival) : imprintProves(forTwin);
}
