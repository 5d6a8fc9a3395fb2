import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { printings } from '../../src/db/schema';
import { summaryOf } from '../../src/services/import/summary';
import { scratchDir } from './scratch';
import type { TestServer } from './server';

type Files = Record<string, string | Uint8Array>;

export async function folderOf(files: Files, folder = scratchDir()) {
  for (const [name, content] of Object.entries(files)) await Bun.write(join(folder, name), content);
  return folder;
}

export async function importInto({ services }: TestServer, paths: string[], options = {}) {
  const problems: string[] = [];
  const report = await services.importer.importPaths(paths, {
    cwd: '/',
    signal: new AbortController().signal,
    observer: { problem: (line) => problems.push(line), progress: () => undefined },
    ...options,
  });
  return { report, problems, summary: summaryOf(report).join('\n') };
}

/** Imports a new folder that holds these files. Messages name them as they are named here. */
export const importFolder = async (server: TestServer, files: Files, options = {}) =>
  importInto(server, ['.'], { cwd: await folderOf(files), ...options });

const CATALOG_TABLES =
  'prices price_months card_aliases printings product_digests product_groups exchange_rates synced_files sync_runs held_files source_files placeholder_pictures';

export const emptyCatalog = ({ db }: TestServer) =>
  db.atomically(async () => {
    for (const table of CATALOG_TABLES.split(' ')) await db.rows(sql.raw(`DELETE FROM ${table}`));
  });

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

export const catalogCsv = (...rows: string[]) =>
  lines(
    'id,game,setCode,setName,number,name,variant,language,releaseDate,image,tcgplayerId',
    ...rows,
  );

export const pricesCsv = (...rows: string[]) =>
  lines('printingId,variant,condition,market,low,date', ...rows);

export const groupsCsv = (...rows: string[]) =>
  lines('groupId,name,abbreviation,publishedOn,categoryId', ...rows);

/** Rows are `productId,name,number,rarity,finish,market`, then optionally `low,imageUrl`. */
export const productsCsv = (rows: string[], { category = 3, group = 10, modified = '' } = {}) =>
  lines(
    'categoryId,groupId,modifiedOn,productId,name,extNumber,extRarity,subTypeName,marketPrice,lowPrice,imageUrl',
    ...rows.map((row) => `${category},${group},${modified},${row}`),
  );

export const envelope = (results: object[]) =>
  JSON.stringify({ success: true, errors: [], results });

export const variantsOf = async ({ services }: TestServer, printingId: string) =>
  (await services.cards.variantsOf([printingId])).get(printingId) ?? [];

/** A printing's market prices, as `{ variant: { condition: dollars } }`. */
export async function marketOf(server: TestServer, printingId: string) {
  return Object.fromEntries(
    (await variantsOf(server, printingId)).map(({ card, prices }) => [
      card.variant,
      Object.fromEntries(prices.map(({ condition, market }) => [condition, market])),
    ]),
  );
}

/** The whole catalog with its prices, less what depends on the order in which it was made. */
export async function catalogOf({ db, services }: TestServer) {
  const all = await db.select().from(printings).orderBy(printings.id);
  const variants = await services.cards.variantsOf(all.map(({ id }) => id));
  return all.map(({ ordinal: _, ...printing }) => ({
    ...printing,
    cards: variants.get(printing.id).map(({ card, prices }) => ({
      variant: card.variant,
      imageUrl: card.imageUrl,
      prices: prices.map(({ cardId: _id, ...price }) => price),
    })),
  }));
}
