import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PageReview } from '@/features/scan-page';
import { CardChooser } from '@/features/scan-result/CardChooser';
import type { RecordDetailsProps } from '@/features/scan-result/RecordDetails';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import { SlabSheet } from '@/features/scan-result/SlabSheet';
import { CheckQueue } from '@/features/scan-result/ToCheck';
import { useScanned, useUnfinished, type Destination } from '@/features/scanned';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { runHints, type Place } from './run-settings';
import { RunSettingsSheet } from './RunSettingsSheet';
import type { Scanner } from './scanner';

interface ScannerSheetsProps extends Pick<RecordDetailsProps, 'actions'> {
  scanner: Scanner;
  only?: Destination;
  places?: Place[];
}

export function ScannerSheets({
  scanner,
  only,
  places,
  actions,
}: ScannerSheetsProps): ReactElement | null {
  const sheet = useStore(scanner, (state) => state.sheet);
  const recordKey = useStore(scanner, (state) => state.sheetKey) ?? '';
  const record = useScanned(recordKey);
  const records = useUnfinished(only);
  const onClose = (): void => scanner.open(null);
  switch (sheet) {
    case 'settings':
      return <RunSettingsSheet {...{ places, onClose }} />;
    case 'check':
      return <CheckQueue {...{ records, actions, onClose }} />;
    case 'search':
      return <CardSearchSheet open title="Search" onClose={onClose} onPick={scanner.addFound} />;
    case 'page':
      return <PageReview pageKey={recordKey} hints={runHints()} onClose={onClose} />;
    case 'record':
      return <RecordSheet key={recordKey} {...{ recordKey, actions, onClose }} />;
    case 'chooser':
      return <CardChooser {...{ recordKey, onClose }} reportable={actions !== undefined} />;
    case 'slab':
      return record ? <SlabSheet {...{ record, onClose }} /> : null;
    default:
      return null;
  }
}
