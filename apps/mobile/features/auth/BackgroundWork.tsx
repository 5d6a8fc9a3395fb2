import { getMe } from '@tcscan/contracts/account';
import { useEffect } from 'react';
import { useCollectionSync } from '@/features/collection/useCollection';
import { useCorrectionSync } from '@/features/scanner/corrections';
import { useScanListWarning } from '@/features/scan/list/scan-list';
import { useSupportSync } from '@/features/support/unread';
import { useLotSync } from '@/features/vendor/lots/lot-queue';
import { useApiQuery } from '@/lib/api';
import { useRatesRefresh } from '@/lib/money';
import { setUser } from '@/lib/session/session';

function useUserRefresh(): void {
  const { data } = useApiQuery(getMe);
  useEffect(() => {
    if (data) setUser(data);
  }, [data]);
}

/** Whatever runs for as long as someone is signed in, on whichever screen. */
export function BackgroundWork(): null {
  useUserRefresh();
  useRatesRefresh();
  useCollectionSync();
  useCorrectionSync();
  useScanListWarning();
  useSupportSync();
  useLotSync();
  return null;
}
