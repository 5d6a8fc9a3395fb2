import { z } from 'zod';
import { tierSchema, userSchema } from './account';
import { auditEntrySchema } from './audit';
import { pricePointSchema } from './cards';
import {
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';
import { uploadMedia } from './media';
import { reportKindSchema } from './ticket-reports';
import {
  messageFields,
  saysSomething,
  ticketMessageSchema,
  ticketSchema,
  ticketStatusSchema,
  ticketSummarySchema,
} from './tickets';

const agentSchema = z.object({ id: z.string(), email: z.string() });
export type Agent = z.infer<typeof agentSchema>;

export const UNASSIGNED = 'none';

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export const prioritySchema = z.enum(PRIORITIES);
export type Priority = z.infer<typeof prioritySchema>;

export const MAX_TAGS = 10;
export const tagSchema = typedText('A tag', 30).toLowerCase();

const queueFields = {
  /** The user's first message that has no answer; null unless the ticket is open. */
  waitingSince: timestampSchema.nullable(),
  assignee: agentSchema.nullable(),
  priority: prioritySchema,
  tags: z.array(z.string()),
  /** Null unless the ticket is out of the open queue until then. */
  snoozedUntil: timestampSchema.nullable(),
  /** It was written without signing in, so anyone could have given that address. */
  unverified: z.boolean(),
  /** How many open tickets report the same card, this one included. */
  openReports: z.number(),
};

const ticketUserSchema = userSchema
  .pick({
    email: true,
    displayName: true,
    tier: true,
    freeGradesUsed: true,
    currency: true,
    createdAt: true,
  })
  .extend({ deleted: z.boolean() });
export type TicketUser = z.infer<typeof ticketUserSchema>;

export const inboxRowSchema = ticketSummarySchema.omit({ body: true }).extend({
  ...queueFields,
  userEmail: z.string(),
  reportKind: reportKindSchema.nullable(),
});
export type InboxRow = z.infer<typeof inboxRowSchema>;

const agentMessageSchema = ticketMessageSchema.extend({
  internal: z.boolean(),
  /** Null for the user, and for an agent whose account is gone. */
  agentEmail: z.string().nullable(),
});
export type AgentMessage = z.infer<typeof agentMessageSchema>;

export const agentTicketSchema = ticketSchema.extend({
  ...queueFields,
  /** Grows with every message, note, close and reopening. */
  revision: z.number(),
  messages: z.array(agentMessageSchema),
  events: z.array(auditEntrySchema),
  userEmail: z.string(),
  /** Null for an unverified ticket, whether or not an account has its address. */
  user: ticketUserSchema.nullable(),
  otherTickets: z.array(ticketSummarySchema.omit({ body: true })),
  /** The reported scan is still in its user's history. */
  correctable: z.boolean(),
  /** Today's prices of the reported card. */
  currentPrices: z.array(pricePointSchema),
});
export type AgentTicket = z.infer<typeof agentTicketSchema>;

const queueFilters = z.object({
  assignee: idSchema.optional(),
  tag: tagSchema.optional(),
  /** Only snoozed tickets. The open queue leaves them out, unless it is searched. */
  snoozed: z.stringbool().optional(),
});
export type QueueFilters = z.output<typeof queueFilters>;

export const listInbox = endpoint({
  method: 'GET',
  path: '/console/tickets',
  summary: 'Open tickets by priority and longest wait, then the others by latest message',
  access: 'agent',
  query: pageQuery.extend({
    ...queueFilters.shape,
    userId: idSchema.optional(),
    status: ticketStatusSchema.optional(),
    q: z.string().trim().max(254, 'Search for at most 254 characters.').optional(),
  }),
  reply: pageOf(inboxRowSchema),
});

export const countInbox = endpoint({
  method: 'GET',
  path: '/console/tickets/counts',
  summary: `Tickets in each status; \`assignee\` is an agent's id or "${UNASSIGNED}"`,
  access: 'agent',
  query: queueFilters,
  reply: z.record(ticketStatusSchema, z.number()),
});

/** When given, the call is refused if the ticket has moved on since. */
const revisionSeen = z.int().optional();

const onTicket = { access: 'agent', params: idParams, reply: agentTicketSchema } as const;

export const getAgentTicket = endpoint({
  ...onTicket,
  method: 'GET',
  path: '/console/tickets/:id',
  summary: 'A ticket with its notes, its history and its user',
});

export const answerTicket = endpoint({
  ...onTicket,
  method: 'POST',
  path: '/console/tickets/:id/messages',
  summary: 'Reply, reply and close, or add an internal note; once for each `clientId`',
  // Strict, so that a misspelt `internal` cannot send a note to the user.
  body: z
    .strictObject({
      ...messageFields,
      internal: z.boolean().default(false),
      close: z.boolean().default(false),
      revision: revisionSeen,
    })
    .check(saysSomething)
    .refine(({ internal, close }) => !(internal && close), {
      path: ['close'],
      error: 'A note cannot close a ticket.',
    }),
});

export const uploadTicketPicture = endpoint({
  ...uploadMedia,
  path: '/console/tickets/:id/pictures',
  summary: 'Upload a picture for a reply or a note in this ticket',
  access: 'agent',
  params: idParams,
});

export const assignTicket = endpoint({
  ...onTicket,
  method: 'PUT',
  path: '/console/tickets/:id/assignee',
  summary: 'Give a ticket to an agent, or to nobody',
  body: z.object({ agentId: idSchema.nullable() }),
});

export const closeAgentTicket = endpoint({
  ...onTicket,
  method: 'POST',
  path: '/console/tickets/:id/close',
  summary: 'Close a ticket without replying',
  body: z.object({ revision: revisionSeen }),
});

export const reopenAgentTicket = endpoint({
  ...onTicket,
  method: 'POST',
  path: '/console/tickets/:id/reopen',
  summary: 'Take back a close',
});

export const correctReportedScan = endpoint({
  ...onTicket,
  method: 'PUT',
  path: '/console/tickets/:id/card',
  summary: 'Say which card the reported scan shows',
  body: z.object({ cardId: idSchema }),
});

export const setTicketUserTier = endpoint({
  ...onTicket,
  method: 'PUT',
  path: '/console/tickets/:id/tier',
  summary: "Set the tier of the ticket's user",
  body: z.object({ tier: tierSchema }),
});

export const restoreFreeGrades = endpoint({
  ...onTicket,
  method: 'POST',
  path: '/console/tickets/:id/free-grades',
  summary: "Give the ticket's user all free grades again",
});

export const triageTicket = endpoint({
  ...onTicket,
  method: 'PATCH',
  path: '/console/tickets/:id',
  summary: 'Set the priority, add or remove a tag, snooze an open ticket or wake it',
  body: z.strictObject({
    priority: prioritySchema.optional(),
    addTag: tagSchema.optional(),
    removeTag: tagSchema.optional(),
    snoozedUntil: z.iso.datetime({ offset: true }).nullable().optional(),
  }),
});

export const listTags = endpoint({
  method: 'GET',
  path: '/console/tags',
  summary: 'The tags that tickets have',
  access: 'agent',
  reply: pageOf(z.string()),
});

export const getTicketUser = endpoint({
  method: 'GET',
  path: '/console/users/:id',
  summary: 'The account of someone who has written to support',
  access: 'agent',
  params: idParams,
  reply: ticketUserSchema,
});

const agentSettingsSchema = z.object({
  mailNew: z.boolean(),
  /** A colleague assigns a ticket to this agent, or its user writes in one that is theirs. */
  mailMine: z.boolean(),
});
export type AgentSettings = z.infer<typeof agentSettingsSchema>;

export const getAgentSettings = endpoint({
  method: 'GET',
  path: '/console/settings',
  summary: 'Which tickets you are mailed about',
  access: 'agent',
  reply: agentSettingsSchema,
});

export const setAgentSettings = endpoint({
  ...getAgentSettings,
  method: 'PUT',
  summary: 'Choose which tickets you are mailed about',
  body: agentSettingsSchema,
});

export const listAgents = endpoint({
  method: 'GET',
  path: '/console/agents',
  summary: 'Everyone who can be assigned a ticket',
  access: 'agent',
  reply: pageOf(agentSchema),
});
