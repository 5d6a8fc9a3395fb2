import { countTickets, listTickets, type TicketSummary } from '@tcscan/contracts/tickets';
import { router, useIsFocused } from 'expo-router';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, PagedList, Tappable, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { useApiQuery, usePagedQuery } from '@/lib/api';
import { formatAgo } from '@/lib/format';
import { NEW_TICKET, threadPath, useDrafts } from './drafts';
import { stateOfWrite, Status, type State } from './Status';
import { supportOutbox } from './support-outbox';
import { OPEN_POLL_MS } from './unread';

interface RowProps {
  path: string;
  subject: string;
  preview: string;
  states: State[];
  facts?: string;
  unread?: boolean;
}

function TicketRow({ path, subject, preview, states, facts, unread }: RowProps): ReactElement {
  return (
    <Tappable onPress={() => router.push(path)} className="gap-1 border-b border-rule py-3">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {subject}
        </Text>
        {unread && (
          <Text variant="label" tone="inverse" className="rounded-control bg-ink px-1.5 py-0.5">
            New reply
          </Text>
        )}
      </View>
      <Text variant="small" tone={unread ? 'ink' : 'soft'} numberOfLines={2}>
        {preview}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3 pt-0.5">
        {states.map((state) => (
          <Status key={state} state={state} />
        ))}
        <Text variant="mono" tone="soft" className="ml-auto text-xs">
          {facts}
        </Text>
      </View>
    </Tappable>
  );
}

export function SupportScreen(): ReactElement {
  const live = { staleTime: 0, refetchInterval: OPEN_POLL_MS, enabled: useIsFocused() };
  const { data: counts, isSuccess: reachable } = useApiQuery(countTickets, {}, live);
  const tickets = usePagedQuery(
    listTickets,
    {},
    { ...live, refetchInterval: reachable ? OPEN_POLL_MS : 0 },
  );
  const letters = supportOutbox.usePending();
  const { drafts } = useDrafts();

  function rowOf({ id, subject, status, reference, unread, lastMessage }: TicketSummary): RowProps {
    const path = threadPath(id);
    const write = letters.findLast(({ job }) => job.ticketId === id);
    const unsent = write ? stateOfWrite(write) : drafts[path] && 'draft';
    return {
      path,
      subject,
      unread,
      preview: `${lastMessage.from === 'agent' ? 'Support' : 'You'}: ${lastMessage.text}`,
      states: unsent ? [status, unsent] : [status],
      facts: joinFacts(reference, formatAgo(lastMessage.at)),
    };
  }

  // A ticket whose reply was lost is on the server and still in the outbox.
  const stored = new Set(tickets.data?.map(({ clientId }) => clientId));
  const onDevice = [
    ...Object.entries(drafts)
      .filter(([path]) => path.startsWith(NEW_TICKET))
      .map(([path, draft]) => ({ path, draft, state: 'draft' as State })),
    ...letters
      .filter(({ job }) => !job.ticketId && !stored.has(job.clientId))
      .map((write) => ({
        path: threadPath(write.job.clientId),
        draft: write.job.draft,
        state: stateOfWrite(write),
      })),
  ];

  return (
    <Screen
      title="Support"
      subtitle={
        counts && joinFacts(`${counts.active} active`, !!counts.unread && `${counts.unread} unread`)
      }
      back="/more"
      scroll={false}
      actions={
        <Button
          compact
          label="New ticket"
          icon={PlusIcon}
          onPress={() => router.push(NEW_TICKET)}
        />
      }
    >
      <PagedList
        query={tickets}
        keyExtractor={({ id }) => id}
        renderItem={(ticket) => <TicketRow {...rowOf(ticket)} />}
        header={
          <View>
            {onDevice.map(({ path, draft, state }) => (
              <TicketRow
                key={path}
                path={path}
                subject={draft?.subject || 'No subject'}
                preview={draft?.text ?? ''}
                states={[state]}
              />
            ))}
          </View>
        }
        empty={
          onDevice.length > 0 ? (
            <View />
          ) : (
            <EmptyState
              icon={LifebuoyIcon}
              title="No tickets yet"
              message="Ask us anything with New ticket. A wrong card is quickest to report from its scan, and a wrong price from its card."
            />
          )
        }
      />
    </Screen>
  );
}
