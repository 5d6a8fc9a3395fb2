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
import type { Endpoint, ReplyOf, RequestOf } from '@tcscan/contracts/endpoint';
import { createWriter, pagedOptions, readOptions, type ItemOf } from '@tcscan/contracts/queries';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { announceFailure } from '@/lib/failures';
import { api } from './client';
import { invalidate, queryClient } from './query-client';

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  options?: Omit<UseQueryOptions<ReplyOf<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ReplyOf<E>> {
  return useQuery({ ...readOptions(api, endpoint, request), ...options }, queryClient);
}

/** `data` holds the items of every page loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedOptions {
  enabled?: boolean | ((query: { state: { dataUpdatedAt: number } }) => boolean);
  staleTime?: number;
  refetchInterval?: number;
  /** Keep showing the last list while one with another filter loads. */
  keepPrevious?: boolean;
}

export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  { keepPrevious, ...options }: PagedOptions = {},
): PagedQuery<ItemOf<E>> {
  return useInfiniteQuery({
    ...pagedOptions(api, endpoint, request),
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
  const [write] = useState(() => createWriter(api, randomUUID));
  return useMutation<ReplyOf<E>, Error, RequestOf<E>>({
    mutationFn: (request) => write(endpoint, request),
    onSuccess(reply, request) {
      void invalidate(...invalidates);
      return onSuccess?.(reply, request);
    },
    onError(error) {
      // The write may have had its effect, and only the reply been lost.
      void invalidate(...invalidates);
      if (!quiet) announceFailure(error);
    },
  });
}
