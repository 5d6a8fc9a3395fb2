import type { Game } from '@tcscan/contracts/games';
import type { productGroups } from '../../../db/schema';
import { groupSetKey, numberKeyOf, productKeyOf } from '../keys';
import { blankPrinting, productPrintingId, usualLanguage, type Printing } from './printings';

export type ProductGroup = typeof productGroups.$inferSelect;

/** A printing as the feed describes it. */
export interface Product {
  productId: number;
  game: Game;
  groupId: number;
  name: string;
  artNote: string;
  number: string;
  /** Its page at the marketplace. */
  url: string | null;
  modifiedAt: string | null;
}

/** The feed's JSON links to the product's own page, and its CSV only to a short link that leads there. */
function betterLink(productId: number, older: string | null, newer: string | null): string | null {
  const isDirect = (link: string | null): boolean => !!link?.includes(`/${productId}`);
  return isDirect(older) && !isDirect(newer) ? older : (newer ?? older);
}

/** The stored printing with the feed's word on it, which only fills a catalog row's blanks. */
export function withProduct(
  stored: Printing | undefined,
  product: Product,
  group: ProductGroup,
): Printing {
  const { productId, game, groupId, modifiedAt } = product;
  if (modifiedAt && stored && modifiedAt < (stored.productModifiedAt ?? ''))
    return { ...stored, productUrl: betterLink(productId, product.url, stored.productUrl) };
  const old = stored ?? {
    ...blankPrinting(productPrintingId(productId), game),
    setCode: group.code,
    setName: group.name || group.guessedName,
    releaseDate: group.releaseDate,
  };
  const described = (field: 'name' | 'artNote' | 'number'): string =>
    (old.catalogSet !== null && old[field]) || product[field];
  const number = described('number');
  return {
    ...old,
    name: described('name'),
    artNote: described('artNote'),
    number,
    numberKey: number === old.number ? old.numberKey : numberKeyOf(number),
    // The printing is shown with this product's prices, so it names this product's language.
    language: usualLanguage(game),
    tcgplayerId: productId,
    groupId,
    setKey: groupSetKey(groupId),
    productKey: productKeyOf(product.name, product.artNote),
    feedSetCode: group.code,
    feedSetName: group.name,
    productName: product.name,
    productNumber: product.number,
    productUrl: betterLink(productId, old.productUrl, product.url),
    productModifiedAt: modifiedAt ?? old.productModifiedAt,
  };
}
