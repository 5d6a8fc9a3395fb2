import { deepStrictEqual } from 'node:assert';
import { deleteBinder, listBinders } from '@tcscan/contracts/binders';
import { DOLLARS } from '@tcscan/contracts/books';
import { createLot, getLot, offerLot } from '@tcscan/contracts/lots';
import { listScans } from '@tcscan/contracts/scan';
import { createShow } from '@tcscan/contracts/shows';
import { newPhone } from './phone';

// A history is a list of steps. Each does what a screen would, and notes in `meant` what the user
// now expects. A step that no screen would offer at that moment does nothing.

const CONDITIONS = ['NM', 'LP', 'HP'];
const LINKS = ['up', 'down', 'loses-replies', 'slow'];
const DESTINATIONS = ['list', 'list', 'binder', 'lot', 'trade'];
const pick = (options, choice) => options[choice % options.length];

export async function newWorld(server, catalog) {
  const { phone, user } = await newPhone(server, { tier: 'pro' });
  const lot = await user.call(createLot, { body: { customerLabel: 'Sam' } });
  const show = await user.call(createShow, { body: { name: 'Expo', startDate: '2026-01-01' } });
  await phone.readLot(lot.id);
  const meant = {
    /** By key: { cardId, condition, to, inCollection, listed, inHistory, binderId, quantity } */
    cards: new Map(),
    /** By key, the photos of pages that have not been answered: what each card on it is to be. */
    pages: new Map(),
    /** Scans and pages dropped while their photo waited, which the server may have had by then. */
    dropped: new Set(),
    /** Each ticket's messages, by the `clientId` of its first. */
    tickets: new Map(),
    binders: new Set(),
    expenses: new Map(),
    /** By the draft's id: every price that Record was pressed with. */
    deals: new Map(),
    /** The lot's items when another device offered it. */
    offered: null,
  };
  return { server, catalog, phone, user, lot, show, meant, tier: 'pro' };
}

/** The list's records, and those of the trade. */
export const shownOn = ({ app }) =>
  app.scanned
    .allScanned()
    .filter((record) => app.isListed(record) || (isTraded(record) && !record.removed));

const isTraded = ({ destination }) => destination.kind === 'trade';

/** One of the shown cards that `wanted` admits, with what the user means it to be. */
function pickCard({ phone, meant }, choice, wanted = (record) => record.chosen) {
  const shown = new Set(
    shownOn(phone)
      .filter(wanted)
      .map(({ key }) => key),
  );
  const key = pick(
    [...meant.cards.keys()].filter((key) => shown.has(key)),
    choice,
  );
  return key ? [phone.app.scanned.scannedOf(key), meant.cards.get(key)] : [];
}

/** A destination, and what a card that is scanned for it is to be. */
function pickDestination({ lot, meant }, a, b) {
  const to = pick(DESTINATIONS, b);
  const binderId = to === 'binder' ? (pick([...meant.binders], a) ?? null) : null;
  const side = to === 'trade' ? pick(['give', 'get'], a >> 2) : undefined;
  const destination = { kind: to, id: to === 'lot' ? lot.id : binderId, inList: true, side };
  const card = { condition: 'NM', quantity: 1, to, binderId, side, inCollection: to === 'binder' };
  return [destination, { ...card, listed: true, inHistory: true }];
}

/** The server chooses the ids of a page's cards, so they are known only from its answer. */
export function noteAnsweredPages({ phone, catalog, meant }) {
  for (const [key, card] of meant.pages) {
    if (phone.app.scanned.scannedOf(key)?.status === 'unsent') continue;
    const found = phone.app.scanned.allScanned().filter(({ pageId }) => pageId === key);
    deepStrictEqual(found.length, catalog.pageCardIds.length);
    for (const [place, cardId] of catalog.pageCardIds.entries())
      meant.cards.set(found[place].key, { ...card, cardId });
    meant.pages.delete(key);
  }
}

export const STEPS = {
  scan(world, a, b) {
    const { phone, catalog, meant } = world;
    const printing = a % 4;
    const [destination, card] = pickDestination(world, a, b);
    const photo = phone.photoOf(catalog.photos.of[printing] ?? catalog.photos.doubtful);
    const { key } = phone.app.scanned.addPhoto({ photo, destination });
    meant.cards.set(key, { ...card, cardId: catalog.printings[printing]?.[0].card.id ?? null });
  },
  scanPage(world, a, b) {
    const { phone, catalog, meant } = world;
    const [destination, card] = pickDestination(world, a, b);
    const photo = phone.photoOf(catalog.photos.page);
    meant.pages.set(phone.app.scanned.addPhoto({ photo, destination, page: true }).key, card);
  },
  searchForTrade(world, a) {
    const [destination, card] = pickDestination(world, a, DESTINATIONS.indexOf('trade'));
    const choice = pick(world.catalog.choices, a);
    const key = world.phone.app.scanned.addCard(choice, destination);
    world.meant.cards.set(key, { ...card, cardId: choice.card.id, inHistory: false });
  },
  async clearTrade({ phone, meant }, a) {
    const records = shownOn(phone).filter(isTraded);
    const undo = phone.app.scanned.removeScanned(records.map(({ key }) => key));
    if (a % 2) return phone.idle().then(undo);
    for (const { key, status } of records) {
      if (status !== 'unsent') meant.cards.get(key).listed = false;
      else {
        for (const waiting of [meant.cards, meant.pages]) waiting.delete(key);
        meant.dropped.add(key);
      }
    }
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
      items.filter(({ id }) => meant.cards.get(id)?.inHistory),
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
  /** Writes in a ticket that the Support screen shows, or starts one; a third have a picture. */
  async message({ phone, catalog, user, meant }, a, b) {
    const { support, storePhoto } = phone.app;
    const tickets = meant.tickets.size > 0 && b % 3 ? await phone.readTickets() : [];
    const ticket = pick(tickets, a);
    const pictures = a % 3 ? [] : [`${user.id}-${crypto.randomUUID()}.jpg`];
    for (const name of pictures) await storePhoto(name, phone.photoOf(catalog.photos.blurred));
    // Few texts, since saying the same thing twice must give two messages.
    const draft = { subject: 'Help', text: `Text ${b % 2}`, pictures, leftOut: [] };
    const clientId = support.sendDraft({ ticketId: ticket?.id, draft, draftPath: '/support' });
    const opening = ticket?.clientId ?? clientId;
    const earlier = meant.tickets.get(opening) ?? [];
    meant.tickets.set(opening, [...earlier, [clientId, draft.text, pictures.length]]);
  },
  readCollection: ({ phone }) => phone.readCollection(),
  refresh: ({ phone }) => void phone.app.scanned.refreshScanned(),

  link: ({ phone }, a) => phone.setLink(pick(LINKS, a)),
  restart: ({ phone }) => phone.restart(),
  serverFails({ phone }, a) {
    const path = pick(
      [
        '/nothing',
        '/collection/',
        '/scans/',
        '/items',
        '/deals',
        '/tickets',
        '/media',
        '/scan/page',
      ],
      a,
    );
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
