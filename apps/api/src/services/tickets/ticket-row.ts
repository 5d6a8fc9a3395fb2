import type { TicketSummary } from '@tcscan/contracts/tickets';
import { getTableColumns } from 'drizzle-orm';
import { tickets } from '../../db/schema';

const { words, ...withoutWords } = getTableColumns(tickets);
export const ticketColumns = withoutWords;

export type TicketRow = Omit<typeof tickets.$inferSelect, 'words'>;

export const referenceOf = ({ number }: Pick<TicketRow, 'number'>): string => `#${number}`;

export function summaryOf(row: TicketRow): TicketSummary {
  return {
    id: row.id,
    userId: row.userId,
    clientId: row.clientId,
    reference: referenceOf(row),
    subject: row.subject,
    body: row.body,
    screenshotKey: row.screenshotKey,
    status: row.status,
    lastMessage: { from: row.lastFrom, text: row.lastText, at: row.lastAt.toISOString() },
    unread: row.replies > row.repliesRead,
    createdAt: row.createdAt.toISOString(),
  };
}

export const waitOf = (row: TicketRow): string | null =>
  row.status === 'open' ? row.waitingSince.toISOString() : null;
