import { ArrowLeftIcon } from '@phosphor-icons/react';
import { closeAgentTicket, reopenAgentTicket, type AgentTicket } from '@tcscan/contracts/console';
import { useEffect, useRef, type ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { toast } from 'sonner';
import { since } from '../../lib/format';
import { Button, buttonStyles } from '../../ui/Button';
import { Composer } from './Composer';
import { ReportPanel } from './ReportPanel';
import { useShortcut } from './shortcuts';
import { StatusMark } from './StatusMark';
import { useTicketWrite } from './ticket-write';
import { TicketFacts } from './TicketFacts';
import { Timeline } from './Timeline';

function CloseButton({ ticket }: { ticket: AgentTicket }): ReactElement {
  const request = { params: { id: ticket.id }, body: {} };
  const reopen = useTicketWrite(reopenAgentTicket);
  const close = useTicketWrite(closeAgentTicket, {
    onSuccess: () =>
      toast.success(`Closed ${ticket.reference}`, {
        action: { label: 'Undo', onClick: () => reopen.mutate(request) },
      }),
  });
  const closed = ticket.status === 'closed';
  const action = closed ? reopen : close;
  useShortcut('close', () => closed || close.mutate(request));
  return (
    <Button
      label={closed ? 'Reopen' : 'Close'}
      disabled={action.isPending}
      onClick={() => action.mutate(request)}
    />
  );
}

export function TicketView({ ticket }: { ticket: AgentTicket }): ReactElement {
  const { search } = useLocation();
  const end = useRef<HTMLDivElement>(null);
  const messages = ticket.messages.length;
  useEffect(() => {
    if (messages > 0) end.current?.scrollIntoView({ block: 'nearest' });
  }, [messages]);

  return (
    <article aria-label={`Ticket ${ticket.reference}`} className="flex min-w-0 grow flex-col">
      <header className="flex items-center gap-3 border-b p-4">
        <Link
          to={{ pathname: '/tickets', search }}
          aria-label="Back to the queue"
          className={buttonStyles({ variant: 'ghost', className: '-ml-2 lg:hidden' })}
        >
          <ArrowLeftIcon size={20} aria-hidden />
        </Link>
        <div className="min-w-0 grow">
          <h2 className="line-clamp-2 text-lg font-bold wrap-anywhere">{ticket.subject}</h2>
          <p className="fact flex flex-wrap items-center gap-x-3">
            <StatusMark status={ticket.status} />
            <span>{ticket.reference}</span>
            {ticket.waitingSince && <span>waiting {since(ticket.waitingSince)}</span>}
            {ticket.closedBy === 'user' && <span>closed by the user</span>}
          </p>
        </div>
        <CloseButton ticket={ticket} />
      </header>
      <div className="flex min-h-0 grow @max-3xl:flex-col">
        <div className="flex min-h-0 min-w-0 grow flex-col">
          <div role="group" aria-label="Thread" tabIndex={0} className="grow overflow-y-auto">
            {ticket.report && <ReportPanel ticket={ticket} report={ticket.report} />}
            <Timeline ticket={ticket} />
            <div ref={end} />
          </div>
          <Composer ticket={ticket} />
        </div>
        <TicketFacts ticket={ticket} />
      </div>
    </article>
  );
}
