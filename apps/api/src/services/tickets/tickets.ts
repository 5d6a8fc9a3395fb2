import type { User } from '@tcscan/contracts/account';
import type { Page, PageQuery, ParsedRequestOf, ReplyOf } from '@tcscan/contracts/endpoint';
import type {
  countTickets,
  createTicket,
  sendTicketMessage,
  Ticket,
  TicketSummary,
} from '@tcscan/contracts/tickets';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, encodeCursor, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { ticketMessages, tickets } from '../../db/schema';
import { Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import type { Media } from '../media/media';
import type { AgentMail } from './agent-mail';
import { visibleToUser, type Threads } from './threads';
import type { CapturedReport, TicketReports } from './ticket-reports';
import { summaryOf, ticketColumns, type TicketRow } from './ticket-row';
import { closed, inboxRankOf, oneLine, opened } from './ticket-state';
import { wordsOf } from './ticket-words';

export const NEW_TICKETS: RateLimit = { of: 'new tickets', max: 60, windowMinutes: 10 };
const MESSAGES: RateLimit = { of: 'messages', max: 300, windowMinutes: 10 };
const MAX_MESSAGES = 1000;

const positionSchema = z.tuple([z.iso.datetime(), z.string()]);

type NewTicket = ParsedRequestOf<typeof createTicket>['body'];
type Opening = Omit<NewTicket, 'report'> & ({ userId: string } | { guestEmail: string });
type NewMessage = ParsedRequestOf<typeof sendTicketMessage>['body'];

/** Support as its users see it. */
export class Tickets {
  constructor(
    private readonly platform: Platform,
    private readonly threads: Threads,
    private readonly reports: TicketReports,
    private readonly media: Media,
    private readonly agentMail: AgentMail,
  ) {}

  async create(userId: string, { report, ...fields }: NewTicket): Promise<Ticket> {
    await this.platform.spendRate(NEW_TICKETS, userId);
    const { screenshotKey } = fields;
    if (screenshotKey) await this.media.requireOwned(userId, screenshotKey, 'screenshotKey');
    const captured = report && (await this.reports.capture(userId, report));
    return this.threads.present(await this.open({ ...fields, userId }, captured), 'user');
  }

  /** Starts the thread of a user or a guest. */
  async open(fields: Opening, captured?: CapturedReport): Promise<TicketRow> {
    const { subject, body } = fields;
    const state = { ...opened(body, new Date()), priority: 'normal' as const };
    const rows = await this.platform.db
      .insert(tickets)
      .values({
        ...fields,
        ...state,
        ...captured?.columns,
        subject: oneLine(subject),
        createdAt: state.lastAt,
        inboxRank: inboxRankOf(state),
        words: wordsOf([subject, body, captured?.searchText].join('\n')),
      })
      .returning(ticketColumns);
    const row = onlyRow(rows);
    await this.agentMail.announceNew(row);
    return row;
  }

  async list(userId: string, { cursor, limit }: PageQuery): Promise<Page<TicketSummary>> {
    const [lastAt, id] = cursor ? decodeCursor(cursor, positionSchema) : [];
    const older = sql`(${tickets.lastAt}, ${tickets.id}) < (${lastAt}, ${id})`.if(cursor);
    const rows = await this.platform.db
      .select(ticketColumns)
      .from(tickets)
      .where(and(eq(tickets.userId, userId), older))
      .orderBy(desc(tickets.lastAt), desc(tickets.id))
      .limit(limit + 1);
    return toPage(rows.map(summaryOf), limit, (last) =>
      encodeCursor([last.lastMessage.at, last.id]),
    );
  }

  async count(userId: string): Promise<ReplyOf<typeof countTickets>> {
    const counts = await this.platform.db
      .select({
        active: sql<number>`count(*) FILTER (WHERE ${tickets.status} <> 'closed')`,
        unread: sql<number>`count(*) FILTER (WHERE ${tickets.replies} > ${tickets.repliesRead})`,
      })
      .from(tickets)
      .where(eq(tickets.userId, userId));
    return onlyRow(counts);
  }

  async get(reader: User, id: string): Promise<Ticket> {
    const row = await this.threads.find(id, reader.role === 'agent' ? undefined : reader.id);
    return this.threads.present(row, 'user');
  }

  /** The ticket as the changes below take it. */
  lock(userId: string, id: string): Promise<TicketRow> {
    return this.threads.lock(id, userId);
  }

  async write(row: TicketRow, words: NewMessage): Promise<void> {
    const message = { ...words, from: 'user' as const };
    if (await this.threads.holds(row, message)) return;
    await this.platform.spendRate(MESSAGES, row.userId ?? row.id);
    if ((await this.platform.db.$count(ticketMessages, visibleToUser(row.id))) >= MAX_MESSAGES) {
      throw new Refusal('conflict', 'This ticket is full. Please start a new one.');
    }
    await this.agentMail.tellAssignee(await this.threads.append(row, message), 'written');
  }

  /** The app says how many replies it showed, so one that arrives meanwhile stays unread. */
  async markRead(row: TicketRow, shown: number): Promise<TicketSummary> {
    const repliesRead = Math.min(shown, row.replies);
    if (repliesRead <= row.repliesRead) return summaryOf(row);
    return summaryOf(await this.threads.update(row, { repliesRead }));
  }

  async close(row: TicketRow): Promise<void> {
    if (row.status !== 'closed') await this.threads.revise(row, closed('user'));
  }

  async rate(row: TicketRow, helped: boolean): Promise<void> {
    if (row.helped !== null) return;
    if (row.status !== 'closed') throw new Refusal('conflict', 'This ticket is not closed yet.');
    await this.threads.update(row, { helped });
  }
}
