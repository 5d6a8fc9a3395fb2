import type { PricedCard } from '@tcscan/contracts/cards';
import { getCard, toPriced } from '@tcscan/contracts/catalog';
import { getCardPrices, RECENT_DAYS, type CardPrices } from '@tcscan/contracts/prices';
import { useMemo } from 'react';
import { knownCard, type KnownCard } from '@/features/cards/known-cards';
import { PRICES_KEPT_MS, useApiQuery } from '@/lib/api';
import { historyOf, type History } from './price-history';

export interface CardDetail extends KnownCard {
  variants: PricedCard[];
  /** These two are absent while the device has the card from a scan or a list alone. */
  pricing?: CardPrices;
  recent?: History;
}

export interface CardDetailQuery {
  data: CardDetail | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

const isRecent = (readAt: number): boolean => Date.now() - readAt < PRICES_KEPT_MS;

/** A card from the server, or from the device until the server answers. */
export function usePricedCard(id: string): CardDetailQuery {
  const card = useApiQuery(getCard, { params: { id } });
  const prices = useApiQuery(getCardPrices, { params: { id } });
  const data = useMemo(() => {
    // An old id resolves to a card with another.
    const known = knownCard(card.data?.id ?? id);
    const listed = isRecent(card.dataUpdatedAt) ? card.data?.variants : undefined;
    const pricing = isRecent(prices.dataUpdatedAt) ? prices.data : undefined;
    const recent = pricing && historyOf(pricing.history, RECENT_DAYS);
    return (
      known && { ...known, variants: listed?.map(toPriced) ?? known.variants, pricing, recent }
    );
  }, [id, card.data, card.dataUpdatedAt, prices.data, prices.dataUpdatedAt]);
  return {
    data,
    error: card.error ?? prices.error,
    isFetching: card.isFetching || prices.isFetching,
    refetch: () => Promise.all([card.refetch(), prices.refetch()]),
  };
}
