import type { AuditAction } from '@tcscan/contracts/audit';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, moment } from './columns';

/** It has no foreign key, because an entry must outlive both its agent and its target. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: idColumn(),
    agentEmail: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    targetId: text().notNull(),
    targetLabel: text().notNull(),
    detail: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.targetId)],
);
