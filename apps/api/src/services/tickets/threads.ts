import type { AgentMessage } from '@tcscan/contracts/console';
import type { Side, Ticket } from '@tcscan/contracts/tickets';
import { and, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { ticketMessages, tickets, users } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { Media } from '../media/media';
import type { TicketReports } from './ticket-reports';
import { requireAccount, summaryOf, ticketColumns, type TicketRow } from './ticket-row';
import { inboxRankOf, written } from './ticket-state';
import { placeWords } from './ticket-words';

type NewMessage = Omit<typeof ticketMessages.$inferInsert, 'ticketId' | 'revision' | 'at'>;

const { words, ...messageColumns } = getTableColumns(ticketMessages);

export const visibleToUser = (ticketId: string): SQL | undefined =>
  and(eq(ticketMessages.ticketId, ticketId), eq(ticketMessages.internal, false));

/** Reads and changes one ticket, for either side. */
export class Threads {
  constructor(
    private readonly db: Database,
    private readonly media: Media,
    private readonly reports: TicketReports,
  ) {}

  async find(id: string, ownerId?: string): Promise<TicketRow> {
    return found((await this.select(id, ownerId))[0], 'ticket');
  }

  /** Every change starts here, so that changes made at the same moment apply one by one. */
  async lock(id: string, ownerId?: string): Promise<TicketRow> {
    return found((await this.select(id, ownerId).for('no key update'))[0], 'ticket');
  }

  async update(row: TicketRow, changes: Partial<TicketRow>, words?: SQL): Promise<TicketRow> {
    const changed = { ...row, ...changes };
    await this.db
      .update(tickets)
      .set({ ...changes, words, inboxRank: inboxRankOf(changed) })
      .where(eq(tickets.id, row.id));
    return changed;
  }

  /** A change that an agent who is typing should hear of. */
  revise(row: TicketRow, changes: Partial<TicketRow>, words?: SQL): Promise<TicketRow> {
    return this.update(row, { ...changes, revision: row.revision + 1 }, words);
  }

  async append(row: TicketRow, message: NewMessage): Promise<TicketRow> {
    for (const key of message.attachmentKeys) {
      await this.media.requireOwned(requireAccount(row), key, 'attachmentKeys');
    }
    const at = new Date();
    const changes = message.internal ? {} : written(row, message.from, message.text, at);
    const words = await placeWords(this.db, row.id, message.text);
    const revised = await this.revise(row, changes, words.ticket);
    await this.db.insert(ticketMessages).values({
      ...message,
      ticketId: row.id,
      revision: revised.revision,
      at,
      words: words.message,
    });
    return revised;
  }

  /** Whether the thread has this message from an earlier try. Other words under its id are refused. */
  async holds(row: TicketRow, { clientId, from, text }: NewMessage): Promise<boolean> {
    if (!clientId) return false;
    const [earlier] = await this.db
      .select({ text: ticketMessages.text })
      .from(ticketMessages)
      .where(
        and(
          eq(ticketMessages.ticketId, row.id),
          eq(ticketMessages.from, from),
          eq(ticketMessages.clientId, clientId),
        ),
      );
    if (!earlier || earlier.text === text) return earlier !== undefined;
    throw new Refusal('conflict', 'This message had arrived already, before it was changed.');
  }

  /** For a user, notes are not even read from the database. */
  async present(row: TicketRow, reader: Side): Promise<Ticket & { messages: AgentMessage[] }> {
    const readable =
      reader === 'agent' ? eq(ticketMessages.ticketId, row.id) : visibleToUser(row.id);
    const messages = await this.db
      .select({ ...messageColumns, agentEmail: users.email })
      .from(ticketMessages)
      .leftJoin(users, eq(users.id, ticketMessages.agentId))
      // A message that arrived after `row` was read belongs to the next look, with its status.
      .where(and(readable, lte(ticketMessages.revision, row.revision)))
      .orderBy(ticketMessages.revision);
    return {
      ...summaryOf(row),
      closedBy: row.closedBy,
      helped: row.helped,
      screenshotUrl: row.screenshotKey && this.media.urlOf(row.screenshotKey),
      report: await this.reports.present(row),
      messages: messages.map((message) => ({
        ...message,
        at: message.at.toISOString(),
        attachments: message.attachmentKeys.map((key) => ({ key, url: this.media.urlOf(key) })),
      })),
    };
  }

  private select(id: string, ownerId?: string) {
    const owned = ownerId ? eq(tickets.userId, ownerId) : undefined;
    return this.db
      .select(ticketColumns)
      .from(tickets)
      .where(and(eq(tickets.id, id), owned));
  }
}
