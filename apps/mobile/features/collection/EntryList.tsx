import type { Binder } from '@tcscan/contracts/binders';
import type { CollectionItem, CollectionSort } from '@tcscan/contracts/collection';
import { use, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import type { PagedQuery } from '@/lib/api';
import { inChunks } from '@/lib/chunks';
import { countOf } from '@/lib/format';
import { EntryRow, EntryTile, TILE_GAP } from './EntryRow';
import { groupLikeCopies, type LikeCopies } from './like-copies';

const GUTTERS = 32;
const NARROWEST_TILE = 108;
const MOST_COLUMNS = 5;

interface EntryListProps {
  entries: PagedQuery<CollectionItem>;
  sort: CollectionSort;
  grid: boolean;
  binders: Binder[];
  header: ReactElement;
  empty: ReactElement;
  onOpen: (entries: LikeCopies) => void;
}

function placeOf(entries: LikeCopies, binders: Binder[]): string | undefined {
  const places = new Set(entries.map(({ binderId }) => binders.find(({ id }) => id === binderId)));
  return places.size > 1 ? countOf(places.size, 'place') : [...places][0]?.name;
}

export function EntryList({
  entries,
  sort,
  grid,
  binders,
  onOpen,
  ...list
}: EntryListProps): ReactElement {
  const [width, setWidth] = useState(0);
  // The list ends above the tab bar, so that no row ever lies under it.
  const paddingBottom = use(BottomSpaceContext);
  const room = width - GUTTERS + TILE_GAP;
  const columns = grid ? Math.min(MOST_COLUMNS, Math.floor(room / (NARROWEST_TILE + TILE_GAP))) : 0;
  const { data } = entries;
  // The grid is a list of rows of tiles, so that switching keeps the header and its place.
  const rows = useMemo(
    () => data && inChunks(groupLikeCopies(data, sort), Math.max(1, columns)),
    [data, sort, columns],
  );
  const itemOf = (group: LikeCopies): ReactElement =>
    columns > 0 ? (
      <View key={group[0].id}>
        <EntryTile
          entries={group}
          width={room / columns - TILE_GAP}
          onPress={() => onOpen(group)}
        />
      </View>
    ) : (
      <EntryRow
        key={group[0].id}
        entries={group}
        place={placeOf(group, binders)}
        onPress={() => onOpen(group)}
      />
    );
  return (
    <View
      className="flex-1"
      style={{ paddingBottom }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <BottomSpaceContext value={0}>
        <PagedList
          {...list}
          query={{ ...entries, data: rows } as PagedQuery<LikeCopies[]>}
          ownSavedNotice
          keyExtractor={(row) => row[0]?.[0].id ?? ''}
          extraData={binders}
          renderItem={(row) => (
            <View className={columns > 0 ? 'flex-row gap-2' : undefined}>{row.map(itemOf)}</View>
          )}
        />
      </BottomSpaceContext>
    </View>
  );
}
