import { z } from 'zod';
import { centsIn, smallestCoinOf, type Denomination } from './books';
import { fromCents, percentOf, toCents } from './money';
import { valueOf, type Pricing, type ValuedCopy } from './valuation';

// The arithmetic of a buy lot, for the app and the server alike.

export interface Terms extends Denomination {
  buyPct: number;
  /** A condition without a price takes its estimate instead of the Near Mint price. */
  useEstimates?: boolean;
}

export const quoteSchema = z.object({
  /** Null when the card has no price. */
  marketValue: z.number().nullable(),
  /** The value is that of another condition, language or variant. */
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
  line: Pricing & ValuedCopy & { offerOverride: number | null },
  terms: Terms,
): Quote {
  const pricing = terms.useEstimates ? line : { prices: line.prices, slabValue: line.slabValue };
  const { market: marketValue, estimated } = valueOf(pricing, line, terms);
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
