import { listScans, type ScanHints } from '@tcscan/contracts/scan';
import { addPageCard } from '@tcscan/contracts/scan-page';
import { knownValueOf } from '@tcscan/contracts/valuation';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Sheet, showToast, Spinner, Text } from '@/components/ui';
import { formatValue } from '@/features/cards/describe-copy';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import { CheckQueue } from '@/features/scan-result/ToCheck';
import { WaitingNotice } from '@/features/scan-result/Unsettled';
import {
  addCard,
  addReply,
  removeScanned,
  tallyOf,
  updateRecords,
  usePageCards,
  useScanned,
  useScanPhoto,
  useUpload,
  type Choice,
  type Scanned,
} from '@/features/scanned';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { useApiMutation } from '@/lib/api';
import { countOf } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { describeTally } from './describe';
import { PagePhoto, type Spot } from './PagePhoto';
import { PageRow } from './PageRow';

interface PageReviewProps {
  pageKey: string;
  /** The run's settings, for a card that the page missed. */
  hints?: ScanHints;
  onClose: () => void;
}

function drop(keys: string[]): void {
  showToast(`Dropped ${countOf(keys.length, 'card')}`, {
    undo: removeScanned(keys, { everywhere: true }),
  });
}

function Unanswered({ page }: { page: Scanned }): ReactElement {
  const upload = useUpload(page.key);
  if (upload?.state !== 'sending') return <WaitingNotice record={page} />;
  return (
    <View role="status" className="min-h-14 flex-row items-center gap-3">
      <Spinner />
      <Text>
        {upload.progress < 1
          ? `Sending the photo… ${Math.round(100 * upload.progress)}%`
          : 'Reading the cards…'}
      </Text>
    </View>
  );
}

function Total({ cards }: { cards: Scanned[] }): ReactElement {
  const money = useMoney();
  const tally = tallyOf(cards, money);
  return (
    <View role="status" className="min-h-14">
      <Text variant="figure" testID="page-total">
        {formatValue(tally.cardCount > 0 ? knownValueOf(tally) : null, money)}
      </Text>
      <Text variant="small" tone="soft">
        {describeTally(tally)}
      </Text>
    </View>
  );
}

function NothingFound({ page }: { page: Scanned }): ReactElement {
  return (
    <View role="alert" className="min-h-14 gap-0.5">
      <Text variant="strong">{page.refusal ? "That didn't work" : 'No cards in this photo'}</Text>
      <Text variant="small" tone="soft">
        {page.refusal ?? 'Fill the frame with the page, and tilt it away from the light.'}
      </Text>
    </View>
  );
}

/** A photo of several cards. They are in their list, lot or trade already; here they are checked. */
export function PageReview({ pageKey, hints, onClose }: PageReviewProps): ReactElement | null {
  const page = useScanned(pageKey);
  const cards = usePageCards(pageKey);
  const uri = useScanPhoto(page);
  const [opened, setOpened] = useState<string | null>(null);
  const [asking, setAsking] = useState<'search' | 'check' | null>(null);
  const [looking, setLooking] = useState<Spot | null>(null);
  const addMissed = useApiMutation(addPageCard, { invalidates: [listScans] });
  if (!page || (page.removed && page.status === 'unsent')) return null;

  const { destination, photoKey, corrections } = page;
  const { toCheck } = tallyOf(cards);

  function lookAt(spot: Spot): void {
    if (!photoKey) return;
    setLooking(spot);
    addMissed.mutate(
      { body: { ...hints, ...spot, pageId: pageKey, photoKey } },
      {
        onSuccess: (reply) =>
          setOpened(
            addReply(reply, {
              destination,
              hints,
              condition: corrections.condition,
              pageId: pageKey,
            }),
          ),
        onSettled: () => setLooking(null),
      },
    );
  }

  function addFound(choice: Choice): void {
    updateRecords([addCard(choice, destination, corrections)], { pageId: pageKey });
  }

  /** A photo without cards has nothing to check later. */
  function close(): void {
    if (page?.status !== 'unsent') removeScanned([pageKey]);
    onClose();
  }

  function discard(): void {
    drop(cards.map(({ key }) => key));
    close();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {cards.length > 0 && <Button label="Drop all" variant="ghost" onPress={discard} />}
      {toCheck > 0 && (
        <Button
          label={`Check ${toCheck}`}
          variant="outline"
          className="grow"
          onPress={() => setAsking('check')}
        />
      )}
      <Button label="Done" className="grow" onPress={close} />
    </View>
  );
  return (
    <Sheet open onClose={close} title="Page" footer={footer}>
      {page.status === 'unsent' ? (
        <Unanswered page={page} />
      ) : cards.length > 0 ? (
        <Total cards={cards} />
      ) : (
        <NothingFound page={page} />
      )}
      <PagePhoto
        {...{ uri, cards, looking }}
        onCard={({ key }) => setOpened(key)}
        onElsewhere={photoKey && !looking ? lookAt : undefined}
      />
      {photoKey && (
        <View>
          <Text variant="caption">
            Tap a card to settle, correct or drop it. Tap one that was missed to add it.
          </Text>
          <View role="list" aria-label="Cards on the page">
            {cards.map((record, place) => (
              <PageRow
                key={record.key}
                {...{ record, place }}
                onOpen={() => setOpened(record.key)}
                onDrop={() => drop([record.key])}
              />
            ))}
          </View>
          <Button
            compact
            label="Add a card by search"
            icon={MagnifyingGlassIcon}
            variant="ghost"
            className="mt-2"
            onPress={() => setAsking('search')}
          />
        </View>
      )}
      {opened && (
        <RecordSheet
          key={opened}
          recordKey={opened}
          onClose={() => setOpened(null)}
          footer={
            <Button
              compact
              label="Drop this card"
              variant="outline"
              onPress={() => drop([opened])}
            />
          }
        />
      )}
      {asking === 'check' && (
        <CheckQueue records={[...cards].reverse()} onClose={() => setAsking(null)} />
      )}
      <CardSearchSheet
        title="Add a card"
        open={asking === 'search'}
        onClose={() => setAsking(null)}
        onPick={addFound}
      />
    </Sheet>
  );
}
