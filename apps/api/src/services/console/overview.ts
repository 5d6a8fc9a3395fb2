import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ReportedCard } from '@tcscan/contracts/console-cards';
import { GAMES, type Game } from '@tcscan/contracts/games';
import { OVERVIEW_DAYS, type GameHealth, type Overview } from '@tcscan/contracts/overview';
import { and, count, eq, gt, inArray, max, min, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { onlyRow } from '../../db/rows';
import { cards, pictures, prices, printings, syncRuns, tickets } from '../../db/schema';
import type { Platform } from '../../platform';
import { isStale, syncStatus } from '../sync/sync-status';

const MOST_REPORTED = 10;
/** Counting a game reads all of it, so a count is kept for this many times as long as it took. */
const KEPT_PER_COST = 100;

const inPeriod = gt(tickets.createdAt, sql`now() - make_interval(days => ${OVERVIEW_DAYS})`);

export class ConsoleOverview {
  private readonly games = new LRUCache<Game, GameHealth>({
    max: GAMES.length,
    ttl: 1,
    fetchMethod: async (game, _, { options }) => {
      const started = performance.now();
      const health = await this.healthOf(game);
      options.ttl = Math.ceil((performance.now() - started) * KEPT_PER_COST);
      await letOthersRun();
      return health;
    },
  });

  constructor(
    private readonly platform: Platform,
    private readonly reports: { mostReported(among: SQL, limit: number): Promise<ReportedCard[]> },
  ) {}

  async get(): Promise<Overview> {
    const games: GameHealth[] = [];
    for (const game of GAMES) games.push(await this.games.forceFetch(game));
    return {
      ...(await this.queue()),
      ...(await this.service()),
      mostReported: await this.reports.mostReported(inPeriod, MOST_REPORTED),
      games,
      sync: await this.sync(),
    };
  }

  private async queue(): Promise<Pick<Overview, 'open' | 'unassigned' | 'longestWaitSince'>> {
    const { open, assigned, since } = onlyRow(
      await this.platform.db
        .select({
          open: count(),
          assigned: count(tickets.assigneeId),
          since: min(tickets.waitingSince),
        })
        .from(tickets)
        .where(eq(tickets.status, 'open')),
    );
    return { open, unassigned: open - assigned, longestWaitSince: since?.toISOString() ?? null };
  }

  private async service(): Promise<Pick<Overview, 'medianFirstReplySeconds' | 'helped'>> {
    const wait = sql`extract(epoch FROM ${tickets.firstReplyAt} - ${tickets.createdAt})::float8`;
    const { median, ...helped } = onlyRow(
      await this.platform.db
        .select({
          median: sql<number | null>`percentile_cont(0.5) WITHIN GROUP (ORDER BY ${wait})`,
          yes: sql<number>`count(*) FILTER (WHERE ${tickets.helped})`,
          no: sql<number>`count(*) FILTER (WHERE NOT ${tickets.helped})`,
        })
        .from(tickets)
        .where(inPeriod),
    );
    return { medianFirstReplySeconds: median, helped };
  }

  private async sync(): Promise<Overview['sync']> {
    const { health, lastRun } = await syncStatus(this.platform);
    const { at } = onlyRow(
      await this.platform.db
        .select({ at: max(syncRuns.finishedAt) })
        .from(syncRuns)
        .where(inArray(syncRuns.outcome, ['imported', 'unchanged'])),
    );
    return {
      state: health,
      lastSuccessAt: at?.toISOString() ?? null,
      failure: lastRun?.error || null,
    };
  }

  private async healthOf(game: Game): Promise<GameHealth> {
    const { db, demo } = this.platform;
    const ofGame = and(eq(printings.game, game), demo ? undefined : eq(printings.sample, false));
    const { total, pictured } = onlyRow(
      await db
        .select({ total: count(), pictured: count(pictures.id) })
        .from(printings)
        .leftJoin(pictures, and(eq(pictures.printingId, printings.id), eq(pictures.face, 0)))
        .where(ofGame),
    );
    const { newestPrice } = onlyRow(
      await db
        .select({ newestPrice: max(prices.date) })
        .from(printings)
        .innerJoin(cards, eq(cards.printingId, printings.id))
        .innerJoin(prices, eq(prices.cardId, cards.id))
        .where(ofGame),
    );
    const stale = newestPrice !== null && isStale(newestPrice);
    return { game, printings: total, missingPictures: total - pictured, newestPrice, stale };
  }
}
