import { listSets } from '@tcscan/contracts/catalog';
import { GAME_NAMES, GAMES, type Game } from '@tcscan/contracts/games';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, Icon, List, PagedList, Row, Section } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { SearchBar } from '@/features/search/SearchBar';
import { SearchResults } from '@/features/search/SearchResults';
import { useSearchBox } from '@/features/search/useSearchBox';
import { usePagedQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { Movers } from './Movers';

function Games({ onChoose }: { onChoose: (game: Game) => void }): ReactElement {
  return (
    <List
      data={GAMES}
      ListHeaderComponent={
        <>
          <Movers game={undefined} />
          <Section title="Browse by game">{null}</Section>
        </>
      }
      renderItem={(game) => (
        <Row
          title={GAME_NAMES[game]}
          right={<Icon icon={CaretRightIcon} size={16} tone="soft" />}
          onPress={() => onChoose(game)}
        />
      )}
    />
  );
}

function Sets({ game, onLeave }: { game: Game; onLeave: () => void }): ReactElement {
  const sets = usePagedQuery(listSets, { params: { game } });
  const header = (
    <>
      <Movers game={game} />
      <Section title="Sets, newest first">{null}</Section>
    </>
  );
  return (
    <PagedList
      query={sets}
      header={sets.data?.length ? header : undefined}
      keyExtractor={({ key }) => key}
      empty={
        <EmptyState
          icon={StackIcon}
          title="No cards yet"
          message={`This server's catalog has no ${GAME_NAMES[game]} sets so far.`}
        >
          <Button label="Browse other games" variant="outline" onPress={onLeave} />
        </EmptyState>
      }
      renderItem={({ key, name, code, releaseDate, sample }) => {
        const title = name || code || 'Cards without a set';
        return (
          <Row
            title={title}
            detail={joinFacts(
              name && code,
              releaseDate && formatDate(releaseDate),
              sample && 'Sample',
            )}
            href={{ pathname: '/sets/[game]', params: { game, set: key, title } }}
          />
        );
      }}
    />
  );
}

export function PricesScreen(): ReactElement {
  const search = useSearchBox();
  const { game, setGame } = search;
  return (
    <Screen title="Prices" subtitle={useMoney().note ?? 'Near Mint market'} scroll={false}>
      <SearchBar search={search} />
      {search.asked ? (
        <SearchResults search={search} />
      ) : game ? (
        <Sets key={game} game={game} onLeave={() => setGame(undefined)} />
      ) : (
        <Games onChoose={setGame} />
      )}
    </Screen>
  );
}
