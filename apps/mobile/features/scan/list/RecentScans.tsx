import type { ReactElement } from 'react';
import { Section } from '@/components/ui';
import { RecordRow } from '@/features/scan-result/ScanRow';
import { useScanList } from '@/features/scanned';

const SHOWN = 8;

interface RecentScansProps {
  onOpen: (key: string) => void;
}

/** Fills the room that a wide screen has under the result. */
export function RecentScans({ onOpen }: RecentScansProps): ReactElement | null {
  const records = useScanList();
  if (records.length < 2) return null;
  return (
    <Section title="Just scanned" className="px-6 pb-6">
      {records.slice(0, SHOWN).map((record) => (
        <RecordRow key={record.key} record={record} onPress={() => onOpen(record.key)} />
      ))}
    </Section>
  );
}
