import type { Card } from '@tcscan/contracts/cards';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';
import { CardArt } from './CardArt';
import { finishOf, joinFacts, languageOf, placeOf } from './describe';

/** With `scanId`, Card detail also offers to report that scan. */
export function showCardDetail(card: Pick<Card, 'id'>, scanId?: string): void {
  router.push({ pathname: '/card/[id]', params: { id: card.id, scanId } });
}

interface CardRowProps {
  card: Card;
  /** US dollars. Null shows a dash; leave it out to show no price. */
  price?: number | null;
  /** Under the price: a word such as "estimated", or a PriceChange. */
  priceNote?: ReactNode;
  /** Follows the variant: a condition, a quantity, a time. */
  detail?: string;
  onPress?: () => void;
  /** Controls at the right, outside the tappable part. */
  trailing?: ReactNode;
  /** Controls under the row. */
  children?: ReactNode;
  className?: string;
}

export function CardRow({
  card,
  price,
  priceNote,
  detail,
  onPress,
  trailing,
  children,
  className,
}: CardRowProps): ReactElement {
  const money = useMoney();
  const Body = onPress ? Tappable : View;
  return (
    <View className={cn('gap-2 border-b border-rule py-2', className)}>
      <View className="flex-row items-center gap-1">
        <Body className="flex-1 flex-row items-center gap-3" {...(onPress && { onPress })}>
          <CardArt card={card} />
          <View className="flex-1 gap-0.5">
            <Text variant="name" numberOfLines={2}>
              {card.name}
            </Text>
            <Text variant="caption">{placeOf(card)}</Text>
            <Text variant="caption">
              {joinFacts(
                finishOf(card),
                card.language !== 'en' && languageOf(card),
                detail,
                card.sample && 'Sample',
              )}
            </Text>
          </View>
          <View className="max-w-2/5 items-end gap-0.5">
            {price !== undefined && <Text variant="price">{money.format(price)}</Text>}
            {typeof priceNote === 'string' ? (
              <Text variant="caption" className="text-right">
                {priceNote}
              </Text>
            ) : (
              priceNote
            )}
          </View>
        </Body>
        {trailing}
      </View>
      {children}
    </View>
  );
}
