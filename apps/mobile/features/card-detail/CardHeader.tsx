import { CONDITION_NAMES, type Condition } from '@tcscan/contracts/cards';
import { valueOf } from '@tcscan/contracts/valuation';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Sheet, Tag, Tappable, Text, PriceChange } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { finishOf, languageOf, placeOf, priceBehind } from '@/features/cards/describe';
import { stalePriceNote } from '@/features/cards/price-notes';
import { formatDate } from '@/lib/format';
import { useWide } from '@/lib/layout';
import { useMoney } from '@/lib/money';
import type { CardDetail } from './usePricedCard';

export function CardHeader({
  detail,
  condition,
}: {
  detail: CardDetail;
  condition: Condition;
}): ReactElement {
  const money = useMoney();
  const wide = useWide();
  const { width, height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const { card, prices } = detail;
  const { market, estimated } = valueOf(detail, { condition });
  const price = priceBehind(prices, condition);
  const amount = money.format(market);
  const stale = stalePriceNote(price);
  const note = [
    market === null && 'No market price for this card yet.',
    card.delisted && 'The marketplace no longer lists it.',
    stale,
  ]
    .filter(Boolean)
    .join(' ');
  const art = <CardArt card={card} width={wide ? 180 : Math.min(128, width / 3)} />;
  return (
    <View className="flex-row items-start gap-4">
      {card.imageUrl ? (
        <Tappable aria-label="Enlarge the picture" onPress={() => setEnlarged(true)}>
          {art}
        </Tappable>
      ) : (
        art
      )}
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label">
          {CONDITION_NAMES[condition]}
          {estimated && ', estimated'}
        </Text>
        <Text
          variant="figure"
          testID="detail-price"
          maxFontSizeMultiplier={1.3}
          className={amount.length > 9 ? 'text-2xl' : undefined}
        >
          {amount}
        </Text>
        {!stale && <PriceChange percent={price?.trendPct} suffix="30d" />}
        {note !== '' && (
          <Text variant="small" tone="loss">
            {note}
          </Text>
        )}
        <Text variant="name" className="pt-2">
          {placeOf(card)}
        </Text>
        <Text variant="small" tone="soft">
          {finishOf(card)}
        </Text>
        <Text variant="caption">{languageOf(card)} price</Text>
        {card.releaseDate && <Text variant="caption">Released {formatDate(card.releaseDate)}</Text>}
        {card.sample && <Tag label="Sample card" />}
      </View>
      <Sheet open={enlarged} onClose={() => setEnlarged(false)} title={card.name}>
        <View className="items-center">
          <CardArt card={card} width={Math.min(width - 32, height / 2, 480)} />
        </View>
      </Sheet>
    </View>
  );
}
