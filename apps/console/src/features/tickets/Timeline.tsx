import { LockSimpleIcon } from '@phosphor-icons/react';
import type { AgentMessage, AgentTicket } from '@tcscan/contracts/console';
import { openingOf } from '@tcscan/contracts/tickets';
import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { dayAndTime } from '../../lib/format';
import { Picture } from '../../ui/parts';
import { AuditLine } from '../audit/AuditPage';
import { ReportPanel } from './ReportPanel';

interface MessageProps {
  message: AgentMessage;
  userEmail: string;
  children?: ReactNode;
}

function Message({ message, userEmail, children }: MessageProps): ReactElement {
  const { from, internal, agentEmail, at, text, attachments } = message;
  return (
    <li
      id={message.id}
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
      {text && (
        <p dir="auto" className="typed max-w-prose text-[15px] leading-6">
          {text}
        </p>
      )}
      {attachments.length > 0 && (
        <div className="flex flex-wrap gap-2">
          {attachments.map(({ key, url }, index) => (
            <Picture key={key + index} url={url} label={`Attached picture ${index + 1}`} />
          ))}
        </div>
      )}
      {children}
    </li>
  );
}

/** Where reading begins: the user's first message that has no answer, else the last reply. */
function startOf(messages: AgentMessage[]): AgentMessage | undefined {
  const lastReply = messages.findLastIndex(({ from, internal }) => from === 'agent' && !internal);
  if (lastReply < 0) return undefined;
  return messages.slice(lastReply).find(({ from }) => from === 'user') ?? messages[lastReply];
}

function useNewsInView({ messages }: AgentTicket): void {
  const opening = useRef(true);
  const first = useRef(startOf(messages)?.id);
  const newest = messages.at(-1)?.id;
  useEffect(() => {
    const id = opening.current ? first.current : newest;
    opening.current = false;
    if (id) document.getElementById(id)?.scrollIntoView({ block: 'start' });
  }, [newest]);
}

/** Messages, notes and what agents did, in order. A report's evidence follows the user's own words. */
export function Timeline({ ticket }: { ticket: AgentTicket }): ReactElement {
  const { userEmail, report } = ticket;
  const opening = { ...openingOf(ticket), internal: false, agentEmail: null };
  const entries = [...ticket.messages, ...ticket.events].sort((a, b) => a.at.localeCompare(b.at));
  useNewsInView(ticket);
  return (
    <div role="group" aria-label="Thread" tabIndex={0} className="grow overflow-y-auto">
      <ol>
        <Message message={opening} userEmail={userEmail}>
          {report && <ReportPanel ticket={ticket} report={report} />}
        </Message>
        {entries.map((entry) =>
          'action' in entry ? (
            <AuditLine key={entry.id} entry={entry} />
          ) : (
            <Message key={entry.id} message={entry} userEmail={userEmail} />
          ),
        )}
      </ol>
    </div>
  );
}
