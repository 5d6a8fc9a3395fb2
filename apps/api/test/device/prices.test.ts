import { beforeAll, expect, test } from 'bun:test';
import { pinPrice, unpinPrice } from '@tcscan/contracts/console-cards';
import { useTestServer } from '../support/server';
import { addCatalog } from './catalog';
import { newPhone } from './phone';

const server = useTestServer();
let catalog, agent;

beforeAll(async () => {
  catalog = await addCatalog(server);
  agent = await server.newUser({ role: 'agent' });
});

const pin = ({ card }, market) =>
  agent.call(pinPrice, {
    params: { id: card.id },
    body: { condition: 'NM', market, reason: 'The feed is wrong' },
  });

async function start() {
  const { phone } = await newPhone(server);
  return {
    phone,
    async scan(picture, destination = { kind: 'list' }) {
      const { key } = phone.app.scanned.addPhoto({ photo: phone.photoOf(picture), destination });
      await phone.idle();
      return key;
    },
    refresh: () => phone.app.scanned.refreshScanned(),
    valueOf: (key) => phone.app.scanned.valueOfScanned(phone.app.scanned.scannedOf(key)).market,
  };
}

test('the list and a trade follow a pinned price and its end, and a deal keeps its own', async () => {
  const { phone, scan, refresh, valueOf } = await start();
  const [[unlimited, firstEdition]] = catalog.printings;
  const keys = [
    await scan(catalog.photos.of[0]),
    await scan(catalog.photos.of[0], { kind: 'trade', side: 'give' }),
    phone.app.scanned.addCard(catalog.choices[0], { kind: 'deal', id: 'deal', direction: 'in' }),
  ];
  await refresh();
  await pin(unlimited, 4);
  await pin(firstEdition, 70);
  await refresh();
  await phone.restart();
  expect(keys.map(valueOf)).toEqual([4, 4, 10]);

  phone.app.scanned.revise(keys[1], { chosen: phone.list[0].variants[1] });
  expect(valueOf(keys[1])).toBe(70);
  await agent.call(unpinPrice, { params: { id: unlimited.card.id }, query: { condition: 'NM' } });
  await refresh();
  expect(keys.map(valueOf)).toEqual([10, 70, 10]);
});

test("a doubtful card's candidates follow too, and so does a card from an old search", async () => {
  const { phone, scan, refresh, valueOf } = await start();
  const key = await scan(catalog.photos.doubtful);
  await pin(catalog.printings[2][0], 99);
  await refresh();
  expect(phone.app.scanned.rangeOf(phone.list[0]).high).toBe(99);

  phone.app.scanned.settle(key, catalog.choices[2]);
  await refresh();
  expect(valueOf(key)).toBe(99);
});

test('while no price changes, a refresh asks for no card', async () => {
  const { phone, scan, refresh } = await start();
  await scan(catalog.photos.of[1]);
  await refresh();
  phone.requests.length = 0;
  await refresh();
  expect(phone.requests.filter((request) => request.includes('/prices'))).toEqual(['GET /prices']);
});
