import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import { nameKey, searchTerms } from '../../db/schema';
import type { Platform } from '../../platform';
import { rowsAsJson } from '../catalog/json-rows';
import { inCatalogOrder, nameStartsWith, PLACE, visibleIn, type Place } from '../catalog/listing';
import { facesOf, loosened, parseQuery, type Query } from './query';
import { costsFor, mayBeUnfinished, runTogether } from './ranking';
import { Vocabulary } from './vocabulary';

/** A common word matches tens of thousands of printings; only this many of the likeliest are ranked. */
const MOST_RANKED = 500;
const MOST_LOOKUP_PHRASES = 10;

type Hit = Place & { searchText: string };

const HITS = sql`SELECT ${PLACE}, search_text AS "searchText" FROM printings`;

interface Reach {
  nameOnly?: boolean;
  unfinished?: boolean;
}

/** A tsquery over `search_terms`. Words hold no quotes or backslashes, so they need no escaping. */
function termsOf({ phrases }: Query, { nameOnly, unfinished }: Reach): string[] {
  const term = (word: string): string => `'${nameOnly ? '^' : ''}${word}'`;
  return phrases.slice(0, MOST_LOOKUP_PHRASES).map(({ words, respellings }, at) => {
    if (words.length > 1) return [...new Set(words)].map(term).join(' & ');
    const [word = ''] = words;
    // A lone letter begins too many words to look up, unless it is the one being typed.
    const worthExpanding = word.length > 1 || at === phrases.length - 1;
    const ending = unfinished && worthExpanding && mayBeUnfinished(words) ? ':*' : '';
    return `(${[term(word) + ending, ...[...(respellings?.keys() ?? [])].map(term)].join(' | ')})`;
  });
}

function strictestFirst(query: Query): string[][] {
  const whole = termsOf(query, {});
  return [
    ...(query.total ? [[...whole, `'${query.total}'`]] : []),
    termsOf(query, { nameOnly: true }),
    termsOf(query, { nameOnly: true, unfinished: true }),
    whole,
  ];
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
    // Reading a large catalog's words takes seconds, so it starts before the first typo.
    this.vocabulary.catchUp().catch((error) => this.platform.log.warn({ error }, 'search words'));
    const found = await this.rankOrLoosen(query, game);
    if (found.length > 0) return found;
    for (const face of facesOf(typed)) {
      const ofFace = await this.rankOrLoosen(await parseQuery(this.platform.db, face), game);
      if (ofFace.length > 0) return ofFace;
    }
    return this.rankOrLoosen(await this.vocabulary.respell(query), game);
  }

  private async rankOrLoosen(query: Query, game?: Game): Promise<string[]> {
    const found = await this.rank(query, game);
    const looser = loosened(query);
    return found.length > 0 || Bun.deepEquals(looser, query) ? found : this.rank(looser, game);
  }

  private async rank(query: Query, game?: Game): Promise<string[]> {
    if (query.phrases.length === 0) return [];
    const ranked = new Map<string, Hit & { cost: number }>();
    const costOf = costsFor(query);
    const admit = (hits: Hit[]): void => {
      for (const hit of hits) {
        const cost = ranked.has(hit.id) ? Infinity : costOf(hit.searchText);
        if (cost < Infinity) ranked.set(hit.id, { ...hit, cost });
      }
    };

    admit(await this.byStartOfName(runTogether(query), game));
    if (ranked.size < MOST_RANKED) {
      const loose = await this.byTerms(termsOf(query, { unfinished: true }), game);
      // A list that was cut short may lack the best matches, so those are looked up by themselves.
      for (const terms of loose.length < MOST_RANKED ? [] : strictestFirst(query)) {
        if (ranked.size < MOST_RANKED) admit(await this.byTerms(terms, game));
      }
      if (ranked.size < MOST_RANKED) admit(loose);
    }
    return [...ranked.values()]
      .sort((a, b) => a.cost - b.cost || inCatalogOrder(a, b))
      .map(({ id }) => id);
  }

  private byStartOfName(start: string, game?: Game): Promise<Hit[]> {
    const { db, demo } = this.platform;
    return rowsAsJson(
      db,
      sql`${HITS}
      WHERE ${nameStartsWith(sql`${start}::text`)} AND ${visibleIn(demo, game)}
      ORDER BY ${nameKey}, release_date DESC NULLS LAST LIMIT ${MOST_RANKED}`,
    );
  }

  private byTerms(terms: string[], game?: Game): Promise<Hit[]> {
    const { db, demo } = this.platform;
    const tsquery = terms.concat(game ? `'=${game}'` : []).join(' & ');
    // Planned without the limit and the words, which would tempt the planner to read the whole table.
    return rowsAsJson(
      db,
      sql`
      WITH hits AS MATERIALIZED (
        ${HITS} WHERE ${searchTerms} @@ (SELECT ${tsquery}::tsquery) AND ${visibleIn(demo)}
      ) SELECT * FROM hits LIMIT ${MOST_RANKED}`,
    );
  }
}
