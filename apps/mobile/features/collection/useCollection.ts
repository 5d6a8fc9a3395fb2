import type { UseQueryResult } from '@tanstack/react-query';
import { listBinders } from '@tcscan/contracts/binders';
import {
  getCollectionTotals,
  listCollection,
  listSnapshots,
  type CollectionFilter,
  type CollectionItem,
  type CollectionTotals,
} from '@tcscan/contracts/collection';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/api';
import { countOf } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { useUnsentWork } from '@/lib/session/unsent-work';
import { pageRequest, useDeviceCopy } from './device-copy';
import { editQueue, useWaitingEditCount } from './edit-queue';
import { matching, NO_TOTALS, totalsAfter } from './entry-changes';

type Reads = [PagedQuery<CollectionItem>, UseQueryResult<CollectionTotals>, ...UseQueryResult[]];

// Nothing is read while an edit waits: its reply may have been lost, so we could not tell whether
// what came back already holds it.
function useReads(filter: CollectionFilter, wanted: boolean): Reads {
  const enabled = useWaitingEditCount() === 0 && wanted;
  return [
    usePagedQuery(listCollection, pageRequest(filter), { enabled }),
    useApiQuery(getCollectionTotals, { query: filter }, { enabled }),
    useApiQuery(listBinders, undefined, { enabled }),
    useApiQuery(listSnapshots, undefined, { enabled }),
  ];
}

/** Sends queued edits, and renews the device's copy once at each start. Mounted once. */
export function useCollectionSync(): void {
  const [startedAt] = useState(Date.now);
  const outdated = useDeviceCopy(({ readAt }) => readAt < startedAt);
  useReads({}, outdated);
  editQueue.useDelivery();
  const waiting = useWaitingEditCount();
  useUnsentWork(waiting ? `${countOf(waiting, 'collection edit')} could not be sent yet.` : null);
}

export interface CollectionView {
  entries: PagedQuery<CollectionItem>;
  totals: CollectionTotals | null;
  filtered: boolean;
  /** The server is out of reach. */
  cutOff: boolean;
  /** When the entries were read from the server, or 0. */
  asOf: number;
  /** Only the newest entries, which the device keeps, are shown. */
  partial: boolean;
}

export function useCollection(filter: CollectionFilter): CollectionView {
  const reads = useReads(filter, useIsFocused());
  const [list, totals] = reads;
  const copy = useDeviceCopy();
  const waiting = useWaitingEditCount() > 0;
  const delayed = editQueue.useDelay() !== null && waiting;
  const cutOff = !useOnline() || delayed || list.isError || totals.isError;

  const onDevice = matching(copy.entries, filter);
  const standsIn = copy.complete || onDevice.length > 0 || (cutOff && copy.readAt > 0);
  const filtered = Object.values(filter).some(Boolean);
  const summed = copy.complete ? totalsAfter(NO_TOTALS, { before: [], after: onDevice }) : null;

  return {
    entries: {
      ...list,
      data: list.data ?? (standsIn ? onDevice : undefined),
      hasNextPage: list.hasNextPage && !waiting,
      async refetch() {
        await (waiting ? editQueue.flush() : Promise.all(reads.map((read) => read.refetch())));
        return list;
      },
    } as PagedQuery<CollectionItem>,
    totals: totals.data ?? summed ?? (filtered ? null : copy.totals),
    filtered,
    cutOff,
    asOf: list.dataUpdatedAt || copy.readAt,
    partial: !list.data && !copy.complete,
  };
}
