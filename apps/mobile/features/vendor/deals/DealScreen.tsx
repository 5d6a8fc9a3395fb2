import { DIRECTIONS_OF, getDeal, voidDeal, type DealDetail } from '@tcscan/contracts/deals';
import { getLot } from '@tcscan/contracts/lots';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, confirm, List, QueryView, Row, Section, Text } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { joinFacts } from '@/features/cards/describe';
import { cardAsHeld, stateOf } from '@/features/cards/describe-copy';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { formatBooked } from '../amounts';
import { Figure, RowAmount } from '../parts';
import { DEAL_NAMES, SIDE_NAMES } from './deal-parts';
import { CHANGED_BY_A_DEAL } from './drafts';

function Receipt({ deal }: { deal: DealDetail }): ReactElement {
  const items = DIRECTIONS_OF[deal.type].flatMap((side) =>
    deal.items.filter(({ direction }) => direction === side),
  );
  return (
    <List
      data={items}
      ListHeaderComponent={
        <>
          {deal.voidedAt && (
            <Text variant="small" tone="loss" role="status" className="pb-2">
              Voided on {formatDateTime(deal.voidedAt)}. It counts for nothing, and its stock was
              put back as it was.
            </Text>
          )}
          {deal.lotId && (
            <Row title={`Lot of ${deal.customerLabel}`} href={`/lots/${deal.lotId}`} />
          )}
          <Figure label="Cash in" value={formatBooked(deal.cashIn, deal)} />
          <Figure label="Cash out" value={formatBooked(deal.cashOut, deal)} />
          {deal.type !== 'buy' && <Figure label="Profit" value={formatBooked(deal.profit, deal)} />}
        </>
      }
      renderItem={(item, at) => {
        const { card, direction, price, cost } = item;
        const note = cost === null ? undefined : `cost ${formatBooked(cost, deal)}`;
        const row = (
          <CardRow
            card={cardAsHeld(card, item)}
            detail={stateOf(item)}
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

function VoidButton({ deal }: { deal: DealDetail }): ReactElement {
  const voiding = useApiMutation(voidDeal, {
    invalidates: [getDeal, getLot, ...CHANGED_BY_A_DEAL],
  });

  async function askToVoid(): Promise<void> {
    const agreed = await confirm({
      title: `Void this ${DEAL_NAMES[deal.type].noun.toLowerCase()}?`,
      message:
        'It stays listed, marked as void, and your stock goes back to what it was. To correct it, record it again afterwards.',
      action: 'Void deal',
      destructive: true,
    });
    if (agreed) voiding.mutate({ params: { id: deal.id } });
  }

  return (
    <Button compact label="Void" variant="danger" loading={voiding.isPending} onPress={askToVoid} />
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
      actions={deal && !deal.voidedAt && <VoidButton deal={deal} />}
    >
      <View className={deal ? 'flex-1' : 'px-4'}>
        <QueryView query={query}>{(loaded) => <Receipt deal={loaded} />}</QueryView>
      </View>
    </Screen>
  );
}
