import { ApiError } from '@tcscan/contracts/client';
import {
  closeTicket,
  getTicket,
  openingOf,
  STATUS_NAMES,
  type Ticket,
} from '@tcscan/contracts/tickets';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, QueryView, Section, SkeletonRows, Text } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { joinFacts } from '@/features/cards/describe';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { Composer } from './Composer';
import { EvidenceList, evidenceOf } from './EvidenceList';
import { Message, UnsentMessage } from './Messages';
import { showTicket, supportOutbox, useArrivals } from './support-outbox';
import { OPEN_POLL_MS, useMarkRead } from './unread';

function whatNext({ status, closedBy }: Ticket): string {
  if (status === 'open') return 'Support has your message. We will answer here and by e-mail.';
  if (status === 'answered') return 'All sorted? You can close the ticket without writing.';
  return `${closedBy === 'user' ? 'You' : 'Support'} closed this ticket. Writing reopens it.`;
}

const Conversation = memo(function Conversation({ ticket }: { ticket: Ticket }): ReactElement {
  const { report, messages } = ticket;
  const evidence = report && evidenceOf(report);
  const corrected = report?.correctedCard;
  return (
    <View role="log" aria-label="Messages">
      <Message message={openingOf(ticket)}>
        {evidence && Object.values(evidence).some(Boolean) && <EvidenceList evidence={evidence} />}
        {corrected && (
          <Section title="Support corrected your scan to">
            <CardRow
              card={corrected}
              className="border-b-0 py-0"
              onPress={() => showCardDetail(corrected)}
            />
          </Section>
        )}
      </Message>
      {messages.map((message) => (
        <Message key={message.id} message={message} />
      ))}
    </View>
  );
});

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

  // A message whose reply was lost is in the thread and still in the outbox.
  const stored = new Set(ticket?.messages.map(({ clientId }) => clientId));
  const unsent = supportOutbox
    .usePending()
    .filter(({ job }) => job.ticketId === id && !stored.has(job.clientId));

  const scroller = useRef<ScrollView>(null);
  const showLatest = (): void => {
    if (ticket?.messages.length || unsent.length)
      scroller.current?.scrollToEnd({ animated: false });
  };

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
      <ScrollView
        ref={scroller}
        tabIndex={0}
        className="border-t border-rule"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
      >
        <QueryView
          query={query}
          loading={
            <View className="px-4">
              <SkeletonRows count={2} />
            </View>
          }
        >
          {(loaded) => <Conversation ticket={loaded} />}
        </QueryView>
        {unsent.map((write) => (
          <UnsentMessage key={write.key} write={write} />
        ))}
        {ticket && unsent.length === 0 && (
          <Text variant="caption" className="p-4 text-center">
            {whatNext(ticket)}
          </Text>
        )}
      </ScrollView>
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
