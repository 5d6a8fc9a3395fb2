import type { Totals } from '@tcscan/contracts/valuation';
import { joinFacts } from '@/features/cards/describe';
import { countOf } from '@/lib/format';

/** Null when there are cards and none has a price: their value is unknown, not 0. */
export const knownValueOf = (totals: Totals): number | null =>
  totals.cardCount > 0 && totals.unpricedCount === totals.cardCount ? null : totals.totalValue;

/** "12 cards · 2 unpriced, left out · 1 estimated" */
export function describeCounts(totals: Totals): string {
  const { cardCount, unpricedCount, estimatedCount } = totals;
  return joinFacts(
    countOf(cardCount, 'card'),
    unpricedCount > 0 && `${unpricedCount.toLocaleString()} unpriced, left out`,
    estimatedCount > 0 && `${estimatedCount.toLocaleString()} estimated`,
  );
}
