import type { OpenFile } from './formats/format';
import type { Row } from './reading/row';
import type { Recognised } from './recognise';
import { BadFile, BadRow, FileReport } from './report';

export interface Findings<Value> {
  values: Value[];
  rejected: number;
  firstProblem?: string;
  /** It cannot be read to its end. */
  damaged?: string;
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
  try {
    for await (const row of file.rows) {
      try {
        found.values.push(read(row, file));
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        report.reject(row.place, error.message);
      }
      if (report.rows >= mostRows) break;
    }
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
    found.damaged = error.message;
  }
  return { ...found, rejected: report.rejected };
}
