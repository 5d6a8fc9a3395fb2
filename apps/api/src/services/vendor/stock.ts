import type { Denomination } from '@tcscan/contracts/books';
import type { Page } from '@tcscan/contracts/endpoint';
import { fromCents } from '@tcscan/contracts/money';
import type { StockItem, StockQuery } from '@tcscan/contracts/stock';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, toPage } from '../../db/paging';
import { cards, printings, stockItems as stock } from '../../db/schema';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { StockBatches } from './stock-batches';

/** The set total of "44/167" is passed over, since a catalog may list the card as 44. */
const hasEveryWordOf = (text: string): SQL => sql`NOT EXISTS (
  SELECT FROM unnest((SELECT string_to_array(search_words(${text}), ' '))) word
  WHERE word NOT LIKE '/%' AND strpos(${printings.searchText} || ' ' || lower(${cards.variant}), word) = 0)`;

export class Stock {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async list(userId: string, { q, cursor, limit }: StockQuery): Promise<Page<StockItem>> {
    const older = cursor ? lt(stock.position, decodeCursor(cursor, z.int())) : undefined;
    const rows = await this.db
      .select({ batch: stock })
      .from(stock)
      .innerJoin(cards, eq(cards.id, stock.cardId))
      .innerJoin(printings, eq(printings.id, cards.printingId))
      .where(and(eq(stock.userId, userId), older, q ? hasEveryWordOf(q) : undefined))
      .orderBy(desc(stock.position))
      .limit(limit + 1);
    const priced = await this.cards.byIds(rows.map(({ batch }) => batch.cardId));
    const items = rows.map(({ batch }) => ({
      ...batch,
      ...found(priced.get(batch.cardId), 'card'),
      unitCost: fromCents(batch.unitCost),
    }));
    return toPage(items, limit, ({ position }) => encodeCursor(position));
  }

  /** The caller holds the lock on the books until it has saved the inventory. */
  async shelfOf(userId: string, cardIds: string[], money: Denomination): Promise<StockBatches> {
    const batches = await this.db
      .select()
      .from(stock)
      .where(and(eq(stock.userId, userId), isAnyOf(stock.cardId, cardIds)))
      .orderBy(stock.position);
    return new StockBatches(userId, money, batches);
  }

  async save({ changed }: StockBatches): Promise<void> {
    const soldOut = [...changed].filter(({ quantity }) => quantity === 0).map(({ id }) => id);
    const left = [...changed].filter(({ quantity }) => quantity > 0);
    if (soldOut.length > 0) await this.db.delete(stock).where(isAnyOf(stock.id, soldOut));
    if (left.length === 0) return;
    await this.db
      .insert(stock)
      .values(left)
      .onConflictDoUpdate({ target: stock.id, set: { quantity: sql`excluded.quantity` } });
  }
}
