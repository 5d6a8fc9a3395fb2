import { DOLLARS, smallestCoinOf, type Denomination } from '@tcscan/contracts/books';
import type { TotalsCurrency } from '@tcscan/contracts/collection';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { invalidField } from '../../errors';
import { estimateFrom } from '../catalog/estimates';
import { gradedValue } from './graded-value';

// The contracts' `valueOf`, `exchange` and `totalOf` in SQL, for sums of many rows. Property tests
// hold the two to one answer.

/** Columns or expressions of the surrounding query. */
interface CopyColumns {
  cardId: SQLWrapper;
  /** Null for a slab. */
  condition: SQLWrapper;
  company: SQLWrapper;
  grade: SQLWrapper;
  language: SQLWrapper;
  unlistedVariant: SQLWrapper;
}

/**
 * A subquery for a lateral join, with one row: `cents` and `estimated`. OFFSET keeps the planner
 * from copying a lookup into each place that names it.
 */
export function copyValue(copy: CopyColumns): SQL {
  const marketAt = (condition: SQLWrapper): SQL =>
    sql`(SELECT market FROM prices WHERE card_id = ${copy.cardId} AND condition = ${condition})`;
  const standIn = sql`coalesce(${copy.language}, ${copy.unlistedVariant}) IS NOT NULL`;
  return sql`(
    SELECT coalesce(own, ${estimateFrom(sql`near_mint`, copy.condition)}, near_mint) AS cents,
      near_mint IS NOT NULL OR own IS NOT NULL AND ${standIn} AS estimated
    FROM (
      SELECT own,
        CASE WHEN own IS NULL AND ${copy.condition} <> 'NM' THEN ${marketAt(sql`'NM'`)} END AS near_mint
      FROM (
        SELECT CASE WHEN ${copy.condition} IS NOT NULL THEN ${marketAt(copy.condition)}
          ELSE (SELECT cents FROM ${gradedValue(copy)} slab) END AS own
        OFFSET 0
      ) first_choice OFFSET 0
    ) choices
  )`;
}

export function denominationOf({ currency = 'USD', perDollar }: TotalsCurrency): Denomination {
  if (currency === DOLLARS.currency) return DOLLARS;
  if (!perDollar) throw invalidField('perDollar', `Give the rate of ${currency} as perDollar.`);
  return { currency, perDollar };
}

/** Rounded half up to the smallest coin. The factor makes up for what a binary fraction lacks. */
export function exchanged(
  cents: SQLWrapper,
  from: Record<keyof Denomination, SQLWrapper>,
  to: Denomination,
): SQL {
  const coin = smallestCoinOf(to.currency);
  const exact = sql`${cents}::float8 / ${from.perDollar} * ${to.perDollar / coin}::float8`;
  return sql`CASE WHEN ${from.currency} = ${to.currency} THEN ${cents}::float8
    ELSE floor(${exact} * (1 + 1e-15::float8) + 0.5) * ${coin}::float8 END`;
}

export const fromDollars = (cents: SQLWrapper, to: Denomination): SQL =>
  exchanged(cents, { currency: sql`'USD'::text`, perDollar: sql`1` }, to);

/** Selects `Totals` from rows with `quantity`, `cents` and `estimated`, with the value in cents. */
export const totalsIn = (money: Denomination): SQL => sql`
  coalesce(sum(quantity * ${fromDollars(sql`cents`, money)}), 0) AS "totalValue",
  coalesce(sum(quantity), 0)::float8 AS "cardCount",
  coalesce(sum(quantity) FILTER (WHERE cents IS NULL), 0)::float8 AS "unpricedCount",
  coalesce(sum(quantity) FILTER (WHERE estimated), 0)::float8 AS "estimatedCount"`;
