import { sql } from 'drizzle-orm';
import { distance } from 'fastest-levenshtein';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import type { Query } from './query';

const PRINTINGS_PER_READ = 4000;
const RESPELLINGS_PER_WORD = 12;
const RESPELLED_WORDS = 8;
/** "zard" for "charizard" counts as less than a typo. */
const INSIDE_WORD = 0.75;

const isRespellable = (word: string): boolean => /^\p{L}{3,}$/u.test(word);
const typosAllowedIn = (word: string): number => (word.length < 6 ? 1 : word.length < 10 ? 2 : 3);
const sortedLetters = (word: string): string => [...word].sort().join('');

/** A bit for each letter that the word has. */
const lettersOf = (word: string): number =>
  [...word].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 31)), 0);

function typosBetween(typed: string, word: string): number {
  if (typed.length >= 4 && word.includes(typed)) return INSIDE_WORD;
  const edits = distance(typed, word);
  // Two swapped letters are one slip.
  if (edits === 2 && sortedLetters(typed) === sortedLetters(word)) return 1;
  // A word can be mistyped before it is finished.
  const unfinished = typed.length >= 5 && word.length > typed.length;
  return unfinished ? Math.min(edits, distance(typed, word.slice(0, typed.length)) + 0.5) : edits;
}

/** The catalog's distinct words, in memory, to tell what a mistyped one may have meant. */
export class Vocabulary {
  private readonly words = new Set<string>();
  private readonly entries: { word: string; letters: number }[] = [];
  private lastOrdinal = 0;
  private reading: Promise<void> = Promise.resolve();

  constructor(private readonly db: Database) {}

  /** Learns the words of printings added since the last call. */
  catchUp(): Promise<void> {
    const read = (): Promise<void> => this.readNewPrintings();
    return (this.reading = this.reading.then(read, read));
  }

  async respell(query: Query): Promise<Query> {
    await this.catchUp();
    const phrases = query.phrases.map(({ words, respellings }, at) =>
      !respellings && at < RESPELLED_WORDS && words.length === 1 && isRespellable(words.join())
        ? { words, respellings: this.nearest(words.join()) }
        : { words, respellings },
    );
    return { ...query, phrases };
  }

  private nearest(typed: string): Map<string, number> {
    const allowed = typosAllowedIn(typed);
    const near: [word: string, typos: number][] = [];
    const letters = lettersOf(typed);
    this.entries.forEach(({ word, letters: held }) => {
      // Each typed letter that the word lacks is a typo, which rules out most words cheaply.
      let lacking = letters & ~held;
      for (let spared = 0; spared < allowed; spared++) lacking &= lacking - 1;
      if (lacking || word.length < typed.length - allowed || word.startsWith(typed)) return;
      const typos = typosBetween(typed, word);
      if (Math.floor(typos) <= allowed) near.push([word, typos]);
    });
    near.sort(([a, typosA], [b, typosB]) => typosA - typosB || (a < b ? -1 : 1));
    return new Map(near.slice(0, RESPELLINGS_PER_WORD));
  }

  private async readNewPrintings(): Promise<void> {
    for (;;) {
      const { text, last } = onlyRow(
        await this.db.rows<{ text: string; last: number | null }>(sql`
        SELECT string_agg(search_text, ' ') AS text, max(ordinal) AS last FROM (
          SELECT search_text, ordinal FROM printings
          WHERE ordinal > ${this.lastOrdinal} ORDER BY ordinal LIMIT ${PRINTINGS_PER_READ}
        ) batch`),
      );
      if (last === null) return;
      for (const word of text.split(' ')) {
        if (this.words.has(word) || !isRespellable(word)) continue;
        // A slice would keep the whole batch in memory.
        const copy = [...word].join('');
        this.words.add(copy);
        this.entries.push({ word: copy, letters: lettersOf(copy) });
      }
      this.lastOrdinal = last;
      await new Promise(setImmediate);
    }
  }
}
