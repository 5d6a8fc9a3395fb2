import { Database } from 'bun:sqlite';
import { describe, expect, test } from 'bun:test';
import {
  clearScans,
  correctScan,
  deleteScan,
  getScan,
  listScans,
  scanPhoto,
  verdictOf,
} from '@tcscan/contracts/scan';
import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import { FIXTURES, regularOf } from '@tcscan/samples/catalog';
import { databasePath } from '@tcscan/vision/index/store';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { printings } from '../src/db/schema';
import { Candidates } from '../src/services/scans/candidates';
import { addCard } from './support/catalog';
import { asFile, plainPicture } from './support/photos';
import { photoOf } from './support/samples';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer({ demo: true, scanner: true });

const scan = async (user, printing, fields = {}, idempotencyKey?: string) =>
  user.call(scanPhoto, {
    body: { photo: asFile(await photoOf(printing)), ...fields },
    idempotencyKey,
  });
const historyOf = async (user) => (await user.call(listScans)).items;

function post(user, bytes: Uint8Array | string) {
  const body = new FormData();
  body.set('photo', asFile(bytes));
  return user.fetch('/scan', { method: 'POST', body });
}

test('a scan names the printing, prices it and leaves one record', async () => {
  const user = await server.newUser();
  const { candidates, scanId } = await scan(user, FIXTURES.tenDollar);
  expect(verdictOf(candidates)).toBe('direct');
  expect(candidates[0].card).toMatchObject({ printingId: FIXTURES.tenDollar.id, sample: true });
  expect(candidates[0].prices.slice(0, 2)).toMatchObject([
    { condition: 'NM', market: 10 },
    { condition: 'LP', market: 7 },
  ]);
  expect(await historyOf(user)).toMatchObject([{ id: scanId, cardId: candidates[0].card.id }]);
});

test('the plainest variant is named, and the others come with their own prices', async () => {
  const [top] = (await scan(await server.newUser(), FIXTURES.withVariants)).candidates;
  expect(top.card.variant).not.toMatch(/1st|reverse/i);
  expect(top.otherVariants).toHaveLength(FIXTURES.withVariants.variants.length - 1);
  for (const { card, prices } of top.otherVariants) expect(prices[0].cardId).toBe(card.id);
});

test('twins that look the same open the picker, and history has no card until one is picked', async () => {
  const user = await server.newUser();
  const { candidates, scanId, twinCount } = await scan(user, FIXTURES.identicalTwin);
  expect([verdictOf(candidates), twinCount]).toEqual(['picker', 2]);
  expect(await historyOf(user)).toMatchObject([{ cardId: null, prices: [] }]);

  const [first, second] = candidates.map(({ card }) => card.id);
  await user.call(correctScan, { params: { id: scanId }, body: { cardId: second } });
  const record = await user.call(getScan, { params: { id: scanId } });
  expect(record).toMatchObject({ cardId: second, firstCardId: first, candidates });
});

/** One more product in the sample printing's set, without a picture. */
async function addProduct({ id }, facts) {
  const [printing] = await server.db.select().from(printings).where(eq(printings.id, id));
  const { game, name, setKey, setCode, number, numberKey, sample } = printing;
  return addCard(server, {
    game,
    name,
    setKey,
    setCode,
    number,
    numberKey,
    sample,
    prices: { NM: 900 },
    ...facts,
  });
}
const printingsIn = ({ candidates }) => candidates.map(({ card }) => card.printingId);

test('a namesake without a picture that shares set and number is offered as a twin', async () => {
  const user = await server.newUser();
  const twin = await addProduct(FIXTURES.nmOnly, {});
  const reply = await scan(user, FIXTURES.nmOnly);
  expect(verdictOf(reply.candidates)).toBe('picker');
  expect(printingsIn(reply)).toEqual([FIXTURES.nmOnly.id, twin.printingId]);
});

test('another card with the same number is no twin, and a rare twin opens no picker', async () => {
  const user = await server.newUser();
  const printing = regularOf('digimon', 1);
  const unrelated = await addProduct(printing, { name: 'Other Trainer' });
  await addProduct(printing, { artNote: 'Jumbo' });
  await addProduct(printing, { artNote: 'Prerelease' });
  const reply = await scan(user, printing);
  expect([verdictOf(reply.candidates), printingsIn(reply)[0]]).toEqual(['direct', printing.id]);
  expect(printingsIn(reply)).not.toContain(unrelated.printingId);
  for (const { confidence } of reply.candidates) expect(confidence).toBeGreaterThanOrEqual(0.01);
});

test('a dear stamped twin is asked about when its stamp could be hidden', async () => {
  const printing = regularOf('digimon', 2);
  const twin = await addProduct(printing, { artNote: 'Staff' });
  const found = await server.services.scanner.recognize(await photoOf(printing));
  const matches = [
    found.matches[0],
    { printingId: twin.printingId, confidence: 0.01, stampHidden: true },
  ];
  const candidates = new Candidates(server.services.cards);
  expect(verdictOf((await candidates.of(found)).candidates)).toBe('direct');
  expect(verdictOf((await candidates.of({ ...found, matches })).candidates)).toBe('picker');
});

test.each([FIXTURES.unpicturedReprint, FIXTURES.unpictured])(
  '$id is named and priced without a picture',
  async (printing) => {
    const reply = await scan(await server.newUser(), printing);
    expect([verdictOf(reply.candidates), printingsIn(reply)]).toEqual(['direct', [printing.id]]);
    expect(reply.seen.number).toBe(`${printing.number}/160`);
  },
);

test("the variant that was seen is priced, and a run's finish counts only where none was", async () => {
  const candidates = new Candidates(server.services.cards);
  const variantOf = async (printing, seen, hints) => {
    const matches = [{ printingId: printing.id, confidence: 1 }];
    const reply = await candidates.of({ matches, seen: { ...NOTHING_SEEN, ...seen } }, hints);
    return reply.candidates[0].card.variant;
  };
  const { stamped, withVariants } = FIXTURES;
  expect(await variantOf(stamped, {})).toBe('Unlimited');
  expect(await variantOf(stamped, { edition: '1st', finish: 'reverse' })).toBe('1st Edition');
  expect(await variantOf(withVariants, { finish: 'foil' })).toBe('Holofoil');
  expect(await variantOf(withVariants, {}, { finish: 'reverse' })).toBe('Reverse Holofoil');
  expect(await variantOf(withVariants, { finish: 'normal' }, { finish: 'reverse' })).toBe('Normal');
});

test('the game filter narrows the search', async () => {
  const user = await server.newUser();
  const { game } = FIXTURES.tenDollar;
  expect(verdictOf((await scan(user, FIXTURES.tenDollar, { game })).candidates)).toBe('direct');
  const elsewhere = await scan(user, FIXTURES.tenDollar, {
    game: game === 'gundam' ? 'magic' : 'gundam',
  });
  expect(verdictOf(elsewhere.candidates)).toBe('unrecognized');
  expect(
    (await refusalOf(scan(user, FIXTURES.tenDollar, { game: 'chess' }))).fields,
  ).toHaveProperty('game');
});

test('a retry makes one record, and a second copy another', async () => {
  const user = await server.newUser();
  const first = await scan(user, FIXTURES.tenDollar, {}, 'first');
  expect(await scan(user, FIXTURES.tenDollar, {}, 'first')).toEqual(first);
  await scan(user, FIXTURES.tenDollar, {}, 'second');
  expect(await historyOf(user)).toHaveLength(2);
});

test('hands-free frames are recorded only when they show a new card', async () => {
  const user = await server.newUser();
  const frame = async (printing, inView?: string) =>
    (await scan(user, printing, { handsFree: 'true', inView })).scanId;
  expect(await frame(null)).toBeNull();
  expect(await frame(FIXTURES.tenDollar)).not.toBeNull();
  expect(await frame(FIXTURES.tenDollar, FIXTURES.tenDollar.id)).toBeNull();
  expect(await historyOf(user)).toHaveLength(1);
});

test('the kept photo has no metadata, and goes when history is cleared', async () => {
  const user = await server.newUser();
  const tagged = await sharp(await photoOf(FIXTURES.tenDollar))
    .withExif({ IFD0: { Copyright: 'private owner' } })
    .toBuffer();
  for (let copy = 0; copy < 3; copy++) await post(user, tagged);
  const firstPage = await user.call(listScans, { query: { limit: 2 } });
  const secondPage = await user.call(listScans, { query: { cursor: firstPage.nextCursor } });
  const records = [...firstPage.items, ...secondPage.items];
  const statuses = () =>
    Promise.all(records.map(async ({ photoUrl }) => (await fetch(server.url + photoUrl)).status));
  expect(await (await fetch(server.url + records[0].photoUrl)).text()).not.toContain(
    'private owner',
  );

  await user.call(deleteScan, { params: { id: records[1].id } });
  expect(await statuses()).toEqual([200, 404, 200]);
  await user.call(clearScans);
  expect(await statuses()).toEqual([404, 404, 404]);
});

describe('bad input gets a refusal that names the cause, and the next scan works', () => {
  // An AVIF container that says it holds HEVC is what the decoder sees of a HEIC photo.
  const heic = async () => {
    const avif = (await plainPicture().avif().toBuffer()).toString('latin1');
    return Buffer.from(avif.replaceAll('avif', 'heic'), 'latin1');
  };
  test.each([
    ['an empty file', async () => '', 422, 'empty'],
    ['text', async () => 'not a picture at all', 415, 'not a photo'],
    [
      'SVG',
      async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'not a photo',
    ],
    [
      'a truncated JPEG',
      async () => (await photoOf(FIXTURES.tenDollar)).subarray(0, 20_000),
      422,
      'truncated',
    ],
    ['HEIC', heic, 415, 'HEIC'],
    ['21 MB', async () => new Uint8Array(21 * 2 ** 20), 413, '20 MB'],
    [
      '56 megapixels',
      () => plainPicture(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      'megapixels',
    ],
  ])('%s', async (_, make, status, cause) => {
    const user = await server.newUser();
    const response = await post(user, await make());
    expect([response.status, (await response.json()).message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
    expect(verdictOf((await scan(user, FIXTURES.tenDollar)).candidates)).toBe('direct');
    expect(await historyOf(user)).toHaveLength(1);
  });
});

test('past the queue, scans get 503 with Retry-After', async () => {
  const photo = await photoOf(FIXTURES.tenDollar);
  const outcomes = await Promise.allSettled(
    Array.from({ length: 40 }, async () => server.services.scanning.identify(photo)),
  );
  const refused = outcomes.filter(({ status }) => status === 'rejected');
  expect(refused).toHaveLength(40 - 17);
  expect(refused[0].reason).toMatchObject({
    code: 'unavailable',
    details: { retryAfterSeconds: 2 },
  });
});

test('damage that a scan meets in the index is mended without a restart', async () => {
  const { pictureIndex, scanner } = server.services;
  const photo = await photoOf(FIXTURES.tenDollar);
  const index = new Database(databasePath(pictureIndex.setup.indexDir));
  index.run('UPDATE pictures SET thumbnail = zeroblob(length(thumbnail))');
  index.close();
  await scanner.recognize(photo);
  const health = async () => (await server.nobody.fetch('/health')).status;
  await until(async () => (await health()) === 503);
  await until(async () => (await health()) === 200, 110_000);
  expect((await scanner.recognize(photo)).matches).toHaveLength(1);
});
