import type { Game } from '@tcscan/contracts/games';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui';
import type { PickCard } from './CardList';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
import { useSearchBox } from './useSearchBox';

interface PickerProps {
  onPick: PickCard;
  initialQuery?: string;
  game?: Game;
}

interface CardSearchSheetProps extends PickerProps {
  open: boolean;
  onClose: () => void;
  title?: string;
}

/** Lets the user pick any card of the catalog. A pick calls `onClose`, then `onPick`. */
export function CardSearchSheet({
  open,
  onClose,
  onPick,
  title = 'Find a card',
  ...start
}: CardSearchSheetProps): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} title={title} scroll={false}>
      <Picker
        {...start}
        onPick={(picked) => {
          onClose();
          onPick(picked);
        }}
      />
    </Sheet>
  );
}

function Picker({ onPick, initialQuery, game }: PickerProps): ReactElement {
  const search = useSearchBox(initialQuery, game);
  return (
    <>
      <SearchBar search={search} autoFocus />
      <SearchResults search={search} onPick={onPick} />
    </>
  );
}
