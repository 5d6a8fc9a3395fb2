import { GAME_NAMES, GAMES } from '@tcscan/contracts/games';
import type { ReactElement } from 'react';
import { Select } from '@/components/ui';
import { useScanGame } from './useScanner';

const OPTIONS = [
  { value: null, label: 'Auto', detail: 'Looks in every game' },
  ...GAMES.map((value) => ({ value, label: GAME_NAMES[value] })),
];

export function GamePicker(): ReactElement {
  const { game } = useScanGame();
  return (
    <Select
      chip
      label="Game"
      options={OPTIONS}
      value={game}
      onChange={(next) => useScanGame.setState({ game: next })}
      className="max-w-32"
    />
  );
}
