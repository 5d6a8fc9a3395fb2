import type { InfiniteData } from '@tanstack/react-query';
import { listBinders } from '@tcscan/contracts/binders';
import { DOLLARS, type Denomination } from '@tcscan/contracts/books';
import {
  getCollectionTotals,
  listCollection,
  type CollectionFilter,
  type CollectionItem,
  type CollectionSort,
  type CollectionTotals,
} from '@tcscan/contracts/collection';
import type { Page } from '@tcscan/contracts/endpoint';
import { changePages, changeReads, queryClient } from '@/lib/api';
import { openAccountId } from '@/lib/session/account-store';
import { bindersAfter, changeOf, pagesAfter, totalsAfter, type Edit } from './entry-changes';

const PAGE_SIZE = 100;

export type EntryPages = InfiniteData<Page<CollectionItem>>;
export type CollectionOrder = CollectionFilter & { sort?: CollectionSort };

// A filter that is not set must not make another cache key.
export const listRequest = ({ sort, q, ...filter }: CollectionOrder) => ({
  query: {
    ...filter,
    q: q || undefined,
    sort: sort === 'newest' ? undefined : sort,
    limit: PAGE_SIZE,
  },
});

export const totalsRequest = (
  { sort: _, q, ...filter }: CollectionOrder,
  { currency, perDollar }: Denomination,
) => ({ query: { ...filter, q: q || undefined, currency, perDollar } });

/** Every entry of every list that the device has, as last read. */
export function cachedEntries(): Map<string, CollectionItem> {
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: [listCollection.path] })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as EntryPages | undefined)?.pages ?? []);
  return new Map(lists.flatMap(({ items }) => items.map((entry) => [entry.id, entry])));
}

/** Keeps showing an edit from the moment that the server has it until the lists are read again. */
export function cacheEdit(edit: Edit): void {
  if (edit.type.endsWith('binder'))
    return changePages(listBinders, (all) => bindersAfter(all, [edit], openAccountId() ?? ''));
  const change = changeOf([edit], cachedEntries());
  changeReads<CollectionTotals, { query: CollectionFilter & Partial<Denomination> }>(
    getCollectionTotals,
    (totals, { query }) => totalsAfter(totals, change, query, { ...DOLLARS, ...query }),
  );
  changeReads<EntryPages, { query: CollectionFilter }>(listCollection, (data, { query }) => {
    const items = data.pages.map((page) => page.items);
    const after = pagesAfter(items, change, query);
    return { ...data, pages: data.pages.map((page, at) => ({ ...page, items: after[at] ?? [] })) };
  });
}
