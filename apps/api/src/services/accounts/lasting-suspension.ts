import type { User } from '@tcscan/contracts/account';
import { eq } from 'drizzle-orm';
import { suspendedAddresses, suspensions } from '../../db/schema';
import type { Platform } from '../../platform';
import { keyedHash } from '../../platform/keyed-hash';

// Deleting an account must not lift its suspension, yet must forget its address.

export async function preserveSuspension({ db, secret }: Platform, user: User): Promise<void> {
  if (!(await db.$count(suspensions, eq(suspensions.userId, user.id)))) return;
  const addressHash = keyedHash(secret, 'suspension', user.email);
  await db.insert(suspendedAddresses).values({ addressHash }).onConflictDoNothing();
}

export async function resumeSuspension({ db, secret }: Platform, user: User): Promise<void> {
  const preserved = await db
    .delete(suspendedAddresses)
    .where(eq(suspendedAddresses.addressHash, keyedHash(secret, 'suspension', user.email)))
    .returning();
  if (preserved.length > 0)
    await db.insert(suspensions).values({ userId: user.id }).onConflictDoNothing();
}
