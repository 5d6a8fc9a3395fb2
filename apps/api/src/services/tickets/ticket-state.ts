import type { Priority } from '@tcscan/contracts/console';
import type { Side } from '@tcscan/contracts/tickets';
import type { TicketRow } from './ticket-row';

// The state rules. Each function returns the columns that an event changes.

const PREVIEW_LENGTH = 160;
/** Above every time in milliseconds, and still exact as a number. */
const LAST_RANK = 2 ** 52;
/** Open tickets rank below it, and all others above. */
export const END_OF_OPEN_RANKS = LAST_RANK / 2;
/** Also above every such time, so that no wait outweighs a priority. */
const PRIORITY_STEP = 2 ** 44;
const PRIORITY_STEPS: Record<Priority, number> = { urgent: -2, high: -1, normal: 0, low: 1 };

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function previewOf(text: string): string {
  const line = oneLine(text);
  const firstLeftOut = new Intl.Segmenter().segment(line).containing(PREVIEW_LENGTH);
  return line.slice(0, firstLeftOut?.index) || '(Picture)';
}

function lastMessage(from: Side, text: string, at: Date) {
  return {
    lastFrom: from,
    lastText: previewOf(text),
    lastAt: at,
    closedBy: null,
    snoozedUntil: null,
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
    correctionUntold: false,
    firstReplyAt: row.firstReplyAt ?? at,
  };
}

export const closed = (by: Side): Partial<TicketRow> => ({
  status: 'closed',
  closedBy: by,
  snoozedUntil: null,
});

export const reopened = ({ lastFrom }: TicketRow): Partial<TicketRow> => ({
  status: lastFrom === 'user' ? 'open' : 'answered',
  closedBy: null,
});

type Ranked = Pick<TicketRow, 'status' | 'priority' | 'waitingSince' | 'lastAt'>;

/** One ascending number orders the inbox: open by priority and longest wait, then the rest by latest. */
export function inboxRankOf({ status, priority, waitingSince, lastAt }: Ranked): number {
  return status === 'open'
    ? PRIORITY_STEPS[priority] * PRIORITY_STEP + waitingSince.getTime()
    : LAST_RANK - lastAt.getTime();
}
