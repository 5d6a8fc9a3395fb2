import { copyFromSeen } from '@tcscan/contracts/copy';
import type { Candidate } from '@tcscan/contracts/scan';
import { valueOf } from '@tcscan/contracts/valuation';
import type { Crop } from '@tcscan/vision/live/crop';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Sheet, Tappable, Text } from '@/components/ui';
import { CardArt, CardFrame } from '@/features/cards/CardArt';
import { joinFacts } from '@/features/cards/describe';
import { formatValue, variantOf } from '@/features/cards/describe-copy';
import {
  scanIdOf,
  settle,
  useCandidates,
  useScanned,
  useScanPhoto,
  type Choice,
  type Scanned,
} from '@/features/scanned';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { PrintingsSheet } from '@/features/search/PrintingsSheet';
import { ReportScanButton } from '@/features/support/ReportButton';
import { useMoney } from '@/lib/money';
import { CLOSE_UP, CloseUp } from './CloseUp';
import { figureOf, priceNoteOf } from './describe-record';

interface CardChooserProps {
  recordKey: string;
  onClose: () => void;
  /** Follows a choice in place of `onClose`. */
  onChosen?: () => void;
  /** Offers to report the scan, which leads to another screen. */
  reportable?: boolean;
  /** Above the footer's own buttons. */
  footer?: ReactNode;
}

/** Every way to say which card a photo shows: the candidates, all printings, and search. */
export function CardChooser({
  recordKey,
  onClose,
  onChosen = onClose,
  reportable,
  footer,
}: CardChooserProps): ReactElement | null {
  const record = useScanned(recordKey);
  const candidates = useCandidates(record);
  const photoUri = useScanPhoto(record);
  const money = useMoney();
  const [further, setFurther] = useState<'printings' | 'search' | null>(null);
  if (!record) return null;

  function choose(choice: Choice): void {
    settle(recordKey, choice);
    onChosen();
  }

  const { chosen, corners, twinCount } = record;
  const likeliest = chosen?.card ?? candidates[0]?.card;
  const place = (candidates.length > 1 && corners && record.difference) || null;
  const nested = { onClose: () => setFurther(null), onPick: choose };
  const button = { compact: true, variant: 'outline', className: 'grow' } as const;
  return (
    <Sheet
      open
      onClose={onClose}
      title="Which card is it?"
      footer={
        <>
          {footer}
          <View className="flex-row flex-wrap gap-2">
            {likeliest && (
              <Button
                {...button}
                label="All printings"
                icon={CardsIcon}
                onPress={() => setFurther('printings')}
              />
            )}
            <Button
              {...button}
              label="Search manually"
              icon={MagnifyingGlassIcon}
              onPress={() => setFurther('search')}
            />
          </View>
        </>
      }
    >
      <View className="-mb-2 flex-row items-start">
        <View className="flex-1">
          <Text
            variant="figure"
            testID="price-range"
            className="text-2xl"
            maxFontSizeMultiplier={1.3}
          >
            {figureOf({ ...record, candidates }, money)}
          </Text>
          <Text variant="small" tone="soft">
            {joinFacts(likeliest?.name, !chosen && 'not counted until you choose')}
          </Text>
        </View>
        {reportable && record.inHistory && (
          <ReportScanButton scanId={scanIdOf(record)} className="-mr-2" />
        )}
      </View>
      <View>
        {photoUri && (
          <View className="z-10 flex-row items-center gap-3 border-b border-ink-soft bg-surface py-2 web:sticky web:top-0">
            {place && corners && (
              <CloseUp
                uri={photoUri}
                corners={corners}
                place={place}
                label="Your photo, enlarged"
              />
            )}
            <CardFrame uri={photoUri} width={place ? 44 : 72} label="Your photo" />
            <View className="flex-1">
              <Text variant="label">Your photo</Text>
              <Text variant="caption">
                {place
                  ? 'Compare this spot with each printing.'
                  : 'Check the set symbol and number on your card.'}
              </Text>
            </View>
          </View>
        )}
        <View role="group" aria-label="Candidates">
          {candidates.map((candidate) => (
            <CandidateRow
              key={candidate.card.id}
              {...{ record, candidate, place }}
              onPress={() => choose(candidate)}
            />
          ))}
        </View>
      </View>
      {twinCount > candidates.length && candidates.length > 0 && (
        <Text variant="small" tone="soft">
          {twinCount} printings share this artwork. If yours is not here, open All printings.
        </Text>
      )}
      {likeliest && (
        <PrintingsSheet cardId={likeliest.id} open={further === 'printings'} {...nested} />
      )}
      <CardSearchSheet title="Search" open={further === 'search'} {...nested} />
    </Sheet>
  );
}

interface CandidateRowProps {
  record: Scanned;
  candidate: Candidate;
  place: Crop | null;
  onPress: () => void;
}

/** Twins share a name, so the set and number lead. */
function CandidateRow({ record, candidate, place, onPress }: CandidateRowProps): ReactElement {
  const { card, confidence } = candidate;
  const money = useMoney();
  const copy = { ...copyFromSeen(card, record.seen), ...record.corrections };
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= 400;
  const note = priceNoteOf(candidate, copy);
  const shown = card.printingId === record.chosen?.card.printingId;
  return (
    <Tappable
      guardsSpot
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-rule py-2"
    >
      {place &&
        (card.imageUrl ? (
          <CloseUp uri={card.imageUrl} place={place} />
        ) : (
          <View className="items-center justify-center rounded-control bg-well" style={CLOSE_UP}>
            <Text variant="caption">No picture yet</Text>
          </View>
        ))}
      {(!place || (roomy && card.imageUrl)) && <CardArt card={card} width={place ? 44 : 56} />}
      <View className="flex-1">
        <Text variant="name">
          {joinFacts(card.setName || card.setCode, card.number && `#${card.number}`)}
        </Text>
        <Text variant="caption">
          {joinFacts(card.name, variantOf(card, copy), card.artNote, card.sample && 'Sample')}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="price" className="text-base">
            {formatValue(valueOf(candidate, copy, money).market, money)}
          </Text>
          <Text variant="mono" tone="soft" className="text-xs">
            {shown ? 'Shown' : `${Math.max(1, Math.round(confidence * 100))}% likely`}
          </Text>
        </View>
        <Text variant="caption" tone={note.caution ? 'loss' : 'soft'}>
          {note.caution ? note.text : note.date}
        </Text>
      </View>
    </Tappable>
  );
}
