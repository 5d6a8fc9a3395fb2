import { format, formatDistanceStrict, parseISO } from 'date-fns';

export const day = (moment: string): string => format(parseISO(moment), 'd MMM yyyy');
export const dayAndTime = (moment: string): string => format(parseISO(moment), 'd MMM yyyy, HH:mm');

/** "3 hours" */
export const lengthOfTime = (seconds: number): string =>
  seconds < 60 ? '< 1 min' : formatDistanceStrict(0, seconds * 1000);

export const since = (moment: string): string =>
  lengthOfTime((Date.now() - parseISO(moment).getTime()) / 1000);

const USD = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
export const dollars = (amount: number | null): string =>
  amount === null ? '—' : USD.format(amount);
