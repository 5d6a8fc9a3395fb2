import { afterAll, beforeAll, expect, test } from 'bun:test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { deleteAccount, getMe, requestCode, signOut, verifyCode } from '@tcscan/contracts/account';
import { createClient } from '@tcscan/contracts/client';
import { answerTicket, listInbox, uploadTicketPicture } from '@tcscan/contracts/console';
import { pinPrice } from '@tcscan/contracts/console-cards';
import { uploadMedia } from '@tcscan/contracts/media';
import { scanPhoto } from '@tcscan/contracts/scan';
import { createTicket, getTicket, listTickets } from '@tcscan/contracts/tickets';
import { FIXTURES } from '@tcscan/samples/catalog';
import { createFileStore } from '../src/platform/file-store';
import { readSettings } from '../src/settings';
import { serveInProcess, tcscan, tokenOf } from './support/cli';
import { freshInstallation, POSTGRES_URL } from './support/data-dir';
import { asFile, photoWithMetadata } from './support/photos';
import { catalogFolder, photoOf } from './support/samples';
import { scratchDir } from './support/scratch';
import { startSeaweed, WEED } from './support/seaweed';
import { refusalOf } from './support/server';
import { startSmtp } from './support/smtp';
import { until } from './support/until';
import { startValve } from './support/valve';

// Needs Postgres (TEST_DATABASE_URL) and SeaweedFS (`weed` on PATH); .ci/run provides both.
if (POSTGRES_URL && WEED) {
  let installation, seaweed, smtp, database, store, environments, servers;

  beforeAll(async () => {
    [installation, seaweed, smtp] = await Promise.all([
      freshInstallation(),
      startSeaweed(),
      startSmtp(),
    ]);
    database = await startValve(installation.env.DATABASE_URL);
    store = await startValve(seaweed.env.S3_ENDPOINT);
    const shared = {
      ...seaweed.env,
      S3_ENDPOINT: store.url,
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
    };
    environments = [1, 2].map(() => ({ ...shared, DATA_DIR: scratchDir() }));
    servers = await Promise.all(environments.map((env) => serveInProcess(env)));
  }, 240_000);

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    database.shut();
    store.shut();
    await Promise.all([seaweed.stop(), smtp.stop(), installation.drop()]);
  });

  const onBoth = (token: string | null) =>
    servers.map(({ url }) => createClient({ baseUrl: url, token: () => token }));
  const userOnBoth = async (email: string, flags?: string[]) =>
    onBoth(await tokenOf(email, environments[0], flags));
  const ticket = { body: { subject: 'Twice?', body: 'Sent to both.' } };

  test('a code from one signs in on the other, and signing out holds on both', async () => {
    const email = 'roaming@example.com';
    await onBoth(null)[0](requestCode, { body: { email } });
    const [code] = smtp.mailTo(email)[0].text.match(/\d{6}/);
    const [one, other] = onBoth(
      (await onBoth(null)[1](verifyCode, { body: { email, code } })).token,
    );
    expect((await one(getMe)).email).toBe(email);
    await one(signOut);
    expect((await refusalOf(other(getMe))).code).toBe('unauthenticated');
  });

  test('they share one rate limit', async () => {
    const ask = (turn: number) =>
      onBoth(null)[turn % 2](requestCode, { body: { email: 'eager@example.com' } });
    for (let turn = 0; turn < 6; turn++) await ask(turn);
    expect((await refusalOf(ask(0))).code).toBe('rate_limited');
  });

  test('a key sent to both at once has one effect', async () => {
    const calls = await userOnBoth('twice@example.com');
    const replies = await Promise.all(
      calls.map((call) => call(createTicket, { ...ticket, idempotencyKey: 'once' })),
    );
    expect(replies[0]).toEqual(replies[1]);
    expect((await calls[0](listTickets)).items).toHaveLength(1);
  });

  test('each job runs once, also across a mail outage', async () => {
    const [user] = await userOnBoth('waiting@example.com');
    const agents = await userOnBoth('agent@example.com', ['--role', 'agent']);
    smtp.down = true;
    for (let turn = 0; turn < 4; turn++) {
      const { id } = await user(createTicket, ticket);
      await agents[turn % 2](answerTicket, { params: { id }, body: { text: `Reply ${turn}` } });
    }
    smtp.down = false;
    const mail = () =>
      smtp.mailTo('waiting@example.com').map(({ text }) => text.match(/Reply \d/)[0]);
    await until(() => new Set(mail()).size === 4);
    expect(mail()).toHaveLength(4);
  });

  test('a set imported through one can be scanned on the other, and files are in the bucket', async () => {
    const [, other] = await userOnBoth('scanner@example.com');
    expect(
      (await tcscan(['import', await catalogFolder({ one: FIXTURES.tenDollar })], environments[0]))
        .code,
    ).toBe(0);
    const photo = asFile(await photoOf(FIXTURES.tenDollar));
    const { card } = await until(
      async () => (await other(scanPhoto, { body: { photo, handsFree: 'true' } })).candidates[0],
    );
    expect(card.printingId).toBe('one');
    expect((await fetch(servers[1].url + card.imageUrl)).status).toBe(200);
    for (const { DATA_DIR } of environments)
      expect(existsSync(join(DATA_DIR, 'files'))).toBe(false);
  });

  test('a report and its pictures cross instances, a pin reaches the next scan, and deletion empties the bucket', async () => {
    const [user, userElsewhere] = await userOnBoth('reporter@example.com');
    const [, agent] = await userOnBoth('agent@example.com', ['--role', 'agent']);
    const body = { photo: asFile(await photoOf(FIXTURES.tenDollar)) };
    const { scanId, candidates } = await userElsewhere(scanPhoto, { body });
    const cardId = candidates[0].card.id;
    const report = { kind: 'wrong-price', scanId, cardId };
    const { id, userId } = await user(createTicket, {
      body: { subject: 'Pokémon', body: 'Too dear.', report },
    });
    expect((await agent(listInbox, { query: { q: 'pokemon' } })).items).toMatchObject([{ id }]);

    const params = { id };
    await agent(pinPrice, {
      params: { id: cardId },
      body: { condition: 'NM', market: 4, reason: 'A typo' },
    });
    const { key } = await agent(uploadTicketPicture, { params, body });
    await agent(answerTicket, { params, body: { text: 'Fixed.', attachmentKeys: [key] } });
    expect((await userElsewhere(scanPhoto, { body })).candidates[0].prices[0].market).toBe(4);
    const seen = await user(getTicket, { params });
    for (const url of [seen.report.photoUrl, seen.messages[0].attachments[0].url])
      expect((await fetch(servers[0].url + url)).status).toBe(200);

    const files = async () =>
      (await seaweed.bucket.list({ prefix: `media/${userId}/` })).contents ?? [];
    expect(await files()).toHaveLength(4);
    await user(deleteAccount, { body: { confirmation: 'delete' } });
    await until(async () => (await files()).length === 0);
  });

  test('removing a folder from the bucket spares its neighbours', async () => {
    const files = createFileStore(readSettings(seaweed.env));
    const paths = ['media/a/1', 'media/a/2', 'media/ab/1'];
    for (const path of paths) await files.put(path, Uint8Array.of(7));
    await files.removeFolder('media/a');
    expect(await Promise.all(paths.map(files.get))).toEqual([null, null, Uint8Array.of(7)]);
  });

  test.each([
    ['Postgres', () => database],
    ['the store', () => store],
  ])('while %s is away uploads say so, and they resume by themselves', async (_, valveOf) => {
    const [one] = await userOnBoth('patient@example.com');
    const upload = async () => one(uploadMedia, { body: { photo: await photoWithMetadata() } });
    valveOf().shut();
    const refusal = await refusalOf(upload()).finally(valveOf().open);
    expect([refusal.code, refusal.message]).toEqual([
      'unavailable',
      expect.stringContaining('Try again'),
    ]);
    const { url } = await until(() => upload().catch(() => undefined));
    await until(async () => (await fetch(servers[1].url + url)).ok);
  });
}
