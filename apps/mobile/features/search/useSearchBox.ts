import { searchCards, type ListedCard } from '@tcscan/contracts/catalog';
import type { Game } from '@tcscan/contracts/games';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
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

/** Searches as the user types. */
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
  return { text, setText, game, setGame, asked, results };
}
