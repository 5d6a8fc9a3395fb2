import { listSetCards } from '@tcscan/contracts/catalog';
import { GAME_NAMES, type Game } from '@tcscan/contracts/games';
import { useLocalSearchParams } from 'expo-router';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui';
import { CardList } from '@/features/search/CardList';
import { usePagedQuery } from '@/lib/api';

export function SetScreen(): ReactElement {
  const { game, set, title } = useLocalSearchParams<{ game: Game; set?: string; title?: string }>();
  const cards = usePagedQuery(listSetCards, { params: { game }, query: { set } });
  return (
    <Screen title={title ?? 'Set'} subtitle={GAME_NAMES[game]} back="/prices" scroll={false}>
      <CardList
        query={cards}
        empty={
          <EmptyState icon={StackIcon} title="No cards" message="Go back and choose another set." />
        }
      />
    </Screen>
  );
}
