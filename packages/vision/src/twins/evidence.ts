import { ramp } from '../image/linear';
import type { Mark } from './marks';
import { cutPatch, settle } from './patch';
import type { Place } from './places';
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

/** The twin's marks that the photo shows and the rival lacks, strongest first. */
export function cluesAt(place: Place, { photo, twin, rival }: Comparison): Clue[] {
  const clues: Clue[] = [];
  for (const mark of twin.marks(place)) {
    const seen = photo.sight(mark);
    if (seen.fit <= CHANCE_FIT) continue;
    const counterpart = rival.sight(mark);
    if (seen.fit - counterpart.fit <= QUALITY_GAP) continue;
    const rivalFit = settle(counterpart.patch, photo.ink(place), seen.x, seen.y).fit;
    const lead = seen.fit - Math.max(rivalFit, counterpart.fit) - QUALITY_GAP;
    if (lead > 0) clues.push({ mark, strength: lead * ramp(seen.fit, CHANCE_FIT, CLEAR_FIT) });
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
  const missed = twin.marks(place).filter((mark) => photo.sight(mark).fit < CLEAR_FIT);
  const blankness = missed.map((mark) =>
    ramp(Math.max(inkAt(rival, mark), inkAt(photo, mark)), 0.7, 0.35),
  );
  return Math.max(0, ...blankness);
}
