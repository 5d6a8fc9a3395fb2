import { z } from 'zod';
import { DOLLARS, exchange, type Denomination } from './books';
import type { Condition, MarketPrice } from './cards';
import type { Copy } from './copy';
import { dateSchema } from './endpoint';
import { fromCents, toCents } from './money';

/** The median of the last five sales at a slab's company and grade, with their dates, newest first. */
export const slabValueSchema = z.object({ median: z.number(), soldOn: z.array(dateSchema) });
export type SlabValue = z.infer<typeof slabValueSchema>;

/** What is known of a card's worth, in US dollars. */
export interface Pricing {
  prices: MarketPrice[];
  /** For conditions without a price. Without one, the Near Mint price stands in. */
  estimates?: MarketPrice[];
  /** For the slab of the copy that is being valued. */
  slabValue?: SlabValue | null;
}

/** Any part of a copy. A collection's slab has a null condition. */
export type ValuedCopy = Partial<Omit<Copy, 'condition'>> & { condition?: Condition | null };

export interface Valuation {
  /** Of one copy. Null when it is unpriced, as a slab without sales is. */
  market: number | null;
  /** Which figure `market` is. */
  source: 'price' | 'estimate' | 'near-mint' | 'sales' | null;
  /** The figure is that of another language or variant. */
  standIn: boolean;
  /** The figure is a stand-in, or not that of the copy's own condition. */
  estimated: boolean;
}

const marketAt = (prices: MarketPrice[] = [], condition: Condition): number | null =>
  prices.find((price) => price.condition === condition)?.market ?? null;

function figuresFor(pricing: Pricing, copy: ValuedCopy): [Valuation['source'], number | null][] {
  if (copy.slab) return [['sales', pricing.slabValue?.median ?? null]];
  const condition = copy.condition ?? 'NM';
  return [
    ['price', marketAt(pricing.prices, condition)],
    ['estimate', marketAt(pricing.estimates, condition)],
    ['near-mint', marketAt(pricing.prices, 'NM')],
  ];
}

/** What one copy counts for, wherever it is shown or added up. In dollars, unless `money` is given. */
export function valueOf(
  pricing: Pricing,
  copy: ValuedCopy = {},
  money: Denomination = DOLLARS,
): Valuation {
  const [source, dollars] = figuresFor(pricing, copy).find(([, figure]) => figure !== null) ?? [];
  if (!source || dollars == null)
    return { market: null, source: null, standIn: false, estimated: false };
  const standIn = Boolean(copy.language ?? copy.unlistedVariant);
  return {
    market: convert(dollars, money),
    source,
    standIn,
    estimated: standIn || source === 'estimate' || source === 'near-mint',
  };
}

/** Dollars in another currency, rounded to its smallest coin. */
export const convert = (dollars: number, money: Denomination): number =>
  fromCents(exchange(toCents(dollars), DOLLARS, money));

/** The counts are of copies, not lines. */
export const totalsSchema = z.object({
  totalValue: z.number(),
  cardCount: z.number(),
  /** Left out of the total. */
  unpricedCount: z.number(),
  estimatedCount: z.number(),
});
export type Totals = z.infer<typeof totalsSchema>;

export type ValuedLine = Pick<Valuation, 'market' | 'estimated'> & { quantity?: number };

/** Adds lines that are rounded already, so that those on a screen add up to its total. */
export function totalOf(lines: Iterable<ValuedLine>): Totals {
  const totals = { totalValue: 0, cardCount: 0, unpricedCount: 0, estimatedCount: 0 };
  for (const { market, estimated, quantity = 1 } of lines) {
    totals.cardCount += quantity;
    if (market === null) totals.unpricedCount += quantity;
    else totals.totalValue += toCents(market) * quantity;
    if (estimated) totals.estimatedCount += quantity;
  }
  return { ...totals, totalValue: fromCents(totals.totalValue) };
}

/** Null when there are cards and none has a price: their value is unknown, not 0. */
export const knownValueOf = ({ totalValue, cardCount, unpricedCount }: Totals): number | null =>
  cardCount > 0 && unpricedCount === cardCount ? null : totalValue;
