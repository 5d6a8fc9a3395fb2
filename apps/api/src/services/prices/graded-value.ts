import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const SALES_IN_MEDIAN = 5;

/** Columns or expressions of the surrounding query. */
interface Slab {
  cardId: SQLWrapper;
  company: SQLWrapper;
  grade: SQLWrapper;
}

/**
 * What a graded card is worth: the median of its last five sales at that company and grade. A sale
 * of unknown variant counts only where the printing has a single variant.
 *
 * A subquery for a lateral join. It always has one row: `cents`, null without sales, and
 * `sold_on`, the dates of those sales as text, newest first.
 */
export function gradedValue({ cardId, company, grade }: Slab): SQL {
  return sql`(
    SELECT round((percentile_cont(0.5) WITHIN GROUP (ORDER BY sold_price))::numeric)::bigint AS cents,
      coalesce(array_agg(sold_at::text ORDER BY sold_at DESC), '{}') AS sold_on
    FROM (
      SELECT sale.sold_price, sale.sold_at
      FROM cards sold JOIN graded_sales sale USING (printing_id)
      WHERE sold.id = ${cardId} AND sale.company = ${company} AND sale.grade = ${grade}
        AND (sale.variant = sold.variant OR sale.variant IS NULL AND NOT EXISTS (
          SELECT FROM cards other WHERE other.printing_id = sold.printing_id AND other.id <> sold.id
        ))
      ORDER BY sale.sold_at DESC, sale.id DESC
      LIMIT ${SALES_IN_MEDIAN}
    ) latest
  )`;
}
