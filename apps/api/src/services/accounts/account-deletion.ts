import type { User } from '@tcscan/contracts/account';
import { eq } from 'drizzle-orm';
import { identities, sessions, users, verifications } from '../../db/schema';
import type { Platform } from '../../platform';
import { mediaFolderOf } from '../media/media';
import type { Users } from './users';

const SECOND_SWEEP_SECONDS = 3600;

export class AccountDeletion {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Users,
  ) {}

  async purge(userId: string): Promise<void> {
    const { db, idempotency, files } = this.platform;
    // Every personal row hangs from this one by a cascading key; a test holds new tables to it.
    await db.delete(users).where(eq(users.id, userId));
    await idempotency.forgetRepliesNaming(userId);
    await files.removeFolder(mediaFolderOf(userId));
  }

  /** Ends every way in and frees the address now; the records go moments later. */
  async delete({ id: userId, email }: User): Promise<void> {
    const { db, jobs } = this.platform;
    await this.accounts.update(userId, {
      deletedAt: new Date(),
      email: `${userId}@deleted.invalid`,
      name: 'Deleted account',
      role: 'user',
    });
    await db.delete(sessions).where(eq(sessions.userId, userId));
    await db.delete(identities).where(eq(identities.userId, userId));
    await db.delete(verifications).where(eq(verifications.identifier, `sign-in-otp-${email}`));
    await jobs.enqueue('purge-account', { userId });
    // An upload that was under way can put its file down after the first sweep.
    await jobs.enqueue('purge-account', { userId }, { startAfter: SECOND_SWEEP_SECONDS });
  }
}
