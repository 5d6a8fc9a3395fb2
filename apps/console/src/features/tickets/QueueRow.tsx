import type { InboxRow } from '@tcscan/contracts/console';
import { REPORT_NAMES } from '@tcscan/contracts/ticket-reports';
import { useEffect, useRef, type ReactElement } from 'react';
import { NavLink, useLocation } from 'react-router';
import { dayAndTime, since } from '../../lib/format';
import { Tag } from '../../ui/parts';
import { StatusMark } from './StatusMark';

export function PriorityMark({ priority }: Pick<InboxRow, 'priority'>): ReactElement | null {
  if (priority === 'normal') return null;
  const looks = {
    urgent: 'border-danger text-danger',
    high: 'border-loss text-loss',
    low: undefined,
  };
  return <Tag className={looks[priority]}>{priority}</Tag>;
}

function timeOf({ snoozedUntil, waitingSince, lastMessage }: InboxRow): string {
  if (snoozedUntil) return `until ${dayAndTime(snoozedUntil)}`;
  return waitingSince ? `waiting ${since(waitingSince)}` : `${since(lastMessage.at)} ago`;
}

export function QueueRow({ ticket, chosen }: { ticket: InboxRow; chosen?: boolean }): ReactElement {
  const { search } = useLocation();
  const { lastMessage, reportKind, openReports, assignee } = ticket;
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
        <span className="shrink-0">{timeOf(ticket)}</span>
      </span>
      <span dir="auto" className="truncate font-bold">
        {ticket.subject}
      </span>
      <span dir="auto" className="truncate text-ink-soft">
        {lastMessage.from === 'agent' && 'Support: '}
        {lastMessage.text}
      </span>
      <span className="fact mt-0.5 flex flex-wrap items-center gap-x-2.5 gap-y-1">
        <StatusMark status={ticket.status} />
        {ticket.reference}
        <PriorityMark priority={ticket.priority} />
        {ticket.unverified && <Tag className="border-loss text-loss">Unverified</Tag>}
        {reportKind && <Tag>{REPORT_NAMES[reportKind]}</Tag>}
        {ticket.status === 'open' && openReports > 1 && <Tag>1 of {openReports}</Tag>}
        {ticket.tags.map((tag) => (
          <span key={tag} className="rounded-control bg-overlay px-1.5">
            {tag}
          </span>
        ))}
        {assignee && <span className="ml-auto truncate">{assignee.email.split('@')[0]}</span>}
      </span>
    </NavLink>
  );
}
