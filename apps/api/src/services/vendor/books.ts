import type { Denomination } from '@tcscan/contracts/books';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { deals, lots, shows } from '../../db/schema';
import { invalidField, Refusal } from '../../errors';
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

// A client may choose a record's id, so ids say nothing of order. A cursor is still the last id.
type Records = typeof deals | typeof lots | typeof shows;

export const newestFirst = (table: Records): SQL[] => [desc(table.createdAt), desc(table.id)];

export function olderThan(table: Records, cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  return sql`(${table.createdAt}, ${table.id}) <
    (SELECT last.created_at, last.id FROM ${table} last WHERE last.id = ${cursor})`;
}

export const alreadyRecorded = (noun: string): Refusal =>
  new Refusal('conflict', `That ${noun} has been recorded already.`);

/** The row of an insert that does nothing when its id is taken. */
export function inserted<Row>([row]: Row[], noun: string): Row {
  if (!row) throw alreadyRecorded(noun);
  return row;
}
