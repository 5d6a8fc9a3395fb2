import type { Database } from '../../../db/database';
import { numberKeyOf } from '../../catalog/keys';
import { releaseProduct } from '../../catalog/write/merge';
import {
  printingsBy,
  printingsOfSet,
  productIdIn,
  savePrintings,
  type Printing,
} from '../../catalog/write/printings';
import type { Product } from '../../catalog/write/products';
import type { Filed } from '../formats/feed-steps';
import { describe, mayBeProduct, plainNameKeyOf } from './same-card';

function isWrongClaim(row: Printing, product: Product): boolean {
  const unchecked =
    row.catalogSet !== null && row.productName === null && productIdIn(row.id) === null;
  // A row that is linked already has the product's language, so its name may be a translation.
  const translated = row.language !== 'en' || row.groupId !== null;
  if (!unchecked || row.game !== product.game) return false;
  return !mayBeProduct({ ...row, setCode: row.catalogSetCode }, product, translated);
}

/** A wrong id is often a neighbour's, whose own claim to it was refused as a second one. */
async function handToNeighbour(db: Database, wrong: Printing, product: Product): Promise<void> {
  if (!wrong.setKey || !product.number || product.artNote) return;
  const [neighbour, another] = (await printingsOfSet(db, wrong.game, wrong.setKey)).filter(
    ({ numberKey, name }) =>
      numberKey === numberKeyOf(product.number) &&
      plainNameKeyOf(name) === plainNameKeyOf(product.name),
  );
  if (
    !neighbour ||
    another ||
    neighbour.tcgplayerId ||
    neighbour.artNote ||
    neighbour.language !== wrong.language
  )
    return;
  await savePrintings(db, [
    { before: neighbour, after: { ...neighbour, tcgplayerId: product.productId } },
  ]);
}

/**
 * The stored printings of these products. A catalog row that came first could not be checked against
 * the product that it names; one that turns out to be another card is reported, and loses the id.
 */
export async function printingsOfProducts(
  db: Database,
  products: Filed<Product>[],
): Promise<Map<number | null, Printing>> {
  const productIds = products.map(({ productId }) => productId);
  const stored = await printingsBy(db, 'tcgplayerId', productIds);
  const wrong = new Map<Printing, Filed<Product>>();
  for (const product of products) {
    const row = stored.get(product.productId);
    if (row && isWrongClaim(row, product)) wrong.set(row, product);
  }
  if (wrong.size === 0) return stored;

  for (const [row, product] of wrong) {
    product.file.report.warn(
      product.place,
      `the catalog gives product ${product.productId} to "${row.id}" (${describe(row)}), but it is "${describe(product)}", so it does not price that row.`,
    );
    await releaseProduct(db, row);
  }
  const keptApart = await printingsBy(db, 'tcgplayerId', productIds);
  for (const [row, product] of wrong)
    if (!keptApart.has(product.productId)) await handToNeighbour(db, row, product);
  return printingsBy(db, 'tcgplayerId', productIds);
}
