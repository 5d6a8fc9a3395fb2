import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { MAX_SEARCH_LENGTH, searchCards } from '@tcscan/contracts/catalog';
import { valueOf } from '@tcscan/contracts/valuation';
import { useState, type ReactElement } from 'react';
import { usePages } from '../../lib/api';
import { dollars } from '../../lib/format';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/fields';
import { CardLine } from '../../ui/parts';
import { Empty, Paged } from '../../ui/states';

interface CardPickerProps {
  start: string;
  onPick: (card: Card) => void;
  onClose: () => void;
}

export function CardPicker({ start, onPick, onClose }: CardPickerProps): ReactElement {
  const [q, setQ] = useState(start);
  const cards = usePages(searchCards, { query: { q, limit: 20 } });
  const empty = (
    <Empty
      icon={MagnifyingGlassIcon}
      title="No card matches"
      message="Search by name, set or collector number."
    />
  );
  return (
    <Dialog title="Correct the scan" onClose={onClose}>
      <TextField
        hideLabel
        type="search"
        label="Search cards"
        placeholder="Name, set or number"
        maxLength={MAX_SEARCH_LENGTH}
        value={q}
        onChange={({ target }) => setQ(target.value)}
      />
      <Paged query={cards} empty={empty}>
        {(found) => (
          <div>
            {found.map((card) => (
              <button
                key={card.id}
                type="button"
                onClick={() => onPick(card)}
                className="block w-full border-b p-2 hover:bg-well"
              >
                <CardLine card={card}>
                  <span className="font-mono text-[13px]">{dollars(valueOf(card).market)}</span>
                </CardLine>
              </button>
            ))}
          </div>
        )}
      </Paged>
    </Dialog>
  );
}
