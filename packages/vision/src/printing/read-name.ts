import { findLines } from '../reading/find-lines';
import type { TextLine } from '../reading/line';
import { readLine } from '../reading/read-line';
import type { CardName, Catalog, RgbImage, SearchScope } from '../types';
import type { CardGuess } from './card-guesses';
import { type Layout, layoutOf, TOP_NAME } from './layouts';
import { readPlace } from './read-place';

export interface NameRead {
  name: CardName;
  /** The log odds that the card has this name, against one that the catalog lacks. */
  logOdds: number;
}

/** Any of tens of thousands of names might fit a line by chance. */
const NAMES = Math.log(30_000);
/** For each clear letter that the name leaves over: it may be part of a longer name. */
const LETTER_LEFT_OVER = 1;
/** Cards print a stage, a cost or hit points on the name's line. */
const LETTERS_BESIDE = 3;
const OTHER_GAME = 2;
const LEAST_LOG_ODDS = -6;

function clearLetters({ glyphs }: TextLine): number {
  return glyphs.filter(({ char, chance }) => chance > 0.6 && /[a-z]/.test(char)).length;
}

const isWordy = (line: TextLine): boolean => clearLetters(line) >= 3;

/** Keys of Flesh and Blood names end in the pitch colour, which the card does not print. */
function asPrinted({ game, namesakeKey }: CardName): string {
  return game === 'flesh-and-blood' ? namesakeKey.replace(/(red|yellow|blue)$/, '') : namesakeKey;
}

/** A line that may hold a name, and the line under it on which the name may run on. */
interface NameLines {
  line: TextLine;
  subtitle?: TextLine;
  /** False on a slab's label, which says much besides. */
  alone: boolean;
}

function fitOf(name: string, { line, subtitle, alone }: NameLines): number {
  const onLine = (part: string): number =>
    line.support(part) -
    (alone ? LETTER_LEFT_OVER * Math.max(0, clearLetters(line) - part.length - LETTERS_BESIDE) : 0);
  let best = onLine(name);
  for (let end = 3; subtitle && end <= name.length - 3; end++) {
    best = Math.max(best, onLine(name.slice(0, end)) + subtitle.support(name.slice(end)));
  }
  return best;
}

/** The catalog's names that the lines may hold, likeliest first. */
async function namesIn(
  read: NameLines[],
  catalog: Catalog,
  scope: SearchScope,
  game?: string,
): Promise<NameRead[]> {
  if (read.length === 0) return [];
  const texts = read.flatMap(({ line, subtitle }) =>
    subtitle ? [line.text, line.text + subtitle.text] : line.text,
  );
  return (await catalog.namesLike(texts, scope))
    .map((name) => {
      const fit = Math.max(...read.map((lines) => fitOf(asPrinted(name), lines)));
      return { name, logOdds: fit - NAMES - (game && name.game !== game ? OTHER_GAME : 0) };
    })
    .filter(({ logOdds }) => logOdds >= LEAST_LOG_ODDS)
    .sort((a, b) => b.logOdds - a.logOdds);
}

export function readName(
  image: RgbImage,
  { pose, game }: CardGuess,
  catalog: Catalog,
  scope: SearchScope,
): Promise<NameRead[]> {
  const expected = scope.game ?? game;
  const { names = [], subtitleHeight: capHeight }: Partial<Layout> = expected
    ? layoutOf(expected)
    : {};
  const places = names.some(({ bottom }) => bottom < 0.2) ? names : [...names, TOP_NAME];
  const lines = places.flatMap((place) => readPlace(image, pose, place)).filter(isWordy);
  const under = ({ box }: TextLine): TextLine | undefined => {
    if (!capHeight) return undefined;
    const top = box.bottom - capHeight / 2;
    const [below] = findLines(
      image,
      pose,
      { ...box, top, bottom: top + 2.5 * capHeight },
      capHeight,
    );
    return below && readLine(image, pose, below);
  };
  return namesIn(
    lines.map((line) => ({ line, subtitle: under(line), alone: true })),
    catalog,
    scope,
    expected,
  );
}

export function namesOnLabel(
  label: TextLine[],
  catalog: Catalog,
  scope: SearchScope,
): Promise<NameRead[]> {
  return namesIn(
    label.filter(isWordy).map((line) => ({ line, alone: false })),
    catalog,
    scope,
  );
}
