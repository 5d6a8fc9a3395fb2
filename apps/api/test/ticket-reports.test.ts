import { expect, test } from 'bun:test';
import { closeAgentTicket, correctReportedScan, listInbox } from '@tcscan/contracts/console';
import { answerReports, getConsoleCard, listReportedCards } from '@tcscan/contracts/console-cards';
import { clearScans, correctScan, getScan } from '@tcscan/contracts/scan';
import { countTickets } from '@tcscan/contracts/tickets';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';
import { addScan, newConversation } from './support/tickets';
import { until } from './support/until';

const server = useTestServer();

const statusOf = async (path: string) => (await fetch(server.url + path)).status;

async function scanned(card?) {
  const user = await server.newUser();
  card ??= await addCard(server, { name: 'Misread', prices: { NM: 12.5 } });
  return { user, card, scanId: await addScan(server, user, card) };
}

async function reported(kind, about?) {
  const { user, card, scanId } = await scanned(about);
  const report = { kind, scanId, cardId: card.id };
  return { card, scanId, ...(await newConversation(server, { report }, user)) };
}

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
  const empty = {
    photoUrl: null,
    card: null,
    price: null,
    device: null,
    seen: null,
    candidates: [],
  };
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

test('a wrong price comes with its scan, what that read, and the figure in its own currency', async () => {
  const { user, card, scanId } = await scanned();
  const price = {
    condition: 'LP',
    market: 7,
    date: null,
    converted: { amount: 6.44, currency: 'EUR' },
  };
  const report = { kind: 'wrong-price', scanId, cardId: card.id, price };
  const { asAgent } = await newConversation(server, { report }, user);
  expect((await asAgent()).report).toMatchObject({
    price,
    photoUrl: expect.any(String),
    seen: { number: '14/62' },
    candidates: [{ card }],
  });
});

test("a scan that its user has corrected blames the first answer, not the user's card", async () => {
  const { user, card, scanId } = await scanned();
  const right = await addCard(server, { name: 'Right' });
  await user.call(correctScan, { params: { id: scanId }, body: { cardId: right.id } });
  const price = { condition: 'NM', market: 1, date: null };
  const report = { kind: 'wrong-card', scanId, cardId: right.id, price };
  const { asAgent } = await newConversation(server, { report }, user);
  expect((await asAgent()).report).toMatchObject({ card, chosenCard: right, price: null });
});

test.each([
  ['corrects and closes', ['correct', 'close'], 'closed', /corrected your scan.*Right/],
  ['closes and corrects', ['close', 'correct'], 'closed', /corrected your scan.*Right/],
  ['corrects, replies and closes', ['correct', 'reply', 'close'], 'closed', /My own words/],
])('an agent who %s brings one badge and one mail', async (_, steps, status, words) => {
  const { user, agent, params, answer, asUser } = await reported('wrong-card');
  const cardId = (await addCard(server, { name: 'Right' })).id;
  const acts = {
    correct: () => agent.call(correctReportedScan, { params, body: { cardId } }),
    close: () => agent.call(closeAgentTicket, { params }),
    reply: () => answer('My own words'),
  };
  for (const step of steps) await acts[step]();
  expect(await asUser()).toMatchObject({
    status,
    messages: [{ text: expect.stringMatching(words) }],
  });
  expect((await user.call(countTickets)).unread).toBe(1);
  expect((await until(() => server.smtp.mailTo(user.email)[0])).text).toMatch(words);
});

test('one reply answers the reports about a card, but none that has moved on or is about another', async () => {
  const first = await reported('wrong-card');
  const { agent, card } = first;
  const [second, movedOn] = [
    await reported('wrong-price', card),
    await reported('wrong-card', card),
  ];
  const elsewhere = await reported('wrong-card');
  const params = { id: card.id };
  const { reports } = await agent.call(getConsoleCard, { params });
  expect(reports.map(({ id }) => id)).toEqual([first, second, movedOn].map((c) => c.ticket.id));
  expect((await agent.call(listReportedCards)).items[0]).toEqual({
    card,
    wrongCard: 2,
    wrongPrice: 1,
  });
  expect(
    (await agent.call(listInbox, { query: { q: first.user.email } })).items[0].openReports,
  ).toBe(3);

  await movedOn.write('Wait, there is more');
  expect((await agent.call(getConsoleCard, { params })).reports[2].text).toBe(
    'Wait, there is more',
  );
  const right = await addCard(server, { name: 'Right' });
  const tickets = [...reports, elsewhere.ticket].map(({ id }) => ({ id, revision: 0 }));
  const body = { tickets, text: 'Fixed for all', close: true, correctTo: right.id };
  expect(await agent.call(answerReports, { params, body })).toEqual({
    answered: [first.ticket.reference, second.ticket.reference],
    skipped: [movedOn.ticket.reference],
  });
  expect((await agent.call(answerReports, { params, body })).answered).toEqual([]);
  for (const { user, asUser, ticket } of [first, second]) {
    expect(await asUser()).toMatchObject({
      status: 'closed',
      messages: [{ text: 'Fixed for all' }],
    });
    expect((await until(() => server.smtp.mailTo(user.email)[0])).text).toContain(ticket.id);
  }
  const cardOf = async ({ user, scanId }) =>
    (await user.call(getScan, { params: { id: scanId } })).cardId;
  expect([await cardOf(first), await cardOf(second), await cardOf(movedOn)]).toEqual([
    right.id,
    card.id,
    card.id,
  ]);
  expect((await elsewhere.asUser()).status).toBe('open');
});
