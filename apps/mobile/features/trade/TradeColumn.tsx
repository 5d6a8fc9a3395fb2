import { valueAt, type Condition } from '@tcscan/contracts/cards';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Select, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { CONDITION_OPTIONS } from '@/features/cards/ConditionChooser';
import {
  finishOf,
  joinFacts,
  languageOf,
  placeOf,
  valuationNoteOf,
} from '@/features/cards/describe';
import { describeCounts, knownValueOf } from '@/features/collection/describe-totals';
import { formatAmount, NO_PRICE, useMoney } from '@/lib/money';
import { SIDE_NAMES, totalsOf, type Side, type TradeLine } from './trade';

interface LineActions {
  onCondition: (line: TradeLine, condition: Condition) => void;
  onRemove: (line: TradeLine) => void;
}

function Line({ line, onCondition, onRemove }: LineActions & { line: TradeLine }): ReactElement {
  const money = useMoney();
  const { card, prices, condition } = line;
  return (
    <View className="gap-1.5 border-t border-rule pt-3">
      <View className="flex-row gap-2">
        <CardArt card={card} />
        <View className="flex-1 gap-0.5">
          <Text variant="name" numberOfLines={3}>
            {card.name}
          </Text>
          <Text variant="price">{money.format(valueAt(prices, condition).market)}</Text>
          <Text variant="caption">{valuationNoteOf(prices, condition)}</Text>
        </View>
      </View>
      <Text variant="caption">
        {joinFacts(placeOf(card), finishOf(card), languageOf(card), card.sample && 'Sample')}
      </Text>
      <View className="flex-row items-center gap-1">
        <Select
          chip
          className="flex-1"
          label={`Condition of ${card.name}`}
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={(chosen) => onCondition(line, chosen)}
        />
        <IconButton icon={XIcon} label={`Remove ${card.name}`} onPress={() => onRemove(line)} />
      </View>
    </View>
  );
}

interface TradeColumnProps extends LineActions {
  side: Side;
  lines: TradeLine[];
  onAdd: (by: 'scan' | 'search') => void;
}

export function TradeColumn({ side, lines, onAdd, ...actions }: TradeColumnProps): ReactElement {
  const { currency, perDollar } = useMoney();
  const name = SIDE_NAMES[side];
  const totals = totalsOf(lines, perDollar);
  const total = knownValueOf(totals);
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
          {total === null ? NO_PRICE : formatAmount(total, currency)}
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
      {lines.map((line) => (
        <Line key={line.key} line={line} {...actions} />
      ))}
    </View>
  );
}
