import { DIRECTIONS_OF, getDeal, type DealDetail } from '@tcscan/contracts/deals';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { List, QueryView, Section } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { joinFacts } from '@/features/cards/describe';
import { useApiQuery } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { formatBooked } from '../amounts';
import { Figure, RowAmount } from '../parts';
import { DEAL_NAMES, SIDE_NAMES } from './deal-parts';

function Receipt({ deal }: { deal: DealDetail }): ReactElement {
  const items = DIRECTIONS_OF[deal.type].flatMap((side) =>
    deal.items.filter(({ direction }) => direction === side),
  );
  return (
    <List
      data={items}
      ListHeaderComponent={
        <>
          <Figure label="Cash in" value={formatBooked(deal.cashIn, deal)} />
          <Figure label="Cash out" value={formatBooked(deal.cashOut, deal)} />
          {deal.type !== 'buy' && <Figure label="Profit" value={formatBooked(deal.profit, deal)} />}
        </>
      }
      renderItem={({ card, condition, direction, price, cost }, at) => {
        const note = cost === null ? undefined : `cost ${formatBooked(cost, deal)}`;
        const row = (
          <CardRow
            card={card}
            detail={condition}
            priceNote={<RowAmount value={formatBooked(price, deal)} note={note} />}
          />
        );
        if (items[at - 1]?.direction === direction) return row;
        return (
          <Section title={SIDE_NAMES[direction]} className="pt-6">
            {row}
          </Section>
        );
      }}
    />
  );
}

export function DealScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getDeal, { params: { id } });
  const deal = query.data;
  return (
    <Screen
      title={deal ? DEAL_NAMES[deal.type].noun : 'Deal'}
      subtitle={deal && joinFacts(formatDateTime(deal.createdAt), deal.showName)}
      back="/vendor"
      scroll={false}
    >
      <View className={deal ? 'flex-1' : 'px-4'}>
        <QueryView query={query}>{(loaded) => <Receipt deal={loaded} />}</QueryView>
      </View>
    </Screen>
  );
}
