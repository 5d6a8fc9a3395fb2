import { isUndecided, overrideSchema, type Lot, type LotItem } from '@tcscan/contracts/lots';
import { offerFor } from '@tcscan/contracts/offer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { Button, FormNumberField, Tag, useZodForm } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { joinFacts, priceAt, priceDateOf } from '@/features/cards/describe';
import { formatBooked } from '../amounts';
import { FormSheet, RowAmount } from '../parts';
import { changeItem, removeItem } from './lot-queue';

interface ItemProps {
  lot: Lot;
  item: LotItem;
}

export function LotItemRow({
  lot,
  item,
  onEdit,
}: ItemProps & { onEdit: () => void }): ReactElement {
  const { card, prices, condition, marketValue, estimated, offer, offerOverride } = item;
  const editable = isUndecided(lot);
  // A frozen value is no longer the price that has this date.
  const price = lot.status === 'open' && priceAt(prices, estimated ? 'NM' : condition);
  return (
    <CardRow
      card={card}
      detail={joinFacts(!editable && condition, price && priceDateOf(price))}
      onPress={editable ? onEdit : undefined}
      priceNote={
        <>
          <RowAmount
            value={formatBooked(offer, lot)}
            note={marketValue === null ? undefined : `market ${formatBooked(marketValue, lot)}`}
          />
          {marketValue === null && <Tag label="Unpriced" tone="loss" />}
          {estimated && <Tag label="Estimated" tone="loss" />}
          {offerOverride !== null && <Tag label="Override" />}
        </>
      }
    >
      {editable && (
        <ConditionChooser
          label={`Condition of ${card.name}`}
          value={condition}
          onChange={(chosen) => chosen !== condition && changeItem(item, { condition: chosen })}
        />
      )}
    </CardRow>
  );
}

export function LotItemSheet({
  lot,
  item,
  onClose,
}: ItemProps & { onClose: () => void }): ReactElement {
  const form = useZodForm(overrideSchema, { offerOverride: item.offerOverride });
  const usual = offerFor(item.marketValue, null, lot);
  return (
    <FormSheet
      title={item.card.name}
      action="Save"
      form={form}
      save={(line) => line.offerOverride !== item.offerOverride && changeItem(item, line)}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="offerOverride"
        label={`Offer override (${lot.currency})`}
        hint={
          usual === null
            ? 'This card has no price, so it has no offer until you enter one.'
            : `Leave it empty to offer ${lot.buyPct}% of market, ${formatBooked(usual, lot)}.`
        }
      />
      <Button
        label="Remove from lot"
        icon={TrashIcon}
        variant="danger"
        onPress={() => {
          onClose();
          removeItem(item);
        }}
      />
    </FormSheet>
  );
}
