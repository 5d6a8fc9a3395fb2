import { expect, test } from 'bun:test';
import { listDeals } from '@tcscan/contracts/deals';
import { acceptLot } from '@tcscan/contracts/lots';
import {
  addExpense,
  closeShow,
  getShow,
  listExpenses,
  listShows,
  removeExpense,
} from '@tcscan/contracts/shows';
import { listStock } from '@tcscan/contracts/stock';
import { eq } from 'drizzle-orm';
import { dealItems, expenses, lotItems, stockItems, users } from '../src/db/schema';
import { followReferences } from '../src/services/catalog/write/references';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';
import { newVendor, setRates } from './support/vendor';

const server = useTestServer();
const costsOf = (deal) => deal.items.map(({ cost }) => cost);
const line = (card, direction, price, more = {}) => ({
  cardId: card.id,
  direction,
  price,
  ...more,
});

test('stock is sold first in, first out, and a sale keeps the cost that it took', async () => {
  const { buy, sell, stock } = await newVendor(server);
  const card = await addCard(server);
  await buy(card, [1, 1, 2]);
  await buy(card, [1]);
  const sale = await sell(card, [5, 5, 5]);
  expect(sale).toMatchObject({ cashIn: 15, cashOut: 0, profit: 11 });
  expect([costsOf(sale), await stock()]).toEqual([[1, 1, 2], [[1, 1]]]);
});

test('selling what is not in stock asks for a cost, even when the trade brings that card in', async () => {
  const { buy, deal, stock } = await newVendor(server);
  const card = await addCard(server);
  await buy(card, [3]);
  const trade = (more) =>
    deal('trade', [line(card, 'in', 4), line(card, 'out', 10, more), line(card, 'out', 9, more)]);
  expect(Object.keys((await refusalOf(trade({}))).fields)).toEqual(['items.2.cost']);
  expect(await stock()).toEqual([[1, 3]]);

  const made = await trade({ cost: 0.5 });
  expect(made).toMatchObject({ cashIn: 15, profit: 15.5 });
  expect([costsOf(made), await stock()]).toEqual([[null, 3, 0.5], [[1, 4]]]);
});

test('a deal that does not add up is refused with its reason', async () => {
  const { buy, call, deal } = await newVendor(server);
  const card = await addCard(server);
  const fieldsOf = async (attempt) => (await refusalOf(attempt)).fields;
  expect((await fieldsOf(buy(card, [0.1, 0.2], { cashOut: 0.31 }))).cashOut).toContain('0.30');
  expect((await fieldsOf(buy(card, [-1])))['items.0.price']).toContain('negative');
  expect((await fieldsOf(buy(card, [1], { cashIn: -1, cashOut: 0 }))).cashIn).toContain('negative');
  expect((await fieldsOf(deal('sell', [line(card, 'in', 1)]))).items).toContain('going out');
  expect((await call(listDeals)).items).toEqual([]);
  expect(await buy(card, [15], { cashOut: 20, cashIn: 5 })).toMatchObject({ cashIn: 5 });
});

test('of several devices selling the last copy, one succeeds', async () => {
  const { buy, sell, stock } = await newVendor(server);
  const card = await addCard(server);
  for (let round = 0; round < 5; round++) {
    await buy(card, [2]);
    const sales = await Promise.allSettled([1, 2, 3].map(() => sell(card, [5])));
    const outcomes = sales.map(({ reason }) => reason?.code ?? 'sold').sort();
    expect([outcomes, await stock()]).toEqual([['conflict', 'conflict', 'sold'], []]);
  }
});

test('closeout sums the show and locks it', async () => {
  const { buy, call, newShow, sell } = await newVendor(server);
  const card = await addCard(server);
  const params = { id: (await newShow()).id };
  const atShow = { showId: params.id };
  const spend = (amount) => call(addExpense, { params, body: { category: 'table', amount } });
  await buy(card, [300, 7, 8], atShow);
  await sell(card, [500], atShow);
  await sell(card, [99]);
  const kept = await spend(50);
  await call(removeExpense, { params: { ...params, expenseId: (await spend(11)).id } });
  expect((await refusalOf(spend(-1))).fields).toHaveProperty('amount');

  const closed = await call(closeShow, { params });
  expect(closed).toMatchObject({
    status: 'closed',
    summary: { revenue: 500, costOfGoods: 300, expenses: 50, profit: 150, dealCount: 2 },
  });
  for (const change of [
    () => spend(1),
    () => sell(card, [1], atShow),
    () => call(removeExpense, { params: { ...params, expenseId: kept.id } }),
  ])
    expect((await refusalOf(change())).message).toContain('closed');
  expect(await call(closeShow, { params })).toEqual(closed);
  expect((await call(listExpenses, { params })).items).toEqual([kept]);
  expect((await call(listShows, { query: { status: 'active' } })).items).toEqual([]);
});

test('a deal that races a closeout is either in its figures or refused', async () => {
  const { buy, call, newShow, sell, stock } = await newVendor(server);
  const card = await addCard(server);
  await buy(card, Array(31).fill(1));
  let sold = 0;
  for (let round = 0; round < 5; round++) {
    const params = { id: (await newShow()).id };
    const sales = () =>
      Promise.allSettled([1, 2, 3].map(() => sell(card, [3], { showId: params.id })));
    const [early, closed, late] = await Promise.all([
      sales(),
      call(closeShow, { params }),
      sales(),
    ]);
    const count = [...early, ...late].filter(({ status }) => status === 'fulfilled').length;
    expect(closed.summary).toMatchObject({ dealCount: count, profit: 2 * count });
    expect(await call(getShow, { params })).toEqual(closed);
    sold += count;
  }
  expect(await stock()).toEqual([[31 - sold, 1]]);
});

test("another vendor's show takes nothing and tells nothing", async () => {
  const [owner, other] = [await newVendor(server), await newVendor(server)];
  const card = await addCard(server);
  const params = { id: (await owner.newShow()).id };
  await owner.buy(card, [1], { showId: params.id });
  for (const attempt of [
    () => other.buy(card, [1], { showId: params.id }),
    () => other.call(closeShow, { params }),
    () => other.call(listExpenses, { params }),
    () => other.call(addExpense, { params, body: { category: 'other', amount: 1 } }),
  ])
    expect((await refusalOf(attempt())).code).toBe('not_found');
  expect((await other.call(listDeals, { query: { showId: params.id } })).items).toEqual([]);
  expect((await refusalOf(other.sell(card, [1]))).code).toBe('conflict');
  expect((await owner.call(getShow, { params })).status).toBe('active');
});

test('books in euros do not move with the rate, and other currencies convert at their own', async () => {
  const { buy, call, newShow, sell } = await newVendor(server);
  const card = await addCard(server);
  await setRates(server, { EUR: 0.9 });
  const params = { id: (await newShow({ currency: 'EUR' })).id };
  await buy(card, [3.33, 9], { currency: 'EUR' });
  await setRates(server, { EUR: 0.8 });
  expect(costsOf(await sell(card, [5.01], { currency: 'EUR', showId: params.id }))).toEqual([3.33]);
  expect(costsOf(await sell(card, [20], { showId: params.id }))).toEqual([10]);
  expect((await call(closeShow, { params })).summary).toMatchObject({
    revenue: 23.01,
    costOfGoods: 12.33,
    profit: 10.68,
    convertedCount: 1,
  });
});

test('stock is found by any words of its name, set, number and variant', async () => {
  const { buy, call } = await newVendor(server);
  await buy(await addCard(server, { name: 'Flabébé', number: '044', variant: 'Holofoil' }), [1]);
  await buy(await addCard(server, { name: 'Jace, the Mind Sculptor', setName: 'Worldwake' }), [1]);
  const find = async (query) => (await call(listStock, { query })).items.map((i) => i.card.name);
  expect(await find({ q: 'holo FLABEBE 44/167' })).toEqual(['Flabébé']);
  expect(await find({ q: 'jace, world' })).toEqual(['Jace, the Mind Sculptor']);
  expect(await find({ q: '%' })).toEqual([]);
  const { nextCursor: cursor } = await call(listStock, { query: { limit: 1 } });
  expect(await find({ cursor })).toEqual(['Flabébé']);
});

test('two cards that become one keep every copy, its cost and its place in the queue', async () => {
  const { buy, sell } = await newVendor(server);
  const [kept, merged] = [await addCard(server), await addCard(server)];
  await buy(merged, [2]);
  await buy(kept, [2, 3]);
  await followReferences(server.db, 'cards', [{ fromId: merged.id, toId: kept.id }]);
  expect(costsOf(await sell(kept, [9, 9, 9]))).toEqual([2, 2, 3]);
});

test("a vendor's books go with the account", async () => {
  const { call, id, newLot, newShow } = await newVendor(server);
  const card = await addCard(server, { prices: { NM: 1 } });
  const showId = (await newShow()).id;
  await call(addExpense, { params: { id: showId }, body: { category: 'travel', amount: 1 } });
  const { params } = await newLot([{ cardId: card.id }]);
  await call(acceptLot, { params, body: { showId } });
  await server.db.delete(users).where(eq(users.id, id));
  for (const table of [lotItems, dealItems, stockItems])
    expect(await server.db.$count(table, eq(table.cardId, card.id))).toBe(0);
  expect(await server.db.$count(expenses, eq(expenses.showId, showId))).toBe(0);
});
