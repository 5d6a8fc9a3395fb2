import type { ReactElement } from 'react';
import { Section } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { priceNoteOf } from './ScanListRow';
import { tallyOf, useScanList } from './scan-list';

const SHOWN = 8;

/** Fills the room that a wide screen has under the result. */
export function RecentScans(): ReactElement | null {
  const lines = useScanList((state) => state.lines);
  if (lines.length < 2) return null;
  return (
    <Section title="Just scanned" className="px-6 pt-4">
      {lines.slice(0, SHOWN).map((line) => (
        <CardRow
          key={line.key}
          card={line.chosen.card}
          detail={line.condition}
          price={tallyOf([line]).value}
          priceNote={priceNoteOf(line)}
          onPress={() => showCardDetail(line.chosen.card)}
        />
      ))}
    </Section>
  );
}
