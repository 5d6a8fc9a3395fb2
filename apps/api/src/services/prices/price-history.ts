import { CONDITIONS, type PricePoint } from '@tcscan/contracts/cards';
import { fromCents } from '@tcscan/contracts/money';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { priceMonths } from '../../db/schema';

export type DatedPrice = PricePoint & { date: string };

/** A card's imported prices, oldest first. */
export async function priceHistory(
  db: Database,
  cardId: string,
  since?: string,
): Promise<DatedPrice[]> {
  const months = await db
    .select()
    .from(priceMonths)
    .where(
      and(
        eq(priceMonths.cardId, cardId),
        since ? gte(priceMonths.month, `${since.slice(0, 8)}01`) : undefined,
      ),
    );
  const points = months.flatMap(({ condition, month, market, low }) =>
    Array.from({ length: Math.max(market.length, low.length) }, (_, day) => ({
      cardId,
      condition,
      market: fromCents(market[day] ?? null),
      low: fromCents(low[day] ?? null),
      date: month.slice(0, 8) + String(day + 1).padStart(2, '0'),
    })),
  );
  const order = ({ date, condition }: DatedPrice): string => date + CONDITIONS.indexOf(condition);
  return points
    .filter(({ market, low, date }) => (market ?? low) !== null && date >= (since ?? ''))
    .sort((a, b) => (order(a) < order(b) ? -1 : 1));
}
