import { GAME_NAMES, GAMES, type Game } from '@tcscan/contracts/games';
import type { ReactElement } from 'react';
import { Select } from '@/components/ui';

const OPTIONS = [
  { value: undefined, label: 'All games' },
  ...GAMES.map((value) => ({ value, label: GAME_NAMES[value] })),
];

interface GameFilterProps {
  value: Game | undefined;
  onChange: (game: Game | undefined) => void;
}

export function GameFilter(choice: GameFilterProps): ReactElement {
  return (
    <Select chip label="Game" className="max-w-full self-start" options={OPTIONS} {...choice} />
  );
}
