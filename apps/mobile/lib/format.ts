import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { parseISO } from 'date-fns/parseISO';

type Moment = string | number | Date;

// parseISO reads a bare day as local midnight, so it is the same day in every time zone.
const dateOf = (moment: Moment): Date =>
  typeof moment === 'string' ? parseISO(moment) : new Date(moment);

/** "3 Feb 2026" */
export const formatDate = (moment: Moment): string => format(dateOf(moment), 'd MMM yyyy');

/** "3 Feb 2026, 14:05" */
export const formatDateTime = (moment: Moment): string =>
  format(dateOf(moment), 'd MMM yyyy, HH:mm');

/** "5 minutes ago" */
export function formatAgo(moment: Moment): string {
  const date = dateOf(moment);
  return Date.now() - date.getTime() < 60_000
    ? 'just now'
    : formatDistanceToNowStrict(date, { addSuffix: true });
}

/** "1 card", "1,200 cards" */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
