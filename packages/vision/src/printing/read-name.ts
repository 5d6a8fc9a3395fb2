import type { Pose } from '../image/pose';
import type { Line } from '../reading/line';
import type { CardName, Catalog, RgbImage, SearchScope } from '../types';
import { layoutOf, TOP_NAME } from './layouts';
import { readPlace } from './small-print';

/** Where a card may lie, and the game whose frame it seems to have. */
export interface CardGuess {
  pose: Pose;
  game?: string;
}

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

function clearLetters({ glyphs }: Line): number {
  return glyphs.filter(({ char, chance }) => chance > 0.6 && /[a-z]/.test(char)).length;
}

/** Keys of Flesh and Blood names end in the pitch colour, which the card does not print. */
function asPrinted({ game, namesakeKey }: CardName): string {
  return game === 'flesh-and-blood' ? namesakeKey.replace(/(red|yellow|blue)$/, '') : namesakeKey;
}

/** The catalog's names that the lines may hold, likeliest first. A slab's label says much besides. */
export async function namesIn(
  lines: Line[],
  catalog: Catalog,
  scope: SearchScope,
  { game, label }: { game?: string; label?: boolean },
): Promise<NameRead[]> {
  const wordy = lines.filter((line) => clearLetters(line) >= 3);
  if (wordy.length === 0) return [];
  const names = await catalog.namesLike(
    wordy.map(({ text }) => text),
    scope,
  );
  return names
    .map((name) => {
      const text = asPrinted(name);
      const fits = wordy.map((line) => {
        const leftOver = label ? 0 : Math.max(0, clearLetters(line) - text.length - LETTERS_BESIDE);
        return line.support(text) - LETTER_LEFT_OVER * leftOver;
      });
      return {
        name,
        logOdds: Math.max(...fits) - NAMES - (game && name.game !== game ? OTHER_GAME : 0),
      };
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
  const places = new Set([...(expected ? layoutOf(expected).names : []), TOP_NAME]);
  const lines = [...places].flatMap((place) => readPlace(image, pose, place));
  return namesIn(lines, catalog, scope, { game: expected });
}
