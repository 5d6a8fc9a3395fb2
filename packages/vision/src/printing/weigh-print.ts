import { ramp } from '../image/linear';
import { type Pose, sizeOf } from '../image/pose';
import type { RgbImage } from '../types';
import type { Contest } from './contest';
import { imprintOf, shareImprint } from './imprint';
import { layoutOf, showsNumber, type TextPlace, usesPlace } from './layouts';
import { readAgain, readPlace, type Retry } from './read-place';
import { SmallPrint } from './small-print';

/** Printings with another number have so little chance left that nothing more need be read. */
const SETTLED = 0.04;
/** In nats: the leader's number is there, rather than the least bad guess. */
export const NUMBER_FOUND = 6;
/** In the photo's pixels. The reader never trained on the smallest print, and is too sure of it. */
const CAP_HEIGHT = { least: 2.5, worthRetrying: 4.5, trusted: 5 };
/** Set aside before any reading: misreading a digit is likelier than a printing that we lack. */
const MISREAD_DIGIT = 3;
/** In nats: by how much a clear reading may fit better than a number that has no picture behind it. */
const MOST_DISPUTE = 1.2;
const RETRIES: Retry[] = [
  { margin: -0.1, stretch: 1.15 },
  { margin: 0.08, stretch: 1.25 },
];
const RIVALLED = { mostDoubt: 0.2, ceiling: 0.55 };

export function isNumberFound({ leader, unlisted }: Contest): boolean {
  const { number = 0, setCode = 0 } = leader.clues;
  return number + setCode >= NUMBER_FOUND && !unlisted.clues.otherNumber;
}

/** Without its artwork, a card may be a new one with a like name, and a number one digit away. */
export function isNumberUndisputed(contest: Contest, print: SmallPrint): boolean {
  return isNumberFound(contest) && print.clashWith(contest.leader.printing) < MOST_DISPUTE;
}

/** The chance that the card has another number than the leader's. */
function doubtOfNumber(contest: Contest): number {
  const standings = contest.standings();
  const leader = standings[0].contender.printing;
  return standings.reduce(
    (left, { contender, chance }) => left - (shareImprint(contender.printing, leader) ? chance : 0),
    1,
  );
}

/** Only a wide lead rules out another number: faint clues all err together on a soft photo. */
export function printCeiling(contest: Contest): number {
  const { printing } = contest.leader;
  const rivals = contest
    .standings()
    .filter(({ contender }) => !shareImprint(contender.printing, printing));
  return rivals.reduce((sum, { chance }) => sum + chance, 0) <= RIVALLED.mostDoubt
    ? 1
    : RIVALLED.ceiling;
}

function score(contest: Contest, print: SmallPrint, capPixels: number): void {
  const trust = ramp(capPixels, CAP_HEIGHT.least, CAP_HEIGHT.trusted);
  for (const { printing, clues } of contest.listed) {
    const { number, setCode } = print.evidenceFor(printing);
    Object.assign(clues, { number: trust * number, setCode: trust * setCode });
  }
  // What is printed alike says nothing between two printings, however much the catalog knows of each.
  for (const namesakes of Map.groupBy(
    contest.listed,
    (each) => imprintOf(each.printing).number,
  ).values()) {
    const read = namesakes.map(({ printing, clues }) => ({ printing, ...clues }));
    for (const { printing, clues } of namesakes) {
      for (const { number = 0, setCode = 0 } of read.filter((other) =>
        shareImprint(printing, other.printing),
      )) {
        Object.assign(clues, {
          number: Math.max(number, clues.number ?? 0),
          setCode: Math.max(setCode, clues.setCode ?? 0),
        });
      }
    }
  }
  const { printing, clues } = contest.leader;
  const clash = trust * print.clashWith(printing) - MISREAD_DIGIT;
  contest.unlisted.clues = clash > 0 ? { ...clues, otherNumber: clash } : {};
}

/** Reads where the contenders have their numbers, likeliest place first, until a number is found. */
export function weighPrint(contest: Contest, image: RgbImage, pose: Pose): SmallPrint {
  const print = new SmallPrint();
  const numbered = contest.standings().filter(({ contender }) => showsNumber(contender.printing));
  const chanceAt = (place: TextPlace): number =>
    numbered.reduce(
      (sum, { contender, chance }) => sum + (usesPlace(contender.printing, place) ? chance : 0),
      0,
    );
  const [, cardHeight] = sizeOf(pose);
  const places = layoutOf(contest.leader.printing.game)
    .numbers.map((place) => ({
      place,
      chance: chanceAt(place),
      pixels: place.capHeight * cardHeight,
    }))
    .filter(({ chance, pixels }) => chance > 0 && pixels >= CAP_HEIGHT.least)
    .sort((a, b) => b.chance - a.chance);
  const isFound = (): boolean => (contest.leader.clues.number ?? 0) >= NUMBER_FOUND;

  for (const { place, chance, pixels } of places) {
    if (chance < SETTLED && pixels < CAP_HEIGHT.worthRetrying) break;
    print.add(readPlace(image, pose, place));
    score(contest, print, places[0].pixels);
    if (isFound() || print.showsTotal()) break;
  }

  // Type differs in size and width within a game, and the line finder is a little off on foil.
  const [best] = print.lines.toSorted((a, b) => digitsIn(b.text) - digitsIn(a.text));
  if (
    !best ||
    digitsIn(best.text) < 2 ||
    ((best.box.bottom - best.box.top) / 2) * cardHeight < CAP_HEIGHT.worthRetrying
  )
    return print;
  for (const retry of RETRIES) {
    if (doubtOfNumber(contest) < SETTLED) break;
    print.add([readAgain(image, pose, best, retry)]);
    score(contest, print, places[0].pixels);
  }
  return print;
}

function digitsIn(text: string): number {
  return text.replace(/[^\d/-]/g, '').length;
}
