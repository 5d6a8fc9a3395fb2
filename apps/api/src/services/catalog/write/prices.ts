import type { Condition } from '@tcscan/contracts/cards';
import type { Cents } from '@tcscan/contracts/money';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { onlyRow } from '../../../db/rows';
import type { ImportedSource } from '../../../db/schema';
import { given, lastOfEach } from './batches';
import { cardsOf, withCardIds, type StoredCard, type VariantRef } from './cards';
import { markDroppedVariants } from './delisting';
import type { Origin } from './origin';
import { MOVE, type Move } from './references';

export interface PriceRow extends VariantRef {
  condition: Condition;
  market: Cents | null;
  low: Cents | null;
  /** Null when the source gives no date. */
  date: string | null;
}

/** Prices, and the file that they came from. */
export interface FilePrices extends Pick<Origin, 'fileId'> {
  rows: PriceRow[];
}

interface PriceOrigin extends Pick<Origin, 'importId'> {
  source: ImportedSource;
}

type CardPrice = PriceRow & Pick<Origin, 'fileId'> & { cardId: string };

interface Month {
  cardId: string;
  condition: Condition;
  month: string;
  market: (Cents | null)[];
  low: (Cents | null)[];
}

const SERIES = { cardId: 'text', condition: 'text' };
const seriesOf = ({ cardId, condition }: CardPrice): string => cardId + condition;

/** The market price 30 days before the row's date, or the nearest in the six days before that. */
function marketMonthAgo(row: SQL): SQL {
  const day = sql`${row}.date - m.month`;
  const nearest = sql`coalesce(${sql.join(
    [29, 30, 31, 32, 33, 34, 35].map((back) => sql`m.market[${day} - ${sql.raw(`${back}`)}]`),
    sql`, `,
  )})`;
  return sql`(
    SELECT ${nearest} FROM price_months m
    WHERE m.card_id = ${row}.card_id AND m.condition = ${row}.condition
      AND m.month BETWEEN ${row}.date - 66 AND ${row}.date - 30 AND ${nearest} IS NOT NULL
    ORDER BY m.month DESC LIMIT 1
  )`;
}

/** Orders two rows of `prices`: a date beats none, then the later day, then a price over a gap. */
function replacesPrice(next: SQL, stored: SQL): SQL {
  const day = (row: SQL): SQL =>
    sql`${row}.date IS NOT NULL, coalesce(${row}.date, ${row}.imported_on)`;
  const weight = (row: SQL): SQL => sql`
    CASE WHEN ${next}.source = ${stored}.source OR ${row}.imported_market IS NULL THEN 0
         WHEN ${row}.source = 'seller' THEN 1 ELSE 2 END`;
  return sql`(${day(next)}, ${weight(next)}) >= (${day(stored)}, ${weight(stored)})`;
}

const UNLESS_BETTER_KNOWN = sql`
  ON CONFLICT (card_id, condition) DO UPDATE
  SET imported_market = excluded.imported_market, low = excluded.low, date = excluded.date,
    source = excluded.source, import_id = excluded.import_id, file_id = excluded.file_id,
    imported_on = excluded.imported_on, market_month_ago = excluded.market_month_ago
  WHERE ${replacesPrice(sql`excluded`, sql`prices`)}`;

/** The SET clause that lays one row of `price_months` over another, day by day. */
function overlayDays(top: SQL, under: SQL): SQL {
  const days = (column: SQL): SQL => sql`${column} = ARRAY(
    SELECT coalesce(a, b) FROM unnest(${top}.${column}, ${under}.${column}) d(a, b))`;
  return sql`${days(sql`market`)}, ${days(sql`low`)}`;
}

const asSqlArray = (days: (Cents | null)[]): string =>
  `{${Array.from(days, (cents) => cents ?? 'NULL').join()}}`;

const monthOf = (date: string): string => `${date.slice(0, 8)}01`;

function toMonths(rows: CardPrice[]): Month[] {
  const months = new Map<string, Month>();
  for (const row of rows) {
    const { cardId, condition, date, market, low } = row;
    if (date === null || (market === null && low === null)) continue;
    const month = monthOf(date);
    const key = seriesOf(row) + month;
    const days = months.get(key) ?? { cardId, condition, month, market: [], low: [] };
    const day = Number(date.slice(8)) - 1;
    [days.market[day], days.low[day]] = [market, low];
    months.set(key, days);
  }
  return [...months.values()];
}

/** A feed brings one day, and setting one element takes a fraction of the time of laying months over another. */
async function writeDay(db: Database, rows: CardPrice[], date: string): Promise<void> {
  const day = sql.raw(`${Number(date.slice(8))}`);
  const earlierDays = sql`array_fill(NULL::int, ARRAY[${day} - 1])`;
  await db.rows(sql`
    INSERT INTO price_months AS m (card_id, condition, month, market, low)
    SELECT card_id, condition, ${monthOf(date)}::date, ${earlierDays} || market, ${earlierDays} || low
    FROM ${given(lastOfEach(rows, seriesOf), { ...SERIES, market: 'int', low: 'int' })}
    WHERE coalesce(market, low) IS NOT NULL
    ON CONFLICT (card_id, condition, month) DO UPDATE
    SET market[${day}] = coalesce(excluded.market[${day}], m.market[${day}]),
      low[${day}] = coalesce(excluded.low[${day}], m.low[${day}])`);
}

async function writeHistory(db: Database, rows: CardPrice[], onlyGaps = false): Promise<void> {
  const [date, ...otherDates] = new Set(rows.map((row) => row.date));
  if (date && otherDates.length === 0 && !onlyGaps) return writeDay(db, rows, date);
  const months = toMonths(rows).map((month) => ({
    ...month,
    market: asSqlArray(month.market),
    low: asSqlArray(month.low),
  }));
  if (months.length === 0) return;
  const [next, stored] = [sql`excluded`, sql`price_months`];
  await db.rows(sql`
    INSERT INTO price_months (card_id, condition, month, market, low)
    SELECT card_id, condition, month, market::int[], low::int[]
    FROM ${given(months, { ...SERIES, month: 'date', market: 'text', low: 'text' })}
    ON CONFLICT (card_id, condition, month) DO UPDATE
    SET ${onlyGaps ? overlayDays(stored, next) : overlayDays(next, stored)}`);
}

/** Resolves to the rows whose series kept the price that it had. */
async function writeCurrent(
  db: Database,
  newest: CardPrice[],
  { source, importId }: PriceOrigin,
): Promise<CardPrice[]> {
  const written = await db.rows<{ series: string[] | null }>(sql`
    WITH written AS (
      INSERT INTO prices (card_id, condition, imported_market, low, date, file_id,
        imported_on, source, import_id, market_month_ago)
      SELECT given.*, (SELECT current_date), ${source}, ${importId}::int, ${marketMonthAgo(sql`given`)}
      FROM ${given(newest, { ...SERIES, market: 'int', low: 'int', date: 'date', fileId: 'int' })}
      ${UNLESS_BETTER_KNOWN}
      RETURNING card_id, condition
    )
    SELECT CASE WHEN count(*) < ${newest.length}
      THEN to_json(ARRAY(SELECT card_id || condition FROM written)) END AS series
    FROM written`);
  const { series } = onlyRow(written);
  if (!series) return [];
  const current = new Set(series);
  return newest.filter((row) => !current.has(seriesOf(row)));
}

/** For cards whose history changed under a current price that stayed. */
async function refreshTrends(db: Database, cardIds: string[]): Promise<void> {
  if (cardIds.length === 0) return;
  const monthAgo = marketMonthAgo(sql`prices`);
  await db.rows(sql`
    UPDATE prices SET market_month_ago = ${monthAgo}
    WHERE card_id = ANY(${sql.param(cardIds)}) AND market_month_ago IS DISTINCT FROM ${monthAgo}`);
}

/** Nearly every day prices all of a printing's variants, none of them dropped, which changes nothing. */
function mayHaveDropped(newest: CardPrice[], stored: Map<string, StoredCard[]>): string[] {
  const nearMint = newest.filter(({ condition }) => condition === 'NM');
  return [...Map.groupBy(nearMint, ({ printingId }) => printingId)].flatMap(
    ([printingId, rows]) => {
      const cards = stored.get(printingId) ?? [];
      const alike = rows.every(
        ({ market, low, date }) =>
          (rows.length === 1 || (market ?? low) !== null) && date === rows[0]?.date,
      );
      const allListed = cards.every(
        ({ id, delisted }) => !delisted && rows.some(({ cardId }) => cardId === id),
      );
      return alike && allListed ? [] : printingId;
    },
  );
}

/**
 * Writes a batch to history and, where nothing better is known, to the current prices. The days may
 * come in any order. Resolves to how many series kept the price that they had.
 */
export async function writePrices(
  db: Database,
  files: FilePrices[],
  origin: PriceOrigin,
): Promise<number> {
  const batch = files.flatMap(({ fileId, rows }) => rows.map((row) => ({ ...row, fileId })));
  if (batch.length === 0) return 0;
  const { source } = origin;
  const stored = await cardsOf(
    db,
    batch.map(({ printingId }) => printingId),
  );
  const rows = await withCardIds(db, batch, stored);
  rows.sort((a, b) => +((a.date ?? '') > (b.date ?? '')) - +((a.date ?? '') < (b.date ?? '')));
  const newest = lastOfEach(rows, seriesOf);

  // History does not know who wrote a day, so a seller replaces only the day that it made current.
  await writeHistory(db, rows, source === 'seller');
  const lost = await writeCurrent(db, newest, origin);
  if (source === 'seller') await writeHistory(db, [...new Set(newest).difference(new Set(lost))]);
  await refreshTrends(
    db,
    lost.map(({ cardId }) => cardId),
  );
  await markDroppedVariants(db, mayHaveDropped(newest, stored));
  return lost.length;
}

/** Hands cards' prices and history to other cards, each of which keeps the better of the two. */
export async function movePrices(db: Database, moves: Move[]): Promise<void> {
  if (moves.length === 0) return;
  const taken = (table: SQL): SQL => sql`
    DELETE FROM ${table} USING ${given(moves, MOVE)} WHERE card_id = from_id RETURNING *`;
  await db.rows(sql`
    WITH taken AS (${taken(sql`price_months`)})
    INSERT INTO price_months (card_id, condition, month, market, low)
    SELECT to_id, condition, month, market, low FROM taken
    ON CONFLICT (card_id, condition, month) DO UPDATE
    SET ${overlayDays(sql`price_months`, sql`excluded`)}`);
  const carried = sql`condition, imported_market, low, date, imported_on, source, import_id, file_id`;
  await db.rows(sql`
    INSERT INTO prices (card_id, ${carried})
    SELECT to_id, ${carried} FROM prices JOIN ${given(moves, MOVE)} ON card_id = from_id
    ${UNLESS_BETTER_KNOWN}`);
  await db.rows(sql`
    WITH taken AS (${taken(sql`prices`)})
    UPDATE prices kept SET (pinned_market, pinned_on, pinned_until, pin_reason) =
      (taken.pinned_market, taken.pinned_on, taken.pinned_until, taken.pin_reason)
    FROM taken WHERE (kept.card_id, kept.condition) = (to_id, taken.condition)
      AND taken.pinned_market IS NOT NULL AND kept.pinned_market IS NULL`);
  await refreshTrends(
    db,
    moves.map(({ toId }) => toId),
  );
}

/** Those of these printings that have a price, from one of `sources` if given. */
export async function pricedAmong(
  db: Database,
  printingIds: string[],
  sources: ImportedSource[] = ['own', 'feed', 'seller'],
): Promise<Set<string>> {
  if (printingIds.length === 0) return new Set();
  const rows = await db.rows<{ id: string }>(sql`
    SELECT DISTINCT printing_id AS id FROM cards JOIN prices ON card_id = cards.id
    WHERE printing_id = ANY(${sql.param(printingIds)}) AND source = ANY(${sql.param(sources)})`);
  return new Set(rows.map(({ id }) => id));
}
