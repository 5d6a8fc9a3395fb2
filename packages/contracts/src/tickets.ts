import { z } from 'zod';
import { endpoint, idParams, pageOf, pageQuery, timestampSchema, typedText } from './endpoint';
import { mediaKeySchema } from './media';
import { reportRequestSchema, ticketReportSchema } from './ticket-reports';

export const MAX_SUBJECT_LENGTH = 150;
export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_ATTACHMENTS = 4;

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export const ticketStatusSchema = z.enum(TICKET_STATUSES);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const STATUS_NAMES: Record<TicketStatus, string> = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
};

export const sideSchema = z.enum(['user', 'agent']);
export type Side = z.infer<typeof sideSchema>;

/** Chosen by the sender and echoed, so that a queued copy can be matched to the stored one. */
export const clientIdSchema = z.string().max(100);

export const ticketMessageSchema = z.object({
  id: z.string(),
  from: sideSchema,
  text: z.string(),
  at: timestampSchema,
  attachments: z.array(z.object({ key: z.string(), url: z.string() })),
  clientId: clientIdSchema.nullable(),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketSummarySchema = z.object({
  id: z.string(),
  /** Null for a ticket that was written without signing in. */
  userId: z.string().nullable(),
  /** Short enough to quote, such as "#1042". */
  reference: z.string(),
  subject: z.string(),
  body: z.string(),
  screenshotKey: z.string().nullable(),
  status: ticketStatusSchema,
  lastMessage: z.object({ from: sideSchema, text: z.string(), at: timestampSchema }),
  /** An agent's reply lies past the owner's read marker. */
  unread: z.boolean(),
  createdAt: timestampSchema,
  clientId: clientIdSchema.nullable(),
});
export type TicketSummary = z.infer<typeof ticketSummarySchema>;

export const ticketSchema = ticketSummarySchema.extend({
  screenshotUrl: z.string().nullable(),
  /** What followed `body`, oldest first. */
  messages: z.array(ticketMessageSchema),
  report: ticketReportSchema.nullable(),
  closedBy: sideSchema.nullable(),
  /** Whether support helped. Null until its user has said. */
  helped: z.boolean().nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** A ticket's `body` and screenshot, as the first message of its thread. */
export function openingOf(ticket: Ticket): TicketMessage {
  const { id, body, createdAt, clientId, screenshotKey: key, screenshotUrl: url } = ticket;
  const attachments = key && url ? [{ key, url }] : [];
  return { id, from: 'user', text: body, at: createdAt, clientId, attachments };
}

export const messageTextSchema = typedText('Message', MAX_MESSAGE_LENGTH);
const attachmentKeysSchema = z
  .array(mediaKeySchema)
  .max(MAX_ATTACHMENTS, `A message can have at most ${MAX_ATTACHMENTS} pictures.`)
  .default([]);

/** What either side writes in a thread. Check it with `saysSomething`. */
export const messageFields = {
  text: z
    .string()
    .trim()
    .max(MAX_MESSAGE_LENGTH, `Message can have at most ${MAX_MESSAGE_LENGTH} characters.`)
    .default(''),
  attachmentKeys: attachmentKeysSchema,
  clientId: clientIdSchema.optional(),
};

/** A picture may go without words. */
export const saysSomething = z.refine<{ text: string; attachmentKeys: string[] }>(
  ({ text, attachmentKeys }) => text !== '' || attachmentKeys.length > 0,
  { path: ['text'], error: 'Message is required.' },
);

export const messageSchema = z.object(messageFields).check(saysSomething);

export const ticketFieldsSchema = z.object({
  subject: typedText('Subject', MAX_SUBJECT_LENGTH),
  body: messageTextSchema,
});

export const createTicket = endpoint({
  method: 'POST',
  path: '/tickets',
  summary: 'Write to support, optionally reporting a wrong card or price',
  access: 'user',
  body: ticketFieldsSchema
    .extend({
      body: messageFields.text,
      screenshotKey: mediaKeySchema.nullish(),
      report: reportRequestSchema.optional(),
      clientId: clientIdSchema.optional(),
    })
    .refine(({ body, screenshotKey }) => body !== '' || Boolean(screenshotKey), {
      path: ['body'],
      error: 'Message is required.',
    }),
  reply: ticketSchema,
});

export const listTickets = endpoint({
  method: 'GET',
  path: '/tickets',
  summary: 'Your tickets, latest message first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(ticketSummarySchema),
});

export const countTickets = endpoint({
  method: 'GET',
  path: '/tickets/counts',
  summary: 'How many of your tickets are not closed, and how many have an unread reply',
  access: 'user',
  reply: z.object({ active: z.number(), unread: z.number() }),
});

export const getTicket = endpoint({
  method: 'GET',
  path: '/tickets/:id',
  summary: 'A ticket as its owner sees it',
  access: 'user',
  params: idParams,
  reply: ticketSchema,
});

export const sendTicketMessage = endpoint({
  method: 'POST',
  path: '/tickets/:id/messages',
  summary: 'Write in your ticket, which makes it open',
  access: 'user',
  params: idParams,
  body: messageSchema,
  reply: ticketSchema,
});

export const markTicketRead = endpoint({
  method: 'POST',
  path: '/tickets/:id/read',
  summary: "Move the read marker past the first `replies` of the agents' replies",
  access: 'user',
  params: idParams,
  body: z.object({ replies: z.int().min(0) }),
  reply: ticketSummarySchema,
});

export const closeTicket = endpoint({
  method: 'POST',
  path: '/tickets/:id/close',
  summary: 'Close your ticket without writing',
  access: 'user',
  params: idParams,
  reply: ticketSchema,
});

export const rateTicket = endpoint({
  method: 'POST',
  path: '/tickets/:id/rating',
  summary: 'Say whether a closed ticket helped; the first answer stays',
  access: 'user',
  params: idParams,
  body: z.object({ helped: z.boolean() }),
  reply: ticketSchema,
});
