import { createHash } from 'node:crypto';
import { subDays } from 'date-fns';
import { and, eq, like, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { idempotencyKeys } from '../db/schema';
import { found, Refusal } from '../errors';

/** Long enough for a phone that sent an edit, lost the reply and then stayed offline. */
const KEPT_DAYS = 90;

export interface Attempt {
  userId: string;
  key: string;
  /** Method and path. */
  call: string;
  digest: string;
}

/** Of a parsed request, so that spacing, the order of fields and a form's boundary do not count. */
export async function digestOf(input: object): Promise<string> {
  const files: Blob[] = [];
  const json = JSON.stringify(input, (_, value) =>
    value instanceof Blob ? files.push(value) : value,
  );
  const hash = createHash('sha256').update(json);
  for (const file of files) hash.update(await file.bytes());
  return hash.digest('base64url');
}

export interface Idempotency {
  earlierReply(attempt: Attempt): Promise<string | undefined>;
  /** Commits the write and its reply together, unless the key's first use already has. */
  once(attempt: Attempt, write: () => Promise<string>): Promise<string>;
  /** An agent's stored replies can hold a deleted user's ticket. */
  forgetRepliesNaming(userId: string): Promise<void>;
  forgetOld(): Promise<void>;
}

export function createIdempotency(db: Database): Idempotency {
  const rowOf = ({ userId, key }: Attempt): SQL | undefined =>
    and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));

  async function earlierReply(attempt: Attempt): Promise<string | undefined> {
    const [earlier] = await db.select().from(idempotencyKeys).where(rowOf(attempt));
    if (!earlier) return undefined;
    // Release 0.1 stored no digest.
    const [method, path, digest = attempt.digest] = earlier.call.split(' ');
    if (`${method} ${path}` !== attempt.call)
      throw new Refusal('conflict', 'That Idempotency-Key was already used for another call.');
    if (digest !== attempt.digest)
      throw new Refusal(
        'key_reused',
        'An earlier attempt was already saved, without your latest changes.',
      );
    return earlier.reply ?? undefined;
  }

  return {
    earlierReply,
    async forgetOld() {
      await db
        .delete(idempotencyKeys)
        .where(lt(idempotencyKeys.createdAt, subDays(new Date(), KEPT_DAYS)));
    },
    async forgetRepliesNaming(userId) {
      await db
        .delete(idempotencyKeys)
        .where(like(sql`${idempotencyKeys.call} || ${idempotencyKeys.reply}`, `%${userId}%`));
    },
    once: (attempt, write) =>
      db.atomically(async () => {
        // A concurrent twin waits here until the first commits or rolls back.
        const claimed = await db
          .insert(idempotencyKeys)
          .values({ ...attempt, call: `${attempt.call} ${attempt.digest}` })
          .onConflictDoNothing()
          .returning({ key: idempotencyKeys.key });
        if (claimed.length === 0) return found(await earlierReply(attempt), 'reply');
        const reply = await write();
        await db.update(idempotencyKeys).set({ reply }).where(rowOf(attempt));
        return reply;
      }),
  };
}
