import type { User } from '@tcscan/contracts/account';
import { eq } from 'drizzle-orm';
import { identities, sessions, users, verifications } from '../../db/schema';
import type { Platform } from '../../platform';
import type { Enqueue } from '../../platform/jobs';
import { mediaFolderOf } from '../media/media';
import type { Users } from './users';

const SECOND_SWEEP_SECONDS = 3600;

export class AccountDeletion {
  private readonly purge: Enqueue<{ userId: string }>;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Users,
  ) {
    this.purge = platform.jobs.define({
      name: 'purge-account',
      async run({ userId }) {
        // Every personal row hangs from this one by a cascading key; a test holds new tables to it.
        await platform.db.delete(users).where(eq(users.id, userId));
        await platform.idempotency.forgetRepliesNaming(userId);
        await platform.files.removeFolder(mediaFolderOf(userId));
      },
    });
  }

  /** Ends every way in and frees the address now; the records go moments later. */
  async delete({ id: userId, email }: User): Promise<void> {
    const { db } = this.platform;
    await this.accounts.update(userId, {
      deletedAt: new Date(),
      email: `${userId}@deleted.invalid`,
      name: 'Deleted account',
      role: 'user',
    });
    await db.delete(sessions).where(eq(sessions.userId, userId));
    await db.delete(identities).where(eq(identities.userId, userId));
    await db.delete(verifications).where(eq(verifications.identifier, `sign-in-otp-${email}`));
    await this.purge({ userId });
    // An upload that was under way can put its file down after the first sweep.
    await this.purge({ userId }, { startAfter: SECOND_SWEEP_SECONDS });
  }
}
