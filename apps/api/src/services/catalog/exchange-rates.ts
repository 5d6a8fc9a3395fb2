import type { ExchangeRates } from '@tcscan/contracts/rates';
import { eq, max } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { exchangeRates } from '../../db/schema';

/** The newest day's rates only, so that a retired currency is not converted at its last rate. */
export async function newestRates(db: Database): Promise<ExchangeRates> {
  const newestDay = db.select({ date: max(exchangeRates.date) }).from(exchangeRates);
  const rows = await db.select().from(exchangeRates).where(eq(exchangeRates.date, newestDay));
  return {
    date: rows[0]?.date ?? null,
    perDollar: { ...Object.fromEntries(rows.map((row) => [row.currency, row.perDollar])), USD: 1 },
  };
}
