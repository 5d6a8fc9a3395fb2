import type { Card, PricePoint, PriceSource } from '@tcscan/contracts/cards';
import { FRESH_DAYS } from '@tcscan/contracts/prices';
import { millisecondsInDay } from 'date-fns/constants';
import { formatAgo, formatDate, formatDateTime } from '@/lib/format';
import { joinFacts, priceDateOf } from './describe';

/** The feed refreshes each evening, so yesterday's price is the current one until late today. */
const CURRENT_DAYS = 2;

const SOURCE_NAMES: Record<Exclude<PriceSource, 'support'>, string> = {
  feed: "From the marketplace's daily prices",
  seller: "From a marketplace seller's price list",
  own: "From this service's own price list",
};

const daysSince = (date: string, moment = Date.now()): number =>
  (moment - Date.parse(date)) / millisecondsInDay;

export const isOld = (date: string | null | undefined): date is string =>
  !!date && daysSince(date) > FRESH_DAYS;

/** A date in small print is easily missed, and a stopped feed must not be. */
export function stalePriceNote(price: PricePoint | undefined): string | null {
  return price && price.source !== 'support' && isOld(price.date)
    ? `This price was last updated ${formatAgo(price.date)}.`
    : null;
}

/** "From the marketplace's daily prices · 3 Feb 2026" */
export function priceOriginOf({ sample }: Card, price: PricePoint): string {
  const { source, date } = price;
  if (source === 'support') return joinFacts('Set by support', date && formatDate(date));
  return joinFacts(
    sample ? 'A made-up sample price' : source && SOURCE_NAMES[source],
    priceDateOf(price),
  );
}

/** The time of a saved copy dates its prices only if they were current then. Null otherwise. */
export function savedPricesAsOf(prices: PricePoint[], loadedAt: number): string | null {
  const current = prices.every(
    ({ date, source }) =>
      source === 'support' || (date && daysSince(date, loadedAt) <= CURRENT_DAYS),
  );
  return current ? `Prices as of ${formatDateTime(loadedAt)}` : null;
}
