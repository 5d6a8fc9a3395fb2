import { centsIn } from '@tcscan/contracts/books';
import { ApiError } from '@tcscan/contracts/client';
import { copyOf } from '@tcscan/contracts/copy';
import {
  getDeal,
  listDeals,
  newDealSchema,
  recordDeal,
  type Deal,
  type NewDeal,
} from '@tcscan/contracts/deals';
import { fromCents } from '@tcscan/contracts/money';
import { getShow, listShows } from '@tcscan/contracts/shows';
import { getStockTotals, listStock } from '@tcscan/contracts/stock';
import { create } from 'zustand';
import { showError, showToast } from '@/components/ui';
import { defineDestination, isCounted, removeScanned, updateRecords } from '@/features/scanned';
import { messageOf } from '@/lib/errors';
import { defineWrite, type Attempt } from '@/lib/outbox';
import { createAccountStore } from '@/lib/session/account-store';
import { formatBooked } from '../amounts';
import { copiesOf, faultsByLine, linesOf, priceOf, recordsOf, type Draft } from './draft';

export const CHANGED_BY_A_DEAL = [listDeals, listStock, getStockTotals, listShows, getShow];

/** Oldest first. */
export const useDealDrafts = createAccountStore<{ drafts: Draft[] }>(
  { name: 'deal-drafts', version: 1 },
  () => ({ drafts: [] }),
);

/** For the screen that still shows the draft. */
export const useRecordedDeals = create<Record<string, true | undefined>>(() => ({}));

export const draftOf = (id: string): Draft | undefined =>
  useDealDrafts.getState().drafts.find((draft) => draft.id === id);

export function saveDraft(draft: Draft): void {
  const { drafts } = useDealDrafts.getState();
  useDealDrafts.setState({
    drafts: draftOf(draft.id)
      ? drafts.map((other) => (other.id === draft.id ? draft : other))
      : [...drafts, draft],
  });
}

/** Cards of it that are not settled yet stay among the scanned cards, and ask once they are. */
export function dropDraft(draft: Draft): void {
  removeScanned(recordsOf(draft).flatMap((record) => (isCounted(record) ? [record.key] : [])));
  useDealDrafts.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draft.id) }));
}

interface DealJob {
  deal: NewDeal & { id: string };
  /** The record that each item is a copy of. */
  itemKeys: string[];
}

const isTaken = (error: unknown): boolean =>
  error instanceof ApiError && (error.code === 'key_reused' || error.code === 'conflict');

/** An earlier attempt whose reply was lost may have recorded the deal, at other prices. */
async function send({ deal }: DealJob, { call }: Attempt): Promise<Deal> {
  try {
    return await call(recordDeal, { body: deal });
  } catch (error) {
    if (!isTaken(error)) throw error;
    return call(getDeal, { params: { id: deal.id } }).catch((failure: unknown) => {
      throw failure instanceof ApiError && failure.code === 'not_found' ? error : failure;
    });
  }
}

function itemsOf(draft: Draft) {
  return copiesOf(linesOf(draft)).map((line) => ({
    ...copyOf(line),
    key: line.key,
    cardId: line.card.id,
    direction: line.direction,
    price: priceOf(line, draft.terms),
    cost: line.cost,
  }));
}

type DraftItem = Pick<
  ReturnType<typeof itemsOf>[number],
  'cardId' | 'condition' | 'direction' | 'price'
>;

const summaryOf = (items: DraftItem[]): string =>
  items
    .map(({ cardId, condition, direction, price }) => [cardId, condition, direction, price].join())
    .sort()
    .join();

function sayWhatWasRecorded(deal: Deal, draft: Draft): void {
  const way = deal.type === 'buy' ? 'in' : 'out';
  const prices = deal.items.filter(({ direction }) => direction === way).map(({ price }) => price);
  const amount = formatBooked(fromCents(centsIn(prices)), deal);
  if (summaryOf(deal.items) === summaryOf(itemsOf(draft))) showToast(`Deal recorded at ${amount}`);
  else showError(`This deal was already recorded at ${amount}. Your later change was not.`);
}

export const dealWrite = defineWrite<DealJob, Deal>({
  name: 'deals',
  label: ({ deal }) => `recording a ${deal.type === 'sell' ? 'sale' : deal.type}`,
  // A card that was bought offline may be sold offline.
  changes: ({ deal }) => [...new Set(deal.items.map(({ cardId }) => `stock:${cardId}`))],
  needs: ({ deal }) => (deal.showId ? [`show:${deal.showId}`] : []),
  invalidates: CHANGED_BY_A_DEAL,
  send,
  onSent(deal, { itemKeys }) {
    const draft = draftOf(deal.id);
    useRecordedDeals.setState({ [deal.id]: true });
    if (!draft) return;
    sayWhatWasRecorded(deal, draft);
    const late = recordsOf(draft).filter(
      (record) => isCounted(record) && !itemKeys.includes(record.key),
    );
    updateRecords(
      late.map(({ key }) => key),
      { stranded: RECORDED_SINCE },
    );
    dropDraft(draft);
  },
  onRefused(error, { deal, itemKeys }) {
    const draft = draftOf(deal.id);
    if (!draft) return false;
    const faults = faultsByLine(
      Object.entries(error instanceof ApiError ? error.fields : {}),
      itemKeys,
    );
    const amounts = { ...draft.amounts };
    for (const key of itemKeys)
      if (faults[`${key}.cost`]) amounts[key] = { cost: null, ...amounts[key] };
    saveDraft({ ...draft, amounts, faults: { ...faults, deal: messageOf(error) } });
    if (!watched.has(deal.id)) showError(`A deal was not recorded. ${messageOf(error)}`);
    return true;
  },
});

const RECORDED_SINCE = 'The deal that it was scanned for has been closed since.';
/** The drafts whose screen is waiting for the answer, and shows a refusal itself. */
const watched = new Set<string>();

export const isSubmitted = (id: string): boolean =>
  dealWrite.pending().some(({ key }) => key === id);

/** Resolves once the deal is recorded, refused (see its `faults`), or left waiting on the device. */
export async function submitDraft(draft: Draft, showId?: string): Promise<void> {
  const { id, type, terms, cash } = draft;
  const items = itemsOf(draft);
  const itemKeys = items.map(({ key }) => key);
  const parsed = newDealSchema.safeParse({
    ...{ type, items, showId, currency: terms.currency },
    ...(cash && { cashIn: cash.cashIn ?? 0, cashOut: cash.cashOut ?? 0 }),
  });
  if (!parsed.success) {
    const issues = parsed.error.issues.map(({ path, message }): [string, string] => [
      path.join('.'),
      message,
    ]);
    const faults = faultsByLine(issues, itemKeys);
    const deal = faults.items ?? 'Check the amounts that are marked.';
    return saveDraft({ ...draft, faults: { ...faults, deal } });
  }
  saveDraft({ ...draft, faults: {} });
  watched.add(id);
  await dealWrite.submit({ deal: { ...parsed.data, id }, itemKeys }, id);
  watched.delete(id);
}

defineDestination('deal', {
  refusalOf: ({ id }) => (draftOf(id) && !isSubmitted(id) ? null : RECORDED_SINCE),
});
