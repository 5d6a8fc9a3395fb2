import { CONDITION_NAMES } from '@tcscan/contracts/cards';
import { GAME_NAMES } from '@tcscan/contracts/games';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Tag, Tappable, Text, PriceChange } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { showCardDetail } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { finishOf, joinFacts, placeOf, priceAt, priceBasisOf } from '@/features/cards/describe';
import { missingPriceNote, stalePriceNote } from '@/features/cards/price-notes';
import { ReportScanButton } from '@/features/support/ReportButton';
import { cn } from '@/lib/cn';
import { useWide } from '@/lib/layout';
import { useMoney, type Money } from '@/lib/money';
import type { Revision, ScannedCard } from '@/features/cards/scanned-card';
import { VariantChooser } from '@/features/cards/VariantChooser';

/** The result as one sentence, for screen readers. */
export function spokenResult(scanned: ScannedCard, money: Money): string {
  const { card, prices } = scanned.chosen;
  const price = `${money.format(priceAt(prices, scanned.condition)?.market)} ${CONDITION_NAMES[scanned.condition]}.`;
  return `${card.name}, ${card.setName} ${card.number}, ${card.variant}. ${missingPriceNote(prices, scanned.condition, money) ?? price}`;
}

interface ResultCardProps {
  scanned: ScannedCard;
  onRevise: (revision: Revision) => void;
  onDoubt: () => void;
  /** False inside a sheet, which would cover Card detail. */
  opensDetail: boolean;
  /** The buttons under the choosers. */
  children: ReactNode;
}

export function ResultCard({
  scanned,
  onRevise,
  onDoubt,
  opensDetail,
  children,
}: ResultCardProps): ReactElement {
  const { chosen, condition } = scanned;
  const { card } = chosen;
  const money = useMoney();
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const price = priceAt(chosen.prices, condition);
  const datedPrice = price ?? priceAt(chosen.prices, 'NM');
  const amount = money.format(price?.market);
  const note = missingPriceNote(chosen.prices, condition, money) ?? stalePriceNote(price);
  const roomy = wide || (width / fontScale > 340 && amount.length < 10);
  const Summary = opensDetail ? Tappable : View;

  return (
    <View role="region" aria-label="Scan result" className="gap-2">
      <View>
        <Summary
          className={cn('flex-row gap-3', wide && 'items-end gap-4 pb-2')}
          {...(opensDetail && { onPress: () => showCardDetail(card) })}
        >
          <CardArt card={card} width={wide ? 128 : 68} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text
                variant="figure"
                testID="market-price"
                maxFontSizeMultiplier={1.5}
                className={cn(roomy && 'text-4xl')}
              >
                {amount}
              </Text>
              <View className={cn(wide ? 'w-full flex-row gap-3 pb-2' : 'items-end')}>
                <PriceChange percent={price?.trendPct} suffix="30d" />
                {price?.low != null && (
                  <Text variant="mono" tone="soft" className="text-xs">
                    Low {money.format(price.low)}
                  </Text>
                )}
              </View>
            </View>
            <Text variant="strong" numberOfLines={2} className="leading-5">
              {card.name}
            </Text>
            <Text variant="small" tone="soft" className="leading-[18px]">
              {joinFacts(placeOf(card), finishOf(card))}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="caption">{GAME_NAMES[card.game]}</Text>
              {card.sample && <Tag label="Sample card" />}
            </View>
          </View>
        </Summary>
        <View className="-mb-1 flex-row items-center gap-3">
          <View className="flex-1 py-1">
            {note ? (
              <Text variant="small" tone="loss">
                {note}
              </Text>
            ) : (
              <Text variant="caption" tone="ink">
                {CONDITION_NAMES[condition]} market value
              </Text>
            )}
            <Text variant="caption">{joinFacts(priceBasisOf(card, datedPrice), money.note)}</Text>
          </View>
          <Tappable onPress={onDoubt} className="justify-center">
            <Text variant="name" className="underline">
              Not this card?
            </Text>
          </Tappable>
          {opensDetail && scanned.scanId && (
            <ReportScanButton
              scanId={scanned.scanId}
              cardId={card.id}
              condition={condition}
              className="-mr-2 -ml-3"
            />
          )}
        </View>
      </View>
      <ConditionChooser value={condition} onChange={(next) => onRevise({ condition: next })} />
      <VariantChooser scanned={scanned} onRevise={onRevise} />
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
