import type { PricedCard } from '@tcscan/contracts/cards';
import { getCard, toListed, toPriced, type ListedCard } from '@tcscan/contracts/catalog';
import { keyOf, PRICES_KEPT_MS, queryClient, seedRead } from '@/lib/api';
import { onAccountOpened, takeAccountEntry } from '@/lib/session/account-store';

// The cards that the device has: those in any cached reply of the last day.

export interface KnownCard extends PricedCard {
  /** When the server gave these prices, in epoch milliseconds. */
  loadedAt: number;
}

const found = new WeakMap<object, PricedCard[]>();

function cardsIn(value: unknown): PricedCard[] {
  if (typeof value !== 'object' || !value) return [];
  const known = found.get(value);
  if (known) return known;
  const { prices: _, ...others } = value as Partial<PricedCard>;
  const { card, prices, estimates } =
    'printingId' in value ? toPriced(value as ListedCard) : (value as Partial<PricedCard>);
  const cards = Object.values(others).flatMap(cardsIn);
  if (card && prices) cards.unshift({ card, prices, estimates });
  found.set(value, cards);
  return cards;
}

export function knownCards(): Map<string, KnownCard> {
  const replies = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state)
    .filter(({ dataUpdatedAt }) => Date.now() - dataUpdatedAt < PRICES_KEPT_MS)
    .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);
  return new Map(
    replies.flatMap(({ data, dataUpdatedAt: loadedAt }) =>
      cardsIn(data).map((priced) => [priced.card.id, { ...priced, loadedAt }] as const),
    ),
  );
}

/** A card with those variants of its printing that the device has, itself included. */
export function knownCard(id: string): (KnownCard & { variants: PricedCard[] }) | undefined {
  const cards = knownCards();
  const known = cards.get(id);
  const printingId = known?.card.printingId;
  const variants = [...cards.values()].filter(({ card }) => card.printingId === printingId);
  return known && { ...known, variants };
}

/** Caches a printing that came with a scan, as if its card had been read. */
export function rememberPrinting(variants: PricedCard[], loadedAt?: number): void {
  const listed = variants.map(toListed);
  const [first] = listed;
  if (first)
    seedRead(
      keyOf(getCard, { params: { id: first.id } }),
      { ...first, variants: listed },
      loadedAt,
    );
}

// Release 0.1 had a price cache of its own.
onAccountOpened(() =>
  takeAccountEntry('prices', ({ state }: { state: { cards: KnownCard[] } }) => {
    for (const cached of state.cards) rememberPrinting([cached], cached.loadedAt);
  }),
);
