import { deepStrictEqual } from 'node:assert';
import { deleteBinder, listBinders } from '@tcscan/contracts/binders';
import { DOLLARS } from '@tcscan/contracts/books';
import { listCollection } from '@tcscan/contracts/collection';
import { listDeals } from '@tcscan/contracts/deals';
import { createLot, getLot, offerLot } from '@tcscan/contracts/lots';
import { listScans } from '@tcscan/contracts/scan';
import { createShow, listExpenses } from '@tcscan/contracts/shows';
import fc from 'fast-check';
import { newPhone } from './phone';

// A history is a list of steps. Each does what a screen would, and notes in `meant` what the user
// now expects. A step that no screen would offer at that moment does nothing.

const CONDITIONS = ['NM', 'LP', 'HP'];
const LINKS = ['up', 'down', 'loses-replies', 'slow'];
const pick = (options, choice) => options[choice % options.length];

async function newWorld(server, catalog) {
  const { phone, user } = await newPhone(server, { tier: 'pro' });
  const lot = await user.call(createLot, { body: { customerLabel: 'Sam' } });
  const show = await user.call(createShow, { body: { name: 'Expo', startDate: '2026-01-01' } });
  await phone.readLot(lot.id);
  const meant = {
    /** By key: { cardId, condition, to, inCollection, listed, inHistory, binderId, quantity } */
    cards: new Map(),
    binders: new Set(),
    expenses: new Map(),
    /** By the draft's id: every price that Record was pressed with. */
    deals: new Map(),
    /** The lot's items when another device offered it. */
    offered: null,
  };
  return { server, catalog, phone, user, lot, show, meant, tier: 'pro' };
}

const isOn = (phone, wanted) => (key) => phone.list.some((r) => r.key === key && wanted(r));

/** One of the listed cards that `wanted` admits, with what the user means it to be. */
function pickCard({ phone, meant }, choice, wanted = (record) => record.chosen) {
  const key = pick([...meant.cards.keys()].filter(isOn(phone, wanted)), choice);
  return key ? [phone.app.scanned.scannedOf(key), meant.cards.get(key)] : [];
}

const forLot = (card) => card.to === 'lot';

const STEPS = {
  scan({ phone, catalog, lot, meant }, a, b) {
    const printing = a % 4;
    const to = pick(['list', 'list', 'binder', 'lot'], b);
    const binderId = to === 'binder' ? (pick([...meant.binders], a) ?? null) : null;
    const destination = { kind: to, id: to === 'lot' ? lot.id : binderId, inList: true };
    const photo = phone.photoOf(catalog.photos.of[printing] ?? catalog.photos.doubtful);
    const { key } = phone.app.scanned.addPhoto({ photo, destination });
    const cardId = catalog.printings[printing]?.[0].card.id ?? null;
    const inCollection = to === 'binder';
    const card = { cardId, condition: 'NM', quantity: 1, to, binderId, inCollection };
    meant.cards.set(key, { ...card, listed: true, inHistory: true });
  },
  settle(world, a, b) {
    const [record, card] = pickCard(world, a, ({ status }) => status !== 'unsent');
    const choice = pick(world.catalog.choices, b);
    if (!record) return;
    if (record.chosen?.card.printingId !== choice.card.printingId) card.cardId = choice.card.id;
    world.phone.app.scanned.settle(record.key, choice);
  },
  condition(world, a, b) {
    const [record, card] = pickCard(world, a, () => true);
    if (!record) return;
    card.condition = pick(CONDITIONS, b);
    world.phone.app.scanned.revise(record.key, { condition: card.condition });
  },
  variant(world, a, b) {
    const [record, card] = pickCard(world, a, ({ variants }) => variants.length > 0);
    if (!record) return;
    const chosen = pick(record.variants, b);
    card.cardId = chosen.card.id;
    world.phone.app.scanned.revise(record.key, { chosen });
  },
  addOrUndo(world, a) {
    const [record, card] = pickCard(world, a);
    if (!record) return;
    world.phone.app.scanned[card.inCollection ? 'uncollect' : 'collect']([record.key]);
    Object.assign(card, { inCollection: !card.inCollection, binderId: null });
  },
  async addAll(world, a) {
    const { phone, meant } = world;
    const counted = phone.list.filter(phone.app.scanned.isCounted);
    const { undo } = phone.app.scanned.addAllToCollection();
    if (a % 3 === 0) return phone.idle().then(undo);
    for (const card of counted.map(({ key }) => meant.cards.get(key)))
      Object.assign(card, { listed: false, inCollection: true });
  },
  editEntry({ phone, meant }, a, b) {
    const entry = pick(phone.entries, a);
    if (!entry) return;
    const card = meant.cards.get(entry.id);
    card.quantity = 2 + (b % 5);
    const fields = { ...phone.app.entryChanges.fieldsOf(entry), quantity: card.quantity };
    phone.app.collection.saveEntry(entry, fields);
  },
  deleteEntry({ phone, meant }, a) {
    const entry = pick(phone.entries, a);
    if (!entry) return;
    Object.assign(meant.cards.get(entry.id), { inCollection: false, binderId: null });
    phone.app.collection.removeEntries([entry]);
  },
  newBinder({ phone, meant }) {
    meant.binders.add(phone.app.collection.addBinder(`Binder ${crypto.randomUUID().slice(0, 8)}`));
  },
  async deleteScan({ phone, user, meant }, a, b) {
    const { items } = await user.call(listScans);
    const scan = pick(
      items.filter(({ id }) => meant.cards.get(id).inHistory),
      a,
    );
    if (!scan) return;
    const undo = phone.app.scanned.deleteFromHistory(scan);
    await phone.idle();
    if (b % 2) undo();
    else meant.cards.get(scan.id).inHistory = false;
  },
  expense({ phone, show, meant }, a) {
    const body = { id: crypto.randomUUID(), category: 'table', amount: 1 + a };
    meant.expenses.set(body.id, body.amount);
    void phone.app.vendor.newExpense.submit({ params: { id: show.id }, body, label: '' }, body.id);
  },
  /** Records a new deal, or the one that is waiting again at another price. */
  deal({ phone, catalog, meant }, a, b) {
    const { deals, draft, scanned } = phone.app;
    const waiting = b % 2 && deals.useDealDrafts.getState().drafts.at(-1);
    const terms = { ...DOLLARS, buyPct: 60 };
    const blank = { id: crypto.randomUUID(), type: 'buy', terms, amounts: {}, cash: null };
    const current = waiting || blank;
    deals.saveDraft(current);
    if (!waiting) scanned.addCard(pick(catalog.choices, a), draft.sideOf(current, 'in'));
    const [{ key }] = draft.linesOf(current);
    meant.deals.set(current.id, [...(meant.deals.get(current.id) ?? []), 1 + a]);
    void deals.submitDraft({ ...current, amounts: { [key]: { price: 1 + a } } });
  },
  readCollection: ({ phone }) => phone.readCollection(),
  refresh: ({ phone }) => void phone.app.scanned.refreshScanned(),

  link: ({ phone }, a) => phone.setLink(pick(LINKS, a)),
  restart: ({ phone }) => phone.restart(),
  serverFails({ phone }, a) {
    const path = pick(['/nothing', '/collection/', '/scans/', '/items', '/deals'], a);
    phone.broken = ({ method, url }) => method !== 'GET' && url.includes(path);
  },
  async sessionExpires({ phone, user }) {
    await phone.app.session.endSession('expired');
    await phone.signIn(user);
  },
  async proLapsesOrReturns(world) {
    world.tier = world.tier === 'pro' ? 'free' : 'pro';
    await world.server.services.users.grant(world.user.id, { tier: world.tier });
  },
  async binderDeletedElsewhere({ user, meant }, a) {
    const { items } = await user.call(listBinders);
    const binder = pick(
      items.filter(({ id }) => meant.binders.has(id)),
      a,
    );
    if (!binder) return;
    await user.call(deleteBinder, { params: { id: binder.id } });
    meant.binders.delete(binder.id);
  },
  async lotOfferedElsewhere({ user, lot, meant, tier }) {
    const params = { id: lot.id };
    if (tier !== 'pro' || meant.offered) return;
    const { items } = await user.call(getLot, { params });
    if (items.length > 0) meant.offered = (await user.call(offerLot, { params })).items;
  },
  async agentCorrects(world, a, b) {
    const { phone, server, user, catalog } = world;
    const [record, card] = pickCard(world, a, ({ inHistory }) => inHistory);
    if (!record || !card.inHistory || phone.link !== 'up' || phone.writes.length > 0) return;
    card.cardId = pick(catalog.printings.flat(), b).card.id;
    await Bun.sleep(2);
    await server.services.scanHistory.correct(user.id, record.key, { cardId: card.cardId });
    await phone.app.scanned.refreshScanned();
  },
};

const WEIGHTS = { scan: 6, link: 5, restart: 2, condition: 2, addOrUndo: 2, deal: 2, variant: 2 };

const history = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
    fc.noBias(fc.nat(59)),
    fc.noBias(fc.nat(59)),
  ),
  { minLength: 1, maxLength: 32, size: 'max' },
);

const byId = (rows, shown) => Object.fromEntries(rows.map((row) => [row.id, shown(row)]));
const cardsOf = (meant) => [...meant.cards].map(([id, card]) => ({ ...card, id }));
const copyIn = ({ cardId, condition }) => [cardId, condition];
const entryIn = (entry) => [...copyIn(entry), entry.quantity];

/** At every moment, the screens show what the user did, whatever the server has by then. */
function checkScreens({ phone, meant }) {
  const { scannedOf, isInCollection } = phone.app.scanned;
  const answered = cardsOf(meant).filter(({ id, listed }) => !listed || scannedOf(id)?.chosen);
  const collected = answered.filter(({ inCollection }) => inCollection);
  deepStrictEqual(byId(phone.entries, entryIn), byId(collected, entryIn));
  deepStrictEqual(
    phone.list.filter(({ key, stranded }) => meant.cards.get(key).listed || !stranded).length,
    cardsOf(meant).filter(({ listed }) => listed).length,
  );
  for (const card of answered.filter(({ listed }) => listed)) {
    const record = scannedOf(card.id);
    deepStrictEqual(
      [record.chosen.card.id, record.copy.condition, isInCollection(record)],
      [...copyIn(card), card.inCollection],
    );
  }
}

async function checkServer({ phone, user, lot, show, meant }) {
  const cards = cardsOf(meant);
  const settled = cards.filter(({ cardId }) => cardId);
  const filed = (entry) => [...entryIn(entry), meant.binders.has(entry.binderId) && entry.binderId];
  const listOf = async (endpoint, request) => (await user.call(endpoint, request)).items;

  const collected = settled.filter(({ inCollection }) => inCollection);
  deepStrictEqual(byId(await listOf(listCollection), filed), byId(collected, filed));
  deepStrictEqual(new Set((await listOf(listBinders)).map(({ id }) => id)), meant.binders);
  const corrected = ({ cardId, corrections }) => cardId && [cardId, corrections.condition ?? 'NM'];
  deepStrictEqual(
    byId(await listOf(listScans), corrected),
    byId(
      cards.filter(({ inHistory }) => inHistory),
      (card) => card.cardId && copyIn(card),
    ),
  );
  deepStrictEqual(
    byId(await listOf(listExpenses, { params: { id: show.id } }), ({ amount }) => amount),
    Object.fromEntries(meant.expenses),
  );

  const deals = await listOf(listDeals);
  deepStrictEqual(
    byId(deals, ({ id, cashOut }) => meant.deals.get(id)?.includes(cashOut)),
    Object.fromEntries([...meant.deals.keys()].map((id) => [id, true])),
  );
  for (const { cashOut } of deals)
    deepStrictEqual(
      phone.toasts.some((toast) => toast.includes(`recorded at $${cashOut}.00`)),
      true,
    );

  // A card for the lot is in it, or else waits visibly because the lot had been offered.
  const { status, items } = await user.call(getLot, { params: { id: lot.id } });
  const inLot = byId(meant.offered ?? settled.filter(forLot), copyIn);
  deepStrictEqual([status, byId(items, copyIn)], [meant.offered ? 'offered' : 'open', inLot]);
  for (const { id, listed } of settled.filter(forLot).filter(({ id }) => !inLot[id]))
    if (listed) deepStrictEqual(Boolean(phone.app.scanned.scannedOf(id).stranded), true);

  const told = ({ kind, state }) => meant.offered && kind === 'lot-edits' && state === 'refused';
  deepStrictEqual(
    phone.writes.filter((write) => !told(write)),
    [],
  );
}

async function live(server, catalog, steps) {
  const world = await newWorld(server, catalog);
  const { phone } = world;
  try {
    for (const [name, a, b] of steps) {
      await STEPS[name](world, a, b);
      await phone.idle();
      checkScreens(world);
    }
    phone.broken = () => false;
    await server.services.users.grant(world.user.id, { tier: 'pro' });
    await phone.setLink('up');
    checkScreens(world);
    await checkServer(world);
    return phone.requests.length;
  } finally {
    await phone.stop();
  }
}

/** Throws with the first failing history, which `shrink` cuts down at some cost in time. */
export async function runHistories(server, catalog, { count, seed, shrink = false }) {
  const done = { histories: 0, steps: 0, requests: 0 };
  const property = fc.asyncProperty(history, async (steps) => {
    done.requests += await live(server, catalog, steps);
    done.histories += 1;
    done.steps += steps.length;
  });
  await fc.assert(property, { numRuns: count, seed, endOnFailure: !shrink });
  return done;
}
