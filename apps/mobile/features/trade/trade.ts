import { getCard, toPriced } from '@tcscan/contracts/catalog';
import { millisecondsInHour } from 'date-fns/constants';
import {
  refreshScanned,
  scannedFor,
  scannedOf,
  updateRecords,
  type Destination,
} from '@/features/scanned';
import { backgroundApi } from '@/lib/api/client';

export const SIDE_NAMES = { give: 'You give', get: 'You get' } as const;
export type Side = keyof typeof SIDE_NAMES;
export const SIDES: Side[] = ['give', 'get'];

export const tradeSide = (side: Side): Destination => ({ kind: 'trade', side });

/** A trade stays on the device until it is cleared, and must not be judged on another day's prices. */
export async function repriceTrade(): Promise<null> {
  const old = SIDES.flatMap((side) => scannedFor(tradeSide(side))).filter(
    ({ scannedAt }) => Date.now() - scannedAt > millisecondsInHour,
  );
  for (const { key, chosen } of old) {
    if (!chosen) continue;
    const { variants, ...card } = await backgroundApi(getCard, { params: { id: chosen.card.id } });
    if (scannedOf(key)?.chosen?.card.id === chosen.card.id)
      updateRecords([key], { chosen: toPriced(card), variants: variants.map(toPriced) });
  }
  // This loads the slabs' values again.
  if (old.length > 0) await refreshScanned();
  return null;
}
