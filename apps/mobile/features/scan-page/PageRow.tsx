import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Tappable, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { joinFacts, placeOf } from '@/features/cards/describe';
import { copyFactsOf, figureOf, heldNoteOf } from '@/features/scan-result/describe-record';
import { isSettled, valueOfScanned, type Scanned } from '@/features/scanned';
import { useMoney } from '@/lib/money';
import { needOf, shownCardOf } from './describe';

interface PageRowProps {
  record: Scanned;
  /** In reading order, from 0. */
  place: number;
  onOpen: () => void;
  onDrop: () => void;
}

export function PageRow({ record, place, onOpen, onDrop }: PageRowProps): ReactElement {
  const money = useMoney();
  const card = shownCardOf(record);
  const caution = card ? (needOf(record) ?? heldNoteOf(record)) : 'Tap to search for it';
  const estimated = isSettled(record) && valueOfScanned(record).estimated;
  return (
    <View role="listitem" className="-mr-2 flex-row items-center gap-1 border-b border-rule py-2">
      <Tappable className="flex-1 flex-row items-center gap-3" onPress={onOpen}>
        <Text variant="label" className="min-w-4 text-right">
          {place + 1}
        </Text>
        <CardArt card={card ?? { imageUrl: null }} />
        <View className="flex-1 gap-0.5">
          <Text variant="name" numberOfLines={2}>
            {card?.name ?? 'Not recognized'}
          </Text>
          {isSettled(record) && (
            <>
              <Text variant="caption">{placeOf(record.chosen.card)}</Text>
              <Text variant="caption">
                {joinFacts(
                  copyFactsOf(record.chosen.card, record.copy),
                  record.quantity > 1 && `× ${record.quantity}`,
                )}
              </Text>
            </>
          )}
          {caution && (
            <Text variant="caption" tone="loss">
              {caution}
            </Text>
          )}
        </View>
        <View className="max-w-2/5 items-end gap-0.5">
          <Text variant="price" className="text-right">
            {figureOf(record, money)}
          </Text>
          {estimated && <Text variant="caption">estimated</Text>}
        </View>
      </Tappable>
      <IconButton icon={XIcon} label={`Drop card ${place + 1}`} onPress={onDrop} />
    </View>
  );
}
