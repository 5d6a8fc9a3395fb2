import {
  CONDITIONS,
  type Card,
  type Condition,
  type ConditionEstimate,
  type PricedCard,
  type PricePoint,
  type PriceSource,
} from '@tcscan/contracts/cards';
import { fromCents, type Cents } from '@tcscan/contracts/money';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { cardAliases, cards, prices } from '../../db/schema';
import { found } from '../../errors';
import { estimateFrom, WORN_CONDITIONS } from './estimates';
import { rowsAsJson, selectionOf, type Selection } from './json-rows';
import { pictureUrl } from './picture-files';
import { plainestFirst } from './variant-order';

type PriceCells = [
  condition: Condition,
  market: Cents | null,
  low: Cents | null,
  date: string | null,
  importedOn: string,
  marketMonthAgo: Cents | null,
  source: PriceSource,
  /** On the Near Mint price: one for each worn condition. */
  estimates: Cents[] | null,
];

const estimateCells = sql`CASE WHEN condition = 'NM' AND market IS NOT NULL THEN ARRAY(
  SELECT ${estimateFrom(sql`market`, sql`worn`)}
  FROM unnest(${sql.raw(`'{${WORN_CONDITIONS.join()}}'`)}::text[]) worn) END`;

/** A card's prices in one cell: a row for each would repeat the card, and cost far more to read. */
const priceCells = sql<PriceCells[] | null>`(
  SELECT json_agg(json_build_array(condition, market, low,
    CASE WHEN pinned_market IS NULL THEN date ELSE pinned_on END, imported_on, market_month_ago,
    CASE WHEN pinned_market IS NULL THEN source ELSE 'support' END, ${estimateCells}))
  FROM ${prices} WHERE card_id = cards.id)`;

type CardRow = Omit<Card, 'imageUrl' | 'delisted'> & {
  delisted: boolean;
  url: string | null;
  pictureKey: string | null;
  cells: PriceCells[] | null;
};

const CARD_ROW: Selection<CardRow> = {
  id: 'cards.id',
  printingId: 'cards.printing_id',
  ...selectionOf(['variant', 'game', 'setCode', 'setName', 'number', 'name', 'artNote']),
  ...selectionOf(['language', 'releaseDate', 'sample']),
  delisted: 'cards.delisted OR printings.delisted',
  url: 'product_url',
  pictureKey: '(SELECT key FROM pictures WHERE printing_id = printings.id AND face = 0)',
  cells: priceCells,
};

function toPricePoint(cardId: string, cells: PriceCells, productUrl: string | null): PricePoint {
  const [condition, market, low, date, importedOn, monthAgo, source] = cells;
  const price = { cardId, condition, market: fromCents(market), date, source };
  if (source === 'support') return { ...price, low: null };
  return {
    ...price,
    low: fromCents(low),
    importedOn: date ? undefined : importedOn,
    trendPct: market && monthAgo ? Math.round((market / monthAgo - 1) * 1000) / 10 : undefined,
    url: source === 'own' ? undefined : (productUrl ?? undefined),
  };
}

function estimatesAmong(stored: PriceCells[]): ConditionEstimate[] {
  const estimated = stored.find(([condition]) => condition === 'NM')?.[7] ?? [];
  return WORN_CONDITIONS.flatMap((worn, at) => {
    const cents = estimated[at];
    const priced = stored.some(([condition, market]) => condition === worn && market !== null);
    return cents === undefined || priced ? [] : { condition: worn, market: fromCents(cents) };
  });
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

  /** Each printing's cards, plainest variant first, and those that the feed dropped last. */
  async variantsOf(printingIds: string[]): Promise<Map<string, PricedCard[]>> {
    const all = [...(await this.where(isAnyOf(cards.printingId, printingIds))).values()];
    all.sort(
      ({ card: a }, { card: b }) =>
        +!!a.delisted - +!!b.delisted || plainestFirst(a.variant, b.variant),
    );
    return Map.groupBy(all, ({ card }) => card.printingId);
  }

  private async where(condition: SQL): Promise<Map<string, PricedCard>> {
    const rows = await rowsAsJson<CardRow>(
      this.db,
      CARD_ROW,
      sql`cards JOIN printings ON printings.id = printing_id WHERE ${condition}`,
    );

    const rank = (price: PricePoint): number => CONDITIONS.indexOf(price.condition);
    return new Map(
      rows.map(({ delisted, url, pictureKey, cells, ...card }) => [
        card.id,
        {
          card: {
            ...card,
            imageUrl: pictureKey && pictureUrl(pictureKey),
            ...(delisted && { delisted }),
          },
          prices: (cells ?? [])
            .map((price) => toPricePoint(card.id, price, url))
            .sort((a, b) => rank(a) - rank(b)),
          estimates: estimatesAmong(cells ?? []),
        },
      ]),
    );
  }
}
