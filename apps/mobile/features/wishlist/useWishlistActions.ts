import type { Card } from '@tcscan/contracts/cards';
import type { ReplyOf } from '@tcscan/contracts/endpoint';
import { addWish, listWishlist, removeWish, type WishlistItem } from '@tcscan/contracts/wishlist';
import { randomUUID } from 'expo-crypto';
import { showError, showToast } from '@/components/ui';
import { api, invalidate, useApiMutation } from '@/lib/api';
import { defineWrite } from '@/lib/outbox';

type WishedCard = Pick<Card, 'id' | 'name'>;

interface WishlistActions {
  add: (card: WishedCard) => void;
  adding: boolean;
  remove: (wish: WishlistItem) => void;
}

const thenRefresh = (write: Promise<unknown>): Promise<void> =>
  write.then(() => invalidate(listWishlist));

const wishWrite = defineWrite<WishedCard, ReplyOf<typeof addWish>>({
  name: 'wishes',
  label: ({ name }) => `adding ${name} to your wishlist`,
  changes: ({ id }) => [`wish:${id}`],
  send: ({ id }, { call }) => call(addWish, { body: { cardId: id } }),
  invalidates: [listWishlist],
});

async function add({ id, name }: WishedCard): Promise<void> {
  const wish = await wishWrite.submit({ id, name }, randomUUID());
  if (!wish) showToast(`${name} goes on your wishlist once the server can be reached`);
  else if (wish.alreadyListed) showToast(`${name} is on your wishlist already`);
  else
    showToast(`Added ${name} to your wishlist`, {
      undo: () => thenRefresh(api(removeWish, { params: { id: wish.id } })),
    });
}

/** Each action says in a toast how it went. Removing needs a connection. */
export function useWishlistActions(): WishlistActions {
  const adding = wishWrite.usePending().some(({ state, reason }) => state === 'sending' && !reason);
  const remove = useApiMutation(removeWish, { invalidates: [listWishlist] });

  return {
    add: (card) => void add(card).catch(showError),
    adding,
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
