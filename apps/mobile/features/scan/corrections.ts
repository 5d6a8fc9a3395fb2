import { ApiError } from '@tcscan/contracts/client';
import { correctScan, listScans } from '@tcscan/contracts/scan';
import { useEffect } from 'react';
import { api, invalidate } from '@/lib/api';
import { useOnline } from '@/lib/online';
import { createAccountStore } from '@/lib/session/account-store';
import type { ScannedCard } from './scanned-card';

const RETRY_MS = 15_000;

/** The card that each scan really shows, until the server has been told. */
const useCorrections = createAccountStore<{ unsent: Record<string, string> }>(
  { name: 'scan-corrections', version: 1 },
  () => ({ unsent: {} }),
);

export function correctHistory({ scanId, chosen }: ScannedCard, before: string | undefined): void {
  if (scanId && chosen.card.id !== before)
    useCorrections.setState(({ unsent }) => ({ unsent: { ...unsent, [scanId]: chosen.card.id } }));
}

let sending = false;

// One at a time, so that the last choice is also the last to arrive.
async function sendCorrections(): Promise<void> {
  const [next] = Object.entries(useCorrections.getState().unsent);
  if (sending || !next) return;
  const [id, cardId] = next;
  sending = true;
  const finished = await api(correctScan, { params: { id }, body: { cardId } }).then(
    () => true,
    // A scan that has since been cleared needs no correction.
    (error: unknown) => error instanceof ApiError && error.code === 'not_found',
  );
  sending = false;
  if (!finished) return;
  void invalidate(listScans);
  useCorrections.setState(({ unsent }) => ({
    unsent: Object.fromEntries(
      Object.entries(unsent).filter(([scan, card]) => scan !== id || card !== cardId),
    ),
  }));
}

export function useCorrectionSync(): void {
  const unsent = useCorrections((state) => state.unsent);
  const online = useOnline();
  useEffect(() => {
    if (!online || Object.keys(unsent).length === 0) return;
    void sendCorrections();
    const timer = setInterval(sendCorrections, RETRY_MS);
    return () => clearInterval(timer);
  }, [unsent, online]);
}
