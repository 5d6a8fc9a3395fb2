import { sql } from 'drizzle-orm';
import { distance } from 'fastest-levenshtein';
import type { Database } from '../../db/database';
import type { Query } from './query';

const PRINTINGS_PER_READ = 4000;
const RESPELLINGS_PER_WORD = 12;
const RESPELLED_WORDS = 8;
/** "zard" for "charizard" counts as less than a typo. */
const INSIDE_WORD = 0.75;

const isRespellable = (word: string): boolean => /^\p{L}{3,}$/u.test(word);
const typosAllowedIn = (word: string): number => (word.length < 6 ? 1 : word.length < 10 ? 2 : 3);
const sortedLetters = (word: string): string => [...word].sort().join('');

function typosBetween(typed: string, word: string): number {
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
    const phrases = query.phrases.map(({ words }, at) =>
      at < RESPELLED_WORDS && words.length === 1 && isRespellable(words[0])
        ? { words, respellings: this.nearest(words[0]) }
        : { words },
    );
    return { ...query, phrases };
  }

  private nearest(typed: string): Map<string, number> {
    const allowed = typosAllowedIn(typed);
    const near: [word: string, typos: number][] = [];
    for (const word of this.words) {
      if (typed.length >= 4 && word.indexOf(typed) > 0) {
        near.push([word, INSIDE_WORD]);
        continue;
      }
      // People rarely get both of the first two letters wrong, and this skips most of the work.
      const opensAlike = word[0] === typed[0] || word[0] === typed[1] || word[1] === typed[1];
      if (!opensAlike && word[1] !== typed[0]) continue;
      if (word.length < typed.length - allowed || word.startsWith(typed)) continue;
      const typos = typosBetween(typed, word);
      if (Math.floor(typos) <= allowed) near.push([word, typos]);
    }
    near.sort(([a, typosA], [b, typosB]) => typosA - typosB || (a < b ? -1 : 1));
    return new Map(near.slice(0, RESPELLINGS_PER_WORD));
  }

  private async readNewPrintings(): Promise<void> {
    for (;;) {
      const [{ text, last }] = await this.db.rows<{ text: string; last: number | null }>(sql`
        SELECT string_agg(search_text, ' ') AS text, max(ordinal) AS last FROM (
          SELECT search_text, ordinal FROM printings
          WHERE ordinal > ${this.lastOrdinal} ORDER BY ordinal LIMIT ${PRINTINGS_PER_READ}
        ) batch`);
      if (last === null) return;
      for (const word of text.split(' ')) {
        // A copy, because a slice would keep the whole batch in memory.
        if (!this.words.has(word) && isRespellable(word)) this.words.add([...word].join(''));
      }
      this.lastOrdinal = last;
      await new Promise(setImmediate);
    }
  }
}
