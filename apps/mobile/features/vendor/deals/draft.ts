import type { Copy } from '@tcscan/contracts/copy';
import {
  cashFor,
  DIRECTIONS_OF,
  type Cash,
  type DealType,
  type Direction,
} from '@tcscan/contracts/deals';
import { quote, type Terms } from '@tcscan/contracts/offer';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { isCounted, scannedFor, type Destination, type Scanned } from '@/features/scanned';

export type TypedCash = Record<keyof Cash, number | null>;

/** Of one copy. */
export interface Amounts {
  /** Until it is typed, it follows the market. */
  price?: number | null;
  /** Asked for only once the server has found a copy missing from stock. */
  cost?: number | null;
}

/** A deal that is not recorded yet. Its cards are the records that have it for their destination. */
export interface Draft {
  /** Also the id of the deal, and the Idempotency-Key of every attempt to record it. */
  id: string;
  type: DealType;
  /** Fixed, so that prices do not change their currency under the vendor's hands. */
  terms: Terms;
  /** By the record's key. */
  amounts: Record<string, Amounts | undefined>;
  /** Null follows the prices. */
  cash: TypedCash | null;
  /** By "cashIn", "cashOut", "<record's key>.price" and ".cost"; "deal" sums them up. */
  faults: Record<string, string | undefined>;
}

export interface DraftLine extends ScannedVariant, Copy, Amounts {
  key: string;
  direction: Direction;
  quantity: number;
}

export const sideOf = ({ id }: Pick<Draft, 'id'>, direction: Direction): Destination => ({
  kind: 'deal',
  id,
  direction,
});

export const recordsOf = (draft: Draft): Scanned[] =>
  DIRECTIONS_OF[draft.type].flatMap((direction) => scannedFor(sideOf(draft, direction)));

export function linesOf(draft: Draft, records = recordsOf(draft)): DraftLine[] {
  return records
    .filter(isCounted)
    .flatMap(({ key, chosen, copy, quantity, destination: to }) =>
      to.kind === 'deal'
        ? [{ ...chosen, ...copy, ...draft.amounts[key], key, quantity, direction: to.direction }]
        : [],
    );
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

export const cashOf = ({ cash, terms }: Draft, lines: DraftLine[]): TypedCash =>
  cash ?? cashFor(copiesOf(lines).map((line) => ({ ...line, price: priceOf(line, terms) })));

/** Messages by field, with "items.3.price" renamed to "<its line's key>.price". */
export function faultsByLine(
  faults: [path: string, message: string][],
  itemKeys: string[],
): Record<string, string> {
  const byKey = (path: string): string =>
    path.replace(/^items\.(\d+)/, (item, at: string) => itemKeys[Number(at)] ?? item);
  return Object.fromEntries(faults.map(([path, message]) => [byKey(path), message]));
}
