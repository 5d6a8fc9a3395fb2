import type { PricedCard } from '@tcscan/contracts/cards';
import { toPriced, type ListedCard } from '@tcscan/contracts/catalog';
import type { ReactElement } from 'react';
import { PagedList, PriceChange } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { priceAt, priceDateOf } from '@/features/cards/describe';
import type { PagedQuery } from '@/lib/api';

export type PickCard = (picked: PricedCard) => void;

interface ListedCardRowProps {
  listed: ListedCard;
  onPick?: PickCard;
}

/** A card with its Near Mint price. A tap opens it, unless `onPick` takes it. */
export function ListedCardRow({ listed, onPick }: ListedCardRowProps): ReactElement {
  const priced = toPriced(listed);
  const { card, prices } = priced;
  const nearMint = priceAt(prices, 'NM');
  return (
    <CardRow
      card={card}
      price={nearMint?.market ?? null}
      priceNote={card.delisted ? 'no longer listed' : <PriceChange percent={nearMint?.trendPct} />}
      detail={nearMint?.market == null ? undefined : priceDateOf(nearMint)}
      onPress={() => {
        if (onPick) onPick(priced);
        else showCardDetail(card);
      }}
    />
  );
}

interface CardListProps {
  query: PagedQuery<ListedCard>;
  empty: ReactElement;
  onPick?: PickCard;
}

export function CardList({ onPick, ...list }: CardListProps): ReactElement {
  return (
    <PagedList
      {...list}
      keyExtractor={(listed) => listed.id}
      renderItem={(listed) => <ListedCardRow listed={listed} onPick={onPick} />}
    />
  );
}
