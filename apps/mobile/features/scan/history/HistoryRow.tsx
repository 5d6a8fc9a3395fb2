import { verdictOf, type ScanRecord } from '@tcscan/contracts/scan';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Tappable, Text } from '@/components/ui';
import { CardFrame } from '@/features/cards/CardArt';
import { CardRow } from '@/features/cards/CardRow';
import { priceAt, priceDateOf } from '@/features/cards/describe';
import { formatAgo } from '@/lib/format';

interface HistoryRowProps {
  scan: ScanRecord;
  onOpen: () => void;
  onDelete: () => void;
}

export function HistoryRow({ scan, onOpen, onDelete }: HistoryRowProps): ReactElement {
  const when = formatAgo(scan.createdAt);
  const price = priceAt(scan.prices, 'NM');
  const remove = (
    <IconButton
      icon={TrashIcon}
      label={`Delete scan of ${scan.card?.name ?? 'an unknown card'}`}
      className="-mr-2"
      onPress={onDelete}
    />
  );
  if (scan.card)
    return (
      <CardRow
        card={scan.card}
        price={price?.market ?? null}
        priceNote={price && priceDateOf(price)}
        detail={when}
        onPress={onOpen}
        trailing={remove}
      />
    );
  return (
    <View className="flex-row items-center gap-1 border-b border-rule py-2">
      <Tappable onPress={onOpen} className="flex-1 flex-row items-center gap-3">
        <CardFrame uri={scan.photoUrl} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="name">
            {verdictOf([scan]) === 'picker' ? 'No card chosen' : 'Not recognized'}
          </Text>
          <Text variant="caption">Tap to say which card it is · {when}</Text>
        </View>
      </Tappable>
      {remove}
    </View>
  );
}
