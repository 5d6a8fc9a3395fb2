import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError, createClient } from '@tcscan/contracts/client';
import type { Endpoint, ReplyOf, RequestOf } from '@tcscan/contracts/endpoint';
import { createWriter, pagedOptions, readOptions, type ItemOf } from '@tcscan/contracts/queries';
import { useState } from 'react';
import { toast } from 'sonner';
import { useSession } from './session';

/** Everything on screen is read again this often, since colleagues and users keep changing it. */
const REFRESH_MS = 3000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      // A failed first load waits longer, or its error would keep giving way to a skeleton.
      refetchInterval: ({ state }) => (state.data === undefined ? 5 : 1) * REFRESH_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

const currentToken = (): string | null => useSession.getState().session?.token ?? null;

export const api = createClient({
  baseUrl: '',
  token: currentToken,
  onRefusal({ code, message }, token) {
    const ended = ['unauthenticated', 'account_deleted', 'forbidden'].includes(code);
    if (!ended || !token || token !== currentToken()) return;
    useSession.setState({ session: null, notice: message });
    queryClient.clear();
  },
});

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : 'Something went wrong. Try again.';

export function useRead<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  options?: { enabled?: boolean; refetchInterval?: number | false },
): UseQueryResult<ReplyOf<E>> {
  return useQuery({ ...readOptions(api, endpoint, request), ...options });
}

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

export function usePages<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
): Pages<ItemOf<E>> {
  return useInfiniteQuery({
    ...pagedOptions(api, endpoint, request),
    placeholderData: keepPreviousData,
  });
}

interface WriteOptions<E extends Endpoint> {
  onSuccess?: (reply: ReplyOf<E>, request: RequestOf<E>) => unknown;
  /** The caller shows failures itself. Otherwise a toast shows them. */
  quiet?: boolean;
}

// `randomUUID` is missing on plain HTTP, where an office's own server may well be.
export const newKey = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** A write, after which everything on screen is read again. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { onSuccess, quiet }: WriteOptions<E> = {},
): UseMutationResult<ReplyOf<E>, Error, RequestOf<E>> {
  const [write] = useState(() => createWriter(api, newKey));
  return useMutation<ReplyOf<E>, Error, RequestOf<E>>({
    mutationFn: (request) => write(endpoint, request),
    onSuccess,
    onError: quiet ? undefined : (error) => toast.error(messageOf(error)),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
