import { useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { UserError } from '@/lib/errors';
import { useMoney } from '@/lib/money';
import { openAccountFolder } from '@/lib/session/account-store';
import {
  blankRecord,
  isCounted,
  isListed,
  nameOfDestination,
  tallyOf,
  type Destination,
  type Scanned,
  type Tally,
} from './record';

export const MAX_LISTED = 5000;

/** Oldest first. */
const useRecords = create(() => ({ records: new Map<string, Scanned>() }));

export const allScanned = (): Scanned[] => [...useRecords.getState().records.values()];
export const scannedOf = (key: string): Scanned | undefined =>
  useRecords.getState().records.get(key);

/** A card that its lot has confirmed is the lot's alone from the next start on. */
const outlastsRestart = (record: Scanned): boolean =>
  isListed(record) || (isCounted(record) && !record.lotConfirmed);

/** What no screen could do without. A whole schema would slow the start with a long list. */
const essentials = z.object({
  key: z.string(),
  destination: z.object({ kind: z.string() }),
  chosen: z.object({ card: z.object({ id: z.string() }), prices: z.array(z.unknown()) }).nullable(),
});

function read(stored: Scanned): Scanned {
  essentials.parse(stored);
  return { ...blankRecord(stored.key, stored.destination), ...stored };
}

const store = openAccountFolder('scanned', read, (stored) =>
  useRecords.setState({
    records: new Map(
      stored.sort((a, b) => a.scannedAt - b.scannedAt).map((record) => [record.key, record]),
    ),
  }),
);

export function saveRecords(changed: Scanned[]): void {
  if (changed.length === 0) return;
  const records = new Map(useRecords.getState().records);
  for (const record of changed) {
    records.set(record.key, record);
    // A settled card's candidates are most of its size, and history has them.
    const stored = record.chosen ? { ...record, candidates: [] } : record;
    store(record.key, outlastsRestart(record) ? stored : null);
  }
  useRecords.setState({ records });
}

export function updateRecords(keys: string[], changes: Partial<Scanned>): void {
  saveRecords(keys.flatMap((key) => scannedOf(key) ?? []).map((old) => ({ ...old, ...changes })));
}

export function forgetRecord(key: string): void {
  const records = new Map(useRecords.getState().records);
  records.delete(key);
  store(key, null);
  useRecords.setState({ records });
}

export function checkRoom(): void {
  if (allScanned().filter(isListed).length >= MAX_LISTED)
    throw new UserError(
      `The list is full at ${MAX_LISTED.toLocaleString()} cards. Add them to your collection or clear it.`,
    );
}

let lastScannedAt = 0;

export function newRecord(key: string, destination: Destination): Scanned {
  lastScannedAt = Math.max(Date.now(), lastScannedAt + 1);
  return { ...blankRecord(key, destination), scannedAt: lastScannedAt };
}

export const useScanned = (key: string | null | undefined): Scanned | undefined =>
  useRecords(({ records }) => records.get(key ?? ''));

function useNewestFirst(wanted: (record: Scanned) => boolean): Scanned[] {
  const newestFirst = ({ records }: { records: Map<string, Scanned> }): Scanned[] =>
    [...records.values()].filter(wanted).sort((a, b) => b.scannedAt - a.scannedAt);
  return useRecords(useShallow(newestFirst));
}

export const useHasDealCards = (): boolean =>
  useRecords(({ records }) =>
    [...records.values()].some(
      ({ destination, removed }) => destination.kind === 'deal' && !removed,
    ),
  );

export const useScanList = (): Scanned[] => useNewestFirst(isListed);

const isFor =
  (destination: Destination) =>
  (record: Scanned): boolean =>
    !record.removed && nameOfDestination(record.destination) === nameOfDestination(destination);

/** Oldest first. */
export const scannedFor = (destination: Destination): Scanned[] =>
  allScanned().filter(isFor(destination));

export const useScannedFor = (destination: Destination): Scanned[] =>
  useNewestFirst(isFor(destination));

/** What waits for the user or the server, of a destination's cards or else of the list's. */
export const useUnfinished = (only?: Destination): Scanned[] =>
  useNewestFirst((record) => !isCounted(record) && (only ? isFor(only) : isListed)(record));

/** In reading order. */
export const usePageCards = (pageKey: string): Scanned[] =>
  useRecords(
    useShallow(({ records }) =>
      [...records.values()].filter(({ pageId, removed }) => pageId === pageKey && !removed),
    ),
  );

export function useTally(): Tally {
  const [records, money] = [useScanList(), useMoney()];
  return useMemo(() => tallyOf(records, money), [records, money]);
}
