import type { Card } from '@tcscan/contracts/cards';
import { addWish, listWishlist, removeWish, type WishlistItem } from '@tcscan/contracts/wishlist';
import { showToast } from '@/components/ui';
import { api, invalidate, useApiMutation } from '@/lib/api';

interface WishlistActions {
  add: (card: Pick<Card, 'id'>) => void;
  adding: boolean;
  remove: (wish: WishlistItem) => void;
}

const thenRefresh = (write: Promise<unknown>): Promise<void> =>
  write.then(() => invalidate(listWishlist));

/** Each action says in a toast how it went, with Undo. They need a connection. */
export function useWishlistActions(): WishlistActions {
  const add = useApiMutation(addWish, {
    invalidates: [listWishlist],
    onSuccess: ({ id, card, alreadyListed }) =>
      alreadyListed
        ? showToast(`${card.name} is on your wishlist already`)
        : showToast(`Added ${card.name} to your wishlist`, {
            undo: () => thenRefresh(api(removeWish, { params: { id } })),
          }),
  });
  const remove = useApiMutation(removeWish, { invalidates: [listWishlist] });

  return {
    add: ({ id }) => add.mutate({ body: { cardId: id } }),
    adding: add.isPending,
    remove({ id, card, targetPriceTyped: targetPrice }) {
      const undo = (): Promise<void> =>
        thenRefresh(api(addWish, { body: { cardId: card.id, targetPrice } }));
      remove.mutate(
        { params: { id } },
        { onSuccess: () => showToast(`Removed ${card.name} from your wishlist`, { undo }) },
      );
    },
  };
}
