import {
  ChatsCircleIcon,
  KeyboardIcon,
  MagnifyingGlassIcon,
  TrayIcon,
} from '@phosphor-icons/react';
import { countInbox, getAgentTicket, listInbox, type InboxRow } from '@tcscan/contracts/console';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { usePages, useRead, type Pages } from '../../lib/api';
import { useAgent } from '../../lib/session';
import { QueueLayout } from '../../ui/layouts';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/fields';
import { Empty, isGone, Loaded, Paged } from '../../ui/states';
import { AgentMailButton } from './AgentMailButton';
import { BY_KEY, forgetDrafts } from './drafts';
import { InboxFilters, useInboxFilters } from './InboxFilters';
import { QueueRow } from './QueueRow';
import { ShortcutList, useShortcut, useStrayTypingGuard } from './shortcuts';
import { TicketView } from './TicketView';

export const useOpenTickets = (): number | undefined =>
  useRead(countInbox, { query: {} }).data?.open;

function useQueueKeys(queue: Pages<InboxRow>, id?: string): void {
  const navigate = useNavigate();
  const { search } = useLocation();
  const rows = queue.data ?? [];
  const index = rows.findIndex((row) => row.id === id);
  // An answered ticket leaves the queue, and "next" is then the one that took its place.
  const lastIndex = useRef(0);
  useEffect(() => {
    if (index >= 0) lastIndex.current = index;
  }, [index]);

  function step(by: 1 | -1): void {
    const gap = Math.min(lastIndex.current + Math.min(by, 0), rows.length - 1);
    const target = index >= 0 ? index + by : id ? Math.max(gap, 0) : 0;
    const row = rows[target];
    if (row) void navigate({ pathname: `/tickets/${row.id}`, search }, { state: BY_KEY });
    if (target >= rows.length - 1 && queue.hasNextPage) void queue.fetchNextPage();
  }
  useShortcut('next', () => step(1));
  useShortcut('previous', () => step(-1));
}

function ChosenTicket({ id }: { id: string }): ReactElement {
  const ticket = useRead(getAgentTicket, { params: { id } });
  const agentId = useAgent().id;
  const gone = isGone(ticket.error);
  useEffect(() => {
    if (gone) forgetDrafts(agentId, id);
  }, [gone, agentId, id]);
  return (
    <Loaded query={ticket} gone="A ticket is erased when its user deletes their account.">
      {(loaded) => <TicketView ticket={loaded} />}
    </Loaded>
  );
}

export function InboxPage(): ReactElement {
  const { id } = useParams();
  const filters = useInboxFilters();
  const queue = usePages(listInbox, { query: filters });
  const [helping, setHelping] = useState(false);
  useQueueKeys(queue, id);
  useStrayTypingGuard();
  useShortcut('help', () => setHelping(true));
  useShortcut('leave', () => (document.activeElement as HTMLElement | null)?.blur());

  const empty = filters.q ? (
    <Empty
      icon={MagnifyingGlassIcon}
      title="No ticket matches"
      message="Try fewer words, a reference, or part of a name or address."
    />
  ) : (
    <Empty icon={TrayIcon} title="Nothing here" message="New tickets appear by themselves." />
  );

  return (
    <QueueLayout
      title="Tickets"
      chosen={Boolean(id)}
      actions={
        <div className="flex">
          <AgentMailButton />
          <Button
            iconOnly
            variant="ghost"
            icon={KeyboardIcon}
            label="Keyboard shortcuts"
            onClick={() => setHelping(true)}
          />
        </div>
      }
      filters={
        <>
          <InboxFilters />
          <Problem>
            {queue.isRefetchError && "Can't reach the server. This list may be old."}
          </Problem>
          {helping && <ShortcutList onClose={() => setHelping(false)} />}
        </>
      }
      queue={
        <Paged query={queue} empty={empty}>
          {(rows) => (
            <ul aria-label="Queue">
              {rows.map((row) => (
                <li key={row.id}>
                  <QueueRow ticket={row} chosen={row.id === id} />
                </li>
              ))}
            </ul>
          )}
        </Paged>
      }
    >
      {id ? (
        <ChosenTicket key={id} id={id} />
      ) : (
        <Empty
          icon={ChatsCircleIcon}
          title="Choose a ticket"
          message="Press J for the longest wait, or ? for every shortcut."
        />
      )}
    </QueueLayout>
  );
}
