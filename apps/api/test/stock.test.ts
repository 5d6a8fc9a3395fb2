import { expect, test } from 'bun:test';
import { getDeal, listDeals, voidDeal } from '@tcscan/contracts/deals';
import { acceptLot, updateLotItem } from '@tcscan/contracts/lots';
import { addExpense, closeShow, getShow } from '@tcscan/contracts/shows';
import { adjustStock, getStockTotals, listAdjustments, listStock } from '@tcscan/contracts/stock';
import { certificateHeldIn } from '../src/services/collection/certificates';
import { addCard } from './support/catalog';
import { addSales } from './support/sales';
import { refusalOf, useTestServer } from './support/server';
import { newVendor } from './support/vendor';

const server = useTestServer();

async function vendorWhoVoids() {
  const vendor = await newVendor(server);
  return { ...vendor, undo: ({ id }) => vendor.call(voidDeal, { params: { id } }) };
}

test('a voided sale is kept, counts for nothing, and its copies are sold first again', async () => {
  const { buy, call, newShow, sell, stock, undo } = await vendorWhoVoids();
  const [card, show] = [await addCard(server), await newShow()];
  await buy(card, [1, 2, 3]);
  const sale = await sell(card, [500, 5], { showId: show.id });
  await Promise.all([undo(sale), undo(sale)]);

  expect((await stock()).join(' ')).toBe('1,1 1,2 1,3');
  expect((await call(listDeals)).items[0]).toMatchObject({
    id: sale.id,
    voidedAt: expect.any(String),
  });
  expect((await call(getShow, { params: show })).summary).toMatchObject({
    revenue: 0,
    dealCount: 0,
  });
  expect((await sell(card, [5])).profit).toBe(4);
});

test('voiding stocks no copy that was not in stock, and takes a trade back whole', async () => {
  const { buy, deal, stock, undo } = await vendorWhoVoids();
  const card = await addCard(server);
  await buy(card, [3]);
  const out = { cardId: card.id, direction: 'out', price: 9, cost: 1 };
  await undo(await deal('trade', [out, out, { ...out, direction: 'in', price: 4 }]));
  expect(await stock()).toEqual([[1, 3]]);
});

test("a buy whose card is sold, and a closed show's deal, cannot be voided", async () => {
  const { buy, call, newShow, sell, stock, undo } = await vendorWhoVoids();
  const [card, show] = [await addCard(server, { name: 'Gonemon' }), await newShow()];
  const bought = await buy(card, [1, 2]);
  const sale = await sell(card, [5]);
  expect((await refusalOf(undo(bought))).message).toContain('Gonemon');
  expect(await stock()).toEqual([[1, 2]]);
  await undo(sale);
  await undo(bought);
  expect(await stock()).toEqual([]);

  const atShow = await buy(card, [7], { showId: show.id });
  await call(closeShow, { params: show });
  expect((await refusalOf(undo(atShow))).message).toContain('closed');
});

test('stock is adjusted with a reason, and has a market value', async () => {
  const { buy, call } = await newVendor(server);
  await buy(await addCard(server), [1]);
  await buy(await addCard(server, { prices: { NM: 1.15 } }), [0.5, 0.5, 0.5]);
  const [params] = (await call(listStock)).items;
  const adjust = (change, reason) => call(adjustStock, { params, body: { change, reason } });
  expect((await refusalOf(adjust(-1, ' '))).fields).toHaveProperty('reason');
  expect((await refusalOf(adjust(-4, 'Stolen'))).fields.change).toContain('3');
  await adjust(-1, 'Stolen');

  expect((await call(listAdjustments)).items).toMatchObject([{ change: -1, reason: 'Stolen' }]);
  const counts = { cardCount: 3, unpricedCount: 1, estimatedCount: 0 };
  expect(await call(getStockTotals)).toEqual({ ...counts, totalValue: 2.3, cost: 2 });
  const query = { currency: 'JPY', perDollar: 150 };
  expect(await call(getStockTotals, { query })).toEqual({ ...counts, totalValue: 346, cost: 300 });
});

test('a slab and a foreign copy stay what they are from the lot to stock and the sale', async () => {
  const { id: userId, call, deal, newLot } = await newVendor(server);
  const card = await addCard(server, { name: 'Slabmon', prices: { NM: 10 } });
  await addSales(server, card, [200]);
  const slab = { company: 'PSA', grade: 9, cert: '777' };
  const foreign = { language: 'it', unlistedVariant: '1st Edition' };
  const copies = [{ slab }, { slab: { ...slab, grade: 8, cert: '778' } }, foreign];
  const { params, read } = await newLot(copies.map((copy) => ({ cardId: card.id, ...copy })));
  const itemId = (await read()).items[0].id;
  await call(updateLotItem, { params: { ...params, itemId }, body: { offerOverride: 1 } });
  expect((await read()).items).toMatchObject([
    { ...foreign, marketValue: 10, estimated: true },
    { marketValue: null },
    { slab, marketValue: 200, offer: 120 },
  ]);

  await call(acceptLot, { params, body: { confirmed: true } });
  expect((await call(listDeals)).items).toMatchObject([
    { customerLabel: 'Red cap', cardNames: ['Slabmon'] },
  ]);
  const query = { printingId: card.printingId };
  expect((await call(listStock, { query })).items).toMatchObject(copies.toReversed());
  expect(await call(getStockTotals)).toMatchObject({
    totalValue: 210,
    unpricedCount: 1,
    estimatedCount: 1,
  });
  expect(await certificateHeldIn(server.db, userId, slab)).toEqual(['stock']);

  const sell = (copy) => deal('sell', [{ cardId: card.id, direction: 'out', price: 210, ...copy }]);
  expect((await refusalOf(sell({}))).fields).toHaveProperty(['items.0.cost']);
  expect((await sell({ slab })).items).toMatchObject([{ slab, cost: 120 }]);
  expect(await certificateHeldIn(server.db, userId, slab)).toEqual([]);
});

test('a record with a chosen id is made once, and lists stay newest first', async () => {
  const { buy, call, newLot, newShow, sell, stock } = await newVendor(server);
  const card = await addCard(server);
  const [first, second] = ['f', '0'].map((digit) => digit + crypto.randomUUID().slice(1));
  await buy(card, [1], { id: first });
  await sell(card, [5], { id: second });
  expect((await refusalOf(sell(card, [6], { id: second }))).message).toContain('already');
  expect((await call(getDeal, { params: { id: second } })).cashIn).toBe(5);
  expect(await stock()).toEqual([]);
  const page = await call(listDeals, { query: { limit: 1 } });
  const next = await call(listDeals, { query: { cursor: page.nextCursor } });
  expect([...page.items, ...next.items].map(({ id }) => id)).toEqual([second, first]);

  const chosen = { id: crypto.randomUUID() };
  const spend = () =>
    call(addExpense, { params: chosen, body: { ...chosen, category: 'table', amount: 1 } });
  for (const make of [() => newShow(chosen), () => newLot([], chosen), spend]) {
    await make();
    expect((await refusalOf(make())).code).toBe('conflict');
  }
});
