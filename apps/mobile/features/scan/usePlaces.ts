import type { Lot } from '@tcscan/contracts/lots';
import { useBinders } from '@/features/collection/useCollection';
import { LIST, type Destination } from '@/features/scanned';
import { useRunSettings, type Place } from '@/features/scanner/run-settings';

/** Where a run's cards can go, and where they do. */
export function usePlaces(lot: Lot | undefined): { places: Place[]; destination: Destination } {
  const chosen = useRunSettings((settings) => settings.place);
  const binders = useBinders().map(({ id, name }): Place => ({
    destination: { kind: 'binder', id },
    name,
  }));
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
