import { inBatches } from '../../catalog/write/batches';
import type { PriceRow } from '../../catalog/write/prices';
import type { ImportRun } from '../import-run';
import type { ProductDescription } from '../matching/product-finder';
import { notInFuture } from '../reading/dates';
import type { Row } from '../reading/row';
import { BadRow, type FileReport } from '../report';

/** All that reading a sound file of the feed gave, so that it need not be read again. */
export interface ReadAhead extends Pick<FileReport, 'rows' | 'sealedNames'> {
  skipped: Map<string, number>;
  /** The good rows as JSON, which passes between threads and waits in memory far more cheaply than objects. */
  values: string;
}

export interface OpenFile {
  path: string;
  report: FileReport;
  rows: AsyncIterable<Row>;
  readAhead?: ReadAhead;
}

export type RowReader<Value> = (row: Row, file: OpenFile) => Value;

export type FeedPrice = Omit<PriceRow, 'printingId'>;

export interface FeedRow {
  productId: number;
  price: FeedPrice | null;
}

/** A row's price, and how the row names its printing. */
export type Quote = Omit<PriceRow, 'printingId'> &
  ({ printingId: string } | { product: ProductDescription & { language: string } });

interface FormatFacts {
  name: string;
  /** A file with all of these columns is of this format. A list means any one of its names. */
  columns: (string | string[])[];
  dateColumn?: string;
  /** The columns that hold US dollars. */
  amounts?: string[];
  /** One of the product feed's: it may be JSON, and `last-updated.txt` dates it. */
  feed?: true;
  /** It says which cards and sets exist, so it goes before the files that price them. */
  describesCards?: true;
  /** Reads a row as `load` would, for the sync to judge a file before any of it goes in. */
  preview?: RowReader<Quote | Skip | null>;
}

/** For the feed's products and prices, which come as thousands of small files. */
interface LoadedTogether {
  /** Makes the reader of one file. */
  reader(): RowReader<FeedRow | Skip>;
  loadTogether(files: OpenFile[], run: ImportRun): Promise<void>;
}

export type Format = FormatFacts &
  ({ load(file: OpenFile, run: ImportRun): Promise<void> } | LoadedTogether);

/** What `read` returns for a row that is fine but not for us. */
export class Skip {
  constructor(readonly reason: string) {}
}

export const OTHER_GAME = new Skip('of other games');

export type Placed<Value> = Value & { place: string };

/** The value with its row's place. One that is skipped is only counted. */
export function placed<Value extends object>(
  value: Value | Skip,
  { place }: Row,
  report: FileReport,
): Placed<Value> | undefined {
  if (!(value instanceof Skip)) return Object.assign(value, { place });
  report.skipped.add(value.reason);
}

/** The file's good rows, in batches. The others are counted and reported on the way. */
export function readBatches<Value extends object>(
  { rows, report }: OpenFile,
  read: (row: Row) => Value | Skip,
  unitOf?: (value: Value) => unknown,
): AsyncGenerator<Placed<Value>[]> {
  async function* good(): AsyncGenerator<Placed<Value>> {
    for await (const row of rows) {
      let value: Value | Skip;
      try {
        value = read(row);
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        report.reject(row.place, error.message);
        continue;
      }
      const kept = placed(value, row, report);
      if (kept) yield kept;
    }
  }
  return inBatches(good(), unitOf);
}

/** The day of a row's price: its own, or else its file's. */
export function priceDateOf(row: Row, { report }: OpenFile): string | null {
  const own = row.day('date');
  return own === null ? report.date : notInFuture(own);
}
