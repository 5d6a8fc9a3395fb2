import { expect, test } from 'bun:test';
import { DOLLARS } from '@tcscan/contracts/books';
import { createBinder, deleteBinder, listBinders, renameBinder } from '@tcscan/contracts/binders';
import {
  addEntry,
  deleteEntry,
  editEntries,
  getCollectionTotals,
  listCollection,
  listSnapshots,
  totalsOfEntries,
  updateEntry,
} from '@tcscan/contracts/collection';
import { addWish, listWishlist, removeWish, setTargetPrice } from '@tcscan/contracts/wishlist';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { collectionItems, users } from '../src/db/schema';
import { certificateHeldIn } from '../src/services/collection/certificates';
import { addCard } from './support/catalog';
import { addSales } from './support/sales';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer();
const EUROS = { currency: 'EUR', perDollar: 0.9 };
const YEN = { currency: 'JPY', perDollar: 150 };
const PSA_9 = { kind: 'graded', gradeCompany: 'PSA', gradeValue: 9 };

test('one total holds raw cards and slabs, and says what it estimates and leaves out', async () => {
  const { call } = await server.newUser();
  const card = await addCard(server, { prices: { NM: 10, LP: 7 } });
  const other = await addCard(server, { game: 'magic' });
  await addSales(server, card, [9000, 50, 10, 40, 500, 30]);
  const add = [
    { cardId: card.id, condition: 'LP', quantity: 3 },
    { cardId: card.id, condition: 'HP' },
    { cardId: other.id, quantity: 2 },
    { cardId: card.id, ...PSA_9, gradeValue: 10 },
    { cardId: card.id, ...PSA_9 },
  ];
  await call(editEntries, { body: { add } });

  const totals = (query) => call(getCollectionTotals, { query });
  expect(await totals({})).toEqual({
    totalValue: 66.4,
    cardCount: 8,
    unpricedCount: 3,
    estimatedCount: 1,
    cost: 0,
    gain: 0,
  });
  expect(await totals({ kind: 'graded' })).toMatchObject({ totalValue: 40, cardCount: 2 });
  expect(await totals({ game: 'magic' })).toMatchObject({ unpricedCount: 2, cardCount: 2 });
  const first = await call(listCollection, { query: { limit: 3 } });
  expect(first.items[0].slabValue.soldOn).toEqual([6, 5, 4, 3, 2].map((d) => `2026-03-0${d}`));
  const rest = await call(listCollection, { query: { limit: 3, cursor: first.nextCursor } });
  expect(rest).toMatchObject({ items: [{ condition: 'HP' }, { quantity: 3 }], nextCursor: null });
});

test('sales of unknown variant value a slab only when its printing has one variant', async () => {
  const { call } = await server.newUser();
  const [alone, shared] = [await addCard(server), await addCard(server)];
  await addCard(server, { id: shared.printingId, variant: 'Holofoil' });
  await addSales(server, alone, [1, 1.01], null);
  await addSales(server, shared, [5], null);
  const slabOf = ({ id }) => call(addEntry, { body: { cardId: id, ...PSA_9 } });
  expect((await slabOf(alone)).slabValue.median).toBe(1.01);
  expect((await slabOf(shared)).slabValue).toBeNull();
});

test('in any currency, the total and the gain are the sums of the listed entries', async () => {
  const cards = [];
  for (const prices of [{ NM: 1.15, MP: 0.33 }, { LP: 99999.99 }, { NM: 0.07 }, {}])
    cards.push(await addCard(server, { prices }));
  await addSales(server, cards[0], [10.01, 20.02]);
  const entry = fc.record({
    cardId: fc.constantFrom(...cards.map(({ id }) => id)),
    quantity: fc.integer({ min: 1, max: 9999 }),
    state: fc.constantFrom(PSA_9, { condition: 'NM' }, { condition: 'LP' }, { condition: 'MP' }),
    language: fc.constantFrom(null, 'it'),
    unlistedVariant: fc.constantFrom(null, null, 'Foil'),
    purchasePrice: fc.constantFrom(
      null,
      0,
      2.5,
      { ...EUROS, amount: 9.99 },
      { ...YEN, amount: 333 },
    ),
  });
  const property = fc.asyncProperty(fc.array(entry), async (entries) => {
    const { call } = await server.newUser();
    await call(editEntries, { body: { add: entries.map((e) => ({ ...e, ...e.state })) } });
    const { items } = await call(listCollection);
    for (const query of [DOLLARS, EUROS, YEN, { currency: 'EUR', perDollar: 1 / 1.1 }])
      expect(await call(getCollectionTotals, { query })).toEqual(totalsOfEntries(items, query));
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});

test('a new price counts at once, and still does when the stored values have caught up', async () => {
  const { id, call } = await server.newUser();
  const card = await addCard(server, { prices: { NM: 1 } });
  const add = Array(200).fill({ cardId: card.id, condition: 'LP' });
  for (let batch = 0; batch < 11; batch++) await call(editEntries, { body: { add } });
  expect(await call(getCollectionTotals)).toMatchObject({ totalValue: 1804, estimatedCount: 2200 });

  const { printingId, variant } = card;
  await server.services.catalogWriter.prices([
    { printingId, variant, condition: 'LP', market: 50, low: null, date: '2026-03-01' },
  ]);
  const repriced = { totalValue: 1100, estimatedCount: 0 };
  expect(await call(getCollectionTotals)).toMatchObject(repriced);
  await server.services.platform.jobs.enqueue('revalue-collections', {});
  const renewed = and(eq(collectionItems.userId, id), eq(collectionItems.value, 50));
  await until(async () => (await server.db.$count(collectionItems, renewed)) === 2200);
  expect(await call(getCollectionTotals)).toMatchObject(repriced);

  // An import renews a collection of this size before it ends.
  const quietly = {
    observer: { problem() {}, progress() {} },
    signal: new AbortController().signal,
  };
  await server.services.importer.load('import', quietly, () =>
    server.services.catalogWriter.prices([
      { printingId, variant, condition: 'LP', market: 60, low: null, date: '2026-03-02' },
    ]),
  );
  expect(await server.db.$count(collectionItems, eq(collectionItems.value, 60))).toBe(2200);
});

test('an edit changes only what it names, and a typed price keeps its currency', async () => {
  const { call } = await server.newUser();
  const euros = { amount: 9, currency: 'EUR', perDollar: 0.9 };
  const body = { cardId: (await addCard(server)).id, quantity: 2, purchasePrice: euros };
  const params = { id: (await call(addEntry, { body })).id };
  expect(await call(updateEntry, { params, body: PSA_9 })).toMatchObject({
    ...PSA_9,
    condition: null,
    quantity: 2,
    purchasePrice: 10,
    purchasePriceTyped: euros,
  });
  expect(
    await call(updateEntry, { params, body: { condition: 'MP', purchasePrice: null } }),
  ).toMatchObject({ kind: 'raw', condition: 'MP', gradeValue: null, purchasePrice: null });
  await call(deleteEntry, { params });
  expect((await call(listCollection)).items).toEqual([]);
});

test.each([
  [{ quantity: 0 }, 'quantity'],
  [{ quantity: 1.5 }, 'quantity'],
  [{ purchasePrice: -1 }, 'purchasePrice'],
  [{ ...PSA_9, gradeValue: 9.5 }, 'gradeValue'],
  [{ kind: 'graded' }, 'gradeCompany'],
  [{ gradeCompany: 'PSA' }, 'gradeValue'],
  [{ language: 'Italian' }, 'language'],
])('%j is refused at its field, and its batch adds nothing', async (bad, field) => {
  const { call } = await server.newUser();
  const good = { cardId: (await addCard(server)).id };
  const refusal = await refusalOf(call(addEntry, { body: { ...good, ...bad } }));
  expect(Object.keys(refusal.fields)).toEqual([field]);
  await refusalOf(call(editEntries, { body: { add: [good, { ...good, ...bad }] } }));
  expect((await call(listCollection)).items).toEqual([]);
});

test('a replayed add has its effect once, even after the entry was deleted', async () => {
  const { call } = await server.newUser();
  const id = crypto.randomUUID();
  const request = { body: { id, cardId: (await addCard(server)).id }, idempotencyKey: 'once' };
  await Promise.all([call(addEntry, request), call(addEntry, request)]);
  expect((await call(listCollection)).items).toMatchObject([{ id }]);
  await call(deleteEntry, { params: { id } });
  await call(addEntry, request);
  expect((await call(listCollection)).items).toEqual([]);
});

test('a binder filters its cards, and deleting it keeps them', async () => {
  const { call } = await server.newUser();
  const cardId = (await addCard(server)).id;
  const { id } = await call(createBinder, { body: { name: 'Trades' } });
  await call(editEntries, { body: { add: [{ cardId, binderId: id }, { cardId }] } });
  expect((await call(listCollection, { query: { binderId: id } })).items).toHaveLength(1);

  const rename = (name) => call(renameBinder, { params: { id }, body: { name } });
  expect((await refusalOf(rename('x'.repeat(41)))).fields.name).toContain('40');
  await rename(' Keepers ');
  expect((await call(listBinders)).items).toMatchObject([{ name: 'Keepers' }]);
  await call(deleteBinder, { params: { id } });
  expect((await call(listCollection)).items).toMatchObject([
    { binderId: null },
    { binderId: null },
  ]);
});

test('a card is on the wishlist once, with its price and target', async () => {
  const { call } = await server.newUser();
  const body = { cardId: (await addCard(server, { prices: { NM: 4 } })).id };
  const added = await Promise.all([call(addWish, { body }), call(addWish, { body })]);
  expect(added.map(({ alreadyListed }) => alreadyListed).sort()).toEqual([false, true]);
  const params = { id: added[0].id };
  await call(setTargetPrice, { params, body: { targetPrice: 3.5 } });
  await call(addWish, { body });
  expect((await call(listWishlist)).items).toMatchObject([
    { targetPrice: 3.5, prices: [{ market: 4 }] },
  ]);
  await call(removeWish, { params });
  expect((await call(listWishlist)).items).toEqual([]);
});

test("nobody reads or changes another user's rows", async () => {
  const [owner, { call }] = [await server.newUser(), await server.newUser()];
  const cardId = (await addCard(server, { prices: { NM: 1 } })).id;
  const binder = await owner.call(createBinder, { body: { name: 'Mine' } });
  const entry = await owner.call(addEntry, { body: { cardId, binderId: binder.id } });
  const wish = await owner.call(addWish, { body: { cardId } });

  for (const [endpoint, { id }, body] of [
    [updateEntry, entry, { quantity: 5 }],
    [deleteEntry, entry],
    [renameBinder, binder, { name: 'Taken' }],
    [deleteBinder, binder],
    [setTargetPrice, wish, { targetPrice: 1 }],
    [removeWish, wish],
  ])
    expect((await refusalOf(call(endpoint, { params: { id }, body }))).code).toBe('not_found');
  for (const list of [listCollection, listBinders, listWishlist])
    expect((await call(list)).items).toEqual([]);
  const add = [{ id: entry.id, cardId, binderId: binder.id }];
  await call(editEntries, { body: { remove: [entry.id], add } });
  expect((await call(listCollection)).items).toMatchObject([{ binderId: null }]);
  expect((await owner.call(listCollection)).items).toEqual([entry]);

  await server.db.delete(users).where(eq(users.id, owner.id));
  expect(await server.db.$count(collectionItems, eq(collectionItems.id, entry.id))).toBe(1);
});

test('the daily job keeps one value a day, and 0 once the collection is emptied', async () => {
  const { call } = await server.newUser();
  const cardId = (await addCard(server, { prices: { NM: 2.5 } })).id;
  const { id } = await call(addEntry, { body: { cardId, quantity: 2 } });
  async function snapshot(date, totalValue) {
    await server.services.platform.jobs.enqueue('snapshot-portfolios', { date });
    await until(async () => {
      const [newest] = (await call(listSnapshots)).items;
      return newest?.date === date && newest.totalValue === totalValue;
    });
  }
  // Later than any day on which the schedule itself could run.
  await snapshot('2999-01-01', 5);
  await call(updateEntry, { params: { id }, body: { quantity: 3 } });
  await snapshot('2999-01-01', 7.5);
  await call(deleteEntry, { params: { id } });
  await snapshot('2999-01-02', 0);
  const { items } = await call(listSnapshots, { query: { limit: 2 } });
  expect(items.map(({ totalValue }) => totalValue)).toEqual([0, 7.5]);
});

test('another variant changes only the card, and a copy keeps its language and certificate', async () => {
  const { id: userId, call } = await server.newUser();
  const plain = await addCard(server, { prices: { NM: 2 } });
  const foil = await addCard(server, { id: plain.printingId, variant: 'Foil', prices: { NM: 8 } });
  const kept = { ...PSA_9, cert: '0012345', language: 'it', quantity: 3 };
  const params = { id: (await call(addEntry, { body: { cardId: plain.id, ...kept } })).id };
  const edit = (body) => call(updateEntry, { params, body });
  const heldIn = (company) => certificateHeldIn(server.db, userId, { company, cert: '12345' });

  expect(await edit({ cardId: foil.id })).toMatchObject({ ...kept, cardId: foil.id });
  expect(await call(getCollectionTotals)).toMatchObject({ totalValue: 0, unpricedCount: 3 });
  expect([await heldIn('PSA'), await heldIn('BGS')]).toEqual([['collection'], []]);
  expect(await edit({ gradeValue: null })).toMatchObject({ kind: 'graded', cert: '0012345' });
  await edit({ condition: 'NM' });
  expect(await call(getCollectionTotals)).toMatchObject({ totalValue: 24, estimatedCount: 3 });
  expect(await edit({ language: 'en' })).toMatchObject({ language: null, cert: null });
});

test('an add or an edit whose binder was deleted meanwhile keeps the card', async () => {
  const { call } = await server.newUser();
  const { id: binderId } = await call(createBinder, { body: { name: 'Trades' } });
  await call(deleteBinder, { params: { id: binderId } });
  const { id } = await call(addEntry, { body: { cardId: (await addCard(server)).id, binderId } });
  await call(updateEntry, { params: { id }, body: { binderId, quantity: 2 } });
  expect((await call(listCollection)).items).toMatchObject([{ binderId: null, quantity: 2 }]);
});

test('a chosen id is one entry, can be looked up, and is free again once deleted', async () => {
  const { call } = await server.newUser();
  const body = { id: crypto.randomUUID(), cardId: (await addCard(server)).id };
  const lookUp = async () => (await call(listCollection, { query: { ids: `x,${body.id}` } })).items;
  await call(editEntries, { body: { add: [{ ...body, quantity: 2 }, { cardId: body.cardId }] } });
  await call(addEntry, { body });
  expect(await lookUp()).toMatchObject([{ quantity: 2 }]);
  await call(deleteEntry, { params: body });
  await call(addEntry, { body });
  expect(await lookUp()).toMatchObject([{ quantity: 1 }]);
});

test('the collection is searched and sorted across its pages', async () => {
  const { call } = await server.newUser();
  const add = [];
  for (const [name, setName, number, NM, more] of [
    ['Zubmon', 'Amber', '10', 5, { purchasePrice: 1 }],
    ['Émbermon', 'Basalt', '1', 9, { purchasePrice: 12 }],
    ['Ashmon', 'Amber', '9', 1, { purchasePrice: 0.5, quantity: 20 }],
    ['Mudmon', 'Cinder', '1', 70, { ...PSA_9, cert: '4455' }],
  ]) {
    const printing = { name, setName, setKey: setName, number, numberKey: number };
    add.push({ cardId: (await addCard(server, { ...printing, prices: { NM } })).id, ...more });
  }
  await call(editEntries, { body: { add } });
  async function initials(query) {
    const { items, nextCursor } = await call(listCollection, { query: { ...query, limit: 3 } });
    const rest = nextCursor ? await initials({ ...query, cursor: nextCursor }) : '';
    return items.map(({ card }) => card.name[0]).join('') + rest;
  }
  const orders = { newest: 'MAÉZ', value: 'ÉZAM', gain: 'AZÉM', name: 'AÉMZ', set: 'AZÉM' };
  for (const [sort, order] of Object.entries(orders)) expect(await initials({ sort })).toBe(order);
  const found = { ember: 'É', 'amber mon': 'AZ', 'psa 4455': 'M', '10/62 amber': 'Z', '%': '' };
  for (const [q, order] of Object.entries(found)) expect(await initials({ q })).toBe(order);
  const totals = await call(getCollectionTotals, { query: { q: 'amber' } });
  expect(totals).toMatchObject({ totalValue: 25, cost: 11, gain: 14 });
});

test('a variant that the catalog lacked takes its own price once it is listed', async () => {
  const { call } = await server.newUser();
  const { id: cardId, printingId } = await addCard(server, { prices: { NM: 1 } });
  await call(addEntry, { body: { cardId, unlistedVariant: 'Foil' } });
  await server.services.catalogWriter.prices([
    { printingId, variant: 'Foil', condition: 'NM', market: 700, low: null, date: '2026-03-01' },
  ]);
  await server.services.platform.jobs.enqueue('revalue-collections', {});
  await until(async () => (await call(getCollectionTotals)).totalValue === 7);
  const [{ card, unlistedVariant }] = (await call(listCollection)).items;
  expect([card.variant, unlistedVariant]).toEqual(['Foil', null]);
});

test('a search follows an edit of the entry, and a new name in the catalog', async () => {
  const { call } = await server.newUser();
  const card = await addCard(server, { name: 'Misprynt' });
  const { id } = await call(addEntry, { body: { cardId: card.id } });
  const found = async (q) => (await call(listCollection, { query: { q } })).items.length;
  await call(updateEntry, { params: { id }, body: { unlistedVariant: 'Staff stamp' } });
  expect(await found('misprynt staff')).toBe(1);

  const renamed = { id: card.printingId, game: card.game, name: 'Misprint' };
  await server.services.catalogWriter.printings(
    [{ ...renamed, setCode: '', setName: 'Renamed', number: '1', artNote: '' }],
    { sample: false },
  );
  await server.services.platform.jobs.enqueue('revalue-collections', {});
  await until(() => found('misprint staff'));
  expect(await found('misprynt')).toBe(0);
});
