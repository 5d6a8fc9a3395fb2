import type { AuditAction } from '@tcscan/contracts/audit';
import type { AgentTicket } from '@tcscan/contracts/console';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { users } from '../../db/schema';
import { found } from '../../errors';
import type { Users } from '../accounts/users';
import type { CardReader } from '../catalog/card-reader';
import type { AuditTrail } from '../console/audit-trail';
import type { Threads } from './threads';
import { waitOf, type TicketRow } from './ticket-row';
import type { Tickets } from './tickets';

const OTHER_TICKETS_SHOWN = 20;
const SHOWN_AS_MESSAGES: AuditAction[] = ['ticket.reply', 'ticket.note', 'ticket.upload'];

export interface AgentViewParts {
  db: Database;
  audit: AuditTrail;
  cards: CardReader;
  threads: Threads;
  tickets: Tickets;
  users: Users;
}

/** A ticket with everything that an agent needs beside it. */
export async function agentViewOf(parts: AgentViewParts, row: TicketRow): Promise<AgentTicket> {
  const { db, audit, cards, threads, tickets } = parts;
  const people = await db
    .select()
    .from(users)
    .where(isAnyOf(users.id, [row.userId, row.assigneeId ?? row.userId]));
  const owner = found(
    people.find(({ id }) => id === row.userId),
    'ticket',
  );
  const { items } = await tickets.list(row.userId, { limit: OTHER_TICKETS_SHOWN + 1 });
  const events = await audit.about(row.id);
  return {
    ...(await threads.present(row, 'agent')),
    revision: row.revision,
    waitingSince: waitOf(row),
    assignee: people.find(({ id }) => id === row.assigneeId) ?? null,
    events: events.filter(({ action }) => !SHOWN_AS_MESSAGES.includes(action)),
    user: { ...parts.users.present(owner), deleted: owner.deletedAt !== null },
    otherTickets: items.filter(({ id }) => id !== row.id).slice(0, OTHER_TICKETS_SHOWN),
    correctable: row.scanId !== null,
    currentPrices: row.cardId ? (await cards.require(row.cardId)).prices : [],
  };
}
