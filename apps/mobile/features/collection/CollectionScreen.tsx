import type { Binder } from '@tcscan/contracts/binders';
import type { PricedCard } from '@tcscan/contracts/cards';
import {
  NEW_ENTRY,
  type CollectionFilter,
  type CollectionItem,
} from '@tcscan/contracts/collection';
import { router } from 'expo-router';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, IconButton, PagedList } from '@/components/ui';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { BindersSheet } from './BindersSheet';
import { CollectionFilters } from './CollectionFilters';
import { saveEntry } from './edits';
import { fieldsOf } from './entry-changes';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { PortfolioValue } from './PortfolioValue';
import { SyncNotices } from './SyncNotices';
import { useBinders, useCollection } from './useCollection';
import { useCollectionActions } from './useCollectionActions';

export function CollectionScreen(): ReactElement {
  const [chosen, setFilter] = useState<CollectionFilter>({});
  const [sheet, setSheet] = useState<'binders' | 'search' | null>(null);
  const [adding, setAdding] = useState<PricedCard | null>(null);
  const [editing, setEditing] = useState<CollectionItem | null>(null);
  const binders = useBinders();
  const binderOf = (id?: string | null): Binder | undefined =>
    binders.find((binder) => binder.id === id);
  const filter = { ...chosen, binderId: binderOf(chosen.binderId)?.id };
  const view = useCollection(filter);
  const { add } = useCollectionActions();

  const empty = view.filtered ? (
    <EmptyState icon={FunnelIcon} title="No cards match">
      <Button label="Clear filters" variant="outline" onPress={() => setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={CardsIcon}
      title="Scan your first card"
      message="Raw cards and slabs that you add are valued here every day."
    >
      <Button label="Open the scanner" onPress={() => router.navigate('/scan')} />
      <Button label="Search by name" variant="outline" onPress={() => setSheet('search')} />
    </EmptyState>
  );

  return (
    <Screen
      title="Collection"
      scroll={false}
      actions={
        <>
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
      <PagedList
        query={view.entries}
        ownSavedNotice
        keyExtractor={({ id }) => id}
        extraData={binders}
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            binderName={binderOf(entry.binderId)?.name}
            onPress={() => setEditing(entry)}
          />
        )}
        empty={empty}
        header={
          <View className="gap-3 pb-2">
            {(view.filtered || view.entries.data?.length !== 0) && (
              <CollectionFilters filter={filter} binders={binders} onChange={setFilter} />
            )}
            <SyncNotices view={view} />
            <PortfolioValue view={view} />
          </View>
        }
      />
      <BindersSheet open={sheet === 'binders'} onClose={() => setSheet(null)} />
      <CardSearchSheet
        title="Add a card"
        open={sheet === 'search'}
        onClose={() => setSheet(null)}
        onPick={setAdding}
      />
      {adding && (
        <EntrySheet
          card={adding.card}
          fields={{ ...NEW_ENTRY, binderId: filter.binderId ?? null }}
          onSave={(fields) => add({ ...adding, ...fields })}
          onClose={() => setAdding(null)}
        />
      )}
      {editing && (
        <EntrySheet
          card={editing.card}
          entry={editing}
          fields={{ ...fieldsOf(editing), binderId: binderOf(editing.binderId)?.id ?? null }}
          onSave={(fields) => saveEntry(editing, fields)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
