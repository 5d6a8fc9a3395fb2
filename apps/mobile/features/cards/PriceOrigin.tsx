import type { Card, PricePoint } from '@tcscan/contracts/cards';
import { openBrowserAsync } from 'expo-web-browser';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showError, Text } from '@/components/ui';
import { priceOriginOf } from './price-notes';

export function MarketplaceLink({ price: { url } }: { price: PricePoint }): ReactElement | null {
  if (!url) return null;
  return (
    <Button
      compact
      label="Marketplace page"
      icon={ArrowSquareOutIcon}
      variant="ghost"
      className="-mx-3 self-start"
      onPress={() => openBrowserAsync(url).catch(showError)}
    />
  );
}

interface PriceOriginProps {
  card: Card;
  price: PricePoint;
  /** The figure on screen is worked out from this price. */
  estimated: boolean;
}

/** Where a price came from and when, with the marketplace's page to check it against. */
export function PriceOrigin({ card, price, estimated }: PriceOriginProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2">
      <View className="shrink gap-0.5">
        {estimated && (
          <Text variant="caption">Estimated as a usual share of the Near Mint price</Text>
        )}
        <Text variant="caption" testID="price-origin">
          {priceOriginOf(card, price)}
        </Text>
      </View>
      <MarketplaceLink price={price} />
    </View>
  );
}
