import { DOLLARS, type Denomination } from '@tcscan/contracts/books';
import { PLAIN_COPY, type Copy } from '@tcscan/contracts/copy';
import type { Direction } from '@tcscan/contracts/deals';
import type { CopyCorrections, ScannedVariant, ScanReply } from '@tcscan/contracts/scan';
import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import { totalOf, valueOf, type Totals, type Valuation } from '@tcscan/contracts/valuation';

/** What a card was scanned for. */
export type Destination =
  | { kind: 'list' }
  /** The list, and the collection as well. */
  | { kind: 'binder'; id: string | null }
  /** `reopen`: the vendor is looking at the lot, and knows that it has been offered. */
  | { kind: 'lot'; id: string; inList?: boolean; reopen?: boolean }
  | { kind: 'deal'; id: string; direction: Direction }
  | { kind: 'trade'; side: 'give' | 'get' };

export const LIST: Destination = { kind: 'list' };

/** The one record of a physical card, which every screen reads. */
export interface Scanned extends Omit<ScanReply, 'scanId'> {
  /** Also the id of its scan in history, its collection entry and its lot item. */
  key: string;
  /** Milliseconds since 1970, raised where needed so that each is above the last one's. */
  scannedAt: number;
  destination: Destination;
  status: 'unsent' | 'doubtful' | 'unrecognized' | 'settled';
  /** Why the server would not take the photo of an unrecognized card. */
  refusal?: string;
  chosen: ScannedVariant | null;
  /** Of the chosen printing, the chosen one included. Empty until they are known. */
  variants: ScannedVariant[];
  /** Says which of the server's prices it has, once they have been checked. */
  pricesStamp?: string;
  copy: Copy;
  /** What the user has said of the copy, which outranks what the photo shows. */
  corrections: CopyCorrections;
  /** The run's language, for a photo that does not show one. */
  runLanguage?: string;
  quantity: number;
  /** False for a card that was found by search alone. */
  inHistory: boolean;
  /** The last correction in history that this record has taken in. */
  correctedAt: string | null;
  /** A photo of several cards. Once it is answered it is `removed`, and they name it as `pageId`. */
  isPage: boolean;
  pageId: string | null;
  photoKey: string | null;
  /** The server last said that the collection has it. `useInCollection` adds the waiting edits. */
  entryConfirmed: boolean;
  /** It came from history, so it may have an entry that this device has not heard of. */
  entryUnknown?: boolean;
  /** The lot that it went into. */
  lotId: string | null;
  lotConfirmed: boolean;
  /** Why its destination no longer takes it. */
  stranded: string | null;
  /** Shown nowhere. It is kept until the next start, for Undo and for corrections that come late. */
  removed: boolean;
  /** Where release 0.1 gave the scan or the entry an id of its own. */
  scanId?: string;
  entryId?: string;
}

export type Settled = Scanned & { chosen: ScannedVariant };

export const blankRecord = (key: string, destination: Destination): Scanned => ({
  key,
  scannedAt: 0,
  destination,
  status: 'unsent',
  chosen: null,
  variants: [],
  copy: PLAIN_COPY,
  corrections: {},
  quantity: 1,
  candidates: [],
  twinCount: 0,
  failure: null,
  seen: NOTHING_SEEN,
  corners: null,
  severalCards: false,
  certHeldIn: [],
  inHistory: false,
  correctedAt: null,
  isPage: false,
  pageId: null,
  photoKey: null,
  entryConfirmed: false,
  lotId: null,
  lotConfirmed: false,
  stranded: null,
  removed: false,
});

export const scanIdOf = ({ scanId, key }: Scanned): string => scanId ?? key;
export const entryIdOf = ({ entryId, key }: Scanned): string => entryId ?? key;

export const isSettled = (record: Scanned): record is Settled => record.chosen !== null;

/** Only such a card enters a total. */
export const isCounted = (record: Scanned): record is Settled =>
  isSettled(record) && !record.stranded && !record.removed;

/** The list also shows cards meant for elsewhere for as long as they have not arrived. */
export function isListed(record: Scanned): boolean {
  const { destination: to, removed } = record;
  const own = to.kind === 'list' || to.kind === 'binder' || (to.kind === 'lot' && to.inList);
  return !removed && (own || !isCounted(record));
}

export function nameOfDestination(to: Destination): string {
  if (to.kind === 'deal') return `deal:${to.id}:${to.direction}`;
  if (to.kind === 'trade') return `trade:${to.side}`;
  return to.kind === 'lot' ? `lot:${to.id}` : 'list';
}

/** A long list is added up again after each scan, when all records but one are as they were. */
const values = new WeakMap<Settled, { money: Denomination; value: Valuation }>();

/** Of one copy. */
export function valueOfScanned(record: Settled, money: Denomination = DOLLARS): Valuation {
  const known = values.get(record);
  if (known?.money.currency === money.currency && known.money.perDollar === money.perDollar)
    return known.value;
  const value = valueOf(record.chosen, record.copy, money);
  values.set(record, { money, value });
  return value;
}

/** What a doubtful card may be worth. Null when no candidate has a price. */
export function rangeOf(
  { candidates, copy }: Scanned,
  money: Denomination = DOLLARS,
): { low: number; high: number } | null {
  const values = candidates.flatMap((candidate) => valueOf(candidate, copy, money).market ?? []);
  return values.length > 0 ? { low: Math.min(...values), high: Math.max(...values) } : null;
}

export interface Tally extends Totals {
  /** Cards that wait for the user. */
  toCheck: number;
  /** Photos that wait for the server. */
  unsent: number;
}

export function tallyOf(records: Scanned[], money: Denomination = DOLLARS): Tally {
  const counted = records.filter(isCounted);
  const unsent = records.filter(({ status }) => status === 'unsent').length;
  const lines = counted.map((record) => {
    const { market, estimated } = valueOfScanned(record, money);
    return { market, estimated, quantity: record.quantity };
  });
  return { ...totalOf(lines), toCheck: records.length - counted.length - unsent, unsent };
}
