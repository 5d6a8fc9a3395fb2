import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { rateWindows } from '../db/schema';
import { Refusal } from '../errors';
import { keyedHash } from './keyed-hash';

export interface RateLimit {
  /** A plural that fits "Too many …". */
  of: string;
  max: number;
  windowMinutes: number;
}

/** Refuses `who` once the limit is used up, else counts `cost` uses. All instances share the count. */
export type SpendRate = (limit: RateLimit, who: string, cost?: number) => Promise<void>;

export async function forgetEndedRateWindows(db: Database): Promise<void> {
  await db.delete(rateWindows).where(lt(rateWindows.endsAt, new Date()));
}

export function createRateLimits(db: Database, secret: string): SpendRate {
  return async ({ of, max, windowMinutes }, who, cost = 1) => {
    // Hashed, because `who` can be an e-mail or network address.
    const key = keyedHash(secret, of, who);
    const endsAt = sql`now() + make_interval(mins => ${windowMinutes})`;
    const ended = sql`${rateWindows.endsAt} <= now()`;
    const [window] = await db
      .insert(rateWindows)
      .values({ key, count: cost, endsAt })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          count: sql`CASE WHEN ${ended} THEN 0 ELSE ${rateWindows.count} END + ${cost}`,
          endsAt: sql`CASE WHEN ${ended} THEN ${endsAt} ELSE ${rateWindows.endsAt} END`,
        },
      })
      .returning();
    if (!window || window.count - cost < max) return;
    const retryAfterSeconds = Math.max(1, Math.ceil((window.endsAt.getTime() - Date.now()) / 1000));
    const wait = `${Math.ceil(retryAfterSeconds / 60)} min`;
    throw new Refusal('rate_limited', `Too many ${of}. Try again in ${wait}.`, {
      retryAfterSeconds,
    });
  };
}
