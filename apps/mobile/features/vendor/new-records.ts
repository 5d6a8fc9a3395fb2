import type { Endpoint, ReplyOf, RequestOf } from '@tcscan/contracts/endpoint';
import { createLot, listLots } from '@tcscan/contracts/lots';
import { addExpense, createShow, getShow, listExpenses, listShows } from '@tcscan/contracts/shows';
import {
  adjustStock,
  getStockTotals,
  listAdjustments,
  listStock,
  type StockItem,
} from '@tcscan/contracts/stock';
import { randomUUID } from 'expo-crypto';
import { showToast } from '@/components/ui';
import { defineWrite, type Write } from '@/lib/outbox';
import { rememberLot } from './lots/lot-queue';

// A new lot, show or expense. Its form chooses the id, which is also the write's key.

export type NewRecord<E extends Endpoint> = RequestOf<E> & { body: { id: string }; label: string };

function defineCreation<E extends Endpoint>(
  name: string,
  endpoint: E,
  invalidates: Endpoint[],
  onSent?: (created: ReplyOf<E>) => void,
): Write<NewRecord<E>, ReplyOf<E>> {
  return defineWrite<NewRecord<E>, ReplyOf<E>>({
    name: `new-${name}`,
    label: ({ label }) => label,
    changes: ({ body }) => [`${name}:${body.id}`],
    needs: (job) => ('params' in job ? [`show:${(job.params as { id: string }).id}`] : []),
    send: (request, { call }) => call(endpoint, ...([request] as never)),
    invalidates,
    onSent,
  });
}

export const newLot = defineCreation('lot', createLot, [listLots], rememberLot);
export const newShow = defineCreation('show', createShow, [listShows, getShow]);
export const newExpense = defineCreation('expense', addExpense, [listExpenses, getShow, listShows]);

type Adjustment = RequestOf<typeof adjustStock>['body'];

const newAdjustment = defineWrite<{ item: StockItem; body: Adjustment }, unknown>({
  name: 'new-adjustment',
  label: ({ item }) => `adjusting the stock of ${item.card.name}`,
  changes: ({ item }) => [`stock:${item.card.id}`],
  send: ({ item, body }, { call }) => call(adjustStock, { params: { id: item.id }, body }),
  invalidates: [listStock, getStockTotals, listAdjustments],
});

/** It replaces one that still waits, since both were counted from the same number. */
export async function saveAdjustment(item: StockItem, body: Adjustment): Promise<void> {
  const waiting = newAdjustment.pending().find(({ job }) => job.item.id === item.id);
  if (!(await newAdjustment.submit({ item, body }, waiting?.key ?? randomUUID())))
    showToast('The new count is kept on this device, and sent by itself');
}
