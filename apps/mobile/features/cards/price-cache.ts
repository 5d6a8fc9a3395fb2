import type { Condition, PricedCard, PricePoint } from '@tcscan/contracts/cards';
import { RECENT_DAYS } from '@tcscan/contracts/prices';
import { millisecondsInDay } from 'date-fns/constants';
import { createAccountStore } from '@/lib/session/account-store';
import type { ChartPoint } from './chart-slots';

/** Android stores 2 MB an entry and 6 MB in all, and queued edits must always have room. */
export const MAX_CACHE_CHARACTERS = 500_000;

export type History = Partial<Record<Condition, ChartPoint[]>>;

export interface CachedCard extends PricedCard {
  /** When the server gave these prices, in epoch milliseconds. */
  loadedAt: number;
  /** The last 30 days. Absent when the card came from a scan or a list. */
  recent?: History;
}

/** Newest first. */
const usePriceCache = createAccountStore<{ cards: CachedCard[] }>(
  { name: 'prices', version: 1 },
  () => ({ cards: [] }),
);

const isFresh = ({ loadedAt }: CachedCard): boolean => Date.now() - loadedAt < millisecondsInDay;

/** Market prices by condition, over the `days` that end with the newest point. */
export function historyOf(points: PricePoint[], days = Infinity): History {
  const start = Date.parse(points.at(-1)?.date ?? '') - days * millisecondsInDay;
  const history: History = {};
  for (const { condition, date, market } of points) {
    if (date && market !== null && Date.parse(date) > start)
      (history[condition] ??= []).push({ date, value: market });
  }
  return history;
}

/** Keeps cards for a day, so that Card detail opens at once and offline. The oldest make room. */
export function rememberPrices(
  loaded: (PricedCard & { history?: PricePoint[] })[],
  loadedAt = Date.now(),
): void {
  const kept = new Map(
    usePriceCache
      .getState()
      .cards.filter(isFresh)
      .map((cached) => [cached.card.id, cached]),
  );
  for (const { card, prices, history } of loaded) {
    const earlier = kept.get(card.id);
    if (earlier && earlier.loadedAt > loadedAt) continue;
    const recent = history ? historyOf(history, RECENT_DAYS) : earlier?.recent;
    kept.delete(card.id);
    kept.set(card.id, { card, prices, loadedAt, recent });
  }
  let room = MAX_CACHE_CHARACTERS;
  usePriceCache.setState({
    cards: [...kept.values()]
      .sort((a, b) => b.loadedAt - a.loadedAt)
      .filter((cached) => (room -= JSON.stringify(cached).length + 1) >= 0),
  });
}

export interface CardWithVariants extends CachedCard {
  variants: PricedCard[];
}

export function useCachedCard(cardId: string): CardWithVariants | undefined {
  const cards = usePriceCache((cache) => cache.cards).filter(isFresh);
  const cached = cards.find(({ card }) => card.id === cardId);
  const isVariant = ({ card }: CachedCard): boolean => card.printingId === cached?.card.printingId;
  return cached && { ...cached, variants: cards.filter(isVariant) };
}
