import type { PricedCard } from '@tcscan/contracts/cards';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { dollarsOf, type TypedAmount } from '@tcscan/contracts/typed-amount';
import type { WishlistItem } from '@tcscan/contracts/wishlist';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { olderThanCursor, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { wishlistItems as wishes } from '../../db/schema';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';

const ownWish = (userId: string, id: string): SQL | undefined =>
  and(eq(wishes.userId, userId), eq(wishes.id, id));

const present = (row: typeof wishes.$inferSelect, priced: PricedCard): WishlistItem => ({
  ...row,
  ...priced,
  targetPrice: dollarsOf(row.targetPrice),
  targetPriceTyped: row.targetPrice,
});

export class Wishlist {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async list(userId: string, query: PageQuery): Promise<Page<WishlistItem>> {
    const rows = await this.db
      .select()
      .from(wishes)
      .where(and(eq(wishes.userId, userId), olderThanCursor(wishes.id, query)))
      .orderBy(desc(wishes.id))
      .limit(query.limit + 1);
    const cards = await this.cards.byIds(rows.map(({ cardId }) => cardId));
    const items = rows.map((row) => present(row, found(cards.get(row.cardId), 'card')));
    return toPage(items, query.limit, ({ id }) => id);
  }

  /** A card that is listed already keeps its place, and its target unless a new one is given. */
  async add(
    userId: string,
    { cardId, targetPrice }: { cardId: string; targetPrice?: TypedAmount | null },
  ): Promise<WishlistItem & { alreadyListed: boolean }> {
    const priced = await this.cards.require(cardId);
    // No constraint keeps a card from being listed twice, so two quick taps take turns here.
    await this.db.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${`wishlist ${userId}`}))`);
    const [listed] = await this.db
      .select()
      .from(wishes)
      .where(and(eq(wishes.userId, userId), eq(wishes.cardId, priced.card.id)));
    if (listed) {
      const item = await this.setTarget(userId, listed.id, targetPrice ?? listed.targetPrice);
      return { ...item, alreadyListed: true };
    }
    const rows = await this.db
      .insert(wishes)
      .values({ userId, cardId: priced.card.id, targetPrice })
      .returning();
    return { ...present(onlyRow(rows), priced), alreadyListed: false };
  }

  async setTarget(
    userId: string,
    id: string,
    targetPrice: TypedAmount | null,
  ): Promise<WishlistItem> {
    const [row] = await this.db
      .update(wishes)
      .set({ targetPrice })
      .where(ownWish(userId, id))
      .returning();
    const wish = found(row, 'wishlist entry');
    return present(wish, await this.cards.require(wish.cardId));
  }

  async remove(userId: string, id: string): Promise<void> {
    const [row] = await this.db.delete(wishes).where(ownWish(userId, id)).returning();
    found(row, 'wishlist entry');
  }
}
