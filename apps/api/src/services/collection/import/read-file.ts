import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_ENTRIES } from '@tcscan/contracts/collection';
import type { LineNote } from '@tcscan/contracts/collection-files';
import { invalidField } from '../../../errors';
import { giveWay, inBatches } from '../../catalog/write/batches';
import { csvRows } from '../../import/reading/csv';
import type { CsvLayout } from '../../import/reading/csv-records';
import { BadFile, BadRow, FileReport } from '../../import/report';
import { fieldsRead, findHeader } from './columns';
import { lineOf, readRow, type FileContext, type ImportRow } from './read-row';
import type { MatchedRow, RowMatcher } from './row-matcher';

const HEAD_BYTES = 32_768;
const NO_HEADER =
  'That is not a collection in CSV. It needs a header row with columns such as Name, Set and Number.';

export interface ReadFile {
  entries: MatchedRow[];
  unmatched: LineNote[];
  fields: string[];
}

/** Keeps every rejected row, where the operator's report lists only the first. */
class Rejections extends FileReport {
  readonly lines: LineNote[] = [];

  constructor() {
    super('', { problem() {}, progress() {} });
  }

  override reject(place: string, reason: string): void {
    this.lines.push({ line: lineOf(place), reason });
  }
}

async function* rowsOf(
  path: string,
  layout: CsvLayout,
  file: FileContext,
  report: Rejections,
): AsyncGenerator<ImportRow> {
  for await (const row of csvRows(path, layout, report, () => undefined)) {
    if (report.rows > MAX_ENTRIES)
      throw new BadFile(`it has more than ${MAX_ENTRIES.toLocaleString('en')} rows.`);
    try {
      yield* readRow(row, file);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      report.reject(row.place, error.message);
    }
  }
}

/** Every row ends up in `entries` or in `unmatched`. A file that cannot be read to its end is refused whole. */
export async function readCollectionFile(
  upload: Blob,
  money: Pick<FileContext, 'currency' | 'perDollar'>,
  matcher: RowMatcher,
): Promise<ReadFile> {
  const header = findHeader(Buffer.from(await upload.slice(0, HEAD_BYTES).arrayBuffer()));
  if (!header) throw invalidField('file', NO_HEADER);
  const { columns, layout } = header;
  const file = { ...money, columns, decimalPoint: layout.delimiter === ',' };
  const [report, entries] = [new Rejections(), [] as MatchedRow[]];

  const folder = await mkdtemp(join(tmpdir(), 'tcscan-collection-'));
  try {
    const path = join(folder, 'upload.csv');
    await Bun.write(path, upload);
    for await (const rows of inBatches(rowsOf(path, layout, file, report))) {
      for (const [at, match] of (await matcher.match(rows)).entries()) {
        if (typeof match === 'string') report.reject(`line ${rows[at]?.line}`, match);
        else entries.push(match);
      }
      await giveWay();
    }
  } catch (error) {
    throw error instanceof BadFile
      ? invalidField('file', `Nothing was imported: ${error.message}`)
      : error;
  } finally {
    await rm(folder, { recursive: true });
  }
  const unmatched = new Map(report.lines.map((note) => [note.line, note]));
  return {
    entries,
    unmatched: [...unmatched.values()].sort((a, b) => a.line - b.line),
    fields: fieldsRead(columns),
  };
}
