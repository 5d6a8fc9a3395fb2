import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { MAX_SEARCH_LENGTH, searchCards } from '@tcscan/contracts/catalog';
import { valueOf } from '@tcscan/contracts/valuation';
import type { ReactElement } from 'react';
import { usePages } from '../../lib/api';
import { dollars } from '../../lib/format';
import { TextField } from '../../ui/fields';
import { Empty, Paged } from '../../ui/states';

interface CardSearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function CardSearchField({ label, value, onChange }: CardSearchFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      type="search"
      label={label}
      placeholder="Name, set or number"
      maxLength={MAX_SEARCH_LENGTH}
      value={value}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}

interface FoundCardsProps {
  q: string;
  /** Draws a card, given its value. */
  children: (card: Card, value: string) => ReactElement;
}

export function FoundCards({ q, children: row }: FoundCardsProps): ReactElement {
  const empty = (
    <Empty
      icon={MagnifyingGlassIcon}
      title="No card matches"
      message="Search by name, set or collector number."
    />
  );
  return (
    <Paged query={usePages(searchCards, { query: { q, limit: 20 } })} empty={empty}>
      {(cards) => (
        <div className="flex flex-col">
          {cards.map((card) => row(card, dollars(valueOf(card).market)))}
        </div>
      )}
    </Paged>
  );
}
