import { BadRow } from '../report';

const PLAIN = /^\d*\.?\d+(e[-+]?\d+)?$|^\d+\.$/i;
const DECIMAL_POINT = /^\d{1,3}(,\d{3})+(\.\d+)?$/;
const DECIMAL_COMMA = /^(\d{1,3}(\.\d{3})+|\d*)(,\d+)?$/;
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

const SHOWS_DECIMAL_COMMA = /^\$?\s?(\d+,\d\d?|\d{1,3}(\.\d{3})+,\d+)\s?\$?$|^\d\d?\.\d\d?\.\d{4}$/;

export const readsBothWays = (cell: string): boolean =>
  /^[\s$USD]*[1-9]\d{0,2}[.,]\d{3}[\s$USD]*$/.test(cell);

/** A decimal comma, or a date as the countries that use one write it. */
export const showsDecimalComma = (cell: string): boolean => SHOWS_DECIMAL_COMMA.test(cell.trim());

/**
 * Whether two cells of a comma-separated row are more likely one amount. A row with more cells than
 * the others is evidence enough; otherwise the second must look like the rest of a thousand.
 */
export function isSplitAmount(
  first: string,
  second: string,
  evidence: 'extra-cell' | 'low-price' | 'none',
): boolean {
  const [, sign, whole] = /^\s*((?:US)?\$)?\s?(\d{1,3})$/.exec(first) ?? [];
  if (!whole || !/^\d{1,3}(\.\d+)?\s*(\$|USD)?\s*$/.test(second)) return false;
  if (evidence === 'extra-cell') return true;
  if (!/^\d{3}/.test(second)) return false;
  return (
    !!sign ||
    second.startsWith('0') ||
    (evidence === 'low-price' && parseFloat(second) > +whole * 10)
  );
}

/**
 * A number of zero or more, written with a decimal point or comma. Only `1,234` and `1.234` can be
 * read both ways; `decimalPoint` says that the file is known to come from a decimal-point locale.
 */
export function parseNumber(written: string, decimalPoint: boolean): number {
  const text = written.replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '');
  if (!decimalPoint && EITHER.test(text)) {
    const [whole, rest] = text.split(/[.,]/);
    throw new BadRow(
      `"${written}" could be ${whole}${rest} or ${whole}.${rest}. Write two or four decimals.`,
    );
  }
  if (PLAIN.test(text)) return Number(text);
  if (DECIMAL_POINT.test(text)) return Number(text.replaceAll(',', ''));
  if (text && DECIMAL_COMMA.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  throw new BadRow(`"${written}" is not a number of zero or more.`);
}
