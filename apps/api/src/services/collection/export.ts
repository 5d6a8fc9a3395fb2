import { stringify } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { binders, cards, collectionItems as items, printings } from '../../db/schema';
import { rowsAsJson } from '../catalog/json-rows';
import { giveWay } from '../catalog/write/batches';
import { toSafeCell } from './spreadsheet-text';

const ENTRIES_PER_QUERY = 1000;

/** In the file's order. `variant` and `language` are those of the copy. */
const COLUMNS = {
  game: sql`${printings.game}`,
  name: sql`${printings.name}`,
  setName: sql`${printings.setName}`,
  setCode: sql`${printings.setCode}`,
  number: sql`${printings.number}`,
  artNote: sql`${printings.artNote}`,
  variant: sql`coalesce(${items.unlistedVariant}, ${cards.variant})`,
  language: sql`coalesce(${items.language}, ${printings.language})`,
  condition: sql`${items.condition}`,
  gradeCompany: sql`CASE WHEN ${items.kind} = 'graded' THEN coalesce(${items.gradeCompany}, 'unknown') END`,
  grade: sql`${items.gradeValue}`,
  cert: sql`${items.cert}`,
  quantity: sql`${items.quantity}`,
  purchasePrice: sql`round((${items.purchasePrice}->'cents')::numeric / 100, 2)::text`,
  purchaseCurrency: sql`${items.purchasePrice}->>'currency'`,
  purchaseRate: sql`${items.purchasePrice}->>'perDollar'`,
  binder: sql`${binders.name}`,
  addedAt: sql`to_char(${items.addedAt} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  tcgplayerId: sql`${printings.tcgplayerId}`,
  cardId: sql`${items.cardId}`,
};

const FORMAT = {
  columns: Object.keys(COLUMNS),
  record_delimiter: 'windows',
  // A spreadsheet that splits at semicolons or tabs must not find a formula after one.
  quoted_match: /[;\t\r\n]/,
  cast: { string: toSafeCell },
};

/** Oldest first, so that importing it gives the same order. */
export async function collectionCsv(db: Database, userId: string): Promise<Blob> {
  // Without the byte order mark, Excel misreads "Pokémon".
  const parts = [stringify([], { ...FORMAT, header: true, bom: true })];
  for (let after: number | undefined = 0; after !== undefined; await giveWay()) {
    const rows = await entriesAfter(db, userId, after);
    parts.push(stringify(rows, FORMAT));
    after = rows.at(-1)?.position;
  }
  return new Blob(parts);
}

function entriesAfter(
  db: Database,
  userId: string,
  position: number,
): Promise<{ position: number }[]> {
  return rowsAsJson<{ position: number }>(
    db,
    { ...COLUMNS, position: 'position' },
    sql`${items} JOIN ${cards} ON ${cards.id} = ${items.cardId}
      JOIN ${printings} ON ${printings.id} = ${cards.printingId}
      LEFT JOIN ${binders} ON ${binders.userId} = ${userId} AND ${binders.id} = ${items.binderId}
      WHERE ${items.userId} = ${userId} AND position > ${position}
      ORDER BY position LIMIT ${ENTRIES_PER_QUERY}`,
  );
}
