import { addDays, isValid, lightFormat, parse } from 'date-fns';
import { BadRow } from '../report';

export type DayOrder = 'day-first' | 'month-first';

const DAY_MS = 86_400_000;
const TIME_OF_DAY = /(?:T|,?\s+)\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d\d|\d{4})$/;
const WITH_MONTH_NAME = ['d MMMM yy', 'MMMM d yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

const withoutTime = (text: string): string => text.replace(TIME_OF_DAY, '');

/** Whether a date like 3/4/2025 needs its file's other dates to be understood. */
export function lacksOrder(text: string): boolean {
  const [, first, separator, second = ''] = YEAR_LAST.exec(withoutTime(text)) ?? [];
  return !!first && separator !== '.' && +first !== +second && !orderShownBy(text);
}

export function orderShownBy(text: string): DayOrder | undefined {
  const [, first = '', , second = ''] = YEAR_LAST.exec(withoutTime(text)) ?? [];
  return +first > 12 ? 'day-first' : +second > 12 ? 'month-first' : undefined;
}

function candidatesFor(text: string, order?: DayOrder): Date[] {
  const read = (spelled: string, pattern: string): Date => parse(spelled, pattern, new Date());
  if (/^\d{5}(\.\d+)?$/.test(text)) return [addDays(SPREADSHEET_EPOCH, parseInt(text))];

  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return [read(yearFirst.slice(1).filter(Boolean).join(' '), 'yyyy M d')];

  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return WITH_MONTH_NAME.map((form) => read(text.replace(/[-,. ]+/g, ' '), form));
  if (lacksOrder(text) && !order)
    throw new BadRow(`"${text}" could be day/month or month/day. Write it as YYYY-MM-DD.`);
  const monthFirst = (orderShownBy(text) ?? (lacksOrder(text) && order)) === 'month-first';
  const pattern = `${monthFirst ? 'M d' : 'd M'} ${'y'.repeat(year.length)}`;
  return [read(`${first} ${second} ${year}`, pattern)];
}

let last = { text: '', order: undefined as DayOrder | undefined, day: '' };

/** A day as YYYY-MM-DD, from the ways that people and spreadsheets write one. */
export function parseDay(text: string, order?: DayOrder): string {
  // Rows mostly repeat their neighbour's date, and parsing is a row's largest cost.
  if (last.day && last.text === text && last.order === order) return last.day;
  const date = candidatesFor(withoutTime(text), order).find(isValid);
  if (!date || date.getFullYear() < 1900) throw new BadRow(`"${text}" is not a date.`);
  last = { text, order, day: lightFormat(date, 'yyyy-MM-dd') };
  return last.day;
}

/** A mistyped year would outrank every real price until it came. Tomorrow is today somewhere. */
export function notInFuture(day: string): string {
  if (Date.parse(day) > Date.now() + DAY_MS) throw new BadRow(`${day} is in the future.`);
  return day;
}
