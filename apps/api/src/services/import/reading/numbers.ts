import { BadRow } from '../report';

const PLAIN = /^\d*\.?\d+(e[-+]?\d+)?$|^\d+\.$/i;
const DECIMAL_POINT = /^\d{1,3}(,\d{3})+(\.\d+)?$/;
const DECIMAL_COMMA = /^(\d{1,3}(\.\d{3})+|\d*)(,\d+)?$/;
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * A number of zero or more, written with a decimal point or comma. Only `1,234` and `1.234` can be
 * read both ways; a file separated by commas settles that, since it comes from a decimal-point locale.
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
