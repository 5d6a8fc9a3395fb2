import { ApiError } from '@tcscan/contracts/client';
import { getGuestTicket, rateGuestTicket, sendGuestMessage } from '@tcscan/contracts/guest-tickets';
import { STATUS_NAMES, type Ticket } from '@tcscan/contracts/tickets';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, QueryView } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { keyOf, queryClient, useApiMutation, useApiQuery } from '@/lib/api';
import { messageOf } from '@/lib/errors';
import { ReplyBox } from './Composer';
import { Conversation, ThreadEnd, ThreadScroller, useThreadScroll } from './Conversation';

const POLL_MS = 10_000;

/** The ticket of the private link in support's e-mail. It needs no account. */
export function GuestThreadScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const params = { token };
  const query = useApiQuery(
    getGuestTicket,
    { params },
    { staleTime: 0, refetchInterval: ({ state }) => state.data !== undefined && POLL_MS },
  );
  const ticket = query.data;
  const { scroller, reveal } = useThreadScroll();
  // The same words under the same id arrive once, however often they are sent.
  const [message, setMessage] = useState({ text: '', clientId: '' });
  const type = (text: string): void => setMessage({ text, clientId: randomUUID() });

  const show = (changed: Ticket): unknown =>
    queryClient.setQueryData(keyOf(getGuestTicket, { params }), changed);
  const rate = useApiMutation(rateGuestTicket, { onSuccess: show });
  const send = useApiMutation(sendGuestMessage, {
    quiet: true,
    onSuccess(changed) {
      show(changed);
      type('');
    },
  });

  if (query.error instanceof ApiError && query.error.code === 'not_found') {
    return (
      <Screen title="Ticket" back="/">
        <EmptyState
          icon={LifebuoyIcon}
          title="This link opens no ticket"
          message="It may be incomplete, or the ticket was erased with the account of its address."
        >
          <Button label="Write to support" onPress={() => router.replace('/support/guest')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={ticket?.subject ?? 'Ticket'}
      subtitle={ticket && joinFacts(ticket.reference, STATUS_NAMES[ticket.status])}
      back="/"
      scroll={false}
      footer={
        <ReplyBox
          text={message.text}
          closed={ticket?.status === 'closed'}
          sending={send.isPending}
          fault={send.error ? messageOf(send.error) : undefined}
          onChange={type}
          onSend={() => send.mutate({ params, body: message })}
        />
      }
    >
      <ThreadScroller scroller={scroller}>
        <QueryView query={query}>
          {(loaded) => <Conversation ticket={loaded} onFirstNew={reveal} />}
        </QueryView>
        {ticket && (
          <ThreadEnd
            ticket={ticket}
            onRate={(helped) => rate.mutate({ params, body: { helped } })}
          />
        )}
      </ThreadScroller>
    </Screen>
  );
}
