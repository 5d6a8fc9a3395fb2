import type { Endpoint, ReplyOf, RequestOf } from '@tcscan/contracts/endpoint';
import { createLot, listLots } from '@tcscan/contracts/lots';
import { addExpense, createShow, getShow, listExpenses, listShows } from '@tcscan/contracts/shows';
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
