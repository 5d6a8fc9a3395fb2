import { FORMATS, missingColumns } from './formats';
import { feedPricesFormat } from './formats/feed-prices';
import type { Format } from './formats/format';
import { ratesFormat } from './formats/rates';
import { csvRows } from './reading/csv';
import { possibleHeaders, type CsvLayout } from './reading/csv-records';
import { otherCurrencyIn } from './reading/currency';
import { jsonKeysIn, jsonRows } from './reading/json';
import { ratesXmlRows } from './reading/rates-xml';
import { columnKeyOf, type Row } from './reading/row';
import { BadFile, type FileReport } from './report';

const HEAD_BYTES = 32_768;
const PACKED = /\.(zip|7z|gz|tgz|xlsx?|ods|numbers)$/i;

export interface Recognised {
  format: Format;
  layout: CsvLayout | 'json' | 'xml';
}

export interface Unrecognised {
  /** Null for a file with nothing in it. */
  reason: string | null;
}

function recogniseJson(head: string): Recognised | Unrecognised {
  const keys = jsonKeysIn(head);
  if (/^\s*\[\s*\]\s*$/.test(head)) return { reason: null };
  const format = FORMATS.find((each) => each.feed && missingColumns(each, keys).length === 0);
  // An envelope with no records is read like any other, since it may report a failure.
  const bareEnvelope = keys.includes('success') && !keys.includes('categoryid');
  if (!format && !bareEnvelope)
    return { reason: 'it is JSON, but not TCGCSV groups, products or prices.' };
  return { format: format ?? feedPricesFormat, layout: 'json' };
}

/** A column's key has no symbols, so "Market (€)" would pass for "market". */
function requireDollarHeadings({ amounts }: Format, { columns, headings = [] }: CsvLayout): void {
  if (!amounts) return;
  const keys = amounts.map(columnKeyOf);
  const titles = headings.slice(0, -columns.length);
  const ofAmounts = headings
    .slice(-columns.length)
    .filter((text) => keys.includes(columnKeyOf(text)));
  const reason = otherCurrencyIn([...titles, ...ofAmounts]);
  if (reason) throw new BadFile(reason);
}

function recogniseCsv(head: Buffer): Recognised | Unrecognised {
  let nearest: { format: Format; missing: string[]; present: number } | undefined;
  for (const layout of possibleHeaders(head)) {
    for (const format of FORMATS) {
      const missing = missingColumns(format, layout.columns);
      if (missing.length === 0) {
        requireDollarHeadings(format, layout);
        return { format, layout };
      }
      const present = format.columns.length - missing.length;
      if (missing.length === 1 && present > (nearest?.present ?? 0))
        nearest = { format, missing, present };
    }
  }
  const known = FORMATS.map(({ name }) => name).join(', ');
  return nearest
    ? {
        reason: `to be read as ${nearest.format.name}, it needs a column named "${nearest.missing[0]}".`,
      }
    : { reason: `its header is not that of a format that we read (${known}).` };
}

/** Tells a file's format from its content, since people rename files. */
export async function recognise(path: string): Promise<Recognised | Unrecognised> {
  if (PACKED.test(path)) return { reason: 'unpack it, or save it as CSV, and import the result.' };
  const head = Buffer.from(await Bun.file(path).slice(0, HEAD_BYTES).arrayBuffer());
  const text = head.toString().trimStart();
  if (text === '') return { reason: null };
  if (/^(\{\s*"|\[\s*[{\]])/.test(text)) return recogniseJson(text);
  if (!text.startsWith('<')) return recogniseCsv(head);
  return /<(\w+:)?Cube\b/.test(text)
    ? { format: ratesFormat, layout: 'xml' }
    : { reason: 'it is a web page or XML other than exchange rates.' };
}

export function rowsOf(
  path: string,
  layout: Recognised['layout'],
  report: FileReport,
  onBytes: (read: number) => void = () => undefined,
): AsyncIterable<Row> {
  if (layout === 'json') return jsonRows(path, report);
  return layout === 'xml' ? ratesXmlRows(path, report) : csvRows(path, layout, report, onBytes);
}
