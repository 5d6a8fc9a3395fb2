import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { PagedQuery } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { BottomSpaceContext } from './bottom-space';
import { Spinner } from './Icon';
import { ErrorState, QueryView } from './states';
import { Text } from './Text';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A browser reports a layout late, and FlashList throws if that row has left the list meanwhile. */
function Cell({ onLayout, index: _index, ...view }: ViewProps & { index: number }): ReactElement {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => (current.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => current.current?.(event)} />;
}

/** A long list that fills a `<Screen scroll={false}>`, with its gutters and room for the tab bar. */
export function List<Item>({ renderItem, ...list }: ListProps<Item>): ReactElement {
  const bottomSpace = use(BottomSpaceContext);
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomSpace + 16 }}
      renderItem={({ item, index }) => renderItem(item, index)}
      {...list}
    />
  );
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  empty: ReactElement;
  header?: ReactElement;
  /** The header itself says when the list could not be refreshed. */
  ownSavedNotice?: boolean;
}

function SavedNotice({ readAt }: { readAt: number }): ReactElement {
  const trouble = useOnline() ? "Can't reach the server" : "You're offline";
  return (
    <Text variant="caption" role="status" className="py-2">
      {trouble}. This is what the device has, as of {formatDateTime(readAt)}.
    </Text>
  );
}

/** A List that loads the next page near its end and refreshes on a pull. */
export function PagedList<Item>({
  query,
  empty,
  header,
  ownSavedNotice,
  ...list
}: PagedListProps<Item>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const outdated = !ownSavedNotice && query.data && query.isError && !query.isFetchNextPageError;
  return (
    <List
      data={query.data}
      ListHeaderComponent={
        <>
          {header}
          {outdated && <SavedNotice readAt={query.dataUpdatedAt} />}
        </>
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View className="py-4">
            <Spinner />
          </View>
        ) : query.isFetchNextPageError ? (
          <ErrorState error={query.error} onRetry={query.fetchNextPage} />
        ) : null
      }
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchNextPageError)
          void query.fetchNextPage({ cancelRefetch: false });
      }}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      {...list}
    />
  );
}
