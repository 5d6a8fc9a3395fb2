import { listBinders } from '@tcscan/contracts/binders';
import type { Lot } from '@tcscan/contracts/lots';
import { useEffect } from 'react';
import { useBinders } from '@/features/collection/useCollection';
import { LIST, type Destination } from '@/features/scanned';
import { useRunSettings, type Place } from '@/features/scanner/run-settings';
import { useLot } from '@/features/vendor/lots/lot-queue';
import { useApiQuery } from '@/lib/api';

/** Turns the setting off once its lot has been offered or decided, or its binder deleted. */
function useLapse(place: Place | null, binders: Place[]): void {
  const to = place?.destination;
  const { lot } = useLot(to?.kind === 'lot' ? to.id : null);
  const bindersKnown = useApiQuery(listBinders).isSuccess;
  const lapsed =
    to?.kind === 'lot'
      ? lot && lot.status !== 'open'
      : to?.id && bindersKnown && !binders.some(({ destination }) => destination.id === to.id);
  useEffect(() => {
    if (lapsed) useRunSettings.setState({ place: null });
  }, [lapsed]);
}

/** Where a run's cards can go, and where they do. */
export function usePlaces(lot: Lot | undefined): { places: Place[]; destination: Destination } {
  const chosen = useRunSettings((settings) => settings.place);
  const binders = useBinders().map(({ id, name }): Place => ({
    destination: { kind: 'binder', id },
    name,
  }));
  useLapse(chosen, binders);
  const lots: Place[] = lot
    ? [
        {
          destination: { kind: 'lot', id: lot.id, inList: true },
          name: `Lot: ${lot.customerLabel}`,
        },
      ]
    : [];
  return {
    places: [
      ...lots,
      { destination: { kind: 'binder', id: null }, name: 'Collection' },
      ...binders,
    ],
    destination: chosen?.destination ?? LIST,
  };
}
