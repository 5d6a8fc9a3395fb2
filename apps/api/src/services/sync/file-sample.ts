import { productPrintingId } from '../catalog/write/printings';
import { FORMATS } from '../import/formats';
import { placed, Skip, type Format, type Quote, type ReadAhead } from '../import/formats/format';
import { lookThrough, type Findings } from '../import/look-through';
import type { Recognised } from '../import/recognise';

/** More than any set has. Of a larger file, the start speaks for the rest. */
const ROWS_READ = 20_000;
const PRICES_COMPARED = 24;

/** Only plain data, since it goes to a worker. */
export interface FileToSample extends Pick<Recognised, 'layout'> {
  path: string;
  formatName: string;
  date: string | null;
}

export interface Sample {
  quotes: Quote[];
  /** Says so, if most of its rows would be rejected. */
  mostlyRejected?: string;
  /** Absent where loading has more to read or something to report. */
  readAhead?: ReadAhead;
}

/** At most `count` items, evenly spaced. */
export function spreadOver<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  return Array.from({ length: Math.min(count, items.length) }).flatMap(
    (_, at) => items[Math.floor(at * step)] ?? [],
  );
}

const isUsable = <Value>(value: Value | Skip): value is Value => !(value instanceof Skip);

function sampleFrom({ report, firstProblem }: Findings<unknown>, usable: (Quote | null)[]): Sample {
  const { rejected } = report;
  return {
    quotes: spreadOver(
      usable.filter((quote) => quote !== null),
      PRICES_COMPARED,
    ),
    mostlyRejected:
      rejected > usable.length
        ? `${rejected} of ${rejected + usable.length} rows are rejected, such as ${firstProblem?.replace(/\.$/, '')}`
        : undefined,
  };
}

export async function sampleOf({ formatName, ...rest }: FileToSample): Promise<Sample> {
  const format = FORMATS.find(({ name }) => name === formatName) as Format;
  const file = { ...rest, format };
  if (!('reader' in format)) {
    if (!format.preview) return { quotes: [] };
    const found = await lookThrough(file, format.preview, ROWS_READ);
    return sampleFrom(found, found.values.filter(isUsable));
  }

  const read = format.reader();
  const found = await lookThrough(
    file,
    (row, open) => placed(read(row, open), row, open.report),
    ROWS_READ,
  );
  const values = found.values.filter((value) => value !== undefined);
  const { rows, rejected, skipped, sealedNames } = found.report;
  const sample = sampleFrom(
    found,
    values.map(
      ({ productId, price }) => price && { ...price, printingId: productPrintingId(productId) },
    ),
  );
  if (!found.whole || rejected > 0) return sample;
  return { ...sample, readAhead: { rows, skipped, sealedNames, values: JSON.stringify(values) } };
}
