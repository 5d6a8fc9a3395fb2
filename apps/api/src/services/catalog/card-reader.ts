import { CONDITIONS, type PricedCard, type PricePoint } from '@tcscan/contracts/cards';
import { fromCents } from '@tcscan/contracts/money';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { cardAliases, cards, pictures, prices, printings } from '../../db/schema';
import { found } from '../../errors';
import { pictureUrl } from './picture-files';
import { plainestFirst } from './variant-order';

function toPricePoint(row: typeof prices.$inferSelect): PricePoint {
  const { cardId, condition, market, low, date, importedOn, marketMonthAgo } = row;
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
        price: prices,
      })
      .from(cards)
      .innerJoin(printings, eq(printings.id, cards.printingId))
      .leftJoin(pictures, and(eq(pictures.printingId, printings.id), eq(pictures.face, 0)))
      .leftJoin(prices, eq(prices.cardId, cards.id))
      .where(condition);

    const result = new Map<string, PricedCard>();
    for (const { card, printing, pictureKey, price } of rows) {
      const priced = result.get(card.id) ?? {
        card: { ...card, ...printing, imageUrl: pictureKey && pictureUrl(pictureKey) },
        prices: [],
      };
      if (price) priced.prices.push(toPricePoint(price));
      result.set(card.id, priced);
    }
    const rank = (price: PricePoint): number => CONDITIONS.indexOf(price.condition);
    for (const priced of result.values()) priced.prices.sort((a, b) => rank(a) - rank(b));
    return result;
  }
}
