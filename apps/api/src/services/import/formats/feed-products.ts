import { basename } from 'node:path';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { isAnyOf } from '../../../db/paging';
import { productGroups } from '../../../db/schema';
import { lastOfEach, lockGroups } from '../../catalog/write/batches';
import { markDroppedProducts, type ProductList } from '../../catalog/write/delisting';
import { queueLinks, type PictureLink } from '../../catalog/write/pictures';
import { pricedAmong } from '../../catalog/write/prices';
import {
  savePrintings,
  usualLanguage,
  type Printing,
  type PrintingChange,
} from '../../catalog/write/printings';
import { markUpToDate, upToDateAmong } from '../../catalog/write/product-digests';
import { withProduct, type ProductGroup } from '../../catalog/write/products';
import type { ImportRun } from '../import-run';
import { printingsOfProducts } from '../matching/wrong-claims';
import { guessSetName } from '../reading/product-names';
import { nameOfLanguage } from '../reading/vocabulary';
import { listingReader, type Listing } from './feed-listings';
import { feedPriceWriter } from './feed-prices';
import { loadInSteps, type Filed } from './feed-steps';
import type { Format, OpenFile } from './format';

/** The listings' sets. One that no groups file has named gets a guessed name for the meantime. */
async function groupsOf(
  listings: Filed<Listing>[],
  { db }: ImportRun,
): Promise<Map<number, ProductGroup>> {
  const unknown = new Map(listings.map((listing) => [listing.groupId, listing]));
  const stored = await db
    .select()
    .from(productGroups)
    .where(isAnyOf(productGroups.id, [...unknown.keys()]));
  for (const { id } of stored) unknown.delete(id);
  const guessed = [...unknown].map(([id, { game, file }]) => ({
    id,
    game,
    guessedName:
      guessSetName(file.report.sealedNames[id] ?? [], basename(file.path)) ?? `Set ${id}`,
  }));
  const added = unknown.size > 0 ? await db.insert(productGroups).values(guessed).returning() : [];
  return new Map([...stored, ...added].map((group) => [group.id, group]));
}

/** Leaves out, and reports, listings whose catalog row cannot be that product. */
async function compatible(
  listings: Filed<Listing>[],
  stored: Map<number | null, Printing>,
  { db }: ImportRun,
): Promise<Filed<Listing>[]> {
  const foreign = [...stored.values()].filter(
    ({ game, language }) => language !== usualLanguage(game),
  );
  const pricedForeign = await pricedAmong(
    db,
    foreign.map(({ id }) => id),
  );
  return listings.filter(({ productId, game, place, file }) => {
    const row = stored.get(productId);
    if (!row || (row.game === game && !pricedForeign.has(row.id))) return true;
    const conflict =
      row.game === game
        ? `which has ${nameOfLanguage(row.language)} prices`
        : `a ${GAME_NAMES[row.game]} card`;
    file.report.reject(
      place,
      `the catalog gives product ${productId} to "${row.id}", ${conflict}.`,
    );
    return false;
  });
}

/** A product's picture is often a stand-in at first, and its record changes when the scan arrives. */
function hasChanged(before: Printing | undefined, after: Printing): boolean {
  const fields = ['productModifiedAt', 'productKey', 'numberKey'] as const;
  return !!before?.productKey && fields.some((field) => before[field] !== after[field]);
}

interface Written {
  /** The rows that were not rejected. */
  accepted: Filed<Listing>[];
  /** One for each of their products. */
  changes: (PrintingChange & { listing: Listing })[];
  saved: PrintingChange[];
}

/** Brings the products' printings and picture links in line with these rows. */
async function writeProducts(rows: Filed<Listing>[], run: ImportRun): Promise<Written> {
  if (rows.length === 0) return { accepted: [], changes: [], saved: [] };
  const { db } = run;
  const stored = await printingsOfProducts(db, rows);
  const accepted = await compatible(rows, stored, run);
  const listings = lastOfEach(accepted, ({ productId }) => productId);
  const groups = await groupsOf(listings, run);
  const changes = listings.map((listing) => {
    const before = stored.get(listing.productId);
    const group = groups.get(listing.groupId) as ProductGroup;
    return { listing, before, after: withProduct(before, listing, group) };
  });
  const saved = await savePrintings(db, changes);
  run.countPrintings(saved);
  for (const { before, after } of saved)
    if (before && before.language !== after.language) run.report.relabelled++;

  const links = changes.flatMap(({ listing, before, after }): PictureLink[] => {
    const again = hasChanged(before, after);
    return listing.imageUrls.map((url, face) => ({ printingId: after.id, face, url, again }));
  });
  await queueLinks(db, links, 'feed');
  await markUpToDate(db, listings);
  return { accepted, changes, saved };
}

/** What each file has listed so far, by group. */
type Lists = Map<OpenFile, Map<number, ProductList>>;

function addToList(lists: Lists, listing: Filed<Listing>, isNew: boolean): void {
  const { file, groupId, productId, modifiedAt } = listing;
  const list = lists.get(file)?.get(groupId) ?? {
    groupId,
    date: file.report.date,
    modifiedAt,
    productIds: new Set(),
    newIds: new Set(),
  };
  lists.get(file)?.set(groupId, list);
  list.productIds.add(productId);
  if (modifiedAt && modifiedAt > (list.modifiedAt ?? '')) list.modifiedAt = modifiedAt;
  if (isNew) list.newIds.add(productId);
}

export const feedProductsFormat: Format = {
  name: 'TCGCSV products',
  columns: [
    'productId',
    'name',
    'categoryId',
    'groupId',
    ['cleanName', 'subTypeName', 'extNumber', 'extendedData'],
  ],
  amounts: ['marketPrice', 'lowPrice'],
  dateColumn: 'date',
  feed: true,
  describesCards: true,
  reader: listingReader,
  loadTogether(files, run) {
    const { db } = run;
    const lists: Lists = new Map(files.map((file) => [file, new Map()]));
    const listsOf = (file: OpenFile): ProductList[] => [...(lists.get(file)?.values() ?? [])];
    const writeFeedPrices = feedPriceWriter(run);

    return loadInSteps<Listing>(files, run, {
      reader: listingReader,
      subjectsOf: ({ productId, groupId }) => [productId, -groupId],
      async write({ rows, ended }) {
        await lockGroups(db, [...rows, ...ended.flatMap(listsOf)]);
        const idOf = await upToDateAmong(db, rows);
        const { same = [], other = [] } = Object.groupBy(rows, ({ productId }) =>
          idOf.has(productId) ? 'same' : 'other',
        );
        const { accepted, changes, saved } = await writeProducts(other, run);
        const newIds = new Set<number>();
        for (const { listing, before, after } of changes) {
          idOf.set(listing.productId, after.id);
          if (!before?.productKey) newIds.add(listing.productId);
        }
        const listings = [...same, ...accepted];
        for (const listing of listings) addToList(lists, listing, newIds.has(listing.productId));

        await writeFeedPrices(
          listings.flatMap(({ productId, price, file }) =>
            price ? { ...price, printingId: idOf.get(productId) as string, file } : [],
          ),
        );
        // What a damaged file lacks may well be listed still.
        const whole = ended.filter(({ report }) => !report.failed && report.rejected === 0);
        await markDroppedProducts(db, whole.flatMap(listsOf));
        // Last, since a step that waits here for another must hold nothing that the other needs.
        await run.needsLinking(saved.map(({ after }) => after));
      },
    });
  },
};
