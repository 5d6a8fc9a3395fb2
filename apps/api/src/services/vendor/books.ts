import type { Denomination } from '@tcscan/contracts/books';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { invalidField } from '../../errors';
import { newestRates } from '../catalog/exchange-rates';

/**
 * Makes one vendor's writes take turns until the caller's transaction ends. What a write has read
 * after this (stock, a lot's status, a show's) therefore still holds when it commits.
 */
export async function lockVendorRecords(db: Database, userId: string): Promise<void> {
  await db.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${`books ${userId}`}))`);
}

export async function denominationToday(db: Database, currency: string): Promise<Denomination> {
  const perDollar = (await newestRates(db)).perDollar[currency];
  if (!perDollar) throw invalidField('currency', `There is no exchange rate for ${currency}.`);
  return { currency, perDollar };
}
