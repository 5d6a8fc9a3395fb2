import { inBatches } from '../../catalog/write/batches';
import type { PriceRow } from '../../catalog/write/prices';
import type { ImportRun } from '../import-run';
import type { ProductDescription } from '../matching/product-finder';
import { notInFuture } from '../reading/dates';
import type { Row } from '../reading/row';
import { BadRow, type FileReport } from '../report';

export interface OpenFile {
  path: string;
  report: FileReport;
  rows: AsyncIterable<Row>;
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
  /** Reads a row as loading it would, for the sync to judge a file before any of it goes in. */
  preview?(row: Row, file: OpenFile): Quote | Skip | null;
}

export type Format = FormatFacts &
  (
    | { load(file: OpenFile, run: ImportRun): Promise<void> }
    /** For a format that comes as thousands of small files. */
    | { loadTogether(files: OpenFile[], run: ImportRun): Promise<void> }
  );

/** What `read` returns for a row that is fine but not for us. */
export class Skip {
  constructor(readonly reason: string) {}
}

export const OTHER_GAME = new Skip('of other games');

export type Placed<Value> = Value & { place: string };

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
      if (value instanceof Skip) report.skipped.add(value.reason);
      else yield Object.assign(value, { place: row.place });
    }
  }
  return inBatches(good(), unitOf);
}

/** The day of a row's price: its own, or else its file's. */
export function priceDateOf(row: Row, { report }: OpenFile): string | null {
  const own = row.day('date');
  return own === null ? report.date : notInFuture(own);
}
