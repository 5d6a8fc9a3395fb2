import { beforeAll, expect, test } from 'bun:test';
import {
  addEntry,
  deleteEntry,
  editEntries,
  listCollection,
  updateEntry,
} from '@tcscan/contracts/collection';
import { acceptLot, createLot, getLot, offerLot } from '@tcscan/contracts/lots';
import { pagedOptions } from '@tcscan/contracts/queries';
import { correctScan, listScans } from '@tcscan/contracts/scan';
import { useTestServer } from '../support/server';
import { addCatalog } from './catalog';
import { newPhone } from './phone';

const server = useTestServer();
const LIST = { kind: 'list' };
let catalog, unlimited, firstEdition, otherCard;

beforeAll(async () => {
  catalog = await addCatalog(server);
  [[unlimited, firstEdition], [otherCard]] = catalog.printings;
});

async function start(grants = {}) {
  const { phone, user } = await newPhone(server, grants);
  return {
    phone,
    user,
    async scan(picture = catalog.photos.of[0], options = {}) {
      const photo = phone.photoOf(picture);
      const { key } = phone.app.scanned.addPhoto({ photo, destination: LIST, ...options });
      await phone.idle();
      return key;
    },
    async act(action) {
      const result = await action(phone.app.scanned);
      await phone.idle();
      return result;
    },
    entries: async () => (await user.call(listCollection)).items,
    history: async () => (await user.call(listScans)).items,
  };
}

const PSA_9 = { kind: 'graded', gradeCompany: 'PSA', gradeValue: 9, quantity: 3 };

test.each(['here', 'on another device'])(
  'another variant changes only the variant of an entry that was edited %s',
  async (where) => {
    const { phone, user, scan, act, entries } = await start();
    const key = await scan();
    await act(({ collect }) => collect([key]));
    const { collection, entryChanges } = phone.app;
    const [entry] = phone.entries;
    if (where === 'here')
      collection.saveEntry(entry, { ...entryChanges.fieldsOf(entry), ...PSA_9 });
    else await user.call(updateEntry, { params: { id: key }, body: PSA_9 });

    await act(({ revise }) => revise(key, { chosen: firstEdition }));
    expect(await entries()).toMatchObject([{ ...PSA_9, cardId: firstEdition.card.id }]);
    await act(({ refreshScanned }) => refreshScanned());
    expect(phone.list).toMatchObject([
      { quantity: 3, copy: { slab: { company: 'PSA', grade: 9 } } },
    ]);
  },
);

test.each(['here', 'on another device'])(
  'a card whose entry was deleted %s is no longer in the collection, and Add all adds it',
  async (where) => {
    const { phone, user, scan, act, entries } = await start();
    const key = await scan();
    await act(({ collect }) => collect([key]));
    if (where === 'here') phone.app.collection.removeEntries(phone.entries);
    else await user.call(deleteEntry, { params: { id: key } });
    await act(({ refreshScanned }) => refreshScanned());

    expect(phone.list.map(phone.app.scanned.isInCollection)).toEqual([false]);
    expect((await act(({ addAllToCollection }) => addAllToCollection())).count).toBe(1);
    expect(await entries()).toHaveLength(1);
  },
);

test('an entry that is older than those the device has follows its row', async () => {
  const { phone, user, scan, act } = await start();
  const key = await scan();
  await act(({ collect }) => collect([key]));
  await user.call(editEntries, { body: { add: Array(120).fill({ cardId: otherCard.card.id }) } });
  await phone.restart();
  await phone.readCollection();
  expect(phone.entries.map(({ id }) => id)).not.toContain(key);

  await act(({ revise }) => revise(key, { condition: 'HP' }));
  const { items } = await user.call(listCollection, { query: { ids: key } });
  expect(items).toMatchObject([{ condition: 'HP' }]);
});

test('a card that was added by itself is not added again by Add all', async () => {
  const { scan, act, entries } = await start();
  const key = await scan();
  await act(({ revise, collect }) => (revise(key, { condition: 'HP' }), collect([key])));
  await act(({ addAllToCollection }) => addAllToCollection());
  expect(await entries()).toMatchObject([{ condition: 'HP', quantity: 1 }]);
});

test.each(['before', 'after'])(
  "an agent's correction that is heard of %s Add all is what is added",
  async (when) => {
    const { user, scan, act, entries } = await start();
    const key = await scan();
    await server.services.scanHistory.correct(user.id, key, { cardId: otherCard.card.id });
    if (when === 'before') await act(({ refreshScanned }) => refreshScanned());
    await act(({ addAllToCollection }) => addAllToCollection());
    if (when === 'after') await act(({ refreshScanned }) => refreshScanned());
    expect(await entries()).toMatchObject([{ cardId: otherCard.card.id }]);
  },
);

test('a doubtful card enters no total or binder until it is settled, also from history', async () => {
  const { phone, scan, act, entries, history } = await start();
  await scan(catalog.photos.doubtful, { destination: { kind: 'binder', id: null } });
  await phone.restart();
  const { tallyOf, rangeOf } = phone.app.scanned;
  expect(tallyOf(phone.list)).toMatchObject({ cardCount: 0, totalValue: 0, toCheck: 1 });
  expect(rangeOf(phone.list[0])).toEqual({ low: 10, high: 12 });
  await act(({ addAllToCollection }) => addAllToCollection());
  expect([await entries(), phone.list.length]).toEqual([[], 1]);

  const [row] = await history();
  await act(({ settle, openFromHistory }) => settle(openFromHistory(row), catalog.choices[1]));
  expect(await entries()).toMatchObject([{ cardId: otherCard.card.id }]);
  expect(await history()).toMatchObject([{ cardId: otherCard.card.id }]);
  expect([...phone.disk.files.keys()]).toEqual([]);
});

test('a correction in history reaches the entry of a card that has left the list', async () => {
  const { phone, user, scan, act, entries, history } = await start();
  await scan();
  await act(({ addAllToCollection }) => addAllToCollection());
  await scan();
  await user.call(addEntry, { body: { cardId: unlimited.card.id } });
  await act(({ removeScanned }) => removeScanned(phone.list.map(({ key }) => key)));
  await phone.restart();
  for (const row of await history())
    await act(({ settle, openFromHistory }) => settle(openFromHistory(row), catalog.choices[1]));

  expect((await entries()).map(({ cardId }) => cardId)).toEqual([
    unlimited.card.id,
    otherCard.card.id,
  ]);
  expect([phone.list, phone.writes]).toEqual([[], []]);
});

test('choosing the printing that is shown keeps its variant', async () => {
  const { phone, scan, act, history } = await start();
  const key = await scan();
  await act(({ revise }) => revise(key, { chosen: firstEdition }));
  await act(({ settle }) => settle(key, catalog.choices[0]));
  expect(phone.list[0].chosen.card).toEqual(firstEdition.card);
  expect(await history()).toMatchObject([{ cardId: firstEdition.card.id }]);
});

test('a condition that is tapped while a card is being identified is that card’s', async () => {
  const { phone, scan, act, history } = await start();
  await scan();
  await phone.setLink('slow');
  const key = await scan(catalog.photos.of[1]);
  await act(({ revise }) => revise(key, { condition: 'LP' }));
  await phone.setLink('up');
  expect(phone.list.map(({ copy }) => copy.condition)).toEqual(['NM', 'LP']);
  expect((await history()).map(({ corrections }) => corrections.condition)).toEqual([
    'LP',
    undefined,
  ]);
});

test('a foreign slab stays one in the collection, and has no raw price for its value', async () => {
  const { phone, scan, act, entries } = await start();
  const key = await scan(catalog.photos.italianSlab, { hints: { language: 'de' } });
  expect(phone.app.scanned.tallyOf(phone.list)).toMatchObject({ totalValue: 0, unpricedCount: 1 });
  await act(({ collect }) => collect([key]));
  expect(await entries()).toMatchObject([
    { language: 'it', gradeValue: 9, cert: catalog.slab.cert },
  ]);
});

test("a run's language and condition hold where the photo shows none, in history too", async () => {
  const { phone, scan, history } = await start();
  await scan(undefined, { hints: { language: 'de' }, condition: 'LP' });
  expect(phone.list[0].copy).toMatchObject({ language: 'de', condition: 'LP' });
  expect((await history())[0].corrections).toEqual({ language: 'de', condition: 'LP' });
});

test('a sharper photo belongs to the same record, whose first answer stands if it is lost', async () => {
  const { phone, scan, history } = await start();
  const sharper =
    (link) =>
    async ({ reply }) => {
      if (!reply || phone.requests.filter((call) => call === 'POST /scan').length % 2 === 0)
        return null;
      phone.link = link;
      return phone.photoOf(catalog.photos.of[1]);
    };
  await scan(catalog.photos.doubtful, { retake: sharper('up') });
  await scan(catalog.photos.of[0], { retake: sharper('loses-replies') });
  await phone.setLink('up');
  const expected = [otherCard.card.id, unlimited.card.id];
  expect(phone.list.map(({ chosen }) => chosen.card.id)).toEqual(expected);
  expect((await history()).map(({ cardId }) => cardId).reverse()).toEqual(expected);
  expect([...phone.disk.files.keys()]).toEqual([]);
});

test('a hands-free frame without a new card leaves nothing behind', async () => {
  const { phone, scan, history } = await start();
  await scan(catalog.photos.blurred, { handsFree: {} });
  expect([phone.list, await history(), [...phone.disk.files]]).toEqual([[], [], []]);
});

test('photos taken offline outlast a restart, and go where they were taken for', async () => {
  const { phone, user, scan, entries } = await start({ tier: 'pro' });
  const { id } = await user.call(createLot, { body: { customerLabel: 'Sam' } });
  await phone.setLink('down');
  for (const destination of [LIST, { kind: 'binder', id: null }, { kind: 'lot', id }])
    await scan(undefined, { destination });
  await phone.restart();
  expect(phone.app.scanned.tallyOf(phone.list).unsent).toBe(3);

  await phone.setLink('up');
  expect(phone.app.scanned.tallyOf(phone.list)).toMatchObject({ cardCount: 2, unsent: 0 });
  expect(await entries()).toHaveLength(1);
  expect((await user.call(getLot, { params: { id } })).items).toHaveLength(1);
  expect([...phone.disk.files.keys()]).toEqual([]);
});

test('the device stores 500 photos, and says so at the next', async () => {
  const { phone, scan } = await start();
  await phone.setLink('down');
  for (let taken = 0; taken < 500; taken++) await scan();
  await expect(scan()).rejects.toThrow('500 photos are waiting');
  await phone.restart();
  expect(phone.list).toHaveLength(500);
});

test.each([
  ['offered', offerLot, {}],
  ['accepted', acceptLot, { confirmed: true }],
])('a photo for a lot that has been %s since waits and asks', async (status, decide, body) => {
  const { phone, user, scan, act } = await start({ tier: 'pro' });
  const { id } = await user.call(createLot, { body: { customerLabel: 'Sam' } });
  const destination = { kind: 'lot', id };
  await phone.readLot(id);
  await scan(undefined, { destination });
  await phone.setLink('down');
  const key = await scan(undefined, { destination });
  await user.call(decide, { params: { id }, body });
  await phone.setLink('up');
  await phone.restart();

  expect(await user.call(getLot, { params: { id } })).toMatchObject({
    status,
    totals: { itemCount: 1 },
  });
  expect(phone.list).toMatchObject([{ key, stranded: expect.any(String) }]);
  expect(phone.app.scanned.tallyOf(phone.list)).toMatchObject({ cardCount: 0, toCheck: 1 });
  await act(({ moveTo }) => moveTo([key], LIST));
  expect(phone.app.scanned.tallyOf(phone.list)).toMatchObject({ cardCount: 1, toCheck: 0 });
});

test('a scan that is deleted from history and brought back keeps a correction made between', async () => {
  const { phone, user, scan, act, history } = await start();
  const key = await scan();
  const [row] = await history();
  const undo = await act(({ deleteFromHistory }) => deleteFromHistory(row));
  expect(await history()).toEqual([]);
  await act(({ revise }) => revise(key, { chosen: firstEdition }));
  await act(undo);
  expect(await history()).toMatchObject([{ id: key, cardId: firstEdition.card.id }]);

  await user.call(correctScan, { params: { id: key }, body: { condition: 'HP' } });
  await act(({ refreshScanned }) => refreshScanned());
  expect(phone.list).toMatchObject([
    { chosen: { card: firstEdition.card }, copy: { condition: 'HP' } },
  ]);
});

test('history and the cards of a scan can be reached offline after a restart', async () => {
  const { phone, scan } = await start();
  await scan();
  await phone.read(listScans, {}, pagedOptions);
  await phone.setLink('down');
  await phone.restart();
  expect((await phone.read(listScans, {}, pagedOptions)).pages[0].items).toHaveLength(1);
  expect(phone.app.knownCard(firstEdition.card.id).variants).toHaveLength(2);
});
