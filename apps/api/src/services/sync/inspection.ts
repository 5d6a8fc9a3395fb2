import { fromCents, type Cents } from '@tcscan/contracts/money';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { rowsAsJson, selectionOf } from '../catalog/json-rows';
import { given, giveWay } from '../catalog/write/batches';
import { productIdIn, resolvePrintings } from '../catalog/write/printings';
import { Skip, type Quote } from '../import/formats/format';
import type { Planned } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { lookThrough } from '../import/look-through';
import { ProductFinder } from '../import/matching/product-finder';
import { doubtAbout, signsIn, type Comparison, type Signs } from './plausibility';

/** More than any set has. Of a larger file, the start speaks for the rest. */
const ROWS_READ = 20_000;
const PRICES_COMPARED = 24;
const FILES_COMPARED_AT_ONCE = 24;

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

/** The stored price beside each quote that has one, by the file's place among `samples`. */
async function compare(db: Database, samples: Sample[]): Promise<Map<number, Comparison[]>> {
  const finder = new ProductFinder(db);
  const rows = [];
  for (const [place, { quotes, fileDate }] of samples.entries()) {
    for (const quote of quotes) {
      const { variant, condition, market } = quote;
      const [id, date] = [await printingIdOf(quote, finder), quote.date ?? fileDate];
      if (id)
        rows.push({ id, productId: productIdIn(id), variant, condition, market, date, place });
    }
  }
  if (rows.length === 0) return new Map();
  const types = {
    id: 'text',
    productId: 'int',
    variant: 'text',
    condition: 'text',
    market: 'int',
    date: 'date',
    place: 'int',
  };
  const comparisons = await rowsAsJson<Comparison & { place: number }>(
    db,
    {
      ...selectionOf(['place', 'market', 'stored', 'monthAgo', 'daysApart']),
      printingId: 'given.id',
    },
    sql`${given(rows, types)}, LATERAL (
      SELECT imported_market AS stored, market_month_ago AS month_ago,
        abs(coalesce(given.date, current_date) - coalesce(prices.date, imported_on)) AS days_apart
      FROM cards JOIN prices ON card_id = cards.id AND prices.condition = given.condition
      WHERE printing_id = coalesce((SELECT id FROM printings WHERE tcgplayer_id = product_id), given.id)
        AND given.variant IN (cards.variant, '') AND imported_market > 0
      LIMIT 1
    ) known`,
  );
  return Map.groupBy(comparisons, ({ place }) => place);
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

type Sample = Pick<Inspection, 'again' | 'mostlyRejected'> & {
  quotes: Quote[];
  fileDate: string | null;
};

async function sampleOf(planned: Planned): Promise<Sample> {
  const [{ preview }, fileDate] = [planned.format, planned.report.date];
  if (!preview) return { quotes: [], fileDate };
  const { values, rejected, firstProblem, again } = await lookThrough(
    { ...planned, path: planned.file.path },
    preview,
    ROWS_READ,
  );
  const usable = values.filter((value): value is Quote | null => !(value instanceof Skip));
  const quotes = usable.filter((quote) => quote !== null);
  return {
    again,
    quotes: spreadOver(quotes, PRICES_COMPARED),
    fileDate,
    mostlyRejected:
      rejected > usable.length
        ? `${rejected} of ${rejected + usable.length} rows are rejected, such as ${firstProblem?.replace(/\.$/, '')}`
        : undefined,
  };
}

/** Reads files without importing them, and holds a sample of each one's prices against the stored ones. */
export async function* inspect<File extends Planned>(
  { db, signal }: ImportRun,
  files: File[],
): AsyncGenerator<Inspection & { each: File }> {
  for (let from = 0; from < files.length; from += FILES_COMPARED_AT_ONCE) {
    const samples: (Sample & { each: File })[] = [];
    for (const each of files.slice(from, from + FILES_COMPARED_AT_ONCE)) {
      signal.throwIfAborted();
      samples.push({ each, ...(await sampleOf(each)) });
      await giveWay();
    }
    const compared = await compare(db, samples);
    for (const [place, { quotes, ...sample }] of samples.entries()) {
      const comparisons = compared.get(place) ?? [];
      const signs = signsIn(comparisons);
      const example = doubtAbout(signs) && (await exampleAmong(db, comparisons));
      yield { ...sample, hasPrices: quotes.length > 0, signs, example };
    }
  }
}
