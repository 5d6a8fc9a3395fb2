import { z } from 'zod';
import { amountUpTo, currencySchema, fromCents, toCents, type Cents } from './money';

/**
 * A vendor's record keeps the currency that it was made in and that day's rate. Every amount on it
 * is in that currency, so its lines add up exactly and never move with the exchange rate.
 */
export const denominationSchema = z.object({
  currency: z.string(),
  /** Units of `currency` for one US dollar. */
  perDollar: z.number(),
});
export type Denomination = z.infer<typeof denominationSchema>;

export const DOLLARS: Denomination = { currency: 'USD', perDollar: 1 };

export const recordCurrencySchema = currencySchema.default(DOLLARS.currency);

/** High enough for a good card in dong or rupiah. */
export const bookAmountSchema = amountUpTo(1_000_000_000);

const WITHOUT_MINOR_UNIT = ['CLP', 'ISK', 'JPY', 'KRW', 'PYG', 'UGX', 'VND', 'XAF', 'XOF', 'XPF'];

/** The least that can be paid in a currency: nobody can hand over half a yen. */
export const smallestCoinOf = (currency: string): Cents =>
  WITHOUT_MINOR_UNIT.includes(currency) ? 100 : 1;

export function exchange(cents: Cents, from: Denomination, to: Denomination): Cents {
  if (from.currency === to.currency) return cents;
  const coin = smallestCoinOf(to.currency);
  return toCents((fromCents(cents / coin) / from.perDollar) * to.perDollar) * coin;
}

/** Decimal amounts added in cents. A missing one adds nothing. */
export const centsIn = (amounts: (number | null)[]): Cents =>
  amounts.reduce<Cents>((sum, amount) => sum + toCents(amount ?? 0), 0);
