import { z } from 'zod';
import {
  endpoint,
  idParams,
  idSchema,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'user']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const reportFieldsSchema = reportTargetSchema.extend({ reason: typedText('Reason', 500) });

export const reportSchema = reportFieldsSchema.extend({ id: z.string(), reporterId: z.string() });
export type Report = z.infer<typeof reportSchema>;

export const createReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a post, a comment or a user to the agents; a repeat gives the first report',
  access: 'user',
  body: reportFieldsSchema,
  reply: reportSchema,
});

export const REPORT_ACTIONS = ['dismiss', 'remove', 'suspend', 'reinstate'] as const;
export type ReportAction = (typeof REPORT_ACTIONS)[number];

export const queuedReportSchema = reportSchema.extend({
  /** These three are null once the reporter has deleted their account. */
  reporterId: z.string().nullable(),
  reporterEmail: z.string().nullable(),
  reason: z.string().nullable(),
  author: z.object({ email: z.string(), displayName: z.string(), suspended: z.boolean() }),
  /** The text, or a user's display name, as it stood when reported. */
  excerpt: z.string(),
  photoUrl: z.string().nullable(),
  /** The reported post or comment still exists. */
  removable: z.boolean(),
  lastAction: z.enum(REPORT_ACTIONS).nullable(),
  createdAt: timestampSchema,
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const listReports = endpoint({
  method: 'GET',
  path: '/console/reports',
  summary: 'Open reports, oldest first, or handled ones, newest first',
  access: 'agent',
  query: pageQuery.extend({ status: z.enum(['open', 'handled']).default('open') }),
  reply: pageOf(queuedReportSchema),
});

export const countReports = endpoint({
  method: 'GET',
  path: '/console/reports/counts',
  summary: 'How many reports are open',
  access: 'agent',
  reply: z.object({ open: z.number() }),
});

export const actOnReport = endpoint({
  method: 'POST',
  path: '/console/reports/:id/actions',
  summary: 'Dismiss a report, remove its content, or suspend or reinstate its author',
  access: 'agent',
  params: idParams,
  body: z.object({ action: z.enum(REPORT_ACTIONS) }),
  reply: okSchema,
});
