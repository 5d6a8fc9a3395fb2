import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import { nameKey, searchTerms } from '../../db/schema';
import type { Platform } from '../../platform';
import { rowsAsJson } from '../catalog/json-rows';
import { inCatalogOrder, nameStartsWith, PLACE, visibleIn, type Place } from '../catalog/listing';
import { facesOf, loosened, parseQuery, type Query } from './query';
import { costsFor, runTogether } from './ranking';
import {
  expectedHits,
  strictestFirst,
  termsOf,
  wholeWord,
  withoutCommon,
  type Term,
} from './terms';
import type { Vocabulary } from './vocabulary';

/** A common word matches tens of thousands of printings; only this many of the likeliest are ranked. */
const MOST_RANKED = 500;
/** Up to this many, ranking all is quicker than looking the likeliest up by themselves. */
const MOST_RANKED_AT_ONCE = 1200;

type Hit = Place & { searchText: string };

const HIT = { ...PLACE, searchText: 'search_text' };

/** Finds printings by what people type. Indexes narrow the catalog; `ranking.ts` orders the rest. */
export class CardSearch {
  constructor(
    private readonly platform: Platform,
    private readonly vocabulary: Vocabulary,
  ) {}

  /** Printing ids, best match first. */
  async find(typed: string, game?: Game): Promise<string[]> {
    const query = await parseQuery(this.platform.db, typed);
    this.vocabulary.keepFresh();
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
        if (cost < Infinity) ranked.set(hit.id, Object.assign(hit, { cost }));
      }
    };

    admit(await this.byStartOfName(runTogether(query), game));
    if (ranked.size < MOST_RANKED) {
      for await (const hits of this.byWords(query, game)) {
        admit(hits);
        if (ranked.size >= MOST_RANKED) break;
      }
    }
    return [...ranked.values()]
      .sort((a, b) => a.cost - b.cost || inCatalogOrder(a, b))
      .map(({ id }) => id);
  }

  private byStartOfName(start: string, game?: Game): Promise<Hit[]> {
    const { db, demo } = this.platform;
    return rowsAsJson<Hit>(
      db,
      HIT,
      sql`printings
      WHERE ${nameStartsWith(sql`${start}::text`)} AND ${visibleIn(demo, game)}
      ORDER BY ${nameKey}, release_date DESC NULLS LAST LIMIT ${MOST_RANKED}`,
    );
  }

  /** Lists of printings that may have the query's words, those with the best matches first. */
  private async *byWords(query: Query, game?: Game): AsyncGenerator<Hit[]> {
    const { words, printings } = this.vocabulary;
    const ofGame = game ? [wholeWord(`=${game}`, words)] : [];
    const asked = new Map<string, Hit[]>();
    const lookUp = async (terms: Term[], most = MOST_RANKED): Promise<Hit[]> => {
      const tsquery = [...terms, ...ofGame].map(({ text }) => text).join(' & ');
      const hits = asked.get(tsquery) ?? (await this.byTerms(tsquery, most));
      asked.set(tsquery, hits);
      return hits;
    };

    const loose = termsOf(query, words, { unfinished: true });
    const expected = expectedHits([...loose, ...ofGame], printings);
    if (expected < MOST_RANKED_AT_ONCE) {
      const most = Math.max(MOST_RANKED, Math.ceil(expected * 1.5));
      for (const terms of [withoutCommon(loose, MOST_RANKED), loose]) {
        const hits = await lookUp(terms, most);
        if (hits.length < most) return yield hits;
      }
    }
    // A list that is cut short may lack the best matches, so those are looked up by themselves.
    for (const terms of [...strictestFirst(query, words), loose]) yield await lookUp(terms);
  }

  private byTerms(tsquery: string, most: number): Promise<Hit[]> {
    const { db, demo } = this.platform;
    // Planned without the limit and the words, which would tempt the planner to read the whole table.
    return rowsAsJson<Hit>(
      db,
      HIT,
      sql`(
        WITH hits AS MATERIALIZED (
          SELECT id, set_key, number, release_date, delisted, name, art_note, search_text FROM printings
          WHERE ${searchTerms} @@ (SELECT ${tsquery}::tsquery) AND ${visibleIn(demo)}
        ) SELECT * FROM hits LIMIT ${most}
      ) hits`,
    );
  }
}
