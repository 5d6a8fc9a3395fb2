import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@tcscan/contracts/client';
import type { Page } from '@tcscan/contracts/endpoint';
import {
  correctScan,
  deleteScan,
  getScan,
  listScans,
  restoreScan,
  verdictOf,
  type Candidate,
  type ScanCorrection,
  type ScanRecord,
} from '@tcscan/contracts/scan';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { changePages, useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/api';
import { backgroundApi } from '@/lib/api/client';
import { defineWrite } from '@/lib/outbox';
import { createAccountStore } from '@/lib/session/account-store';
import { serverUrl } from '@/lib/server';
import { followers } from './destinations';
import { blankRecord, isSettled, LIST, scanIdOf, type Scanned } from './record';
import { copyFor, revise, settle } from './revise';
import { allScanned, saveRecords, scannedOf, updateRecords } from './store';
import { keptPhoto } from './stored-photos';

// History on the server and the records on the device, each following the other.

/** A scan that has since been cleared needs no change. */
const isGone = (error: unknown): boolean => error instanceof ApiError && error.code === 'not_found';

const recordOfScan = (id: string): Scanned | undefined =>
  scannedOf(id) ?? allScanned().find(({ scanId }) => scanId === id);

const cardOf = ({ card, prices, estimates, slabValue }: ScanRecord): Scanned['chosen'] =>
  card && { card, prices, estimates, slabValue };

/** Takes in what an agent or another device has corrected, unless this device has more to say. */
function takeCorrections(scan: ScanRecord, justSent?: string): void {
  const record = recordOfScan(scan.id);
  const { correctedAt, corrections } = scan;
  if (!record || !correctedAt || correctedAt <= (record.correctedAt ?? '')) return;
  if (correction.pending().some(({ key, job }) => job.scanId === scan.id && key !== justSent))
    return;
  const chosen = cardOf(scan) ?? undefined;
  updateRecords([record.key], { correctedAt });
  revise(record.key, { ...corrections, chosen }, 'history');
  if (chosen) settle(record.key, chosen, 'history');
}

export const correction = defineWrite<ScanCorrection & { scanId: string }, ScanRecord>({
  name: 'scan-corrections',
  label: () => 'correcting a scan',
  changes: ({ scanId }) => [`scan:${scanId}`],
  invalidates: [listScans, getScan],
  send: ({ scanId, ...body }, { call }) => call(correctScan, { params: { id: scanId }, body }),
  onSent(scan, _, key) {
    takeCorrections(scan, key);
    changePages(listScans, (scans) => scans.map((old) => (old.id === scan.id ? scan : old)));
  },
  onRefused: isGone,
});

followers.set('history', {
  follow(record, { chosen, quantity: _, ...copy }) {
    const { language, unlistedVariant } = record.copy;
    // Against another card, the server would read these two afresh from the photo.
    const body = { ...copy, ...(chosen && { cardId: chosen.card.id, language, unlistedVariant }) };
    if (record.inHistory && Object.keys(body).length > 0)
      correction.add({ ...body, scanId: scanIdOf(record) });
  },
});

const deletion = defineWrite<{ scan: ScanRecord; deleted: boolean }, unknown>({
  name: 'scan-deletions',
  label: ({ deleted }) => (deleted ? 'deleting a scan' : 'restoring a scan'),
  changes: ({ scan }) => [`scan:${scan.id}`],
  invalidates: [listScans],
  send: ({ scan: { id }, deleted }, { call }) =>
    deleted
      ? call(deleteScan, { params: { id }, query: { undoable: 'true' } })
      : call(restoreScan, { params: { id } }),
  onSent(_, { scan, deleted }) {
    const record = recordOfScan(scan.id);
    if (deleted) changePages(listScans, (scans) => scans.filter(({ id }) => id !== scan.id));
    // History took no corrections while the scan was deleted.
    else if (record && isSettled(record))
      followers.get('history')?.follow(record, { ...record.copy, chosen: record.chosen });
  },
  onRefused: (error, { deleted }) => deleted && isGone(error),
});

/** Returns what undoes it. */
export function deleteFromHistory(scan: ScanRecord): () => void {
  deletion.add({ scan, deleted: true });
  return () => deletion.add({ scan, deleted: false });
}

const useLastCorrection = createAccountStore({ name: 'last-correction', version: 1 }, () => ({
  at: 0,
}));

export async function pullCorrections(): Promise<void> {
  const scanned = allScanned().filter(({ inHistory }) => inHistory);
  if (scanned.length === 0) return;
  // The margins allow for a device's clock, and for corrections that commit out of order.
  const oldest = Math.min(...scanned.map(({ scannedAt }) => scannedAt)) - millisecondsInDay;
  const last = useLastCorrection.getState().at;
  const correctedSince = new Date(last ? last - millisecondsInMinute : oldest).toISOString();
  let [cursor, at]: [string | undefined, number] = [undefined, last];
  do {
    const query = { correctedSince, cursor, limit: 200 };
    const page: Page<ScanRecord> = await backgroundApi(listScans, { query });
    for (const scan of page.items) {
      takeCorrections(scan);
      at = Math.max(at, Date.parse(scan.correctedAt ?? ''));
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  if (at > last) useLastCorrection.setState({ at });
}

/** Gives a row of history a record, unless it has one, and returns its key. */
export function openFromHistory(scan: ScanRecord): string {
  const known = recordOfScan(scan.id);
  if (known) {
    takeCorrections(scan);
    return known.key;
  }
  const { id, seen, corners, corrections, correctedAt, pageId, photoKey, card } = scan;
  const doubt = verdictOf([scan]) === 'unrecognized' ? 'unrecognized' : 'doubtful';
  const record: Scanned = {
    ...blankRecord(id, LIST),
    ...{ seen, corners, corrections, correctedAt, pageId, photoKey },
    scannedAt: Date.parse(scan.createdAt),
    status: card ? 'settled' : doubt,
    chosen: cardOf(scan),
    inHistory: true,
    removed: true,
    entryUnknown: true,
  };
  saveRecords([card ? { ...record, copy: copyFor(card, record) } : record]);
  // Changes nothing, and loads the card's variants.
  revise(id, {});
  return id;
}

/** History, with the corrections and deletions that are still on their way. */
export function useScanHistory(): PagedQuery<ScanRecord> {
  const query = usePagedQuery(listScans);
  const [corrected, deletions] = [correction.useJobs(), deletion.useJobs()];
  const data = useMemo(() => {
    if (!query.data) return undefined;
    const scans = new Map(query.data.map((scan) => [scan.id, scan]));
    for (const { scan, deleted } of deletions) {
      if (deleted) scans.delete(scan.id);
      else scans.set(scan.id, scan);
    }
    for (const { scanId } of corrected) {
      const [scan, record] = [scans.get(scanId), recordOfScan(scanId)];
      if (!scan || !record?.chosen) continue;
      const { slabValue = null, ...priced } = record.chosen;
      const shown = { ...priced, slabValue, cardId: priced.card.id, corrections: record.copy };
      scans.set(scanId, { ...scan, ...shown });
    }
    return [...scans.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }, [query.data, corrected, deletions]);
  return { ...query, data } as PagedQuery<ScanRecord>;
}

function useScanDetail(record: Scanned | undefined, wanted: boolean) {
  const params = { id: record ? scanIdOf(record) : '' };
  return useApiQuery(getScan, { params }, { enabled: wanted && record?.inHistory === true }).data;
}

export function useCandidates(record: Scanned | undefined): Candidate[] {
  const own = record?.candidates ?? [];
  const detail = useScanDetail(record, own.length === 0);
  return own.length > 0 ? own : (detail?.candidates ?? own);
}

/** The device's own copy while it has one, and then the server's. */
export function useScanPhoto(record: Scanned | undefined): string | null {
  const key = record?.pageId ?? record?.key;
  const { data: kept } = useQuery({
    queryKey: ['stored-photo', key, record?.status],
    queryFn: async () => (key ? ((await keptPhoto(key))?.uri ?? null) : null),
    gcTime: 0,
  });
  const path = useScanDetail(record, kept === null)?.photoUrl;
  return kept ?? (path ? serverUrl(path) : null);
}
