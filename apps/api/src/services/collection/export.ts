import { stringify } from 'csv-stringify/sync';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { binders, cards, collectionItems as items, printings } from '../../db/schema';
import { giveWay } from '../catalog/write/batches';
import { toSafeCell } from './spreadsheet-text';

const ENTRIES_PER_QUERY = 1000;

/** In the file's order. `variant` and `language` are those of the copy. */
const COLUMNS = {
  game: printings.game,
  name: printings.name,
  setName: printings.setName,
  setCode: printings.setCode,
  number: printings.number,
  artNote: printings.artNote,
  variant: sql`coalesce(${items.unlistedVariant}, ${cards.variant})`,
  language: sql`coalesce(${items.language}, ${printings.language})`,
  condition: items.condition,
  gradeCompany: sql`CASE WHEN ${items.kind} = 'graded' THEN coalesce(${items.gradeCompany}, 'unknown') END`,
  grade: items.gradeValue,
  cert: items.cert,
  quantity: items.quantity,
  purchasePrice: sql`round((${items.purchasePrice}->'cents')::numeric / 100, 2)::text`,
  purchaseCurrency: sql`${items.purchasePrice}->>'currency'`,
  purchaseRate: sql`${items.purchasePrice}->>'perDollar'`,
  binder: binders.name,
  addedAt: items.addedAt,
  tcgplayerId: printings.tcgplayerId,
  cardId: items.cardId,
};

const FORMAT = {
  columns: Object.keys(COLUMNS),
  record_delimiter: 'windows',
  // A spreadsheet that splits at semicolons or tabs must not find a formula after one.
  quoted_match: /[;\t\r\n]/,
  cast: { string: toSafeCell, date: (date: Date) => date.toISOString() },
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
  return db
    .select({ ...COLUMNS, position: items.position })
    .from(items)
    .innerJoin(cards, eq(cards.id, items.cardId))
    .innerJoin(printings, eq(printings.id, cards.printingId))
    .leftJoin(binders, and(eq(binders.userId, userId), eq(binders.id, items.binderId)))
    .where(and(eq(items.userId, userId), gt(items.position, position)))
    .orderBy(items.position)
    .limit(ENTRIES_PER_QUERY);
}
