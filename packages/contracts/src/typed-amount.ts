import { z } from 'zod';
import { amountSchema, currencySchema, fromCents, MAX_AMOUNT, toCents, type Cents } from './money';

/** An amount that a user typed. It keeps its currency and that day's rate, so it never drifts. */
export const typedAmountSchema = z.object({
  amount: z.number(),
  currency: currencySchema,
  /** Units of `currency` for one US dollar, as the app showed prices when the amount was typed. */
  perDollar: z.number().positive().max(10_000_000),
});
export type TypedAmount = z.infer<typeof typedAmountSchema>;

/** What the amount counts for in totals, for good. */
export function usdCentsOf({ amount, perDollar }: TypedAmount): Cents {
  return toCents(amount / perDollar);
}

export function dollarsOf(typed: TypedAmount): number;
export function dollarsOf(typed: TypedAmount | null): number | null;
export function dollarsOf(typed: TypedAmount | null): number | null {
  return typed && fromCents(usdCentsOf(typed));
}

export const inDollars = (amount: number): TypedAmount => ({
  amount,
  currency: 'USD',
  perDollar: 1,
});

function faultOf(typed: TypedAmount): string | undefined {
  if (typed.currency === 'USD' && typed.perDollar !== 1) return 'The rate of US dollars is 1.';
  // The limit is in dollars: ten million dong would not buy a good card.
  if (typed.amount / typed.perDollar > MAX_AMOUNT) return 'That amount is too large.';
  return amountSchema.safeParse(typed.amount).error?.issues.find(({ code }) => code !== 'too_big')
    ?.message;
}

/** For requests: a typed amount, or a bare number of US dollars. Faults land on the field itself. */
export const amountInputSchema = z
  .union([z.number(), typedAmountSchema], { error: 'Enter an amount.' })
  .transform((given) => (typeof given === 'number' ? inDollars(given) : given))
  .superRefine((typed, context) => {
    const message = faultOf(typed);
    if (message) context.addIssue({ code: 'custom', message });
  });
