import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PageReview } from '@/features/scan-page';
import type { RecordDetailsProps } from '@/features/scan-result/RecordDetails';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import { SlabSheet } from '@/features/scan-result/SlabSheet';
import { CheckQueue } from '@/features/scan-result/ToCheck';
import type { Scanned } from '@/features/scanned';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { runHints, type Place } from './run-settings';
import { RunSettingsSheet } from './RunSettingsSheet';
import type { Scanner } from './scanner';

interface ScannerSheetsProps extends Pick<RecordDetailsProps, 'actions'> {
  scanner: Scanner;
  shown: Scanned | undefined;
  records: Scanned[];
  places?: Place[];
}

export function ScannerSheets({
  scanner,
  shown,
  records,
  places,
  actions,
}: ScannerSheetsProps): ReactElement | null {
  const sheet = useStore(scanner, (state) => state.sheet);
  const pageKey = useStore(scanner, (state) => state.pageKey);
  const onClose = (): void => scanner.open(null);
  if (sheet === 'settings') return <RunSettingsSheet {...{ places, onClose }} />;
  if (sheet === 'check') return <CheckQueue {...{ records, actions, onClose }} />;
  if (sheet === 'search')
    return <CardSearchSheet open title="Search" onClose={onClose} onPick={scanner.addFound} />;
  if (sheet === 'page' && pageKey)
    return <PageReview pageKey={pageKey} hints={runHints()} onClose={onClose} />;
  if (sheet === 'slab' && shown) return <SlabSheet record={shown} onClose={onClose} />;
  if (sheet === 'record' && shown)
    return <RecordSheet key={shown.key} recordKey={shown.key} {...{ actions, onClose }} />;
  return null;
}
