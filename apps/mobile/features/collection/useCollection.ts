import { listBinders, type Binder } from '@tcscan/contracts/binders';
import {
  getCollectionTotals,
  listCollection,
  listSnapshots,
  totalsOfEntries,
  type CollectionItem,
  type CollectionTotals,
  type PortfolioSnapshot,
} from '@tcscan/contracts/collection';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { useOnline } from '@/lib/online';
import { sendNow } from '@/lib/outbox';
import { useUser } from '@/lib/session/session';
import { cachedEntries, listRequest, totalsRequest, type CollectionOrder } from './cached-entries';
import { editWrite } from './edit-queue';
import { bindersAfter, changeOf, matching, pagesAfter, totalsAfter } from './entry-changes';
import './release-copy';

export function useBinders(): Binder[] {
  const [{ data }, edits, { id }] = [useApiQuery(listBinders), editWrite.useJobs(), useUser()];
  return useMemo(() => bindersAfter(data?.items ?? [], edits, id), [data, edits, id]);
}

/** Newest first. */
export const useSnapshots = (): PortfolioSnapshot[] => useApiQuery(listSnapshots).data?.items ?? [];

/** Reads the collection once at each start, so that the device has it. Mounted once. */
export function useCollectionOnDevice(): void {
  const [startedAt] = useState(Date.now);
  const enabled = ({ state }: { state: { dataUpdatedAt: number } }): boolean =>
    state.dataUpdatedAt < startedAt;
  usePagedQuery(listCollection, listRequest({}), { enabled });
  useApiQuery(getCollectionTotals, totalsRequest({}, useMoney()), { enabled });
  useApiQuery(listBinders, undefined, { enabled });
  useApiQuery(listSnapshots, undefined, { enabled });
}

export interface CollectionView {
  /** With the edits that are still on their way. */
  entries: PagedQuery<CollectionItem>;
  /** In the user's currency. */
  totals: CollectionTotals | null;
  filtered: boolean;
  /** The server is out of reach. */
  cutOff: boolean;
  /** When the entries were read from the server, or 0. */
  asOf: number;
  /** Only those entries that the device has are shown. */
  partial: boolean;
}

export function useCollection(order: CollectionOrder): CollectionView {
  const { sort: _, ...filter } = order;
  const [enabled, money, edits] = [useIsFocused(), useMoney(), editWrite.useJobs()];
  const list = usePagedQuery(listCollection, listRequest(order), { enabled });
  const totals = useApiQuery(getCollectionTotals, totalsRequest(order, money), { enabled });
  const whole = usePagedQuery(listCollection, listRequest({}), { enabled: false });
  const cutOff = !useOnline() || list.isError || totals.isError;

  // Until the server answers, the whole collection's list stands in for a filtered one.
  const source = list.data ? list : whole;
  const complete = source.data !== undefined && !source.hasNextPage;
  const standsIn = list.data !== undefined || complete || cutOff;
  const filterKey = JSON.stringify(filter);
  const shown = useMemo(() => {
    const wanted = JSON.parse(filterKey) as typeof filter;
    const change = changeOf(edits, edits.length > 0 ? cachedEntries() : new Map());
    const read = list.data ?? matching(whole.data ?? [], wanted);
    const entries = pagesAfter([read], change, wanted).flat();
    const adjusted = totals.data && totalsAfter(totals.data, change, wanted, money);
    const summed = complete && (edits.length > 0 || !adjusted);
    return { entries, totals: summed ? totalsOfEntries(entries, money) : (adjusted ?? null) };
  }, [edits, list.data, whole.data, totals.data, filterKey, money, complete]);

  return {
    entries: {
      ...list,
      data: standsIn && (source.data || shown.entries.length > 0) ? shown.entries : undefined,
      refetch() {
        sendNow();
        void totals.refetch();
        return list.refetch();
      },
    } as PagedQuery<CollectionItem>,
    totals: shown.totals,
    filtered: Object.values(filter).some(Boolean),
    cutOff,
    asOf: source.dataUpdatedAt,
    partial: !complete,
  };
}
