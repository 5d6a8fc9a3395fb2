import { distance } from 'fastest-levenshtein';

const RESPELLINGS_PER_WORD = 12;
/** "zard" for "charizard" counts as less than a typo. */
const INSIDE_WORD = 0.75;

export const isRespellable = (word: string): boolean => /^\p{L}{3,}$/u.test(word);
const typosAllowedIn = (word: string): number => (word.length < 6 ? 1 : word.length < 10 ? 2 : 3);
const sortedLetters = (word: string): string => [...word].sort().join('');

/** A bit for each letter that the word's start has. */
function lettersOf(word: string, length = word.length): number {
  let bits = 0;
  for (let at = 0; at < length; at++) bits |= 1 << (word.charCodeAt(at) % 31);
  return bits;
}

function hasMoreBits(bits: number, than: number): boolean {
  for (let spared = 0; spared < than; spared++) bits &= bits - 1;
  return bits !== 0;
}

/** Returns a function that counts the typos between `typed` and a word, exactly up to `allowed`. */
function typoCounter(typed: string, allowed: number): (word: string) => number {
  const [letters, sorted] = [lettersOf(typed), sortedLetters(typed)];
  // Each letter that only one of the two has is a typo, which rules out most words cheaply.
  const editsTo = (word: string, length: number, most: number): number => {
    const held = lettersOf(word, length);
    if (hasMoreBits(letters & ~held, most) || hasMoreBits(held & ~letters, most)) return Infinity;
    return distance(typed, word.slice(0, length));
  };
  return (word) => {
    if (typed.length >= 4 && word.includes(typed)) return INSIDE_WORD;
    const extra = word.length - typed.length;
    const edits = extra > allowed ? Infinity : editsTo(word, word.length, allowed);
    // Two swapped letters are one slip.
    if (edits === 2 && extra === 0 && sorted === sortedLetters(word)) return 1;
    // A word can be mistyped before it is finished.
    const unfinished = typed.length >= 5 && extra > 0;
    return unfinished ? Math.min(edits, editsTo(word, typed.length, allowed) + 0.5) : edits;
  };
}

/** A word list as it is stored. */
export interface Words {
  /** In order, with spaces between. */
  words: string;
  counts: number[];
}

export function sortWords(counts: Map<string, number>): Words {
  const words = [...counts.keys()].sort();
  return { words: words.join(' '), counts: words.map((word) => counts.get(word) ?? 0) };
}

/** Distinct words, and how often each occurs. */
export class WordList {
  private readonly words: string[];
  /** Element n is the sum of the counts of the words before word n. */
  private readonly totals: Uint32Array;
  /** 0 for a number or a lone character, which nothing is respelled to. */
  private readonly letters: Int32Array;

  constructor({ words, counts }: Words = { words: '', counts: [] }) {
    this.words = words ? words.split(' ') : [];
    this.totals = new Uint32Array(counts.length + 1);
    counts.forEach((count, at) => (this.totals[at + 1] = (this.totals[at] ?? 0) + count));
    this.letters = Int32Array.from(this.words, (word) =>
      isRespellable(word) ? lettersOf(word) : 0,
    );
  }

  get counts(): Map<string, number> {
    return new Map(this.words.map((word, at) => [word, this.between(at, at + 1)]));
  }

  /** How often the word occurs or, if it is unfinished, all that start with it. */
  countOf(word: string, unfinished = false): number {
    return this.between(this.placeOf(word), this.placeOf(word + (unfinished ? '\uffff' : '\0')));
  }

  /** What may have been meant, with the typos that each assumes. */
  nearest(typed: string): Map<string, number> {
    const allowed = typosAllowedIn(typed);
    const [letters, typosTo] = [lettersOf(typed), typoCounter(typed, allowed)];
    const near: [word: string, typos: number][] = [];
    for (let at = 0; at < this.words.length; at++) {
      if (hasMoreBits(letters & ~(this.letters[at] ?? 0), allowed) || !this.letters[at]) continue;
      const word = this.words[at] ?? '';
      if (word.length < typed.length - allowed || word.startsWith(typed)) continue;
      const typos = typosTo(word);
      if (Math.floor(typos) <= allowed) near.push([word, typos]);
    }
    near.sort(([a, typosA], [b, typosB]) => typosA - typosB || (a < b ? -1 : 1));
    return new Map(near.slice(0, RESPELLINGS_PER_WORD));
  }

  private between(from: number, to: number): number {
    return (this.totals[to] ?? 0) - (this.totals[from] ?? 0);
  }

  /** The number of words that sort before this one. */
  private placeOf(word: string): number {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.words[middle] ?? '') < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
