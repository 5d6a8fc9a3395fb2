import type { AuditAction, AuditEntry } from '@tcscan/contracts/audit';
import type { Agent } from '@tcscan/contracts/console';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { olderThanCursor, toPage } from '../../db/paging';
import { auditEntries } from '../../db/schema';

const present = (row: typeof auditEntries.$inferSelect): AuditEntry => ({
  ...row,
  at: row.at.toISOString(),
});

/** What agents have done. Entries are only ever added. */
export class AuditTrail {
  constructor(private readonly db: Database) {}

  /**
   * Call it in the action's own transaction. An entry outlives its user's account, so neither
   * `label` nor `detail` may hold that user's address or words.
   */
  async record(
    agent: Agent,
    action: AuditAction,
    target: { id: string; label: string },
    detail = '',
  ): Promise<void> {
    await this.db.insert(auditEntries).values({
      agentEmail: agent.email,
      action,
      targetId: target.id,
      targetLabel: target.label,
      detail,
      at: new Date(),
    });
  }

  async list(query: PageQuery): Promise<Page<AuditEntry>> {
    const rows = await this.db
      .select()
      .from(auditEntries)
      .where(olderThanCursor(auditEntries.id, query))
      .orderBy(desc(auditEntries.id))
      .limit(query.limit + 1);
    return toPage(rows.map(present), query.limit, ({ id }) => id);
  }

  /** Oldest first. */
  async about(targetId: string): Promise<AuditEntry[]> {
    const rows = await this.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.targetId, targetId))
      .orderBy(auditEntries.id);
    return rows.map(present);
  }
}
