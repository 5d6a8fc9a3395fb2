import type { PricedCard } from '@tcscan/contracts/cards';
import type { ListedCard } from '@tcscan/contracts/catalog';
import type { ReactElement } from 'react';
import { PagedList, TrendTag } from '@/components/ui';
import { CardRow, openCard } from '@/features/cards/CardRow';
import { priceAt, priceDateOf } from '@/features/cards/describe';
import type { PagedQuery } from '@/lib/api';

export type PickCard = (picked: PricedCard) => void;

/** A card with its Near Mint price. A tap opens it, unless `onPick` takes it. */
export function ListedCardRow({
  listed: { prices, ...card },
  onPick,
}: {
  listed: ListedCard;
  onPick?: PickCard;
}): ReactElement {
  const nearMint = priceAt(prices, 'NM');
  return (
    <CardRow
      card={card}
      price={nearMint?.market ?? null}
      priceNote={<TrendTag percent={nearMint?.trendPct} />}
      detail={nearMint?.market == null ? undefined : priceDateOf(nearMint)}
      onPress={() => (onPick ? onPick({ card, prices }) : openCard(card))}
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
