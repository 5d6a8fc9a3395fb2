import { setImmediate as pause } from 'node:timers/promises';
import type {
  CollectionFilter,
  CollectionTotals,
  PortfolioSnapshot,
  TotalsCurrency,
} from '@tcscan/contracts/collection';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { fromCents, toCents } from '@tcscan/contracts/money';
import { knownValueOf } from '@tcscan/contracts/valuation';
import { and, desc, eq, exists, gt, isNull, lt, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { toPage } from '../../db/paging';
import { collectionItems, portfolioSnapshots as snapshots, users } from '../../db/schema';
import type { Platform } from '../../platform';
import type { JobData } from '../../platform/jobs';
import { denominationOf } from '../prices/copy-value';
import { entriesMatching, sumEntries } from './valuation';

/** Accounts valued by one job, which queues the next, so that none nears the job time limit. */
const ACCOUNTS_PER_JOB = 200;

/** What a collection is worth, now and on each past day. */
export class Portfolio {
  private readonly db: Database;

  constructor(private readonly platform: Platform) {
    this.db = platform.db;
  }

  totals(userId: string, query: CollectionFilter & TotalsCurrency): Promise<CollectionTotals> {
    return sumEntries(this.db, entriesMatching(userId, query), denominationOf(query));
  }

  async history(userId: string, { cursor, limit }: PageQuery): Promise<Page<PortfolioSnapshot>> {
    const rows = await this.db
      .select()
      .from(snapshots)
      .where(and(eq(snapshots.userId, userId), cursor ? lt(snapshots.date, cursor) : undefined))
      .orderBy(desc(snapshots.date))
      .limit(limit + 1);
    const inDollars = rows.map((row) => ({ ...row, totalValue: fromCents(row.totalValue) }));
    return toPage(inDollars, limit, ({ date }) => date);
  }

  /** Values every collection. Running it again on the same day replaces that day's values. */
  async takeSnapshots({
    date = new Date().toISOString().slice(0, 10),
    afterUserId = '',
  }: JobData['snapshot-portfolios']): Promise<void> {
    const { db } = this;
    const hasEntries = db
      .select()
      .from(collectionItems)
      .where(eq(collectionItems.userId, users.id));
    // An emptied collection goes on at 0, or its chart would pass over the days without cards.
    const hasHistory = db.select().from(snapshots).where(eq(snapshots.userId, users.id));
    const owners = await db
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          gt(users.id, afterUserId),
          isNull(users.deletedAt),
          or(exists(hasEntries), exists(hasHistory)),
        ),
      )
      .orderBy(users.id)
      .limit(ACCOUNTS_PER_JOB);

    for (const { id: userId } of owners) {
      const value = knownValueOf(await sumEntries(db, entriesMatching(userId, {})));
      if (value !== null) {
        const totalValue = toCents(value);
        await db
          .insert(snapshots)
          .values({ userId, date, totalValue })
          .onConflictDoUpdate({ target: [snapshots.userId, snapshots.date], set: { totalValue } });
      }
      await pause();
    }
    if (owners.length === ACCOUNTS_PER_JOB)
      await this.platform.jobs.enqueue('snapshot-portfolios', {
        date,
        afterUserId: owners.at(-1)?.id,
      });
  }
}
