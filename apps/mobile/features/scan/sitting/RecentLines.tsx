import type { ReactElement } from 'react';
import { Section } from '@/components/ui';
import { CardRow, openCard } from '@/features/cards/CardRow';
import { priceNoteOf } from './LineRow';
import { tallyOf, useSitting } from './sitting';

const SHOWN = 8;

/** Fills the room that a wide screen has under the result. */
export function RecentLines(): ReactElement | null {
  const lines = useSitting((state) => state.lines);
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
          onPress={() => openCard(line.chosen.card)}
        />
      ))}
    </Section>
  );
}
