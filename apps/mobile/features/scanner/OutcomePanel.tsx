import { GAME_NAMES } from '@tcscan/contracts/games';
import type { ScanFailure } from '@tcscan/contracts/scan';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui';
import { ReportScanButton } from '@/features/support/ReportButton';
import { messageOf } from '@/lib/errors';
import { useOnline } from '@/lib/online';
import { Notice } from './Notice';
import { ResultCard } from './ResultCard';
import type { ScannedCard } from '@/features/cards/scanned-card';
import { canRetry, isDoubtful, type Outcome, type Scanner } from './scanner-store';

const NOT_RECOGNIZED = 'Card not recognized – try better lighting or search manually';

const REASONS: Record<ScanFailure, string> = {
  blurred: 'The photo is blurred. Move back a little, zoom in and hold still.',
  glare: 'Glare hides the card. Tilt it away from the light.',
  dark: 'The photo is too dark. Turn on the torch or find more light.',
  'no-card': 'No card was in view. Fit the whole card inside the corners.',
  'unknown-card': 'This card may not be in the catalog yet.',
};

function reasonOf({ reply, shot }: Outcome): string {
  const reason = REASONS[reply?.failure ?? 'unknown-card'];
  return shot?.game ? `${reason} Only ${GAME_NAMES[shot.game]} was searched.` : reason;
}

interface OutcomePanelProps {
  scanner: Scanner;
  outcome: Outcome;
  embedded: boolean;
  actions: (scanned: ScannedCard) => ReactNode;
}

export function OutcomePanel({
  scanner,
  outcome,
  embedded,
  actions,
}: OutcomePanelProps): ReactElement {
  const { revise, openChooser, retry, dismiss } = scanner.getState();
  const online = useOnline();
  const { scanned, error } = outcome;
  const photoUri = outcome.shot?.photo.uri ?? null;

  if (scanned)
    return (
      <ResultCard
        scanned={scanned}
        onRevise={revise}
        onDoubt={() => openChooser('candidates')}
        opensDetail={!embedded}
      >
        {actions(scanned)}
      </ResultCard>
    );
  if (error)
    return (
      <Notice
        photoUri={photoUri}
        title={online ? "That scan didn't go through" : "You're offline"}
        message={
          online
            ? messageOf(error)
            : 'Scanning needs a connection. The photo is kept for when you have one.'
        }
      >
        {canRetry(outcome) && <Button compact label="Retry" className="grow" onPress={retry} />}
        <Button
          compact
          label="Discard photo"
          variant="outline"
          className="grow"
          onPress={dismiss}
        />
      </Notice>
    );
  if (isDoubtful(outcome))
    return (
      <Notice
        photoUri={photoUri}
        title="More than one card matches"
        message="It has no price, and is not counted, until you choose."
      >
        <Button
          compact
          label="Choose the card"
          className="grow"
          onPress={() => openChooser('candidates')}
        />
      </Notice>
    );
  return (
    <Notice photoUri={photoUri} title={NOT_RECOGNIZED} message={reasonOf(outcome)}>
      <Button
        compact
        label="Search manually"
        icon={MagnifyingGlassIcon}
        className="grow"
        onPress={() => openChooser('search')}
      />
      {!embedded && outcome.reply?.scanId && (
        <ReportScanButton variant="outline" scanId={outcome.reply.scanId} />
      )}
    </Notice>
  );
}
