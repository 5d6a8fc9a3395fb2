import { z } from 'zod';
import { centsIn, DOLLARS, exchange, smallestCoinOf, type Denomination } from './books';
import { valueAt, type Condition, type MarketPrice } from './cards';
import { fromCents, percentOf, toCents } from './money';

// The arithmetic of a buy lot, for the app and the server alike.

export interface Terms extends Denomination {
  buyPct: number;
}

export const quoteSchema = z.object({
  /** Null when the card has no price. */
  marketValue: z.number().nullable(),
  /** The condition has no price, so the Near Mint price stands in. */
  estimated: z.boolean(),
  /** Null when there is neither a price nor an override. */
  offer: z.number().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

export function offerFor(
  marketValue: number | null,
  offerOverride: number | null,
  { buyPct, currency }: Terms,
): number | null {
  if (offerOverride !== null || marketValue === null) return offerOverride;
  const coin = smallestCoinOf(currency);
  return fromCents(percentOf(toCents(marketValue) / coin, buyPct) * coin);
}

/** A card at today's prices. */
export function quote(
  line: { prices: MarketPrice[]; condition: Condition; offerOverride: number | null },
  terms: Terms,
): Quote {
  const { market, estimated } = valueAt(line.prices, line.condition);
  const marketValue = market === null ? null : fromCents(exchange(toCents(market), DOLLARS, terms));
  return { marketValue, estimated, offer: offerFor(marketValue, line.offerOverride, terms) };
}

export const lotTotalsSchema = z.object({
  market: z.number(),
  offer: z.number(),
  margin: z.number(),
  /** To one decimal. Null without any market value. */
  marginPct: z.number().nullable(),
  itemCount: z.number(),
  /** Left out of `market`. */
  unpricedCount: z.number(),
  estimatedCount: z.number(),
});
export type LotTotals = z.infer<typeof lotTotalsSchema>;

export function totalsOf(lines: Quote[]): LotTotals {
  const market = centsIn(lines.map((line) => line.marketValue));
  const offer = centsIn(lines.map((line) => line.offer));
  return {
    market: fromCents(market),
    offer: fromCents(offer),
    margin: fromCents(market - offer),
    marginPct: market > 0 ? Math.round(((market - offer) * 1000) / market) / 10 : null,
    itemCount: lines.length,
    unpricedCount: lines.filter((line) => line.marketValue === null).length,
    estimatedCount: lines.filter((line) => line.estimated).length,
  };
}
