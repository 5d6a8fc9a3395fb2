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
import { ticketMessages, tickets } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import type { Media } from '../media/media';
import { visibleToUser, type Threads } from './threads';
import type { TicketReports } from './ticket-reports';
import { summaryOf, ticketColumns } from './ticket-row';
import { wordsOf } from './ticket-search';
import { closed, inboxRankOf, oneLine, opened } from './ticket-state';

export const NEW_TICKETS: RateLimit = { of: 'new tickets', max: 60, windowMinutes: 10 };
const MESSAGES: RateLimit = { of: 'messages', max: 300, windowMinutes: 10 };
const MAX_MESSAGES = 1000;

const positionSchema = z.tuple([z.iso.datetime(), z.string()]);

type NewTicket = ParsedRequestOf<typeof createTicket>['body'];
type NewMessage = ParsedRequestOf<typeof sendTicketMessage>['body'];

/** Support as its users see it. */
export class Tickets {
  constructor(
    private readonly platform: Platform,
    private readonly threads: Threads,
    private readonly reports: TicketReports,
    private readonly media: Media,
  ) {}

  async create(userId: string, { report, ...fields }: NewTicket): Promise<Ticket> {
    const { subject, body, screenshotKey } = fields;
    await this.platform.spendRate(NEW_TICKETS, userId);
    if (screenshotKey) await this.media.requireOwned(userId, screenshotKey, 'screenshotKey');
    const captured = report && (await this.reports.capture(userId, report));
    const state = opened(body, new Date());
    const [row] = await this.platform.db
      .insert(tickets)
      .values({
        ...fields,
        ...state,
        ...captured?.columns,
        userId,
        subject: oneLine(subject),
        createdAt: state.lastAt,
        inboxRank: inboxRankOf(state),
        words: wordsOf([subject, body, captured?.searchText].join('\n')),
      })
      .returning(ticketColumns);
    return this.threads.present(found(row, 'ticket'), 'user');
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
    const [counts] = await this.platform.db
      .select({
        active: sql<number>`count(*) FILTER (WHERE ${tickets.status} <> 'closed')`,
        unread: sql<number>`count(*) FILTER (WHERE ${tickets.replies} > ${tickets.repliesRead})`,
      })
      .from(tickets)
      .where(eq(tickets.userId, userId));
    return found(counts, 'count');
  }

  async get(reader: User, id: string): Promise<Ticket> {
    const row = await this.threads.find(id, reader.role === 'agent' ? undefined : reader.id);
    return this.threads.present(row, 'user');
  }

  async write(userId: string, id: string, message: NewMessage): Promise<Ticket> {
    await this.platform.spendRate(MESSAGES, userId);
    const row = await this.threads.lock(id, userId);
    if ((await this.platform.db.$count(ticketMessages, visibleToUser(id))) >= MAX_MESSAGES) {
      throw new Refusal('conflict', 'This ticket is full. Please start a new one.');
    }
    const revised = await this.threads.append(row, { ...message, from: 'user' });
    return this.threads.present(revised, 'user');
  }

  /** The app says how many replies it showed, so one that arrives meanwhile stays unread. */
  async markRead(userId: string, id: string, shown: number): Promise<TicketSummary> {
    const row = await this.threads.lock(id, userId);
    const repliesRead = Math.max(row.repliesRead, Math.min(shown, row.replies));
    return summaryOf(await this.threads.update(row, { repliesRead }));
  }

  async close(userId: string, id: string): Promise<Ticket> {
    const row = await this.threads.lock(id, userId);
    const ended = row.status === 'closed' ? row : await this.threads.revise(row, closed('user'));
    return this.threads.present(ended, 'user');
  }
}
