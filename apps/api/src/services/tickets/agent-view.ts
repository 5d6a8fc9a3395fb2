import type { AuditAction } from '@tcscan/contracts/audit';
import type { AgentTicket, TicketUser } from '@tcscan/contracts/console';
import { and, eq, exists } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { tickets, users } from '../../db/schema';
import { found } from '../../errors';
import type { Users } from '../accounts/users';
import type { CardReader } from '../catalog/card-reader';
import type { AuditTrail } from '../audit/audit-trail';
import type { Inbox } from './inbox';
import type { Threads } from './threads';
import type { TicketRow } from './ticket-row';
import type { Tickets } from './tickets';

const OTHER_TICKETS_SHOWN = 20;
const SHOWN_AS_MESSAGES: AuditAction[] = ['ticket.reply', 'ticket.note', 'ticket.upload'];

interface AgentViewParts {
  db: Database;
  audit: AuditTrail;
  cards: CardReader;
  inbox: Inbox;
  threads: Threads;
  tickets: Tickets;
  users: Users;
}

/** What agents read. */
export class AgentView {
  constructor(private readonly parts: AgentViewParts) {}

  async get(id: string): Promise<AgentTicket> {
    return this.present(await this.parts.threads.find(id));
  }

  /** A ticket with everything that an agent needs beside it. */
  async present(row: TicketRow): Promise<AgentTicket> {
    const { audit, cards, inbox, threads } = this.parts;
    const { userId, cardId } = row;
    const theirs = userId
      ? (await this.parts.tickets.list(userId, { limit: OTHER_TICKETS_SHOWN + 1 })).items
      : [];
    const events = await audit.about(row.id);
    return {
      ...onlyRow(await inbox.present([row])),
      ...(await threads.present(row, 'agent')),
      revision: row.revision,
      events: events.filter(({ action }) => !SHOWN_AS_MESSAGES.includes(action)),
      user: userId ? await this.user(userId) : null,
      otherTickets: theirs.filter(({ id }) => id !== row.id).slice(0, OTHER_TICKETS_SHOWN),
      correctable: row.scanId !== null,
      currentPrices: cardId ? (await cards.require(cardId)).prices : [],
    };
  }

  /** Agents see the accounts of those who have written, and no others. */
  async user(id: string): Promise<TicketUser> {
    const { db } = this.parts;
    const hasWritten = exists(
      db.select({ id: tickets.id }).from(tickets).where(eq(tickets.userId, id)),
    );
    const [row] = await db
      .select()
      .from(users)
      .where(and(eq(users.id, id), hasWritten));
    const account = found(row, 'account');
    return { ...this.parts.users.present(account), deleted: account.deletedAt !== null };
  }
}
