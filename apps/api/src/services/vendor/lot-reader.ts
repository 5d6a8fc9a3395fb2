import type { MarketPrice } from '@tcscan/contracts/cards';
import type { Page } from '@tcscan/contracts/endpoint';
import {
  UNDECIDED,
  type Lot,
  type LotItem,
  type LotQuery,
  type LotSummary,
} from '@tcscan/contracts/lots';
import { fromCents } from '@tcscan/contracts/money';
import { offerFor, quote, totalsOf, type Quote } from '@tcscan/contracts/offer';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, olderThanCursor, toPage } from '../../db/paging';
import { deals, lotItems, lots } from '../../db/schema';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';

export type LotRow = typeof lots.$inferSelect;
type ItemRow = typeof lotItems.$inferSelect;

type QuotedRow = Pick<ItemRow, 'condition' | 'offerOverride' | 'marketValue' | 'estimated'>;

function quoteOf(lot: LotRow, item: QuotedRow, prices: MarketPrice[]): Quote {
  const offerOverride = fromCents(item.offerOverride);
  if (lot.status === 'open')
    return quote({ prices, condition: item.condition, offerOverride }, lot);
  const marketValue = fromCents(item.marketValue);
  const offer = offerFor(marketValue, offerOverride, lot);
  return { marketValue, estimated: item.estimated, offer };
}

const summaryOf = (lot: LotRow, quotes: Quote[]): LotSummary => ({
  ...lot,
  createdAt: lot.createdAt.toISOString(),
  totals: totalsOf(quotes),
});

export class LotReader {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async list(userId: string, query: LotQuery): Promise<Page<LotSummary>> {
    const undecided = query.undecided && isAnyOf(lots.status, UNDECIDED);
    const rows = await this.db
      .select()
      .from(lots)
      .where(and(eq(lots.userId, userId), undecided, olderThanCursor(lots.id, query)))
      .orderBy(desc(lots.id))
      .limit(query.limit + 1);
    const page = toPage(rows, query.limit, ({ id }) => id);
    const ids = page.items.map(({ id }) => id);
    // Totals need no cards, only the two prices that an item of an open lot can be valued at.
    const contents = await this.db.rows<{
      id: string;
      items: (QuotedRow & { prices: MarketPrice[] | null })[];
    }>(sql`
      SELECT lots.id, json_agg(json_build_object(
        'condition', item.condition, 'offerOverride', offer_override,
        'marketValue', market_value, 'estimated', estimated,
        'prices', CASE WHEN status = 'open' THEN (
          SELECT json_agg(json_build_object('condition', condition, 'market', market / 100::float8))
          FROM prices WHERE card_id = item.card_id AND condition IN (item.condition, 'NM')) END
      )) AS items
      FROM lots JOIN lot_items item ON lot_id = lots.id
      WHERE ${isAnyOf(lots.id, ids)} GROUP BY lots.id`);
    const itemsOf = new Map(contents.map(({ id, items }) => [id, items]));
    const quotesOf = (lot: LotRow): Quote[] =>
      (itemsOf.get(lot.id) ?? []).map((item) => quoteOf(lot, item, item.prices ?? []));
    return { ...page, items: page.items.map((lot) => summaryOf(lot, quotesOf(lot))) };
  }

  async get(userId: string, id: string): Promise<Lot> {
    return this.present(await this.owned(userId, id));
  }

  async owned(userId: string, id: string): Promise<LotRow> {
    const [row] = await this.db
      .select()
      .from(lots)
      .where(and(eq(lots.userId, userId), eq(lots.id, id)));
    return found(row, 'lot');
  }

  async present(lot: LotRow): Promise<Lot> {
    const rows = await this.db
      .select()
      .from(lotItems)
      .where(eq(lotItems.lotId, lot.id))
      .orderBy(desc(lotItems.position));
    const items = await this.presentItems(lot, rows);
    const [deal] = await this.db
      .select({ id: deals.id })
      .from(deals)
      .where(eq(deals.lotId, lot.id));
    return { ...summaryOf(lot, items), items, dealId: deal?.id ?? null };
  }

  async presentItems(lot: LotRow, rows: ItemRow[]): Promise<LotItem[]> {
    const cards = await this.cards.byIds(rows.map(({ cardId }) => cardId));
    return rows.map((row) => {
      const priced = found(cards.get(row.cardId), 'card');
      const offerOverride = fromCents(row.offerOverride);
      return { ...row, ...priced, ...quoteOf(lot, row, priced.prices), offerOverride };
    });
  }
}
