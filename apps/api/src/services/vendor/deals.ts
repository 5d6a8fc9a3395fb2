import type { Denomination } from '@tcscan/contracts/books';
import {
  cashFor,
  type Deal,
  type DealDetail,
  type DealQuery,
  type NewDeal,
} from '@tcscan/contracts/deals';
import type { Page } from '@tcscan/contracts/endpoint';
import { fromCents, toCents } from '@tcscan/contracts/money';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, olderThanCursor, toPage } from '../../db/paging';
import { dealItems, deals, shows } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { denominationToday, lockVendorRecords } from './books';
import type { StockBatches } from './stock-batches';
import type { Shows } from './shows';
import type { Stock } from './stock';

type DealItem = Omit<typeof dealItems.$inferSelect, 'dealId'>;
type Entry = NewDeal & Denomination & { lotId?: string };

const NOT_IN_STOCK = 'Not in stock in this condition. Enter what it cost you.';

/** Cards leave before any arrive, so that a trade cannot sell the copy that it brings in. */
function moveStock(inventory: StockBatches, lines: DealItem[]): void {
  const outgoing = lines.filter(({ direction }) => direction === 'out');
  for (const line of outgoing) line.cost = inventory.take(line) ?? line.cost;
  const missing = outgoing.filter(({ cost }) => cost === null);
  if (missing.length > 0) {
    const fields = missing.map(({ line }) => [`items.${line}.cost`, NOT_IN_STOCK]);
    throw new Refusal('conflict', 'A card is not in stock. Enter what it cost, or take it out.', {
      fields: Object.fromEntries(fields),
    });
  }
  for (const line of lines) if (line.direction === 'in') inventory.put(line, line.price);
}

export class Deals {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly stock: Stock,
    private readonly shows: Shows,
  ) {}

  async list(userId: string, query: DealQuery): Promise<Page<Deal>> {
    const ofShow = query.showId ? eq(deals.showId, query.showId) : undefined;
    const older = olderThanCursor(deals.id, query);
    const rows = await this.read(userId, and(ofShow, older), query.limit + 1);
    return toPage(rows, query.limit, ({ id }) => id);
  }

  async get(userId: string, id: string): Promise<DealDetail> {
    const deal = found((await this.read(userId, eq(deals.id, id), 1))[0], 'deal');
    const cards = await this.cards.byIds(deal.items.map(({ cardId }) => cardId));
    const items = deal.items.map((item) => ({ ...item, ...found(cards.get(item.cardId), 'card') }));
    return { ...deal, items };
  }

  async record(userId: string, deal: NewDeal): Promise<Deal> {
    await lockVendorRecords(this.db, userId);
    const cards = await this.cards.byIds(deal.items.map(({ cardId }) => cardId));
    const items = deal.items.map((item) => ({
      ...item,
      cardId: found(cards.get(item.cardId), 'card').card.id,
    }));
    const money = await denominationToday(this.db, deal.currency);
    const id = await this.enter(userId, { ...deal, ...money, items });
    return (await this.read(userId, eq(deals.id, id), 1))[0];
  }

  /** Writes a deal and moves its stock. The caller holds the lock and has resolved the cards. */
  async enter(userId: string, { items, cashIn, cashOut, ...deal }: Entry): Promise<string> {
    if (deal.showId) await this.shows.requireActive(userId, deal.showId);
    const lines = items.map((item, line) => ({
      ...item,
      line,
      price: toCents(item.price),
      cost: item.direction === 'out' && item.cost != null ? toCents(item.cost) : null,
    }));
    const cardIds = lines.map(({ cardId }) => cardId);
    const inventory = await this.stock.shelfOf(userId, cardIds, deal);
    moveStock(inventory, lines);
    await this.stock.save(inventory);

    const cash = (cashIn ?? cashOut) === undefined ? cashFor(items) : { cashIn, cashOut };
    const sold = lines.filter(({ direction }) => direction === 'out');
    const [{ id }] = await this.db
      .insert(deals)
      .values({
        ...deal,
        userId,
        cashIn: toCents(cash.cashIn ?? 0),
        cashOut: toCents(cash.cashOut ?? 0),
        revenue: sold.reduce((sum, { price }) => sum + price, 0),
        costOfGoods: sold.reduce((sum, { cost }) => sum + (cost ?? 0), 0),
      })
      .returning({ id: deals.id });
    await this.db.insert(dealItems).values(lines.map((line) => ({ ...line, dealId: id })));
    return id;
  }

  private async read(userId: string, condition: SQL | undefined, limit: number): Promise<Deal[]> {
    const rows = await this.db
      .select({ deal: deals, showName: shows.name })
      .from(deals)
      .leftJoin(shows, eq(shows.id, deals.showId))
      .where(and(eq(deals.userId, userId), condition))
      .orderBy(desc(deals.id))
      .limit(limit);
    const ids = rows.map(({ deal }) => deal.id);
    const lines = await this.db
      .select()
      .from(dealItems)
      .where(isAnyOf(dealItems.dealId, ids))
      .orderBy(dealItems.line);
    const linesOf = Map.groupBy(lines, ({ dealId }) => dealId);
    return rows.map(({ deal, showName }) => ({
      ...deal,
      showName,
      items: (linesOf.get(deal.id) ?? []).map((line) => ({
        ...line,
        price: fromCents(line.price),
        cost: fromCents(line.cost),
      })),
      cashIn: fromCents(deal.cashIn),
      cashOut: fromCents(deal.cashOut),
      profit: fromCents(deal.revenue - deal.costOfGoods),
      createdAt: deal.createdAt.toISOString(),
    }));
  }
}
