import { MAX_BINDER_NAME } from '@tcscan/contracts/binders';
import { MAX_QUANTITY } from '@tcscan/contracts/collection';
import type { Copy } from '@tcscan/contracts/copy';
import type { Game } from '@tcscan/contracts/games';
import { fromCents, toCents } from '@tcscan/contracts/money';
import { amountInputSchema, type TypedAmount } from '@tcscan/contracts/typed-amount';
import { factsOfVariant } from '@tcscan/contracts/variant-names';
import { textKeyOf } from '../../catalog/keys';
import { parseNumber } from '../../import/reading/numbers';
import type { Row } from '../../import/reading/row';
import { gameNamed, parseLanguage } from '../../import/reading/vocabulary';
import { BadRow } from '../../import/report';
import { fromSafeCell } from '../spreadsheet-text';
import type { Columns, Field } from './columns';
import {
  isCondition,
  isYes,
  namesCompany,
  readCondition,
  readSlab,
  readVariant,
} from './copy-words';

/** What a row says of its card. Text that it lacks is empty. */
export interface NamedCard {
  cardId: string;
  productId: number | null;
  game: Game | undefined;
  name: string;
  /** Codes and names alike, since apps put either under "Set" and "Edition". */
  sets: string[];
  number: string;
  artNote: string;
  rarity: string;
  variant: string;
  language: string | null;
}

export interface ImportRow extends NamedCard, Pick<Copy, 'condition' | 'slab'> {
  line: number;
  quantity: number;
  purchasePrice: TypedAmount | null;
  binder: string | null;
  addedAt: Date | null;
  warning?: string;
}

export interface FileContext {
  columns: Columns;
  decimalPoint: boolean;
  /** Of amounts that name none. */
  currency: string;
  perDollar: Record<string, number>;
}

const NO_SUCH_COLUMN = 'no such column';
const SIGNS = new Map(
  Object.entries({
    $: 'USD',
    US$: 'USD',
    '€': 'EUR',
    '£': 'GBP',
    '¥': 'JPY',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    R$: 'BRL',
  }),
);
const CURRENCY_MARK = /[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b/u;
const EDITION_OF_SET = /\s*\((unlimited|1st edition)\)$/i;

export const lineOf = (place: string): number => Number(place.replace(/\D/g, ''));

/** Reads one row by what its columns mean. Throws `BadRow`. */
class RowReader {
  constructor(
    private readonly row: Row,
    private readonly file: FileContext,
  ) {}

  /** Two entries where a row counts its regular and its foil copies apart. */
  entries(): ImportRow[] {
    if (isYes(this.text('wanted')))
      throw new BadRow('It is on a watchlist, not in the collection.');
    if (isYes(this.text('proxy'))) throw new BadRow('It is marked as a proxy.');
    const { variant, ...state } = this.state();
    const entry = {
      ...this.card(variant),
      ...state,
      ...this.purchase(),
      line: lineOf(this.row.place),
      binder: this.binder(),
      addedAt: this.addedAt(),
    };
    const foils = this.count('foilQuantity') ?? 0;
    const counted = this.count('quantity') ?? (foils ? 0 : 1);
    const regular = this.column('quantity').startsWith('Total') ? counted - foils : counted;
    const entries = [
      { ...entry, quantity: regular },
      { ...entry, quantity: foils, variant: 'Foil' },
    ].filter(({ quantity }) => quantity > 0);
    if (entries.length === 0) throw new BadRow('Its quantity is 0.');
    return entries;
  }

  private card(variantInCondition: string): NamedCard {
    const [setCode, setName, edition] = [
      this.text('setCode'),
      this.text('setName'),
      this.text('edition'),
    ];
    const editionIsSet =
      !this.has('setName') && !(setCode && /^(1st|first|(un)?limited)( ed\S*)?$/i.test(edition));
    const stated = [
      readVariant(this.text('firstEdition'), '1st Edition'),
      editionIsSet ? '' : readVariant(edition, ''),
      this.text('cardId') ? this.text('variant') : readVariant(this.text('variant'), 'Foil'),
      readVariant(this.text('reverse'), 'Reverse Holofoil') ||
        readVariant(this.text('foil'), 'Foil'),
      variantInCondition,
    ];
    const variant = [...new Set(stated)].filter(Boolean).join(' ');
    const editionOfSet = factsOfVariant(variant).edition ? '' : EDITION_OF_SET.exec(setName)?.[1];
    const [, name = '', numberInName = ''] = /^(.*?)(?: #(\S+))?$/.exec(this.text('name')) ?? [];
    return {
      cardId: this.text('cardId'),
      productId: Number(/^(\d{1,9})([.,]0+)?$/.exec(this.text('productId'))?.[1]) || null,
      game: gameNamed(this.text('game')),
      name,
      sets: [setName.replace(EDITION_OF_SET, ''), editionIsSet ? edition : '', setCode].filter(
        Boolean,
      ),
      number: this.row.collectorNumber(this.column('number')) || numberInName,
      artNote: this.text('artNote'),
      rarity: this.text('rarity'),
      variant: [editionOfSet, variant].filter(Boolean).join(' '),
      language: this.row.parsed(this.column('language'), parseLanguage),
    };
  }

  /** Apps put grades under "Condition", and conditions under "Grade". */
  private state(): Pick<ImportRow, 'condition' | 'slab' | 'variant'> {
    let [condition, grade] = [this.text('condition'), this.text('grade')];
    if (namesCompany(condition) && !/\d/.test(grade)) grade = condition;
    else if (isCondition(grade)) [condition, grade] = [condition || grade, ''];
    const slab = readSlab(this.text('company'), grade, this.text('cert'));
    return slab ? { slab, condition: 'NM', variant: '' } : { slab, ...readCondition(condition) };
  }

  private count(field: Field): number | null {
    const count = this.row.parsed(this.column(field), (text) =>
      parseNumber(text.replace(/^x|x$/i, ''), this.file.decimalPoint),
    );
    if (count === null || (Number.isInteger(count) && count <= MAX_QUANTITY)) return count;
    throw new BadRow(`${this.column(field)} must be a whole number up to ${MAX_QUANTITY}.`);
  }

  private purchase(): Pick<ImportRow, 'purchasePrice' | 'warning'> {
    const costIsMoney = !this.has('purchasePrice') && /\p{Sc}|\d[.,]\d/u.test(this.text('cost'));
    const field = costIsMoney ? 'cost' : 'purchasePrice';
    const amount = this.row.parsed(this.column(field), (text) =>
      parseNumber(text.replace(CURRENCY_MARK, '').trim(), this.file.decimalPoint),
    );
    const ownRate = this.row.rate(this.column('rate'));
    // Other apps write 0 where they know no price. Our export writes a rate beside every price.
    if (amount === null || (amount === 0 && !ownRate)) return { purchasePrice: null };

    const mark = this.text('currency') || (CURRENCY_MARK.exec(this.text(field))?.[0] ?? '');
    const currency =
      SIGNS.get(mark) ?? (textKeyOf(mark).toUpperCase() || mark || this.file.currency);
    const perDollar = ownRate ?? this.file.perDollar[currency];
    if (!perDollar) {
      const warning = `Added without its purchase price, as there is no exchange rate for ${currency}.`;
      return { purchasePrice: null, warning };
    }
    const paid = amountInputSchema.safeParse({
      amount: fromCents(toCents(amount)),
      currency,
      perDollar,
    });
    if (!paid.success) throw new BadRow(`${this.column(field)}: ${paid.error.issues[0]?.message}`);
    return { purchasePrice: paid.data };
  }

  /** As it was typed, inner spaces included. */
  private binder(): string | null {
    if (!this.text('binder')) return null;
    const name = fromSafeCell(this.row.raw(this.column('binder'))).replaceAll('\0', '');
    return name.slice(0, MAX_BINDER_NAME).toWellFormed().trim() || null;
  }

  /** Nothing depends on it, so a date that cannot be read is passed over. */
  private addedAt(): Date | null {
    const text = this.text('addedAt');
    const date = new Date(/^(19|20)\d\d-\d\d-\d\d$/.test(text) ? `${text}T12:00Z` : text);
    return /^(19|20)\d\d-/.test(text) && date.getTime() <= Date.now() ? date : null;
  }

  private has(field: Field): boolean {
    return field in this.file.columns;
  }

  private column(field: Field): string {
    return this.file.columns[field] ?? NO_SUCH_COLUMN;
  }

  private text(field: Field): string {
    return this.has(field) ? fromSafeCell(this.row.text(this.column(field))) : '';
  }
}

export const readRow = (row: Row, file: FileContext): ImportRow[] =>
  new RowReader(row, file).entries();
