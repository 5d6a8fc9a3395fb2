import { z } from 'zod';
import { cardSchema, conditionSchema } from './cards';
import {
  dateSchema,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';
import { mediaKeySchema } from './media';
import { amountSchema } from './money';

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

export const reportKindSchema = z.enum(['wrong-card', 'wrong-price']);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const REPORT_NAMES: Record<ReportKind, string> = {
  'wrong-card': 'Wrong card',
  'wrong-price': 'Wrong price',
};

/** In US dollars; `market` is null when the app showed no price. */
const shownPriceSchema = z.object({
  condition: conditionSchema,
  market: amountSchema.nullable(),
  date: dateSchema.nullable(),
});
export type ShownPrice = z.infer<typeof shownPriceSchema>;

const deviceSchema = z.object({ appVersion: z.string().max(40), platform: z.string().max(80) });
export type Device = z.infer<typeof deviceSchema>;

/** Every part is optional, because its user may take any of them off before sending. */
const reportRequestSchema = z.object({
  kind: reportKindSchema,
  scanId: idSchema.optional(),
  withPhoto: z.boolean().default(true),
  withCandidates: z.boolean().default(true),
  cardId: idSchema.optional(),
  price: shownPriceSchema.optional(),
  device: deviceSchema.optional(),
});
export type ReportRequest = z.output<typeof reportRequestSchema>;

/** What the user saw when reporting, whatever has happened to the scan or the prices since. */
export const ticketReportSchema = z.object({
  kind: reportKindSchema,
  photoUrl: z.string().nullable(),
  card: cardSchema.nullable(),
  price: shownPriceSchema.nullable(),
  /** `market` is the Near Mint price. */
  candidates: z.array(
    z.object({ card: cardSchema, confidence: z.number(), market: z.number().nullable() }),
  ),
  device: deviceSchema.nullable(),
  /** The card that an agent corrected the scan to. */
  correctedCard: cardSchema.nullable(),
});
export type TicketReport = z.infer<typeof ticketReportSchema>;

/** Chosen by the sender and echoed, so that a queued copy can be matched to the stored one. */
const clientIdSchema = z.string().max(100);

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
  userId: z.string(),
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
});
export type Ticket = z.infer<typeof ticketSchema>;

/** A ticket's `body` and screenshot, as the first message of its thread. */
export function openingOf(ticket: Ticket): TicketMessage {
  const { id, body, createdAt, clientId, screenshotKey: key, screenshotUrl: url } = ticket;
  const attachments = key && url ? [{ key, url }] : [];
  return { id, from: 'user', text: body, at: createdAt, clientId, attachments };
}

export const messageTextSchema = typedText('Message', MAX_MESSAGE_LENGTH);
export const attachmentKeysSchema = z
  .array(mediaKeySchema)
  .max(MAX_ATTACHMENTS, `A message can have at most ${MAX_ATTACHMENTS} pictures.`)
  .default([]);

export const ticketFieldsSchema = z.object({
  subject: typedText('Subject', MAX_SUBJECT_LENGTH),
  body: messageTextSchema,
});

export const createTicket = endpoint({
  method: 'POST',
  path: '/tickets',
  summary: 'Write to support, optionally reporting a wrong card or price',
  access: 'user',
  body: ticketFieldsSchema.extend({
    screenshotKey: mediaKeySchema.nullish(),
    report: reportRequestSchema.optional(),
    clientId: clientIdSchema.optional(),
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
  body: z.object({
    text: messageTextSchema,
    attachmentKeys: attachmentKeysSchema,
    clientId: clientIdSchema.optional(),
  }),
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
