import { expect, test } from 'bun:test';
import { listAudit } from '@tcscan/contracts/audit';
import { assignTicket, correctReportedScan, uploadTicketPicture } from '@tcscan/contracts/console';
import { uploadMedia } from '@tcscan/contracts/media';
import { clearScans, getScan } from '@tcscan/contracts/scan';
import {
  closeTicket,
  countTickets,
  createTicket,
  getTicket,
  listTickets,
  markTicketRead,
  MAX_MESSAGE_LENGTH,
  sendTicketMessage,
} from '@tcscan/contracts/tickets';
import { eq } from 'drizzle-orm';
import { users } from '../src/db/schema';
import { mediaFolderOf } from '../src/services/media/retention';
import { NEW_TICKETS } from '../src/services/tickets/tickets';
import { addCard } from './support/catalog';
import { asFile, photoWithMetadata, plainPicture } from './support/photos';
import { refusalOf, useTestServer } from './support/server';
import { newConversation } from './support/tickets';
import { until } from './support/until';

const server = useTestServer();

const photoBody = async () => ({ photo: await photoWithMetadata() });
const statusOf = async (path: string) => (await fetch(server.url + path)).status;
const purge = ({ id }) => server.db.delete(users).where(eq(users.id, id));

async function scanned() {
  const { media, cards, scanHistory } = server.services;
  const user = await server.newUser();
  const card = await addCard(server, { name: 'Misread', prices: { NM: 12.5 } });
  const photo = await media.store(user.id, await plainPicture().jpeg().toBuffer());
  const candidate = { ...(await cards.require(card.id)), confidence: 0.9, otherVariants: [] };
  return { user, card, scanId: await scanHistory.add(photo, [candidate]) };
}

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
  const { user, scanId } = await scanned();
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

test('a report keeps what the user saw after scan history is cleared', async () => {
  const { user, card, scanId } = await scanned();
  const price = { condition: 'NM', market: 12.5, date: '2026-02-03' };
  const device = { appVersion: '1.0.0', platform: 'ios 19' };
  const report = { kind: 'wrong-card', scanId, cardId: card.id, price, device };
  const { agent, params, asAgent } = await newConversation(server, { report }, user);
  await user.call(clearScans);
  const seen = await asAgent();
  const candidates = [{ card, confidence: 0.9, market: 12.5 }];
  expect(seen).toMatchObject({ correctable: false, report: { card, price, device, candidates } });
  expect(await statusOf(seen.report.photoUrl)).toBe(200);
  const correcting = agent.call(correctReportedScan, { params, body: { cardId: card.id } });
  expect((await refusalOf(correcting)).code).toBe('conflict');
});

test('parts that the user took off a report reach no agent', async () => {
  const { user, scanId } = await scanned();
  const report = { kind: 'wrong-card', scanId, withPhoto: false, withCandidates: false };
  const { asAgent } = await newConversation(server, { report }, user);
  const empty = { photoUrl: null, card: null, price: null, device: null, candidates: [] };
  expect((await asAgent()).report).toMatchObject(empty);
});

test("an agent's correction reaches the scan, which keeps its first answer", async () => {
  const { user, card, scanId } = await scanned();
  const right = await addCard(server, { name: 'Right' });
  const report = { kind: 'wrong-card', scanId, cardId: card.id };
  const { agent, params, asUser } = await newConversation(server, { report }, user);
  await agent.call(correctReportedScan, { params, body: { cardId: right.id } });
  const scan = await user.call(getScan, { params: { id: scanId } });
  expect(scan).toMatchObject({ cardId: right.id, firstCardId: card.id });
  expect((await asUser()).report).toMatchObject({ card, correctedCard: right });
});
