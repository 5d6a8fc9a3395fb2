import { createHash } from 'node:crypto';
import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { rateWindows } from '../db/schema';
import { Refusal } from '../errors';

export interface RateLimit {
  /** A plural that fits "Too many …". */
  of: string;
  max: number;
  windowMinutes: number;
}

/** Counts one use by `who`, and refuses it past the limit. All instances share the count. */
export type SpendRate = (limit: RateLimit, who: string) => Promise<void>;

export async function forgetEndedRateWindows(db: Database): Promise<void> {
  await db.delete(rateWindows).where(lt(rateWindows.endsAt, new Date()));
}

export function createRateLimits(db: Database): SpendRate {
  return async ({ of, max, windowMinutes }, who) => {
    // Hashed, because `who` can be an e-mail or network address.
    const key = createHash('sha256').update(`${of} ${who}`).digest('base64url');
    const endsAt = sql`now() + make_interval(mins => ${windowMinutes})`;
    const ended = sql`${rateWindows.endsAt} <= now()`;
    const [window] = await db
      .insert(rateWindows)
      .values({ key, count: 1, endsAt })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          count: sql`CASE WHEN ${ended} THEN 1 ELSE ${rateWindows.count} + 1 END`,
          endsAt: sql`CASE WHEN ${ended} THEN ${endsAt} ELSE ${rateWindows.endsAt} END`,
        },
      })
      .returning();
    if (!window || window.count <= max) return;
    const retryAfterSeconds = Math.max(1, Math.ceil((window.endsAt.getTime() - Date.now()) / 1000));
    const wait = `${Math.ceil(retryAfterSeconds / 60)} min`;
    throw new Refusal('rate_limited', `Too many ${of}. Try again in ${wait}.`, {
      retryAfterSeconds,
    });
  };
}
