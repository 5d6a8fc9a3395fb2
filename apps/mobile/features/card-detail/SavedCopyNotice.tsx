import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { savedPricesAsOf } from '@/features/cards/price-notes';
import { messageOf } from '@/lib/errors';
import { formatDateTime } from '@/lib/format';
import { useOnline } from '@/lib/online';
import type { CardDetail, CardDetailQuery } from './usePricedCard';

/** Says how old the prices on screen are, whenever newer ones cannot be had. */
export function SavedCopyNotice({
  query,
  detail: { prices, loadedAt },
}: {
  query: CardDetailQuery;
  detail: CardDetail;
}): ReactElement | null {
  const online = useOnline();
  if (online && !query.error) return null;
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-card border border-rule bg-well p-3"
    >
      <View className="flex-1">
        <Text variant="name">
          {savedPricesAsOf(prices, loadedAt) ?? `Copy saved ${formatDateTime(loadedAt)}`}
        </Text>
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
