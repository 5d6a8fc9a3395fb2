import { z } from 'zod';
import { tierSchema } from './account';
import { auditEntrySchema } from './audit';
import { pricePointSchema } from './cards';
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
import { uploadMedia } from './media';
import {
  attachmentKeysSchema,
  messageTextSchema,
  reportKindSchema,
  ticketMessageSchema,
  ticketSchema,
  ticketStatusSchema,
  ticketSummarySchema,
} from './tickets';

const agentSchema = z.object({ id: z.string(), email: z.string() });
export type Agent = z.infer<typeof agentSchema>;

export const UNASSIGNED = 'none';

const queueFields = {
  /** The user's first message that has no answer; null unless the ticket is open. */
  waitingSince: timestampSchema.nullable(),
  assignee: agentSchema.nullable(),
};

const inboxRowSchema = ticketSummarySchema.omit({ body: true }).extend({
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
  user: z.object({
    email: z.string(),
    displayName: z.string(),
    tier: tierSchema,
    createdAt: timestampSchema,
    deleted: z.boolean(),
  }),
  otherTickets: z.array(ticketSummarySchema.omit({ body: true })),
  /** The reported scan is still in its user's history. */
  correctable: z.boolean(),
  /** Today's prices of the reported card. */
  currentPrices: z.array(pricePointSchema),
});
export type AgentTicket = z.infer<typeof agentTicketSchema>;

const assigneeFilter = z.object({ assignee: idSchema.optional() });

export const listInbox = endpoint({
  method: 'GET',
  path: '/console/tickets',
  summary: 'Open tickets by longest wait, then the others by latest message',
  access: 'agent',
  query: pageQuery.extend({
    ...assigneeFilter.shape,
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
  query: assigneeFilter,
  reply: z.record(ticketStatusSchema, z.number()),
});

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
  summary: 'Reply, reply and close, or add an internal note',
  // Strict, so that a misspelt `internal` cannot send a note to the user.
  body: z
    .strictObject({
      text: messageTextSchema,
      internal: z.boolean().default(false),
      close: z.boolean().default(false),
      attachmentKeys: attachmentKeysSchema,
      /** When given, the message is refused if the ticket has moved on since. */
      revision: z.int().optional(),
    })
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

export const listAgents = endpoint({
  method: 'GET',
  path: '/console/agents',
  summary: 'Everyone who can be assigned a ticket',
  access: 'agent',
  reply: pageOf(agentSchema),
});

export const savedReplyFields = z.object({
  title: typedText('Title', 80),
  text: messageTextSchema,
});
const savedReplySchema = z.object({ id: z.string(), title: z.string(), text: z.string() });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const listSavedReplies = endpoint({
  method: 'GET',
  path: '/console/saved-replies',
  summary: 'The saved replies that all agents share, by title',
  access: 'agent',
  reply: pageOf(savedReplySchema),
});

export const createSavedReply = endpoint({
  method: 'POST',
  path: '/console/saved-replies',
  summary: 'Add a saved reply',
  access: 'agent',
  body: savedReplyFields,
  reply: savedReplySchema,
});

export const updateSavedReply = endpoint({
  ...createSavedReply,
  method: 'PUT',
  path: '/console/saved-replies/:id',
  summary: 'Change a saved reply',
  params: idParams,
});

export const deleteSavedReply = endpoint({
  method: 'DELETE',
  path: '/console/saved-replies/:id',
  summary: 'Delete a saved reply',
  access: 'agent',
  params: idParams,
  reply: okSchema,
});
