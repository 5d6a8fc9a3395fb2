import { getMe } from '@tcscan/contracts/account';
import { getCard } from '@tcscan/contracts/catalog';
import { getCardPrices } from '@tcscan/contracts/prices';
import { listScans } from '@tcscan/contracts/scan';
import { countTickets, listTickets, markTicketRead, type Ticket } from '@tcscan/contracts/tickets';
import { useEffect } from 'react';
import { useTabBadge } from '@/components/shell/tabs';
import { api, invalidate, useApiQuery } from '@/lib/api';
import { useUnsentWork } from '@/lib/session/unsent-work';
import { useDrafts } from './drafts';
// Defines the writes that an earlier run may have left waiting.
import './support-outbox';

const BADGE_POLL_MS = 15_000;
/** While a support screen is in front. */
export const OPEN_POLL_MS = 3000;

export const useUnreadTickets = (): number => useApiQuery(countTickets).data?.unread ?? 0;

/** Keeps the badge on More true. Mounted once. */
export function useSupportSync(): void {
  const counts = useApiQuery(countTickets, {}, { refetchInterval: BADGE_POLL_MS, staleTime: 0 });
  const unread = counts.data?.unread ?? 0;
  useTabBadge('more', unread);
  useEffect(() => void invalidate(listTickets), [unread]);

  const drafts = useDrafts((state) => Object.keys(state.drafts).length);
  useUnsentWork(drafts > 0 ? 'A message to support has not been sent.' : null);
}

/** Marks the replies on screen as read. After a failure, the next poll tries again. */
export function useMarkRead(shown: Ticket | undefined, polledAt: number): void {
  useEffect(() => {
    if (!shown?.unread) return;
    const replies = shown.messages.filter(({ from }) => from === 'agent').length;
    api(markTicketRead, { params: { id: shown.id }, body: { replies } }).then(
      // A reply often comes with a corrected scan, a new price or a new tier.
      () => invalidate(listTickets, countTickets, listScans, getCard, getCardPrices, getMe),
      () => undefined,
    );
  }, [shown, polledAt]);
}
