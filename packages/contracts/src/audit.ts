import { z } from 'zod';
import { endpoint, pageOf, pageQuery, timestampSchema } from './endpoint';

/** Everything that an agent can do, with the words that follow the agent's address. */
export const AUDIT_ACTIONS = {
  'ticket.reply': 'replied',
  'ticket.note': 'added a note',
  'ticket.upload': 'uploaded a picture',
  'ticket.assign': 'assigned the ticket',
  'ticket.unassign': 'unassigned the ticket',
  'ticket.close': 'closed the ticket',
  'ticket.reopen': 'reopened the ticket',
  'ticket.correct-card': 'corrected the scan',
  'ticket.set-tier': "set the user's tier",
  'ticket.restore-grades': 'gave the free grades back',
  'ticket.prioritize': 'set the priority',
  'ticket.tag': 'changed the tags',
  'ticket.snooze': 'snoozed the ticket',
  'ticket.wake': 'ended the snooze',
  'card.pin': 'pinned a price',
  'card.unpin': 'removed a pin',
  'card.replace-picture': 'replaced the picture',
  'card.remove-sale': 'removed a graded sale',
  'held-file.release': 'released a held file',
  'held-file.discard': 'discarded a held file',
  'report.dismiss': 'dismissed the report',
  'report.remove': 'removed the content',
  'report.suspend': 'suspended the author',
  'report.reinstate': "lifted the author's suspension",
  'help-answer.create': 'added a help answer',
  'help-answer.update': 'changed a help answer',
  'help-answer.delete': 'deleted a help answer',
  'saved-reply.create': 'added a saved reply',
  'saved-reply.update': 'changed a saved reply',
  'saved-reply.delete': 'deleted a saved reply',
} as const;
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const auditEntrySchema = z.object({
  id: z.string(),
  agentEmail: z.string(),
  /** The part before the dot says what kind of thing `targetId` names. */
  action: z.enum(Object.keys(AUDIT_ACTIONS) as [AuditAction]),
  targetId: z.string(),
  targetLabel: z.string(),
  detail: z.string(),
  at: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAudit = endpoint({
  method: 'GET',
  path: '/console/audit',
  summary: 'What agents have done, newest first',
  access: 'agent',
  query: pageQuery,
  reply: pageOf(auditEntrySchema),
});
