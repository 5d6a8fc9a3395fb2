import { searchCards, toListed, type ListedCard } from '@tcscan/contracts/catalog';
import type { Game } from '@tcscan/contracts/games';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { knownCards } from '@/features/cards/known-cards';
import { matchesWords } from '@/features/cards/match-words';
import { usePagedQuery, type PagedQuery } from '@/lib/api';

export const TYPING_PAUSE_MS = 150;

export interface CardSearch {
  text: string;
  setText: (text: string) => void;
  game: Game | undefined;
  setGame: (game: Game | undefined) => void;
  /** What `results` was asked for. Empty until something is typed. */
  asked: string;
  results: PagedQuery<ListedCard>;
}

/** Null when none of the cards that the device has is a match. */
function searchDevice(
  query: string,
  game: Game | undefined,
): { data: ListedCard[]; dataUpdatedAt: number } | null {
  const found = [...knownCards().values()]
    .filter(({ card }) => (!game || card.game === game) && matchesWords(query, card))
    .sort((a, b) => a.card.name.localeCompare(b.card.name));
  const dataUpdatedAt = Math.min(...found.map(({ loadedAt }) => loadedAt));
  return found.length > 0 ? { data: found.map(toListed), dataUpdatedAt } : null;
}

/** Searches as the user types. While the server is out of reach, it looks through the device. */
export function useSearchBox(initialText = '', initialGame?: Game): CardSearch {
  const [text, setText] = useState(initialText);
  const [game, setGame] = useState(initialGame);
  const [settled] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const asked = text.trim() && settled;
  const results = usePagedQuery(
    searchCards,
    { query: { q: asked, game } },
    { enabled: asked !== '', keepPrevious: asked !== '' },
  );
  const failed = results.isError && !results.data;
  const onDevice = useMemo(
    () => (failed ? searchDevice(asked, game) : null),
    [failed, asked, game],
  );
  const shown = { ...results, ...onDevice } as CardSearch['results'];
  return { text, setText, game, setGame, asked, results: shown };
}
