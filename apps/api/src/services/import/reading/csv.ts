import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse, type CsvError, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { BadFile, type FileReport } from '../report';
import { lacksOrder, orderShownBy, type DayOrder } from './dates';
import { isSplitAmount, readsBothWays, showsDecimalComma } from './numbers';
import { columnKeyOf, Row, type Dialect } from './row';

const DELIMITERS = [',', ';', '\t', '|'];
const TITLE_ROWS = 30;
const MAX_ROW_BYTES = 1_000_000;

const LENIENT: Options = {
  bom: true,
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
  for (const delimiter of DELIMITERS) {
    if (!head.includes(delimiter)) continue;
    for (const to of [1, TITLE_ROWS]) {
      const rows = parseAtOnce(head, { ...LENIENT, delimiter, to });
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

interface CsvRecord {
  cells: string[];
  line: number;
  spansLines: boolean;
}

const lineBreaksIn = (cell: string): number =>
  cell.includes('\n') ? cell.split('\n').length - 1 : 0;

/** The rows after the header. Throws `BadFile` where the rest cannot be told apart. */
async function* linesOf(
  path: string,
  { delimiter, headerAt }: CsvLayout,
  onBytes?: (read: number) => void,
): AsyncGenerator<CsvRecord> {
  let wholeRows = Infinity;
  const parser = parse({ ...LENIENT, delimiter });
  parser.once('skip', (error: CsvError) => (wholeRows = error.records as number));
  const file = createReadStream(path);
  file.on('data', () => onBytes?.(file.bytesRead));
  pipeline(file, parser, () => undefined);

  let [index, line] = [0, 1];
  for await (const cells of parser as AsyncIterable<string[]>) {
    if (index >= wholeRows) break;
    const breaks = cells.reduce((sum, cell) => sum + lineBreaksIn(cell), 0);
    if (index++ > headerAt) yield { cells, line, spansLines: breaks > 0 };
    line += 1 + breaks;
  }
  if (wholeRows < Infinity) {
    const cause = 'the file is cut off, or a quote is never closed';
    throw new BadFile(`line ${line} has no end: ${cause}. Nothing from there on was read.`);
  }
}

/** What the whole file shows about how it is written, for a value that does not show it itself. */
async function evidenceIn<Sign>(
  path: string,
  layout: CsvLayout,
  signIn: (cells: string[]) => Sign | undefined,
): Promise<Sign[]> {
  const signs = new Set<Sign | undefined>();
  try {
    for await (const { cells } of linesOf(path, layout)) signs.add(signIn(cells));
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
  }
  return [...signs].filter((sign) => sign !== undefined);
}

async function dayOrderOf(
  path: string,
  layout: CsvLayout,
  at: number,
): Promise<DayOrder | undefined> {
  const orders = await evidenceIn(path, layout, (cells) => orderShownBy(cells[at]?.trim() ?? ''));
  return orders.length === 1 ? orders[0] : undefined;
}

async function hasDecimalCommas(path: string, layout: CsvLayout): Promise<boolean> {
  const signs = await evidenceIn(path, layout, (cells) => cells.some(showsDecimalComma));
  return signs.includes(true);
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

export async function* csvRows(
  path: string,
  layout: CsvLayout,
  report: FileReport,
  onBytes: (read: number) => void,
): AsyncGenerator<Row> {
  const { columns, delimiter } = layout;
  const repeated = columns.find((key, at) => key && columns.indexOf(key) !== at);
  if (repeated && !repeated.startsWith('ext'))
    throw new BadFile(`two columns are named "${repeated}". Remove or rename one.`);
  const positions = new Map(columns.map((key, at) => [key, at]));
  const width = columns.findLastIndex(Boolean) + 1;
  const dialect: Dialect = { decimalPoint: delimiter === ',' };
  let dateAt = positions.get(columnKeyOf(report.format?.dateColumn ?? '?') || '?');
  // Commas between cells suggest decimal points, but people also quote decimal commas.
  let decimalsChecked = !dialect.decimalPoint;
  let usualLength = columns.length;

  async function* toRow({ cells, line, spansLines }: CsvRecord): AsyncGenerator<Row> {
    if (cells.length >= width && cells.every((cell, at) => columnKeyOf(cell) === columns[at]))
      return;
    report.rows++;
    const place = `line ${line}`;
    if (cells.slice(columns.length).some(isFilled))
      return report.reject(place, `more cells than columns. Put quotes around any "${delimiter}".`);
    if (spansLines && cells.length < width)
      return report.reject(place, 'a quote left open has joined the next lines to this one.');
    if (dateAt !== undefined && lacksOrder(cells[dateAt]?.trim() ?? '')) {
      dialect.dayOrder = await dayOrderOf(path, layout, dateAt);
      dateAt = undefined;
    }
    if (!decimalsChecked && cells.some((cell) => cell.length < 12 && readsBothWays(cell))) {
      dialect.decimalPoint = !(await hasDecimalCommas(path, layout));
      decimalsChecked = true;
    }
    const extraCell = cells.length > usualLength;
    if (
      !extraCell ||
      !cells.some((cell, at) => isSplitAmount(cell, cells[at + 1] ?? '', 'extra-cell'))
    )
      usualLength = Math.max(cells.length, columns.length);
    const splitAmountAt = (key: string): string | undefined => {
      const at = positions.get(key) ?? cells.length;
      const [first = '', second = ''] = [cells[at], cells[at + 1]];
      const evidence = extraCell ? 'extra-cell' : columns[at + 1] === 'low' ? 'low-price' : 'none';
      return isSplitAmount(first, second, evidence) ? `${first},${second}` : undefined;
    };
    const cellAt = (key: string): string | undefined => {
      const at = positions.get(key);
      return at === undefined ? undefined : (cells[at] ?? '');
    };
    yield new Row(place, cellAt, dialect, delimiter === ',' ? splitAmountAt : undefined);
  }

  // Spreadsheets drop empty cells from the ends of rows, so a short row is fine, unless the file
  // stops in it: then its last value may be a part of one, such as 12 of 125.00.
  let short: CsvRecord | undefined;
  try {
    for await (const line of linesOf(path, layout, onBytes)) {
      if (short) yield* toRow(short);
      short = undefined;
      if (!line.cells.some(isFilled)) continue;
      if (line.cells.length < width) short = line;
      else yield* toRow(line);
    }
  } catch (error) {
    if (short) yield* toRow(short);
    throw error;
  }
  if (!short) return;
  if (!/[\r\n]/.test(await Bun.file(path).slice(-2).text()))
    throw new BadFile(`the file is cut off in line ${short.line}, which was not read.`);
  yield* toRow(short);
}
