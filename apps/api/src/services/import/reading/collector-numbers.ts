import { BadRow } from '../report';

const MONTH_FIRST = /^(?<month>\p{L}{3,5})\.?[- ](?<other>\d\d?)$/u;
const MONTH_LAST = /^(?<other>\d\d?)\.?[- ](?<month>\p{L}{3,5})\.?$/u;
const WHOLE_DATE = /^(\d\d?([-/.])\d\d?\2\d{4}|\d{4}([-/.])\d\d?\3\d\d?)\b/;

const MONTHS = new Map(
  ['en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'pt', 'nl'].flatMap((locale) => {
    const names = new Intl.DateTimeFormat(locale, { month: 'short', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, at): [string, number] => [
      names.format(Date.UTC(2000, at)).replace('.', '').toLowerCase(),
      at + 1,
    ]);
  }),
);

/**
 * Undoes what spreadsheets make of a number. They save 6/62 as Jun-62, and 6/12 as 12-Jun or 06-Dec,
 * by their country; of the two parts, the set's total is the larger.
 */
export function restoreCollectorNumber(written: string): string {
  const text = written.replace(/^="(.*)"$|^'(?=\d)/, '$1');
  if (WHOLE_DATE.test(text))
    throw new BadRow(
      `"${text}" is a card number that a spreadsheet took for a date. Format the column as text.`,
    );
  const { month = '', other } = (MONTH_FIRST.exec(text) ?? MONTH_LAST.exec(text))?.groups ?? {};
  // Set codes, such as MAR-12, are written in capitals.
  const monthNumber = month !== month.toUpperCase() && MONTHS.get(month.toLowerCase());
  if (!monthNumber) return text.replace(/^(\d+)\.0$/, '$1');
  return [monthNumber, Number(other)].sort((a, b) => a - b).join('/');
}
