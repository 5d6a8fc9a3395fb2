import { DOLLARS, type Denomination } from '@tcscan/contracts/books';
import type { CollectionFilter, CollectionTotals } from '@tcscan/contracts/collection';
import { fromCents } from '@tcscan/contracts/money';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { collectionItems as items } from '../../db/schema';
import { hasEveryWord, wordsOfCopy } from '../catalog/copy-search';
import { catalogRevision } from '../catalog/revision';
import { copyValue, exchanged, fromDollars, totalsIn } from '../prices/copy-value';

export function entriesMatching(
  userId: string,
  { kind, game, binderId, q }: CollectionFilter,
): SQL | undefined {
  return and(
    eq(items.userId, userId),
    kind && eq(items.kind, kind),
    game && eq(items.game, game),
    binderId ? eq(items.binderId, binderId) : undefined,
    q ? hasEveryWord(items.words, q) : undefined,
  );
}

const liveValue = copyValue({ ...items, company: items.gradeCompany, grade: items.gradeValue });

const words = wordsOfCopy([items.unlistedVariant, items.gradeCompany, items.cert]);

export const VALUE_COLUMNS = sql`value, estimated, game, words, valued_at`;

/** A subquery with one row: `VALUE_COLUMNS` for the entry of the surrounding query. */
export const valuesToStore = sql`(
  SELECT live.*, printings.game, ${words}, ${catalogRevision}
  FROM ${liveValue} live, cards JOIN printings ON printings.id = cards.printing_id
  WHERE cards.id = ${items.cardId}
)`;

/** Stores each entry's value and words, since reading 50,000 is far quicker than finding them. */
export async function storeValues(db: Database, entries: SQL | undefined): Promise<void> {
  await db.rows(sql`UPDATE ${items} SET (${VALUE_COLUMNS}) = ${valuesToStore} WHERE ${entries}`);
}

/**
 * A subquery of the entries with the `cents` of one copy. A value stored before the catalog last
 * changed is never used, so a total is never out of date.
 */
export function valuedEntries(entries: SQL | undefined): SQL {
  // One pass over the entries. OFFSET keeps the planner from looking a price up for each column.
  return sql`(
    SELECT id, card_id, position, quantity, purchase_price,
      CASE WHEN live IS NULL THEN value ELSE live[1] END AS cents,
      CASE WHEN live IS NULL THEN estimated ELSE live[2] = 1 END AS estimated
    FROM (
      SELECT *, CASE WHEN valued_at IS DISTINCT FROM ${catalogRevision}
        THEN (SELECT ARRAY[found.cents, found.estimated::int] FROM ${liveValue} found) END AS live
      FROM ${items} WHERE ${entries} OFFSET 0
    ) entry
  )`;
}

/** What one copy cost, in cents of `money`. */
export function paidIn(money: Denomination): SQL {
  if (money === DOLLARS) return sql`(purchase_price->'usdCents')::float8`;
  const currency = sql`purchase_price->>'currency'`;
  const perDollar = sql`(purchase_price->'perDollar')::float8`;
  return exchanged(sql`(purchase_price->'cents')`, { currency, perDollar }, money);
}

export async function sumEntries(
  db: Database,
  entries: SQL | undefined,
  money: Denomination = DOLLARS,
): Promise<CollectionTotals> {
  const compared = sql`FILTER (WHERE cents IS NOT NULL AND purchase_price IS NOT NULL)`;
  const { totalValue, cost, worth, ...counts } = onlyRow(
    await db.rows<Omit<CollectionTotals, 'gain'> & { worth: number }>(sql`
      SELECT ${totalsIn(money)},
        coalesce(sum(quantity * ${paidIn(money)}) ${compared}, 0) AS cost,
        coalesce(sum(quantity * ${fromDollars(sql`cents`, money)}) ${compared}, 0) AS worth
      FROM ${valuedEntries(entries)} valued`),
  );
  const gain = fromCents(worth - cost);
  return { ...counts, totalValue: fromCents(totalValue), cost: fromCents(cost), gain };
}
