import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { useCollectionActions } from '@/features/collection/useCollectionActions';
import { GradeButton } from '@/features/grading/GradeButton';
import { useWishlistActions } from '@/features/wishlist/useWishlistActions';

/** What can be done with the card, at the chosen condition. The buttons wrap, so keep each compact. */
export function CardActions({
  card,
  prices,
  condition,
}: PricedCard & { condition: Condition }): ReactElement {
  const collection = useCollectionActions();
  const wishlist = useWishlistActions();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        label="Add to collection"
        icon={PlusIcon}
        className="grow"
        onPress={() => collection.add({ card, prices, condition })}
      />
      <GradeButton cardId={card.id} />
      <IconButton
        icon={HeartIcon}
        label="Add to wishlist"
        variant="outline"
        disabled={wishlist.adding}
        onPress={() => wishlist.add(card)}
      />
    </View>
  );
}
