import { deepStrictEqual } from 'node:assert';
import { listBinders } from '@tcscan/contracts/binders';
import { listCollection } from '@tcscan/contracts/collection';
import { listDeals } from '@tcscan/contracts/deals';
import { getLot } from '@tcscan/contracts/lots';
import { listScans } from '@tcscan/contracts/scan';
import { listExpenses } from '@tcscan/contracts/shows';
import { getTicket, listTickets, openingOf } from '@tcscan/contracts/tickets';
import { shownOn } from './history-steps';

const forLot = (card) => card.to === 'lot';
const byId = (rows, shown) => Object.fromEntries(rows.map((row) => [row.id, shown(row)]));
const cardsOf = (meant) => [...meant.cards].map(([id, card]) => ({ ...card, id }));
const copyIn = ({ cardId, condition }) => [cardId, condition];
const entryIn = (entry) => [...copyIn(entry), entry.quantity];

/** At every moment, the screens show what the user did, whatever the server has by then. */
export function checkScreens({ phone, meant }) {
  const { scannedOf, isInCollection } = phone.app.scanned;
  const answered = cardsOf(meant).filter(({ id, listed }) => !listed || scannedOf(id)?.chosen);
  const collected = answered.filter(({ inCollection }) => inCollection);
  deepStrictEqual(byId(phone.entries, entryIn), byId(collected, entryIn));
  deepStrictEqual(
    shownOn(phone).filter(({ key, stranded }) => !stranded || meant.cards.get(key).listed).length,
    cardsOf(meant).filter(({ listed }) => listed).length + meant.pages.size,
  );
  for (const card of answered.filter(({ listed }) => listed)) {
    const record = scannedOf(card.id);
    deepStrictEqual(
      [
        record.chosen.card.id,
        record.copy.condition,
        isInCollection(record),
        record.destination.side,
      ],
      [...copyIn(card), card.inCollection, card.side],
    );
  }
}

export async function checkServer({ phone, user, lot, show, meant }) {
  const cards = cardsOf(meant);
  const settled = cards.filter(({ cardId }) => cardId);
  const filed = (entry) => [...entryIn(entry), meant.binders.has(entry.binderId) && entry.binderId];
  const listOf = async (endpoint, request) => (await user.call(endpoint, request)).items;

  const collected = settled.filter(({ inCollection }) => inCollection);
  deepStrictEqual(byId(await listOf(listCollection), filed), byId(collected, filed));
  deepStrictEqual(new Set((await listOf(listBinders)).map(({ id }) => id)), meant.binders);
  const corrected = ({ cardId, corrections }) => cardId && [cardId, corrections.condition ?? 'NM'];
  const scans = await listOf(listScans, { query: { limit: 200 } });
  deepStrictEqual(meant.pages.size, 0);
  deepStrictEqual(
    byId(
      scans.filter(({ id, pageId }) => !meant.dropped.has(pageId ?? id)),
      corrected,
    ),
    byId(
      cards.filter(({ inHistory }) => inHistory),
      (card) => card.cardId && copyIn(card),
    ),
  );
  deepStrictEqual(
    byId(await listOf(listExpenses, { params: { id: show.id } }), ({ amount }) => amount),
    Object.fromEntries(meant.expenses),
  );

  const threads = new Map();
  for (const { id, clientId } of await listOf(listTickets)) {
    const ticket = await user.call(getTicket, { params: { id } });
    const messages = [openingOf(ticket), ...ticket.messages];
    threads.set(
      threads.has(clientId) ? id : clientId,
      messages.map((message) => [message.clientId, message.text, message.attachments.length]),
    );
  }
  deepStrictEqual(threads, meant.tickets);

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
