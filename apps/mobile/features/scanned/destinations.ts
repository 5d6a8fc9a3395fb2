import type { Copy } from '@tcscan/contracts/copy';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { isSettled, type Destination, type Settled } from './record';
import { saveRecords, scannedOf, updateRecords } from './store';

// The collection, lots and deals make themselves known here, so that records need not know them.

/** Only the fields that change. */
export type Revision = Partial<Copy> & { chosen?: ScannedVariant; quantity?: number };

/** Where else a scanned card is written down. */
export type Holder = 'history' | 'collection' | 'lot';

interface Receiver<To> {
  /** Why the destination takes no more cards, if it does not. */
  refusalOf?: (destination: To) => string | null;
  receive?: (record: Settled, destination: To) => void;
}

interface Follower {
  follow: (record: Settled, revision: Revision) => void;
  /** Takes the cards out, and returns what puts them back. */
  release?: (records: Settled[]) => () => void;
}

const receivers = new Map<Destination['kind'], Receiver<never>>();
export const followers = new Map<Holder, Follower>();

export function defineDestination<Kind extends Destination['kind']>(
  kind: Kind,
  receiver: Receiver<Extract<Destination, { kind: Kind }>>,
): void {
  receivers.set(kind, receiver);
}

/** Hands a card that has just been settled to what it was scanned for. */
export function deliver(key: string): void {
  const record = scannedOf(key);
  if (!record || !isSettled(record) || record.removed) return;
  const destination = record.destination as never;
  const receiver = receivers.get(record.destination.kind);
  const stranded = receiver?.refusalOf?.(destination);
  if (stranded) updateRecords([key], { stranded });
  else receiver?.receive?.(record, destination);
}

export function moveTo(keys: string[], destination: Destination): void {
  const records = keys.flatMap((key) => scannedOf(key) ?? []);
  saveRecords(records.map((record) => ({ ...record, destination, stranded: null })));
  keys.forEach(deliver);
}
