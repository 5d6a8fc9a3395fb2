import { ApiError } from '@tcscan/contracts/client';
import { closeTicket, getTicket, rateTicket, STATUS_NAMES } from '@tcscan/contracts/tickets';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, QueryView, SkeletonRows } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { Composer } from './Composer';
import { Conversation, ThreadEnd, ThreadScroller, useThreadScroll } from './Conversation';
import { UnsentMessage } from './Messages';
import { showTicket, supportOutbox, useArrivals } from './support-outbox';
import { OPEN_POLL_MS, useMarkRead } from './unread';

function Thread({ id }: { id: string }): ReactElement {
  const focused = useIsFocused();
  const params = { id };
  const query = useApiQuery(
    getTicket,
    { params },
    {
      enabled: focused,
      staleTime: 0,
      // Polling a thread that never loaded would keep swapping its error for a skeleton.
      refetchInterval: ({ state }) => state.data !== undefined && OPEN_POLL_MS,
    },
  );
  const ticket = query.data;
  useMarkRead(focused ? ticket : undefined, query.dataUpdatedAt);
  const close = useApiMutation(closeTicket, { onSuccess: showTicket });
  const rate = useApiMutation(rateTicket, { onSuccess: showTicket });

  // A message whose reply was lost is in the thread and still in the outbox.
  const stored = new Set(ticket?.messages.map(({ clientId }) => clientId));
  const unsent = supportOutbox
    .usePending()
    .filter(({ job }) => job.ticketId === id && !stored.has(job.clientId));

  const { scroller, reveal } = useThreadScroll();

  if (query.error instanceof ApiError && query.error.code === 'not_found') {
    return (
      <Screen title="Ticket" back="/support">
        <EmptyState
          icon={LifebuoyIcon}
          title="No such ticket"
          message="It may belong to another account than the one that is signed in."
        >
          <Button label="Your tickets" onPress={() => router.replace('/support')} />
        </EmptyState>
      </Screen>
    );
  }
  const closed = ticket?.status === 'closed';
  return (
    <Screen
      title={ticket?.subject ?? 'Ticket'}
      subtitle={ticket && joinFacts(ticket.reference, STATUS_NAMES[ticket.status])}
      back="/support"
      scroll={false}
      footer={<Composer ticketId={id} closed={closed} />}
      actions={
        ticket &&
        !closed && (
          <Button
            compact
            label="Close"
            aria-label="Close ticket"
            variant="outline"
            loading={close.isPending}
            onPress={() => close.mutate({ params })}
          />
        )
      }
    >
      <ThreadScroller scroller={scroller}>
        <QueryView
          query={query}
          loading={
            <View className="px-4">
              <SkeletonRows count={2} />
            </View>
          }
        >
          {(loaded) => <Conversation ticket={loaded} onFirstNew={reveal} />}
        </QueryView>
        {unsent.map((write) => (
          <View key={write.key} onLayout={write === unsent.at(-1) ? reveal : undefined}>
            <UnsentMessage write={write} />
          </View>
        ))}
        {ticket && unsent.length === 0 && (
          <ThreadEnd
            ticket={ticket}
            onRate={(helped) => rate.mutate({ params, body: { helped } })}
          />
        )}
      </ThreadScroller>
    </Screen>
  );
}

/** Until a new ticket has reached the server, its address holds its `clientId`. */
export function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const arrivedAs = useArrivals((arrivals) => arrivals[id]);
  const write = supportOutbox.usePending().find(({ job }) => job.clientId === id);
  const focused = useIsFocused();
  useEffect(() => {
    if (arrivedAs && focused) router.setParams({ id: arrivedAs });
  }, [arrivedAs, focused]);

  if (!write || arrivedAs) return <Thread id={arrivedAs ?? id} />;
  return (
    <Screen title={write.job.draft.subject} back="/support">
      <View className="-mx-4 border-t border-rule">
        <UnsentMessage write={write} />
      </View>
    </Screen>
  );
}
