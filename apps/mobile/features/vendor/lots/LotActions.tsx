import {
  acceptLot,
  declineLot,
  getLot,
  isUndecided,
  listLots,
  offerLot,
  type Lot,
} from '@tcscan/contracts/lots';
import { listShows } from '@tcscan/contracts/shows';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, confirm, showError } from '@/components/ui';
import { invalidate, useApiMutation } from '@/lib/api';
import { countOf } from '@/lib/format';
import { formatBooked } from '../amounts';
import { CHANGED_BY_A_DEAL } from '../deals/drafts';
import { useShowChoice } from '../shows/ShowSelect';
import { rememberLot } from './lot-queue';
import { offerText } from './offer-text';
import { shareTextFile } from '@/lib/share-file';

const DECIDING = { invalidates: [listLots], onSuccess: rememberLot };

// A refusal means that the lot or the show has changed elsewhere.
const CATCH_UP = { onError: () => void invalidate(getLot, listShows) };

function share(lot: Lot): void {
  const now = new Date();
  shareTextFile(`offer-${format(now, 'yyyy-MM-dd-HHmmss')}.txt`, offerText(lot, now)).catch(
    showError,
  );
}

function doubtsAbout({ items, totals: { estimatedCount, unpricedCount } }: Lot): string[] {
  const free = items.filter(({ offer }) => offer === null).length;
  return [
    estimatedCount > 0 &&
      `Estimated from another condition, language or variant: ${countOf(estimatedCount, 'card')}.`,
    unpricedCount > 0 && `Unpriced: ${countOf(unpricedCount, 'card')}.`,
    free > 0 && `With no offer, entering stock at no cost: ${countOf(free, 'card')}.`,
  ].filter((doubt) => doubt !== false);
}

/** `saving` holds everything back, so that no decision overtakes an edit. */
export function LotActions({ lot, saving }: { lot: Lot; saving: boolean }): ReactElement {
  const { show } = useShowChoice();
  const offer = useApiMutation(offerLot, DECIDING);
  const decline = useApiMutation(declineLot, DECIDING);
  const accept = useApiMutation(acceptLot, {
    ...DECIDING,
    invalidates: [listLots, ...CHANGED_BY_A_DEAL],
  });
  const params = { id: lot.id };
  const busy = saving || offer.isPending || accept.isPending || decline.isPending;
  const unready = busy || lot.items.length === 0;

  async function askToAccept(): Promise<void> {
    const cards = countOf(lot.items.length, 'card');
    const agreed = await confirm({
      title: `Buy ${cards} for ${formatBooked(lot.totals.offer, lot)}?`,
      message: [
        `This records a deal${show ? ` at ${show.name}` : ''}, adds to your stock and locks the lot.`,
        ...doubtsAbout(lot),
      ].join('\n\n'),
      action: 'Accept lot',
    });
    const body = { showId: show?.id, expectedOffer: lot.totals.offer, confirmed: true };
    if (agreed) accept.mutate({ params, body }, CATCH_UP);
  }

  async function askToDecline(): Promise<void> {
    const agreed = await confirm({
      title: 'Decline this lot?',
      message: 'It becomes read-only, and nothing enters your stock.',
      action: 'Decline lot',
      destructive: true,
    });
    if (agreed) decline.mutate({ params }, CATCH_UP);
  }

  const undecided = isUndecided(lot);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Export offer"
        variant="outline"
        className="grow px-3"
        disabled={unready}
        onPress={() =>
          undecided ? offer.mutate({ params }, { ...CATCH_UP, onSuccess: share }) : share(lot)
        }
      />
      {undecided && (
        <>
          <Button
            label="Decline"
            variant="outline"
            className="grow px-3"
            disabled={busy}
            onPress={askToDecline}
          />
          <Button
            label="Accept"
            className="grow px-3"
            disabled={unready}
            loading={accept.isPending}
            onPress={askToAccept}
          />
        </>
      )}
      {lot.dealId && (
        <Button
          label="View deal"
          variant="outline"
          className="grow"
          onPress={() => router.push(`/deals/${lot.dealId}`)}
        />
      )}
    </View>
  );
}
