import { GAME_NAMES, GAMES } from '@tcscan/contracts/games';
import type { ReactElement } from 'react';
import { Select } from '@/components/ui';
import { chooseGame, useRunSettings } from './run-settings';

const OPTIONS = [
  { value: null, label: 'Auto', detail: 'Looks in every game' },
  ...GAMES.map((value) => ({ value, label: GAME_NAMES[value] })),
];

export function GamePicker(): ReactElement {
  const game = useRunSettings((settings) => settings.game);
  return (
    <Select
      chip
      label="Game"
      options={OPTIONS}
      value={game}
      onChange={chooseGame}
      className="max-w-[104px]"
    />
  );
}
