import type { Game } from '@tcscan/contracts/games';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { isAnyOf } from '../../../db/paging';
import { printings } from '../../../db/schema';
import { rowsAsJson, selectionOf } from '../json-rows';
import { given } from './batches';
import { addProvisionalCards } from './cards';
import { forgetDigests } from './product-digests';

export const SAMPLE_ID_PREFIX = 'sample-';

/** The id of a product that no catalog row describes. It keeps resolving once a row does. */
export const productPrintingId = (productId: number): string => `tcgplayer-${productId}`;

export function productIdIn(printingId: string): number | null {
  const digits = /^tcgplayer-(\d{1,9})$/.exec(printingId)?.[1];
  return digits ? Number(digits) : null;
}

const COLUMNS = {
  id: 'text',
  game: 'text',
  setKey: 'text',
  setCode: 'text',
  setName: 'text',
  number: 'text',
  numberKey: 'text',
  name: 'text',
  artNote: 'text',
  language: 'text',
  releaseDate: 'date',
  tcgplayerId: 'int',
  sample: 'bool',
  catalogSet: 'text',
  catalogSetCode: 'text',
  catalogSetName: 'text',
  feedSetCode: 'text',
  feedSetName: 'text',
  groupId: 'int',
  productKey: 'text',
  productName: 'text',
  productNumber: 'text',
  productUrl: 'text',
  productModifiedAt: 'text',
  delisted: 'bool',
};

export type Printing = Pick<typeof printings.$inferSelect, keyof typeof COLUMNS>;

const FIELDS = Object.keys(COLUMNS) as (keyof Printing)[];
const PRINTING = selectionOf(FIELDS);
const listOf = (each: (column: string) => string): SQL =>
  sql.raw(Object.values(PRINTING).map(each).join(', '));

/** The language of a game's products in the feed, and of a catalog row that names none. */
export const usualLanguage = (game: Game): string => (game === 'pokemon-japan' ? 'ja' : 'en');

/** What a printing says about its product while it has none. */
export const NO_PRODUCT = {
  tcgplayerId: null,
  groupId: null,
  feedSetCode: '',
  feedSetName: '',
  productKey: null,
  productName: null,
  productNumber: null,
  productUrl: null,
  productModifiedAt: null,
  delisted: false,
};

export function blankPrinting(id: string, game: Game): Printing {
  return {
    id,
    game,
    setKey: '',
    setCode: '',
    setName: '',
    number: '',
    numberKey: '',
    name: '',
    artNote: '',
    language: usualLanguage(game),
    releaseDate: null,
    sample: false,
    catalogSet: null,
    catalogSetCode: '',
    catalogSetName: '',
    ...NO_PRODUCT,
  };
}

function readPrintings(db: Database, where: SQL): Promise<Printing[]> {
  return rowsAsJson<Printing>(db, PRINTING, sql`printings WHERE ${where}`);
}

type PricedPrinting = Pick<Printing, 'id' | 'game' | 'language' | 'groupId' | 'tcgplayerId'>;

/** By product id, just what a day's prices need to know of their printings. */
export async function printingsToPrice(
  db: Database,
  productIds: number[],
): Promise<Map<number | null, PricedPrinting>> {
  const rows = await rowsAsJson<PricedPrinting>(
    db,
    selectionOf(['id', 'game', 'language', 'groupId', 'tcgplayerId']),
    sql`printings WHERE ${isAnyOf(printings.tcgplayerId, productIds)}`,
  );
  return new Map(rows.map((row) => [row.tcgplayerId, row]));
}

export async function printingsBy<Field extends 'id' | 'tcgplayerId'>(
  db: Database,
  field: Field,
  values: NonNullable<Printing[Field]>[],
): Promise<Map<Printing[Field], Printing>> {
  if (values.length === 0) return new Map();
  const rows = await readPrintings(db, isAnyOf(printings[field], [...new Set(values)]));
  return new Map(rows.map((row) => [row[field], row]));
}

export function printingsOfSet(db: Database, game: Game, setKey: string): Promise<Printing[]> {
  return readPrintings(db, sql`game = ${game} AND set_key = ${setKey} AND NOT sample`);
}

/** Real printings by the ids that files use for them, former ids included. */
export async function resolvePrintings(
  db: Database,
  ids: string[],
): Promise<Map<string, Printing>> {
  const found = await printingsBy(db, 'id', ids);
  const productIds = ids.flatMap((id) => (found.has(id) ? [] : (productIdIn(id) ?? [])));
  for (const [productId, printing] of await printingsBy(db, 'tcgplayerId', productIds))
    found.set(productPrintingId(productId as number), printing);
  return new Map([...found].filter(([, { sample }]) => !sample));
}

export interface PrintingChange {
  before: Printing | undefined;
  after: Printing;
}

/** Writes those that are new or differ, and resolves to them. */
export async function savePrintings(
  db: Database,
  changes: PrintingChange[],
): Promise<PrintingChange[]> {
  const real = changes.filter(
    ({ before, after }) => !before || FIELDS.some((field) => before[field] !== after[field]),
  );
  if (real.length === 0) return real;
  const rows = real.map(({ after }) => after);
  await db.rows(sql`
    INSERT INTO printings (${listOf((column) => column)}) SELECT * FROM ${given(rows, COLUMNS)}
    ON CONFLICT (id) DO UPDATE SET ${listOf((column) => `${column} = excluded.${column}`)}`);
  await forgetDigests(
    db,
    real
      .flatMap(({ before, after }) => [before?.tcgplayerId, after.tcgplayerId])
      .filter((id) => typeof id === 'number'),
  );
  await addProvisionalCards(
    db,
    real.flatMap(({ before, after }) => (before ? [] : after.id)),
  );
  return real;
}
