import { BadFile, type FileReport } from '../report';
import { linesOf, type CsvLayout, type CsvRecord } from './csv-records';
import { lacksOrder, orderShownBy, type DayOrder } from './dates';
import { isSplitAmount, readsBothWays, showsDecimalComma } from './numbers';
import { columnKeyOf, Row, type Dialect } from './row';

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
    if (
      !decimalsChecked &&
      cells.some((cell) => cell.length > 4 && cell.length < 12 && readsBothWays(cell))
    ) {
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
