import type { Condition, PricePoint } from '@tcscan/contracts/cards';
import { millisecondsInDay } from 'date-fns/constants';
import type { ChartPoint } from '@/features/cards/chart-slots';

export type History = Partial<Record<Condition, ChartPoint[]>>;

/** Market prices by condition, over the `days` that end with the newest point. */
export function historyOf(points: PricePoint[], days = Infinity): History {
  const start = Date.parse(points.at(-1)?.date ?? '') - days * millisecondsInDay;
  const history: History = {};
  for (const { condition, date, market } of points) {
    if (date && market !== null && Date.parse(date) > start)
      (history[condition] ??= []).push({ date, value: market });
  }
  return history;
}
