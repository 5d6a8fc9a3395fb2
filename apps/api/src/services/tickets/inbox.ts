import {
  UNASSIGNED,
  type Agent,
  type InboxRow,
  type listInbox,
  type QueueFilters,
} from '@tcscan/contracts/console';
import type { Page, ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type { TicketStatus } from '@tcscan/contracts/tickets';
import { and, count, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, toPage } from '../../db/paging';
import { tickets, users } from '../../db/schema';
import { summaryOf, ticketColumns, type TicketRow } from './ticket-row';
import { matching } from './ticket-search';
import { END_OF_OPEN_RANKS } from './ticket-state';

type InboxQuery = ParsedRequestOf<typeof listInbox>['query'];

const MAX_TAGS_LISTED = 500;
const positionSchema = z.tuple([z.int(), z.int32()]);

export const isAgent = and(eq(users.role, 'agent'), isNull(users.deletedAt));

// Only an open ticket can be snoozed, and a snooze ends by the clock alone.
const isSnoozed = sql`${tickets.snoozedUntil} > now()`;
const isAwake = sql`(${tickets.snoozedUntil} IS NULL OR ${tickets.snoozedUntil} <= now())`;
/** Spelt as the index of tags has it. */
const isTagged = sql`${tickets.tags} <> '{}'`;

/** The rank follows from the status. Saying so keeps a search from reading every open ticket first. */
function inStatus(status: TicketStatus): SQL | undefined {
  const side = status === 'open' ? lt : gt;
  return and(eq(tickets.status, status), side(tickets.inboxRank, END_OF_OPEN_RANKS));
}

function filteredBy({ assignee, tag, snoozed }: QueueFilters): SQL | undefined {
  return and(
    isNull(tickets.assigneeId).if(assignee === UNASSIGNED),
    eq(tickets.assigneeId, assignee ?? '').if(assignee && assignee !== UNASSIGNED),
    sql`${isTagged} AND ${tickets.tags} @> ARRAY[${tag}::text]`.if(tag),
    and(eq(tickets.status, 'open'), isSnoozed)?.if(snoozed),
  );
}

/** The agents' queue. */
export class Inbox {
  constructor(private readonly db: Database) {}

  async list({
    status,
    userId,
    q,
    cursor,
    limit,
    ...filters
  }: InboxQuery): Promise<Page<InboxRow>> {
    const [rank, number] = cursor ? decodeCursor(cursor, positionSchema) : [];
    const rows = await this.db
      .select(ticketColumns)
      .from(tickets)
      .where(
        and(
          status && inStatus(status),
          isAwake.if(status === 'open' && !filters.snoozed && !q),
          userId ? eq(tickets.userId, userId) : undefined,
          filteredBy(filters),
          q ? await matching(this.db, q) : undefined,
          sql`(${tickets.inboxRank}, ${tickets.number}) > (${rank}, ${number})`.if(cursor),
        ),
      )
      .orderBy(tickets.inboxRank, tickets.number)
      .limit(limit + 1);
    const page = toPage(rows, limit, (last) => encodeCursor([last.inboxRank, last.number]));
    return { ...page, items: await this.present(page.items) };
  }

  async present(rows: TicketRow[]): Promise<InboxRow[]> {
    const ids = rows.flatMap(({ userId, assigneeId }) => [userId ?? [], assigneeId ?? []].flat());
    const people = new Map((await this.people(isAnyOf(users.id, ids))).map((p) => [p.id, p]));
    const openReports = await this.openReports(rows.flatMap(({ cardId }) => cardId ?? []));
    const now = new Date();
    return rows.map((row) => ({
      ...summaryOf(row),
      waitingSince: row.status === 'open' ? row.waitingSince.toISOString() : null,
      snoozedUntil:
        row.snoozedUntil && row.snoozedUntil > now ? row.snoozedUntil.toISOString() : null,
      priority: row.priority,
      tags: row.tags,
      reportKind: row.report?.kind ?? null,
      openReports: openReports.get(row.cardId) ?? 0,
      userEmail: row.guestEmail ?? people.get(row.userId ?? '')?.email ?? '',
      unverified: row.userId === null,
      assignee: people.get(row.assigneeId ?? '') ?? null,
    }));
  }

  async count(filters: QueueFilters): Promise<Record<TicketStatus, number>> {
    const rows = await this.db
      .select({ status: tickets.status, total: count() })
      .from(tickets)
      .where(and(filteredBy(filters), isAwake.if(!filters.snoozed)))
      .groupBy(tickets.status);
    const counts = { open: 0, answered: 0, closed: 0 };
    for (const { status, total } of rows) counts[status] = total;
    return counts;
  }

  async tags(): Promise<Page<string>> {
    const rows = await this.db.rows<{ tag: string }>(sql`
      SELECT DISTINCT unnest(tags) AS tag FROM tickets WHERE ${isTagged}
      ORDER BY tag LIMIT ${MAX_TAGS_LISTED}`);
    return { items: rows.map(({ tag }) => tag), nextCursor: null };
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

  private async openReports(cardIds: string[]): Promise<Map<string | null, number>> {
    if (cardIds.length === 0) return new Map();
    const rows = await this.db
      .select({ cardId: tickets.cardId, total: count() })
      .from(tickets)
      .where(and(isAnyOf(tickets.cardId, cardIds), eq(tickets.status, 'open')))
      .groupBy(tickets.cardId);
    return new Map(rows.map(({ cardId, total }) => [cardId, total]));
  }
}
