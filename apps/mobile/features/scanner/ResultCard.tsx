import { GAME_NAMES } from '@tcscan/contracts/games';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { GridNineIcon } from 'phosphor-react-native/src/icons/GridNine';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PanResponder, View } from 'react-native';
import { Button, Icon, Skeleton, Tappable, Text } from '@/components/ui';
import { CardArt, CardFrame } from '@/features/cards/CardArt';
import { figureOf } from '@/features/scan-result/describe-record';
import { useIsFind } from '@/features/scan-result/finds';
import { CAPPED, LOW_ART_WIDTH, ResultSummary } from '@/features/scan-result/ResultSummary';
import { UnrecognizedNotice, WaitingNotice } from '@/features/scan-result/Unsettled';
import { isSettled, useUpload, type Scanned, type Settled } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';
import { useOnline } from '@/lib/online';
import { QuickChoices } from './QuickChoices';
import { useRunSettings } from './run-settings';
import type { Scanner } from './scanner';

/** How far a finger must travel up to open the card, or down to hide it. */
const PULL = 32;

export const PANEL = 'overflow-hidden rounded-card border border-rule bg-surface';

function Identifying({ progress }: { progress: number }): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View>
      <View className="gap-1 px-2.5 pt-2.5 pb-1">
        <View className="flex-row gap-3">
          <CardFrame uri={null} width={LOW_ART_WIDTH} />
          <View className="flex-1 gap-2">
            <Skeleton className="h-7 w-28" />
            <Skeleton className="h-4 w-40" />
            <Skeleton className="h-3 w-32" />
          </View>
        </View>
        <Text variant="caption" {...CAPPED}>
          {percent > 0 && percent < 100 ? `Sending… ${percent}%` : 'Identifying…'}
        </Text>
      </View>
      <View role="progressbar" aria-label="Identifying" aria-valuenow={percent} className="h-0.5">
        <View className="h-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

function Doubt({ record, onChoose }: { record: Scanned; onChoose: () => void }): ReactElement {
  const money = useMoney();
  const card = record.candidates[0]?.card;
  return (
    <View className="gap-2 p-2.5">
      <View className="flex-row gap-3">
        {card && <CardArt card={card} width={52} />}
        <View className="flex-1">
          <Text
            variant="figure"
            testID="price-range"
            className="text-2xl"
            maxFontSizeMultiplier={1.15}
          >
            {figureOf(record, money)}
          </Text>
          <Text variant="strong" numberOfLines={1} className="leading-5" {...CAPPED}>
            {card?.name}
          </Text>
          <Text variant="caption" tone="loss" {...CAPPED}>
            To check. It is not counted until you choose.
          </Text>
        </View>
      </View>
      <Button compact label="Choose the card" onPress={onChoose} />
    </View>
  );
}

export function PageOffer({
  scanner,
  record,
}: {
  scanner: Scanner;
  record: Scanned;
}): ReactElement | null {
  if (!record.severalCards || record.pageId) return null;
  return (
    <Button
      compact
      label="Several cards? Scan as a page"
      icon={GridNineIcon}
      variant="ghost"
      className="rounded-none bg-well"
      onPress={scanner.rescanAsPage}
    />
  );
}

export interface ResultCardProps {
  scanner: Scanner;
  /** Absent while the photo is being taken. */
  record: Scanned | undefined;
  /** The main button, at the bottom right. */
  add: (record: Settled) => ReactNode;
  /** May lead to other screens. */
  reportable: boolean;
}

/** The low card over the camera. It has all that decides what to do with a card, and never scrolls. */
export function ResultCard({ scanner, record, add, reportable }: ResultCardProps): ReactElement {
  const upload = useUpload(record?.key);
  const online = useOnline();
  const find = useIsFind(record);
  const game = useRunSettings((settings) => settings.game);
  const [pull] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dy) > Math.max(8, Math.abs(dx)),
      onPanResponderRelease(_, { dy }) {
        if (dy < -PULL) scanner.open('record');
        if (dy > PULL) scanner.show(null);
      },
    }),
  );
  const open = (): void => scanner.open('record');

  function content(): ReactElement {
    if (!record)
      return (
        <View className="pb-11.25">
          <Identifying progress={0} />
        </View>
      );
    if (record.status === 'doubtful') return <Doubt record={record} onChoose={open} />;
    if (record.status === 'unrecognized')
      return (
        <View className="gap-2 p-2.5">
          <UnrecognizedNotice
            {...{ record, reportable }}
            remark={game ? `Only ${GAME_NAMES[game]} was searched.` : undefined}
          />
        </View>
      );
    if (!isSettled(record) && (upload?.reason || (!online && upload?.state !== 'sending')))
      return (
        <View className="p-2.5">
          <WaitingNotice record={record} />
        </View>
      );
    return (
      <>
        {isSettled(record) ? (
          <View
            role="region"
            aria-label="Scan result"
            className="web:touch-none"
            {...pull.panHandlers}
          >
            <Tappable onPress={open} className="px-2.5 pt-2.5 pb-1.5">
              <ResultSummary record={record} low />
            </Tappable>
            <Tappable
              aria-label="More about this card"
              onPress={open}
              className="absolute top-0 right-0 items-center justify-center"
            >
              <Icon icon={CaretUpIcon} size={18} weight="bold" />
            </Tappable>
          </View>
        ) : (
          <Identifying progress={upload?.progress ?? 0} />
        )}
        <QuickChoices key={record.key} scanner={scanner} record={record}>
          {isSettled(record) && add(record)}
        </QuickChoices>
      </>
    );
  }

  return (
    <View className={cn(PANEL, find && 'border-gain')}>
      {record && <PageOffer scanner={scanner} record={record} />}
      {content()}
    </View>
  );
}
