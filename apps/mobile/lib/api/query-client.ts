import { focusManager, QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Endpoint, Page } from '@tcscan/contracts/endpoint';
import type { ItemOf } from '@tcscan/contracts/queries';
import { AppState } from 'react-native';

// Calls run even when the device claims to be offline, and are not retried behind a spinner: a
// failure shows at once, with Retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 60_000, retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** Refetches whatever was read from these endpoints, with any parameters. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => {
      // Left alone, a first read that is under way would pass for the new one.
      void queryClient.cancelQueries({ queryKey: [path] });
      return queryClient.invalidateQueries({ queryKey: [path] });
    }),
  );
}

/**
 * Puts what a write did into the cached replies of an endpoint, so that it shows before they are
 * read again. Reads under way would undo that, so they are stopped: true when there were any.
 */
export function changeReads<Data, Request = unknown>(
  { path }: Endpoint,
  change: (data: Data, request: Request) => Data,
  request?: object,
): boolean {
  const filter = { queryKey: request ? [path, request] : [path] };
  const underWay = queryClient.isFetching(filter) > 0;
  void queryClient.cancelQueries(filter);
  for (const query of queryClient.getQueryCache().findAll(filter)) {
    const { data } = query.state;
    if (!data) continue;
    const changed = change(data as Data, query.queryKey[1] as Request);
    if (changed !== data) query.setState({ data: changed });
  }
  return underWay;
}

/** The same for each page of a list. */
export function changePages<E extends Endpoint>(
  endpoint: E,
  change: (items: ItemOf<E>[]) => ItemOf<E>[],
): void {
  type Items = Page<ItemOf<E>>;
  const changePage = (page: Items): Items => ({ ...page, items: change(page.items) });
  changeReads<InfiniteData<Items> | Items>(endpoint, (data) =>
    'pages' in data ? { ...data, pages: data.pages.map(changePage) } : changePage(data),
  );
}
