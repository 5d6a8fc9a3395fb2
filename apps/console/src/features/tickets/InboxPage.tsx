import {
  ChatsCircleIcon,
  KeyboardIcon,
  MagnifyingGlassIcon,
  TrayIcon,
} from '@phosphor-icons/react';
import { countInbox, getAgentTicket, listInbox, type InboxRow } from '@tcscan/contracts/console';
import { REPORT_NAMES } from '@tcscan/contracts/tickets';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { NavLink, useLocation, useNavigate, useParams } from 'react-router';
import { usePages, useRead, type Pages } from '../../lib/api';
import { since } from '../../lib/format';
import { QueueLayout } from '../../ui/layouts';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/fields';
import { Tag } from '../../ui/parts';
import { Empty, Loaded, Paged } from '../../ui/states';
import { InboxFilters, useInboxFilters } from './InboxFilters';
import { ShortcutList, useShortcut } from './shortcuts';
import { StatusMark } from './StatusMark';
import { TicketView } from './TicketView';

export const useOpenTickets = (): number | undefined =>
  useRead(countInbox, { query: {} }).data?.open;

function QueueRow({ ticket, chosen }: { ticket: InboxRow; chosen: boolean }): ReactElement {
  const { search } = useLocation();
  const { lastMessage, waitingSince, reportKind, assignee } = ticket;
  const row = useRef<HTMLAnchorElement>(null);
  useEffect(() => {
    if (chosen) row.current?.scrollIntoView({ block: 'nearest' });
  }, [chosen]);
  return (
    <NavLink
      ref={row}
      to={{ pathname: `/tickets/${ticket.id}`, search }}
      className="flex flex-col gap-1 border-b border-l-2 border-l-transparent py-3 pr-4 pl-3.5 hover:bg-surface aria-[current=page]:border-l-ink aria-[current=page]:bg-well"
    >
      <span className="fact flex justify-between gap-3">
        <span className="truncate">{ticket.userEmail}</span>
        <span className="shrink-0">
          {waitingSince ? `waiting ${since(waitingSince)}` : `${since(lastMessage.at)} ago`}
        </span>
      </span>
      <span className="truncate font-bold">{ticket.subject}</span>
      <span className="truncate text-ink-soft">
        {lastMessage.from === 'agent' && 'Support: '}
        {lastMessage.text}
      </span>
      <span className="fact mt-0.5 flex items-center gap-2.5">
        <StatusMark status={ticket.status} />
        {ticket.reference}
        {reportKind && <Tag>{REPORT_NAMES[reportKind]}</Tag>}
        {assignee && <span className="ml-auto truncate">{assignee.email.split('@')[0]}</span>}
      </span>
    </NavLink>
  );
}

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
    if (row) void navigate({ pathname: `/tickets/${row.id}`, search });
    if (target >= rows.length - 1 && queue.hasNextPage) void queue.fetchNextPage();
  }
  useShortcut('next', () => step(1));
  useShortcut('previous', () => step(-1));
}

function ChosenTicket({ id }: { id: string }): ReactElement {
  const ticket = useRead(getAgentTicket, { params: { id } });
  return <Loaded query={ticket}>{(loaded) => <TicketView ticket={loaded} />}</Loaded>;
}

export function InboxPage(): ReactElement {
  const { id } = useParams();
  const filters = useInboxFilters();
  const queue = usePages(listInbox, { query: filters });
  const [helping, setHelping] = useState(false);
  useQueueKeys(queue, id);
  useShortcut('help', () => setHelping(true));
  useShortcut('leave', () => (document.activeElement as HTMLElement | null)?.blur());

  const empty = filters.q ? (
    <Empty
      icon={MagnifyingGlassIcon}
      title="No ticket matches"
      message="Try fewer words, a reference or the user's whole address."
    />
  ) : (
    <Empty icon={TrayIcon} title="Nothing here" message="New tickets appear by themselves." />
  );

  return (
    <QueueLayout
      title="Tickets"
      chosen={Boolean(id)}
      actions={
        <Button
          iconOnly
          variant="ghost"
          icon={KeyboardIcon}
          label="Keyboard shortcuts"
          onClick={() => setHelping(true)}
        />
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
