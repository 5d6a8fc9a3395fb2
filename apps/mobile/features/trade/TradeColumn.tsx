import { knownValueOf } from '@tcscan/contracts/valuation';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Select, Tappable, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { CONDITION_OPTIONS } from '@/features/cards/ConditionChooser';
import { finishOf, joinFacts, languageOf, placeOf } from '@/features/cards/describe';
import { cardAsHeld, formatValue, slabNameOf, valueNoteOf } from '@/features/cards/describe-copy';
import { describeCounts } from '@/features/cards/describe-totals';
import { ToCheck } from '@/features/scan-result/ToCheck';
import {
  isCounted,
  removeScanned,
  revise,
  tallyOf,
  valueOfScanned,
  type Scanned,
  type Settled,
} from '@/features/scanned';
import { useMoney } from '@/lib/money';
import { SIDE_NAMES, tradeSide, type Side } from './trade';

function Line({ record, onOpen }: { record: Settled; onOpen: () => void }): ReactElement {
  const money = useMoney();
  const { key, chosen, copy, quantity } = record;
  const card = cardAsHeld(chosen.card, copy);
  const value = formatValue(valueOfScanned(record, money).market, money);
  const cert = copy.slab?.cert;
  return (
    <View className="gap-1.5 border-t border-rule pt-3">
      <Tappable onPress={onOpen} className="gap-1.5">
        <View className="flex-row gap-2">
          <CardArt card={card} />
          <View className="flex-1 gap-0.5">
            <Text variant="name" numberOfLines={3}>
              {card.name}
            </Text>
            <Text variant="price">{quantity > 1 ? `${quantity} × ${value}` : value}</Text>
            <Text variant="caption">{valueNoteOf(chosen, copy)}</Text>
          </View>
        </View>
        <Text variant="caption">
          {joinFacts(
            placeOf(card),
            finishOf(card),
            languageOf(card),
            cert && `cert ${cert}`,
            card.sample && 'Sample',
          )}
        </Text>
      </Tappable>
      <View className="flex-row items-center gap-1">
        {copy.slab ? (
          <Button
            compact
            label={slabNameOf(copy.slab)}
            variant="outline"
            className="flex-1"
            onPress={onOpen}
          />
        ) : (
          <Select
            chip
            className="flex-1"
            label={`Condition of ${card.name}`}
            options={CONDITION_OPTIONS}
            value={copy.condition}
            onChange={(condition) => revise(key, { condition })}
          />
        )}
        <IconButton
          icon={XIcon}
          guardsSpot
          label={`Remove ${card.name}`}
          onPress={() => removeScanned([key])}
        />
      </View>
    </View>
  );
}

interface TradeColumnProps {
  side: Side;
  records: Scanned[];
  onAdd: (by: 'scan' | 'search') => void;
  onOpen: (key: string) => void;
}

export function TradeColumn({ side, records, onAdd, onOpen }: TradeColumnProps): ReactElement {
  const money = useMoney();
  const name = SIDE_NAMES[side];
  const totals = tallyOf(records, money);
  return (
    <View
      role="group"
      aria-label={name}
      className="flex-1 gap-3 rounded-card border border-rule bg-surface p-3"
    >
      <View className="gap-0.5">
        <Text variant="label" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="price" className="text-xl">
          {formatValue(knownValueOf(totals), money)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon={CameraIcon}
          label={`Scan a card ${name.toLowerCase()}`}
          variant="primary"
          className="flex-1"
          onPress={() => onAdd('scan')}
        />
        <IconButton
          icon={MagnifyingGlassIcon}
          label={`Search for a card ${name.toLowerCase()}`}
          variant="outline"
          className="flex-1"
          onPress={() => onAdd('search')}
        />
      </View>
      <Text variant="caption">{describeCounts(totals)}</Text>
      <ToCheck destination={tradeSide(side)} />
      {records.filter(isCounted).map((record) => (
        <Line key={record.key} record={record} onOpen={() => onOpen(record.key)} />
      ))}
    </View>
  );
}
