import { MAX_AMOUNT, toCents, type Cents } from '@tcscan/contracts/money';
import { BadRow } from '../report';
import { restoreCollectorNumber } from './collector-numbers';
import { parseDay, type DayOrder } from './dates';
import { parseNumber } from './numbers';

const MAX_TEXT = 300;
const MAX_LINK = 2000;
const NOTHING = /^(#?n\/?a|null|nil|none|nan|[-–—]*)$/i;
// Nearly every cell of a feed is one of these, and a day has millions.
const PLAIN_ID = /^\d{1,9}$/;
const PLAIN_AMOUNT = /^\d{1,6}\.\d\d?$/;
const DOLLARS = /^(?:US)?\$\s*|\s*\$$|^USD\s*|\s*USD$/i;

const keys = new Map<string, string>();

/** Column names match whatever their case, spacing and punctuation. "Card #" is "Card Number". */
export const columnKeyOf = (name: string): string =>
  name
    .toLowerCase()
    .replace(/#\s*$/, 'number')
    .replace(/[^a-z0-9]/g, '');

function knownKey(column: string): string {
  if (!keys.has(column)) keys.set(column, columnKeyOf(column));
  return keys.get(column) as string;
}

/** How one file writes its values. */
export interface Dialect {
  decimalPoint: boolean;
  dayOrder?: DayOrder;
}

/** A CSV row or a JSON record. Readers throw `BadRow`, naming the column. */
export class Row {
  constructor(
    readonly place: string,
    private readonly cellAt: (columnKey: string) => string | undefined,
    private readonly dialect: Dialect,
    /** The whole amount, where an unquoted comma seems to have split it between this cell and the next. */
    private readonly splitAmountAt?: (columnKey: string) => string | undefined,
  ) {}

  has(column: string): boolean {
    return this.cellAt(knownKey(column)) !== undefined;
  }

  raw(column: string): string {
    return this.cellAt(knownKey(column))?.trim() ?? '';
  }

  text(column: string, limit = MAX_TEXT): string {
    const text = this.raw(column);
    if (text.length > limit) throw new BadRow(`${column} is longer than ${limit} characters.`);
    if (/^[ -~]*$/.test(text)) return text.replace(/ {2,}/g, ' ');
    if (text.includes('\ufffd') || !text.isWellFormed())
      throw new BadRow(`${column} is not UTF-8 text. Save the file as "CSV UTF-8".`);
    return text
      .normalize()
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[\p{Cc}\s]+/gu, ' ')
      .trim();
  }

  required(column: string): string {
    return this.present(column, this.text(column) || null);
  }

  present<Value>(column: string, value: Value | null): Value {
    if (value === null) throw new BadRow(`${column} is empty.`);
    return value;
  }

  /** A path or URL, whose spaces and spelling matter. */
  link(column: string): string {
    this.text(column, MAX_LINK);
    return this.raw(column);
  }

  /** Null for an empty cell, or one that says so. */
  parsed<Value>(column: string, parse: (text: string) => Value): Value | null {
    if (this.raw(column) === '') return null;
    const text = this.text(column).normalize('NFKC');
    if (NOTHING.test(text)) return null;
    try {
      return parse(text);
    } catch (error) {
      throw error instanceof BadRow ? new BadRow(`${column}: ${error.message}`) : error;
    }
  }

  number(column: string): number | null {
    return this.parsed(column, (text) => parseNumber(text, this.dialect.decimalPoint));
  }

  /** Rates often have three decimals and never group their thousands, so any mark is the decimal. */
  rate(column: string): number | null {
    const decimal = (text: string): string => (text.includes('.') ? text : text.replace(',', '.'));
    return this.parsed(column, (text) => parseNumber(decimal(text), true)) || null;
  }

  /** Only for ordering two versions of a record. Null once a spreadsheet has respelled it. */
  timestamp(column: string): string | null {
    return (
      /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d/.exec(this.raw(column))?.[0].replace(' ', 'T') ?? null
    );
  }

  id(column: string): number | null {
    const raw = this.raw(column);
    if (PLAIN_ID.test(raw)) return Number(raw);
    return this.parsed(column, (text) => {
      const digits = text.replace(/[.,]0{1,2}$/, '').replace(/[,. '’](?=\d{3}(?!\d))/g, '');
      if (!/^\d{1,9}$/.test(digits)) throw new BadRow(`"${text}" is not a whole number.`);
      return Number(digits);
    });
  }

  requiredId(column: string): number {
    return this.present(column, this.id(column));
  }

  /** Sources write 0 where they know no price, so 0 is null too. */
  dollars(column: string): Cents | null {
    const raw = this.raw(column);
    if (PLAIN_AMOUNT.test(raw)) return Math.round(Number(raw) * 100) || null;
    const cents = this.parsed(column, (text) => {
      const whole = this.splitAmountAt?.(knownKey(column));
      if (whole)
        throw new BadRow(
          `"${whole}" looks like one amount split at its comma. Put quotes around it, or leave the comma out.`,
        );
      if (/\p{Sc}/u.test(text.replace('$', '')))
        throw new BadRow(`"${text}" is not in US dollars.`);
      const amount = parseNumber(text.replace(DOLLARS, ''), this.dialect.decimalPoint);
      if (amount > MAX_AMOUNT) throw new BadRow(`${text} is more than ${MAX_AMOUNT} dollars.`);
      return toCents(amount);
    });
    return cents || null;
  }

  day(column: string): string | null {
    return this.parsed(column, (text) => parseDay(text, this.dialect.dayOrder));
  }

  collectorNumber(column: string): string {
    return restoreCollectorNumber(this.text(column));
  }
}
