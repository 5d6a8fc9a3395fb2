import {
  listAdjustments,
  MAX_ADJUSTMENT,
  newAdjustmentSchema,
  type StockItem,
} from '@tcscan/contracts/stock';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  EmptyState,
  FormField,
  FormNumberField,
  PagedList,
  Sheet,
  Text,
  useZodForm,
} from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { cardAsHeld, stateOf } from '@/features/cards/describe-copy';
import { usePagedQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { saveAdjustment } from '../new-records';
import { FormSheet, RowAmount } from '../parts';
import { StockRow } from './StockList';

function formFor({ quantity }: StockItem) {
  const most = quantity + MAX_ADJUSTMENT;
  const rule = `Enter a whole number from 0 to ${most}.`;
  return newAdjustmentSchema.pick({ reason: true }).extend({
    count: z
      .int({ error: rule })
      .min(0, rule)
      .max(most, rule)
      .refine((count) => count !== quantity, 'That is the count already.'),
  });
}

export function AdjustSheet({
  item,
  onClose,
}: {
  item: StockItem;
  onClose: () => void;
}): ReactElement {
  const form = useZodForm(formFor(item), { count: item.quantity, reason: '' });
  return (
    <FormSheet
      title="Adjust stock"
      action="Save"
      form={form}
      save={({ count, reason }) => saveAdjustment(item, { change: count - item.quantity, reason })}
      onClose={onClose}
    >
      <StockRow
        item={item}
        onPress={() => {
          onClose();
          showCardDetail(item.card);
        }}
      />
      <FormNumberField
        control={form.control}
        name="count"
        label="Copies you have"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Such as lost, damaged or miscounted. No deal is recorded."
      />
    </FormSheet>
  );
}

export function AdjustmentsSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet open onClose={onClose} title="Stock adjustments" scroll={false}>
      <PagedList
        query={usePagedQuery(listAdjustments)}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={PackageIcon}
            title="No adjustments"
            message="Tap a stock row to correct its count."
          />
        }
        renderItem={(made) => (
          <CardRow
            card={cardAsHeld(made.card, made)}
            detail={stateOf(made)}
            priceNote={
              <RowAmount
                value={`${made.change < 0 ? '−' : '+'}${Math.abs(made.change)}`}
                note={formatDate(made.createdAt)}
              />
            }
          >
            <Text variant="small">{made.reason}</Text>
          </CardRow>
        )}
      />
    </Sheet>
  );
}
