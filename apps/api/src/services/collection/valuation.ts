import type { CollectionFilter, CollectionItem } from '@tcscan/contracts/collection';
import { fromCents, type Cents } from '@tcscan/contracts/money';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { collectionItems as items } from '../../db/schema';
import { catalogRevision } from '../catalog/revision';
import { gradedValue } from '../prices/graded-value';

export function entriesMatching(
  userId: string,
  { kind, game, binderId }: CollectionFilter,
): SQL | undefined {
  return and(
    eq(items.userId, userId),
    kind && eq(items.kind, kind),
    game && eq(items.game, game),
    binderId ? eq(items.binderId, binderId) : undefined,
  );
}

const slabValue = gradedValue({
  cardId: items.cardId,
  company: items.gradeCompany,
  grade: items.gradeValue,
});

const marketAt = (condition: SQLWrapper): SQL =>
  sql`(SELECT market FROM prices WHERE card_id = ${items.cardId} AND condition = ${condition})`;

// `valueOfEntry` in SQL; a test holds the two to one answer. OFFSET keeps the planner from copying
// a lookup into each place that names it.
const liveValue = sql`(
  SELECT coalesce(own, stand_in) AS cents, stand_in IS NOT NULL AS estimated FROM (
    SELECT own,
      CASE WHEN own IS NULL AND ${items.condition} <> 'NM' THEN ${marketAt(sql`'NM'`)} END AS stand_in
    FROM (
      SELECT CASE ${items.kind} WHEN 'raw' THEN ${marketAt(items.condition)}
        ELSE (SELECT cents FROM ${slabValue} slab) END AS own
      OFFSET 0
    ) first_choice OFFSET 0
  ) choices
)`;

/** Stores each entry's value, since adding up 50,000 stored values is far quicker than finding them. */
export async function storeValues(db: Database, entries: SQL | undefined): Promise<void> {
  await db.rows(sql`
    UPDATE ${items} SET (value, estimated) = (SELECT * FROM ${liveValue} live),
      game = (SELECT printings.game FROM cards JOIN printings ON printings.id = cards.printing_id
        WHERE cards.id = ${items.cardId}),
      valued_at = ${catalogRevision}
    WHERE ${entries}`);
}

/** By entry id, for those of the slabs that have sales. */
export async function slabValuesOf(
  db: Database,
  slabs: SQL | undefined,
): Promise<Map<string, CollectionItem['slabValue']>> {
  const rows = await db.rows<{ id: string; cents: Cents; sold_on: string[] }>(sql`
    SELECT ${items.id}, slab.* FROM ${items}, LATERAL ${slabValue} slab
    WHERE ${slabs} AND slab.cents IS NOT NULL`);
  return new Map(
    rows.map((row) => [row.id, { median: fromCents(row.cents), soldOn: row.sold_on }]),
  );
}

interface Sum {
  cents: Cents;
  cardCount: number;
  unpricedCount: number;
  estimatedCount: number;
}

/** A value stored before the catalog last changed is never used, so a total is never out of date. */
export async function sumEntries(db: Database, entries: SQL | undefined): Promise<Sum> {
  const [sum] = await db.rows<Sum>(sql`
    SELECT coalesce(sum(quantity * cents), 0)::float8 AS cents,
      coalesce(sum(quantity), 0) AS "cardCount",
      coalesce(sum(quantity) FILTER (WHERE cents IS NULL), 0) AS "unpricedCount",
      coalesce(sum(quantity) FILTER (WHERE estimated), 0) AS "estimatedCount"
    FROM (
      SELECT quantity, value AS cents, estimated FROM ${items}
      WHERE ${entries} AND valued_at = ${catalogRevision}
      UNION ALL
      SELECT quantity, live.* FROM ${items}, LATERAL ${liveValue} live
      WHERE ${entries} AND valued_at IS DISTINCT FROM ${catalogRevision}
    ) valued`);
  return sum;
}
