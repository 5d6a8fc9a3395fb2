import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { groupSetKey } from '../keys';
import { given } from './batches';

/** An undated file is taken to be this old when it was imported, to compare it with dated ones. */
const UNDATED_AGE_DAYS = 7;

/**
 * Works out from their Near Mint prices which variants of these printings the feed has dropped:
 * those that its newest word on the printing left out, or left blank beside a priced one.
 */
export async function markDroppedVariants(db: Database, printingIds: string[]): Promise<void> {
  if (printingIds.length === 0) return;
  await db.rows(sql`
    WITH priced AS (
      SELECT id, printing_id, source = 'feed' AS of_feed, pinned_market IS NOT NULL AS pinned,
        coalesce(market, low) IS NULL AS blank, coalesce(import_id, 0) AS import_id,
        coalesce(date, imported_on - ${UNDATED_AGE_DAYS}::int) AS day
      FROM cards LEFT JOIN prices ON card_id = id AND condition = 'NM'
      WHERE printing_id = ANY(${sql.param(printingIds)})
    ), newest AS (
      SELECT DISTINCT ON (printing_id) printing_id, day, import_id FROM priced WHERE of_feed
      ORDER BY printing_id, day DESC, import_id DESC
    ), judged AS (
      SELECT id, printing_id, blank, newest.day IS NULL OR (pinned OR priced.day >= newest.day
        AND (NOT of_feed OR priced.import_id >= newest.import_id)) IS TRUE AS current,
        newest.day IS NOT NULL AS in_feed
      FROM priced LEFT JOIN newest USING (printing_id)
    ), dropped AS (
      SELECT id, NOT current
        OR in_feed AND blank AND bool_or(current AND NOT blank) OVER (PARTITION BY printing_id) AS now
      FROM judged
    )
    UPDATE cards SET delisted = dropped.now FROM dropped
    WHERE cards.id = dropped.id AND cards.delisted <> dropped.now`);
}

/** What one file lists of a set. */
export interface ProductList {
  groupId: number;
  date: string | null;
  /** The latest change to any of its products. */
  modifiedAt: string | null;
  productIds: Set<number>;
  /** Those of them that the catalog did not have before. */
  newIds: Set<number>;
}

/**
 * Marks the products that the set's newest list lacks. A list of less than half the set may be
 * someone's excerpt, and tells only of products whose number it gives to another. An undated
 * list tells nothing of a product that changed after all of its own: the list may be older than that.
 */
async function judgeProducts(db: Database, list: ProductList, game: string): Promise<void> {
  await db.rows(sql`
    WITH known AS (
      SELECT id, number_key, namesake_key, delisted,
        tcgplayer_id = ANY(${sql.param([...list.productIds])}) AS listed,
        tcgplayer_id = ANY(${sql.param([...list.newIds])}) AS added,
        ${list.date === null} AND (product_modified_at > ${list.modifiedAt}) IS TRUE AS younger
      FROM printings
      WHERE game = ${game} AND set_key = ${groupSetKey(list.groupId)} AND group_id IS NOT NULL
    ), judged AS (
      SELECT id, delisted AS was, NOT listed AND (delisted OR NOT younger AND (
        2 * count(*) FILTER (WHERE listed AND NOT added) OVER () >= count(*) FILTER (WHERE NOT delisted AND NOT added) OVER ()
        OR bool_or(added) OVER (PARTITION BY number_key, namesake_key))) AS now
      FROM known
    )
    UPDATE printings SET delisted = now FROM judged WHERE printings.id = judged.id AND was <> now`);
}

/** Takes each list for the word on its set, unless a newer one is in. No two may be of one set. */
export async function markDroppedProducts(db: Database, lists: ProductList[]): Promise<void> {
  if (lists.length === 0) return;
  const sets = lists.map((list) => ({ ...list, setKey: groupSetKey(list.groupId) }));
  const day = sql`coalesce(given.date, current_date - ${UNDATED_AGE_DAYS}::int)`;
  const current = await db.rows<{ id: number; game: string; listed: number[] }>(sql`
    UPDATE product_groups SET listed_on = ${day}
    FROM ${given(sets, { groupId: 'int', setKey: 'text', date: 'date' })}
    WHERE id = given.group_id AND (listed_on > ${day}) IS NOT TRUE
    RETURNING id, game, to_json(ARRAY(
      SELECT tcgplayer_id FROM printings WHERE game = product_groups.game
        AND set_key = given.set_key AND group_id IS NOT NULL AND NOT delisted)) AS listed`);
  for (const list of lists) {
    const group = current.find(({ id }) => id === list.groupId);
    if (!group)
      await db.rows(sql`
        UPDATE printings SET delisted = true WHERE tcgplayer_id = ANY(${sql.param([...list.newIds])})`);
    else if (list.productIds.symmetricDifference(new Set(group.listed)).size > 0)
      await judgeProducts(db, list, group.game);
  }
}
