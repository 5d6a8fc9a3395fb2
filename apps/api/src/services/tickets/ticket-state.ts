import type { Side } from '@tcscan/contracts/tickets';
import type { TicketRow } from './ticket-row';

// The state rules. Each function returns the columns that an event changes.

const PREVIEW_LENGTH = 160;
/** Above every time in milliseconds, and still exact as a number. */
const LAST_RANK = 2 ** 52;

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function lastMessage(from: Side, text: string, at: Date) {
  return {
    lastFrom: from,
    lastText: oneLine(text).slice(0, PREVIEW_LENGTH).toWellFormed(),
    lastAt: at,
    closedBy: null,
  };
}

export function opened(text: string, at: Date) {
  return { ...lastMessage('user', text, at), status: 'open' as const, waitingSince: at };
}

export function written(row: TicketRow, from: Side, text: string, at: Date): Partial<TicketRow> {
  if (from === 'user') {
    // Adding to an unanswered question must not send it to the back of the queue.
    return { ...opened(text, at), waitingSince: row.status === 'open' ? row.waitingSince : at };
  }
  return {
    ...lastMessage(from, text, at),
    status: 'answered',
    replies: row.replies + 1,
    firstReplyAt: row.firstReplyAt ?? at,
  };
}

export const closed = (by: Side): Partial<TicketRow> => ({ status: 'closed', closedBy: by });

export const reopened = ({ lastFrom }: TicketRow): Partial<TicketRow> => ({
  status: lastFrom === 'user' ? 'open' : 'answered',
  closedBy: null,
});

/** One ascending number orders the whole inbox: open by longest wait, then the rest by latest. */
export function inboxRankOf(row: Pick<TicketRow, 'status' | 'waitingSince' | 'lastAt'>): number {
  return row.status === 'open' ? row.waitingSince.getTime() : LAST_RANK - row.lastAt.getTime();
}
