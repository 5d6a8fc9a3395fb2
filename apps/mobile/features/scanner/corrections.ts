import type { ScannedCard } from '@/features/cards/scanned-card';
import { correction } from '@/features/scanned/history';

export function correctHistory({ scanId, chosen }: ScannedCard, before: string | undefined): void {
  if (scanId && chosen.card.id !== before) correction.add({ scanId, cardId: chosen.card.id });
}
