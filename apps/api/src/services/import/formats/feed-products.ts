import { basename } from 'node:path';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { isAnyOf } from '../../../db/paging';
import { productGroups } from '../../../db/schema';
import { lastOfEach, lockGroups } from '../../catalog/write/batches';
import { markDroppedProducts, type ProductList } from '../../catalog/write/delisting';
import { queueLinks, type PictureLink } from '../../catalog/write/pictures';
import { pricedAmong } from '../../catalog/write/prices';
import { savePrintings, usualLanguage, type Printing } from '../../catalog/write/printings';
import { withProduct, type Product, type ProductGroup } from '../../catalog/write/products';
import type { ImportRun } from '../import-run';
import { isWebUrl } from '../download';
import { printingsOfProducts } from '../matching/wrong-claims';
import { secondFaceUrl } from '../pictures/feed-urls';
import { guessSetName, isSealed, parseProductName } from '../reading/product-names';
import type { Row } from '../reading/row';
import { gameOfCategory, nameOfLanguage } from '../reading/vocabulary';
import { feedPriceWriter, readFeedPrice } from './feed-prices';
import { loadInSteps, type Filed } from './feed-steps';
import {
  OTHER_GAME,
  Skip,
  type FeedPrice,
  type Format,
  type OpenFile,
  type RowReader,
} from './format';

const SEALED = new Skip('sealed goods');

interface Listing extends Product {
  imageUrls: string[];
  price: FeedPrice | null;
}

function imageUrlsOf(row: Row): string[] {
  const url = row.link('imageUrl');
  // The feed gives a URL even where it has no picture.
  const count = row.id('imageCount') ?? 1;
  if (count === 0 || !isWebUrl(url)) return [];
  const back = count > 1 && secondFaceUrl(url);
  return back ? [url, back] : [url];
}

export function readListing(row: Row, file: OpenFile): Listing | Skip {
  const game = gameOfCategory(row.requiredId('categoryId'));
  if (!game) return OTHER_GAME;
  const [groupId, name] = [row.requiredId('groupId'), row.required('name')];
  const [number, rarity] = [row.collectorNumber('extNumber'), row.text('extRarity')];
  if (isSealed(name, number, rarity)) {
    (file.report.sealedNames[groupId] ??= []).push(name);
    return SEALED;
  }
  const page = row.link('url');
  return {
    productId: row.requiredId('productId'),
    game,
    groupId,
    number,
    ...parseProductName(game, name, number, rarity),
    url: isWebUrl(page) ? page : null,
    modifiedAt: row.timestamp('modifiedOn'),
    imageUrls: imageUrlsOf(row),
    price: readFeedPrice(row, file),
  };
}

/** A CSV repeats a product's whole record for each of its finishes, and once is enough to read it. */
function listingReader(): RowReader<Listing | Skip> {
  let last: { version: string; listing: Listing | Skip } | undefined;
  return (row, file) => {
    const version = ['productId', 'modifiedOn', 'name', 'extNumber']
      .map((column) => row.raw(column))
      .join();
    if (last?.version === version && !(last.listing instanceof Skip))
      return { ...last.listing, price: readFeedPrice(row, file) };
    last = { version, listing: readListing(row, file) };
    return last.listing;
  };
}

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

/** What each file has listed so far, by group. */
type Lists = Map<OpenFile, Map<number, ProductList>>;

function addToList(lists: Lists, listing: Filed<Listing>, before: Printing | undefined): void {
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
  if (!before?.productKey) list.newIds.add(productId);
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
        const stored = await printingsOfProducts(db, rows);
        const listings = await compatible(rows, stored, run);
        const groups = await groupsOf(listings, run);

        const changes = lastOfEach(listings, ({ productId }) => productId).map((listing) => {
          const before = stored.get(listing.productId);
          const group = groups.get(listing.groupId) as ProductGroup;
          addToList(lists, listing, before);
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

        const idOf = new Map(changes.map(({ listing, after }) => [listing.productId, after.id]));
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
