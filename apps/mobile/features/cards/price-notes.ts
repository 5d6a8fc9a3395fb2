import { CONDITION_NAMES, valueAt, type Condition, type PricePoint } from '@tcscan/contracts/cards';
import { millisecondsInDay } from 'date-fns/constants';
import { formatAgo } from '@/lib/format';
import type { Money } from '@/lib/money';

const STALE_AFTER_DAYS = 7;

/** Says why there is no price, when there is none. */
export function missingPriceNote(
  prices: PricePoint[],
  condition: Condition,
  money: Money,
): string | null {
  const { market, estimated } = valueAt(prices, condition);
  if (estimated)
    return `No ${CONDITION_NAMES[condition]} price. Near Mint is ${money.format(market)}.`;
  return market === null ? 'No market price for this card yet.' : null;
}

/** A date in small print is easily missed, and a stopped feed must not be. */
export function stalePriceNote(price: PricePoint | undefined): string | null {
  if (price?.source === 'support') return null;
  return price?.date && Date.now() - Date.parse(price.date) > STALE_AFTER_DAYS * millisecondsInDay
    ? `This price was last updated ${formatAgo(price.date)}.`
    : null;
}
