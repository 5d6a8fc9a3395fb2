import { toListed, type CardSet, type ListedCard } from '@tcscan/contracts/catalog';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../db/paging';
import type { Platform } from '../../platform';
import type { CardSearch } from './card-search';
import type { CardReader } from '../catalog/card-reader';
import { rowsAsJson } from '../catalog/json-rows';
import {
  byNumber,
  inCatalogOrder,
  naturally,
  newestFirst,
  PLACE,
  visibleIn,
  type Place,
} from '../catalog/listing';

/** A page starts at a printing, and at one of its variants. */
const startSchema = z.tuple([z.string(), z.int().min(0)]);
const startOf = ({ cursor }: PageQuery): z.infer<typeof startSchema> | undefined =>
  cursor ? decodeCursor(cursor, startSchema) : undefined;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** The catalog's lists. Each variant of a printing is an item of its own, the plainest first. */
export class Browsing {
  constructor(
    private readonly platform: Platform,
    private readonly cards: CardReader,
    private readonly cardSearch: CardSearch,
  ) {}

  /** With nothing typed, the whole catalog in the order of its ids. */
  async search(typed: string, game: Game | undefined, page: PageQuery): Promise<Page<ListedCard>> {
    if (typed.trim()) return this.pageOf(await this.cardSearch.find(typed, game), page);
    const { db, demo } = this.platform;
    const rows = await db.rows<{ id: string }>(sql`
      SELECT id FROM printings WHERE id >= ${startOf(page)?.[0] ?? ''} AND ${visibleIn(demo, game)}
      ORDER BY id LIMIT ${page.limit + 1}`);
    return this.pageOf(idsOf(rows), page);
  }

  async withVariants(cardId: string): Promise<ListedCard & { variants: ListedCard[] }> {
    const priced = await this.cards.require(cardId);
    const { printingId } = priced.card;
    const variants = (await this.cards.variantsOf([printingId])).get(printingId) ?? [];
    return { ...toListed(priced), variants: variants.map(toListed) };
  }

  async printingsOf(cardId: string, page: PageQuery): Promise<Page<ListedCard>> {
    const { printingId } = (await this.cards.require(cardId)).card;
    const namesakes = await rowsAsJson<Place>(
      this.platform.db,
      PLACE,
      sql`
      printings WHERE (game, namesake_key, sample) =
        (SELECT game, namesake_key, sample FROM printings WHERE id = ${printingId})`,
    );
    const ownSet = namesakes.find(({ id }) => id === printingId)?.setKey;
    const distance = ({ id, setKey }: Place): number => +(id !== printingId) + +(setKey !== ownSet);
    namesakes.sort((a, b) => distance(a) - distance(b) || inCatalogOrder(a, b));
    return this.pageOf(idsOf(namesakes), page);
  }

  async sets(game: Game): Promise<Page<CardSet>> {
    const { db, demo } = this.platform;
    const firstOfSet = sql`
      SELECT game, set_key AS key, set_code AS code, set_name AS name, sample,
        release_date::text AS "releaseDate"
      FROM printings WHERE ${visibleIn(demo, game)}`;
    // Hops from set to set in the index, reading one printing of each.
    const items = await db.rows<CardSet>(sql`
      WITH RECURSIVE sets AS (
        (${firstOfSet} ORDER BY set_key, number_key LIMIT 1)
        UNION ALL
        SELECT next.* FROM sets,
          LATERAL (${firstOfSet} AND set_key > sets.key ORDER BY set_key, number_key LIMIT 1) next
      ) SELECT * FROM sets`);
    items.sort((a, b) => newestFirst(a, b) || +!a.key - +!b.key || naturally(b.code, a.code));
    return { items, nextCursor: null };
  }

  async setCards(game: Game, setKey: string, page: PageQuery): Promise<Page<ListedCard>> {
    const { db, demo } = this.platform;
    const places = await rowsAsJson<Place>(
      db,
      PLACE,
      sql`printings WHERE set_key = ${setKey} AND ${visibleIn(demo, game)}`,
    );
    return this.pageOf(idsOf(places.sort(byNumber)), page);
  }

  private async pageOf(printingIds: string[], page: PageQuery): Promise<Page<ListedCard>> {
    const [firstId, skipped] = startOf(page) ?? [printingIds[0] ?? '', 0];
    const from = printingIds.indexOf(firstId);
    if (from < 0) return { items: [], nextCursor: null };
    const wanted = printingIds.slice(from, from + page.limit + 1);
    const variants = await this.cards.variantsOf(wanted);
    const rest = wanted
      .flatMap((id) => (variants.get(id) ?? []).map((priced, at) => ({ priced, start: [id, at] })))
      .slice(skipped);
    const next = rest.at(page.limit);
    return {
      items: rest.slice(0, page.limit).map(({ priced }) => toListed(priced)),
      nextCursor: next ? encodeCursor(next.start) : null,
    };
  }
}
