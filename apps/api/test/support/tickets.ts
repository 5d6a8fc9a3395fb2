import { answerTicket, getAgentTicket } from '@tcscan/contracts/console';
import { createTicket, getTicket, sendTicketMessage } from '@tcscan/contracts/tickets';
import type { TestServer } from './server';

/** A new user's new ticket, with an agent at hand. */
export async function newConversation(server: TestServer, fields = {}, user?) {
  user ??= await server.newUser();
  const agent = await server.newUser({ role: 'agent' });
  const body = { subject: 'A question', body: 'How does this work?', ...fields };
  const ticket = await user.call(createTicket, { body });
  const params = { id: ticket.id };
  return {
    user,
    agent,
    ticket,
    params,
    write: (text: string, rest = {}, idempotencyKey?: string) =>
      user.call(sendTicketMessage, { params, body: { text, ...rest }, idempotencyKey }),
    answer: (text: string, rest = {}, idempotencyKey?: string) =>
      agent.call(answerTicket, { params, body: { text, ...rest }, idempotencyKey }),
    asUser: () => user.call(getTicket, { params }),
    asAgent: () => agent.call(getAgentTicket, { params }),
  };
}
