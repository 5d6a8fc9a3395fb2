import { fromCents, toCents } from '@tcscan/contracts/money';
import { usdCentsOf, type TypedAmount } from '@tcscan/contracts/typed-amount';
import { customType } from 'drizzle-orm/pg-core';

interface StoredAmount {
  cents: number;
  currency: string;
  perDollar: number;
  /** For sums in SQL. */
  usdCents: number;
}

/** An amount that a user typed, with its currency and that day's rate. */
export const typedAmountColumn = customType<{
  data: TypedAmount;
  driverData: string | StoredAmount;
}>({
  dataType: () => 'jsonb',
  toDriver: (typed) =>
    JSON.stringify({
      cents: toCents(typed.amount),
      currency: typed.currency,
      perDollar: typed.perDollar,
      usdCents: usdCentsOf(typed),
    } satisfies StoredAmount),
  fromDriver(stored) {
    const { cents, currency, perDollar } = stored as StoredAmount;
    return { amount: fromCents(cents), currency, perDollar };
  },
});
