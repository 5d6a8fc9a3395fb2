import { getMe } from '@tcscan/contracts/account';
import { useEffect } from 'react';
import { useCollectionOnDevice } from '@/features/collection/useCollection';
// Posts and comments that were left waiting go out without a visit to their tab.
import '@/features/community/writes';
import { useScannedUpkeep } from '@/features/scanned';
import { useSupportSync } from '@/features/support/unread';
// These define writes, which an earlier run may have left waiting.
import '@/features/vendor/deals/drafts';
import '@/features/vendor/new-records';
import '@/features/wishlist/useWishlistActions';
import { queryClient, useApiQuery } from '@/lib/api';
import { useRatesRefresh } from '@/lib/money';
import { setUser, useSession } from '@/lib/session/session';

/** A plan that an agent sets, or the account's deletion, shows this soon. */
const ACCOUNT_POLL_MS = 10_000;

function useUserRefresh(): void {
  const { data } = useApiQuery(getMe, {}, { refetchInterval: ACCOUNT_POLL_MS, staleTime: 0 });
  useEffect(() => {
    if (!data) return;
    const otherPlan = data.tier !== useSession.getState().user?.tier;
    setUser(data);
    // What a reply holds depends on the plan. Screens that it no longer allows go first.
    if (otherPlan) setTimeout(() => void queryClient.invalidateQueries());
  }, [data]);
}

/** Whatever runs for as long as someone is signed in, on whichever screen. */
export function BackgroundWork(): null {
  useUserRefresh();
  useRatesRefresh();
  useCollectionOnDevice();
  useScannedUpkeep();
  useSupportSync();
  return null;
}
