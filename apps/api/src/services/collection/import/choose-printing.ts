import { numberKeyOf, textKeyOf } from '../../catalog/keys';
import { withoutSeriesCode } from '../../import/matching/set-names';
import type { Printing } from './printing-lookup';
import type { NamedCard } from './read-row';

/** Why a row names no single printing. */
export type Mismatch = string;

/** Words for a product that shares its set and number with the plain printing. */
const TWIN_MARKS = [
  /parallel|alt(ernate|ernative)? art/i,
  /manga/i,
  /stamp|pre-?release/i,
  /staff/i,
  /winner/i,
  /pok[eé] ?ball/i,
  /master ?ball/i,
  /cosmos/i,
  /jumbo|oversize/i,
  /error|misprint/i,
];
/** A number such as OP01-001 or LOB-EN001, which names its set too. */
const NUMBER_WITH_SET = /^[a-z\d]*[a-z][a-z\d]*-[a-z]*\d+/i;
const YUGIOH_LANGUAGE = /(?<=-)(DE|FR|IT|SP|PT)(?=[A-Z]?\d)/i;
const YUGIOH_LANGUAGES: Record<string, string | undefined> = {
  de: 'de',
  fr: 'fr',
  it: 'it',
  sp: 'es',
  pt: 'pt',
};

export const wordsOf = (text: string): string[] =>
  text
    .split(/[^\p{L}\p{N}]+/u)
    .map(textKeyOf)
    .filter(Boolean);

/** What a name says after the card's own: "(Full Art)", "[Version 2]", " - Borderless". */
const suffixOf = (name: string): string => /(?<=.)([([]| [-–] ).*/.exec(name)?.[0] ?? '';

export const notesOf = ({ name, productName, artNote }: Printing): string =>
  `${suffixOf(name)} ${suffixOf(productName ?? '')} ${artNote}`;

const marksOf = (notes: string): string => TWIN_MARKS.map((mark) => +mark.test(notes)).join('');

/** The language that a Yu-Gi-Oh! number such as LOB-DE001 shows. */
export const languageInNumber = (number: string): string | null =>
  YUGIOH_LANGUAGES[YUGIOH_LANGUAGE.exec(number)?.[0].toLowerCase() ?? ''] ?? null;

/** Chooses the one printing that a row names, or says why there is none. It never picks the likeliest. */
export class PrintingChooser {
  private readonly setKeys = new Map<string, string[]>();

  /** `namesakes` are the printings of the row's name, and `product` that of its marketplace id. */
  choose(row: NamedCard, namesakes: Printing[], product?: Printing): Printing | Mismatch {
    const label = row.name ? `"${row.name}"` : `Number ${row.number || '?'}`;
    const described = this.described(row, namesakes, label);
    // Some apps put another id under that name, so it counts only where nothing contradicts it.
    if (product && (!row.name || namesakes.some(({ id }) => id === product.id))) {
      const contradicted =
        Array.isArray(described) && !described.some(({ id }) => id === product.id);
      return contradicted
        ? `${label}: its product id is that of another printing than its set and number.`
        : product;
    }
    if (!Array.isArray(described)) return described;

    const left = amongTwins(row, inLanguage(row, described));
    if (left[0] && left.length === 1) return left[0];
    if (left.length === 0) return `${label}: the catalog has that number only in another version.`;
    const lacking = row.number ? 'its version or product id' : 'its collector number';
    return `${label} could be ${left.length} printings. Add ${lacking}.`;
  }

  /** Those with the row's set and number. */
  private described(row: NamedCard, namesakes: Printing[], label: string): Printing[] | Mismatch {
    if (!row.name && !row.number) return 'The row names no card.';
    if (namesakes.length === 0) return `${label} is not in the catalog.`;
    const numberNamesSet = NUMBER_WITH_SET.test(row.number);
    if (row.sets.length === 0 && !numberNamesSet && !(row.name && row.number))
      return `${label} could be any printing. Add its set.`;

    const numbered = withNumber(row.number, namesakes);
    if (row.sets.length === 0)
      return numbered.length > 0
        ? numbered
        : `${label} is not in the catalog with number ${row.number}.`;
    const inSet = this.inSet(row, numbered);
    if (inSet.length > 0) return inSet;
    if (numberNamesSet && numbered.length > 0) return numbered;

    const others = this.inSet(row, namesakes);
    const unnumbered = others.filter(({ numberKey }) => !numberKey);
    if (others.length === 1 && unnumbered.length === 1) return unnumbered;
    if (others.length === 0) return `${label} is not in the catalog in the set "${row.sets[0]}".`;
    const numbers = [...new Set(others.map(({ number }) => number))].slice(0, 5).join(', ');
    return `${label} has number ${numbers} in "${row.sets[0]}", not ${row.number}.`;
  }

  /** Where a row has both a code and a name, those that agree with both come before the rest. */
  private inSet({ sets }: NamedCard, printings: Printing[]): Printing[] {
    const wanted = sets.map((set) => this.keysOf(set));
    const agreements = printings.map((printing) => {
      const known = this.keysOf(printing.sets);
      return wanted.filter((keys) => keys.some((key) => known.includes(key))).length;
    });
    const most = agreements.reduce((a, b) => Math.max(a, b), 1);
    return printings.filter((_, at) => agreements[at] === most);
  }

  private keysOf(sets: string): string[] {
    let keys = this.setKeys.get(sets);
    if (!keys) {
      const spellings = sets
        .split('\n')
        .flatMap((set) => [
          set,
          withoutSeriesCode(set).replace(/^(Pok[eé]mon|Magic|Yu-?Gi-?Oh!?) (?=\D)/i, ''),
          set.replace('1st Edition & ', ''),
        ]);
      keys = [...new Set(spellings.map((set) => textKeyOf(set.replace(' & ', ' and '))))].filter(
        Boolean,
      );
      this.setKeys.set(sets, keys);
    }
    return keys;
  }
}

function withNumber(number: string, printings: Printing[]): Printing[] {
  if (!number) return printings;
  const totalOf = (text: string): number => Number(/\/\s*(\d+)$/.exec(text)?.[1] ?? 0);
  const total = totalOf(number);
  for (const key of [number, number.replace(YUGIOH_LANGUAGE, 'EN')].map(numberKeyOf)) {
    const found = printings.filter(
      (one) => one.numberKey === key && (!total || [0, total].includes(totalOf(one.number))),
    );
    if (found.length > 0) return found;
  }
  return [];
}

/** A copy in a language that the catalog lacks counts as its English counterpart. */
function inLanguage({ language }: NamedCard, printings: Printing[]): Printing[] {
  for (const wanted of [language, 'en']) {
    const found = printings.filter((printing) => printing.language === wanted);
    if (found.length > 0) return found;
  }
  return printings;
}

/** One Yu-Gi-Oh! number is up to seven products, which differ in rarity alone. */
function hasOtherRarity({ rarity }: NamedCard, { game, artNote }: Printing): boolean {
  if (game !== 'yugioh' || !artNote || !/rare|common/i.test(rarity)) return false;
  return !artNote.split(', ').map(textKeyOf).includes(textKeyOf(rarity));
}

/** Tells apart the printings of one card in one set by what the row says of their art. */
function amongTwins(row: NamedCard, printings: Printing[]): Printing[] {
  const stated = `${suffixOf(row.name)} ${row.artNote}`;
  const said = `${stated} ${row.rarity} ${row.variant}`;
  // Magic gives every version a number of its own, whatever a seller calls it.
  const numberSettles = (printing: Printing): boolean =>
    printing.game === 'magic' && row.number !== '';
  const possible = printings.filter(
    (printing) =>
      !hasOtherRarity(row, printing) &&
      (numberSettles(printing) || marksOf(notesOf(printing)) === marksOf(said)),
  );
  if (possible.length <= 1) return possible;

  const noteWords = (notes: string): Set<string> =>
    new Set(wordsOf(notes).filter((word) => !/\d/.test(word)));
  const [statedWords, saidWords] = [noteWords(stated), noteWords(said)];
  // Without a number, a row that says nothing of the art may mean any of them.
  if (statedWords.size === 0 && new Set(possible.map(({ numberKey }) => numberKey)).size > 1)
    return possible;
  const fitting = possible
    .map((printing) => ({ printing, words: noteWords(notesOf(printing)) }))
    .filter(({ words }) => words.isSubsetOf(saidWords) && statedWords.isSubsetOf(words));
  const most = Math.max(...fitting.map(({ words }) => words.size));
  const fullest = fitting
    .filter(({ words }) => words.size === most)
    .map(({ printing }) => printing);
  const listed = fullest.filter(({ delisted }) => !delisted);
  return [listed, fullest].find((some) => some.length > 0) ?? possible;
}
