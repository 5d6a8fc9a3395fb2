import type { Totals } from '@tcscan/contracts/valuation';
import { joinFacts } from './describe';
import { countOf } from '@/lib/format';

/** "12 cards · 2 unpriced, left out · 1 estimated" */
export function describeCounts(totals: Totals): string {
  const { cardCount, unpricedCount, estimatedCount } = totals;
  return joinFacts(
    countOf(cardCount, 'card'),
    unpricedCount > 0 && `${unpricedCount.toLocaleString()} unpriced, left out`,
    estimatedCount > 0 && `${estimatedCount.toLocaleString()} estimated`,
  );
}
