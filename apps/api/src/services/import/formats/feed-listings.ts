import { digestOf } from '../../catalog/write/product-digests';
import type { Product } from '../../catalog/write/products';
import { isWebUrl } from '../download';
import { secondFaceUrl } from '../pictures/feed-urls';
import { isSealed, parseProductName } from '../reading/product-names';
import type { Row } from '../reading/row';
import { gameOfCategory } from '../reading/vocabulary';
import { readFeedPrice } from './feed-prices';
import { OTHER_GAME, Skip, type FeedPrice, type OpenFile, type RowReader } from './format';

const SEALED = new Skip('sealed goods');

/** A row of the feed's products. */
export interface Listing extends Product {
  imageUrls: string[];
  /** Of all but the price. */
  digest: number;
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
  const product = {
    productId: row.requiredId('productId'),
    game,
    groupId,
    number,
    ...parseProductName(game, name, number, rarity),
    url: isWebUrl(page) ? page : null,
    modifiedAt: row.timestamp('modifiedOn'),
    imageUrls: imageUrlsOf(row),
  };
  return { ...product, digest: digestOf(product), price: readFeedPrice(row, file) };
}

/** A CSV repeats a product's whole record for each of its finishes, and once is enough to read it. */
export function listingReader(): RowReader<Listing | Skip> {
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
