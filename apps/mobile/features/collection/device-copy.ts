import { hashKey, type InfiniteData } from '@tanstack/react-query';
import { listBinders, type Binder } from '@tcscan/contracts/binders';
import {
  getCollectionTotals,
  listCollection,
  listSnapshots,
  type CollectionFilter,
  type CollectionItem,
  type CollectionTotals,
  type PortfolioSnapshot,
} from '@tcscan/contracts/collection';
import type { Endpoint, Page } from '@tcscan/contracts/endpoint';
import { keyOf, queryClient } from '@/lib/api';
import { createAccountStore } from '@/lib/session/account-store';
import { matching, pagesAfter, totalsAfter, type EntryChange } from './entry-changes';

/** About 0.7 MB, well under the 2 MB that Android can read from one entry. */
const KEPT_ENTRIES = 500;
const PAGE_SIZE = 100;

type EntryPages = InfiniteData<Page<CollectionItem>>;

interface DeviceCopy {
  /** The newest entries. */
  entries: CollectionItem[];
  /** `entries` is the whole collection. */
  complete: boolean;
  totals: CollectionTotals | null;
  binders: Binder[];
  snapshots: PortfolioSnapshot[];
  /** When the entries were last read from the server, or 0. */
  readAt: number;
}

/** The collection as last read, with every edit since, for use without a connection. */
export const useDeviceCopy = createAccountStore<DeviceCopy>(
  { name: 'collection', version: 1 },
  () => ({ entries: [], complete: false, totals: null, binders: [], snapshots: [], readAt: 0 }),
);

export const pageRequest = (filter: CollectionFilter): { query: CollectionFilter } => ({
  query: Object.assign({ limit: PAGE_SIZE }, filter),
});

const kept = (entries: CollectionItem[], complete: boolean): Partial<DeviceCopy> => ({
  entries: entries.slice(0, KEPT_ENTRIES),
  complete: complete && entries.length <= KEPT_ENTRIES,
});

function keepWhenRead<Reply>(key: unknown[], toCopy: (reply: Reply) => Partial<DeviceCopy>): void {
  const hash = hashKey(key);
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.queryHash !== hash) return;
    if (event.action.type === 'success' && !event.action.manual)
      useDeviceCopy.setState(toCopy(event.action.data as Reply));
  });
}

keepWhenRead<EntryPages>([...keyOf(listCollection, pageRequest({})), 'pages'], ({ pages }) => ({
  ...kept(
    pages.flatMap(({ items }) => items),
    !pages.at(-1)?.nextCursor,
  ),
  readAt: Date.now(),
}));
keepWhenRead<CollectionTotals>(keyOf(getCollectionTotals, { query: {} }), (totals) => ({ totals }));
keepWhenRead<Page<Binder>>(keyOf(listBinders), ({ items }) => ({ binders: items }));
keepWhenRead<Page<PortfolioSnapshot>>(keyOf(listSnapshots), ({ items }) => ({ snapshots: items }));

function patchReads<Data>(
  { path }: Endpoint,
  change: EntryChange,
  patch: (data: Data, changeInFilter: EntryChange) => Data,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [path] })) {
    if (!state.data) continue;
    const { query: filter } = queryKey[1] as { query: CollectionFilter };
    const inFilter = {
      before: matching(change.before, filter),
      after: matching(change.after, filter),
    };
    queryClient.setQueryData(queryKey, patch(state.data as Data, inFilter), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

/** Shows a change at once in every list and total, before the server has it. */
export function showEntryChange(change: EntryChange): void {
  useDeviceCopy.setState(({ entries, complete, totals }) => ({
    ...kept(pagesAfter([entries], change).flat(), complete),
    totals: totals && totalsAfter(totals, change),
  }));
  patchReads(getCollectionTotals, change, totalsAfter);
  patchReads<EntryPages>(listCollection, change, (data, inFilter) => {
    const items = pagesAfter(
      data.pages.map((page) => page.items),
      inFilter,
    );
    return { ...data, pages: data.pages.map((page, at) => ({ ...page, items: items[at] ?? [] })) };
  });
}

export function showBinders(change: (binders: Binder[]) => Binder[]): void {
  useDeviceCopy.setState(({ binders }) => ({ binders: change(binders) }));
}
