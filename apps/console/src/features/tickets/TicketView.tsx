import { closeAgentTicket, reopenAgentTicket, type AgentTicket } from '@tcscan/contracts/console';
import { useEffect, useState, type ReactElement } from 'react';
import { toast } from 'sonner';
import { dayAndTime, since } from '../../lib/format';
import { Button } from '../../ui/Button';
import { BackLink } from '../../ui/layouts';
import { Composer } from './Composer';
import { PriorityMark } from './QueueRow';
import { useShortcut } from './shortcuts';
import { StatusMark } from './StatusMark';
import { useTicketWrite } from './ticket-write';
import { TicketFacts } from './TicketFacts';
import { Timeline } from './Timeline';

/** A message that has been on screen for less than this cannot have been read. */
const READING_MS = 1000;

/** The revision that the agent has had time to read: up to the user's latest message. */
function useRevisionRead({ revision, messages }: AgentTicket): number {
  const newest = messages.findLast(({ from }) => from === 'user')?.id;
  const [read, setRead] = useState({ newest, revision });
  useEffect(() => {
    const timer = setTimeout(() => setRead({ newest, revision }), READING_MS);
    return () => clearTimeout(timer);
  }, [newest, revision]);
  return read.newest === newest ? revision : read.revision;
}

/** It never turns into Reopen, which the second half of a double click would press. */
function CloseButton({ ticket }: { ticket: AgentTicket }): ReactElement {
  const params = { id: ticket.id };
  const revision = useRevisionRead(ticket);
  const reopen = useTicketWrite(reopenAgentTicket);
  const close = useTicketWrite(closeAgentTicket, {
    onSuccess: () =>
      toast.success(`Closed ${ticket.reference}`, {
        action: { label: 'Undo', onClick: () => reopen.mutate({ params }) },
      }),
  });
  const disabled = ticket.status === 'closed' || close.isPending;
  const closeNow = (): unknown => disabled || close.mutate({ params, body: { revision } });
  useShortcut('close', closeNow);
  return (
    <Button
      label="Close"
      disabled={disabled}
      onClick={({ currentTarget }) => {
        // After a refusal, a typed space must not press it again.
        currentTarget.blur();
        closeNow();
      }}
    />
  );
}

function ClosedBar({ ticket: { id, closedBy, helped } }: { ticket: AgentTicket }): ReactElement {
  const reopen = useTicketWrite(reopenAgentTicket);
  return (
    <div className="flex items-center justify-between gap-3 border-b bg-well px-4 py-2">
      <p>
        Closed by {closedBy === 'user' ? 'the user' : 'support'}.{' '}
        {helped !== null && <strong>They say that it {helped ? 'helped' : 'did not help'}.</strong>}
      </p>
      <Button
        label="Reopen"
        disabled={reopen.isPending}
        onClick={() => reopen.mutate({ params: { id } })}
      />
    </div>
  );
}

export function TicketView({ ticket }: { ticket: AgentTicket }): ReactElement {
  return (
    <article aria-label={`Ticket ${ticket.reference}`} className="flex min-w-0 grow flex-col">
      <header className="flex items-center gap-3 border-b px-4 py-3">
        <BackLink to="/tickets" label="Back to the queue" />
        <div className="min-w-0 grow">
          <h2 className="line-clamp-2 text-lg font-bold wrap-anywhere">
            <bdi>{ticket.subject}</bdi>
          </h2>
          <p className="fact flex flex-wrap items-center gap-x-3">
            <StatusMark status={ticket.status} />
            <span>{ticket.reference}</span>
            <PriorityMark priority={ticket.priority} />
            {ticket.waitingSince && <span>waiting {since(ticket.waitingSince)}</span>}
            {ticket.snoozedUntil && <span>snoozed until {dayAndTime(ticket.snoozedUntil)}</span>}
          </p>
        </div>
        <CloseButton ticket={ticket} />
      </header>
      <div className="flex min-h-0 grow @max-3xl:flex-col">
        <div className="flex min-h-0 min-w-0 grow flex-col">
          {ticket.status === 'closed' && <ClosedBar ticket={ticket} />}
          <Timeline ticket={ticket} />
          <Composer ticket={ticket} />
        </div>
        <TicketFacts ticket={ticket} />
      </div>
    </article>
  );
}
