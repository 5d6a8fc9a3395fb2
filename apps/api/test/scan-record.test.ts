import { expect, test } from 'bun:test';
import {
  correctScan,
  deleteScan,
  getScan,
  listScans,
  restoreScan,
  scanPhoto,
} from '@tcscan/contracts/scan';
import { getSlabValue } from '@tcscan/contracts/slab-value';
import { FIXTURES } from '@tcscan/samples/catalog';
import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { gradedSales, media } from '../src/db/schema';
import { addCard } from './support/catalog';
import { asFile } from './support/photos';
import { photoOf } from './support/samples';
import { refusalOf, useTestServer } from './support/server';

const server = useTestServer({ demo: true, scanner: true });

const scan = async (user, printing, scanId?: string) =>
  user.call(scanPhoto, { body: { photo: asFile(await photoOf(printing)), scanId } });
const historyOf = async (user, query = {}) => (await user.call(listScans, { query })).items;
const correct = (user, id, body) => user.call(correctScan, { params: { id }, body });
const photoCount = (user) => server.db.$count(media, eq(media.userId, user.id));

test('a second photo under the same id replaces the answer and the photo', async () => {
  const [user, id] = [await server.newUser(), crypto.randomUUID()];
  await scan(user, null, id);
  await correct(user, id, { condition: 'LP' });
  const cardId = (await scan(user, FIXTURES.tenDollar, id)).candidates[0].card.id;
  expect(await historyOf(user)).toMatchObject([
    { id, cardId, firstCardId: cardId, corrections: { condition: 'LP' } },
  ]);
  expect(await photoCount(user)).toBe(1);
});

test("a late photo undoes no choice or deletion, and cannot reach another user's record", async () => {
  const [user, id] = [await server.newUser(), crypto.randomUUID()];
  const other = await addCard(server);
  await scan(user, FIXTURES.tenDollar, id);
  await correct(user, id, { cardId: other.id });
  await user.call(deleteScan, { params: { id }, query: { undoable: 'true' } });
  await scan(user, FIXTURES.tenDollar, id);
  expect(await historyOf(user)).toEqual([]);
  expect((await refusalOf(scan(await server.newUser(), null, id))).code).toBe('conflict');
  expect(await user.call(restoreScan, { params: { id } })).toMatchObject({ cardId: other.id });
});

test('history is in the order of scanning, whatever the ids', async () => {
  const user = await server.newUser();
  const ids = ['f', '0', '8'].map((first) => first + crypto.randomUUID().slice(1));
  for (const id of ids) await scan(user, null, id);
  const first = await user.call(listScans, { query: { limit: 2 } });
  const records = [...first.items, ...(await historyOf(user, { cursor: first.nextCursor }))];
  expect(records.map(({ id }) => id)).toEqual(ids.toReversed());
});

test('corrections add up beside the first answer, and a slab gets its value on the Free plan', async () => {
  const user = await server.newUser();
  const graded = await addCard(server, { prices: { NM: 5 } });
  await server.db.insert(gradedSales).values(
    [9000, 30_000, 10_000].map((soldPrice, day) => ({
      printingId: graded.printingId,
      company: 'PSA' as const,
      grade: 9,
      soldPrice,
      soldAt: `2026-01-0${day + 1}`,
    })),
  );
  await scan(user, null);
  const { scanId, candidates } = await scan(user, FIXTURES.tenDollar);
  const slab = { company: 'PSA', grade: 9, cert: '12345678' };
  const { correctedAt } = await correct(user, scanId, { cardId: graded.id, language: 'it' });
  await correct(user, scanId, { slab });

  const slabValue = { median: 100, soldOn: ['2026-01-03', '2026-01-02', '2026-01-01'] };
  expect(await historyOf(user, { correctedSince: correctedAt })).toMatchObject([
    { firstCardId: candidates[0].card.id, corrections: { language: 'it', slab }, slabValue },
  ]);
  const valueAt = async (grade) =>
    (await user.call(getSlabValue, { params: { id: graded.id }, query: { company: 'PSA', grade } }))
      .slabValue;
  expect([await valueAt(9), await valueAt(8)]).toEqual([slabValue, null]);
  expect((await correct(user, scanId, { slab: null })).slabValue).toBeNull();
});

test('an undoable deletion becomes final after a day', async () => {
  const user = await server.newUser();
  const params = { id: (await scan(user, null)).scanId };
  await user.call(deleteScan, { params, query: { undoable: 'true' } });
  expect((await refusalOf(user.call(getScan, { params }))).code).toBe('not_found');
  await server.services.scanHistory.eraseHidden(addHours(new Date(), 23));
  expect(await photoCount(user)).toBe(1);
  await server.services.scanHistory.eraseHidden(addHours(new Date(), 25));
  expect(await photoCount(user)).toBe(0);
  expect((await refusalOf(user.call(restoreScan, { params }))).code).toBe('not_found');
});

test('a record outlives its photo', async () => {
  const user = await server.newUser();
  await scan(user, FIXTURES.tenDollar);
  await server.db.delete(media).where(eq(media.userId, user.id));
  expect(await historyOf(user)).toMatchObject([{ photoUrl: null, card: { sample: true } }]);
});
