import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';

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
