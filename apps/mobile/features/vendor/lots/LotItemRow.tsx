import { copyOf } from '@tcscan/contracts/copy';
import { isUndecided, overrideSchema, type Lot, type LotItem } from '@tcscan/contracts/lots';
import { offerFor } from '@tcscan/contracts/offer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { Button, FormNumberField, Tag, useZodForm } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { joinFacts } from '@/features/cards/describe';
import { cardAsHeld, stateOf, valueDateOf } from '@/features/cards/describe-copy';
import { CopyFields } from '@/features/search/CopyFields';
import { useCopyDraft } from '@/features/search/useCopyDraft';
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
  const { card, slab, condition, marketValue, estimated, offer, offerOverride } = item;
  const editable = isUndecided(lot);
  // A frozen value is no longer the price that has this date.
  const date = lot.status === 'open' && valueDateOf(item, item);
  const choosesCondition = editable && !slab;
  return (
    <CardRow
      card={cardAsHeld(card, item)}
      detail={joinFacts(!choosesCondition && stateOf(item), date)}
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
      {choosesCondition && (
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
  const draft = useCopyDraft(item, copyOf(item));
  const usual = offerFor(item.marketValue, null, lot);
  const share = `Leave it empty to offer ${lot.buyPct}% of market`;

  function save({ offerOverride }: { offerOverride: number | null }): void {
    const overridden = offerOverride !== item.offerOverride;
    if (overridden || draft.dirty)
      changeItem(item, { ...draft.changes, ...(overridden && { offerOverride }) });
  }

  return (
    <FormSheet
      title={item.card.name}
      action="Save"
      form={form}
      also={draft}
      save={save}
      onClose={onClose}
    >
      <CopyFields draft={draft} />
      <FormNumberField
        control={form.control}
        name="offerOverride"
        label={`Offer override (${lot.currency})`}
        hint={
          draft.dirty
            ? `${share}.`
            : usual === null
              ? 'This card has no price, so it has no offer until you enter one.'
              : `${share}, ${formatBooked(usual, lot)}.`
        }
      />
      <Button
        guardsSpot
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
