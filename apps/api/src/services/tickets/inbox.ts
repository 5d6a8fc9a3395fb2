import { UNASSIGNED, type Agent, type InboxRow, type listInbox } from '@tcscan/contracts/console';
import type { Page, ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type { TicketStatus } from '@tcscan/contracts/tickets';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, toPage } from '../../db/paging';
import { tickets, users } from '../../db/schema';
import { summaryOf, ticketColumns, waitOf } from './ticket-row';
import { matching } from './ticket-search';

type InboxQuery = ParsedRequestOf<typeof listInbox>['query'];

const positionSchema = z.tuple([z.int(), z.int32()]);

export const isAgent = and(eq(users.role, 'agent'), isNull(users.deletedAt));

function assignedTo(assignee?: string): SQL | undefined {
  if (!assignee) return undefined;
  return assignee === UNASSIGNED ? isNull(tickets.assigneeId) : eq(tickets.assigneeId, assignee);
}

/** The agents' queue. */
export class Inbox {
  constructor(private readonly db: Database) {}

  async list({ status, assignee, q, cursor, limit }: InboxQuery): Promise<Page<InboxRow>> {
    const [rank, number] = cursor ? decodeCursor(cursor, positionSchema) : [];
    const rows = await this.db
      .select(ticketColumns)
      .from(tickets)
      .where(
        and(
          status && eq(tickets.status, status),
          assignedTo(assignee),
          q ? matching(q) : undefined,
          sql`(${tickets.inboxRank}, ${tickets.number}) > (${rank}, ${number})`.if(cursor),
        ),
      )
      .orderBy(tickets.inboxRank, tickets.number)
      .limit(limit + 1);
    const page = toPage(rows, limit, (last) => encodeCursor([last.inboxRank, last.number]));
    const ids = page.items.flatMap(({ userId, assigneeId }) => [userId, assigneeId ?? userId]);
    const people = new Map((await this.people(isAnyOf(users.id, ids))).map((p) => [p.id, p]));
    return {
      ...page,
      items: page.items.map((row) => ({
        ...summaryOf(row),
        waitingSince: waitOf(row),
        reportKind: row.report?.kind ?? null,
        userEmail: people.get(row.userId)?.email ?? '',
        assignee: people.get(row.assigneeId ?? '') ?? null,
      })),
    };
  }

  async count(assignee?: string): Promise<Record<TicketStatus, number>> {
    const rows = await this.db
      .select({ status: tickets.status, total: count() })
      .from(tickets)
      .where(assignedTo(assignee))
      .groupBy(tickets.status);
    const counts = { open: 0, answered: 0, closed: 0 };
    for (const { status, total } of rows) counts[status] = total;
    return counts;
  }

  async agents(): Promise<Page<Agent>> {
    return { items: await this.people(isAgent), nextCursor: null };
  }

  people(condition: SQL | undefined): Promise<Agent[]> {
    return this.db
      .select({ id: users.id, email: users.email })
      .from(users)
      .where(condition)
      .orderBy(users.email);
  }
}
