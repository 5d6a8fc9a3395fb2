import type { Query } from './query';
import { mayBeUnfinished } from './ranking';
import type { WordList } from './word-list';

const MOST_LOOKUP_PHRASES = 10;
const LISTED_IN_NO_TIME = 2000;

/** What the index is asked for one phrase. */
export interface Term {
  /** A tsquery over `search_terms`. Words hold no quotes or backslashes, so they need no escaping. */
  text: string;
  /** About how many printings have it; 0 while the word list is not at hand. */
  printings: number;
  /** The index has to list all of them, where for a whole word it can skip ahead. */
  isPrefix: boolean;
}

interface Reach {
  nameOnly?: boolean;
  unfinished?: boolean;
}

export const wholeWord = (word: string, list: WordList): Term => ({
  text: `'${word}'`,
  printings: list.countOf(word),
  isPrefix: false,
});

/** Far more often a word than the start of a longer one. */
const isCommonWord = (word: string, list: WordList): boolean =>
  list.countOf(word) > Math.max(LISTED_IN_NO_TIME, 0.8 * list.countOf(word, true));

export function termsOf(
  { phrases }: Query,
  list: WordList,
  { nameOnly, unfinished }: Reach,
): Term[] {
  const quoted = (word: string): string => `'${nameOnly ? '^' : ''}${word}'`;
  return phrases.slice(0, MOST_LOOKUP_PHRASES).map(({ words, respellings }, at) => {
    if (words.length > 1) {
      const printings = Math.min(...words.map((word) => list.countOf(word)));
      return { text: [...new Set(words)].map(quoted).join(' & '), printings, isPrefix: false };
    }
    const [word = ''] = words;
    const others = [...(respellings?.keys() ?? [])];
    // A lone letter begins too many words to look up, unless it is the one being typed.
    const worthExpanding = word.length > 1 || at === phrases.length - 1;
    // The closest matches have a common word as it was typed, unless the typing stopped in it.
    const isFinished = nameOnly && at < phrases.length - 1 && isCommonWord(word, list);
    const isPrefix = !!unfinished && worthExpanding && mayBeUnfinished(words) && !isFinished;
    return {
      text: `(${[quoted(word) + (isPrefix ? ':*' : ''), ...others.map(quoted)].join(' | ')})`,
      printings: others.reduce(
        (sum, other) => sum + list.countOf(other),
        list.countOf(word, isPrefix),
      ),
      isPrefix,
    };
  });
}

export function strictestFirst(query: Query, list: WordList): Term[][] {
  const whole = termsOf(query, list, {});
  return [
    ...(query.total ? [[...whole, wholeWord(query.total, list)]] : []),
    termsOf(query, list, { nameOnly: true }),
    termsOf(query, list, { nameOnly: true, unfinished: true }),
    whole,
  ];
}

/** How many of a catalog's printings would have all the terms, were words independent. */
export const expectedHits = (terms: Term[], catalogSize: number): number =>
  terms.reduce(
    (hits, { printings }) => hits * Math.min(printings / catalogSize, 1) || 0,
    catalogSize,
  );

/** Reading and ranking a printing takes as long as the index takes to list this many. */
const LISTED_PER_HIT = 60;

/** Without the common prefixes, where ranking all printings of a rarer term is quicker than listing theirs. */
export function withoutCommon(terms: Term[], mostHits: number): Term[] {
  const rarest = Math.min(...terms.map(({ printings }) => printings));
  if (rarest >= mostHits) return terms;
  const most = Math.max(rarest * LISTED_PER_HIT, LISTED_IN_NO_TIME);
  return terms.filter(({ printings, isPrefix }) => !isPrefix || printings <= most);
}
