import { LockSimpleIcon } from '@phosphor-icons/react';
import type { AgentMessage, AgentTicket } from '@tcscan/contracts/console';
import { openingOf } from '@tcscan/contracts/tickets';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { dayAndTime } from '../../lib/format';
import { Picture } from '../../ui/parts';
import { describeAction } from '../audit/AuditPage';

function Message({
  message,
  userEmail,
}: {
  message: AgentMessage;
  userEmail: string;
}): ReactElement {
  const { from, internal, agentEmail, at, text, attachments } = message;
  return (
    <li
      className={clsx(
        'flex flex-col gap-2 border-b p-4',
        internal ? 'border-l-2 border-l-loss bg-loss/8 pl-3.5' : from === 'agent' && 'bg-well',
      )}
    >
      <p className="fact flex flex-wrap items-center gap-x-3">
        {internal && (
          <span className="flex items-center gap-1 font-semibold text-loss uppercase">
            <LockSimpleIcon weight="bold" aria-hidden /> Internal note
          </span>
        )}
        {from === 'agent' && !internal && <span className="font-semibold uppercase">Reply</span>}
        <span className="text-ink wrap-anywhere">
          {from === 'user' ? userEmail : (agentEmail ?? 'A former agent')}
        </span>
        <time className="ml-auto">{dayAndTime(at)}</time>
      </p>
      <p className="typed max-w-prose text-[15px] leading-6">{text}</p>
      {attachments.length > 0 && (
        <div className="flex flex-wrap gap-2">
          {attachments.map(({ key, url }, index) => (
            <Picture key={key + index} url={url} label={`Attached picture ${index + 1}`} />
          ))}
        </div>
      )}
    </li>
  );
}

/** Messages, notes and what agents did, in the order in which they happened. */
export function Timeline({ ticket }: { ticket: AgentTicket }): ReactElement {
  const opening = { ...openingOf(ticket), internal: false, agentEmail: null };
  const entries = [opening, ...ticket.messages, ...ticket.events].sort((a, b) =>
    a.at.localeCompare(b.at),
  );
  return (
    <ol>
      {entries.map((entry) =>
        'action' in entry ? (
          <li key={entry.id} className="flex gap-3 border-b px-4 py-2 text-xs text-ink-soft">
            <span className="wrap-anywhere">
              {entry.agentEmail} {describeAction(entry)}
            </span>
            <time className="fact ml-auto shrink-0">{dayAndTime(entry.at)}</time>
          </li>
        ) : (
          <Message key={entry.id} message={entry} userEmail={ticket.userEmail} />
        ),
      )}
    </ol>
  );
}
