import { answerTicket, getAgentTicket } from '@tcscan/contracts/console';
import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import { createTicket, getTicket, sendTicketMessage } from '@tcscan/contracts/tickets';
import { plainPicture } from './photos';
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

/** A scan in the user's history that was answered with this card. Resolves to its id. */
export async function addScan({ services }: TestServer, user, card, confidence = 0.9) {
  const { media, cards, scanHistory } = services;
  const { key } = await media.register(
    await media.store(user.id, await plainPicture().jpeg().toBuffer()),
  );
  const candidates = [{ ...(await cards.require(card.id)), confidence, otherVariants: [] }];
  const answer = { candidates, seen: { ...NOTHING_SEEN, number: '14/62' }, corners: null };
  const id = crypto.randomUUID();
  await scanHistory.save({ id, userId: user.id, photoKey: key, answer });
  return id;
}
