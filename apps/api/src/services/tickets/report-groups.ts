import type { Agent } from '@tcscan/contracts/console';
import {
  MAX_GROUPED_REPORTS,
  type answerReports,
  type OpenReport,
  type ReportedCard,
} from '@tcscan/contracts/console-cards';
import type { ParsedRequestOf, ReplyOf } from '@tcscan/contracts/endpoint';
import { and, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { scans, tickets, users } from '../../db/schema';
import type { CardReader } from '../catalog/card-reader';
import type { AgentTickets } from './agent-tickets';
import type { TicketReports } from './ticket-reports';
import { referenceOf, ticketColumns } from './ticket-row';

type GroupAnswer = ParsedRequestOf<typeof answerReports>['body'];

const MAX_CARDS_LISTED = 100;
const isOpen = eq(tickets.status, 'open');
const latestFromUser = sql<string>`coalesce((
  SELECT text FROM ticket_messages WHERE ticket_id = tickets.id AND "from" = 'user'
  ORDER BY revision DESC LIMIT 1), tickets.body)`;

/** Reports, by the card that they are about. */
export class ReportGroups {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly reports: TicketReports,
    private readonly agentTickets: AgentTickets,
  ) {}

  async mostReported(among: SQL = isOpen, limit = MAX_CARDS_LISTED): Promise<ReportedCard[]> {
    const rows = await this.db
      .select({
        cardId: sql<string>`${tickets.cardId}`,
        total: count(),
        wrongCard: sql<number>`count(*) FILTER (WHERE ${tickets.report}->>'kind' = 'wrong-card')`,
      })
      .from(tickets)
      .where(and(among, isNotNull(tickets.cardId)))
      .groupBy(tickets.cardId)
      .orderBy(desc(count()), tickets.cardId)
      .limit(limit);
    const reported = await this.cards.byIds(rows.map(({ cardId }) => cardId));
    return rows.flatMap(({ cardId, total, wrongCard }) => {
      const card = reported.get(cardId)?.card;
      return card ? [{ card, wrongCard, wrongPrice: total - wrongCard }] : [];
    });
  }

  async openAbout(cardId: string): Promise<OpenReport[]> {
    const rows = await this.db
      .select({ ...ticketColumns, userEmail: users.email, text: latestFromUser })
      .from(tickets)
      .innerJoin(users, eq(users.id, tickets.userId))
      .where(and(eq(tickets.cardId, cardId), isOpen))
      .orderBy(tickets.waitingSince)
      .limit(MAX_GROUPED_REPORTS);
    return rows.flatMap(({ report, ...row }) =>
      report
        ? {
            ...row,
            ...this.reports.photoAndPrice(report),
            reference: referenceOf(row),
            kind: report.kind,
            waitingSince: row.waitingSince.toISOString(),
          }
        : [],
    );
  }

  async answer(
    agent: Agent,
    cardId: string,
    answer: GroupAnswer,
  ): Promise<ReplyOf<typeof answerReports>> {
    const { text, close, correctTo } = answer;
    const { card } = await this.cards.require(cardId);
    const seen = new Map(answer.tickets.map(({ id, revision }) => [id, revision]));
    const chosen = and(isAnyOf(tickets.id, [...seen.keys()]), eq(tickets.cardId, card.id));
    const correctable = correctTo ? await this.lockScans(chosen) : new Set();
    const rows = await this.db
      .select(ticketColumns)
      .from(tickets)
      .where(chosen)
      .orderBy(tickets.number)
      .for('no key update');

    const unchanged = rows.filter(({ id, revision }) => revision === seen.get(id));
    for (const { id, report } of unchanged) {
      if (correctTo && correctable.has(id) && report?.kind === 'wrong-card') {
        await this.agentTickets.correctScan(agent, id, correctTo);
      }
      await this.agentTickets.answer(agent, id, {
        text,
        close,
        internal: false,
        attachmentKeys: [],
      });
    }
    return {
      answered: unchanged.map(referenceOf),
      skipped: rows.filter((row) => !unchanged.includes(row)).map(referenceOf),
    };
  }

  /** Scans are locked before tickets, as everywhere. Resolves to the tickets that still have one. */
  private async lockScans(chosen: SQL | undefined): Promise<Set<string>> {
    const rows = await this.db
      .select({ id: tickets.id })
      .from(tickets)
      .innerJoin(scans, eq(scans.id, tickets.scanId))
      .where(and(chosen, sql`${scans.deletedAt} IS NULL`))
      .orderBy(scans.id)
      .for('no key update', { of: scans });
    return new Set(rows.map(({ id }) => id));
  }
}
