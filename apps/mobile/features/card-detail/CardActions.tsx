import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { useCollectionActions } from '@/features/collection/useCollectionActions';
import { GradeButton } from '@/features/grading/GradeButton';
import { collect, revise, uncollect, useInCollection, type Scanned } from '@/features/scanned';
import { useWishlistActions } from '@/features/wishlist/useWishlistActions';

interface CardActionsProps {
  priced: PricedCard;
  condition: Condition;
  /** The scanned card that this screen was opened from. Add then adds that very card. */
  record?: Scanned;
}

/** What can be done with the card, at the chosen condition. The buttons wrap, so keep each compact. */
export function CardActions({ priced, condition, record }: CardActionsProps): ReactElement {
  const { card, prices, estimates } = priced;
  const collection = useCollectionActions();
  const wishlist = useWishlistActions();
  const added = useInCollection(record);

  function add(): void {
    const chosen = { card, prices, estimates };
    if (!record) return collection.add({ ...chosen, condition });
    revise(record.key, { condition, ...(card.id !== record.chosen?.card.id && { chosen }) });
    collect([record.key]);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        label={added ? 'Added · Undo' : 'Add to collection'}
        icon={added ? CheckIcon : PlusIcon}
        variant={added ? 'outline' : 'primary'}
        className="grow"
        onPress={added && record ? () => uncollect([record.key]) : add}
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
