import { valueOf } from '@tcscan/contracts/valuation';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, PriceChange, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { joinFacts, priceAt } from '@/features/cards/describe';
import type { Settled } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';
import { factsOf, figureOf, formatValue, heldNoteOf, priceNoteOf } from './describe-record';
import { useIsFind } from './finds';

/** Over the camera, larger text would hide the card. */
export const CAPPED = { maxFontSizeMultiplier: 1.35 };

function FindMark(): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-control bg-gain px-1.5">
      <Icon icon={StarIcon} size={12} tone="inverse" weight="fill" />
      <Text variant="label" tone="inverse" className="font-mono-strong leading-5" {...CAPPED}>
        Find
      </Text>
    </View>
  );
}

interface ResultSummaryProps {
  record: Settled;
  artWidth: number;
  /** Keeps the top right corner free for a button. */
  cornered?: boolean;
}

/** Art, price, name, set, number, variant, what was seen, and what the price is. */
export function ResultSummary({ record, artWidth, cornered }: ResultSummaryProps): ReactElement {
  const { chosen, copy, stranded } = record;
  const { card } = chosen;
  const money = useMoney();
  const find = useIsFind(record);
  const figure = figureOf(record, money);
  const facts = factsOf(record);
  const note = priceNoteOf(chosen, copy);
  const raw = valueOf(chosen, {}, money).market;
  const warnings = [heldNoteOf(record), stranded, money.note].filter(Boolean);

  return (
    <View className="flex-row gap-3">
      <CardArt card={card} width={artWidth} />
      <View className="flex-1">
        <View className={cn(cornered && 'pr-21')}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="figure"
              tone={find ? 'gain' : 'ink'}
              testID="market-price"
              className={cn('leading-8', figure.length > 8 && 'text-2xl')}
              maxFontSizeMultiplier={1.15}
            >
              {figure}
            </Text>
            {find && !copy.slab && <FindMark />}
            {copy.slab ? (
              <Text variant="mono" tone="soft" className="text-xs" {...CAPPED}>
                Raw {formatValue(raw, money)}
              </Text>
            ) : (
              !find && <PriceChange percent={priceAt(chosen.prices, copy.condition)?.trendPct} />
            )}
          </View>
          <Text variant="strong" numberOfLines={cornered ? 1 : 3} className="leading-5" {...CAPPED}>
            {card.name}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className="max-w-full flex-row">
            <Text variant="small" tone="soft" numberOfLines={1} className="shrink" {...CAPPED}>
              {card.setName || card.setCode}
            </Text>
            <Text variant="small" tone="soft" className="shrink-0" {...CAPPED}>
              {card.number && `\u00a0· #${card.number}`}
            </Text>
          </View>
          {facts.assumed.length > 0 && (
            <Text variant="small" {...CAPPED}>
              {joinFacts(...facts.assumed)}
            </Text>
          )}
          {facts.seen.length > 0 && (
            <View testID="seen" className="max-w-full flex-row items-center gap-1">
              <Icon icon={EyeIcon} size={14} weight="bold" />
              <Text variant="name" className="shrink" {...CAPPED}>
                {joinFacts(...facts.seen)}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" tone={note.caution ? 'loss' : 'soft'} {...CAPPED}>
          {joinFacts(card.sample && 'Sample', note.text)}
        </Text>
        {warnings.map((warning) => (
          <Text key={warning} variant="caption" tone="loss" {...CAPPED}>
            {warning}
          </Text>
        ))}
      </View>
    </View>
  );
}
