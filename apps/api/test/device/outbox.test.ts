import { beforeAll, expect, test } from 'bun:test';
import { DELETE_WORD, deleteAccount, signOut } from '@tcscan/contracts/account';
import { createBinder, deleteBinder } from '@tcscan/contracts/binders';
import { DOLLARS } from '@tcscan/contracts/books';
import { deleteEntry, listCollection } from '@tcscan/contracts/collection';
import { listDeals, recordDeal } from '@tcscan/contracts/deals';
import { getLot } from '@tcscan/contracts/lots';
import { useTestServer } from '../support/server';
import { addCatalog } from './catalog';
import { newPhone } from './phone';

const server = useTestServer();
let catalog, card;

beforeAll(async () => {
  catalog = await addCatalog(server);
  [[card]] = catalog.printings;
});

const entriesOf = async (user) => (await user.call(listCollection)).items;

function setQuantity({ app, entries }, id, quantity) {
  const entry = entries.find((other) => other.id === id);
  app.collection.saveEntry(entry, { ...app.entryChanges.fieldsOf(entry), quantity });
}

function startSale({ app }) {
  const terms = { ...DOLLARS, buyPct: 60 };
  const draft = {
    id: crypto.randomUUID(),
    type: 'sell',
    terms,
    amounts: {},
    cash: null,
    faults: {},
  };
  app.deals.saveDraft(draft);
  return { id: draft.id, key: app.scanned.addCard(card, app.draft.sideOf(draft, 'out')) };
}

async function recordSale(phone, { id, key }, price) {
  const { deals } = phone.app;
  await deals.submitDraft({ ...deals.draftOf(id), amounts: { [key]: { price } } });
  await phone.idle();
}

async function vendorWithStock() {
  const { phone, user } = await newPhone(server, { tier: 'pro' });
  const items = Array(2).fill({ cardId: card.card.id, price: 6, direction: 'in' });
  await user.call(recordDeal, { body: { type: 'buy', items } });
  const sales = async () =>
    (await user.call(listDeals)).items.filter(({ type }) => type === 'sell');
  return { phone, user, sales };
}

test.each([
  ['loses-replies', 10, 'This deal was already recorded at $10.00. Your later change was not.'],
  ['down', 12, 'Deal recorded at $12.00'],
])('a sale that is repriced while the link %s is recorded once', async (link, cashIn, word) => {
  const { phone, sales } = await vendorWithStock();
  const sale = startSale(phone);
  await phone.setLink(link);
  await recordSale(phone, sale, 10);
  await phone.restart();
  phone.link = 'up';
  await recordSale(phone, sale, 12);
  expect(await sales()).toMatchObject([{ cashIn }]);
  expect(phone.toasts).toEqual([word]);
  expect(phone.app.deals.useDealDrafts.getState().drafts).toEqual([]);
});

test('a waiting sale that is refused becomes a draft again, and asks for the cost', async () => {
  const { phone } = await newPhone(server, { tier: 'pro' });
  const sale = startSale(phone);
  await phone.setLink('down');
  await recordSale(phone, sale, 10);
  await phone.restart();
  await phone.setLink('up');
  expect(phone.app.draft.linesOf(phone.app.deals.draftOf(sale.id))).toMatchObject([
    { price: 10, cost: null },
  ]);
  expect(phone.toasts).toEqual([expect.stringContaining('A deal was not recorded')]);
});

test('a photo that hangs holds up no sale, and asks once its deal is recorded', async () => {
  const { phone, sales } = await vendorWithStock();
  const sale = startSale(phone);
  await phone.setLink('slow');
  const destination = phone.app.draft.sideOf(sale, 'out');
  phone.app.scanned.addPhoto({ photo: phone.photoOf(catalog.photos.of[0]), destination });
  await phone.idle();
  phone.link = 'up';
  await recordSale(phone, sale, 10);
  expect(await sales()).toHaveLength(1);
  await phone.setLink('up');
  expect(phone.list).toMatchObject([{ status: 'settled', stranded: expect.any(String) }]);
});

test('a card for a binder that another device deleted is kept', async () => {
  const { phone, user } = await newPhone(server);
  const binder = await user.call(createBinder, { body: { name: 'Gone' } });
  await phone.setLink('down');
  phone.app.collection.addEntries([{ ...card, binderId: binder.id }]);
  await user.call(deleteBinder, { params: { id: binder.id } });
  await phone.setLink('up');
  expect(await entriesOf(user)).toMatchObject([{ binderId: null }]);
});

test('a lot that was started offline waits out a lapse of Pro, and holds up nothing else', async () => {
  const { phone, user } = await newPhone(server, { tier: 'pro' });
  const id = crypto.randomUUID();
  await phone.setLink('down');
  await phone.app.vendor.newLot.submit({ body: { id, customerLabel: 'Sam' }, label: '' }, id);
  phone.app.scanned.addCard(card, { kind: 'lot', id });
  phone.app.collection.addEntries([card]);
  const lapsed = await server.services.users.grant(user.id, { tier: 'free' });
  phone.app.session.setUser(lapsed);
  await phone.setLink('up');
  expect(await entriesOf(user)).toHaveLength(1);
  expect(phone.writes.map(({ state }) => state)).toEqual(['needs-plan', 'waiting']);
  expect(phone.opened).toEqual([]);

  phone.app.session.setUser(await server.services.users.grant(user.id, { tier: 'pro' }));
  await phone.idle();
  expect((await user.call(getLot, { params: { id } })).items).toHaveLength(1);
});

test('an edit that keeps getting 500 holds up only those of its own entry, in order', async () => {
  const { phone, user } = await newPhone(server);
  const [stuck, free] = phone.app.collection.addEntries([card, card]);
  await phone.idle();
  phone.broken = ({ url }) => url.endsWith(stuck.id);
  for (const quantity of [2, 3])
    for (const { id } of [stuck, free]) setQuantity(phone, id, quantity);
  await phone.setLink('up');
  const quantities = (entries) =>
    [stuck, free].map(({ id }) => entries.find((e) => e.id === id).quantity);
  expect(quantities(await entriesOf(user))).toEqual([1, 3]);
  await phone.readCollection();
  expect(quantities(phone.entries)).toEqual([3, 3]);

  phone.broken = () => false;
  await phone.setLink('up');
  expect(quantities(await entriesOf(user))).toEqual([3, 3]);
});

test('a refused edit is told, outlasts a restart and holds up nothing', async () => {
  const { phone, user } = await newPhone(server);
  const [gone] = phone.app.collection.addEntries([card]);
  await phone.idle();
  await user.call(deleteEntry, { params: { id: gone.id } });
  setQuantity(phone, gone.id, 2);
  phone.app.collection.addEntries([card]);
  await phone.idle();
  await phone.restart();
  expect(phone.toasts).toEqual([expect.stringContaining('Not saved: editing Ashfox')]);
  expect(phone.writes).toMatchObject([{ state: 'refused' }]);
  expect(await entriesOf(user)).toHaveLength(1);
});

async function withUnsentWork() {
  const { phone, user } = await newPhone(server);
  await phone.setLink('down');
  phone.app.collection.addEntries([card]);
  const photo = phone.photoOf(catalog.photos.of[0]);
  await phone.app.scanned.addPhoto({ photo, destination: { kind: 'list' } }).answered;
  await phone.idle();
  return { phone, user, status: () => phone.app.session.useSession.getState().status };
}

test('an expired session erases nothing, and another account gets nothing of it', async () => {
  const { phone, user, status } = await withUnsentWork();
  await user.call(signOut);
  await phone.setLink('up');
  expect(status()).toBe('expired');

  const other = await server.newUser();
  await phone.signIn(other);
  expect([phone.list, phone.writes, phone.entries, await entriesOf(other)]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  await phone.app.session.endSession('left');

  const { token } = await server.services.sessions.open(user.id);
  await phone.signIn({ ...user, token });
  expect(await entriesOf(server.caller(token))).toHaveLength(1);
  expect(phone.list).toMatchObject([{ status: 'settled' }]);
});

test('an account that was deleted elsewhere is erased from the device', async () => {
  const { phone, user, status } = await withUnsentWork();
  await user.call(deleteAccount, { body: { confirmation: DELETE_WORD } });
  await phone.setLink('up');
  expect(status()).toBe('deleted');
  expect(Object.values(phone.disk).map(({ size }) => size)).toEqual([0, 0, 0]);
});

test.each(['{"cut', 'null', '[]', '{"state":{"drafts":7,"lines":[{}]},"version":1,"job":{}}'])(
  'the app starts when all that it stored reads %s',
  async (damage) => {
    const { phone, user, status } = await withUnsentWork();
    startSale(phone);
    await phone.stop();
    const older = ['scan-sitting', 'collection', 'prices', 'rates', 'support-drafts'];
    const keys = [
      ...phone.disk.entries.keys(),
      ...older.map((name) => `account:${user.id}:${name}`),
    ];
    for (const key of keys) phone.disk.entries.set(key, damage);
    await phone.restart();
    expect(status()).toBe('absent');
    await phone.signIn(user);
    expect([phone.list, phone.app.deals.useDealDrafts.getState().drafts]).toEqual([[], []]);
    phone.app.collection.addEntries([card]);
    await phone.setLink('up');
    expect(await entriesOf(user)).toHaveLength(1);
  },
);
