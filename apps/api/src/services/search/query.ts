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

const TOTAL = /\/\d+/g;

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

/** Takes apart what `search_words` gives: the words of each line, and the set total. */
export function readWords(searchText: string): { lines: string[][]; total?: string } {
  const totals = searchText.match(TOTAL);
  const lines = (totals ? searchText.replace(TOTAL, '') : searchText).split('\n');
  return { lines: lines.map((line) => line.match(/[^ ]+/g) ?? []), total: totals?.[0] };
}

/** The database spells the query, with the function that spelled the catalog. */
export async function parseQuery(db: Database, typed: string): Promise<Query> {
  const chunks = typed
    .replace(/(?<=\d)\s*\/\s*(?=\d)/g, '/')
    // "OP01-0" is on its way to a number.
    .replace(/(?<=\w)-[a-z]{0,2}0+$/i, '')
    .replace(/[\s\p{Cc}]+/gu, '\n');
  const { text } = onlyRow(
    await db.rows<{ text: string }>(sql`SELECT search_words(${chunks}) AS text`),
  );
  const { lines, total } = readWords(text);
  return { phrases: lines.flatMap(phrasesOf), total };
}

const ASIDES = new Set(
  `${Object.entries(GAME_NAMES).flat().join(' ')} mtg tcg card no number japanese english holo
  holofoil foil reverse rainbow cold normal unlimited limited first 1st edition ed rare`
    .toLowerCase()
    .split(/\W+/),
);

/**
 * For a query that found nothing. Drops what is no part of a card's name, set or number ("holo",
 * "Pokémon"), and parts a name from a number that it runs into ("eevee-133").
 */
export function loosened(query: Query): Query {
  const phrases = query.phrases.flatMap((phrase) => {
    const [first = '', ...rest] = phrase.words;
    if (ASIDES.has(phrase.words.join(''))) return [];
    return /^\D{3}/.test(first) && rest.some(isDigits)
      ? [{ words: [first] }, { words: rest }]
      : phrase;
  });
  return { ...query, phrases };
}
