import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@tcscan/contracts/account';
import { addDays } from 'date-fns';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { deletedSessions, sessions, users } from '../../db/schema';
import { Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { Users } from './users';

export const SESSION_DAYS = 60;
export const DELETION_NOTICE_DAYS = 365;

// A token is random, so a plain hash is enough to make a stolen database or backup useless.
const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

export const signInNeeded = (): Refusal => new Refusal('unauthenticated', 'Sign in to continue.');

export class Sessions {
  constructor(
    private readonly platform: Platform,
    private readonly users: Users,
  ) {}

  async open(userId: string): Promise<Session> {
    const token = randomBytes(24).toString('hex');
    const expiresAt = addDays(new Date(), SESSION_DAYS);
    await this.platform.db.insert(sessions).values({ userId, tokenHash: hashOf(token), expiresAt });
    return this.resume(token);
  }

  /** One query, as every request pays for it. A session in use keeps being extended. */
  async resume(token: string): Promise<Session> {
    const { db, disk } = this.platform;
    const now = new Date();
    const tokenHash = hashOf(token);
    const isThis = eq(sessions.tokenHash, tokenHash);
    const [row] = await db
      .select({ user: users, expiresAt: sessions.expiresAt })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(isThis, gt(sessions.expiresAt, now), isNull(users.deletedAt)));
    if (!row) {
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
