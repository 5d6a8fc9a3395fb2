import { randomInt } from 'node:crypto';
import { LONG_CODE_DIGITS, SHORT_CODE_DIGITS, type Session } from '@tcscan/contracts/account';
import { addMinutes } from 'date-fns';
import { and, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../db/rows';
import { signInCodes } from '../../db/schema';
import { invalidField, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import { keyedHash } from '../../platform/keyed-hash';
import type { RateLimit } from '../../platform/rate-limits';
import type { Sessions } from './sessions';
import type { Users } from './users';

// Six digits are safe only with few tries, and a stranger can use those up. So each mail also has a
// long code, which cannot be guessed, has no limit on tries, and outlives any wait for a new mail.

const CODE_MINUTES = 20;
const DAY_MINUTES = 24 * 60;

const MAILS_FROM_NETWORK: RateLimit = { of: 'codes for this address', max: 6, windowMinutes: 15 };
const MAILS_FROM_ANYWHERE: RateLimit = { ...MAILS_FROM_NETWORK, max: 30 };
// A whole card show can share one network address.
const MAILS_PER_NETWORK: RateLimit = { of: 'codes from this network', max: 300, windowMinutes: 15 };

const TRIES_PER_CODE: RateLimit = { of: 'tries', max: 5, windowMinutes: CODE_MINUTES };
const TRIES_FROM_NETWORK: RateLimit = { of: 'tries', max: 30, windowMinutes: DAY_MINUTES };
/** About one chance in 800 for a year of guessing, from any number of networks. */
const TRIES_FROM_ANYWHERE: RateLimit = { of: 'tries', max: 100, windowMinutes: 30 * DAY_MINUTES };

type CodeRow = typeof signInCodes.$inferSelect;

const digits = (count: number): string =>
  Array.from({ length: count }, () => randomInt(10)).join('');

const wrongCode = (): Refusal =>
  invalidField('code', 'That code is not right, or has expired. Check it, or ask for a new one.');

export class CodeSignIn {
  constructor(
    private readonly platform: Platform,
    private readonly users: Users,
    private readonly sessions: Sessions,
  ) {}

  async request(email: string, network: string): Promise<void> {
    const { db, sendMail, spendRate } = this.platform;
    const [shortCode, longCode] = [digits(SHORT_CODE_DIGITS), digits(LONG_CODE_DIGITS)];
    // A refusal rolls back, so it counts against none of the limits.
    const id = await db.atomically(async () => {
      await spendRate(MAILS_FROM_NETWORK, `${email} ${network}`);
      await spendRate(MAILS_FROM_ANYWHERE, email);
      await spendRate(MAILS_PER_NETWORK, network);
      const stored = await db
        .insert(signInCodes)
        .values({
          addressHash: this.hash(email),
          networkHash: this.hash(network),
          shortCodeHash: this.hash(`${email} ${shortCode}`),
          longCodeHash: this.hash(`${email} ${longCode}`),
          expiresAt: addMinutes(new Date(), CODE_MINUTES),
        })
        .returning();
      return onlyRow(stored).id;
    });
    await sendMail({
      to: email,
      subject: `${shortCode} is your sign-in code`,
      text: [
        `Your sign-in code is ${shortCode}. It works for ${CODE_MINUTES} minutes.`,
        `If it is refused, use the long code: ${longCode.replace(/\d{4}(?!$)/g, '$& ')}`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n'),
    }).catch(async (error: unknown) => {
      // Or it would take the place of an earlier code that did arrive.
      await db.delete(signInCodes).where(eq(signInCodes.id, id));
      throw error;
    });
  }

  async verify(email: string, code: string, network: string): Promise<Session> {
    const { db } = this.platform;
    // A wrong try must commit, so the refusal comes after the transaction.
    const session = await db.atomically(async () => {
      const live = await db
        .select()
        .from(signInCodes)
        .where(and(this.sentTo(email), gt(signInCodes.expiresAt, new Date())))
        .orderBy(desc(signInCodes.id))
        .for('update');
      const given = this.hash(`${email} ${code}`);
      const right =
        code.length === LONG_CODE_DIGITS
          ? live.some(({ longCodeHash }) => longCodeHash === given)
          : await this.tryShortCode(live, given, email, network);
      if (!right) return undefined;
      await this.forgetCodesOf(email);
      return this.sessions.open((await this.users.findOrCreate(email)).id);
    });
    if (!session) throw wrongCode();
    return session;
  }

  async forgetCodesOf(email: string): Promise<void> {
    await this.platform.db.delete(signInCodes).where(this.sentTo(email));
  }

  async forgetExpired(): Promise<void> {
    await this.platform.db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
  }

  private async tryShortCode(
    live: CodeRow[],
    given: string,
    email: string,
    network: string,
  ): Promise<boolean> {
    // A phone may change networks between asking and typing.
    const code = live.find(({ networkHash }) => networkHash === this.hash(network)) ?? live[0];
    if (!code) return false;
    const right = code.shortCodeHash === given;
    // A right try is refused past a limit as a wrong one is, but costs nothing.
    const cost = right ? 0 : 1;
    const { spendRate } = this.platform;
    try {
      await spendRate(TRIES_PER_CODE, `${code.id} ${network}`, cost);
      await spendRate(TRIES_FROM_NETWORK, `${email} ${network}`, cost);
      await spendRate(TRIES_FROM_ANYWHERE, email, cost);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw invalidField('code', 'Too many wrong tries. Use the long code in the e-mail.');
    }
    return right;
  }

  private sentTo(email: string): SQL {
    return eq(signInCodes.addressHash, this.hash(email));
  }

  private hash(text: string): string {
    return keyedHash(this.platform.secret, 'sign-in', text);
  }
}
