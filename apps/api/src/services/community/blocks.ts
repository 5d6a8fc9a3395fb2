import type { Member } from '@tcscan/contracts/community';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { olderThanCursor, toPage } from '../../db/paging';
import { blocks, users } from '../../db/schema';
import { found, Refusal } from '../../errors';

const MAX_BLOCKED = 5000;

/** For a query joined to `users` as the author: neither deleted nor blocked by the reader. */
export function authorShownTo(readerId: string): SQL {
  return sql`${users.deletedAt} IS NULL AND NOT EXISTS (
    SELECT FROM ${blocks} WHERE ${blocks.userId} = ${readerId} AND ${blocks.blockedId} = ${users.id})`;
}

export async function requireMember(db: Database, id: string): Promise<Member> {
  const [member] = await db
    .select({ id: users.id, displayName: users.name })
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
  return found(member, 'user');
}

export class Blocks {
  constructor(private readonly db: Database) {}

  async idsOf(userId: string): Promise<string[]> {
    const rows = await this.db.select().from(blocks).where(eq(blocks.userId, userId));
    return rows.map(({ blockedId }) => blockedId);
  }

  async list(userId: string, query: PageQuery): Promise<Page<Member>> {
    const rows = await this.db
      .select({ id: users.id, displayName: users.name })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.userId, userId), olderThanCursor(blocks.blockedId, query)))
      .orderBy(desc(blocks.blockedId))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, ({ id }) => id);
  }

  async block(userId: string, blockedId: string): Promise<void> {
    if (userId === blockedId) throw new Refusal('invalid', "You can't block yourself.");
    await requireMember(this.db, blockedId);
    if ((await this.db.$count(blocks, eq(blocks.userId, userId))) >= MAX_BLOCKED) {
      throw new Refusal('conflict', `You can block at most ${MAX_BLOCKED} users.`);
    }
    await this.db.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
  }

  async unblock(userId: string, blockedId: string): Promise<void> {
    await this.db
      .delete(blocks)
      .where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
  }
}
