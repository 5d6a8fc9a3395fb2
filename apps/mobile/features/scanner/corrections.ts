import { ApiError } from '@tcscan/contracts/client';
import { correctScan, listScans } from '@tcscan/contracts/scan';
import { api, invalidate } from '@/lib/api';
import { createOutbox } from '@/lib/queue';
import type { ScannedCard } from '@/features/cards/scanned-card';

const corrections = createOutbox<{ scanId: string; cardId: string }>({
  name: 'scan-corrections',
  version: 1,
  async send({ scanId, cardId }, idempotencyKey) {
    try {
      await api(correctScan, { params: { id: scanId }, body: { cardId }, idempotencyKey });
      void invalidate(listScans);
    } catch (error) {
      // A scan that has since been cleared needs no correction.
      if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
    }
  },
});

export const useCorrectionSync = corrections.useDelivery;

/** Tells history which card a scan really shows, now or once there is a connection. */
export function correctHistory({ scanId, chosen }: ScannedCard, before: string | undefined): void {
  if (scanId && chosen.card.id !== before) corrections.add({ scanId, cardId: chosen.card.id });
}
