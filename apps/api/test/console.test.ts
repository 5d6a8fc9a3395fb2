import { expect, test } from 'bun:test';
import { getMe } from '@tcscan/contracts/account';
import { listAudit } from '@tcscan/contracts/audit';
import {
  assignTicket,
  countInbox,
  listInbox,
  reopenAgentTicket,
  setTicketUserTier,
  UNASSIGNED,
} from '@tcscan/contracts/console';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  updateSavedReply,
} from '@tcscan/contracts/saved-replies';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { routeTable } from '../src/app';
import { tickets } from '../src/db/schema';
import { refusalOf, useTestServer } from './support/server';
import { newConversation } from './support/tickets';

const server = useTestServer();

async function emptyInbox() {
  await server.db.delete(tickets);
  const agent = await server.newUser({ role: 'agent' });
  const subjects = async (query = {}) =>
    (await agent.call(listInbox, { query })).items.map(({ subject }) => subject);
  return { agent, subjects };
}

test('every console call refuses a user who is no agent', async () => {
  const user = await server.newUser({ tier: 'pro' });
  const calls = routeTable(server.services).filter((r) => r.endpoint.path.startsWith('/console'));
  expect(calls.length).toBeGreaterThan(10);
  for (const { endpoint } of calls) {
    expect((await user.fetch(endpoint.path, { method: endpoint.method })).status).toBe(403);
  }
});

test('the longest wait comes first, and a follow-up or a note keeps its place', async () => {
  const { agent, subjects } = await emptyInbox();
  const made = {};
  for (const subject of 'abcde') made[subject] = await newConversation(server, { subject });
  await made.a.answer('Answered');
  await made.a.write('Asked anew');
  await made.b.write('Any news?');
  await made.c.answer('Looking', { internal: true });
  await made.d.answer('Answered');
  await made.e.answer('Done', { close: true });
  expect(await subjects({ status: 'open' })).toEqual(['b', 'c', 'a']);
  expect(await subjects()).toEqual(['b', 'c', 'a', 'e', 'd']);
  const { nextCursor } = await agent.call(listInbox, { query: { limit: 2 } });
  expect(await subjects({ cursor: nextCursor })).toEqual(['a', 'e', 'd']);
  expect(await agent.call(countInbox)).toEqual({ open: 3, answered: 1, closed: 1 });
});

test('lists and counts filter by assignee, who must be an agent', async () => {
  const { agent, subjects } = await emptyInbox();
  const { params, user } = await newConversation(server, { subject: 'mine' });
  await newConversation(server, { subject: 'free' });
  const assign = (agentId) => agent.call(assignTicket, { params, body: { agentId } });
  await assign(agent.id);
  expect(await subjects({ assignee: agent.id })).toEqual(['mine']);
  expect(await subjects({ assignee: UNASSIGNED })).toEqual(['free']);
  expect((await agent.call(countInbox, { query: { assignee: agent.id } })).open).toBe(1);
  expect((await refusalOf(assign(user.id))).code).toBe('invalid');
  expect((await assign(null)).assignee).toBeNull();
});

test('search finds words anywhere in a thread, a reference and an address', async () => {
  const { subjects } = await emptyInbox();
  const { user, ticket, write, answer } = await newConversation(server, {
    subject: 'Grading prices',
    body: "My holo/foil OP01-001 isn't <listed>",
  });
  await newConversation(server, { subject: 'Other prices' });
  await write('It is a Pokémon');
  await answer('Ask the supplier', { internal: true });
  const searches = ['GRADED price', 'foil', 'op01-001', 'listed', 'pokémon supplier', 'suppl'];
  const { reference } = ticket;
  for (const q of [...searches, reference, reference.slice(1), user.email.toUpperCase()]) {
    expect([q, await subjects({ q })]).toEqual([q, ['Grading prices']]);
  }
  expect(await subjects({ q: 'grading refund' })).toEqual([]);
});

test('no search text is taken for query syntax', async () => {
  const { subjects } = await emptyInbox();
  const unit = fc.constantFrom(...`ab1 '"\\:*&|!()<->#@%.é`);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (q) => expect(await subjects({ q })).toEqual([])),
    { seed: 6, numRuns: 150 },
  );
});

test('a thread whose words fill the search index still takes messages', async () => {
  const { write } = await newConversation(server);
  await server.db.execute(sql`UPDATE tickets SET words =
    array_to_tsvector(ARRAY(SELECT md5(n::text) FROM generate_series(1, 32700) n)) WHERE status = 'open'`);
  const words = Array.from({ length: 900 }, (_, n) => `unseen${n}`).join(' ');
  expect((await write(words)).messages).toHaveLength(1);
});

test("an agent sees the user's other tickets and sets the tier", async () => {
  const { user } = await newConversation(server, { subject: 'Earlier' });
  const { agent, params } = await newConversation(server, {}, user);
  const seen = await agent.call(setTicketUserTier, { params, body: { tier: 'pro' } });
  expect(seen).toMatchObject({
    user: { email: user.email, tier: 'pro' },
    otherTickets: [{ subject: 'Earlier' }],
    events: [{ action: 'ticket.set-tier', detail: 'free to pro' }],
  });
  expect((await user.call(getMe)).tier).toBe('pro');
});

test('saved replies are shared, and every action enters the trail', async () => {
  const { agent, params, answer } = await newConversation(server);
  const colleague = await server.newUser({ role: 'agent' });
  const { id } = await agent.call(createSavedReply, { body: { title: 'Hi', text: 'Hello' } });
  const body = { title: 'Thanks', text: 'Thank you' };
  await agent.call(updateSavedReply, { params: { id }, body });
  expect((await colleague.call(listSavedReplies)).items).toEqual([{ id, ...body }]);
  await agent.call(deleteSavedReply, { params: { id } });
  await answer('Note', { internal: true });
  await answer('Reply', { close: true });
  await agent.call(reopenAgentTicket, { params });

  const { items } = await colleague.call(listAudit);
  expect(items.filter((e) => e.agentEmail === agent.email).map((e) => e.action)).toEqual([
    'ticket.reopen',
    'ticket.close',
    'ticket.reply',
    'ticket.note',
    'saved-reply.delete',
    'saved-reply.update',
    'saved-reply.create',
  ]);
});
