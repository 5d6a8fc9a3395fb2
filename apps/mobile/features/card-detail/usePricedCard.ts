import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCard, toPriced } from '@tcscan/contracts/catalog';
import { getCardPrices, RECENT_DAYS, type CardPrices } from '@tcscan/contracts/prices';
import {
  historyOf,
  rememberPrices,
  useCachedCard,
  type CardWithVariants,
} from '@/features/cards/price-cache';
import { api, keyOf } from '@/lib/api';
import { useUser } from '@/lib/session/session';

export interface CardDetail extends CardWithVariants {
  /** The server's whole reply. Absent while only the device's copy is at hand. */
  pricing?: CardPrices;
}

async function loadCard(id: string, signal: AbortSignal): Promise<CardDetail> {
  const request = { params: { id }, signal };
  const [{ variants: listed, prices: _prices, ...card }, pricing] = await Promise.all([
    api(getCard, request),
    api(getCardPrices, request),
  ]);
  const { prices, history } = pricing;
  const variants = listed.map(toPriced);
  const loadedAt = Date.now();
  rememberPrices(
    variants.map((variant) => (variant.card.id === card.id ? { card, prices, history } : variant)),
    loadedAt,
  );
  return { card, prices, variants, loadedAt, recent: historyOf(history, RECENT_DAYS), pricing };
}

export type CardDetailQuery = Pick<
  UseQueryResult<CardDetail>,
  'data' | 'error' | 'isFetching' | 'refetch'
>;

/** A card from the server, or from the device until the server answers. */
export function usePricedCard(id: string): CardDetailQuery {
  const { tier } = useUser();
  const cached = useCachedCard(id);
  const { data, error, isFetching, refetch } = useQuery({
    // What the reply holds depends on the tier, so an upgrade loads it again.
    queryKey: [...keyOf(getCardPrices, { params: { id } }), tier],
    queryFn: ({ signal }) => loadCard(id, signal),
  });
  return { data: data ?? cached, error, isFetching, refetch };
}
