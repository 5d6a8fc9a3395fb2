import { TIER_NAMES } from '@tcscan/contracts/account';
import {
  getTicketUser,
  listInbox,
  restoreFreeGrades,
  type TicketUser,
} from '@tcscan/contracts/console';
import { FREE_GRADES } from '@tcscan/contracts/grades';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { usePages, useRead, useWrite } from '../../lib/api';
import { day } from '../../lib/format';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/layouts';
import { Figures, Section } from '../../ui/parts';
import { Loaded, Paged } from '../../ui/states';
import { QueueRow } from '../tickets/QueueRow';
import { TierForm } from '../tickets/TicketFacts';

function Account({ id, user }: { id: string; user: TicketUser }): ReactElement {
  const tickets = usePages(listInbox, { query: { userId: id } });
  const restore = useWrite(restoreFreeGrades);
  // The audit trail names no user, so a change is recorded in the ticket that heads the list.
  const ticketId = tickets.data?.[0]?.id;
  return (
    <>
      <div className="wrap-anywhere">
        <p className="text-lg font-bold">{user.email}</p>
        <bdi className="text-ink-soft">{user.displayName}</bdi>
      </div>
      <Figures
        figures={{
          Plan: TIER_NAMES[user.tier],
          'Free grades left': `${Math.max(0, FREE_GRADES - user.freeGradesUsed)} of ${FREE_GRADES}`,
          Currency: user.currency,
          'Account since': day(user.createdAt),
        }}
      />
      {ticketId && (
        <div className="flex flex-wrap justify-between gap-3">
          <TierForm key={user.tier} ticketId={ticketId} user={user} />
          <Button
            label="Give the free grades back"
            disabled={user.freeGradesUsed === 0 || restore.isPending}
            onClick={() => restore.mutate({ params: { id: ticketId } })}
          />
        </div>
      )}
      <Section title="Their tickets">
        <Paged query={tickets} empty={null}>
          {(rows) => (
            <div className="border-t">
              {rows.map((row) => (
                <QueueRow key={row.id} ticket={row} />
              ))}
            </div>
          )}
        </Paged>
      </Section>
    </>
  );
}

export function UserPage(): ReactElement {
  const { id = '' } = useParams();
  return (
    <Page title="User">
      <Loaded
        query={useRead(getTicketUser, { params: { id } })}
        gone="This user has deleted their account."
      >
        {(user) => <Account key={id} id={id} user={user} />}
      </Loaded>
    </Page>
  );
}
