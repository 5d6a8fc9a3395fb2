import { exchange } from '@tcscan/contracts/books';
import type { Page } from '@tcscan/contracts/endpoint';
import { fromCents, toCents } from '@tcscan/contracts/money';
import {
  MAX_EXPENSES,
  type Expense,
  type NewExpense,
  type NewShow,
  type Show,
  type ShowQuery,
} from '@tcscan/contracts/shows';
import { and, count, eq, isNotNull, isNull, sum } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { deals, expenses, shows } from '../../db/schema';
import { found, Refusal } from '../../errors';
import { denominationToday, inserted, lockVendorRecords, newestFirst, olderThan } from './books';

type ShowRow = typeof shows.$inferSelect;

const HAS_STATUS = { active: isNull(shows.closedAt), closed: isNotNull(shows.closedAt) };

const toExpense = (row: typeof expenses.$inferSelect): Expense => ({
  ...row,
  amount: fromCents(row.amount),
});

export class Shows {
  constructor(private readonly db: Database) {}

  async list(userId: string, query: ShowQuery): Promise<Page<Show>> {
    const inStatus = query.status && HAS_STATUS[query.status];
    const rows = await this.db
      .select()
      .from(shows)
      .where(and(eq(shows.userId, userId), inStatus, olderThan(shows, query.cursor)))
      .orderBy(...newestFirst(shows))
      .limit(query.limit + 1);
    return toPage(await this.summarise(rows), query.limit, ({ id }) => id);
  }

  async create(userId: string, show: NewShow): Promise<Show> {
    const money = await denominationToday(this.db, show.currency);
    const rows = await this.db
      .insert(shows)
      .values({ ...show, ...money, userId })
      .onConflictDoNothing()
      .returning();
    return onlyRow(await this.summarise([inserted(rows, 'show')]));
  }

  async get(userId: string, id: string): Promise<Show> {
    return onlyRow(await this.summarise([await this.owned(userId, id)]));
  }

  async close(userId: string, id: string): Promise<Show> {
    await lockVendorRecords(this.db, userId);
    await this.db
      .update(shows)
      .set({ closedAt: new Date() })
      .where(and(eq(shows.userId, userId), eq(shows.id, id), HAS_STATUS.active));
    return this.get(userId, id);
  }

  /** It then stays active until the caller's transaction ends. */
  async requireActive(userId: string, id: string): Promise<void> {
    await lockVendorRecords(this.db, userId);
    if ((await this.owned(userId, id)).closedAt) {
      throw new Refusal('conflict', 'That show is closed, so its deals and expenses are final.');
    }
  }

  async expensesOf(userId: string, id: string): Promise<Page<Expense>> {
    await this.owned(userId, id);
    const rows = await this.db
      .select()
      .from(expenses)
      .where(eq(expenses.showId, id))
      .orderBy(expenses.createdAt, expenses.id);
    return { items: rows.map(toExpense), nextCursor: null };
  }

  async addExpense(userId: string, showId: string, expense: NewExpense): Promise<Expense> {
    await this.requireActive(userId, showId);
    if ((await this.db.$count(expenses, eq(expenses.showId, showId))) >= MAX_EXPENSES)
      throw new Refusal('conflict', `A show can have at most ${MAX_EXPENSES} expenses.`);
    const rows = await this.db
      .insert(expenses)
      .values({ ...expense, showId, amount: toCents(expense.amount) })
      .onConflictDoNothing()
      .returning();
    return toExpense(inserted(rows, 'expense'));
  }

  async removeExpense(userId: string, showId: string, id: string): Promise<void> {
    await this.requireActive(userId, showId);
    const [row] = await this.db
      .delete(expenses)
      .where(and(eq(expenses.showId, showId), eq(expenses.id, id)))
      .returning();
    found(row, 'expense');
  }

  private async owned(userId: string, id: string): Promise<ShowRow> {
    const [row] = await this.db
      .select()
      .from(shows)
      .where(and(eq(shows.userId, userId), eq(shows.id, id)));
    return found(row, 'show');
  }

  /** A closed show's deals never change and each keeps its rate, so its figures need no storing. */
  private async summarise(rows: ShowRow[]): Promise<Show[]> {
    const ids = rows.map(({ id }) => id);
    const group = { showId: deals.showId, currency: deals.currency, perDollar: deals.perDollar };
    const takings = await this.db
      .select({
        ...group,
        deals: count(),
        revenue: sum(deals.revenue).mapWith(Number),
        costOfGoods: sum(deals.costOfGoods).mapWith(Number),
      })
      .from(deals)
      .where(and(isAnyOf(deals.showId, ids), isNull(deals.voidedAt)))
      .groupBy(...Object.values(group));
    const spending = await this.db
      .select({ showId: expenses.showId, cents: sum(expenses.amount).mapWith(Number) })
      .from(expenses)
      .where(isAnyOf(expenses.showId, ids))
      .groupBy(expenses.showId);

    return rows.map((show) => {
      const spent = spending.find(({ showId }) => showId === show.id)?.cents ?? 0;
      let [revenue, costOfGoods, dealCount, convertedCount] = [0, 0, 0, 0];
      for (const taken of takings.filter(({ showId }) => showId === show.id)) {
        revenue += exchange(taken.revenue, taken, show);
        costOfGoods += exchange(taken.costOfGoods, taken, show);
        dealCount += taken.deals;
        if (taken.currency !== show.currency) convertedCount += taken.deals;
      }
      return {
        ...show,
        status: show.closedAt ? 'closed' : 'active',
        closedAt: show.closedAt?.toISOString() ?? null,
        summary: {
          revenue: fromCents(revenue),
          costOfGoods: fromCents(costOfGoods),
          expenses: fromCents(spent),
          profit: fromCents(revenue - costOfGoods - spent),
          dealCount,
          convertedCount,
        },
      };
    });
  }
}
