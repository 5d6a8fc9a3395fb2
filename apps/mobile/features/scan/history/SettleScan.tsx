import {
  correctScan,
  getScan,
  listScans,
  verdictOf,
  type ScanRecord,
} from '@tcscan/contracts/scan';
import type { ReactElement } from 'react';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { CardChooser } from '@/features/scanner/CardChooser';

/** Lets the user name the card of a scan that was left without one. */
export function SettleScan({
  scan,
  onClose,
}: {
  scan: ScanRecord;
  onClose: () => void;
}): ReactElement {
  const params = { id: scan.id };
  const detail = useApiQuery(getScan, { params });
  const correct = useApiMutation(correctScan, { invalidates: [listScans], onSuccess: onClose });

  return (
    <CardChooser
      mode={verdictOf([scan]) === 'picker' ? 'candidates' : 'search'}
      onClose={onClose}
      photoUri={scan.photoUrl}
      candidates={detail.data?.candidates ?? []}
      onChoose={({ card }) => correct.mutate({ params, body: { cardId: card.id } })}
    />
  );
}
