import { expect, test } from 'bun:test';
import { listDeals, voidDeal } from '@tcscan/contracts/deals';
import { addExpense, closeShow } from '@tcscan/contracts/shows';
import { listStock } from '@tcscan/contracts/stock';
import fc from 'fast-check';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';
import { newVendor } from './support/vendor';

const server = useTestServer();
const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
const cents = (amount) => Math.round(amount * 100);

// Few cards and some repeated prices, so that batches join, split and sell out.
const amount = fc.oneof(fc.constantFrom(0, 115), fc.integer({ min: 0, max: 99_999 }));
const copy = fc.record({
  card: fc.nat(1),
  condition: fc.constantFrom('NM', 'LP'),
  price: amount,
  cost: fc.option(amount, { freq: 3 }),
});
const side = fc.array(copy, { minLength: 1, maxLength: 4 });
const nothing = fc.constant([]);
const anyDeal = fc.oneof(
  fc.record({ type: fc.constant('buy'), incoming: side, outgoing: nothing }),
  fc.record({ type: fc.constant('sell'), incoming: nothing, outgoing: side }),
  fc.record({ type: fc.constant('trade'), incoming: side, outgoing: side }),
);

test('after any buys, sales, trades and voids, stock, cost and cash reconcile', async () => {
  const cards = [await addCard(server), await addCard(server)];
  const keyOf = ({ card, condition }) => `${cards[card].id} ${condition}`;
  const toItem = (direction) => (line) => ({
    cardId: cards[line.card].id,
    condition: line.condition,
    direction,
    price: line.price / 100,
    cost: line.cost && line.cost / 100,
  });

  async function check(deals, expense) {
    const { call, deal, newShow } = await newVendor(server);
    const params = { id: (await newShow()).id };
    // The model: the cost of each single copy held, oldest first.
    let held = {};
    let [cash, costOfGoods, broughtAlong] = [0, 0, 0];

    for (const [{ type, incoming, outgoing }, voided] of deals) {
      const after = structuredClone(held);
      const stocked = outgoing.map((line) => after[keyOf(line)]?.shift());
      const costs = outgoing.map((line, at) => stocked[at] ?? line.cost);
      const items = [...outgoing.map(toItem('out')), ...incoming.map(toItem('in'))];
      const attempt = deal(type, items, { showId: params.id });
      if (costs.includes(null)) {
        expect((await refusalOf(attempt)).code).toBe('conflict');
        continue;
      }
      const made = await attempt;
      const sold = made.items.slice(0, outgoing.length);
      expect(sold.map(({ cost }) => cents(cost))).toEqual(costs);
      if (voided) {
        await call(voidDeal, { params: made });
        continue;
      }
      for (const line of incoming) (after[keyOf(line)] ??= []).push(line.price);
      held = after;
      cash += total(outgoing.map((line) => line.price)) - total(incoming.map((line) => line.price));
      costOfGoods += total(costs);
      broughtAlong += total(costs.filter((_, at) => stocked[at] === undefined));
    }

    const stock = {};
    for (const row of (await call(listStock, { query: { limit: 200 } })).items.reverse()) {
      const copies = Array(row.quantity).fill(cents(row.unitCost));
      (stock[`${row.cardId} ${row.condition}`] ??= []).push(...copies);
    }
    expect(Object.entries(stock).sort()).toEqual(
      Object.entries(held)
        .filter(([, copies]) => copies.length > 0)
        .sort(),
    );
    const recorded = (await call(listDeals)).items.filter(({ voidedAt }) => !voidedAt);
    expect(total(recorded.map((made) => cents(made.cashIn) - cents(made.cashOut)))).toBe(cash);

    await call(addExpense, { params, body: { category: 'table', amount: expense / 100 } });
    const { summary } = await call(closeShow, { params });
    expect(cents(summary.costOfGoods)).toBe(costOfGoods);
    // Profit is what the till and the stock gained, less what was spent outside the deals.
    const stocked = total(Object.values(stock).flat());
    expect(summary.profit).toBe((cash + stocked - broughtAlong - expense) / 100);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyDeal, fc.constantFrom(false, false, true)), {
        maxLength: 16,
        size: 'max',
      }),
      amount,
      check,
    ),
    { seed: 9, numRuns: 25 },
  );
}, 120_000);
