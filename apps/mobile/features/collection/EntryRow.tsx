import { copyOfEntry, totalsOfEntries, valueOfEntry } from '@tcscan/contracts/collection';
import { knownValueOf } from '@tcscan/contracts/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { CardRow } from '@/features/cards/CardRow';
import { joinFacts, languageOf } from '@/features/cards/describe';
import {
  cardAsHeld,
  formatValue,
  slabNameOf,
  stateOf,
  valueCautionOf,
  valueNoteOf,
} from '@/features/cards/describe-copy';
import { useMoney } from '@/lib/money';
import { Gain } from './Gain';
import type { LikeCopies } from './like-copies';

interface EntriesProps {
  entries: LikeCopies;
  onPress: () => void;
}

export function EntryRow({
  entries,
  place,
  onPress,
}: EntriesProps & { place?: string }): ReactElement {
  const money = useMoney();
  const [first] = entries;
  const copy = copyOfEntry(first);
  const totals = totalsOfEntries(entries, money);
  const { market } = valueOfEntry(first, money);
  const each =
    totals.cardCount > 1 && market !== null ? `${formatValue(market, money)} each\n` : '';
  return (
    <CardRow
      card={cardAsHeld(first.card, copy)}
      detail={joinFacts(stateOf(copy), totals.cardCount > 1 && `×${totals.cardCount}`, place)}
      priceNote={
        <>
          <Text variant="price">{formatValue(knownValueOf(totals), money)}</Text>
          <Gain totals={totals} />
          <Text variant="caption" className="max-w-32 text-right">
            {each + valueNoteOf(first, copy)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

export const TILE_GAP = 8;
const TILE_BORDER = 1;

export function EntryTile({
  entries,
  width,
  onPress,
}: EntriesProps & { width: number }): ReactElement {
  const money = useMoney();
  const [first] = entries;
  const copy = copyOfEntry(first);
  const card = cardAsHeld(first.card, copy);
  const totals = totalsOfEntries(entries, money);
  const caution = valueCautionOf(first, copy);
  return (
    <Tappable
      onPress={onPress}
      className="flex-1 justify-start overflow-hidden rounded-card border border-rule bg-well"
      style={{ width, marginBottom: TILE_GAP }}
    >
      <CardArt card={card} width={width - 2 * TILE_BORDER} />
      <View className="gap-0.5 border-t border-rule p-2">
        <Text variant="name" numberOfLines={1} className="text-[13px]">
          {card.name}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
          <Text variant="price" className="text-[13px]">
            {formatValue(knownValueOf(totals), money)}
          </Text>
          <Text variant="mono" tone="soft" numberOfLines={1} className="text-xs">
            {card.number}
          </Text>
        </View>
        <Text variant="caption">
          {joinFacts(
            copy.slab ? slabNameOf(copy.slab) : copy.condition,
            totals.cardCount > 1 && `×${totals.cardCount}`,
            card.variant !== 'Normal' && card.variant,
            card.language !== 'en' && languageOf(card),
            card.sample && 'Sample',
          )}
        </Text>
        {caution && (
          <Text variant="caption" tone="loss">
            {caution}
          </Text>
        )}
        <Gain totals={totals} />
      </View>
    </Tappable>
  );
}
