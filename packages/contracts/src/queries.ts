import { ApiError, type Client } from './client';
import type { Endpoint, Page, ReplyOf, RequestOf } from './endpoint';

// How the app and the console put endpoints to TanStack Query: options only, so no React here.

export type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

// The functions' own signatures check each request; TypeScript cannot follow it through a generic.
type LooseClient = <Reply>(endpoint: Endpoint, options: object) => Promise<Reply>;

/** The cache key of one call. Its first element alone matches every call of the endpoint. */
export const keyOf = (endpoint: Endpoint, request: object = {}): unknown[] => [
  endpoint.path,
  request,
];

export function readOptions<E extends Endpoint>(api: Client, endpoint: E, request?: RequestOf<E>) {
  return {
    queryKey: keyOf(endpoint, request),
    queryFn: ({ signal }: { signal: AbortSignal }) =>
      (api as LooseClient)<ReplyOf<E>>(endpoint, { ...request, signal }),
  };
}

const itemsOf = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap((page) => page.items);

/** The query's data holds the items of every page loaded so far. */
export function pagedOptions<E extends Endpoint>(api: Client, endpoint: E, request?: RequestOf<E>) {
  const { query } = (request ?? {}) as { query?: object };
  return {
    queryKey: [...keyOf(endpoint, request), 'pages'],
    queryFn: ({ pageParam: cursor, signal }: { pageParam?: string; signal: AbortSignal }) =>
      (api as LooseClient)<Page<ItemOf<E>>>(endpoint, {
        ...request,
        query: { ...query, cursor },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<ItemOf<E>>) => page.nextCursor,
    select: itemsOf<ItemOf<E>>,
  };
}

export type Writer = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
) => Promise<ReplyOf<E>>;

/** Sending the same request again after a lost reply has its effect once. */
export function createWriter(api: Client, newKey: () => string): Writer {
  const unanswered = new Map<string, string>();
  return async (endpoint, request) => {
    const fingerprint = JSON.stringify([endpoint.path, request]);
    const idempotencyKey = unanswered.get(fingerprint) ?? newKey();
    unanswered.delete(fingerprint);
    try {
      return await (api as LooseClient)(endpoint, { ...request, idempotencyKey });
    } catch (error) {
      // Two different files have the same fingerprint, so uploads keep no key.
      if (error instanceof ApiError && error.transient && !endpoint.multipart)
        unanswered.set(fingerprint, idempotencyKey);
      throw error;
    }
  };
}
