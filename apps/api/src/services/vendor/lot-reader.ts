import type { PricedCard } from '@tcscan/contracts/cards';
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
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, olderThanCursor, toPage } from '../../db/paging';
import { deals, lotItems, lots } from '../../db/schema';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';

export type LotRow = typeof lots.$inferSelect;
type ItemRow = typeof lotItems.$inferSelect;

/** Only an open lot needs its cards' prices. */
function quoteOf(lot: LotRow, item: ItemRow, cards: Map<string, PricedCard>): Quote {
  const offerOverride = fromCents(item.offerOverride);
  if (lot.status === 'open') {
    const { prices } = found(cards.get(item.cardId), 'card');
    return quote({ prices, condition: item.condition, offerOverride }, lot);
  }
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
    const byLot = Map.groupBy(await this.rowsOf(page.items), ({ lotId }) => lotId);
    const itemsOf = ({ id }: LotRow): ItemRow[] => byLot.get(id) ?? [];
    const live = page.items.filter(({ status }) => status === 'open').flatMap(itemsOf);
    const cards = await this.cards.byIds(live.map(({ cardId }) => cardId));
    const quotesOf = (lot: LotRow): Quote[] => itemsOf(lot).map((row) => quoteOf(lot, row, cards));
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
    const items = await this.presentItems(lot, await this.rowsOf([lot]));
    const [deal] = await this.db
      .select({ id: deals.id })
      .from(deals)
      .where(eq(deals.lotId, lot.id));
    return { ...summaryOf(lot, items), items, dealId: deal?.id ?? null };
  }

  async presentItems(lot: LotRow, rows: ItemRow[]): Promise<LotItem[]> {
    const cards = await this.cards.byIds(rows.map(({ cardId }) => cardId));
    return rows.map((row) => ({
      ...row,
      ...found(cards.get(row.cardId), 'card'),
      ...quoteOf(lot, row, cards),
      offerOverride: fromCents(row.offerOverride),
    }));
  }

  private rowsOf(wanted: LotRow[]): Promise<ItemRow[]> {
    const ids = wanted.map(({ id }) => id);
    return this.db
      .select()
      .from(lotItems)
      .where(isAnyOf(lotItems.lotId, ids))
      .orderBy(desc(lotItems.position));
  }
}
