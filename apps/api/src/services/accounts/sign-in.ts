import type { Session, User } from '@tcscan/contracts/account';
import { APIError } from 'better-auth';
import { addDays } from 'date-fns';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { sessions, users, verifications } from '../../db/schema';
import { found, invalidField } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import { CODE_MINUTES, SESSION_DAYS, type Auth } from './auth';
import type { Users } from './users';

const CODES_PER_EMAIL: RateLimit = { of: 'codes for this address', max: 6, windowMinutes: 15 };
// A whole card show can share one network address.
const CODES_PER_NETWORK: RateLimit = { of: 'codes from this network', max: 300, windowMinutes: 15 };
const TRIES_PER_EMAIL: RateLimit = { of: 'tries for this address', max: 30, windowMinutes: 60 };

const CODE_FAULTS: Record<string, string> = {
  INVALID_OTP: 'That code is not right. Check it, or ask for a new one.',
  OTP_EXPIRED: 'That code has expired. Ask for a new one.',
  TOO_MANY_ATTEMPTS: 'Too many wrong tries. Ask for a new code.',
};

export class SignIn {
  constructor(
    private readonly platform: Platform,
    private readonly auth: Auth,
    private readonly users: Users,
  ) {}

  async forgetExpired(): Promise<void> {
    for (const table of [sessions, verifications]) {
      await this.platform.db.delete(table).where(lt(table.expiresAt, new Date()));
    }
  }

  async requestCode(email: string, networkAddress: string): Promise<void> {
    await this.platform.spendRate(CODES_PER_NETWORK, networkAddress);
    await this.platform.spendRate(CODES_PER_EMAIL, email);
    const code = await this.auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
    await this.platform.sendMail({
      to: email,
      subject: `${code} is your sign-in code`,
      text: `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this message.`,
    });
  }

  async verifyCode(email: string, code: string): Promise<Session> {
    await this.platform.spendRate(TRIES_PER_EMAIL, email);
    const { token } = await this.auth.api
      .signInEmailOTP({ body: { email, otp: code } })
      .catch((error: unknown) => {
        const fault = error instanceof APIError && CODE_FAULTS[error.body?.code ?? ''];
        throw fault ? invalidField('code', fault) : error;
      });
    return this.sessionOf(token);
  }

  async sessionOf(token: string): Promise<Session> {
    return { token, user: found(await this.userOf(token), 'account') };
  }

  async openSession(userId: string): Promise<string> {
    const { internalAdapter } = await this.auth.$context;
    return (await internalAdapter.createSession(userId)).token;
  }

  /** One query, as every request pays for it. A session in use keeps being extended. */
  async userOf(token: string): Promise<User | undefined> {
    const { db } = this.platform;
    const now = new Date();
    const [row] = await db
      .select({ user: users, expiresAt: sessions.expiresAt })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.token, token), gt(sessions.expiresAt, now), isNull(users.deletedAt)));
    if (row && row.expiresAt < addDays(now, SESSION_DAYS - 1)) {
      const expiresAt = addDays(now, SESSION_DAYS);
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.token, token));
    }
    return row && this.users.present(row.user);
  }

  async signOut(token: string): Promise<void> {
    await this.platform.db.delete(sessions).where(eq(sessions.token, token));
  }
}
