import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { StackPlusIcon } from 'phosphor-react-native/src/icons/StackPlus';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui';
import { GradeButton } from '@/features/grading/GradeButton';
import { collect, uncollect, useInCollection, type Settled } from '@/features/scanned';
import { AddButton } from '@/features/scanner/AddButton';
import { useLotToggle } from '@/features/vendor/lots/OpenLot';
import { useWishlistActions } from '@/features/wishlist/useWishlistActions';

interface Toggle {
  added: boolean;
  name: string;
  onPress: () => void;
}

function useToggles(record: Settled): { collection: Toggle; lot: Toggle | null } {
  const { key, destination } = record;
  const collected = useInCollection(record);
  const lot = useLotToggle(record);
  const binderId = destination.kind === 'binder' ? destination.id : null;
  return {
    collection: {
      added: collected,
      name: collected ? 'Added · Undo' : 'Add to collection',
      onPress: () => (collected ? uncollect([key]) : void collect([key], binderId)),
    },
    lot: lot?.toggle
      ? { added: lot.inLot, name: lot.inLot ? 'In lot · Undo' : 'Add to lot', onPress: lot.toggle }
      : null,
  };
}

/** While a lot is open, the cards are the customer's, unless the run sends them to a binder. */
export function MainAction({ record }: { record: Settled }): ReactElement {
  const { collection, lot } = useToggles(record);
  return lot && record.destination.kind !== 'binder' ? (
    <AddButton {...lot} label="Add to lot" />
  ) : (
    <AddButton {...collection} />
  );
}

function ResultActions({ record }: { record: Settled }): ReactElement {
  const { collection, lot } = useToggles(record);
  const wishlist = useWishlistActions();
  const { card } = record.chosen;
  return (
    <>
      {lot && (
        <Button
          compact
          label={lot.name}
          icon={lot.added ? CheckIcon : StackPlusIcon}
          variant={lot.added ? 'outline' : 'primary'}
          className="w-full"
          onPress={lot.onPress}
        />
      )}
      <Button
        compact
        label={collection.name}
        icon={collection.added ? CheckIcon : undefined}
        variant={collection.added || lot ? 'outline' : 'primary'}
        className="grow"
        onPress={collection.onPress}
      />
      {!record.copy.slab && <GradeButton cardId={card.id} />}
      <IconButton
        icon={HeartIcon}
        label="Add to wishlist"
        variant="outline"
        disabled={wishlist.adding}
        onPress={() => wishlist.add(card)}
      />
    </>
  );
}

/** The buttons in a scanned card's details. They wrap, so keep each compact. */
export const actionsFor = (record: Settled): ReactElement => <ResultActions record={record} />;
