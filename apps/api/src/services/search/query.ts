import { GAME_NAMES } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';

/** Words that must stand together: one word, a run of Japanese, or a code such as OP01-001. */
export interface Phrase {
  words: string[];
  /** For a single word: what may have been meant instead, with the typos that each assumes. */
  respellings?: Map<string, number>;
}

export interface Query {
  phrases: Phrase[];
  /** The "/167" of 44/167. Many catalogs leave it out, so it ranks cards and excludes none. */
  total?: string;
}

export const isDigits = (word: string): boolean => /^\d/.test(word);
const isCharacter = (word: string): boolean => word >= '\u3041';

function phrasesOf(words: string[]): Phrase[] {
  const hasDigits = words.some(isDigits);
  const belongTogether = (a: string, b: string): boolean =>
    isCharacter(a) === isCharacter(b) && (isCharacter(a) || hasDigits);
  const phrases: Phrase[] = [];
  words.forEach((word, at) => {
    const previous = words[at - 1];
    if (previous && belongTogether(previous, word)) phrases.at(-1)?.words.push(word);
    else phrases.push({ words: [word] });
  });
  return phrases;
}

/** Takes apart what `search_words` gives: the words of each line, and the set totals. */
export function readWords(searchText: string): { lines: string[][]; totals: string[] } {
  const lines: string[][] = [[]];
  const totals: string[] = [];
  for (const word of searchText.split(' ')) {
    if (word === '\n') lines.push([]);
    else if (word.startsWith('/')) totals.push(word);
    else if (word) lines.at(-1)?.push(word);
  }
  return { lines, totals };
}

/** Words that the marketplace shortens or that people spell out. */
const SYNONYMS = new Map([
  ['mega', 'm'],
  ['m', 'mega'],
  ['female', 'f'],
  ['male', 'm'],
  ['level', 'lv'],
]);
/** In typos: a card spelled as typed comes just before one with the synonym. */
const SYNONYM_SLIP = 0.1;

function withSynonym(phrase: Phrase): Phrase {
  const synonym = SYNONYMS.get(phrase.words.join());
  return synonym ? { ...phrase, respellings: new Map([[synonym, SYNONYM_SLIP]]) } : phrase;
}

/** The database spells the query, with the function that spelled the catalog. */
export async function parseQuery(db: Database, typed: string): Promise<Query> {
  const chunks = typed
    .replace(/(?<=\d)\s*\/\s*(?=\d)/g, '/')
    // "OP01-0" is on its way to a number.
    .replace(/(?<=\w)-[a-z]{0,2}0+$/i, '')
    // Collectors' names for the symbols ★ and δ.
    .replace(/(?<=\S\s+)(?:gold\s*(star)|(delta)\s+species)\b/gi, '$1$2')
    .replace(/[\s\p{Cc}]+/gu, '\n');
  const { text } = onlyRow(
    await db.rows<{ text: string }>(sql`SELECT search_words(${chunks}) AS text`),
  );
  const { lines, totals } = readWords(text);
  const phrases = lines.flatMap(phrasesOf);
  return { phrases: phrases.length > 1 ? phrases.map(withSynonym) : phrases, total: totals[0] };
}

const ASIDES = new Set(
  `${Object.entries(GAME_NAMES).flat().join(' ')} mtg tcg card no number japanese english holo
  holofoil foil reverse rainbow cold normal unlimited limited first 1st edition ed rare star delta
  en de fr it es sp pt jp ja kr ko`
    .toLowerCase()
    .split(/\W+/),
);

/** The letters before a Yu-Gi-Oh! card's number, which tell its language. */
const REGIONS = new Set('en de fr it sp pt jp ja kr ae sc tc e g f i s p c k'.split(' '));

/**
 * For a query that found nothing. Drops what is no part of a card's name, set or number ("holo",
 * "Pokémon", the DE of RA03-DE001), and parts a name from a number that it runs into ("eevee-133").
 */
export function loosened(query: Query): Query {
  const phrases = query.phrases.flatMap((phrase) => {
    const [first = '', ...rest] = phrase.words;
    if (ASIDES.has(phrase.words.join(''))) return [];
    const region = phrase.words.length - 2;
    if (
      region > 0 &&
      REGIONS.has(phrase.words[region] ?? '') &&
      isDigits(phrase.words.at(-1) ?? '')
    )
      return { words: phrase.words.toSpliced(region, 1) };
    return /^\D{3}/.test(first) && rest.some(isDigits)
      ? [{ words: [first] }, { words: rest }]
      : phrase;
  });
  return { ...query, phrases };
}

/** For "Front // Back": each face alone, as feeds often name one only. A number typed last goes with both. */
export function facesOf(typed: string): string[] {
  const [, faces = '', code = ''] =
    /^(.*?)((?:\s+\(?[A-Z\d]{3,4}\)?)?\s+\S*\d\S*)?\s*$/s.exec(typed) ?? [];
  const names = faces.split(/\s*\/\/\s*|(?<=\D)\s*\/\s*(?=\D)/).filter(Boolean);
  return names.length > 1 ? names.slice(0, 2).map((name) => name + code) : [];
}
