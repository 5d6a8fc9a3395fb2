import { gameSchema } from '@tcscan/contracts/games';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
import { useSearchBox } from './useSearchBox';

export function SearchScreen(): ReactElement {
  const { q, game } = useLocalSearchParams<{ q?: string; game?: string }>();
  const search = useSearchBox(q, gameSchema.safeParse(game).data);
  return (
    <Screen title="Search" back="/prices" scroll={false}>
      <SearchBar search={search} autoFocus />
      <SearchResults search={search} />
    </Screen>
  );
}
