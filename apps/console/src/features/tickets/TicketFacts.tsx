import { TIER_NAMES, TIERS, tierSchema } from '@tcscan/contracts/account';
import { setTicketUserTier, type AgentTicket, type TicketUser } from '@tcscan/contracts/console';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { toast } from 'sonner';
import { day } from '../../lib/format';
import { Button } from '../../ui/Button';
import { Select } from '../../ui/fields';
import { Section, Tag } from '../../ui/parts';
import { StatusMark } from './StatusMark';
import { useTicketWrite } from './ticket-write';
import { Triage } from './Triage';

/** Choosing is not yet setting, because a stray key must not change someone's plan. */
export function TierForm({
  ticketId: id,
  user,
}: {
  ticketId: string;
  user: TicketUser;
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
            <span dir="auto" className="block truncate">
              {subject}
            </span>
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

function Writer({
  ticket: { id, user, userId, userEmail },
}: {
  ticket: AgentTicket;
}): ReactElement {
  if (!user) {
    return (
      <div className="wrap-anywhere">
        <p className="font-bold">{userEmail}</p>
        <p className="mt-1 text-ink-soft">
          <Tag className="border-loss text-loss">Unverified</Tag> Written without signing in, so
          anyone could have given this address. It is joined to no account.
        </p>
      </div>
    );
  }
  return (
    <>
      <div className="wrap-anywhere">
        <Link to={`/users/${userId}`} className="font-bold underline">
          {userEmail}
        </Link>
        <p className="text-ink-soft">
          <bdi>{user.displayName}</bdi>, since {day(user.createdAt)}
        </p>
        {user.deleted && <p className="text-danger">This account is deleted.</p>}
      </div>
      <TierForm key={user.tier} ticketId={id} user={user} />
    </>
  );
}

/** Beside the thread; where that has no room, folded above it. */
export function TicketFacts({ ticket }: { ticket: AgentTicket }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <aside className="shrink-0 overflow-y-auto bg-surface @max-3xl:order-first @max-3xl:max-h-1/2 @max-3xl:border-b @3xl:w-60 @3xl:border-l">
      <button
        type="button"
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
        className="flex min-h-11 w-full items-center gap-2 px-4 @3xl:hidden"
      >
        <span className="truncate">{ticket.userEmail}</span>
        <Tag>{ticket.user?.tier ?? 'Unverified'}</Tag>
        <span className="ml-auto shrink-0 font-bold">{unfolded ? 'Hide' : 'Details'}</span>
      </button>
      <div className={clsx('flex flex-col gap-6 p-4', !unfolded && '@max-3xl:hidden')}>
        <Section title="User">
          <Writer ticket={ticket} />
        </Section>
        <Triage ticket={ticket} />
        {ticket.user && (
          <Section title="Their other tickets">
            <OtherTickets ticket={ticket} />
          </Section>
        )}
      </div>
    </aside>
  );
}
