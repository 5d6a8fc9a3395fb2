import type { Condition } from '@tcscan/contracts/cards';
import type { Game } from '@tcscan/contracts/games';
import type { ScanHints } from '@tcscan/contracts/scan';
import type { Finish } from '@tcscan/contracts/seen';
import type { Destination, ScanSettings } from '@/features/scanned';
import { createAccountStore } from '@/lib/session/account-store';

/** A binder or lot that each card joins as soon as it is settled. */
export interface Place {
  destination: Extract<Destination, { kind: 'binder' | 'lot' }>;
  name: string;
}

/** What holds for every card of a run. Null is off. */
export interface RunSettings {
  game: Game | null;
  set: { game: Game; code: string; name: string } | null;
  finish: Finish | null;
  language: string | null;
  condition: Condition;
  place: Place | null;
}

export const NO_SETTINGS: Omit<RunSettings, 'game'> = {
  set: null,
  finish: null,
  language: null,
  condition: 'NM',
  place: null,
};

export const useRunSettings = createAccountStore<RunSettings>(
  { name: 'scan-game', version: 1 },
  () => ({ game: null, ...NO_SETTINGS }),
);

export function chooseGame(game: Game | null): void {
  useRunSettings.setState(({ set }) => ({ game, set: game && set?.game !== game ? null : set }));
}

export function runHints(): ScanHints {
  const { game, set, finish, language } = useRunSettings.getState();
  return {
    game: game ?? undefined,
    setCode: set?.code,
    finish: finish ?? undefined,
    language: language ?? undefined,
  };
}

export function settingsFor(destination: Destination): ScanSettings {
  const { condition } = useRunSettings.getState();
  return { destination, hints: runHints(), condition: condition === 'NM' ? undefined : condition };
}
