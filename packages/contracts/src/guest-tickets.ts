import { z } from 'zod';
import { emailSchema } from './account';
import { endpoint, okSchema } from './endpoint';
import {
  clientIdSchema,
  messageTextSchema,
  rateTicket,
  ticketFieldsSchema,
  ticketSchema,
} from './tickets';

export const guestTicketFields = ticketFieldsSchema.extend({ email: emailSchema });

/** The reply opens nothing: the private link goes only to the address, in an agent's answer. */
export const createGuestTicket = endpoint({
  method: 'POST',
  path: '/tickets/guest',
  summary: 'Write to support without signing in; once for each `clientId`',
  access: 'public',
  body: guestTicketFields.extend({ clientId: clientIdSchema.optional() }),
  reply: okSchema.extend({ reference: z.string() }),
});

const byPrivateLink = {
  access: 'public',
  params: z.object({ token: z.string().max(200) }),
  reply: ticketSchema,
} as const;

export const getGuestTicket = endpoint({
  ...byPrivateLink,
  method: 'GET',
  path: '/tickets/guest/:token',
  summary: 'The ticket of a private link',
});

export const sendGuestMessage = endpoint({
  ...byPrivateLink,
  method: 'POST',
  path: '/tickets/guest/:token/messages',
  summary: 'Write in the ticket of a private link; once for each `clientId`',
  body: z.object({ text: messageTextSchema, clientId: clientIdSchema.optional() }),
});

export const rateGuestTicket = endpoint({
  ...byPrivateLink,
  method: 'POST',
  path: '/tickets/guest/:token/rating',
  summary: 'Say whether the closed ticket of a private link helped',
  body: rateTicket.body,
});
