import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';

import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui';
import { GradeButton } from '@/features/grading/GradeButton';
import { useWishlistActions } from '@/features/wishlist/useWishlistActions';
import type { ScannedCard } from '@/features/cards/scanned-card';
import { collect, uncollect } from './list/collecting';
import { useScanList } from './list/scan-list';

/** The buttons on the Scan tab's result. They wrap, so keep each compact. */
export function ResultActions({ scanned }: { scanned: ScannedCard }): ReactElement {
  const line = useScanList(({ lines }) => lines.find(({ key }) => key === scanned.key));
  const wishlist = useWishlistActions();
  return (
    <>
      {line?.entryId ? (
        <Button
          compact
          label="Added · Undo"
          icon={CheckIcon}
          variant="outline"
          className="grow"
          onPress={() => uncollect(line)}
        />
      ) : (
        <Button
          compact
          label="Add to collection"

          className="grow"
          onPress={() => collect(line ?? { ...scanned, quantity: 1 })}
        />
      )}
      <GradeButton cardId={scanned.chosen.card.id} />
      <IconButton
        icon={HeartIcon}
        label="Add to wishlist"
        variant="outline"
        disabled={wishlist.adding}
        onPress={() => wishlist.add(scanned.chosen.card)}
      />
    </>
  );
}
