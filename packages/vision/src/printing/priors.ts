import type { Printing } from '../types';
import { Contest, type Listed } from './contest';
import { hasSameNumber, shareImprint } from './imprint';
import { framesApart, layoutOf } from './layouts';
import { rarityOf } from './rarity';

/** The catalog may lack the printing and hold only another one with the same artwork. */
const UNLISTED = 0.015;
/** A namesake whose picture looked like another artwork. Only its number can speak for it. */
const OTHER_PICTURE = 3e-4;
/** Namesakes without a picture, all together, against the pictured printing. */
const UNPICTURED = { least: 0.75, perSameArtwork: 8 };
/** One with the pictured printing's own number. */
const SAME_NUMBER = 0.9;
/** For each change of frame between a namesake and a picture whose frame the photo shows. */
const OTHER_FRAME = 0.04;
/** In a game where fewer namesakes share an artwork, those that do come out close together. */
const RARELY_REPRINTED = 0.3;
/** A printing listed as an alternate may keep the artwork and change only the frame. */
const ALTERNATE = { frameSeen: 0.02, frameUnclear: 0.5 };
/** Without a matching picture, a printing that has one is the less likely. */
const PICTURE_MISSED = 0.1;

const contender = (printing: Printing, odds: number): Listed => ({
  printing,
  prior: Math.log(odds),
  facts: 0,
  clues: {},
});

/** A row without set or number among namesakes that have them stands for their artwork. */
function withoutStandIns(printings: Printing[]): Printing[] {
  const real = printings.filter(({ setCode, setName, number }) => setCode || setName || number);
  return real.length > 0 ? real : printings;
}

function yearsApart({ releaseDate: a }: Printing, { releaseDate: b }: Printing): number {
  return a && b ? Math.abs(Date.parse(a) - Date.parse(b)) / (365 * 864e5) : 0;
}

/** From 0 to 1: how far an unpictured printing could look like a pictured one. */
function resemblance(printing: Printing, pictured: Printing, framed?: Printing): number {
  if (rarityOf(printing).alternate !== rarityOf(pictured).alternate)
    return framed ? ALTERNATE.frameSeen : ALTERNATE.frameUnclear;
  if (hasSameNumber(printing, pictured) && shareImprint(printing, pictured)) return 1;
  const years = yearsApart(printing, pictured);
  if (layoutOf(printing.game).sameArtwork < RARELY_REPRINTED) {
    return OTHER_FRAME ** Math.min(1, framesApart(printing, pictured)) / (1 + years / 2);
  }
  const frames = framed ? Math.min(2, framesApart(printing, framed)) : 0;
  return OTHER_FRAME ** frames / (1 + years / 10);
}

/** The contest among a matched artwork's printings and their namesakes. The photo plainly has `framed`'s frame. */
export function contestOfArtwork(
  relatives: Printing[],
  twins: Printing[],
  framed?: Printing,
): Contest {
  const printings = withoutStandIns(relatives);
  const { sameArtwork } = layoutOf(twins[0].game);
  const commonest = Math.max(...twins.map((twin) => rarityOf(twin).share));
  const unpictured = new Map(
    printings
      .filter(({ pictureIds }) => pictureIds.length === 0)
      .map((each) => [each, Math.max(...twins.map((twin) => resemblance(each, twin, framed)))]),
  );
  // One namesake in the same frame is enough for doubt, and a hundred mostly have other artworks.
  const alike = [...unpictured.values()].reduce((sum, each) => sum + each, 0);
  const together = Math.max(
    UNPICTURED.least,
    Math.min(alike, UNPICTURED.perSameArtwork * sameArtwork) * sameArtwork,
  );
  const each = Math.min(UNPICTURED.least, together / alike);

  // A promo's artwork is seldom also that of a common card with another number.
  const reprinted = each * (sameArtwork < RARELY_REPRINTED ? commonest : 1);

  const listed = printings.map((printing) => {
    const { share } = rarityOf(printing);
    if (twins.includes(printing)) return contender(printing, share);
    const likeness = unpictured.get(printing);
    if (likeness === undefined) return contender(printing, share * OTHER_PICTURE);
    const sameNumber = twins.some((twin) => hasSameNumber(printing, twin));
    return contender(printing, share * likeness * (sameNumber ? SAME_NUMBER : reprinted));
  });
  const total = listed.reduce((sum, { prior }) => sum + Math.exp(prior), 0);
  return new Contest(listed, Math.log(UNLISTED * Math.min(commonest, total)));
}

/** The contest among the printings of a name that was read. */
export function contestOfName(named: Printing[]): Contest {
  const listed = withoutStandIns(named).map((printing) =>
    contender(
      printing,
      rarityOf(printing).share * (printing.pictureIds.length > 0 ? PICTURE_MISSED : 1),
    ),
  );
  const total = listed.reduce((sum, { prior }) => sum + Math.exp(prior), 0);
  return new Contest(listed, Math.log(0.1 * Math.max(1, total)));
}
