import { ANY_DIGIT } from '../reading/line';
import type { Printing } from '../types';
import { hasListEmblem, showsNumber } from './layouts';
import { rarityOf } from './rarity';

/** One way in which a printing's number may be printed, and the share of copies that show it. */
export interface Spelling {
  text: string;
  share: number;
}

/** A printing's number and set code, taken apart. */
export interface Imprint {
  /** Without padding or total; empty when the card shows none. */
  number: string;
  /** As the catalog has it. */
  padded: string;
  total: string | null;
  /** Codes that may stand beside the number. None for a number that holds its own, like OP01-001. */
  setCodes: string[];
}

/** Yu-Gi-Oh! codes name the language: with two letters since 2004, and one or none before. */
const LANGUAGE_IN_CODE = /^(\w+-)(EN|E(?=\d)|(?=\d))(\w+)$/i;
const OTHER_LANGUAGES = { long: ['DE', 'FR', 'IT', 'SP', 'PT'], short: ['G', 'F', 'I', 'S', 'P'] };
const OTHER_LANGUAGE_SHARE = 0.05;

const imprints = new WeakMap<Printing, Imprint>();

export function imprintOf(printing: Printing): Imprint {
  return imprints.getOrInsertComputed(printing, () => {
    const listed = hasListEmblem(printing) ? /^(\w+)-(.+)$/.exec(printing.number) : null;
    const own = listed?.[2] ?? (showsNumber(printing) ? printing.number : '');
    // Catalogs add a rarity after a space, and letters and stars for variants of one number.
    const [, whole = '', total = null] =
      /^#?(\S*?)(?:\s*\/\s*([a-z]{0,4}\d+))?(?:\s.*)?$/i.exec(own) ?? [];
    const padded = printing.game === 'magic' ? whole.replace(/(?<=\d)\D+$/, '') : whole;
    const promoOf =
      printing.game === 'magic' && /^P\w{3}$/i.test(printing.setCode)
        ? [printing.setCode.slice(1)]
        : [];
    const codes = listed ? [listed[1]] : [printing.setCode, printing.feedSetCode, ...promoOf];
    return {
      number: padded.replace(/^0+(?=\d)/, '').toUpperCase(),
      padded,
      total: total ?? /\/\s*([a-z]{0,4}\d+)$/i.exec(printing.productNumber ?? '')?.[1] ?? null,
      setCodes:
        /^[a-z]{3}|-/i.test(padded) || !padded
          ? []
          : [...new Set(codes)].filter((code) => code.length >= 3),
    };
  });
}

/** Perhaps in different sets. */
export function hasSameNumber(a: Printing, b: Printing): boolean {
  return imprintOf(a).number !== '' && imprintOf(a).number === imprintOf(b).number;
}

/** Whether nothing in the number or set code could tell two printings apart. */
export function shareImprint(a: Printing, b: Printing): boolean {
  const [first, second] = [imprintOf(a), imprintOf(b)];
  if (first.number !== second.number) return false;
  if (first.total && second.total)
    return parseInt(first.total) === parseInt(second.total) || first.total === second.total;
  if (a.setCode === b.setCode || /\D/.test(first.number)) return true;
  // Catalogs file stamped and other special copies under sets of their own.
  if (rarityOf(a).specialty || rarityOf(b).specialty) return first.number !== '';
  return first.setCodes.some((code) => second.setCodes.includes(code));
}

/** Secret and extra cards are numbered past the printed total, so it may be less than the set's size. */
function totalsOf({ setSize }: Printing, totalsRead: string[]): Spelling[] {
  const unknown = [2, 3].map((digits) => ({
    text: ANY_DIGIT.repeat(digits),
    share: setSize ? 0.05 : 0.5,
  }));
  if (!setSize) return unknown;
  const below = totalsRead.filter((total) => +total < setSize && +total > setSize / 2);
  return [
    ...unknown,
    { text: String(setSize), share: 0.4 },
    ...below.map((text) => ({ text, share: 0.5 / (setSize - +text + 4) / 3 })),
  ];
}

/** `totalsRead` are set totals that the photo seems to show. */
export function spellingsOf(printing: Printing, totalsRead: string[]): Spelling[] {
  const { number, padded, total } = imprintOf(printing);
  if (!number) return [];
  const coded = printing.game === 'yugioh' && LANGUAGE_IN_CODE.exec(padded);
  if (coded) {
    const [, set, language, rest] = coded;
    const others = OTHER_LANGUAGES[language.length === 2 ? 'long' : 'short'];
    return [
      { text: padded, share: 1 },
      ...others.map((other) => ({ text: set + other + rest, share: OTHER_LANGUAGE_SHARE })),
    ];
  }
  if (/\D/.test(number)) {
    return [padded, ...(total ? [`${padded}/${total}`] : [])].map((text) => ({ text, share: 1 }));
  }
  const totals = total ? [{ text: total, share: 1 }] : totalsOf(printing, totalsRead);
  const long = number.padStart(3, '0');
  const withTotals = totals.flatMap(({ text, share }) =>
    [...new Set([`${number}/${text.replace(/^0+/, '')}`, `${long}/${text.padStart(3, '0')}`])].map(
      (each) => ({ text: each, share }),
    ),
  );
  const alone = printing.game === 'magic' ? [long, number.padStart(4, '0')] : [long];
  // Three digits alone also stand in every longer number, such as another card's total.
  return [
    ...withTotals,
    ...(total ? [] : alone.map((text) => ({ text, share: text.length > 3 ? 0.5 : 0.1 }))),
  ];
}
