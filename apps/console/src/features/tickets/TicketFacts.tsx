import { TIER_NAMES, TIERS, tierSchema } from '@tcscan/contracts/account';
import { assignTicket, setTicketUserTier, type AgentTicket } from '@tcscan/contracts/console';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { toast } from 'sonner';
import { day } from '../../lib/format';
import { useAgent } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Select } from '../../ui/fields';
import { Section, Tag } from '../../ui/parts';
import { AgentOptions } from './InboxFilters';
import { useShortcut } from './shortcuts';
import { StatusMark } from './StatusMark';
import { useTicketWrite } from './ticket-write';

function Assignee({ ticket: { id, assignee } }: { ticket: AgentTicket }): ReactElement {
  const me = useAgent();
  const assign = useTicketWrite(assignTicket);
  const assignTo = (agentId: string | null): void =>
    assign.mutate({ params: { id }, body: { agentId } });
  useShortcut('take', () => assignee?.id === me.id || assignTo(me.id));
  return (
    <Select
      hideLabel
      label="Assignee"
      value={assignee?.id ?? ''}
      onChange={({ target }) => assignTo(target.value || null)}
    >
      <option value="">Unassigned</option>
      <AgentOptions />
    </Select>
  );
}

/** Choosing is not yet setting, because a stray key must not change someone's plan. */
function TierForm({
  id,
  user,
}: {
  id: string;
  user: NonNullable<AgentTicket['user']>;
}): ReactElement {
  const [tier, setTier] = useState(user.tier);
  const save = useTicketWrite(setTicketUserTier, {
    onSuccess: () => toast.success(`${user.email} is now on ${TIER_NAMES[tier]}`),
  });
  return (
    <div className="grid grid-cols-[1fr_auto] items-end gap-2">
      <Select
        hideLabel
        label="Tier"
        value={tier}
        onChange={({ target }) => setTier(tierSchema.parse(target.value))}
      >
        {TIERS.map((option) => (
          <option key={option} value={option}>
            {TIER_NAMES[option]}
          </option>
        ))}
      </Select>
      <Button
        label="Set tier"
        disabled={tier === user.tier || save.isPending}
        onClick={() => save.mutate({ params: { id }, body: { tier } })}
      />
    </div>
  );
}

function OtherTickets({ ticket }: { ticket: AgentTicket }): ReactElement {
  const { search } = useLocation();
  if (ticket.otherTickets.length === 0) return <p className="text-ink-soft">None.</p>;
  return (
    <ul className="-mx-4 border-t">
      {ticket.otherTickets.map(({ id, subject, status, reference, createdAt }) => (
        <li key={id}>
          <Link
            to={{ pathname: `/tickets/${id}`, search }}
            className="block border-b px-4 py-2 hover:bg-well"
          >
            <span className="block truncate">{subject}</span>
            <span className="fact flex gap-2.5">
              <StatusMark status={status} /> {reference}
              <span className="ml-auto">{day(createdAt)}</span>
            </span>
          </Link>
        </li>
      ))}
    </ul>
  );
}

/** Beside the thread; where that has no room, folded above it. */
export function TicketFacts({ ticket }: { ticket: AgentTicket }): ReactElement {
  const { user } = ticket;
  const [unfolded, setUnfolded] = useState(false);
  if (!user) return <aside />;
  return (
    <aside className="shrink-0 overflow-y-auto bg-surface @max-3xl:order-first @max-3xl:max-h-1/2 @max-3xl:border-b @3xl:w-68 @3xl:border-l">
      <button
        type="button"
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
        className="flex min-h-11 w-full items-center gap-2 px-4 @3xl:hidden"
      >
        <span className="truncate">{user.email}</span>
        <Tag>{user.tier}</Tag>
        <span className="ml-auto shrink-0 font-bold">{unfolded ? 'Hide' : 'Details'}</span>
      </button>
      <div className={clsx('flex flex-col gap-6 p-4', !unfolded && '@max-3xl:hidden')}>
        <Section title="User">
          <div className="wrap-anywhere">
            <p className="font-bold">{user.email}</p>
            <p className="text-ink-soft">
              {user.displayName}, since {day(user.createdAt)}
            </p>
            {user.deleted && <p className="text-danger">This account is deleted.</p>}
          </div>
          <TierForm key={user.tier} id={ticket.id} user={user} />
        </Section>
        <Section title="Assigned to">
          <Assignee ticket={ticket} />
        </Section>
        <Section title="Their other tickets">
          <OtherTickets ticket={ticket} />
        </Section>
      </div>
    </aside>
  );
}
