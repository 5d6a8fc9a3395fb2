import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError } from '@tcscan/contracts/client';
import type { Endpoint, Page, ReplyOf, RequestOf } from '@tcscan/contracts/endpoint';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { showError } from '@/components/ui/toast';
import { api } from './client';
import { invalidate, keyOf } from './query-client';

// The hooks' own signatures check each request; TypeScript cannot follow it through a generic.
const call = api as <Reply>(endpoint: Endpoint, options: object) => Promise<Reply>;

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  options?: Omit<UseQueryOptions<ReplyOf<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ReplyOf<E>> {
  return useQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: ({ signal }) => call<ReplyOf<E>>(endpoint, { ...request, signal }),
    ...options,
  });
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** `data` holds the items of every page loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  /** Keep showing the last list while one with another filter loads. */
  keepPrevious?: boolean;
}

const itemsOf = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap((page) => page.items);

export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  { keepPrevious, ...options }: PagedOptions = {},
): PagedQuery<ItemOf<E>> {
  const { query } = (request ?? {}) as { query?: object };
  return useInfiniteQuery({
    queryKey: [...keyOf(endpoint, request), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      call<Page<ItemOf<E>>>(endpoint, { ...request, query: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<ItemOf<E>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

interface MutationOptions<E extends Endpoint> {
  /** The reads that this write changes. */
  invalidates?: Endpoint[];
  onSuccess?: (reply: ReplyOf<E>, request: RequestOf<E>) => unknown;
  /** The caller shows failures itself, as a form does. Otherwise a toast shows them. */
  quiet?: boolean;
}

/** A write. Sending the same request again after a lost reply has its effect once. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, quiet }: MutationOptions<E> = {},
): UseMutationResult<ReplyOf<E>, Error, RequestOf<E>> {
  const unanswered = useRef(new Map<string, string>());
  return useMutation<ReplyOf<E>, Error, RequestOf<E>>({
    async mutationFn(request: RequestOf<E>) {
      const fingerprint = JSON.stringify(request);
      const idempotencyKey = unanswered.current.get(fingerprint) ?? randomUUID();
      unanswered.current.delete(fingerprint);
      try {
        return await call<ReplyOf<E>>(endpoint, { ...request, idempotencyKey });
      } catch (error) {
        // Two different files have the same fingerprint, so uploads keep no key.
        if (error instanceof ApiError && error.transient && !endpoint.multipart)
          unanswered.current.set(fingerprint, idempotencyKey);
        throw error;
      }
    },
    onSuccess(reply, request) {
      void invalidate(...invalidates);
      return onSuccess?.(reply, request);
    },
    onError: quiet ? undefined : showError,
  });
}
