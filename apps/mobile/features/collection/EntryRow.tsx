import { valueOfEntry, type CollectionItem } from '@tcscan/contracts/collection';
import { fromCents, toCents } from '@tcscan/contracts/money';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { joinFacts, valuationNoteOf } from '@/features/cards/describe';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';

function noteOf({ condition, prices, slabValue }: CollectionItem): string {
  if (condition) return valuationNoteOf(prices, condition);
  const lastSale = slabValue?.soldOn[0];
  return lastSale ? `sales median to\n${formatDate(lastSale)}` : 'unpriced';
}

interface EntryRowProps {
  entry: CollectionItem;
  binderName?: string;
  onPress: () => void;
}

export function EntryRow({ entry, binderName, onPress }: EntryRowProps): ReactElement {
  const money = useMoney();
  const { card, condition, gradeCompany, gradeValue, quantity } = entry;
  const { market } = valueOfEntry(entry);
  const each = quantity > 1 && market !== null ? `${money.format(market)} each\n` : '';
  return (
    <CardRow
      card={card}
      detail={joinFacts(
        condition ?? `${gradeCompany} ${gradeValue}`,
        quantity > 1 && `×${quantity}`,
        binderName,
      )}
      price={market && fromCents(toCents(market) * quantity)}
      priceNote={
        <Text variant="caption" className="max-w-28 text-right">
          {each + noteOf(entry)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
