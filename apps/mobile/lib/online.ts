import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';

// Only the link counts: a server on the shop's own network needs no internet.
onlineManager.setEventListener((setOnline) => {
  const apply = (state: NetworkState): void => setOnline(state.isConnected !== false);
  void getNetworkStateAsync().then(apply);
  const subscription = addNetworkStateListener(apply);
  return () => subscription.remove();
});

export const isOnline = (): boolean => onlineManager.isOnline();

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
