import type { UseQueryResult } from '@tanstack/react-query';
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
import { showError } from '@/components/ui';
import { api, invalidate, keyOf, queryClient, useApiQuery } from '@/lib/api';
import { countOf } from '@/lib/format';
import { createOutbox } from '@/lib/queue';
import { useUnsentWork } from '@/lib/session/unsent-work';
import { withEdits, type CardCopy, type LineChanges, type LotEdit } from './lot-edits';

// Edits of a lot's items show at once and reach the server in order, so a weak connection at a
// show neither slows the counting nor drops a card.

const lotKey = (id: string): unknown[] => keyOf(getLot, { params: { id } });

export function rememberLot(lot: Lot): void {
  void queryClient.cancelQueries({ queryKey: lotKey(lot.id) });
  queryClient.setQueryData(lotKey(lot.id), lot);
}

async function deliver(edit: LotEdit, idempotencyKey: string): Promise<LotItem | null> {
  const params = { id: edit.lotId, itemId: edit.itemId };
  if (edit.kind === 'remove')
    return api(removeLotItem, { params, idempotencyKey }).then(() => null);
  if (edit.kind === 'add') {
    const body = { id: edit.itemId, cardId: edit.line.card.id, condition: edit.line.condition };
    return api(addLotItem, { params, body, idempotencyKey });
  }
  const { card, condition, offerOverride } = edit.line;
  const body = { cardId: card?.id, condition, offerOverride };
  return api(updateLotItem, { params, body, idempotencyKey });
}

async function send(edit: LotEdit, idempotencyKey: string): Promise<void> {
  const saved = await deliver(edit, idempotencyKey);
  const queryKey = lotKey(edit.lotId);
  const lot = queryClient.getQueryData<Lot>(queryKey);
  // Reading the whole lot after each card would cost more with every card, so only when in doubt.
  const inDoubt = lot?.status !== 'open' || queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const settled = saved ? { ...edit, line: saved } : edit;
  queryClient.setQueryData<Lot>(queryKey, (known) => known && withEdits(known, [settled]));
  if (inDoubt) void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: [...keyOf(listLots), 'pages'] });
}

const outbox = createOutbox<LotEdit>({
  name: 'lot-edits',
  version: 1,
  send,
  onRefused(_, reason) {
    showError(`A change to the lot was not saved. ${reason}`);
    for (const { key, refusal } of outbox.letters()) if (refusal) outbox.discard(key);
    void invalidate(getLot, listLots);
  },
});

export function addToLot(lotId: string, itemId: string, line: CardCopy): void {
  outbox.add({ kind: 'add', lotId, itemId, line });
}

export function changeItem({ lotId, id }: LotItem, line: LineChanges): void {
  outbox.add({ kind: 'change', lotId, itemId: id, line });
}

export function removeItem({ lotId, id }: LotItem): void {
  outbox.add({ kind: 'remove', lotId, itemId: id });
}

/** A scan's key is its item's id, so a correction of the scan corrects the lot. False if it is in none. */
export function correctInLot(key: string, line: CardCopy): boolean {
  const edits = outbox.letters().map(({ job }) => job);
  const items = queryClient
    .getQueriesData<Lot>({ queryKey: [getLot.path] })
    .flatMap(([, lot]) => (lot && isUndecided(lot) ? withEdits(lot, edits).items : []))
    .filter(({ id }) => id === key);
  for (const item of items)
    if (item.cardId !== line.card.id || item.condition !== line.condition) changeItem(item, line);
  return items.length > 0;
}

interface LotView {
  query: UseQueryResult<Lot>;
  /** With the edits that are still on their way. */
  lot: Lot | undefined;
  unsaved: number;
  /** Why they have not arrived. */
  delay: string | null;
}

export function useLot(id: string | null | undefined): LotView {
  const query = useApiQuery(getLot, { params: { id: id ?? '' } }, { enabled: Boolean(id) });
  const letters = outbox.usePending();
  const { data } = query;
  const view = useMemo(() => {
    const edits = letters.map(({ job }) => job).filter(({ lotId }) => lotId === id);
    return { lot: data && withEdits(data, edits), unsaved: edits.length };
  }, [data, id, letters]);
  return { ...view, query, delay: outbox.useDelay() };
}

export function useLotSync(): void {
  outbox.useDelivery();
  const waiting = outbox.usePending().length;
  useUnsentWork(waiting > 0 ? `${countOf(waiting, 'change')} to a lot would be lost.` : null);
}
