import type { Direction } from '@tcscan/contracts/deals';
import { quote, type Terms } from '@tcscan/contracts/offer';
import type { CardCopy } from '../lots/lot-edits';

/** Copies of a card in a deal that is not recorded yet. */
export interface DraftLine extends CardCopy {
  key: string;
  direction: Direction;
  quantity: number;
  /** Of one copy. Until it is typed, it follows the market. */
  price?: number | null;
  /** Asked for only once the server has found a copy missing from stock. */
  cost?: number | null;
}

/** Market value going out, and the vendor's usual share of it coming in. */
export function priceOf(line: DraftLine, terms: Terms): number | null {
  if (line.price !== undefined) return line.price;
  const { marketValue, offer } = quote({ ...line, offerOverride: null }, terms);
  return line.direction === 'out' ? marketValue : offer;
}

/** The API takes an item for each copy. */
export const copiesOf = (lines: DraftLine[]): DraftLine[] =>
  lines.flatMap((line) => Array<DraftLine>(line.quantity).fill(line));

/** Messages by field, with "items.3.price" renamed to "<its line's key>.price". */
export function faultsByLine(
  faults: [path: string, message: string][],
  copies: DraftLine[],
): Record<string, string> {
  const byKey = (path: string): string =>
    path.replace(/^items\.(\d+)/, (item, at: string) => copies[Number(at)]?.key ?? item);
  return Object.fromEntries(faults.map(([path, message]) => [byKey(path), message]));
}
