import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse, type CsvError, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { decodeBuffer, DecodeStream } from 'encoding-sniffer';
import { BadFile } from '../report';
import { columnKeyOf } from './row';

const DELIMITERS = [',', ';', '\t', '|'];
const TITLE_ROWS = 30;
const MAX_ROW_BYTES = 1_000_000;

/** UTF-8, unless a byte order mark says otherwise. The parser's own UTF-16 garbles a cell with a stray quote. */
const ENCODING = { transportLayerEncodingLabel: 'utf-8' };

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  skip_records_with_error: true,
  max_record_size: MAX_ROW_BYTES,
};

export interface CsvLayout {
  delimiter: string;
  /** How many rows precede the header. */
  headerAt: number;
  columns: string[];
  /** The header's cells and those above it, as written. */
  headings?: string[];
}

/** Every way to read a file's first rows as a header, likeliest first. */
export function* possibleHeaders(head: Buffer): Generator<CsvLayout> {
  const text = decodeBuffer(head, ENCODING);
  for (const delimiter of DELIMITERS) {
    if (!text.includes(delimiter)) continue;
    for (const to of [1, TITLE_ROWS]) {
      const rows = parseAtOnce(text, { ...LENIENT, delimiter, to });
      for (const [headerAt, cells] of rows.entries())
        yield {
          delimiter,
          headerAt,
          columns: cells.map(columnKeyOf),
          headings: rows.slice(0, headerAt + 1).flat(),
        };
    }
  }
}

export interface CsvRecord {
  cells: string[];
  line: number;
  spansLines: boolean;
}

function lineBreaksIn(cells: string[]): number {
  let breaks = 0;
  for (const cell of cells)
    for (let at = cell.indexOf('\n'); at >= 0; at = cell.indexOf('\n', at + 1)) breaks++;
  return breaks;
}

/** The rows after the header. Throws `BadFile` where the rest cannot be told apart. */
export async function* linesOf(
  path: string,
  { delimiter, headerAt }: CsvLayout,
  onBytes?: (read: number) => void,
): AsyncGenerator<CsvRecord> {
  let wholeRows = Infinity;
  const parser = parse({ ...LENIENT, delimiter });
  parser.once('skip', (error: CsvError) => (wholeRows = error.records as number));
  const file = createReadStream(path);
  file.on('data', () => onBytes?.(file.bytesRead));
  pipeline(file, new DecodeStream(ENCODING), parser, () => undefined);

  let [index, line] = [0, 1];
  for await (const cells of parser as AsyncIterable<string[]>) {
    if (index >= wholeRows) break;
    const breaks = lineBreaksIn(cells);
    if (index++ > headerAt) yield { cells, line, spansLines: breaks > 0 };
    line += 1 + breaks;
  }
  if (wholeRows < Infinity) {
    const cause = 'the file is cut off, or a quote is never closed';
    throw new BadFile(`line ${line} has no end: ${cause}. Nothing from there on was read.`);
  }
}
