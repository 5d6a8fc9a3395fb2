import type { CollectionFilter, CollectionItem } from '@tcscan/contracts/collection';
import { fromCents, type Cents } from '@tcscan/contracts/money';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { cards, collectionItems as items, printings } from '../../db/schema';
import { gradedValue } from '../prices/graded-value';

export function entriesMatching(
  userId: string,
  { kind, game, binderId }: CollectionFilter,
): SQL | undefined {
  return and(
    eq(items.userId, userId),
    kind && eq(items.kind, kind),
    binderId ? eq(items.binderId, binderId) : undefined,
    game &&
      sql`${items.cardId} IN (
        SELECT ${cards.id} FROM ${cards} JOIN ${printings} ON ${printings.id} = ${cards.printingId}
        WHERE ${printings.game} = ${game})`,
  );
}

const slabValue = gradedValue({
  cardId: items.cardId,
  company: items.gradeCompany,
  grade: items.gradeValue,
});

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

/** `valueOfEntry` added up by the database. A test holds the two to the same answer. */
export async function sumEntries(db: Database, entries: SQL | undefined): Promise<Sum> {
  const [sum] = await db.rows<Sum>(sql`
    SELECT coalesce(sum(quantity * coalesce(exact, stand_in)), 0)::float8 AS cents,
      coalesce(sum(quantity), 0)::float8 AS "cardCount",
      coalesce(sum(quantity) FILTER (WHERE coalesce(exact, stand_in) IS NULL), 0)::float8 AS "unpricedCount",
      coalesce(sum(quantity) FILTER (WHERE stand_in IS NOT NULL), 0)::float8 AS "estimatedCount"
    FROM (
      SELECT ${items.quantity}, own.market::bigint AS exact,
        CASE WHEN own.market IS NULL AND ${items.condition} <> 'NM' THEN
          (SELECT market FROM prices WHERE card_id = ${items.cardId} AND condition = 'NM')
        END AS stand_in
      FROM ${items}
      LEFT JOIN prices own ON own.card_id = ${items.cardId} AND own.condition = ${items.condition}
      WHERE ${entries} AND ${items.kind} = 'raw'
      UNION ALL
      SELECT ${items.quantity}, slab.cents, NULL FROM ${items}, LATERAL ${slabValue} slab
      WHERE ${entries} AND ${items.kind} = 'graded'
      OFFSET 0
    ) valued`);
  return sum;
}
