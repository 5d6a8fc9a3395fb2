import { expect, test } from 'bun:test';
import { deleteAccount } from '@tcscan/contracts/account';
import {
  answerTicket,
  getAgentTicket,
  listInbox,
  setTicketUserTier,
} from '@tcscan/contracts/console';
import {
  createGuestTicket,
  getGuestTicket,
  rateGuestTicket,
  sendGuestMessage,
} from '@tcscan/contracts/guest-tickets';
import { getTicket, listTickets } from '@tcscan/contracts/tickets';
import {
  GUEST_TICKETS_OF_ADDRESS,
  GUEST_TICKETS_OF_NETWORK,
} from '../src/services/tickets/guest-tickets';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer();

const write = (email, rest = {}) =>
  server.nobody.call(createGuestTicket, {
    body: { email, subject: 'Locked out', body: 'No code comes.', ...rest },
  });

async function answeredGuest() {
  const [owner, agent] = [await server.newUser(), await server.newUser({ role: 'agent' })];
  const reply = await write(owner.email.toUpperCase());
  const [row] = (await agent.call(listInbox, { query: { q: owner.email } })).items;
  const params = { id: row.id };
  await agent.call(answerTicket, { params, body: { text: 'Between us', internal: true } });
  await agent.call(answerTicket, { params, body: { text: 'Look in spam.', close: true } });
  const mail = await until(() => server.smtp.mailTo(owner.email)[0]);
  return {
    owner,
    agent,
    reply,
    row,
    params,
    link: { token: mail.text.match(/\/support\/guest\/(\S+)/)[1] },
  };
}

test('a guest ticket is unverified, and never joined to the account with its address', async () => {
  const { owner, agent, reply, row, params } = await answeredGuest();
  expect(reply).toEqual({ ok: true, reference: row.reference });
  expect(await agent.call(getAgentTicket, { params })).toMatchObject({
    unverified: true,
    userEmail: owner.email,
    userId: null,
    user: null,
  });
  expect((await owner.call(listTickets)).items).toEqual([]);
  expect((await refusalOf(owner.call(getTicket, { params }))).code).toBe('not_found');
  expect(
    (await refusalOf(agent.call(setTicketUserTier, { params, body: { tier: 'pro' } }))).code,
  ).toBe('conflict');
});

test('it goes on through the private link in the reply, and through no other', async () => {
  const { link: params, row } = await answeredGuest();
  const { call } = server.nobody;
  expect((await call(rateGuestTicket, { params, body: { helped: false } })).helped).toBe(false);
  const body = { text: 'Not there either.', clientId: 'once' };
  for (let tries = 0; tries < 2; tries++) await call(sendGuestMessage, { params, body });
  expect(await call(getGuestTicket, { params })).toMatchObject({
    status: 'open',
    messages: [{ text: 'Look in spam.' }, { text: 'Not there either.' }],
  });
  const other = await answeredGuest();
  for (const token of [
    row.id,
    params.token.slice(0, -1),
    params.token.replace(row.id, other.row.id),
  ]) {
    expect((await refusalOf(call(getGuestTicket, { params: { token } }))).code).toBe('not_found');
  }
});

test('deleting the account with its address erases it', async () => {
  const { owner, agent, params, link } = await answeredGuest();
  await owner.call(deleteAccount, { body: { confirmation: 'delete' } });
  expect((await refusalOf(agent.call(getAgentTicket, { params }))).code).toBe('not_found');
  expect((await refusalOf(server.nobody.call(getGuestTicket, { params: link }))).code).toBe(
    'not_found',
  );
});

test('a repeated try makes one ticket, and new ones are limited by address and by network', async () => {
  const again = () => write('again@example.com', { clientId: 'once' });
  expect(await again()).toEqual(await again());
  for (let made = 1; made < GUEST_TICKETS_OF_ADDRESS.max; made++) await write('again@example.com');
  expect((await refusalOf(write('again@example.com'))).code).toBe('rate_limited');
  const outcomes = [];
  for (let n = 0; n < GUEST_TICKETS_OF_NETWORK.max; n++) {
    outcomes.push(
      await write(`guest${n}@example.com`).then(
        () => 'sent',
        ({ code }) => code,
      ),
    );
  }
  expect([outcomes[0], outcomes.at(-1)]).toEqual(['sent', 'rate_limited']);
  expect(server.smtp.mailTo('again@example.com')).toEqual([]);
});
