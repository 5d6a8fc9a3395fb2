import type { Game } from '@tcscan/contracts/games';
import { sql, type SQL } from 'drizzle-orm';
import { nameKey, searchTerms } from '../../db/schema';
import type { Platform } from '../../platform';
import { inCatalogOrder, PLACE, visibleIn, type Place } from '../catalog/listing';
import { parseQuery, withoutAsides, type Query } from './query';
import { costOf, mayBeUnfinished, runTogether } from './ranking';
import { Vocabulary } from './vocabulary';

/** A common word matches tens of thousands of printings; only this many of the likeliest are ranked. */
const MOST_RANKED = 1000;
const MOST_LOOKUP_PHRASES = 10;

type Hit = Place & { searchText: string };

interface Reach {
  nameOnly?: boolean;
  unfinished?: boolean;
}

/** A tsquery over `search_terms`. Words hold no quotes or backslashes, so they need no escaping. */
function termsOf({ phrases }: Query, { nameOnly, unfinished }: Reach): string[] {
  const term = (word: string): string => `'${nameOnly ? '^' : ''}${word}'`;
  return phrases.slice(0, MOST_LOOKUP_PHRASES).map(({ words, respellings }, at) => {
    if (words.length > 1) return [...new Set(words)].map(term).join(' & ');
    // A lone letter begins too many words to look up, unless it is the one being typed.
    const worthExpanding = words[0].length > 1 || at === phrases.length - 1;
    const ending = unfinished && worthExpanding && mayBeUnfinished(words) ? ':*' : '';
    return `(${[term(words[0]) + ending, ...[...(respellings?.keys() ?? [])].map(term)].join(' | ')})`;
  });
}

/** Finds printings by what people type. Indexes narrow the catalog; `ranking.ts` orders the rest. */
export class CardSearch {
  private readonly vocabulary: Vocabulary;

  constructor(private readonly platform: Platform) {
    this.vocabulary = new Vocabulary(platform.db);
  }

  /** Printing ids, best match first. */
  async find(typed: string, game?: Game): Promise<string[]> {
    const query = await parseQuery(this.platform.db, typed);
    const exact = await this.rank(query, game);
    if (exact.length > 0) {
      // Reading a large catalog's words takes seconds, so it starts before the first typo.
      this.vocabulary.catchUp().catch((error) => this.platform.log.warn({ error }, 'search words'));
      return exact;
    }
    const essential = withoutAsides(query);
    const hasAsides = essential.phrases.length < query.phrases.length;
    const trimmed = hasAsides ? await this.rank(essential, game) : [];
    if (trimmed.length > 0) return trimmed;
    const respelled = await this.vocabulary.respell(query);
    const corrected = await this.rank(respelled, game);
    return corrected.length === 0 && hasAsides
      ? this.rank(withoutAsides(respelled), game)
      : corrected;
  }

  private async rank(query: Query, game?: Game): Promise<string[]> {
    if (query.phrases.length === 0) return [];
    const ranked = new Map<string, Hit & { cost: number }>();
    for (const lookup of this.lookups(query, game)) {
      for (const hit of await this.platform.db.rows<Hit>(lookup)) {
        if (ranked.has(hit.id)) continue;
        const cost = costOf(query, hit.searchText);
        if (cost < Infinity) ranked.set(hit.id, { ...hit, cost });
      }
      if (ranked.size >= MOST_RANKED) break;
    }
    return [...ranked.values()]
      .sort((a, b) => a.cost - b.cost || inCatalogOrder(a, b))
      .map(({ id }) => id);
  }

  /** From the strictest to the loosest, so the best matches are in before the limit is reached. */
  private lookups(query: Query, game?: Game): SQL[] {
    const { demo } = this.platform;
    const hits = sql`SELECT ${PLACE}, search_text AS "searchText" FROM printings`;
    const start = runTogether(query);
    const byName = sql`${hits}
      WHERE ${nameKey} >= ${start} AND ${nameKey} < ${`${start}\uffff`} AND ${visibleIn(demo, game)}
      ORDER BY ${nameKey}, release_date DESC NULLS LAST LIMIT ${MOST_RANKED}`;

    const whole = termsOf(query, {});
    const termLists = [
      ...(query.total ? [[...whole, `'${query.total}'`]] : []),
      termsOf(query, { nameOnly: true }),
      termsOf(query, { nameOnly: true, unfinished: true }),
      whole,
      termsOf(query, { unfinished: true }),
    ];
    const tsqueries = termLists.map((terms) => terms.concat(game ? `'=${game}'` : []).join(' & '));
    // Planned without the limit, which would tempt the planner to read the table from the top.
    const byWords = [...new Set(tsqueries)].map(
      (tsquery) => sql`
        WITH hits AS MATERIALIZED (
          ${hits} WHERE ${searchTerms} @@ (SELECT ${tsquery}::tsquery) AND ${visibleIn(demo)}
        ) SELECT * FROM hits LIMIT ${MOST_RANKED}`,
    );
    return [byName, ...byWords];
  }
}
