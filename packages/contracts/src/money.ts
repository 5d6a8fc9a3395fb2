import { z } from 'zod';

/** Money is whole cents inside the product, and decimal only in requests and replies. */
export type Cents = number;

export const MAX_AMOUNT = 10_000_000;

export function toCents(amount: number): Cents {
  // 1.005 * 100 is 100.49999999999999; fifteen digits restore the decimal that was meant.
  return Math.sign(amount) * Math.round(Number((Math.abs(amount) * 100).toPrecision(15))) || 0;
}

export function fromCents(cents: Cents): number;
export function fromCents(cents: Cents | null): number | null;
export function fromCents(cents: Cents | null): number | null {
  return cents === null ? null : cents / 100;
}

/** Rounds half up: $1.15 at 50% is $0.58. */
export function percentOf(cents: Cents, percent: number): Cents {
  return Math.floor((cents * toCents(percent) + 5000) / 10_000);
}

export const amountUpTo = (most: number): z.ZodNumber =>
  z
    .number({ error: 'Enter an amount.' })
    .min(0, 'The amount cannot be negative.')
    .max(most, 'That amount is too large.')
    .refine((amount) => fromCents(toCents(amount)) === amount, 'Use at most two decimals.');

export const amountSchema = amountUpTo(MAX_AMOUNT);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code.');

export const percentSchema = z
  .number({ error: 'Enter a percentage from 0 to 100.' })
  .min(0, 'Enter a percentage from 0 to 100.')
  .max(100, 'Enter a percentage from 0 to 100.');
