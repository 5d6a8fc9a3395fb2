import { GAME_NAMES } from '@tcscan/contracts/games';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { Button, EmptyState, SkeletonRows } from '@/components/ui';
import { CardList, type PickCard } from './CardList';
import type { CardSearch } from './useSearchBox';

export function SearchResults({
  search: { asked, game, setGame, results },
  onPick,
}: {
  search: CardSearch;
  onPick?: PickCard;
}): ReactElement {
  if (!asked) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Find any card"
        message="Type its name, its set or the number printed on it, such as 44/167 or OP01-001."
      />
    );
  }
  const nothing = (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No cards found"
      message={`Nothing in ${game ? GAME_NAMES[game] : 'the catalog'} matches “${asked}”. Try fewer words, or the number alone.`}
    >
      {game && (
        <Button label="Search all games" variant="outline" onPress={() => setGame(undefined)} />
      )}
    </EmptyState>
  );
  return (
    <CardList
      // A new search starts at the top of its list.
      key={`${game} ${asked}`}
      query={results}
      empty={results.isPlaceholderData ? <SkeletonRows /> : nothing}
      onPick={onPick}
    />
  );
}
