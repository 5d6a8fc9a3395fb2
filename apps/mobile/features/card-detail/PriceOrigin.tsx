import type { Card, PricePoint } from '@tcscan/contracts/cards';
import { openBrowserAsync } from 'expo-web-browser';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showError, Text } from '@/components/ui';
import { priceOriginOf } from '@/features/cards/price-notes';

interface PriceOriginProps {
  card: Card;
  price: PricePoint;
  /** The figure on screen is worked out from this price. */
  estimated: boolean;
}

/** Where a price came from and when, with the marketplace's page to check it against. */
export function PriceOrigin({ card, price, estimated }: PriceOriginProps): ReactElement {
  const { url } = price;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2">
      <View className="shrink gap-0.5">
        {estimated && (
          <Text variant="caption">
            Estimated from the Near Mint price, by what wear usually takes off.
          </Text>
        )}
        <Text variant="caption" testID="price-origin">
          {priceOriginOf(card, price)}
        </Text>
      </View>
      {url && (
        <Button
          compact
          label="Marketplace page"
          icon={ArrowSquareOutIcon}
          variant="ghost"
          className="-mx-3"
          onPress={() => openBrowserAsync(url).catch(showError)}
        />
      )}
    </View>
  );
}
