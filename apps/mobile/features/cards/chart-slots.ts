import { millisecondsInDay } from 'date-fns/constants';

export interface ChartPoint {
  /** YYYY-MM-DD */
  date: string;
  /** US dollars */
  value: number;
}

/**
 * Spreads points, oldest first, over evenly spaced slots, so that a gap in time stays a gap. There is
 * a slot a day for at least `days` days. Past `most` slots, each covers several days and shows its last.
 */
export function toSlots(points: ChartPoint[], days: number, most: number): (ChartPoint | null)[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  const ageOf = ({ date }: ChartPoint): number =>
    (Date.parse(last.date) - Date.parse(date)) / millisecondsInDay;
  const span = Math.max(days, ageOf(first) + 1);
  const daysPerSlot = Math.ceil(span / most);
  const slots = Array<ChartPoint | null>(Math.ceil(span / daysPerSlot)).fill(null);
  for (const point of points)
    slots[slots.length - 1 - Math.floor(ageOf(point) / daysPerSlot)] = point;
  return slots;
}
