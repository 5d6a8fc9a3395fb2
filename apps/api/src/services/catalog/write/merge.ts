import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { isAnyOf } from '../../../db/paging';
import { cardAliases, cards, printings } from '../../../db/schema';
import { newId } from '../../../db/schema/columns';
import { announcePictureChange } from '../revision';
import { numberKeyOf, textKeyOf } from '../keys';
import { plainestFirst } from '../variant-order';
import { given, writeStep } from './batches';
import { cardsOf, PLAIN_VARIANT, saveCards, type StoredCard } from './cards';
import { withCatalogRow } from './catalog-rows';
import { markDroppedVariants } from './delisting';
import { dropPictures } from './pictures';
import { movePrices, pricedAmong } from './prices';
import { NO_PRODUCT, productPrintingId, savePrintings, type Printing } from './printings';
import { followReferences, MOVE, type Move } from './references';

const UNIQUE_VIOLATION = '23505';
const MERGES_PER_STEP = 100;

/** A catalog row and a product, stored apart, that turned out to be one printing. */
export interface Merger {
  row: Printing;
  product: Printing;
}

/** Two printings' cards, grouped by the variant that they are. Each group has the oldest first. */
function sameCards(both: StoredCard[]): StoredCard[][] {
  const plainest = both
    .filter((card) => !card.provisional)
    .map(({ variant }) => variant)
    .sort(plainestFirst)[0];
  const groups = Map.groupBy(
    both.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
    (card) => textKeyOf(card.provisional ? (plainest ?? card.variant) : card.variant),
  );
  return [...groups.values()];
}

async function mergeCards(db: Database, mergers: Merger[]): Promise<void> {
  const stored = await cardsOf(
    db,
    mergers.flatMap(({ row, product }) => [row.id, product.id]),
  );
  const moves: Move[] = [];
  const staying: StoredCard[] = [];
  const arriving: StoredCard[] = [];
  for (const { row, product } of mergers) {
    const both = [row, product].flatMap(({ id }) => stored.get(id) ?? []);
    for (const [survivor, ...merged] of sameCards(both)) {
      if (!survivor) continue;
      // The product's spelling of the variant wins, as the feed will use it again.
      const named =
        both.findLast(
          (card) => !card.provisional && (card === survivor || merged.includes(card)),
        ) ?? survivor;
      const after = { ...named, id: survivor.id, printingId: row.id };
      (survivor.printingId === row.id ? staying : arriving).push(after);
      moves.push(...merged.map(({ id }) => ({ fromId: id, toId: survivor.id })));
    }
  }
  await movePrices(db, moves);
  await followReferences(db, 'cards', moves);
  await db.insert(cardAliases).select(sql`SELECT from_id, to_id FROM ${given(moves, MOVE)}`);
  const mergedIds = moves.map(({ fromId }) => fromId);
  await db.delete(cards).where(isAnyOf(cards.id, mergedIds));
  // In this order, a provisional card has given up its name before another card needs it.
  await saveCards(db, staying);
  await saveCards(db, arriving);
  await markDroppedVariants(
    db,
    mergers.map(({ row }) => row.id),
  );
}

async function mergeAll(db: Database, mergers: Merger[]): Promise<void> {
  await mergeCards(db, mergers);
  const moves = mergers.map(({ row, product }) => ({ fromId: product.id, toId: row.id }));
  // The catalog's picture wins over the product's, whether either is stored or still to be fetched.
  const outranked = sql`USING ${given(moves, MOVE)}
    WHERE printing_id = from_id AND face IN (
      SELECT face FROM pictures WHERE printing_id = to_id
      UNION ALL SELECT face FROM picture_links WHERE printing_id = to_id
    )`;
  await db.rows(sql`DELETE FROM picture_links ${outranked}`);
  await dropPictures(db, outranked);
  await followReferences(db, 'printings', moves);
  const productIds = moves.map(({ fromId }) => fromId);
  await db.delete(printings).where(isAnyOf(printings.id, productIds));
  const changes = mergers.map(({ row, product }) => {
    const { tcgplayerId } = product;
    const merged = withCatalogRow(product, {
      ...row,
      setCode: row.catalogSetCode,
      setName: row.catalogSetName,
      tcgplayerId,
    });
    return { before: row, after: { ...merged, catalogSet: row.catalogSet } };
  });
  await savePrintings(db, changes);
  await announcePictureChange(db);
}

/**
 * Makes each pair one printing, with the row's id. Every reference follows, and the id of a merged
 * card keeps resolving. Resolves to the pairs left apart because merging would lose someone's record.
 */
export async function mergePrintings(db: Database, mergers: Merger[]): Promise<Merger[]> {
  if (mergers.length === 0) return [];
  if (mergers.length <= MERGES_PER_STEP) {
    try {
      await writeStep(db, () => mergeAll(db, mergers));
      return [];
    } catch (error) {
      if ((error as { cause?: { code?: string } }).cause?.code !== UNIQUE_VIOLATION) throw error;
      if (mergers.length === 1) return mergers;
    }
  }
  const half = mergers.length >> 1;
  const refused = await mergePrintings(db, mergers.slice(0, half));
  return refused.concat(await mergePrintings(db, mergers.slice(half)));
}

/** Gives products the ids of the new catalog rows that describe them. References cascade. */
export async function renamePrintings(db: Database, moves: Move[]): Promise<void> {
  if (moves.length === 0) return;
  await db.rows(sql`UPDATE printings SET id = to_id FROM ${given(moves, MOVE)} WHERE id = from_id`);
}

/**
 * Undoes a catalog row's link to the wrong product. The row keeps its cards, which users may own;
 * the prices and the feed's pictures were the product's, and go with it to a printing of its own.
 */
export async function releaseProduct(db: Database, row: Printing): Promise<void> {
  const id = productPrintingId(row.tcgplayerId as number);
  const number = row.productNumber ?? row.number;
  const product = {
    ...row,
    id,
    name: row.productName ?? row.name,
    number,
    numberKey: numberKeyOf(number),
    catalogSet: null,
    catalogSetCode: '',
    catalogSetName: '',
    productModifiedAt: null,
  };
  await savePrintings(db, [{ before: row, after: { ...row, ...NO_PRODUCT } }]);
  const feedPriced = await pricedAmong(db, [row.id], ['feed']);
  if (row.groupId === null && feedPriced.size === 0) return;
  // `before` says that it needs no provisional card: it gets copies of the row's.
  await savePrintings(db, [{ before: row, after: product }]);

  for (const table of [sql`pictures`, sql`picture_links`])
    await db.rows(sql`
      UPDATE ${table} SET printing_id = ${id} WHERE printing_id = ${row.id} AND origin = 'feed'`);
  const own = (await cardsOf(db, [row.id])).get(row.id) ?? [];
  const copies = own.map((card) => ({ ...card, fromId: card.id, id: newId(), printingId: id }));
  await saveCards(db, copies);
  await movePrices(
    db,
    copies.map((copy) => ({ fromId: copy.fromId, toId: copy.id })),
  );
  await markDroppedVariants(db, [row.id, id]);
  if (own.length === 1)
    await saveCards(
      db,
      own.map((card) => ({ ...card, variant: PLAIN_VARIANT, provisional: true })),
    );
}
