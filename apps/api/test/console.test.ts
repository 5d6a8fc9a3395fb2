import { expect, test } from 'bun:test';
import { getMe } from '@tcscan/contracts/account';
import { listAudit } from '@tcscan/contracts/audit';
import {
  assignTicket,
  closeAgentTicket,
  countInbox,
  getTicketUser,
  listTags,
  restoreFreeGrades,
  setAgentSettings,
  triageTicket,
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
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { routeTable } from '../src/app';
import { tickets } from '../src/db/schema';
import { refusalOf, useTestServer } from './support/server';
import { newConversation } from './support/tickets';
import { until } from './support/until';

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
  const unit = fc.constantFrom(...`ab1 '"\\:*&|!()<->#@%.éリ字`);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (q) => expect(await subjects({ q })).toEqual([])),
    { seed: 6, numRuns: 150 },
  );
});

test.each([
  ['My Pokémon is wrong', ['pokemon', 'POKÉMON wrong'], ['poker']],
  ['Cancel my subscription', ['subscripti', 'subscriptions', 'cancelled subs'], ['subscriptix']],
  [
    '昨日リザードンをスキャンしました',
    ['リザードン', 'ﾘｻﾞｰﾄﾞﾝ', 'スキャン', '昨', 'リザードン 昨日'],
    ['リンドザ'],
  ],
  ['어제 리자몽을 스캔했어요', ['리자몽'], ['피카츄']],
  ['It shows card #014, not 15/102', ['#014', '014', '#14', '15/102'], ['#01', '#140']],
  ['המחיר של Charizard שגוי', ['שגוי', 'charizard'], ['מחר']],
])('search finds "%s"', async (body, hits, misses) => {
  const { subjects } = await emptyInbox();
  await newConversation(server, { subject: 'Wanted', body });
  for (const q of hits) expect([q, await subjects({ q })]).toEqual([q, ['Wanted']]);
  for (const q of misses) expect([q, await subjects({ q })]).toEqual([q, []]);
});

test('search takes a pasted mail subject, part of an address and a display name', async () => {
  const { subjects } = await emptyInbox();
  const user = await server.newUser();
  await server.services.users.update(user.id, {
    email: 'zq.quimby@postbox.example',
    name: 'José Núñez',
  });
  const { ticket } = await newConversation(server, { subject: 'Lost binder' }, user);
  await newConversation(server, { subject: 'Other' });
  const pasted = [`Re: [${ticket.reference}] Lost binder`, 'FW: RE: Lost binder'];
  for (const q of [...pasted, 'uimb', 'Quimby@post', 'postbox.example', 'jose nunez', 'Núñez']) {
    expect([q, await subjects({ q })]).toEqual([q, ['Lost binder']]);
  }
  for (const q of ['example', 'collector']) expect([q, await subjects({ q })]).toEqual([q, []]);
});

test('search finds words that lie far apart in a long thread', async () => {
  const { subjects } = await emptyInbox();
  const { write } = await newConversation(server, { subject: 'Long' });
  const filler = (name) => Array.from({ length: 600 }, (_, n) => `${name}${n}`).join(' ');
  await write(`${filler('a')} walrus`);
  await write(`${filler('b')} narwhals`);
  for (const q of ['walrus', 'long narwhal', 'narwhal long walr'])
    expect(await subjects({ q })).toEqual(['Long']);
  expect(await subjects({ q: 'walrus seal' })).toEqual([]);
});

test("a former agent's tickets are unassigned", async () => {
  const { agent, subjects } = await emptyInbox();
  const { agent: leaving, params } = await newConversation(server, { subject: 'theirs' });
  await agent.call(assignTicket, { params, body: { agentId: leaving.id } });
  await server.services.users.grant(leaving.id, { role: 'user' });
  expect(await subjects({ assignee: UNASSIGNED })).toEqual(['theirs']);
});

test('priority orders the queue, a tag filters it, and a snooze ends by the clock or a message', async () => {
  const { agent, subjects } = await emptyInbox();
  const made = {};
  for (const subject of 'abc') made[subject] = await newConversation(server, { subject });
  const triage = (name, body) => agent.call(triageTicket, { params: made[name].params, body });
  await triage('a', { priority: 'low', addTag: ' Billing ' });
  await triage('c', { priority: 'urgent' });
  await made.c.write('Still urgent');
  expect(await subjects({ status: 'open' })).toEqual(['c', 'b', 'a']);
  expect(await subjects({ tag: 'billing' })).toEqual(['a']);
  expect((await agent.call(listTags)).items).toEqual(['billing']);
  expect((await triage('a', { removeTag: 'billing' })).tags).toEqual([]);

  const inHours = (hours) => ({
    snoozedUntil: new Date(Date.now() + hours * 3_600_000).toISOString(),
  });
  expect((await refusalOf(triage('b', inHours(-1)))).code).toBe('invalid');
  for (const name of 'bc') await triage(name, inHours(1));
  expect(await subjects({ status: 'open' })).toEqual(['a']);
  expect(await subjects({ snoozed: 'true' })).toEqual(['c', 'b']);
  expect(await subjects({ status: 'open', q: 'urgent' })).toEqual(['c']);
  expect((await agent.call(countInbox)).open).toBe(1);
  await made.c.write('Hello?');
  await server.db
    .update(tickets)
    .set({ snoozedUntil: new Date(0) })
    .where(eq(tickets.subject, 'b'));
  expect(await subjects({ status: 'open' })).toEqual(['c', 'b', 'a']);
});

test('a close is refused over a message that the agent has not seen', async () => {
  const { agent, params, write, asAgent } = await newConversation(server);
  const { revision } = await asAgent();
  await write('One more thing');
  expect((await refusalOf(agent.call(closeAgentTicket, { params, body: { revision } }))).code).toBe(
    'conflict',
  );
  expect((await asAgent()).status).toBe('open');
});

test('a reply that is tried again under its clientId is posted once, whatever the revision', async () => {
  const { answer, asAgent } = await newConversation(server);
  await answer('Once', { clientId: 'c', revision: 0 });
  await answer('Once', { clientId: 'c', revision: 1 });
  expect((await refusalOf(answer('Changed', { clientId: 'c' }))).code).toBe('conflict');
  expect((await asAgent()).messages).toHaveLength(1);
});

test('agents are mailed about new tickets or their own, as they have chosen', async () => {
  const [eager, owner] = [
    await server.newUser({ role: 'agent' }),
    await server.newUser({ role: 'agent' }),
  ];
  await eager.call(setAgentSettings, { body: { mailNew: true, mailMine: false } });
  await owner.call(setAgentSettings, { body: { mailNew: false, mailMine: true } });
  const { agent, params, ticket, write } = await newConversation(server);
  await eager.call(setAgentSettings, { body: { mailNew: false, mailMine: false } });
  await agent.call(assignTicket, { params, body: { agentId: owner.id } });
  await write('Any news?');
  const mailed = ({ email }) => server.smtp.mailTo(email).map(({ text }) => text);
  await until(() => mailed(owner).length === 2);
  expect(mailed(eager)).toEqual([expect.stringContaining(`/console/tickets/${ticket.id}`)]);
  expect(mailed(owner)).toEqual([
    expect.stringContaining('assigned to you'),
    expect.stringContaining('has written'),
  ]);
  expect(mailed(agent)).toEqual([]);
});

test('the user page shows only those who have written, and gives free grades back', async () => {
  const { user, agent, params } = await newConversation(server, { subject: 'Theirs' });
  await server.services.users.update(user.id, { freeGradesUsed: 3 });
  const pageOf = ({ id }) => agent.call(getTicketUser, { params: { id } });
  expect(await pageOf(user)).toMatchObject({ tier: 'free', freeGradesUsed: 3 });
  expect((await agent.call(listInbox, { query: { userId: user.id } })).items).toMatchObject([
    { subject: 'Theirs' },
  ]);
  await agent.call(restoreFreeGrades, { params });
  expect((await user.call(getMe)).freeGradesUsed).toBe(0);
  expect((await refusalOf(pageOf(await server.newUser()))).code).toBe('not_found');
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
