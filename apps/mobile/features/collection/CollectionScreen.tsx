import type { PricedCard } from '@tcscan/contracts/cards';
import { MAX_SEARCH_LENGTH } from '@tcscan/contracts/catalog';
import {
  NEW_ENTRY,
  type CollectionFilter,
  type CollectionItem,
  type CollectionSort,
} from '@tcscan/contracts/collection';
import { router } from 'expo-router';
import { FileCsvIcon } from 'phosphor-react-native/src/icons/FileCsv';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { ListIcon } from 'phosphor-react-native/src/icons/List';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, IconButton, TextField } from '@/components/ui';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { TYPING_PAUSE_MS } from '@/features/search/useSearchBox';
import { createAccountStore } from '@/lib/session/account-store';
import { BindersSheet } from './BindersSheet';
import { CollectionFilters } from './CollectionFilters';
import { saveEntry } from './edits';
import { fieldsOf } from './entry-changes';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { FilesSheet } from './files/FilesSheet';
import type { LikeCopies } from './like-copies';
import { LikeCopiesSheet } from './LikeCopiesSheet';
import { PortfolioValue } from './PortfolioValue';
import { SyncNotices } from './SyncNotices';
import { useBinders, useCollection } from './useCollection';
import { useCollectionActions } from './useCollectionActions';

const useLayout = createAccountStore<{ sort: CollectionSort; grid: boolean }>(
  { name: 'collection-layout', version: 1 },
  () => ({ sort: 'newest', grid: false }),
);

export function CollectionScreen(): ReactElement {
  const [chosen, setFilter] = useState<CollectionFilter>({});
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const { sort, grid } = useLayout();
  const [sheet, setSheet] = useState<'binders' | 'search' | 'files' | null>(null);
  const [adding, setAdding] = useState<PricedCard | null>(null);
  const [group, setGroup] = useState<LikeCopies | null>(null);
  const [editing, setEditing] = useState<CollectionItem | null>(null);
  const binders = useBinders();
  const existing = (binderId?: string | null): string | undefined =>
    binders.find(({ id }) => id === binderId)?.id;
  const filter = { ...chosen, binderId: existing(chosen.binderId) };
  const view = useCollection({ ...filter, q, sort });
  const { add } = useCollectionActions();
  const closeSheet = (): void => setSheet(null);
  const hasCards = view.filtered || text !== '' || view.entries.data?.length !== 0;

  function clearFilters(): void {
    setFilter({});
    setText('');
  }

  function edit(entry: CollectionItem): void {
    setGroup(null);
    setEditing(entry);
  }

  const empty = view.filtered ? (
    <EmptyState icon={FunnelIcon} title="No cards match">
      <Button label="Clear filters" variant="outline" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={CardsIcon}
      title="Scan your first card"
      message="Raw cards and slabs that you add are valued here every day."
    >
      <Button label="Open the scanner" onPress={() => router.navigate('/scan')} />
      <Button label="Search by name" variant="outline" onPress={() => setSheet('search')} />
      <Button label="Import from another app" variant="outline" onPress={() => setSheet('files')} />
    </EmptyState>
  );

  return (
    <Screen
      title="Collection"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={FileCsvIcon}
            label="Import and export"
            variant="outline"
            onPress={() => setSheet('files')}
          />
          <IconButton
            icon={BooksIcon}
            label="Binders"
            variant="outline"
            onPress={() => setSheet('binders')}
          />
          <IconButton
            icon={PlusIcon}
            label="Add a card"
            variant="primary"
            onPress={() => setSheet('search')}
          />
        </>
      }
    >
      {hasCards && (
        <View className="mx-4 mb-2 flex-row gap-2">
          <TextField
            label="Search your collection"
            hideLabel
            placeholder="Search your collection"
            className="flex-1"
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
          <IconButton
            repeatable
            icon={grid ? ListIcon : SquaresFourIcon}
            label={grid ? 'Show as a list' : 'Show as a grid'}
            variant="outline"
            className="w-12"
            onPress={() => useLayout.setState({ grid: !grid })}
          />
        </View>
      )}
      <EntryList
        entries={view.entries}
        {...{ sort, grid, binders, empty }}
        onOpen={(entries) => (entries.length > 1 ? setGroup(entries) : edit(entries[0]))}
        header={
          <View className="gap-3 pb-2">
            {hasCards && (
              <CollectionFilters
                {...{ sort, filter, binders }}
                onSort={(next) => useLayout.setState({ sort: next })}
                onChange={setFilter}
              />
            )}
            <SyncNotices view={view} />
            <PortfolioValue view={view} />
          </View>
        }
      />
      <BindersSheet open={sheet === 'binders'} onClose={closeSheet} />
      {sheet === 'files' && <FilesSheet onClose={closeSheet} />}
      <CardSearchSheet
        title="Add a card"
        open={sheet === 'search'}
        onClose={closeSheet}
        onPick={setAdding}
      />
      {group && (
        <LikeCopiesSheet
          entries={group}
          binders={binders}
          onPick={edit}
          onClose={() => setGroup(null)}
        />
      )}
      {adding && (
        <EntrySheet
          priced={adding}
          fields={{ ...NEW_ENTRY, binderId: filter.binderId ?? null }}
          onSave={(fields, priced) => add({ ...priced, ...fields })}
          onClose={() => setAdding(null)}
        />
      )}
      {editing && (
        <EntrySheet
          priced={editing}
          entry={editing}
          fields={{ ...fieldsOf(editing), binderId: existing(editing.binderId) ?? null }}
          onSave={(fields, { card, prices, estimates }) =>
            saveEntry(editing, fields, { card, prices, estimates })
          }
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
