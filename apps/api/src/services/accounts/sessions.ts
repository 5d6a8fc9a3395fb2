import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@tcscan/contracts/account';
import { addDays } from 'date-fns';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { deletedSessions, sessions, users } from '../../db/schema';
import { Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { Users } from './users';

export const SESSION_DAYS = 60;
export const DELETION_NOTICE_DAYS = 365;

// A token is random, so a plain hash is enough to make a stolen database or backup useless.
const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

export const signInNeeded = (): Refusal => new Refusal('unauthenticated', 'Sign in to continue.');

/** Every request pays for this query, and building and planning it cost more than running it. */
const prepareLookup = (db: Database) =>
  db
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.deletedAt)))
    .prepare('session');

export class Sessions {
  private readonly lookup: ReturnType<typeof prepareLookup>;

  constructor(
    private readonly platform: Platform,
    private readonly users: Users,
  ) {
    this.lookup = prepareLookup(platform.db);
  }

  async open(userId: string): Promise<Session> {
    const { db } = this.platform;
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user || user.deletedAt) throw signInNeeded();
    const token = randomBytes(24).toString('hex');
    const expiresAt = addDays(new Date(), SESSION_DAYS);
    await db.insert(sessions).values({ userId, tokenHash: hashOf(token), expiresAt });
    return { token, user: this.users.present(user) };
  }

  /** Never in a transaction, which a prepared query cannot join. A session in use is extended. */
  async resume(token: string): Promise<Session> {
    const { db, disk } = this.platform;
    const now = new Date();
    const tokenHash = hashOf(token);
    const isThis = eq(sessions.tokenHash, tokenHash);
    const [row] = await this.lookup.execute({ tokenHash });
    if (!row || row.expiresAt <= now) {
      const deleted = await db.$count(deletedSessions, eq(deletedSessions.tokenHash, tokenHash));
      throw deleted ? new Refusal('account_deleted', 'This account was deleted.') : signInNeeded();
    }
    if (row.expiresAt < addDays(now, SESSION_DAYS - 1) && !disk.isFull()) {
      await db
        .update(sessions)
        .set({ expiresAt: addDays(now, SESSION_DAYS) })
        .where(isThis);
    }
    return { token, user: this.users.present(row.user) };
  }

  async close(token: string): Promise<void> {
    await this.platform.db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
  }

  async closeForDeletion(userId: string): Promise<void> {
    const { db } = this.platform;
    const closed = await db.delete(sessions).where(eq(sessions.userId, userId)).returning();
    const expiresAt = addDays(new Date(), DELETION_NOTICE_DAYS);
    for (const { tokenHash } of closed)
      await db.insert(deletedSessions).values({ tokenHash, expiresAt });
  }

  async forgetExpired(): Promise<void> {
    for (const table of [sessions, deletedSessions])
      await this.platform.db.delete(table).where(lt(table.expiresAt, new Date()));
  }
}
