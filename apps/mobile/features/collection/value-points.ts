import type { PortfolioSnapshot } from '@tcscan/contracts/collection';
import { format } from 'date-fns/format';
import type { ChartPoint } from '@/features/cards/chart-slots';

/**
 * Oldest first, ending on the device's own day with the live value. Snapshots are dated in UTC,
 * where an American evening is tomorrow already.
 */
export function valuePoints(
  snapshots: PortfolioSnapshot[],
  dollarsNow: number | null,
): ChartPoint[] {
  const today = format(Date.now(), 'yyyy-MM-dd');
  const past = snapshots
    .filter(({ date }) => date < today)
    .map(({ date, totalValue }) => ({ date, value: totalValue }));
  return [...past.reverse(), ...(dollarsNow === null ? [] : [{ date: today, value: dollarsNow }])];
}
