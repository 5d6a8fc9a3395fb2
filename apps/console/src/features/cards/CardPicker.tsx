import type { Card } from '@tcscan/contracts/cards';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../ui/Dialog';
import { CardLine } from '../../ui/parts';
import { CardSearchField, FoundCards } from './CardSearch';

interface CardPickerProps {
  start: string;
  onPick: (card: Card) => void;
  onClose: () => void;
}

export function CardPicker({ start, onPick, onClose }: CardPickerProps): ReactElement {
  const [q, setQ] = useState(start);
  return (
    <Dialog title="Correct the scan" onClose={onClose}>
      <CardSearchField label="Search cards" value={q} onChange={setQ} />
      <FoundCards q={q}>
        {(card, value) => (
          <button
            key={card.id}
            type="button"
            onClick={() => onPick(card)}
            className="block w-full border-b p-2 hover:bg-well"
          >
            <CardLine card={card}>
              <span className="font-mono text-[13px]">{value}</span>
            </CardLine>
          </button>
        )}
      </FoundCards>
    </Dialog>
  );
}
