import type { GradingCompany } from '@tcscan/contracts/cards';
import type { Cents } from '@tcscan/contracts/money';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { gradedSales, removedSales } from '../../../db/schema';
import { newId } from '../../../db/schema/columns';
import { textKeyOf } from '../keys';
import { markCatalogChanged } from '../revision';
import { given } from './batches';
import { cardsOf, findVariant } from './cards';
import type { Origin } from './origin';

export interface SaleRow {
  printingId: string;
  /** Null when the source does not say which variant was sold. */
  variant: string | null;
  company: GradingCompany;
  grade: number;
  soldPrice: Cents;
  soldAt: string;
}

/**
 * Returns a function that writes one file's sales, a batch at a time. Equal rows in a file are
 * separate sales; the same rows in a later import are not.
 */
export function salesWriter(
  db: Database,
  { importId, fileId }: Origin,
): (batch: SaleRow[]) => Promise<void> {
  const seen = new Map<bigint, number>();
  return async (batch) => {
    const cards = await cardsOf(
      db,
      batch.map(({ printingId }) => printingId),
    );
    const rows = batch.map((sale) => {
      const { printingId, variant, company, grade, soldPrice, soldAt } = sale;
      const facts = [textKeyOf(variant ?? ''), company, grade, soldPrice, soldAt].join('|');
      const key = Bun.hash.wyhash(printingId + facts);
      seen.set(key, (seen.get(key) ?? 0) + 1);
      return {
        ...sale,
        id: newId(),
        variant: variant && (findVariant(cards.get(printingId), variant)?.variant ?? variant),
        fingerprint: `${facts}|${seen.get(key)}`,
      };
    });
    await db.rows(sql`
      INSERT INTO graded_sales (id, printing_id, variant, company, grade, sold_price, sold_at,
        fingerprint, import_id, file_id)
      SELECT *, ${importId}::int, ${fileId}::int FROM ${given(rows, {
        id: 'text',
        printingId: 'text',
        variant: 'text',
        company: 'text',
        grade: 'float8',
        soldPrice: 'bigint',
        soldAt: 'date',
        fingerprint: 'text',
      })}
      WHERE NOT EXISTS (
        SELECT FROM removed_sales removed
        WHERE (removed.printing_id, removed.fingerprint) = (given.printing_id, given.fingerprint))
      ON CONFLICT DO NOTHING`);
  };
}

/** Removes a wrong sale for good, and resolves to it. Null when there is no such sale. */
export function removeGradedSale(
  db: Database,
  saleId: string,
): Promise<typeof gradedSales.$inferSelect | null> {
  return db.atomically(async () => {
    const [sale] = await db.delete(gradedSales).where(eq(gradedSales.id, saleId)).returning();
    if (!sale) return null;
    const { printingId, fingerprint } = sale;
    if (fingerprint)
      await db.insert(removedSales).values({ printingId, fingerprint }).onConflictDoNothing();
    await markCatalogChanged(db);
    return sale;
  });
}
