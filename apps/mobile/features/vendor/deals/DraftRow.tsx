import { MAX_DEAL_ITEMS } from '@tcscan/contracts/deals';
import { quote } from '@tcscan/contracts/offer';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field, IconButton, NumberField, Stepper } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { joinFacts } from '@/features/cards/describe';
import { cardAsHeld, stateOf, valueDateOf } from '@/features/cards/describe-copy';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import { formatBooked } from '../amounts';
import { RowAmount } from '../parts';
import { priceOf, type DraftLine } from './draft';
import { InStock } from './InStock';
import type { DealDraft } from './useDealDraft';

export function DraftRow({ draft, line }: { draft: DealDraft; line: DraftLine }): ReactElement {
  const { terms, faults, change, remove } = draft;
  const { key, card, slab, condition } = line;
  const { marketValue, estimated } = quote({ ...line, offerOverride: null }, terms);
  const [editing, setEditing] = useState(false);
  return (
    <CardRow
      card={cardAsHeld(card, line)}
      detail={joinFacts(slab && stateOf(line), valueDateOf(line, line))}
      onPress={() => setEditing(true)}
      className="pb-4"
      priceNote={
        <RowAmount
          value={formatBooked(marketValue, terms)}
          note={marketValue === null ? 'unpriced' : estimated ? 'estimated' : 'market'}
        />
      }
      trailing={
        <IconButton
          icon={XIcon}
          guardsSpot
          label={`Remove ${card.name}`}
          onPress={() => remove(key)}
        />
      }
    >
      {!slab && (
        <ConditionChooser
          label={`Condition of ${card.name}`}
          value={condition}
          onChange={(chosen) => change(key, { condition: chosen })}
        />
      )}
      {line.direction === 'out' && <InStock draft={draft} line={line} />}
      <View className="flex-row gap-3">
        <NumberField
          asMoney
          selectTextOnFocus
          label={`Price each (${terms.currency})`}
          className="flex-1"
          value={priceOf(line, terms)}
          onValue={(typed) => change(key, { price: typed })}
          error={faults[`${key}.price`]}
        />
        <Field label="Quantity">
          <Stepper
            label="quantity"
            max={MAX_DEAL_ITEMS}
            value={line.quantity}
            onChange={(quantity) => change(key, { quantity })}
          />
        </Field>
      </View>
      {line.cost !== undefined && (
        <NumberField
          asMoney
          label={`Your cost each (${terms.currency})`}
          hint="Used for copies that are not in stock."
          value={line.cost}
          onValue={(cost) => change(key, { cost })}
          error={faults[`${key}.cost`]}
        />
      )}
      {editing && <RecordSheet recordKey={key} onClose={() => setEditing(false)} />}
    </CardRow>
  );
}
