import { MAX_BINDERS, type Binder } from '@tcscan/contracts/binders';
import type { Page } from '@tcscan/contracts/endpoint';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { binders, collectionItems } from '../../db/schema';
import { found, Refusal } from '../../errors';

const ownBinder = (userId: string, id: string): SQL | undefined =>
  and(eq(binders.userId, userId), eq(binders.id, id));

const present = (row: typeof binders.$inferSelect): Binder => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export class Binders {
  constructor(private readonly db: Database) {}

  async list(userId: string): Promise<Page<Binder>> {
    const rows = await this.db
      .select()
      .from(binders)
      .where(eq(binders.userId, userId))
      .orderBy(binders.createdAt, binders.id);
    return { items: rows.map(present), nextCursor: null };
  }

  async create(userId: string, binder: { id?: string; name: string }): Promise<Binder> {
    if ((await this.db.$count(binders, eq(binders.userId, userId))) >= MAX_BINDERS)
      throw new Refusal('conflict', `You can have at most ${MAX_BINDERS} binders.`);
    const [row] = await this.db
      .insert(binders)
      .values({ ...binder, userId })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new Refusal('conflict', 'That binder exists already.');
    return present(row);
  }

  async rename(userId: string, id: string, name: string): Promise<Binder> {
    const [row] = await this.db
      .update(binders)
      .set({ name })
      .where(ownBinder(userId, id))
      .returning();
    return present(found(row, 'binder'));
  }

  async remove(userId: string, id: string): Promise<void> {
    const [row] = await this.db.select().from(binders).where(ownBinder(userId, id)).for('update');
    found(row, 'binder');
    await this.db
      .update(collectionItems)
      .set({ binderId: null })
      .where(and(eq(collectionItems.userId, userId), eq(collectionItems.binderId, id)));
    await this.db.delete(binders).where(ownBinder(userId, id));
  }

  /** Those of `ids` that the user has. They cannot be deleted until the caller's transaction ends. */
  async stillOwned(userId: string, ids: (string | null | undefined)[]): Promise<Set<string>> {
    const wanted = [...new Set(ids)].filter((id) => id != null);
    if (wanted.length === 0) return new Set();
    const owned = await this.db
      .select({ id: binders.id })
      .from(binders)
      .where(and(eq(binders.userId, userId), isAnyOf(binders.id, wanted)))
      .for('key share');
    return new Set(owned.map(({ id }) => id));
  }
}
