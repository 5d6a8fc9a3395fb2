import { describe, expect, test } from 'bun:test';
import {
  getCard,
  listMovers,
  listPrintings,
  listSetCards,
  listSets,
} from '@tcscan/contracts/catalog';
import { getCardPrices } from '@tcscan/contracts/prices';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { cardAliases, gradedSales, priceMonths, prices } from '../src/db/schema';
import { forecast } from '../src/services/prices/prediction';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';

const server = useTestServer();
const at = (card) => ({ params: { id: card.id } });
const updatePrices = (card, changes) =>
  server.db.update(prices).set(changes).where(eq(prices.cardId, card.id));

/** A dollar on 1 January 2025 and a cent more each day to 10 March, with 5 March missing. */
async function cardWithHistory(fixed = {}) {
  const card = await addCard(server, { prices: { NM: 1.68 }, ...fixed });
  await updatePrices(card, { date: '2025-03-10' });
  for (const [month, first, days] of [
    ['01', 100, 31],
    ['02', 131, 28],
    ['03', 159, 10],
  ]) {
    const market = Array.from({ length: days }, (_, day) =>
      first + day === 163 ? null : first + day,
    );
    await server.db
      .insert(priceMonths)
      .values({ cardId: card.id, condition: 'NM', month: `2025-${month}-01`, market, low: [] });
  }
  return card;
}

const sell = (card, variant, cents, grade = 9) =>
  server.db.insert(gradedSales).values(
    cents.map((soldPrice, day) => ({
      printingId: card.printingId,
      variant,
      company: 'PSA',
      grade,
      soldPrice,
      soldAt: `2025-01-0${day + 1}`,
    })),
  );

describe("a card's prices", () => {
  test('Free gets 30 days, and the paid fields are not in the reply', async () => {
    const card = await cardWithHistory();
    await sell(card, 'Normal', [5000]);
    const reply = await (await (await server.newUser()).fetch(`/cards/${card.id}/prices`)).json();
    expect(Object.keys(reply)).toEqual(['prices', 'estimates', 'history']);
    expect(reply.history).toHaveLength(29);
    expect(reply.history[0].date).toBe('2025-02-09');
    const newest = {
      cardId: card.id,
      condition: 'NM',
      market: 1.68,
      low: null,
      date: '2025-03-10',
    };
    expect(reply.history.at(-1)).toEqual(newest);
    expect(reply.prices).toEqual([{ ...newest, source: 'own' }]);
  });

  test('Collector gets all history, and a prediction only while the price is fresh', async () => {
    const [user, card] = [await server.newUser({ tier: 'collector' }), await cardWithHistory()];
    const old = await user.call(getCardPrices, at(card));
    expect([old.history.length, old.prediction]).toEqual([68, null]);

    const daysOn = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
    await server.services.catalogWriter.prices(
      Array.from({ length: 40 }, (_, ago) => ({
        ...card,
        condition: 'NM',
        market: 168 - ago,
        low: null,
        date: daysOn(-ago),
      })),
    );
    const { prediction } = await user.call(getCardPrices, at(card));
    expect(prediction).toMatchObject({ horizonDays: 30, date: daysOn(30), predictedMarket: 1.74 });
    expect(prediction.low).toBeLessThan(1.68);
    expect(prediction.high).toBeGreaterThan(1.74);
  });

  test('a reverse holo has its own prices and history', async () => {
    const plain = await cardWithHistory();
    const id = plain.printingId;
    const reverse = await addCard(server, { id, variant: 'Reverse Holofoil', prices: { NM: 9 } });
    const user = await server.newUser({ tier: 'pro' });
    expect(await user.call(getCardPrices, at(reverse))).toMatchObject({
      prices: [{ market: 9 }],
      history: [],
      prediction: null,
    });
    const { variants } = await user.call(getCard, at(reverse));
    expect(variants.map((card) => card.prices[0].market)).toEqual([1.68, 9]);
  });

  test('a former id still answers, and an unknown one does not', async () => {
    const [card, user] = [await cardWithHistory(), await server.newUser()];
    await server.db.insert(cardAliases).values({ formerId: 'former', cardId: card.id });
    expect((await user.call(getCardPrices, at({ id: 'former' }))).history).toHaveLength(29);
    expect((await refusalOf(user.call(getCardPrices, at({ id: 'no' })))).code).toBe('not_found');
  });

  test('a slab is worth the median of its last five sales, rounded half up', async () => {
    const card = await addCard(server);
    await sell(card, 'Normal', [99_900, 99_900, 1000, 5000, 2000, 90_000, 3000]);
    await sell(card, null, [1000, 1001], 10);
    const user = await server.newUser({ tier: 'collector' });
    const { gradedValues, comps } = await user.call(getCardPrices, at(card));
    expect(gradedValues.map(({ grade, value }) => [grade, value])).toEqual([
      [10, 10.01],
      [9, 30],
    ]);
    expect(gradedValues[1].soldOn).toEqual([7, 6, 5, 4, 3].map((day) => `2025-01-0${day}`));
    expect(comps).toHaveLength(9);
  });

  test('with two variants, a sale of unknown variant is listed but not counted', async () => {
    const card = await addCard(server);
    await addCard(server, { id: card.printingId, variant: '1st Edition' });
    await sell(card, null, [4000]);
    await sell(card, '1st Edition', [90_000]);
    const user = await server.newUser({ tier: 'collector' });
    expect(await user.call(getCardPrices, at(card))).toMatchObject({
      comps: [{ soldPrice: 40, variantUnknown: true }],
      gradedValues: [{ value: null, soldOn: [] }],
    });
  });
});

describe('the prediction', () => {
  const daily = (markets, step = 1) => markets.map((market, day) => ({ day: day * step, market }));

  test('needs a month of history with ten priced days', () => {
    expect(forecast([])).toBeNull();
    expect(forecast(daily(Array(30).fill(500)))).toBeNull();
    expect(forecast(daily(Array(20).fill(500), 7))).toBeNull();
    expect(forecast(daily(Array(31).fill(500)))?.market).toBe(500);
  });

  test('stays inside its range and near the last price, however wild the past', () => {
    const markets = fc.array(fc.integer({ min: 100, max: 1e7 }), { minLength: 31, maxLength: 60 });
    const property = fc.property(markets, (past) => {
      const { low, market, high } = forecast(daily(past));
      expect(0 < low && low < market && market < high).toBe(true);
      expect(Math.abs(market / past.at(-1) - 1)).toBeLessThan(0.14);
    });
    fc.assert(property, { seed: 8 });
  });
});

describe('browsing', () => {
  test('sets come newest first, and their cards by number', async () => {
    const game = 'lorcana';
    const old = { game, setKey: 'old', releaseDate: '2023-08-18' };
    for (const number of ['10', '', '2']) await addCard(server, { ...old, number });
    await addCard(server, { game, setKey: 'undated' });
    await addCard(server, { game, setKey: 'young', releaseDate: '2025-01-01' });
    await addCard(server, { game, setKey: 'sample', sample: true });
    const user = await server.newUser();
    const sets = await user.call(listSets, { params: { game } });
    expect(sets.items.map(({ key }) => key)).toEqual(['young', 'old', 'undated']);
    const cards = await user.call(listSetCards, { params: { game }, query: { set: 'old' } });
    expect(cards.items.map(({ number }) => number)).toEqual(['2', '10', '']);
  });

  test('printings share a game and a name, whatever note follows it', async () => {
    const add = (id, name, setKey, game = 'one-piece') =>
      addCard(server, { id, name, setKey, game });
    await add('reprint', 'Nami - ST01-007', 'b');
    await add('regular', 'Nami', 'a');
    await add('longer', 'Namiko', 'a');
    await add('elsewhere', 'Nami', 'a', 'magic');
    const parallel = await add('parallel', 'Nami (Parallel)', 'a');
    const { items } = await (await server.newUser()).call(listPrintings, at(parallel));
    expect(items.map((card) => card.printingId)).toEqual(['parallel', 'regular', 'reprint']);
  });

  test('movers leave out pennies, samples and, while fresh ones exist, stale prices', async () => {
    const move = async (name, from, NM, fixed = {}, changes = {}) => {
      const card = await addCard(server, { name, game: 'digimon', prices: { NM }, ...fixed });
      await updatePrices(card, { marketMonthAgo: from * 100, ...changes });
    };
    await move('up 50', 100, 150);
    await move('up 200', 2, 6);
    await move('down', 40, 10);
    await move('pennies', 0.02, 1.5);
    await move('sample', 2, 90, { sample: true });
    await move('stale', 2, 90, {}, { date: '2020-01-01' });
    await move('stopped feed', 2, 4, { game: 'gundam' }, { date: '2020-01-01' });
    const user = await server.newUser();
    const names = async (query) =>
      (await user.call(listMovers, { query })).items.map(({ name }) => name);
    expect(await names({})).toEqual(['up 200', 'up 50']);
    expect(await names({ direction: 'down', game: 'digimon' })).toEqual(['down']);
    expect(await names({ game: 'gundam' })).toEqual(['stopped feed']);
  });
});
