import type { Condition, GradingCompany, PriceSource } from '@tcscan/contracts/cards';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { cardColumn, printingColumn } from './catalog';
import { cents, createdAtColumn, idColumn, moment } from './columns';

export type ImportedSource = Exclude<PriceSource, 'support'>;

/** Each run of `tcscan import` or of the sync. */
export const imports = pgTable('imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: text().$type<'import' | 'sync'>().notNull(),
  startedAt: createdAtColumn(),
});

/** The path or URL of each file that has brought prices or sales. */
export const sourceFiles = pgTable('source_files', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull().unique(),
});

/** Null for samples and for the oldest rows. Neither table loses rows, so no foreign key slows a day's prices. */
const originColumns = () => ({ importId: integer(), fileId: integer() });

/** The newest known price of each card and condition, in US cents. */
export const prices = pgTable(
  'prices',
  {
    cardId: cardColumn().notNull(),
    condition: text().$type<Condition>().notNull(),
    /** The price that counts everywhere. */
    market: integer().generatedAlwaysAs(sql`coalesce(pinned_market, imported_market)`),
    importedMarket: integer(),
    low: integer(),
    date: date(),
    importedOn: date().notNull(),
    source: text().$type<ImportedSource>().notNull().default('own'),
    ...originColumns(),
    /**
     * The market price 30 days before `date`, or up to six days earlier where that day has none.
     * Kept here so that trends need no history scan.
     */
    marketMonthAgo: integer(),
    /** A few cents on a bulk card is a huge percentage, so a mover costs, and moves by, a dollar or more. */
    mover: boolean().generatedAlwaysAs(
      sql`(condition = 'NM' AND pinned_market IS NULL AND imported_market >= 100 AND market_month_ago >= 100 AND abs(imported_market - market_month_ago) >= 100) IS TRUE`,
    ),
    /** A support agent's price, which imports leave alone. */
    pinnedMarket: integer(),
    pinnedOn: date(),
    pinnedUntil: moment(),
    pinReason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.cardId, table.condition] }),
    // No index holds a column that changes daily, so a new day rewrites each row within its page.
    index()
      .on(table.pinnedUntil)
      .where(sql`pinned_until IS NOT NULL`),
    index('prices_of_movers')
      .on(table.cardId)
      .where(sql`mover`),
  ],
);

/** History, a row a month: element n of each array is day n. A row a day would take ten times the disk. */
export const priceMonths = pgTable(
  'price_months',
  {
    /** No foreign key, whose check would double the time of a month's first day. `movePrices` follows a merge. */
    cardId: text().notNull(),
    condition: text().$type<Condition>().notNull(),
    month: date().notNull(),
    market: integer().array().$type<(number | null)[]>().notNull(),
    low: integer().array().$type<(number | null)[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cardId, table.condition, table.month] })],
);

export const gradedSales = pgTable(
  'graded_sales',
  {
    id: idColumn(),
    printingId: printingColumn(),
    /** Null when the source does not say which variant was sold. */
    variant: text(),
    company: text().$type<GradingCompany>().notNull(),
    grade: doublePrecision().notNull(),
    soldPrice: cents().notNull(),
    soldAt: date().notNull(),
    /** Equal when the same sale is imported again. */
    fingerprint: text(),
    ...originColumns(),
  },
  (table) => [
    index().on(table.printingId, table.company, table.grade, table.soldAt),
    unique().on(table.printingId, table.fingerprint),
  ],
);

/** Sales that an agent removed as wrong, so that importing their file again does not bring them back. */
export const removedSales = pgTable(
  'removed_sales',
  { printingId: printingColumn(), fingerprint: text().notNull() },
  (table) => [primaryKey({ columns: [table.printingId, table.fingerprint] })],
);

export const exchangeRates = pgTable(
  'exchange_rates',
  { date: date().notNull(), currency: text().notNull(), perDollar: doublePrecision().notNull() },
  (table) => [primaryKey({ columns: [table.date, table.currency] })],
);
