import type { Agent } from '@tcscan/contracts/console';
import type { Page } from '@tcscan/contracts/endpoint';
import type { SavedReply } from '@tcscan/contracts/saved-replies';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { helpAnswers, savedReplies } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { AuditTrail } from '../audit/audit-trail';

const MAX_TEXTS = 500;
const TABLES = { 'saved-reply': savedReplies, 'help-answer': helpAnswers };

type Fields = Omit<SavedReply, 'id'>;

/** Titled texts that all agents edit: saved replies, or help answers. */
export class SharedTexts {
  private readonly table: (typeof TABLES)[keyof typeof TABLES];

  constructor(
    private readonly db: Database,
    private readonly audit: AuditTrail,
    private readonly kind: keyof typeof TABLES,
  ) {
    this.table = TABLES[kind];
  }

  async list(): Promise<Page<SavedReply>> {
    const { db, table } = this;
    return {
      items: await db
        .select()
        .from(table)
        .orderBy(sql`lower(${table.title})`),
      nextCursor: null,
    };
  }

  async create(agent: Agent, fields: Fields): Promise<SavedReply> {
    const { db, table } = this;
    if ((await db.$count(table)) >= MAX_TEXTS) {
      throw new Refusal('conflict', `There are ${MAX_TEXTS} already. Delete one first.`);
    }
    return this.audited(agent, 'create', await db.insert(table).values(fields).returning());
  }

  async update(agent: Agent, id: string, fields: Fields): Promise<SavedReply> {
    const { db, table } = this;
    return this.audited(
      agent,
      'update',
      await db.update(table).set(fields).where(eq(table.id, id)).returning(),
    );
  }

  async remove(agent: Agent, id: string): Promise<void> {
    const { db, table } = this;
    await this.audited(agent, 'delete', await db.delete(table).where(eq(table.id, id)).returning());
  }

  private async audited(
    agent: Agent,
    change: 'create' | 'update' | 'delete',
    [row]: SavedReply[],
  ): Promise<SavedReply> {
    const text = found(row, this.kind.replace('-', ' '));
    await this.audit.record(agent, `${this.kind}.${change}`, { id: text.id, label: text.title });
    return text;
  }
}
