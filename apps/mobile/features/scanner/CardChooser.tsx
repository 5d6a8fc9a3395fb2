import type { Card } from '@tcscan/contracts/cards';
import type { Candidate } from '@tcscan/contracts/scan';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Sheet, Tappable, Text } from '@/components/ui';
import { CardArt, CardFrame } from '@/features/cards/CardArt';
import { finishOf, joinFacts, placeOf, priceAt, priceBasisOf } from '@/features/cards/describe';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { PrintingsSheet } from '@/features/search/PrintingsSheet';
import { useMoney } from '@/lib/money';
import type { Choice } from '@/features/cards/scanned-card';
import type { ScannerState } from './scanner-store';

interface CardChooserProps {
  mode: ScannerState['chooser'];
  onClose: () => void;
  photoUri: string | null;
  candidates: Candidate[];
  /** How many printings share the artwork; it can be more than there are candidates. */
  twinCount?: number;
  /** The card on the result, when the user doubts it. */
  current?: Card;
  onChoose: (choice: Choice) => void;
}

/** Every way to say which card a photo shows: the candidates, all printings, and search. */
export function CardChooser({ mode, ...chooser }: CardChooserProps): ReactElement {
  if (mode === 'candidates') return <CandidateSheet {...chooser} />;
  return (
    <CardSearchSheet
      title="Search"
      open={mode === 'search'}
      onClose={chooser.onClose}
      onPick={chooser.onChoose}
    />
  );
}

function CandidateSheet({
  onClose,
  photoUri,
  candidates,
  twinCount = 0,
  current,
  onChoose,
}: Omit<CardChooserProps, 'mode'>): ReactElement {
  const [further, setFurther] = useState<'printings' | 'search' | null>(null);
  const likeliest = current ?? candidates[0]?.card;
  const nested = { onClose: () => setFurther(null), onPick: onChoose };
  return (
    <Sheet
      open
      onClose={onClose}
      title="Which card is it?"
      footer={
        <View className="flex-row flex-wrap gap-2">
          {likeliest && (
            <Button
              compact
              label="All printings"
              icon={CardsIcon}
              variant="outline"
              className="grow"
              onPress={() => setFurther('printings')}
            />
          )}
          <Button
            compact
            label="Search manually"
            icon={MagnifyingGlassIcon}
            variant="outline"
            className="grow"
            onPress={() => setFurther('search')}
          />
        </View>
      }
    >
      {twinCount > candidates.length && (
        <Text variant="small" tone="loss">
          {twinCount} printings share this artwork. If yours is not here, open All printings.
        </Text>
      )}
      <View className="flex-row items-start gap-3">
        {photoUri && (
          <View className="w-26 gap-1.5 pt-2 web:sticky web:top-0">
            <CardFrame uri={photoUri} width={104} label="Your photo" />
            <Text variant="label">Your photo</Text>
            <Text variant="caption">Check the set symbol and number on your card.</Text>
          </View>
        )}
        <View role="group" aria-label="Candidates" className="flex-1">
          {candidates.map((candidate) => (
            <CandidateRow
              key={candidate.card.id}
              candidate={candidate}
              shown={candidate.card.printingId === current?.printingId}
              onPress={() => onChoose(candidate)}
            />
          ))}
        </View>
      </View>
      {likeliest && (
        <PrintingsSheet cardId={likeliest.id} open={further === 'printings'} {...nested} />
      )}
      <CardSearchSheet title="Search" open={further === 'search'} {...nested} />
    </Sheet>
  );
}

interface CandidateRowProps {
  candidate: Candidate;
  shown: boolean;
  onPress: () => void;
}

/** Twins share a name, so the set and number lead. */
function CandidateRow({
  candidate: { card, prices, confidence },
  shown,
  onPress,
}: CandidateRowProps): ReactElement {
  const money = useMoney();
  const price = priceAt(prices, 'NM');
  return (
    <Tappable onPress={onPress} className="flex-row items-center gap-3 border-b border-rule py-2">
      <CardArt card={card} width={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="name">{placeOf(card)}</Text>
        <Text variant="caption">
          {joinFacts(card.name, finishOf(card), card.sample && 'Sample')}
        </Text>
        <Text variant="caption">{priceBasisOf(card, price)}</Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="price" className="text-base">
            {money.format(price?.market)}
          </Text>
          <Text variant="mono" tone="soft" className="text-xs">
            {shown ? 'Shown' : `${Math.round(confidence * 100)}% likely`}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}
