import type { Condition, GradingCompany } from '@tcscan/contracts/cards';
import { sql } from 'drizzle-orm';
import {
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
import { cents, idColumn } from './columns';

/** Our own price file, a product feed, or a seller's export. */
export type PriceSource = 'own' | 'feed' | 'seller';

// Queries must spell these as the index of `prices` does.
/** A few cents on a bulk card is a huge percentage, so a mover costs, and moves by, a dollar or more. */
export const isMover = sql`condition = 'NM' AND market >= 100 AND market_month_ago >= 100 AND abs(market - market_month_ago) >= 100`;
export const monthlyRatio = sql`(market::float8 / market_month_ago)`;

/** The newest known price of each card and condition, in US cents. */
export const prices = pgTable(
  'prices',
  {
    cardId: cardColumn().notNull(),
    condition: text().$type<Condition>().notNull(),
    market: integer(),
    low: integer(),
    date: date(),
    importedOn: date().notNull(),
    source: text().$type<PriceSource>().notNull().default('own'),
    /**
     * The market price 30 days before `date`, or up to six days earlier where that day has none.
     * Kept here so that trends need no history scan.
     */
    marketMonthAgo: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.cardId, table.condition] }),
    index('prices_movers').on(monthlyRatio).where(isMover),
  ],
);

/** History, a row a month: element n of each array is day n. A row a day would take ten times the disk. */
export const priceMonths = pgTable(
  'price_months',
  {
    cardId: cardColumn().notNull(),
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
  },
  (table) => [
    index().on(table.printingId, table.company, table.grade, table.soldAt),
    unique().on(table.printingId, table.fingerprint),
  ],
);

export const exchangeRates = pgTable(
  'exchange_rates',
  { date: date().notNull(), currency: text().notNull(), perDollar: doublePrecision().notNull() },
  (table) => [primaryKey({ columns: [table.date, table.currency] })],
);
