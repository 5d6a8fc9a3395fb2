import type { RowReader } from './formats/format';
import { rowsOf, type Recognised } from './recognise';
import { BadFile, BadRow, FileReport } from './report';

export interface Findings<Value> {
  values: Value[];
  /** A report of its own, which nobody hears. */
  report: FileReport;
  firstProblem?: string;
  /** It was read to its end. */
  whole: boolean;
}

/** Reads a file's first rows without importing or reporting anything. */
export async function lookThrough<Value>(
  { path, format, layout, date = null }: Recognised & { path: string; date?: string | null },
  read: RowReader<Value>,
  mostRows = Infinity,
): Promise<Findings<Value>> {
  const problem = (line: string): void => void (found.firstProblem ??= line.replace(/^, /, ''));
  const report = new FileReport('', { problem, progress: () => undefined });
  Object.assign(report, { format, date });
  const found: Findings<Value> = { values: [], report, whole: false };
  const file = { path, report, rows: rowsOf(path, layout, report) };
  try {
    for await (const row of file.rows) {
      try {
        found.values.push(read(row, file));
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        report.reject(row.place, error.message);
      }
      if (report.rows >= mostRows) return found;
    }
    found.whole = true;
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
  }
  return found;
}
