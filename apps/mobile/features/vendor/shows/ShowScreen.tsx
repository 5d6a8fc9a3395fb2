import { listDeals } from '@tcscan/contracts/deals';
import { closeShow, getShow, listExpenses, listShows, type Show } from '@tcscan/contracts/shows';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, confirm, PagedList, QueryView, Section, Switch, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { useApiMutation, useApiQuery, usePagedQuery } from '@/lib/api';
import { countOf, formatDate, formatDateTime } from '@/lib/format';
import { useOutbox } from '@/lib/outbox';
import { formatBooked } from '../amounts';
import { DealRow } from '../deals/deal-parts';
import { Figure } from '../parts';
import { Expenses } from './Expenses';
import { selectShow, useShowChoice } from './ShowSelect';

function Statement({ show }: { show: Show }): ReactElement {
  const { revenue, costOfGoods, expenses, profit, convertedCount } = show.summary;
  return (
    <View>
      <Figure label="Revenue" value={formatBooked(revenue, show)} />
      <Figure label="Cost of goods" value={formatBooked(costOfGoods, show)} />
      <Figure label="Expenses" value={formatBooked(expenses, show)} />
      <Figure
        total
        label="Profit"
        value={formatBooked(profit, show)}
        tone={profit < 0 ? 'loss' : 'ink'}
      />
      <Text variant="caption" className="pt-2">
        Revenue is the price of all cards sold or traded away. A card that you bought counts once it
        is sold.
        {convertedCount > 0 &&
          ` Converted to ${show.currency} from another currency, at the rate of the day: ${countOf(convertedCount, 'deal')}.`}
      </Text>
    </View>
  );
}

function Ledger({ show }: { show: Show }): ReactElement {
  const selected = useShowChoice().show?.id === show.id;
  const deals = usePagedQuery(listDeals, { query: { showId: show.id } }, { staleTime: 0 });
  return (
    <PagedList
      query={deals}
      keyExtractor={({ id }) => id}
      header={
        <View className="gap-4">
          {show.closedAt ? (
            <Text variant="small" tone="soft">
              Closed on {formatDateTime(show.closedAt)}. It takes no new deals or expenses.
            </Text>
          ) : (
            <Switch
              label="Record new deals at this show"
              value={selected}
              onChange={(on) => selectShow(on ? show : undefined)}
            />
          )}
          <Statement show={show} />
          <Expenses show={show} />
          <Section title={countOf(show.summary.dealCount, 'deal')}>{null}</Section>
        </View>
      }
      empty={<Text tone="soft">Deals recorded at this show are listed here.</Text>}
      renderItem={(deal) => <DealRow deal={deal} />}
    />
  );
}

export function ShowScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getShow, { params: { id } }, { staleTime: 0 });
  const close = useApiMutation(closeShow, {
    invalidates: [getShow, listShows, listDeals, listExpenses],
  });
  const show = query.data;
  // A closed show would refuse them.
  const unsent = useOutbox(({ writes }) =>
    writes.some(({ needs, state }) => state !== 'refused' && needs.includes(`show:${id}`)),
  );

  async function askToClose(): Promise<void> {
    const agreed = await confirm({
      title: 'Close this show?',
      message: 'It then takes no new deals or expenses, and cannot be reopened.',
      action: 'Close and lock',
    });
    if (agreed) close.mutate({ params: { id } });
  }

  return (
    <Screen
      title={show?.name ?? 'Show'}
      subtitle={show && joinFacts(show.closedAt ? 'Closed' : 'Active', formatDate(show.startDate))}
      back="/vendor"
      scroll={false}
      footer={
        show?.status === 'active' && (
          <Button
            label={unsent ? 'Waiting for unsent changes' : 'Close show'}
            disabled={unsent}
            loading={close.isPending}
            onPress={askToClose}
          />
        )
      }
    >
      <View className={show ? 'flex-1' : 'px-4'}>
        <QueryView query={query}>{(loaded) => <Ledger show={loaded} />}</QueryView>
      </View>
    </Screen>
  );
}
