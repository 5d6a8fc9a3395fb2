import { PLAIN_COPY } from '@tcscan/contracts/copy';
import { convert, valueOf } from '@tcscan/contracts/valuation';
import { listWishlist, type WishlistItem } from '@tcscan/contracts/wishlist';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, IconButton, PagedList, Tag, Text } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { valueNoteOf } from '@/features/cards/describe-copy';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { usePagedQuery } from '@/lib/api';
import { formatAmount, useMoney, type Money } from '@/lib/money';
import { TargetSheet } from './TargetSheet';
import { useWishlistActions } from './useWishlistActions';

/** A target in the currency on screen is held against the price as it is shown today. */
function isAtTarget(
  { prices, targetPrice, targetPriceTyped }: WishlistItem,
  money: Money,
): boolean {
  const { market } = valueOf({ prices });
  if (market === null || targetPrice === null) return false;
  return targetPriceTyped?.currency === money.currency
    ? convert(market, money) <= targetPriceTyped.amount
    : market <= targetPrice;
}

interface WishRowProps {
  wish: WishlistItem;
  onOpen: () => void;
  onTarget: () => void;
  onRemove: () => void;
}

function WishRow({ wish, onOpen, onTarget, onRemove }: WishRowProps): ReactElement {
  const money = useMoney();
  const { card, targetPriceTyped: target } = wish;
  return (
    <CardRow
      card={card}
      detail="NM"
      price={valueOf(wish).market}
      priceNote={
        <Text variant="caption" className="max-w-28 text-right">
          {valueNoteOf(wish, PLAIN_COPY)}
        </Text>
      }
      onPress={onOpen}
    >
      <View className="flex-row items-center gap-2">
        <Button
          compact
          variant="outline"
          icon={TargetIcon}
          className="shrink"
          label={target ? `Target ${formatAmount(target.amount, target.currency)}` : 'Set a target'}
          onPress={onTarget}
        />
        {isAtTarget(wish, money) && <Tag label="At target" tone="gain" />}
        <IconButton
          icon={TrashIcon}
          guardsSpot
          label={`Remove ${card.name}`}
          className="ml-auto"
          onPress={onRemove}
        />
      </View>
    </CardRow>
  );
}

export function WishlistScreen(): ReactElement {
  const wishes = usePagedQuery(listWishlist);
  const { add, remove } = useWishlistActions();
  const { note } = useMoney();
  const [searching, setSearching] = useState(false);
  const [targeting, setTargeting] = useState<WishlistItem | null>(null);
  const search = (): void => setSearching(true);

  return (
    <Screen
      title="Wishlist"
      back="/more"
      scroll={false}
      actions={<IconButton icon={PlusIcon} label="Add a card" variant="primary" onPress={search} />}
    >
      <PagedList
        query={wishes}
        keyExtractor={({ id }) => id}
        header={note ? <Text variant="caption">{note}</Text> : undefined}
        renderItem={(wish) => (
          <WishRow
            wish={wish}
            onOpen={() => showCardDetail(wish.card)}
            onTarget={() => setTargeting(wish)}
            onRemove={() => remove(wish)}
          />
        )}
        empty={
          <EmptyState
            icon={HeartIcon}
            title="Nothing on your wishlist"
            message="Add the cards that you want, and see their prices beside your targets."
          >
            <Button label="Find a card" onPress={search} />
          </EmptyState>
        }
      />
      <CardSearchSheet
        title="Add to wishlist"
        open={searching}
        onClose={() => setSearching(false)}
        onPick={({ card }) => add(card)}
      />
      {targeting && <TargetSheet wish={targeting} onClose={() => setTargeting(null)} />}
    </Screen>
  );
}
