import { sql } from 'drizzle-orm';
import { version } from '../../../../package.json';
import type { Database } from '../../../db/database';
import { rowsAsJson } from '../json-rows';
import { given } from './batches';

// The feed's CSV repeats every product's record each day, and nearly all are as they were.

interface Digested {
  productId: number;
  digest: number;
}

const DIGESTED = { productId: 'int', digest: 'bigint' };

/** 53 bits. They differ in another release, which may make something else of the same record. */
export const digestOf = (record: object): number =>
  Number(Bun.hash.wyhash(version + JSON.stringify(record)) >> 11n);

/** By product id, the printing id of each of these records that would change nothing. */
export async function upToDateAmong(
  db: Database,
  products: Digested[],
): Promise<Map<number, string>> {
  const digests = new Map(products.map(({ productId, digest }) => [productId, digest]));
  // Of two records of one product, only a full comparison can tell what counts.
  for (const { productId, digest } of products)
    if (digests.get(productId) !== digest) digests.delete(productId);
  const wanted = Array.from(digests, ([productId, digest]) => ({ productId, digest }));
  const rows = await rowsAsJson<{ productId: number; id: string }>(
    db,
    { productId: 'product_id', id: 'id' },
    sql`${given(wanted, DIGESTED)} JOIN product_digests USING (product_id, digest)
      JOIN printings ON tcgplayer_id = product_id`,
  );
  return new Map(rows.map(({ productId, id }) => [productId, id]));
}

/** Call in the step that has written these records' printings and links, after it has. */
export async function markUpToDate(db: Database, products: Digested[]): Promise<void> {
  if (products.length === 0) return;
  await db.rows(sql`
    INSERT INTO product_digests (product_id, digest) SELECT * FROM ${given(products, DIGESTED)}
    ON CONFLICT (product_id) DO UPDATE SET digest = excluded.digest`);
}

/** Call with any change after which the same record could have something to add. */
export async function forgetDigests(db: Database, productIds: number[]): Promise<void> {
  if (productIds.length === 0) return;
  await db.rows(sql`DELETE FROM product_digests WHERE product_id = ANY(${sql.param(productIds)})`);
}

export async function forgetDigestsOf(
  db: Database,
  faces: { printingId: string }[],
): Promise<void> {
  if (faces.length === 0) return;
  const ids = faces.map(({ printingId }) => printingId);
  await db.rows(sql`
    DELETE FROM product_digests
    WHERE product_id = ANY(ARRAY(SELECT tcgplayer_id FROM printings WHERE id = ANY(${sql.param(ids)})))`);
}
