import type { User } from '@tcscan/contracts/account';
import { eq, isNotNull } from 'drizzle-orm';
import { identities, tickets, users } from '../../db/schema';
import type { Platform } from '../../platform';
import { anonymiseOpenReports } from '../community/departed-reporter';
import { mediaFolderOf } from '../media/retention';
import type { CodeSignIn } from './code-sign-in';
import { preserveSuspension } from './lasting-suspension';
import type { Sessions } from './sessions';
import type { Users } from './users';

const SECOND_SWEEP_SECONDS = 3600;

export class AccountDeletion {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Users,
    private readonly sessions: Sessions,
    private readonly codes: CodeSignIn,
  ) {}

  async purge(userId: string): Promise<void> {
    const { db, idempotency, files } = this.platform;
    await anonymiseOpenReports(db, userId);
    // Every personal row hangs from this one by a cascading key; a test holds new tables to it.
    await db.delete(users).where(eq(users.id, userId));
    await idempotency.forgetRepliesNaming(userId);
    await files.removeFolder(mediaFolderOf(userId));
  }

  /** For a backup, which must not wait for the job. */
  async purgeAll(): Promise<void> {
    const deleted = await this.platform.db.select().from(users).where(isNotNull(users.deletedAt));
    for (const { id } of deleted) await this.purge(id);
  }

  /** Ends every way in and frees the address now; the records go moments later. */
  async delete(user: User): Promise<void> {
    const { id: userId, email } = user;
    const { db, jobs } = this.platform;
    await preserveSuspension(this.platform, user);
    await this.accounts.update(userId, {
      deletedAt: new Date(),
      email: `${userId}@deleted.invalid`,
      name: 'Deleted account',
      role: 'user',
    });
    await this.sessions.closeForDeletion(userId);
    await db.delete(identities).where(eq(identities.userId, userId));
    // Tickets written from the sign-in screen are never joined to the account, but they go with it.
    await db.delete(tickets).where(eq(tickets.guestEmail, email));
    await this.codes.forgetCodesOf(email);
    await jobs.enqueue('purge-account', { userId });
    // An upload that was under way can put its file down after the first sweep.
    await jobs.enqueue('purge-account', { userId }, { startAfter: SECOND_SWEEP_SECONDS });
  }
}
