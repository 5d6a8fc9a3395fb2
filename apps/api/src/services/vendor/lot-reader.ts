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
import type { Pricing } from '@tcscan/contracts/valuation';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, toPage } from '../../db/paging';
import { deals, lotItems, lots } from '../../db/schema';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { withPrices } from '../prices/priced-copies';
import { newestFirst, olderThan } from './books';

export type LotRow = typeof lots.$inferSelect;
type ItemRow = typeof lotItems.$inferSelect;

type FrozenRow = Pick<ItemRow, 'offerOverride' | 'marketValue' | 'estimated'>;

function frozenQuote(lot: LotRow, item: FrozenRow): Quote {
  const marketValue = fromCents(item.marketValue);
  const offer = offerFor(marketValue, fromCents(item.offerOverride), lot);
  return { marketValue, estimated: item.estimated, offer };
}

function quoteOf(lot: LotRow, item: ItemRow & Pricing): Quote {
  if (lot.status !== 'open') return frozenQuote(lot, item);
  return quote({ ...item, offerOverride: fromCents(item.offerOverride) }, lot);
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
      .where(and(eq(lots.userId, userId), undecided, olderThan(lots, query.cursor)))
      .orderBy(...newestFirst(lots))
      .limit(query.limit + 1);
    const page = toPage(rows, query.limit, ({ id }) => id);
    const quotes = await this.quotesOf(page.items);
    return { ...page, items: page.items.map((lot) => summaryOf(lot, quotes(lot))) };
  }

  /** Only open lots need their cards. The rest, which pile up, are read in one cell a lot. */
  private async quotesOf(listed: LotRow[]): Promise<(lot: LotRow) => Quote[]> {
    const idsOf = (open: boolean): string[] =>
      listed.filter(({ status }) => (status === 'open') === open).map(({ id }) => id);
    const rows = await this.db
      .select()
      .from(lotItems)
      .where(isAnyOf(lotItems.lotId, idsOf(true)));
    const live = Map.groupBy(await withPrices(this.db, this.cards, rows), ({ lotId }) => lotId);
    const contents = await this.db.rows<{ id: string; items: FrozenRow[] }>(sql`
      SELECT lot_id AS id, json_agg(json_build_object(
        'offerOverride', offer_override, 'marketValue', market_value, 'estimated', estimated
      )) AS items
      FROM lot_items WHERE ${isAnyOf(lotItems.lotId, idsOf(false))} GROUP BY lot_id`);
    const frozen = new Map(contents.map(({ id, items }) => [id, items]));
    return (lot) =>
      live.get(lot.id)?.map((item) => quoteOf(lot, item)) ??
      frozen.get(lot.id)?.map((item) => frozenQuote(lot, item)) ??
      [];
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
      .select({ id: deals.id, voidedAt: deals.voidedAt })
      .from(deals)
      .where(eq(deals.lotId, lot.id));
    return {
      ...summaryOf(lot, items),
      items,
      dealId: deal?.id ?? null,
      dealVoided: Boolean(deal?.voidedAt),
    };
  }

  async presentItems(lot: LotRow, rows: ItemRow[]): Promise<LotItem[]> {
    return (await withPrices(this.db, this.cards, rows)).map((item) => ({
      ...item,
      ...quoteOf(lot, item),
      offerOverride: fromCents(item.offerOverride),
    }));
  }
}
