import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@tcscan/contracts/client';
import { copyOf } from '@tcscan/contracts/copy';
import {
  addLotItem,
  getLot,
  isUndecided,
  listLots,
  removeLotItem,
  updateLotItem,
  type Lot,
  type LotItem,
} from '@tcscan/contracts/lots';
import { useMemo } from 'react';
import {
  defineDestination,
  followers,
  revise,
  scannedOf,
  updateRecords,
  type Settled,
} from '@/features/scanned';
import { changeReads, keyOf, queryClient, useApiQuery } from '@/lib/api';
import { messageOf } from '@/lib/errors';
import { announceFailure } from '@/lib/failures';
import { defineWrite, outdate, type Attempt, type PendingWrite } from '@/lib/outbox';
import { withEdits, type LineChanges, type LotEdit } from './lot-edits';

// Edits of a lot's items show at once and wait in the outbox, so a weak connection at a show
// neither slows the counting nor drops a card. A scanned card's key is its item's id.

const lotRequest = (id: string) => ({ params: { id } });

export function rememberLot(lot: Lot): void {
  const queryKey = keyOf(getLot, lotRequest(lot.id));
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, lot);
}

async function send(edit: LotEdit, { call }: Attempt): Promise<LotItem | null> {
  const { lotId: id, itemId, onlyIfOpen } = edit;
  const params = { id, itemId };
  if (edit.kind === 'remove') return call(removeLotItem, { params }).then(() => null);
  const { card, condition, language, unlistedVariant, slab } = edit.line;
  const body = { cardId: card?.id, condition, language, unlistedVariant, slab, onlyIfOpen };
  return edit.kind === 'add'
    ? call(addLotItem, { params, body: { ...body, id: itemId, cardId: edit.line.card.id } })
    : call(updateLotItem, { params, body: { ...body, offerOverride: edit.line.offerOverride } });
}

const lotWrite = defineWrite<LotEdit, LotItem | null>({
  name: 'lot-edits',
  label: (edit) =>
    edit.kind === 'add' ? `adding ${edit.line.card.name} to a lot` : 'changing a card in a lot',
  changes: ({ itemId }) => [`lot-item:${itemId}`],
  needs: ({ lotId }) => [`lot:${lotId}`],
  invalidates: [listLots],
  send,
  onSent(saved, edit) {
    const request = lotRequest(edit.lotId);
    const wasOpen = queryClient.getQueryData<Lot>(keyOf(getLot, request))?.status === 'open';
    const done = saved ? { ...edit, line: saved } : edit;
    const interrupted = changeReads<Lot>(getLot, (lot) => withEdits(lot, [done]), request);
    // Reading the whole lot after each card would cost more with every card, so only when in doubt.
    if (interrupted || !wasOpen) outdate(getLot);
    if (edit.kind === 'add') updateRecords([edit.itemId], { lotConfirmed: true });
  },
  onRefused(error, { kind, itemId, onlyIfOpen }) {
    outdate(getLot);
    const gone = error instanceof ApiError && error.code === 'not_found';
    // Release 0.1 did not note in a record which lot it went into.
    const record = onlyIfOpen === undefined ? undefined : scannedOf(itemId);
    // A correction is of no concern to a lot that never took the card.
    if (kind !== 'add')
      return (gone && (kind === 'remove' || onlyIfOpen)) || record?.lotId === null;
    if (!record) return false;
    if (record.lotId === null) return true;
    updateRecords([itemId], { lotId: null, stranded: messageOf(error), removed: false });
    announceFailure(`${record.chosen?.card.name} waits in your scanned cards. ${messageOf(error)}`);
    return true;
  },
});

/** As the device knows it, with the edits that are still on their way. */
export function lotOf(id: string): Lot | undefined {
  const lot = queryClient.getQueryData<Lot>(keyOf(getLot, lotRequest(id)));
  return lot && withEdits(lot, lotWrite.jobs());
}

function lotHolding(itemId: string): string | undefined {
  return queryClient
    .getQueriesData<Lot>({ queryKey: [getLot.path] })
    .find(([, lot]) => lot && lotOf(lot.id)?.items.some(({ id }) => id === itemId))?.[1]?.id;
}

export function addToLot(lotId: string, record: Settled, onlyIfOpen = true): void {
  const { key: itemId, chosen, copy } = record;
  lotWrite.add({ kind: 'add', lotId, itemId, onlyIfOpen, line: { ...chosen, ...copyOf(copy) } });
  updateRecords([itemId], { lotId, lotConfirmed: false });
}

export function changeItem({ lotId, id }: LotItem, line: LineChanges): void {
  lotWrite.add({ kind: 'change', lotId, itemId: id, line });
  const { card, prices, estimates, slabValue, condition, language, unlistedVariant, slab } = line;
  const chosen = card && prices && { card, prices, estimates, slabValue };
  if (scannedOf(id)?.lotId === lotId)
    revise(id, { chosen, condition, language, unlistedVariant, slab }, 'lot');
}

export function removeItem({ lotId, id }: Pick<LotItem, 'lotId' | 'id'>): void {
  lotWrite.add({ kind: 'remove', lotId, itemId: id });
  const to = scannedOf(id)?.destination;
  updateRecords([id], { lotId: null, ...(to?.kind === 'lot' && !to.inList && { removed: true }) });
}

defineDestination('lot', {
  refusalOf({ id, reopen }) {
    const lot = lotOf(id);
    if (!lot || lot.status === 'open' || (reopen && isUndecided(lot))) return null;
    return `The lot of ${lot.customerLabel} has been ${lot.status} since.`;
  },
  receive: (record, { id, reopen }) => addToLot(id, record, !reopen),
});

followers.set('lot', {
  follow(record, { chosen, quantity: _, ...copy }) {
    const { key: itemId, chosen: priced } = record;
    const lotId = record.lotId ?? (record.scanId && lotHolding(itemId));
    const lot = lotId ? lotOf(lotId) : undefined;
    const line = { ...copy, ...chosen, ...(copy.slab && { slabValue: priced.slabValue }) };
    if (!lotId || (lot && !isUndecided(lot)) || Object.keys(line).length === 0) return;
    lotWrite.add({ kind: 'change', lotId, itemId, line, onlyIfOpen: true });
  },
  release(records) {
    const items = records.flatMap(({ key, lotId }) => (lotId ? [{ id: key, lotId }] : []));
    items.forEach(removeItem);
    return () => {
      for (const { id, lotId } of items) addToLot(lotId, scannedOf(id) as Settled);
    };
  },
});

interface LotView {
  query: UseQueryResult<Lot>;
  /** With the edits that are still on their way. */
  lot: Lot | undefined;
}

export function useLot(id: string | null | undefined): LotView {
  const query = useApiQuery(getLot, lotRequest(id ?? ''), { enabled: Boolean(id) });
  const [{ data }, edits] = [query, lotWrite.useJobs()];
  return { query, lot: useMemo(() => data && withEdits(data, edits), [data, edits]) };
}

export const useLotWrites = (id: string): PendingWrite[] =>
  lotWrite.usePending().filter(({ job }) => job.lotId === id);
