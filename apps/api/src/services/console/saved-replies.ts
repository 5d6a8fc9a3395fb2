import type { AuditAction } from '@tcscan/contracts/audit';
import type { Agent, SavedReply } from '@tcscan/contracts/console';
import type { Page } from '@tcscan/contracts/endpoint';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { savedReplies } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { AuditTrail } from './audit-trail';

const MAX_SAVED_REPLIES = 500;

type Fields = Omit<SavedReply, 'id'>;

export class SavedReplies {
  constructor(
    private readonly db: Database,
    private readonly audit: AuditTrail,
  ) {}

  async list(): Promise<Page<SavedReply>> {
    const byTitle = sql`lower(${savedReplies.title})`;
    return { items: await this.db.select().from(savedReplies).orderBy(byTitle), nextCursor: null };
  }

  async create(agent: Agent, fields: Fields): Promise<SavedReply> {
    if ((await this.db.$count(savedReplies)) >= MAX_SAVED_REPLIES) {
      throw new Refusal('conflict', `There are ${MAX_SAVED_REPLIES} already. Delete one first.`);
    }
    const [row] = await this.db.insert(savedReplies).values(fields).returning();
    return this.audited(agent, 'saved-reply.create', row);
  }

  async update(agent: Agent, id: string, fields: Fields): Promise<SavedReply> {
    const [row] = await this.db
      .update(savedReplies)
      .set(fields)
      .where(eq(savedReplies.id, id))
      .returning();
    return this.audited(agent, 'saved-reply.update', row);
  }

  async remove(agent: Agent, id: string): Promise<void> {
    const [row] = await this.db.delete(savedReplies).where(eq(savedReplies.id, id)).returning();
    await this.audited(agent, 'saved-reply.delete', row);
  }

  private async audited(agent: Agent, action: AuditAction, row?: SavedReply): Promise<SavedReply> {
    const reply = found(row, 'saved reply');
    await this.audit.record(agent, action, { id: reply.id, label: reply.title });
    return reply;
  }
}
