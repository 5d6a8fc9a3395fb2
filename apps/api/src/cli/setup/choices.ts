import { GAME_NAMES, GAMES, type Game } from '@tcscan/contracts/games';
import { Refusal } from '../../errors';
import { textKeyOf } from '../../services/catalog/keys';
import type { Group } from '../../services/import/formats/feed-groups';
import { withoutSeriesCode } from '../../services/import/matching/set-names';
import { gameNamed } from '../../services/import/reading/vocabulary';

export const ALL = 'all';

export const listIn = (answer: string): string[] =>
  answer
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

const isAll = (answer: string): boolean => answer.toLowerCase() === ALL;

export function gamesIn(answer: string, offered: Game[] = GAMES): Game[] {
  if (isAll(answer)) return offered;
  const games = listIn(answer).map((name) => {
    const game = gameNamed(name);
    if (game && offered.includes(game)) return game;
    const fault = game ? `The source has no ${GAME_NAMES[game]}` : `"${name}" is not a game`;
    throw new Refusal('invalid', `${fault}. Choose from: ${offered.join(', ')}.`);
  });
  return [...new Set(games)];
}

export const describeSet = ({ id, code, name, game }: Group): string =>
  `${id}  ${name}${code && ` (${code})`}, ${GAME_NAMES[game]}`;

/** The sets that an answer names by id, name or code. Empty for all of them. */
export function setsIn(answer: string, offered: Group[]): Group[] {
  if (isAll(answer)) return [];
  const sets = listIn(answer).map((typed) => {
    const key = textKeyOf(typed);
    const [only, ...others] =
      [
        offered.filter(({ id, game }) => `${id}` === typed || `${game}:${id}` === typed),
        offered.filter(({ name }) => [name, withoutSeriesCode(name)].map(textKeyOf).includes(key)),
        offered.filter(({ code }) => textKeyOf(code) === key),
      ].find(({ length }) => length > 0) ?? [];
    if (only && others.length === 0) return only;
    const near = only
      ? [only, ...others]
      : offered.filter(({ name }) => textKeyOf(name).includes(key));
    const advice = near.length > 0 ? ' Name one of these by its number:' : '';
    const lines = near.map((set) => `\n  ${describeSet(set)}`).join('');
    throw new Refusal(
      'invalid',
      `"${typed}" names ${only ? 'several sets' : 'no set'}.${advice}${lines}`,
    );
  });
  return [...new Set(sets)];
}
