import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { messageOf } from '@/lib/errors';
import { formatDateTime } from '@/lib/format';
import { useOnline } from '@/lib/online';
import type { CardDetailQuery } from './usePricedCard';

/** Says how old the prices on screen are, whenever newer ones cannot be had. */
export function SavedCopyNotice({
  query,
  loadedAt,
}: {
  query: CardDetailQuery;
  loadedAt: number;
}): ReactElement | null {
  const online = useOnline();
  if (online && !query.error) return null;
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-card border border-rule bg-well p-3"
    >
      <View className="flex-1">
        <Text variant="name">Prices as of {formatDateTime(loadedAt)}</Text>
        <Text variant="small" tone="soft">
          {online ? messageOf(query.error) : "You're offline, so this is the saved copy."}
        </Text>
      </View>
      <Button
        compact
        label="Retry"
        variant="outline"
        loading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </View>
  );
}
