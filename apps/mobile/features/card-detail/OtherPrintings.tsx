import type { Card } from '@tcscan/contracts/cards';
import { listPrintings } from '@tcscan/contracts/catalog';
import { useState, type ReactElement } from 'react';
import { Button, Section } from '@/components/ui';
import { showCardDetail } from '@/features/cards/CardRow';
import { ListedCardRow } from '@/features/search/CardList';
import { PrintingsSheet } from '@/features/search/PrintingsSheet';
import { usePagedQuery } from '@/lib/api';

const SHOWN = 4;

export function OtherPrintings({ card }: { card: Card }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { data = [] } = usePagedQuery(listPrintings, { params: { id: card.id } });
  const others = data.filter(({ printingId }) => printingId !== card.printingId);
  if (others.length === 0) return null;
  return (
    <Section title="Other printings">
      {others.slice(0, SHOWN).map((other) => (
        <ListedCardRow key={other.id} listed={other} />
      ))}
      {others.length > SHOWN && (
        <Button label="All printings" variant="ghost" onPress={() => setOpen(true)} />
      )}
      <PrintingsSheet
        cardId={card.id}
        open={open}
        onClose={() => setOpen(false)}
        onPick={(picked) => showCardDetail(picked.card)}
      />
    </Section>
  );
}
