import type { Binder } from '@tcscan/contracts/binders';
import { totalsOfEntries, type CollectionItem } from '@tcscan/contracts/collection';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List, Row, Sheet } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { countOf, formatDate } from '@/lib/format';
import { formatAmount, useMoney } from '@/lib/money';
import { Gain } from './Gain';
import type { LikeCopies } from './like-copies';

const MOST_WITHOUT_LIST = 20;

interface LikeCopiesSheetProps {
  entries: LikeCopies;
  binders: Binder[];
  onPick: (entry: CollectionItem) => void;
  onClose: () => void;
}

/** The entries behind one row, to choose which to edit. */
export function LikeCopiesSheet({
  entries,
  binders,
  onPick,
  onClose,
}: LikeCopiesSheetProps): ReactElement {
  const money = useMoney();
  const rowOf = (entry: CollectionItem): ReactElement => {
    const { id, quantity, binderId, addedAt, purchasePriceTyped: paid } = entry;
    return (
      <Row
        key={id}
        title={joinFacts(
          countOf(quantity, 'copy', 'copies'),
          binders.find((binder) => binder.id === binderId)?.name,
        )}
        detail={joinFacts(
          `Added ${formatDate(addedAt)}`,
          paid && `paid ${formatAmount(paid.amount, paid.currency)} each`,
        )}
        right={<Gain totals={totalsOfEntries([entry], money)} />}
        onPress={() => onPick(entry)}
      />
    );
  };
  const few = entries.length <= MOST_WITHOUT_LIST;
  return (
    <Sheet open onClose={onClose} title={entries[0].card.name} scroll={few}>
      {few ? <View>{entries.map(rowOf)}</View> : <List data={entries} renderItem={rowOf} />}
    </Sheet>
  );
}
