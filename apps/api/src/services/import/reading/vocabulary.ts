import { CONDITION_NAMES, CONDITIONS, type Condition } from '@tcscan/contracts/cards';
import { GAME_NAMES, GAMES, type Game } from '@tcscan/contracts/games';
import { textKeyOf } from '../../catalog/keys';
import { BadRow } from '../report';

/** Each game's category id at TCGplayer, then the names that its exports use for the product line. */
const MARKETPLACE: Record<Game, [number, ...string[]]> = {
  magic: [1],
  yugioh: [2],
  pokemon: [3],
  universus: [25],
  'dragon-ball-masters': [27, 'Dragon Ball Super CCG'],
  'flesh-and-blood': [62, 'Flesh & Blood TCG', 'Flesh and Blood TCG'],
  digimon: [63],
  'one-piece': [68],
  lorcana: [71, 'Lorcana TCG'],
  'grand-archive': [74, 'Grand Archive TCG'],
  sorcery: [77],
  'star-wars-unlimited': [79],
  'dragon-ball-fusion-world': [80],
  'union-arena': [81],
  'pokemon-japan': [85],
  gundam: [86],
  hololive: [87, 'hololive OFFICIAL CARD GAME'],
  riftbound: [89, 'Riftbound League of Legends Trading Card Game'],
};

export const categoryOf = (game: Game): number => MARKETPLACE[game][0];

const GAME_OF_CATEGORY = new Map(GAMES.map((game) => [categoryOf(game), game]));
export const gameOfCategory = (categoryId: number): Game | undefined =>
  GAME_OF_CATEGORY.get(categoryId);

function byName<Value>(
  values: readonly Value[],
  namesOf: (value: Value) => (string | number | undefined)[],
): (name: string) => Value | undefined {
  const known = new Map(
    values.flatMap((value) => namesOf(value).map((name) => [textKeyOf(`${name}`), value])),
  );
  return (name) => known.get(textKeyOf(name));
}

export const gameNamed = byName(GAMES, (game) => [
  game,
  GAME_NAMES[game],
  ...MARKETPLACE[game].slice(1),
]);

export const conditionNamed = byName<Condition>(CONDITIONS, (code) => [
  code,
  CONDITION_NAMES[code],
]);

const OTHER_SPELLINGS: Record<string, string[] | undefined> = {
  ja: ['jp'],
  ko: ['kr'],
  zh: ['zh-Hans', 'zh-CN', 'zhs', 'Chinese (S)', 'Simplified Chinese'],
  'zh-Hant': ['zh-TW', 'zht', 'Chinese (T)', 'Traditional Chinese'],
};
const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
const commonLanguage = byName(
  ['en', 'ja', 'ko', 'zh', 'zh-Hant', 'de', 'fr', 'it', 'es', 'pt', 'ru', 'nl', 'pl', 'th', 'id'],
  (code) => [code, languageNames.of(code), ...(OTHER_SPELLINGS[code] ?? [])],
);

export const nameOfLanguage = (code: string): string => languageNames.of(code) ?? code;

export function parseLanguage(text: string): string {
  const code = /^([a-z]{2,3})([-_][a-z]{2})?$/.exec(text.toLowerCase())?.[1];
  const language = commonLanguage(text) ?? (code && languageNames.of(code) && code);
  if (!language) throw new BadRow(`"${text}" is not a language. Use a code such as en or ja.`);
  return language;
}
