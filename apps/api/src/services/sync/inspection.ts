import { fromCents, type Cents } from '@tcscan/contracts/money';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { rowsAsJson } from '../catalog/json-rows';
import { given, giveWay } from '../catalog/write/batches';
import { productIdIn, resolvePrintings } from '../catalog/write/printings';
import { Skip, type Quote } from '../import/formats/format';
import type { Planned } from '../import/import-files';
import { lookThrough } from '../import/look-through';
import type { ProductFinder } from '../import/matching/product-finder';
import { doubtAbout, NO_SIGNS, signsIn, type Comparison, type Signs } from './plausibility';

/** More than any set has. Of a larger file, the start speaks for the rest. */
const ROWS_READ = 20_000;
const PRICES_COMPARED = 24;

export interface Inspection {
  hasPrices: boolean;
  signs: Signs;
  /** The card whose price changes most, for an agent to look up. */
  example?: string;
  again?: Planned['rows'];
  /** Says so, if most of its rows would be rejected. */
  mostlyRejected?: string;
}

/** At most `count` items, evenly spaced. */
export function spreadOver<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  return Array.from({ length: Math.min(count, items.length) }).flatMap(
    (_, at) => items[Math.floor(at * step)] ?? [],
  );
}

async function printingIdOf(quote: Quote, finder: ProductFinder): Promise<string | undefined> {
  if ('printingId' in quote) return quote.printingId;
  const found = await finder.find(quote.product);
  return found.find(({ language }) => language === quote.product.language)?.id;
}

async function compare(
  db: Database,
  quotes: Quote[],
  fileDate: string | null,
  finder: ProductFinder,
): Promise<Comparison[]> {
  const rows = [];
  for (const quote of quotes) {
    const { variant, condition, market, date } = quote;
    const id = await printingIdOf(quote, finder);
    if (id)
      rows.push({
        id,
        productId: productIdIn(id),
        variant,
        condition,
        market,
        date: date ?? fileDate,
      });
  }
  if (rows.length === 0) return [];
  const types = {
    id: 'text',
    productId: 'int',
    variant: 'text',
    condition: 'text',
    market: 'int',
    date: 'date',
  };
  return rowsAsJson<Comparison>(
    db,
    sql`
    SELECT given.id AS "printingId", given.market, known.*
    FROM ${given(rows, types)}, LATERAL (
      SELECT imported_market AS stored, market_month_ago AS "monthAgo",
        abs(coalesce(given.date, current_date) - coalesce(prices.date, imported_on)) AS "daysApart"
      FROM cards JOIN prices ON card_id = cards.id AND prices.condition = given.condition
      WHERE printing_id = coalesce((SELECT id FROM printings WHERE tcgplayer_id = product_id), given.id)
        AND given.variant IN (cards.variant, '') AND imported_market > 0
      LIMIT 1
    ) known`,
  );
}

async function exampleAmong(db: Database, comparisons: Comparison[]): Promise<string | undefined> {
  const change = ({ market, stored }: Comparison): number => Math.abs((market ?? 0) - stored);
  const [largest] = comparisons.toSorted((a, b) => change(b) - change(a));
  const card =
    largest && (await resolvePrintings(db, [largest.printingId])).get(largest.printingId);
  const dollars = (cents: Cents | null): string =>
    cents === null ? 'none' : `$${fromCents(cents).toFixed(2)}`;
  return (
    card &&
    `${card.name}, ${card.setName}: from ${dollars(largest.stored)} to ${dollars(largest.market)}`
  );
}

/** Reads a file without importing it, and holds a sample of its prices against the stored ones. */
export async function inspect(
  db: Database,
  planned: Planned,
  finder: ProductFinder,
): Promise<Inspection> {
  const { preview } = planned.format;
  if (!preview) return { hasPrices: false, signs: NO_SIGNS };
  const { values, rejected, firstProblem, again } = await lookThrough(
    { ...planned, path: planned.file.path },
    preview,
    ROWS_READ,
  );
  const usable = values.filter((value): value is Quote | null => !(value instanceof Skip));
  const quotes = usable.filter((quote) => quote !== null);
  const comparisons = await compare(
    db,
    spreadOver(quotes, PRICES_COMPARED),
    planned.report.date,
    finder,
  );
  const signs = signsIn(comparisons);
  await giveWay();
  return {
    again,
    hasPrices: quotes.length > 0,
    signs,
    example: doubtAbout(signs) && (await exampleAmong(db, comparisons)),
    mostlyRejected:
      rejected > usable.length
        ? `${rejected} of ${rejected + usable.length} rows are rejected, such as ${firstProblem?.replace(/\.$/, '')}`
        : undefined,
  };
}
