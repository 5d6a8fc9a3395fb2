import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { onlyRow } from '../../db/rows';
import type { Platform } from '../../platform';
import { readSharedValue, writeSharedValue } from '../../platform/shared-values';
import { giveWay } from '../catalog/write/batches';
import type { Query } from './query';
import { isRespellable, sortWords, WordList, type Words } from './word-list';

const PRINTINGS_PER_READ = 4000;
const RESPELLED_WORDS = 8;
const LOOK_FOR_NEWS_MS = 10_000;

/** The shared values that spare each instance the seconds that reading a large catalog takes. */
const STORED = 'search words';
const STORED_REVISION = 'search words revision';

interface Reading extends Words {
  printings: number;
  lastOrdinal: number;
}

/**
 * The catalog's distinct words, in memory: to tell what a mistyped one may have meant, and how
 * long one would take to look up. A printing's game counts as a word, after "=".
 */
export class Vocabulary {
  words = new WordList();
  printings = 0;
  private lastOrdinal = 0;
  private revision: string | null = null;
  private lookedAt = -Infinity;
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly platform: Platform) {}

  /** Call after printings have changed. Every instance takes the new list up. */
  async rebuild(): Promise<void> {
    await this.store(await this.read(new Map(), 0, 0));
  }

  /** Catches up now and then, without holding the caller up. */
  keepFresh(): void {
    if (Date.now() - this.lookedAt > LOOK_FOR_NEWS_MS) this.inBackground(this.catchUp());
  }

  async respell(query: Query): Promise<Query> {
    await this.catchUp();
    const phrases = query.phrases.map(({ words, respellings }, at) =>
      !respellings && at < RESPELLED_WORDS && words.length === 1 && isRespellable(words.join())
        ? { words, respellings: this.words.nearest(words.join()) }
        : { words, respellings },
    );
    return { ...query, phrases };
  }

  /** Takes up the stored list, and the words of printings added since. */
  private catchUp(): Promise<void> {
    const { db } = this.platform;
    this.lookedAt = Date.now();
    return this.oneAtATime(async () => {
      const { revision, last } = onlyRow(
        await db.rows<{ revision: string | null; last: number | null }>(sql`
          SELECT (SELECT value FROM shared_values WHERE name = ${STORED_REVISION}) AS revision,
            (SELECT max(ordinal) FROM printings) AS last`),
      );
      const stored = revision !== this.revision && (await readSharedValue(db, STORED));
      if (stored) this.adopt(JSON.parse(stored) as Reading);
      this.revision = revision;
      if ((last ?? 0) <= this.lastOrdinal) return;

      const reading = await this.read(this.words.counts, this.printings, this.lastOrdinal);
      if (revision === null && reading.printings > PRINTINGS_PER_READ)
        this.inBackground(this.store(reading));
      this.adopt(reading);
    });
  }

  private adopt(reading: Reading): void {
    this.words = new WordList(reading);
    [this.printings, this.lastOrdinal] = [reading.printings, reading.lastOrdinal];
  }

  private inBackground(work: Promise<void>): void {
    work.catch((error: unknown) => this.platform.log.warn({ error }, 'search words'));
  }

  private store(reading: Reading): Promise<void> {
    const { db } = this.platform;
    return db.atomically(async () => {
      await writeSharedValue(db, STORED, JSON.stringify(reading));
      await writeSharedValue(db, STORED_REVISION, crypto.randomUUID());
    });
  }

  /** Adds the words of the printings after `lastOrdinal` to those counted so far. */
  private async read(
    counts: Map<string, number>,
    printings: number,
    lastOrdinal: number,
  ): Promise<Reading> {
    for (; ; await giveWay()) {
      const { text, count, last } = onlyRow(
        await this.platform.db.rows<{ text: string; count: number; last: number | null }>(sql`
          SELECT string_agg(search_text || ' =' || game, ' ') AS text, count(*)::int, max(ordinal) AS last
          FROM (
            SELECT search_text, game, ordinal FROM printings
            WHERE ordinal > ${lastOrdinal} ORDER BY ordinal LIMIT ${PRINTINGS_PER_READ}
          ) batch`),
      );
      if (last === null) return { ...sortWords(counts), printings, lastOrdinal };
      for (const word of text.split(' ')) {
        if (word === '\n' || word === '') continue;
        const before = counts.get(word);
        // A copy, since a slice would keep the whole batch in memory.
        counts.set(before ? word : [...word].join(''), (before ?? 0) + 1);
      }
      [printings, lastOrdinal] = [printings + count, last];
    }
  }
}
