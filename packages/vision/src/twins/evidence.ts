import { ramp } from '../image/linear';
import type { Mark } from './marks';
import { cutPatch, type Patch, settle, type PatchMatch, sliceFits } from './patch';
import { NUMBER_PLACES, type Place } from './places';
import type { CardView } from './view';

/** One twin's case against one rival. */
export interface Comparison {
  photo: CardView;
  twin: CardView;
  rival: CardView;
}

export interface Clue {
  mark: Mark;
  /** How much more the photo looks like the mark than like the rival at that spot. */
  strength: number;
}

/** Chance alone reaches the first fit somewhere within a mark's reach, and hardly the second. */
const CHANCE_FIT = 0.55;
const CLEAR_FIT = 0.8;
/** Two pictures of the same mark differ by this much through print and scan quality. */
const QUALITY_GAP = 0.12;
/** A rival that fits a mark this well has it too. Digits that differ can fit as well. */
const SHARED_FIT = 0.8;
/** Two digits. Slices are noisier than whole marks, so they must differ by more. */
const SLICE_WIDTH = 10;
const SLICE_GAP = 0.2;

/**
 * The lead in the one slice where it is largest, less any slice that speaks for the rival.
 * Numbers may differ in a single digit, which hardly shows in the mark as a whole.
 */
function sliceLead(
  mark: Mark,
  seen: PatchMatch,
  counterpart: Patch,
  rivalSeen: PatchMatch,
): number {
  const twinFits = sliceFits(mark.patch, seen.patch, SLICE_WIDTH);
  const rivalFits = sliceFits(counterpart, rivalSeen.patch, SLICE_WIDTH);
  const shared = sliceFits(mark.patch, counterpart, SLICE_WIDTH);
  let best = -Infinity;
  let worst = 0;
  twinFits.forEach((fit, at) => {
    best = Math.max(best, Math.min(fit, seen.fit + 0.05) - Math.max(rivalFits[at], shared[at]));
    worst = Math.min(worst, fit - rivalFits[at]);
  });
  return best + worst - SLICE_GAP;
}

/** How much more the photo looks like the mark than like `counterpart`, a piece of the rival. */
function leadOf(mark: Mark, counterpart: PatchMatch, photo: CardView): number {
  const seen = photo.sight(mark);
  const holdsDigits = NUMBER_PLACES.includes(mark.place);
  if (seen.fit - counterpart.fit <= (holdsDigits ? 0 : QUALITY_GAP)) return 0;
  const rivalSeen = settle(counterpart.patch, photo.ink(mark.place), seen.x, seen.y);
  return Math.max(
    seen.fit - Math.max(rivalSeen.fit, counterpart.fit) - QUALITY_GAP,
    holdsDigits ? sliceLead(mark, seen, counterpart.patch, rivalSeen) : 0,
  );
}

/** The twin's marks that the photo shows and the rival lacks, strongest first. */
export function cluesAt(place: Place, { photo, twin, rival }: Comparison): Clue[] {
  const clues: Clue[] = [];
  for (const mark of twin.marks(place)) {
    if (!NUMBER_PLACES.includes(place) && rival.glance(mark) >= SHARED_FIT) continue;
    const seen = photo.sight(mark);
    if (seen.fit <= CHANCE_FIT) continue;
    // The rival gets two chances to explain the match: at that very spot, and anywhere near.
    const onTheSpot = leadOf(mark, settle(mark.patch, rival.ink(place), seen.x, seen.y), photo);
    const lead = onTheSpot && Math.min(onTheSpot, leadOf(mark, rival.sight(mark), photo));
    if (lead <= 0) continue;
    clues.push({ mark, strength: lead * mark.weight * ramp(seen.fit, CHANCE_FIT, CLEAR_FIT) });
  }
  return clues.sort((a, b) => b.strength - a.strength);
}

/** Each further clue counts half, so that a paragraph of text cannot outvote a symbol. */
export function weigh(clues: Clue[]): number {
  return clues.reduce((sum, clue, rank) => sum + clue.strength / 2 ** rank, 0);
}

/** The worst fit in the photo among the marks that set the twin apart from the rival. */
export function worstFit(place: Place, { photo, twin, rival }: Comparison): number {
  const own = twin.marks(place).filter((mark) => rival.sight(mark).fit < CHANCE_FIT);
  return Math.min(1, ...own.map((mark) => photo.sight(mark).fit));
}

/** From 0 to 1: how surely the photo is blank where the twin has a mark and the rival none. */
export function absence(place: Place, { photo, twin, rival }: Comparison): number {
  const inkAt = (view: CardView, { x, y, patch }: Mark): number =>
    cutPatch(view.ink(place), x, y, patch.width, patch.height).contrast / patch.contrast;
  const blankness = twin
    .marks(place)
    .map(
      (mark) =>
        ramp(photo.sight(mark).fit, 0.75, 0.6) *
        ramp(Math.max(inkAt(rival, mark), inkAt(photo, mark)), 0.7, 0.35),
    );
  return Math.max(0, ...blankness);
}
