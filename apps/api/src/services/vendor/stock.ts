import type { Denomination } from '@tcscan/contracts/books';
import type { TotalsCurrency } from '@tcscan/contracts/collection';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { fromCents } from '@tcscan/contracts/money';
import type {
  NewAdjustment,
  StockAdjustment,
  StockItem,
  StockQuery,
  StockTotals,
} from '@tcscan/contracts/stock';
import { and, desc, eq, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, olderThanCursor, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { cards, stockAdjustments as adjustments, stockItems as stock } from '../../db/schema';
import { found, invalidField } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { copyHasWords } from '../catalog/copy-search';
import { copyValue, denominationOf, exchanged, totalsIn } from '../prices/copy-value';
import { withPrices } from '../prices/priced-copies';
import { lockVendorRecords } from './books';
import { StockBatches } from './stock-batches';

const IN_STOCK = sql`${stock.quantity} > 0`;
const company = sql`(${stock.slab}->>'company')`;
const OWN_TEXT = [stock.unlistedVariant, company, sql`${stock.slab}->>'cert'`];

const liveValue = copyValue({
  ...stock,
  condition: sql`CASE WHEN ${stock.slab} IS NULL THEN ${stock.condition} END`,
  company,
  grade: sql`(${stock.slab}->>'grade')::float8`,
});

export class Stock {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async list(userId: string, query: StockQuery): Promise<Page<StockItem>> {
    const { q, printingId = '', cursor, limit } = query;
    const variants = this.db
      .select({ id: cards.id })
      .from(cards)
      .where(eq(cards.printingId, printingId));
    const rows = await this.db
      .select()
      .from(stock)
      .where(
        and(
          eq(stock.userId, userId),
          IN_STOCK,
          cursor ? lt(stock.position, decodeCursor(cursor, z.int())) : undefined,
          printingId ? inArray(stock.cardId, variants) : undefined,
          q ? copyHasWords(q, stock.cardId, OWN_TEXT) : undefined,
        ),
      )
      .orderBy(desc(stock.position))
      .limit(limit + 1);
    const priced = await withPrices(this.db, this.cards, rows);
    const items = priced.map((batch) => ({ ...batch, unitCost: fromCents(batch.unitCost) }));
    return toPage(items, limit, ({ position }) => encodeCursor(position));
  }

  async totals(userId: string, query: TotalsCurrency): Promise<StockTotals> {
    const money = denominationOf(query);
    const sums = onlyRow(
      await this.db.rows<StockTotals>(sql`
        SELECT ${totalsIn(money)},
          coalesce(sum(quantity * ${exchanged(stock.unitCost, stock, money)}), 0) AS cost
        FROM ${stock}, LATERAL ${liveValue} live WHERE ${stock.userId} = ${userId} AND ${IN_STOCK}`),
    );
    return { ...sums, totalValue: fromCents(sums.totalValue), cost: fromCents(sums.cost) };
  }

  async adjust(userId: string, stockId: string, made: NewAdjustment): Promise<StockAdjustment> {
    await lockVendorRecords(this.db, userId);
    const own = and(eq(stock.userId, userId), eq(stock.id, stockId));
    const { quantity } = found((await this.db.select().from(stock).where(own))[0], 'stock row');
    if (quantity + made.change < 0)
      throw invalidField('change', `That is more than the ${quantity} in stock.`);
    await this.db
      .update(stock)
      .set({ quantity: quantity + made.change })
      .where(own);
    const { id } = onlyRow(
      await this.db
        .insert(adjustments)
        .values({ ...made, userId, stockId })
        .returning(),
    );
    return onlyRow(await this.readAdjustments(eq(adjustments.id, id), 1));
  }

  async adjustments(userId: string, query: PageQuery): Promise<Page<StockAdjustment>> {
    const wanted = and(eq(adjustments.userId, userId), olderThanCursor(adjustments.id, query));
    return toPage(await this.readAdjustments(wanted, query.limit + 1), query.limit, ({ id }) => id);
  }

  /**
   * The stock of the lines' cards, and the emptied batches that they name. The caller holds the
   * vendor's lock until it has saved them.
   */
  async batchesFor(
    userId: string,
    lines: { cardId: string; stockId: string | null }[],
    money: Denomination,
  ): Promise<StockBatches> {
    const cardIds = lines.map(({ cardId }) => cardId);
    const named = lines.flatMap(({ stockId }) => stockId ?? []);
    const batches = await this.db
      .select()
      .from(stock)
      .where(
        and(
          eq(stock.userId, userId),
          isAnyOf(stock.cardId, cardIds),
          or(IN_STOCK, isAnyOf(stock.id, named)),
        ),
      )
      .orderBy(stock.position);
    return new StockBatches(userId, money, batches);
  }

  async save({ changed }: StockBatches): Promise<void> {
    if (changed.size === 0) return;
    await this.db
      .insert(stock)
      .values([...changed])
      .onConflictDoUpdate({ target: stock.id, set: { quantity: sql`excluded.quantity` } });
  }

  private async readAdjustments(
    wanted: SQL | undefined,
    limit: number,
  ): Promise<StockAdjustment[]> {
    const rows = await this.db
      .select({ made: adjustments, batch: stock })
      .from(adjustments)
      .innerJoin(stock, eq(stock.id, adjustments.stockId))
      .where(wanted)
      .orderBy(desc(adjustments.id))
      .limit(limit);
    const priced = await this.cards.byIds(rows.map(({ batch }) => batch.cardId));
    return rows.map(({ made, batch }) => ({
      ...batch,
      ...made,
      card: found(priced.get(batch.cardId), 'card').card,
      createdAt: made.createdAt.toISOString(),
    }));
  }
}
