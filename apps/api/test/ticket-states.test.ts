import { describe, expect, test } from 'bun:test';
import { closeAgentTicket, reopenAgentTicket } from '@tcscan/contracts/console';
import { closeTicket, countTickets, listTickets, markTicketRead } from '@tcscan/contracts/tickets';
import { refusalOf, useTestServer } from './support/server';
import { newConversation } from './support/tickets';
import { until } from './support/until';

const server = useTestServer();

const ACTS = {
  'the user writes': (c) => c.write('New words'),
  'the user closes': (c) => c.user.call(closeTicket, { params: c.params }),
  'an agent replies': (c) => c.answer('New words'),
  'an agent replies and closes': (c) => c.answer('New words', { close: true }),
  'an agent adds a note': (c) => c.answer('New words', { internal: true }),
  'an agent closes': (c) => c.agent.call(closeAgentTicket, { params: c.params }),
  'an agent reopens': (c) => c.agent.call(reopenAgentTicket, { params: c.params }),
};

const ARRIVE = {
  open: async () => undefined,
  answered: (c) => c.answer('Earlier'),
  closed: (c) => c.user.call(closeTicket, { params: c.params }),
};

describe.each(Object.keys(ARRIVE))('a ticket that is %s', (from) => {
  test.each([
    ['the user writes', 'open', ['user']],
    ['the user closes', 'closed', []],
    ['an agent replies', 'answered', ['agent']],
    ['an agent replies and closes', 'closed', ['agent']],
    ['an agent adds a note', from, []],
    ['an agent closes', 'closed', []],
    ['an agent reopens', from === 'closed' ? 'open' : from, []],
  ])('when %s is %s', async (act, status, writers) => {
    const conversation = await newConversation(server);
    await ARRIVE[from](conversation);
    expect((await conversation.asUser()).status).toBe(from);
    await ACTS[act](conversation);
    const ticket = await conversation.asUser();
    expect(ticket.status).toBe(status);
    expect(ticket.messages.filter((m) => m.text === 'New words').map((m) => m.from)).toEqual(
      writers,
    );
  });
});

test('a repeated send has its effect once, on either side', async () => {
  const { write, answer, asUser, user } = await newConversation(server);
  await Promise.all([1, 2, 3].map(() => write('Again', {}, 'user-key')));
  await Promise.all([1, 2, 3].map(() => answer('Done', { close: true }, 'agent-key')));
  expect((await asUser()).messages.map((m) => m.text)).toEqual(['Again', 'Done']);
  await until(() => server.smtp.mailTo(user.email).length > 0);
  expect(server.smtp.mailTo(user.email)).toHaveLength(1);
});

test('messages sent at the same moment all arrive, and the last one sets the status', async () => {
  const { write, answer, asUser } = await newConversation(server);
  await Promise.all([1, 2, 3, 4, 5].flatMap((n) => [write(`user ${n}`), answer(`agent ${n}`)]));
  const { messages, status, lastMessage } = await asUser();
  expect(new Set(messages.map((m) => m.text)).size).toBe(10);
  expect(messages.at(-1)).toMatchObject(lastMessage);
  expect(status).toBe(lastMessage.from === 'user' ? 'open' : 'answered');
});

test('of two agents who answer the same revision, the second is warned', async () => {
  const { answer, asAgent, asUser } = await newConversation(server);
  const { revision } = await asAgent();
  await answer('First', { revision });
  expect((await refusalOf(answer('Second', { revision }))).code).toBe('conflict');
  expect((await asUser()).messages).toHaveLength(1);
});

test('the badge and the list follow one read marker, which never passes an unseen reply', async () => {
  const { user, params, answer, write } = await newConversation(server);
  const unread = async () => [
    (await user.call(countTickets)).unread,
    (await user.call(listTickets)).items.filter((ticket) => ticket.unread).length,
  ];
  const read = (replies: number) => user.call(markTicketRead, { params, body: { replies } });
  await read(99);
  await answer('One');
  await answer('Two', { close: true });
  await write('Written without looking');
  await read(1);
  expect(await unread()).toEqual([1, 1]);
  await read(2);
  await read(1);
  expect(await unread()).toEqual([0, 0]);
});

test('a reply is mailed as plain text with its link, once the mail server is back', async () => {
  const subject = 'Hello\r\nBcc: other@example.com';
  const { user, ticket, answer } = await newConversation(server, { subject });
  const { turnedAway } = server.smtp;
  server.smtp.down = true;
  await answer('<b>Fixed</b> & done');
  await until(() => server.smtp.turnedAway > turnedAway);
  server.smtp.down = false;
  const mail = await until(() => server.smtp.mailTo(user.email)[0]);
  expect(mail).toMatchObject({
    subject: `[${ticket.reference}] Hello Bcc: other@example.com`,
    html: false,
  });
  expect(mail.text).toContain('<b>Fixed</b> & done');
  expect(mail.text).toContain(`${server.url}/support/${ticket.id}`);
  expect(server.smtp.mailTo('other@example.com')).toEqual([]);
});
