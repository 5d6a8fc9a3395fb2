import type { TicketSummary } from '@tcscan/contracts/tickets';
import { getTableColumns } from 'drizzle-orm';
import { tickets } from '../../db/schema';
import { Refusal } from '../../errors';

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

/** The id of the ticket's user, for what cannot be done without an account. */
export function requireAccount(row: TicketRow): string {
  if (row.userId) return row.userId;
  throw new Refusal('conflict', 'This ticket is unverified and belongs to no account.');
}
