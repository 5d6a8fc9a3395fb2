import { expect, test } from 'bun:test';
import { getOverview } from '@tcscan/contracts/overview';
import { eq, sql } from 'drizzle-orm';
import { pictures, prices, syncRuns, tickets } from '../src/db/schema';
import { addCard } from './support/catalog';
import { scratchDir } from './support/scratch';
import { useTestServer } from './support/server';
import { newConversation } from './support/tickets';

const server = useTestServer();

test('the overview counts the queue, the reports and the catalog', async () => {
  const often = await addCard(server, { game: 'magic', prices: { NM: 1 } });
  const once = await addCard(server, { game: 'lorcana', prices: { NM: 1 } });
  await addCard(server, { game: 'magic' });
  await addCard(server, { game: 'magic', sample: true });
  await server.db.insert(pictures).values({ printingId: often.printingId, key: 'ab.jpg' });
  await server.db.update(prices).set({ date: '2020-01-02' }).where(eq(prices.cardId, once.id));

  const report = (kind, { id }) => newConversation(server, { report: { kind, cardId: id } });
  const waiting = await report('wrong-card', once);
  await waiting.answer('A note is no reply', { internal: true });
  for (const [kind, minutes] of [
    ['wrong-card', 10],
    ['wrong-price', 20],
    ['wrong-price', 600],
  ]) {
    const { answer, params } = await report(kind, often);
    await answer('First');
    await server.db
      .update(tickets)
      .set({ createdAt: sql`first_reply_at - make_interval(mins => ${minutes})` })
      .where(eq(tickets.id, params.id));
    await answer('Second');
  }

  const overview = await waiting.agent.call(getOverview);
  expect(overview).toMatchObject({
    open: 1,
    unassigned: 1,
    longestWaitSince: waiting.ticket.createdAt,
    medianFirstReplySeconds: 20 * 60,
    mostReported: [
      { card: { id: often.id }, wrongCard: 1, wrongPrice: 2 },
      { card: { id: once.id }, wrongCard: 1, wrongPrice: 0 },
    ],
    sync: { state: 'off' },
  });
  const games = Object.fromEntries(overview.games.map((health) => [health.game, health]));
  expect(games).toMatchObject({
    magic: { printings: 2, missingPictures: 1, stale: false },
    lorcana: { printings: 1, newestPrice: '2020-01-02', stale: true },
    gundam: { printings: 0, newestPrice: null, stale: false },
  });
});

test('a sync that brings no recent price is stale, and one that failed says why', async () => {
  const agent = await server.newUser({ role: 'agent' });
  server.services.platform.settings.SYNC_SOURCE = scratchDir();
  const finishedAt = new Date();
  await server.db.insert(syncRuns).values({ outcome: 'unchanged', finishedAt });
  const lastSuccessAt = finishedAt.toISOString();
  expect((await agent.call(getOverview)).sync).toEqual({
    state: 'stale',
    lastSuccessAt,
    failure: null,
  });
  const failure = 'The source did not answer.';
  await server.db
    .insert(syncRuns)
    .values({ outcome: 'failed', error: failure, finishedAt: new Date() });
  expect((await agent.call(getOverview)).sync).toEqual({ state: 'failed', lastSuccessAt, failure });
});
