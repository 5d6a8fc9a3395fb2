import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { giveWay, writeStep } from '../../catalog/write/batches';

const PRINTINGS_PER_READ = 10_000;
const PRINTINGS_PER_WRITE = 200;

export interface SetLabel {
  setKey: string;
  setCode: string;
  setName: string;
  feedSetCode: string;
  feedSetName: string;
  releaseDate: string | null;
}

/** Printings that say just the same about their set. */
export interface Slice extends SetLabel {
  catalogSet: string | null;
  catalogSetCode: string;
  catalogSetName: string;
  groupId: number | null;
  size: number;
  /** How many of them are catalog rows that name no product. */
  loose: number;
}

const LABEL = sql`set_key, set_code, set_name, feed_set_code, feed_set_name, release_date`;
const SOURCES = sql`catalog_set, catalog_set_code, catalog_set_name, group_id`;

const valuesOf = (label: SetLabel): (string | null)[] => [
  label.setKey,
  label.setCode,
  label.setName,
  label.feedSetCode,
  label.feedSetName,
  label.releaseDate,
];

/** Largest first. Read some sets at a time, since a game can have 150,000 printings. */
export async function slicesOf(db: Database, game: Game): Promise<Slice[]> {
  const slices: Slice[] = [];
  for (let rest = sql`game = ${game}`; ; await giveWay()) {
    const [last] = await db.rows<{ key: string }>(sql`
      SELECT set_key AS key FROM printings WHERE ${rest}
      ORDER BY set_key OFFSET ${PRINTINGS_PER_READ} LIMIT 1`);
    const some = await db.rows<Slice>(sql`
      SELECT set_key AS "setKey", set_code AS "setCode", set_name AS "setName",
        feed_set_code AS "feedSetCode", feed_set_name AS "feedSetName",
        release_date::text AS "releaseDate", catalog_set AS "catalogSet",
        catalog_set_code AS "catalogSetCode", catalog_set_name AS "catalogSetName", group_id AS "groupId",
        count(*)::int AS size, (count(*) - count(tcgplayer_id))::int AS loose
      FROM printings WHERE ${rest} AND NOT sample ${last ? sql`AND set_key <= ${last.key}` : sql``}
      GROUP BY ${LABEL}, ${SOURCES}`);
    for (const slice of some) slices.push(slice);
    if (!last) return slices.sort((a, b) => b.size - a.size);
    rest = sql`game = ${game} AND set_key > ${last.key}`;
  }
}

export async function relabel(
  db: Database,
  game: Game,
  slice: Slice,
  label: SetLabel,
): Promise<void> {
  if (Bun.deepEquals(valuesOf(slice), valuesOf(label))) return;
  const { catalogSet, catalogSetCode, catalogSetName, groupId } = slice;
  for (let left = slice.size; left > 0; left -= PRINTINGS_PER_WRITE) {
    await writeStep(db, () =>
      db.rows(sql`
        UPDATE printings SET (${LABEL}) = ${valuesOf(label)} WHERE id IN (
          SELECT id FROM printings WHERE game = ${game} AND set_key = ${slice.setKey} AND NOT sample
            AND (${LABEL}) IS NOT DISTINCT FROM ${valuesOf(slice)}
            AND (${SOURCES}) IS NOT DISTINCT FROM ${[catalogSet, catalogSetCode, catalogSetName, groupId]}
          LIMIT ${PRINTINGS_PER_WRITE})`),
    );
  }
}
