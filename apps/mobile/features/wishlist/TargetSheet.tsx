import { valueOf } from '@tcscan/contracts/valuation';
import { listWishlist, setTargetPrice, type WishlistItem } from '@tcscan/contracts/wishlist';
import type { ReactElement } from 'react';
import { Button, FormAmountField, FormError, Sheet, useZodForm } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { useApiMutation } from '@/lib/api';

interface TargetSheetProps {
  wish: WishlistItem;
  onClose: () => void;
}

export function TargetSheet({ wish, onClose }: TargetSheetProps): ReactElement {
  const form = useZodForm(setTargetPrice.body, { targetPrice: wish.targetPriceTyped });
  const setTarget = useApiMutation(setTargetPrice, {
    invalidates: [listWishlist],
    quiet: true,
    onSuccess: onClose,
  });
  const save = form.submit((body) => setTarget.mutateAsync({ params: { id: wish.id }, body }));
  return (
    <Sheet
      open
      onClose={onClose}
      title="Set a target"
      dirty={form.formState.isDirty}
      footer={<Button label="Save" loading={setTarget.isPending} onPress={save} />}
    >
      <CardRow card={wish.card} detail="NM" price={valueOf(wish).market} />
      <FormAmountField
        control={form.control}
        name="targetPrice"
        label="Target price"
        hint="Leave it empty for no target."
        autoFocus
        onSubmitEditing={save}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
