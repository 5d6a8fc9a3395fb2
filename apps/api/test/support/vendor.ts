import { recordDeal } from '@tcscan/contracts/deals';
import { addLotItem, createLot, getLot } from '@tcscan/contracts/lots';
import { createShow } from '@tcscan/contracts/shows';
import { listStock } from '@tcscan/contracts/stock';
import { exchangeRates } from '../../src/db/schema';
import type { TestServer } from './server';

/** A Pro account with shorthands for its books. */
export async function newVendor(server: TestServer) {
  const user = await server.newUser({ tier: 'pro' });
  const { call } = user;
  const deal = (type, items, more = {}) => call(recordDeal, { body: { type, items, ...more } });
  const oneWay = (type, direction) => (card, prices, more?) =>
    deal(
      type,
      prices.map((price) => ({ cardId: card.id, price, direction })),
      more,
    );
  return {
    ...user,
    deal,
    buy: oneWay('buy', 'in'),
    sell: oneWay('sell', 'out'),
    /** Quantity and unit cost of each stock row, oldest first. */
    stock: async () =>
      (await call(listStock)).items.map((row) => [row.quantity, row.unitCost]).reverse(),
    newShow: (more = {}) =>
      call(createShow, { body: { name: 'Spring show', startDate: '2027-03-06', ...more } }),
    async newLot(items = [], more = {}) {
      const { id } = await call(createLot, { body: { customerLabel: 'Red cap', ...more } });
      for (const body of items) await call(addLotItem, { params: { id }, body });
      const params = { id };
      return { params, read: () => call(getLot, { params }) };
    },
  };
}

/** Makes these the newest rates. */
export async function setRates({ db }: TestServer, perDollar: Record<string, number>) {
  await db.delete(exchangeRates);
  await db.insert(exchangeRates).values(
    Object.entries(perDollar).map(([currency, rate]) => ({
      date: '2027-01-04',
      currency,
      perDollar: rate,
    })),
  );
}
