import { focusManager, QueryClient } from '@tanstack/react-query';
import type { Endpoint } from '@tcscan/contracts/endpoint';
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
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}
