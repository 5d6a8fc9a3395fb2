import type { Slab } from '@tcscan/contracts/copy';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { collectionItems as items, stockItems as stock } from '../../db/schema';

/** Where the user has this slab already. Leading zeros, which spreadsheets drop, do not count. */
export async function certificateHeldIn(
  db: Database,
  userId: string,
  { company, cert }: Pick<Slab, 'company' | 'cert'>,
): Promise<('collection' | 'stock')[]> {
  if (!cert) return [];
  const isThatSlab = (heldCompany: SQLWrapper, heldCert: SQLWrapper): SQL =>
    sql`ltrim(${heldCert}, '0') = ltrim(${cert}, '0') AND coalesce(${heldCompany} = ${company}, true)`;
  const counts = {
    collection: await db.$count(
      items,
      and(eq(items.userId, userId), isThatSlab(items.gradeCompany, items.cert)),
    ),
    stock: await db.$count(
      stock,
      and(
        eq(stock.userId, userId),
        gt(stock.quantity, 0),
        isThatSlab(sql`(${stock.slab}->>'company')`, sql`(${stock.slab}->>'cert')`),
      ),
    ),
  };
  return (['collection', 'stock'] as const).filter((place) => counts[place] > 0);
}
