import { beforeAll, expect, test } from 'bun:test';
import { listAudit } from '@tcscan/contracts/audit';
import { addEntry, getCollectionTotals } from '@tcscan/contracts/collection';
import {
  getConsoleCard,
  pinPrice,
  removeCardSale,
  replaceCardPicture,
  unpinPrice,
} from '@tcscan/contracts/console-cards';
import { addLotItem, createLot, getLot } from '@tcscan/contracts/lots';
import { getCardPrices } from '@tcscan/contracts/prices';
import { catalogCsv, importFolder, lines, pricesCsv, variantsOf } from './support/import';
import { asFile, plainPicture } from './support/photos';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer();
const dayOf = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10);
let agent, user;

beforeAll(async () => {
  [agent, user] = [await server.newUser({ role: 'agent' }), await server.newUser({ tier: 'pro' })];
});

async function importedCard(id, files = {}) {
  await importFolder(server, {
    'cards.csv': catalogCsv(
      `${id},pokemon,TS,Test Set,${id},Card ${id},Normal,en,,${files['art.jpg'] ? 'art.jpg' : ''},`,
    ),
    'monday.csv': pricesCsv(`${id},Normal,NM,500,400,${dayOf(1)}`),
    ...files,
  });
  const params = { id: (await variantsOf(server, id))[0].card.id };
  return {
    params,
    page: () => agent.call(getConsoleCard, { params }),
    pin: (fields) =>
      agent.call(pinPrice, {
        params,
        body: { condition: 'NM', market: 5, reason: 'A typo', ...fields },
      }),
    shown: async () => (await user.call(getCardPrices, { params })).prices,
  };
}

test('the card page names the file of each price, beside its history', async () => {
  const { page } = await importedCard('1');
  const { prices, history } = await page();
  expect(prices[0]).toMatchObject({
    condition: 'NM',
    pin: null,
    imported: {
      market: 500,
      date: dayOf(1),
      origin: { kind: 'import', file: expect.stringContaining('monday.csv') },
    },
  });
  expect(prices[1]).toMatchObject({
    condition: 'LP',
    imported: null,
    estimate: expect.any(Number),
  });
  expect(history).toMatchObject([{ market: 500 }]);
});

test('a pin counts in prices, totals and lots, outlasts imports, and is audited', async () => {
  const { params, pin, shown } = await importedCard('2');
  await user.call(addEntry, { body: { cardId: params.id } });
  const lot = await user.call(createLot, { body: { customerLabel: 'Table 4' } });
  expect((await user.call(getCollectionTotals)).totalValue).toBe(500);

  await pin();
  await importFolder(server, { 'tuesday.csv': pricesCsv(`2,Normal,NM,600,400,${dayOf(0)}`) });
  expect(await shown()).toMatchObject([{ market: 5, low: null, source: 'support' }]);
  expect(JSON.stringify(await shown())).not.toContain('typo');
  expect((await user.call(getCollectionTotals)).totalValue).toBe(5);
  await user.call(addLotItem, { params: { id: lot.id }, body: { cardId: params.id } });
  expect((await user.call(getLot, { params: { id: lot.id } })).items).toMatchObject([
    { marketValue: 5 },
  ]);

  await agent.call(unpinPrice, { params, query: { condition: 'NM' } });
  expect(await shown()).toMatchObject([{ market: 600, source: 'own' }]);
  expect((await user.call(getCollectionTotals)).totalValue).toBe(600);
  expect((await agent.call(listAudit)).items.slice(0, 2)).toMatchObject([
    { action: 'card.unpin', targetId: params.id },
    { action: 'card.pin', agentEmail: agent.email, detail: 'NM $5.00. A typo' },
  ]);
});

test('a pin ends by itself, and leaves nothing where no price was imported', async () => {
  const { pin, shown } = await importedCard('3');
  await pin({ until: dayOf(0) });
  const { prices } = await pin({
    condition: 'LP',
    market: 3,
    until: new Date(Date.now() + 3000).toISOString(),
  });
  expect(prices[1]).toMatchObject({ imported: null, pin: { market: 3 } });
  await until(async () => (await shown()).length === 1);
  expect(await shown()).toMatchObject([{ condition: 'NM', market: 5 }]);
});

test.each([
  [{ market: 0 }, 'market'],
  [{ market: 1.005 }, 'market'],
  [{ reason: ' ' }, 'reason'],
  [{ until: dayOf(1) }, 'until'],
  [{ until: 'soon' }, 'until'],
])('a pin with %j is refused', async (fields, field) => {
  const { pin } = await importedCard('4');
  expect(Object.keys((await refusalOf(pin(fields))).fields)).toEqual([field]);
});

test('a replaced picture and a removed sale outlast the next import', async () => {
  const files = {
    'art.jpg': await plainPicture(250, 350).jpeg().toBuffer(),
    'sales.csv': lines(
      'printingId,variant,company,grade,soldPrice,soldAt',
      `5,Normal,PSA,9,9000,${dayOf(2)}`,
      `5,Normal,PSA,9,90,${dayOf(3)}`,
    ),
  };
  const { params, page } = await importedCard('5', files);
  const before = await page();
  const replace = (bytes) =>
    agent.call(replaceCardPicture, { params, body: { photo: asFile(bytes) } });
  expect((await refusalOf(replace('<html>'))).code).toBe('unsupported_media');
  const { card } = await replace(await plainPicture(500, 700).jpeg().toBuffer());
  expect(card.imageUrl).not.toBe(before.card.imageUrl);
  const saleId = before.sales[0].id;
  const other = await importedCard('6');
  expect(
    (await refusalOf(agent.call(removeCardSale, { params: { ...other.params, saleId } }))).code,
  ).toBe('not_found');
  await agent.call(removeCardSale, { params: { ...params, saleId } });

  await importedCard('5', files);
  expect(await page()).toMatchObject({
    card: { imageUrl: card.imageUrl },
    sales: [{ soldPrice: 90, origin: { file: expect.stringContaining('sales.csv') } }],
    events: [{ action: 'card.replace-picture' }, { action: 'card.remove-sale' }],
  });
});
