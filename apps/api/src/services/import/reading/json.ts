import { z } from 'zod';
import { BadFile, type FileReport } from '../report';
import { columnKeyOf, Row } from './row';

/** A JSON file is read whole. The feed has one a set, and its largest are about a tenth of this. */
export const MAX_JSON_BYTES = 100_000_000;

const contentSchema = z.union([
  z.array(z.unknown()),
  z.object({
    success: z.boolean().optional(),
    errors: z.array(z.unknown()).optional(),
    results: z.array(z.unknown()).nullish(),
  }),
]);

/** The keys near a JSON file's start, which stand in for a header. */
export function jsonKeysIn(head: string): string[] {
  return Array.from(new Set(head.match(/"\w+"(?=\s*:)/g)), columnKeyOf);
}

async function readRecords(path: string): Promise<unknown[]> {
  const file = Bun.file(path);
  if (file.size > MAX_JSON_BYTES)
    throw new BadFile(
      `a JSON file can be at most ${MAX_JSON_BYTES / 1e6} MB. Use one a set, or CSV.`,
    );
  const json: unknown = await file.json().catch(() => {
    throw new BadFile(
      'it is not whole JSON: the file is cut off or damaged. Nothing in it was read.',
    );
  });
  const content = contentSchema.safeParse(json).data;
  if (Array.isArray(content)) return content;
  if (content?.success === false)
    throw new BadFile(
      `its source reported a failure: ${JSON.stringify(content.errors ?? []).slice(0, 200)}`,
    );
  if (!content?.results) throw new BadFile('it is neither a list nor an object with "results".');
  return content.results;
}

/** A record's fields under the names that the feed's CSV gives them. */
function cellsOf(record: object, keyOf: (name: string) => string): Map<string, string> {
  const cells = new Map<string, string>();
  for (const [name, value] of Object.entries(record)) {
    if (name !== 'extendedData') cells.set(keyOf(name), String(value ?? ''));
    else if (Array.isArray(value))
      for (const extra of value) cells.set(keyOf(`ext${extra?.name}`), String(extra?.value ?? ''));
  }
  return cells;
}

export async function* jsonRows(path: string, report: FileReport): AsyncGenerator<Row> {
  const keys = new Map<string, string>();
  const keyOf = (name: string): string =>
    keys.get(name) ?? (keys.set(name, columnKeyOf(name)).get(name) as string);
  for (const record of await readRecords(path)) {
    const place = `record ${++report.rows}`;
    if (typeof record !== 'object' || record === null) {
      report.reject(place, 'it is not an object.');
      continue;
    }
    const cells = cellsOf(record, keyOf);
    yield new Row(place, (key) => cells.get(key), { decimalPoint: true });
  }
}
