import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { countOf } from '@/lib/format';
import { onAccountOpened } from '@/lib/session/account-store';
import { useUnsentWork } from '@/lib/session/unsent-work';
import { isInCollection, pullEntries } from './collecting';
import { pullCorrections } from './history';
import { carryOverList } from './release-list';
import { pullPrices } from './reprice';
import { completePrices } from './revise';
import { allScanned, useHasDealCards, useScanList } from './store';
import { sweepPhotos } from './stored-photos';

const CORRECTIONS_POLL_MS = 15_000;

onAccountOpened(() => {
  carryOverList();
  sweepPhotos();
});

async function pullAll(): Promise<null> {
  await Promise.all([pullCorrections(), pullEntries()]);
  await pullPrices();
  for (const { key, removed } of allScanned()) if (!removed) await completePrices(key);
  return null;
}

/** Takes in what imports, agents and other devices have changed. Without a connection it does nothing. */
export const refreshScanned = (): Promise<unknown> => pullAll().catch(() => null);

/** Mounted once. */
export function useScannedUpkeep(): void {
  useQuery({ queryKey: ['scanned'], queryFn: pullAll, staleTime: millisecondsInMinute });
  useQuery({
    queryKey: ['scanned', 'corrections'],
    queryFn: () => pullCorrections().then(() => null),
    initialData: null,
    refetchInterval: CORRECTIONS_POLL_MS,
  });
  useQuery({
    queryKey: ['scanned', 'prices'],
    queryFn: () => pullPrices().then(() => null),
    initialData: null,
    refetchInterval: millisecondsInMinute,
  });
  useUnsentWork(useHasDealCards() ? 'A deal has not been recorded.' : null);
  const count = useScanList().filter((record) => !isInCollection(record)).length;
  useUnsentWork(
    count > 0 ? `Your list of ${countOf(count, 'scanned card')} is only on this device.` : null,
  );
}
