import { expect, test } from 'bun:test';
import { updateMe } from '@tcscan/contracts/account';
import { getDeal, listDeals } from '@tcscan/contracts/deals';
import {
  acceptLot,
  addLotItem,
  createLot,
  declineLot,
  getLot,
  listLots,
  offerLot,
  removeLotItem,
  updateLot,
  updateLotItem,
} from '@tcscan/contracts/lots';
import { closeShow } from '@tcscan/contracts/shows';
import { eq } from 'drizzle-orm';
import { prices } from '../src/db/schema';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';
import { newVendor, setRates } from './support/vendor';

const server = useTestServer();
const tenDollar = () => addCard(server, { prices: { NM: 10, LP: 7 } });
const reprice = (card, market) =>
  server.db.update(prices).set({ importedMarket: market }).where(eq(prices.cardId, card.id));

test('a condition change reprices an item, and an override outlasts it', async () => {
  const { call, newLot } = await newVendor(server);
  const { params, read } = await newLot([{ cardId: (await tenDollar()).id }]);
  const { items, totals, buyPct } = await read();
  expect([buyPct, items[0].condition]).toEqual([60, 'NM']);
  expect(totals).toMatchObject({ market: 10, offer: 6, margin: 4, marginPct: 40 });
  const change = (body) =>
    call(updateLotItem, { params: { ...params, itemId: items[0].id }, body });

  await change({ condition: 'LP' });
  expect((await read()).totals).toMatchObject({ market: 7, offer: 4.2, margin: 2.8 });
  await change({ offerOverride: 0 });
  expect(await change({ condition: 'HP' })).toMatchObject({
    marketValue: 10,
    estimated: true,
    offer: 0,
  });
  expect((await change({ offerOverride: null })).offer).toBe(6);
});

test("a lot starts at the account's default percentage, and empty has no margin %", async () => {
  const { call, newLot } = await newVendor(server);
  await call(updateMe, { body: { defaultBuyPct: 72.5 } });
  const lot = await (await newLot()).read();
  expect([lot.buyPct, lot.totals.marginPct]).toEqual([72.5, null]);
  const refusal = await refusalOf(call(acceptLot, { params: { id: lot.id }, body: {} }));
  expect(refusal.message).toBe('Add a card to the lot first.');
});

test('an offer freezes prices until an edit reopens the lot', async () => {
  const { call, newLot } = await newVendor(server);
  const card = await tenDollar();
  const { params, read } = await newLot([{ cardId: card.id }]);
  await reprice(card, 2000);
  expect(await call(offerLot, { params })).toMatchObject({ totals: { offer: 12 } });
  await reprice(card, 3000);
  expect(await read()).toMatchObject({ status: 'offered', totals: { offer: 12 } });
  expect((await call(listLots)).items[0].totals.offer).toBe(12);
  const edited = await call(updateLot, { params, body: { buyPct: 50 } });
  expect(edited).toMatchObject({ status: 'open', totals: { offer: 15 } });
  expect((await call(listLots)).items[0].totals.offer).toBe(15);
});

test('Accept records one deal and stocks the cards at their offers, however often it is sent', async () => {
  const { call, newLot, stock } = await newVendor(server);
  const cardId = (await tenDollar()).id;
  const { params } = await newLot([{ cardId }, { cardId }, { cardId, offerOverride: 5.55 }]);
  const accept = () => call(acceptLot, { params, body: {} });
  const replies = [...(await Promise.all([accept(), accept(), accept()])), await accept()];

  const { items: deals } = await call(listDeals);
  expect(deals).toMatchObject([{ type: 'buy', lotId: params.id, cashIn: 0, cashOut: 17.55 }]);
  for (const reply of replies)
    expect(reply).toMatchObject({ status: 'accepted', dealId: deals[0].id });
  expect((await call(getDeal, { params: { id: deals[0].id } })).items[2].card.id).toBe(cardId);
  expect(await stock()).toEqual([
    [2, 6],
    [1, 5.55],
  ]);
  expect((await call(listLots, { query: { undecided: 'true' } })).items).toEqual([]);
});

test('a refused Accept leaves the lot open and the stock empty', async () => {
  const { call, newLot, newShow, stock } = await newVendor(server);
  const [card, unpriced] = [await tenDollar(), await addCard(server)];
  const { params, read } = await newLot([{ cardId: card.id }, { cardId: unpriced.id }]);
  const show = await call(closeShow, { params: { id: (await newShow()).id } });
  const refusal = async (body) => (await refusalOf(call(acceptLot, { params, body }))).message;

  expect(await refusal({})).toContain('Confirm the estimated and unpriced');
  expect(await refusal({ confirmed: true, expectedOffer: 5.99 })).toContain('offer has changed');
  expect(await refusal({ confirmed: true, showId: show.id })).toContain('closed');
  expect([(await read()).status, await stock()]).toEqual(['open', []]);

  const lot = await call(acceptLot, { params, body: { confirmed: true, expectedOffer: 6 } });
  expect(lot.totals).toMatchObject({ market: 10, offer: 6, unpricedCount: 1 });
  expect(lot.items[0]).toMatchObject({ marketValue: null, offer: null });
  expect(await stock()).toEqual([
    [1, 6],
    [1, 0],
  ]);
});

test.each([
  ['accepted', acceptLot, declineLot],
  ['declined', declineLot, acceptLot],
])('a lot that was %s refuses every change', async (status, decide, undo) => {
  const { call, newLot } = await newVendor(server);
  const card = await tenDollar();
  const { params, read } = await newLot([{ cardId: card.id }]);
  const decided = await call(decide, { params, body: {} });
  const item = { ...params, itemId: decided.items[0].id };
  await reprice(card, 9900);
  for (const [endpoint, request] of [
    [undo, { params, body: {} }],
    [offerLot, { params }],
    [updateLot, { params, body: { buyPct: 1 } }],
    [addLotItem, { params, body: { cardId: card.id } }],
    [updateLotItem, { params: item, body: { condition: 'LP' } }],
    [removeLotItem, { params: item }],
  ]) {
    const { code, message } = await refusalOf(call(endpoint, request));
    expect([code, message]).toEqual(['conflict', expect.stringContaining(status)]);
  }
  expect(await read()).toMatchObject({ status, buyPct: 60, totals: decided.totals });
});

test('a wrong percentage or amount is named, and changes nothing', async () => {
  const { call, newLot } = await newVendor(server);
  const { params } = await newLot([{ cardId: (await tenDollar()).id }]);
  const before = await call(offerLot, { params });
  const fieldsOf = async (...request) => (await refusalOf(call(...request))).fields;
  for (const buyPct of [-1, 100.01]) {
    const fields = { buyPct: 'Enter a percentage from 0 to 100.' };
    expect(await fieldsOf(updateLot, { params, body: { buyPct } })).toEqual(fields);
    expect(await fieldsOf(createLot, { body: { customerLabel: 'A', buyPct } })).toEqual(fields);
  }
  const item = { ...params, itemId: before.items[0].id };
  expect(await fieldsOf(updateLotItem, { params: item, body: { offerOverride: -1 } })).toEqual({
    offerOverride: 'The amount cannot be negative.',
  });
  await refusalOf(call(addLotItem, { params, body: { cardId: 'no such card' } }));
  expect(await call(getLot, { params })).toEqual(before);
});

test("a lot keeps its currency's rate, and offers whole yen", async () => {
  const { newLot } = await newVendor(server);
  await setRates(server, { JPY: 157.33 });
  const cardId = (await tenDollar()).id;
  const { read } = await newLot([{ cardId }, { cardId, condition: 'LP' }], { currency: 'JPY' });
  await setRates(server, { JPY: 100 });
  const { items, totals } = await read();
  expect(items.map(({ marketValue, offer }) => [marketValue, offer])).toEqual([
    [1101, 661],
    [1573, 944],
  ]);
  expect(totals).toMatchObject({ market: 2674, offer: 1605, margin: 1069 });
  expect((await refusalOf(newLot([], { currency: 'EUR' }))).fields).toHaveProperty('currency');
});

test("another vendor's lot is not found, and a lapsed Pro's is kept", async () => {
  const [owner, other] = [await newVendor(server), await newVendor(server)];
  const { params, read } = await owner.newLot([{ cardId: (await tenDollar()).id }]);
  for (const endpoint of [getLot, offerLot, declineLot])
    expect((await refusalOf(other.call(endpoint, { params }))).code).toBe('not_found');
  await server.services.users.grant(owner.id, { tier: 'collector' });
  expect((await refusalOf(read())).code).toBe('tier_required');
  await server.services.users.grant(owner.id, { tier: 'pro' });
  expect((await read()).items).toHaveLength(1);
});

test('an edit that changes no term or item leaves an offer as it was made', async () => {
  const { call, newLot } = await newVendor(server);
  const item = { id: crypto.randomUUID(), cardId: (await tenDollar()).id };
  const { params, read } = await newLot([item]);
  await call(offerLot, { params });
  await reprice({ id: item.cardId }, 1500);

  await call(updateLot, {
    params,
    body: { customerLabel: 'Blue cap', buyPct: 60, useEstimates: false },
  });
  await call(updateLotItem, { params: { ...params, itemId: item.id }, body: { condition: 'NM' } });
  await call(addLotItem, { params, body: item });
  await refusalOf(call(addLotItem, { params, body: { cardId: item.cardId, onlyIfOpen: true } }));
  expect(await read()).toMatchObject({
    status: 'offered',
    customerLabel: 'Blue cap',
    totals: { offer: 6 },
  });
  const reopened = await call(updateLot, { params, body: { buyPct: 50 } });
  expect(reopened).toMatchObject({ status: 'open', totals: { offer: 7.5 } });
});

test('a condition without a price takes the Near Mint price, unless the vendor chooses estimates', async () => {
  const { call, newLot } = await newVendor(server);
  const { params, read } = await newLot([{ cardId: (await tenDollar()).id, condition: 'HP' }]);
  expect((await read()).totals).toMatchObject({ market: 10, estimatedCount: 1 });
  await call(updateLot, { params, body: { useEstimates: true } });
  const [{ totals }] = (await call(listLots)).items;
  expect(totals).toMatchObject({ market: 5.4, offer: 3.24, estimatedCount: 1 });
});
