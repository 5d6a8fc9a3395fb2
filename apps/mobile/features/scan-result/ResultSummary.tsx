import { valueOf } from '@tcscan/contracts/valuation';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, PriceChange, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { joinFacts, priceAt } from '@/features/cards/describe';
import { formatValue } from '@/features/cards/describe-copy';
import type { Settled } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';
import { factsOf, figureOf, heldNoteOf, priceNoteOf } from './describe-record';
import { useIsFind } from './finds';

/** Over the camera, larger text would hide the card. */
export const CAPPED = { maxFontSizeMultiplier: 1.35 };

export const LOW_ART_WIDTH = 60;

const FACT = { variant: 'small', maxFontSizeMultiplier: 1.35 } as const;
const FACT_SIZE = 'text-[0.8125rem] leading-[1.0625rem]';

/** Lies across the foot of the art. */
function FindMark(): ReactElement {
  return (
    <View className="absolute inset-x-0 bottom-0 flex-row items-center justify-center gap-1 rounded-b-control bg-gain">
      <Icon icon={StarIcon} size={11} tone="inverse" weight="fill" />
      <Text
        variant="label"
        tone="inverse"
        className="font-mono-strong text-[12px] leading-[20px]"
        maxFontSizeMultiplier={1}
      >
        Find
      </Text>
    </View>
  );
}

function Facts({ record }: { record: Settled }): ReactElement {
  const { card } = record.chosen;
  const { seen, assumed } = factsOf(record);
  return (
    <>
      <View className="flex-row">
        <Text {...FACT} tone="soft" numberOfLines={1} className={cn(FACT_SIZE, 'shrink')}>
          {card.setName || card.setCode}
        </Text>
        <Text {...FACT} tone="soft" className={cn(FACT_SIZE, 'shrink-0')}>
          {card.number && `\u00a0· #${card.number}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {assumed.length > 0 && (
          <Text {...FACT} tone="soft" className={FACT_SIZE}>
            {joinFacts(...assumed)}
          </Text>
        )}
        {seen.length > 0 && (
          <View testID="seen" className="max-w-full flex-row items-center gap-1">
            <Icon icon={EyeIcon} size={14} weight="bold" />
            <Text {...FACT} variant="name" className={cn(FACT_SIZE, 'shrink')}>
              {joinFacts(...seen)}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

interface ResultSummaryProps {
  record: Settled;
  /** Over the camera, with its top right corner left free. */
  low?: boolean;
}

/** Art, price, name, set, number, variant, what was seen, and what the price is. */
export function ResultSummary({ record, low }: ResultSummaryProps): ReactElement {
  const { chosen, copy, stranded } = record;
  const { card } = chosen;
  const money = useMoney();
  const find = useIsFind(record);
  const figure = figureOf(record, money);
  const note = priceNoteOf(chosen, copy);
  const warnings = [heldNoteOf(record), stranded, money.note].filter(Boolean);

  return (
    <View className={low ? 'gap-1' : 'gap-2'}>
      <View className={cn('flex-row gap-3', low ? 'items-start' : 'items-end')}>
        <View>
          <CardArt card={card} width={low ? LOW_ART_WIDTH : 96} />
          {find && <FindMark />}
        </View>
        <View className="flex-1">
          <View className={cn('flex-row flex-wrap items-baseline gap-x-2', low && 'pr-6')}>
            <Text
              variant="figure"
              tone={find ? 'gain' : 'ink'}
              testID="market-price"
              className={cn(
                figure.length > 8 ? 'text-2xl' : !low && 'text-4xl',
                low && 'leading-7.5',
              )}
              maxFontSizeMultiplier={1.15}
            >
              {figure}
            </Text>
            {copy.slab ? (
              <Text variant="mono" tone="soft" className="text-xs" {...CAPPED}>
                Raw {formatValue(valueOf(chosen, {}, money).market, money)}
              </Text>
            ) : (
              <PriceChange
                percent={priceAt(chosen.prices, copy.condition)?.trendPct}
                suffix="30d"
              />
            )}
          </View>
          <Text variant="strong" numberOfLines={low ? 2 : 4} className="leading-5" {...CAPPED}>
            {card.name}
          </Text>
          <Facts record={record} />
        </View>
      </View>
      <View>
        <Text variant="caption" tone={note.caution ? 'loss' : 'soft'} {...CAPPED}>
          {joinFacts(note.text, card.sample && 'Sample')}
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
