import { fromCents, type Cents } from '@tcscan/contracts/money';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { rowsAsJson, selectionOf } from '../catalog/json-rows';
import { given, giveWay } from '../catalog/write/batches';
import { productIdIn, resolvePrintings } from '../catalog/write/printings';
import type { Quote } from '../import/formats/format';
import type { Planned } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { ProductFinder } from '../import/matching/product-finder';
import type { Sample } from './file-sample';
import { doubtAbout, signsIn, type Comparison, type Signs } from './plausibility';
import { FILES_SAMPLED_AT_ONCE, type Sampler } from './sampler';

export interface Inspection extends Omit<Sample, 'quotes'> {
  hasPrices: boolean;
  signs: Signs;
  /** The card whose price changes most, for an agent to look up. */
  example?: string;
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
  for (const [place, { quotes }] of samples.entries()) {
    for (const quote of quotes) {
      const { variant, condition, market, date } = quote;
      const id = await printingIdOf(quote, finder);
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

/**
 * Reads files without importing them, and holds a sample of each one's prices against the stored ones.
 * It leaves the sampler at work on `next`.
 */
export async function* inspect<File extends Planned>(
  { db, signal }: ImportRun,
  sampler: Sampler,
  files: File[],
  next: File[],
): AsyncGenerator<Inspection & { each: File }> {
  for (let from = 0; from < files.length; from += FILES_SAMPLED_AT_ONCE) {
    signal.throwIfAborted();
    const some = files.slice(from, from + FILES_SAMPLED_AT_ONCE);
    const samples = await sampler.take(some);
    const rest = files.slice(from + some.length);
    sampler.begin(rest.length > 0 ? rest : next);
    const compared = await compare(db, samples);
    await giveWay();
    for (const [place, { quotes, ...sample }] of samples.entries()) {
      const comparisons = compared.get(place) ?? [];
      const signs = signsIn(comparisons);
      const example = doubtAbout(signs) && (await exampleAmong(db, comparisons));
      yield { ...sample, each: some[place] as File, hasPrices: quotes.length > 0, signs, example };
    }
  }
}
