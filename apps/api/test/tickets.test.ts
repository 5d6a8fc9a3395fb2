import { expect, test } from 'bun:test';
import { listAudit } from '@tcscan/contracts/audit';
import { assignTicket, uploadTicketPicture } from '@tcscan/contracts/console';
import { createHelpAnswer, findHelp } from '@tcscan/contracts/help';
import { uploadMedia } from '@tcscan/contracts/media';
import { getOverview } from '@tcscan/contracts/overview';
import {
  closeTicket,
  countTickets,
  createTicket,
  getTicket,
  listTickets,
  markTicketRead,
  MAX_MESSAGE_LENGTH,
  rateTicket,
  sendTicketMessage,
} from '@tcscan/contracts/tickets';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { users } from '../src/db/schema';
import { mediaFolderOf } from '../src/services/media/retention';
import { NEW_TICKETS } from '../src/services/tickets/tickets';
import { addCard } from './support/catalog';
import { asFile, photoWithMetadata } from './support/photos';
import { refusalOf, useTestServer } from './support/server';
import { addScan, newConversation } from './support/tickets';
import { until } from './support/until';

const server = useTestServer();

const photoBody = async () => ({ photo: await photoWithMetadata() });
const statusOf = async (path: string) => (await fetch(server.url + path)).status;
const purge = ({ id }) => server.db.delete(users).where(eq(users.id, id));

test('a new ticket has its fields, a short reference and its screenshot', async () => {
  const user = await server.newUser();
  const { key } = await user.call(uploadMedia, { body: await photoBody() });
  const { ticket } = await newConversation(server, { screenshotKey: key }, user);
  expect(ticket).toMatchObject({
    userId: user.id,
    subject: 'A question',
    body: 'How does this work?',
    screenshotKey: key,
    status: 'open',
    messages: [],
    reference: expect.stringMatching(/^#\d{4}$/),
  });
  expect(await statusOf(ticket.screenshotUrl)).toBe(200);
});

test('the list pages by latest message', async () => {
  const user = await server.newUser();
  const made = [];
  for (const subject of 'abc') made.push(await newConversation(server, { subject }, user));
  await made[0].answer('Newest');
  const first = await user.call(listTickets, { query: { limit: 2 } });
  const second = await user.call(listTickets, { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map((t) => t.subject)).toEqual(['a', 'c', 'b']);
  expect(first.items[0].lastMessage).toMatchObject({ from: 'agent', text: 'Newest' });
});

test('empty and over-long text is refused by field, and stores nothing', async () => {
  const { user, write, answer, asAgent } = await newConversation(server);
  const body = { subject: '  ', body: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) };
  expect((await refusalOf(user.call(createTicket, { body }))).fields).toEqual({
    subject: 'Subject is required.',
    body: 'Message can have at most 10000 characters.',
  });
  expect((await refusalOf(write('\n'))).fields).toEqual({ text: 'Message is required.' });
  expect((await refusalOf(answer('Secret', { isInternal: true }))).code).toBe('invalid');
  expect((await refusalOf(answer('Secret', { internal: true, close: true }))).code).toBe('invalid');
  expect((await asAgent()).messages).toEqual([]);
});

test('creation is limited for each user', async () => {
  const user = await server.newUser();
  const create = () => user.call(createTicket, { body: { subject: 'Again', body: 'Again' } });
  for (let made = 0; made < NEW_TICKETS.max; made++) await create();
  expect((await refusalOf(create())).code).toBe('rate_limited');
  expect((await newConversation(server)).ticket.status).toBe('open');
});

test("another user reaches neither the ticket nor its owner's photos and scans", async () => {
  const user = await server.newUser();
  const scanId = await addScan(server, user, await addCard(server));
  const { key } = await user.call(uploadMedia, { body: await photoBody() });
  const { params } = await newConversation(server, {}, user);
  const other = await newConversation(server);
  const body = { text: 'Hello', replies: 1 };
  for (const call of [getTicket, closeTicket]) {
    expect((await refusalOf(other.user.call(call, { params }))).code).toBe('not_found');
  }
  for (const call of [sendTicketMessage, markTicketRead]) {
    expect((await refusalOf(other.user.call(call, { params, body }))).code).toBe('not_found');
  }
  const attempts = [
    () => other.write('Mine', { attachmentKeys: [key] }),
    () => other.answer('Not theirs', { attachmentKeys: [key] }),
    () => newConversation(server, { screenshotKey: key }),
    () => newConversation(server, { report: { kind: 'wrong-card', scanId } }),
  ];
  for (const attempt of attempts) expect((await refusalOf(attempt())).message).toMatch(/not found/);
});

test('a note and its picture change nothing that the user can see', async () => {
  const { user, agent, params, answer, asAgent } = await newConversation(server);
  await newConversation(server, { subject: 'Newer' }, user);
  const seen = () =>
    Promise.all(
      ['/tickets', '/tickets/counts', `/tickets/${params.id}`].map(async (path) =>
        (await user.fetch(path)).text(),
      ),
    );
  const before = await seen();
  const { key } = await agent.call(uploadTicketPicture, { params, body: await photoBody() });
  await answer('Between us', { internal: true, attachmentKeys: [key] });
  await agent.call(assignTicket, { params, body: { agentId: agent.id } });
  expect(await seen()).toEqual(before);
  expect((await asAgent()).messages).toMatchObject([{ internal: true, attachments: [{ key }] }]);

  await answer('For you');
  await until(() => server.smtp.mailTo(user.email).length > 0);
  const everything = JSON.stringify([await seen(), server.smtp.mailTo(user.email)]);
  for (const secret of ['Between us', key, agent.email, agent.id, 'revision']) {
    expect(everything).not.toContain(secret);
  }
  expect(await user.call(countTickets)).toEqual({ active: 2, unread: 1 });
});

test("an agent's picture is checked by content and loses its metadata", async () => {
  const { agent, params, answer, asUser } = await newConversation(server);
  const page = { photo: asFile('<html></html>') };
  const refusal = await refusalOf(agent.call(uploadTicketPicture, { params, body: page }));
  expect(refusal.code).toBe('unsupported_media');
  const { key } = await agent.call(uploadTicketPicture, { params, body: await photoBody() });
  await answer('See this', { attachmentKeys: [key] });
  const response = await fetch(server.url + (await asUser()).messages[0].attachments[0].url);
  expect(response.status).toBe(200);
  expect(await response.text()).not.toContain('private owner');
});

test("a purged agent leaves replies, pictures and trail; the user's purge takes the files", async () => {
  const { user, agent, params, answer, asUser } = await newConversation(server);
  const { key, url } = await agent.call(uploadTicketPicture, { params, body: await photoBody() });
  await agent.call(assignTicket, { params, body: { agentId: agent.id } });
  await answer('Still here', { attachmentKeys: [key] });
  await purge(agent);
  expect((await asUser()).messages).toMatchObject([{ from: 'agent', text: 'Still here' }]);
  expect(await statusOf(url)).toBe(200);
  const { files } = server.services.platform;
  expect(await files.get(`${mediaFolderOf(user.id)}/${key}`)).not.toBeNull();

  await purge(user);
  expect(await statusOf(url)).toBe(404);
  const { items } = await (await server.newUser({ role: 'agent' })).call(listAudit);
  expect(items[0]).toMatchObject({ action: 'ticket.reply', agentEmail: agent.email });
});

test('a picture may go without text, and a transparent one lies on white', async () => {
  const user = await server.newUser();
  const clear = { width: 8, height: 8, channels: 4, background: '#0000' };
  const photo = asFile(await sharp({ create: clear }).png().toBuffer());
  const { key, url } = await user.call(uploadMedia, { body: { photo } });
  const { write } = await newConversation(server, { body: '', screenshotKey: key }, user);
  expect((await write('', { attachmentKeys: [key] })).lastMessage.text).toBe('(Picture)');
  const stored = await (await fetch(server.url + url)).bytes();
  expect((await sharp(stored).stats()).channels[0].min).toBe(255);
});

test.each(['😀', '👨‍👩‍👧', '🇯🇵'])('a preview is cut between characters such as %s', async (emoji) => {
  const { ticket } = await newConversation(server, { body: `abcdefghi${emoji.repeat(90)}` });
  expect(ticket.lastMessage.text.replaceAll(emoji, '')).toBe('abcdefghi');
});

test('each message of a long thread stores no more than one of a short thread', async () => {
  const { params, write, answer, asUser } = await newConversation(server);
  const wordsOf = (turn) => Array.from({ length: 50 }, (_, n) => `w${turn}x${n}`).join(' ');
  const stored = async () => {
    const [sizes] = await server.db.rows(sql`
      SELECT (SELECT sum(length(reply)) FROM idempotency_keys WHERE key LIKE 'turn %')::int AS replies,
        (SELECT length(words) FROM tickets WHERE id = ${params.id}) AS words`);
    return sizes;
  };
  for (let turn = 0; turn < 30; turn++) {
    await (turn % 2 ? answer : write)(wordsOf(turn), {}, `turn ${turn}`);
  }
  const { replies, words } = await stored();
  expect(replies).toBeLessThan(30 * 10);
  expect(words).toBeLessThanOrEqual(500);
  expect(await write(wordsOf(0), {}, 'turn 0')).toEqual(await asUser());
  expect((await asUser()).messages).toHaveLength(30);
});

test('a closed ticket takes one rating, which the overview counts', async () => {
  const { user, agent, params, answer, write } = await newConversation(server);
  const rate = (helped) => user.call(rateTicket, { params, body: { helped } });
  expect((await refusalOf(rate(true))).code).toBe('conflict');
  await answer('Done', { close: true });
  await rate(true);
  await write('One more thing');
  expect((await rate(false)).helped).toBe(true);
  expect((await agent.call(getOverview)).helped).toEqual({ yes: 1, no: 0 });
});

test('help answers are matched to a question, for anyone', async () => {
  const agent = await server.newUser({ role: 'agent' });
  for (const [title, text] of [
    ['My sign-in code does not arrive', 'Look in your spam folder.'],
    ['Why a card has no price', 'New sets take a day.'],
    ['Graded prices', 'They are the median of the last five sales.'],
  ]) {
    await agent.call(createHelpAnswer, { body: { title, text } });
  }
  const offered = async (q) =>
    (await server.nobody.call(findHelp, { query: { q } })).items.map((a) => a.title);
  expect(await offered('No codes arrived')).toEqual(['My sign-in code does not arrive']);
  expect(await offered('The price of my graded card')).toEqual([
    'Graded prices',
    'Why a card has no price',
  ]);
  for (const q of ['', 'Hello, my card is bent', "the ' & !"]) expect(await offered(q)).toEqual([]);
});
