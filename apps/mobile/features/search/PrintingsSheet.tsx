import { listPrintings } from '@tcscan/contracts/catalog';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import type { ReactElement } from 'react';
import { EmptyState, Sheet } from '@/components/ui';
import { usePagedQuery } from '@/lib/api';
import { CardList, type PickCard } from './CardList';

interface PrintingsSheetProps {
  cardId: string;
  open: boolean;
  onClose: () => void;
  onPick: PickCard;
}

/** Every printing with a card's name. A pick calls `onClose`, then `onPick`. */
export function PrintingsSheet({
  cardId,
  open,
  onClose,
  onPick,
}: PrintingsSheetProps): ReactElement {
  const printings = usePagedQuery(listPrintings, { params: { id: cardId } }, { enabled: open });
  return (
    <Sheet open={open} onClose={onClose} title="All printings" scroll={false}>
      <CardList
        query={printings}
        empty={<EmptyState icon={CardsIcon} title="No printings" />}
        onPick={(picked) => {
          onClose();
          onPick(picked);
        }}
      />
    </Sheet>
  );
}
