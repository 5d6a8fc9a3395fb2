import type { OpenFile } from './formats/format';
import type { Row } from './reading/row';
import type { Recognised } from './recognise';
import { BadFile, BadRow, FileReport } from './report';

export interface Findings<Value> {
  values: Value[];
  rejected: number;
  firstProblem?: string;
  /** Gives the same rows again without parsing, once. Absent if the reader had more to give or to report. */
  again?: Recognised['rows'];
}

/** Reads a file's first rows without importing or reporting anything. */
export async function lookThrough<Value>(
  { path, format, rows: rowsOf }: Recognised & { path: string },
  read: (row: Row, file: OpenFile) => Value,
  mostRows = Infinity,
): Promise<Findings<Value>> {
  const found: Findings<Value> = { values: [], rejected: 0 };
  const problem = (line: string): void => void (found.firstProblem ??= line.replace(/^, /, ''));
  const report = new FileReport('', { problem, progress: () => undefined });
  report.format = format;
  const file = { path, report, rows: rowsOf(report, () => undefined) };
  const rows: Row[] = [];
  let whole = true;
  try {
    for await (const row of file.rows) {
      rows.push(row);
      try {
        found.values.push(read(row, file));
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        report.reject(row.place, error.message);
      }
      whole = report.rows < mostRows;
      if (!whole) break;
    }
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
    whole = false;
  }
  async function* again(counted: FileReport): AsyncGenerator<Row> {
    for (const row of rows.splice(0)) {
      counted.rows++;
      yield row;
    }
  }
  return {
    ...found,
    rejected: report.rejected,
    again: whole && rows.length === report.rows ? again : undefined,
  };
}
