import type { LotStatus } from '@tcscan/contracts/lots';
import type { LotTotals } from '@tcscan/contracts/offer';
import { joinFacts } from '@/features/cards/describe';
import { countOf } from '@/lib/format';

export const STATUS_NAMES: Record<LotStatus, string> = {
  open: 'Open',
  offered: 'Offered',
  accepted: 'Accepted',
  declined: 'Declined',
};

/** "12 cards · 1 unpriced · 2 estimated" */
export const contentsOf = ({ itemCount, unpricedCount, estimatedCount }: LotTotals): string =>
  joinFacts(
    countOf(itemCount, 'card'),
    unpricedCount > 0 && `${unpricedCount} unpriced`,
    estimatedCount > 0 && `${estimatedCount} estimated`,
  );
