import { expect, test } from 'bun:test';
import { GRADING_COMPANIES } from '@tcscan/contracts/cards';
import { addEntry } from '@tcscan/contracts/collection';
import { deleteScan, getScan, listScans, scanPhoto, verdictOf } from '@tcscan/contracts/scan';
import { addPageCard, scanPage } from '@tcscan/contracts/scan-page';
import { FIXTURES, regularOf } from '@tcscan/samples/catalog';
import { photographPage, photographSlab, SAMPLE_PAGE, SAMPLE_SLABS } from '@tcscan/samples/scenes';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describePage, describeScan } from '../src/cli/commands/describe-scan';
import { media } from '../src/db/schema';
import { mediaFolderOf } from '../src/services/media/retention';
import { asFile } from './support/photos';
import { photoOf } from './support/samples';
import { refusalOf, useTestServer } from './support/server';

const server = useTestServer({ demo: true, scanner: true });

const samplePage = photographPage();
const sampleIds = SAMPLE_PAGE.flatMap((pocket) => (typeof pocket === 'string' ? [] : pocket.id));

const scan = async (user, photo) => user.call(scanPhoto, { body: { photo: asFile(await photo) } });
const scanAll = async (user, photo = samplePage, pageId?: string) =>
  user.call(scanPage, { body: { photo: asFile(await photo), pageId } });
const idsOf = (cards) => cards.map(({ candidates }) => candidates[0]?.card.printingId);
const historyOf = async (user) => (await user.call(listScans)).items;
const photoCount = (user) => server.db.$count(media, eq(media.userId, user.id));
const centreOf = ({ corners: [first, , third] }) => ({
  x: (first[0] + third[0]) / 2,
  y: (first[1] + third[1]) / 2,
});

test('a page gives its faces in reading order, a record each and one photo', async () => {
  const user = await server.newUser();
  const { cards, pageId, photoKey } = await scanAll(user);
  expect(idsOf(cards)).toEqual(sampleIds);
  expect(describePage('page.jpg', cards).at(-1)).toMatch(/Total: \$[\d.]+ for 7 of 7/);
  expect((await historyOf(user)).toReversed()).toMatchObject(
    cards.map(({ scanId, corners }) => ({ id: scanId, pageId, photoKey, corners })),
  );

  for (const { scanId } of cards) {
    expect(await photoCount(user)).toBe(1);
    await user.call(deleteScan, { params: { id: scanId } });
  }
  expect(await photoCount(user)).toBe(0);
});

test('a page that is sent again replaces its records', async () => {
  const [user, pageId] = [await server.newUser(), crypto.randomUUID()];
  const photo = photographPage([FIXTURES.tenDollar, FIXTURES.tenDollar], { columns: 2 });
  await Promise.all([scanAll(user, photo, pageId), scanAll(user, photo, pageId)]);
  expect([(await historyOf(user)).length, await photoCount(user)]).toEqual([2, 1]);
});

test('a tap adds the card under it from the stored photo, for its owner alone', async () => {
  const user = await server.newUser();
  const { cards, pageId, photoKey } = await scanAll(user);
  const { x, y } = centreOf(cards[2]);
  const body = { pageId, photoKey, x: x - 0.05, y: y + 0.06 };
  const added = await user.call(addPageCard, { body });
  expect(idsOf([added])).toEqual([sampleIds[2]]);
  expect(centreOf(added).x).toBeCloseTo(x, 1);
  expect(await user.call(getScan, { params: { id: added.scanId } })).toMatchObject({ pageId });
  expect(await photoCount(user)).toBe(1);
  const stranger = await server.newUser();
  expect((await refusalOf(stranger.call(addPageCard, { body }))).fields).toHaveProperty('photoKey');
});

test('a card that is not recognized keeps its place', async () => {
  const photo = await photographPage([regularOf('magic', 1), FIXTURES.tenDollar], { columns: 2 });
  const cards = await server.services.pageScanning.identify(photo, { game: 'magic' });
  expect(cards.map(({ candidates }) => verdictOf(candidates))).toEqual(['direct', 'unrecognized']);
  expect(centreOf(cards[1]).x).toBeGreaterThan(0.5);
});

test('a page with the shape of a card, on a table, is not taken for one', async () => {
  const pockets = [0, 1, 2, 3].map((seed) => regularOf('pokemon', seed));
  const page = await photographPage(pockets, { columns: 2, width: 720, blur: 1.5 });
  const photo = await sharp(page)
    .resize(630, 880, { fit: 'fill' })
    .extend({ left: 130, right: 90, top: 110, bottom: 150, background: '#d8c8a8' })
    .toBuffer();
  // In another game's scope no card is familiar, as when the catalog lacks their pictures.
  expect(await server.services.pageScanning.identify(photo, { game: 'magic' })).toHaveLength(4);
});

test('one card is a page of one, an empty table of none, and 35 cards are refused and not kept', async () => {
  const user = await server.newUser();
  const one = await scanAll(user, photoOf(FIXTURES.tenDollar));
  expect(idsOf(one.cards)).toEqual([FIXTURES.tenDollar.id]);
  expect((await scanAll(user, photoOf(null))).cards).toEqual([]);
  const crowd = photographPage(Array(35).fill(FIXTURES.tenDollar), { columns: 7, width: 1200 });
  expect((await refusalOf(scanAll(user, crowd))).message).toContain('more than 24');
  const files = await Array.fromAsync(server.services.platform.files.list(mediaFolderOf(user.id)));
  expect(files.flat()).toHaveLength(2);
});

test('a single scan says when its photo is a page', async () => {
  const user = await server.newUser();
  expect((await scan(user, samplePage)).severalCards).toBe(true);
  expect((await scan(user, photoOf(FIXTURES.tenDollar, { fill: 0.4 }))).severalCards).toBe(false);
});

test.each(GRADING_COMPANIES)('a %s slab is read, and valued on the Free plan', async (company) => {
  const user = await server.newUser();
  const reply = await scan(user, photographSlab(FIXTURES.tenDollar, { company }));
  expect(reply.seen.slab).toEqual({ company, ...SAMPLE_SLABS[company] });
  const [{ card, slabValue }] = reply.candidates;
  expect(card.printingId).toBe(FIXTURES.tenDollar.id);
  expect(slabValue.median).toBeGreaterThan(0);
  expect(await historyOf(user)).toMatchObject([{ seen: reply.seen, slabValue }]);
});

test('a slab without sales at its grade has no value, and a certificate in the collection is pointed out', async () => {
  const user = await server.newUser();
  const slab = { company: 'PSA', grade: 2, cert: '48151623' } as const;
  const photo = photographSlab(FIXTURES.tenDollar, slab);
  const first = await scan(user, photo);
  expect(first).toMatchObject({ seen: { slab }, certHeldIn: [] });
  expect(first.candidates[0].slabValue).toBeNull();
  expect(describeScan('slab.jpg', first).join('\n')).toContain('PSA 2 has no sales; raw:');

  const entry = { gradeCompany: slab.company, gradeValue: slab.grade, cert: slab.cert };
  await user.call(addEntry, { body: { cardId: first.candidates[0].card.id, ...entry } });
  expect((await scan(user, photo)).certHeldIn).toEqual(['collection']);
  expect((await scan(await server.newUser(), photo)).certHeldIn).toEqual([]);
});

test('a label is read though its card is not recognized, and a top-loader is no slab', async () => {
  const { scanning } = server.services;
  const photo = await photographSlab(FIXTURES.tenDollar, { company: 'PSA' }, { rotation: 180 });
  expect(await scanning.identify(photo, { game: 'gundam' })).toMatchObject({
    candidates: [],
    seen: { slab: { company: 'PSA', ...SAMPLE_SLABS.PSA } },
  });
  const held = await photoOf(FIXTURES.tenDollar, { holder: 'top-loader', fill: 0.5 });
  expect((await scanning.identify(held)).seen.slab).toBeNull();
});
