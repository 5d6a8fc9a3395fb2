import type { Denomination } from '@tcscan/contracts/books';
import { copyOf, foreignLanguage } from '@tcscan/contracts/copy';
import {
  cashFor,
  NAMED_CARDS,
  type Deal,
  type DealDetail,
  type DealQuery,
  type NewDeal,
} from '@tcscan/contracts/deals';
import type { Page } from '@tcscan/contracts/endpoint';
import { fromCents, toCents } from '@tcscan/contracts/money';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { cards, dealItems, deals, lots, printings, shows } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import {
  alreadyRecorded,
  denominationToday,
  inserted,
  lockVendorRecords,
  newestFirst,
  olderThan,
} from './books';
import type { StockBatches } from './stock-batches';
import type { Shows } from './shows';
import type { Stock } from './stock';

type DealItem = Omit<typeof dealItems.$inferSelect, 'dealId'>;
type Entry = NewDeal & Denomination & { lotId?: string };

const NOT_IN_STOCK =
  'Not in stock in this condition, variant and language. Enter what it cost you.';

/** Cards leave before any arrive, so that a trade cannot sell the copy that it brings in. */
function moveStock(inventory: StockBatches, lines: DealItem[]): void {
  const outgoing = lines.filter(({ direction }) => direction === 'out');
  for (const line of outgoing) Object.assign(line, inventory.take(line));
  const missing = outgoing.filter(({ cost }) => cost === null);
  if (missing.length > 0) {
    const fields = missing.map(({ line }) => [`items.${line}.cost`, NOT_IN_STOCK]);
    throw new Refusal('conflict', 'A card is not in stock. Enter what it cost, or take it out.', {
      fields: Object.fromEntries(fields),
    });
  }
  for (const line of lines)
    if (line.direction === 'in') line.stockId = inventory.put(line, line.price);
}

/** Gives the first line whose copy has left stock since, if there is one. */
function moveStockBack(inventory: StockBatches, lines: DealItem[]): DealItem | undefined {
  for (const line of lines) {
    if (line.direction === 'out' && line.stockId) inventory.giveBack(line, line.stockId);
    if (line.direction === 'in' && !inventory.takeBack(line, line.price, line.stockId)) return line;
  }
  return undefined;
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
    const older = olderThan(deals, query.cursor);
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
    const items = deal.items.map((item) => {
      const { card } = found(cards.get(item.cardId), 'card');
      return { ...item, cardId: card.id, language: foreignLanguage(card, item.language ?? null) };
    });
    const money = await denominationToday(this.db, deal.currency);
    const id = await this.enter(userId, { ...deal, ...money, items });
    return onlyRow(await this.read(userId, eq(deals.id, id), 1));
  }

  async void(userId: string, id: string): Promise<DealDetail> {
    await lockVendorRecords(this.db, userId);
    const deal = await this.get(userId, id);
    if (deal.voidedAt) return deal;
    if (deal.showId) await this.shows.requireActive(userId, deal.showId);
    const lines = await this.db.select().from(dealItems).where(eq(dealItems.dealId, id));
    const inventory = await this.stock.batchesFor(userId, lines, deal);
    const gone = moveStockBack(inventory, lines);
    if (gone) {
      const { name } = (await this.cards.require(gone.cardId)).card;
      const advice = 'Void its sale or adjust it back into stock first.';
      throw new Refusal('conflict', `${name} from this deal is no longer in stock. ${advice}`);
    }
    await this.stock.save(inventory);
    await this.db.update(deals).set({ voidedAt: new Date() }).where(eq(deals.id, id));
    return this.get(userId, id);
  }

  /** Writes a deal and moves its stock. The caller holds the lock and has resolved the cards. */
  async enter(userId: string, { items, cashIn, cashOut, ...deal }: Entry): Promise<string> {
    // Before the stock is looked at: a repeated sale must hear this, not that its card is gone.
    if (deal.id && (await this.db.$count(deals, eq(deals.id, deal.id))))
      throw alreadyRecorded('deal');
    if (deal.showId) await this.shows.requireActive(userId, deal.showId);
    const lines = items.map<DealItem>((item, line) => ({
      ...item,
      ...copyOf(item),
      line,
      stockId: null,
      price: toCents(item.price),
      cost: item.direction === 'out' && item.cost != null ? toCents(item.cost) : null,
    }));
    const inventory = await this.stock.batchesFor(userId, lines, deal);
    moveStock(inventory, lines);
    await this.stock.save(inventory);

    const cash = (cashIn ?? cashOut) === undefined ? cashFor(items) : { cashIn, cashOut };
    const sold = lines.filter(({ direction }) => direction === 'out');
    const rows = await this.db
      .insert(deals)
      .values({
        ...deal,
        userId,
        cashIn: toCents(cash.cashIn ?? 0),
        cashOut: toCents(cash.cashOut ?? 0),
        revenue: sold.reduce((sum, { price }) => sum + price, 0),
        costOfGoods: sold.reduce((sum, { cost }) => sum + (cost ?? 0), 0),
      })
      .onConflictDoNothing()
      .returning({ id: deals.id });
    const { id } = inserted(rows, 'deal');
    await this.db.insert(dealItems).values(lines.map((line) => ({ ...line, dealId: id })));
    return id;
  }

  private async read(userId: string, condition: SQL | undefined, limit: number): Promise<Deal[]> {
    const rows = await this.db
      .select({ deal: deals, showName: shows.name, customerLabel: lots.customerLabel })
      .from(deals)
      .leftJoin(shows, eq(shows.id, deals.showId))
      .leftJoin(lots, eq(lots.id, deals.lotId))
      .where(and(eq(deals.userId, userId), condition))
      .orderBy(...newestFirst(deals))
      .limit(limit);
    const ids = rows.map(({ deal }) => deal.id);
    const named = await this.db
      .select({ line: dealItems, name: printings.name })
      .from(dealItems)
      .innerJoin(cards, eq(cards.id, dealItems.cardId))
      .innerJoin(printings, eq(printings.id, cards.printingId))
      .where(isAnyOf(dealItems.dealId, ids))
      .orderBy(dealItems.line);
    const linesOf = Map.groupBy(named, ({ line }) => line.dealId);
    return rows.map(({ deal, ...labels }) => {
      const lines = linesOf.get(deal.id) ?? [];
      const dearestFirst = lines.toSorted((a, b) => b.line.price - a.line.price);
      return {
        ...deal,
        ...labels,
        cardNames: [...new Set(dearestFirst.map(({ name }) => name))].slice(0, NAMED_CARDS),
        items: lines.map(({ line }) => ({
          ...line,
          price: fromCents(line.price),
          cost: fromCents(line.cost),
        })),
        cashIn: fromCents(deal.cashIn),
        cashOut: fromCents(deal.cashOut),
        profit: fromCents(deal.revenue - deal.costOfGoods),
        createdAt: deal.createdAt.toISOString(),
        voidedAt: deal.voidedAt?.toISOString() ?? null,
      };
    });
  }
}
