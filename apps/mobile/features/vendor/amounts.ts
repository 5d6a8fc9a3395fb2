import { smallestCoinOf, type Denomination } from '@tcscan/contracts/books';
import { NO_PRICE } from '@/lib/money';

const formatters = new Map<string, Intl.NumberFormat>();

/** An amount in its record's own currency. No digit is rounded away, so lines add up as shown. */
export function formatBooked(
  amount: number | null,
  { currency }: Pick<Denomination, 'currency'>,
): string {
  if (amount === null) return NO_PRICE;
  let formatter = formatters.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: smallestCoinOf(currency) === 1 ? 2 : 0,
      maximumFractionDigits: 2,
    });
    formatters.set(currency, formatter);
  }
  return formatter.format(amount);
}

/** 0.9090909090909091 is "0.90909". */
export const formatRate = (perDollar: number): string =>
  perDollar.toLocaleString(undefined, { maximumSignificantDigits: 5 });
