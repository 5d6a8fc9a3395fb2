import {
  CONDITIONS,
  type Condition,
  type PricedCard,
  type PricePoint,
} from '@tcscan/contracts/cards';
import { fromCents, type Cents } from '@tcscan/contracts/money';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { cardAliases, cards, pictures, prices, printings } from '../../db/schema';
import { found } from '../../errors';
import { pictureUrl } from './picture-files';
import { plainestFirst } from './variant-order';

type PriceCells = [
  condition: Condition,
  market: Cents | null,
  low: Cents | null,
  date: string | null,
  importedOn: string,
  marketMonthAgo: Cents | null,
];

/** A card's prices in one cell: a row for each would repeat the card, and cost far more to read. */
const priceCells = sql<PriceCells[] | null>`(
  SELECT json_agg(json_build_array(condition, market, low, date, imported_on, market_month_ago))
  FROM ${prices} WHERE card_id = cards.id)`;

function toPricePoint(cardId: string, cells: PriceCells): PricePoint {
  const [condition, market, low, date, importedOn, marketMonthAgo] = cells;
  return {
    cardId,
    condition,
    market: fromCents(market),
    low: fromCents(low),
    date,
    importedOn: date ? undefined : importedOn,
    trendPct:
      market && marketMonthAgo ? Math.round((market / marketMonthAgo - 1) * 1000) / 10 : undefined,
  };
}

/** Cards with their current prices: the one way that every feature reads the catalog. */
export class CardReader {
  constructor(private readonly db: Database) {}

  /** Keyed by the id asked for. A merged card's former id gives the card that it became. */
  async byIds(ids: Iterable<string | null>): Promise<Map<string, PricedCard>> {
    const wanted = [...new Set(ids)].filter((id) => id !== null);
    if (wanted.length === 0) return new Map();
    const result = await this.where(isAnyOf(cards.id, wanted));
    const missing = wanted.filter((id) => !result.has(id));
    if (missing.length === 0) return result;

    const aliases = await this.db
      .select()
      .from(cardAliases)
      .where(isAnyOf(cardAliases.formerId, missing));
    const successors = await this.byIds(aliases.map(({ cardId }) => cardId));
    for (const { formerId, cardId } of aliases)
      result.set(formerId, found(successors.get(cardId), 'card'));
    return result;
  }

  /** Store the result's `card.id`, which can differ from `id`. */
  async require(id: string): Promise<PricedCard> {
    return found((await this.byIds([id])).get(id), 'card');
  }

  /** Each printing's cards, plainest variant first. */
  async variantsOf(printingIds: string[]): Promise<Map<string, PricedCard[]>> {
    const all = [...(await this.where(isAnyOf(cards.printingId, printingIds))).values()];
    all.sort((a, b) => plainestFirst(a.card.variant, b.card.variant));
    return Map.groupBy(all, ({ card }) => card.printingId);
  }

  private async where(condition: SQL): Promise<Map<string, PricedCard>> {
    const { game, setCode, setName, number, name, artNote, language, releaseDate, sample } =
      printings;
    const rows = await this.db
      .select({
        card: { id: cards.id, printingId: cards.printingId, variant: cards.variant },
        printing: { game, setCode, setName, number, name, artNote, language, releaseDate, sample },
        pictureKey: pictures.key,
        cells: priceCells,
      })
      .from(cards)
      .innerJoin(printings, eq(printings.id, cards.printingId))
      .leftJoin(pictures, and(eq(pictures.printingId, printings.id), eq(pictures.face, 0)))
      .where(condition);

    const rank = (price: PricePoint): number => CONDITIONS.indexOf(price.condition);
    return new Map(
      rows.map(({ card, printing, pictureKey, cells }) => [
        card.id,
        {
          card: { ...card, ...printing, imageUrl: pictureKey && pictureUrl(pictureKey) },
          prices: (cells ?? [])
            .map((price) => toPricePoint(card.id, price))
            .sort((a, b) => rank(a) - rank(b)),
        },
      ]),
    );
  }
}
