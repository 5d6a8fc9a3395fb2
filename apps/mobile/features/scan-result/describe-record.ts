import { CONDITION_NAMES, type Card } from '@tcscan/contracts/cards';
import type { Copy, Slab } from '@tcscan/contracts/copy';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { valueOf } from '@tcscan/contracts/valuation';
import { factsOfVariant } from '@tcscan/contracts/variant-names';
import { joinFacts, languageOf, priceAt, priceDateOf } from '@/features/cards/describe';
import { formatValue, languageNameOf, slabNameOf, variantOf } from '@/features/cards/describe-copy';
import { stalePriceNote } from '@/features/cards/price-notes';
import { isSettled, rangeOf, type Scanned, type Settled } from '@/features/scanned';
import { countOf, formatDate } from '@/lib/format';
import { NO_PRICE, type Money } from '@/lib/money';

export interface Note {
  text: string;
  /** The part of `text` that says when. */
  date?: string;
  /** The figure is missing, old, or not that of this very copy. */
  caution: boolean;
}

/** One copy's value, or a doubtful card's range. */
export function figureOf(record: Scanned, money: Money): string {
  if (isSettled(record))
    return formatValue(valueOf(record.chosen, record.copy, money).market, money);
  const range = record.status === 'doubtful' ? rangeOf(record, money) : null;
  if (!range) return NO_PRICE;
  return [...new Set([range.low, range.high].map((end) => formatValue(end, money)))].join('–');
}

export const lacksGrade = ({ slab }: Copy): boolean =>
  slab !== null && (slab.company === null || slab.grade === null);

/** "1st Edition · Italian · LP" */
export const copyFactsOf = (card: Card, copy: Copy): string =>
  joinFacts(
    variantOf(card, copy),
    (copy.language ?? card.language) !== 'en' && languageNameOf(copy.language ?? card.language),
    copy.slab ? slabNameOf(copy.slab) : copy.condition,
  );

/** The copy's variant, language and slab, parted by whether the photo showed them. */
export function factsOf({ chosen: { card }, copy, seen }: Settled): {
  seen: string[];
  assumed: string[];
} {
  const variant = variantOf(card, copy);
  const { edition, finish } = factsOfVariant(variant);
  const language = copy.language ?? card.language;
  const facts: [string | false | null, boolean][] = [
    [variant, (!!edition && edition === seen.edition) || (!!finish && finish === seen.finish)],
    [
      (copy.language !== null || language !== 'en') && languageNameOf(language),
      !!seen.language && language.startsWith(seen.language),
    ],
    [copy.slab && slabNameOf(copy.slab), !!seen.slab && seen.slab.grade === copy.slab?.grade],
  ];
  const where = (wanted: boolean): string[] =>
    facts.flatMap(([name, wasSeen]) => (name && wasSeen === wanted ? [name] : []));
  return { seen: where(true), assumed: where(false) };
}

function slabNote({ slabValue }: ScannedVariant, copy: Copy, slab: Slab): string {
  if (lacksGrade(copy)) return "The slab's grade is not known yet";
  if (slab.company === 'other') return 'No sales are kept for this grading company';
  if (slabValue === undefined) return `Sales at ${slabNameOf(slab)} are not loaded yet`;
  if (slabValue === null) return `No sales at ${slabNameOf(slab)} yet`;
  const [latest] = slabValue.soldOn;
  const sales = countOf(slabValue.soldOn.length, 'sale');
  return joinFacts(`Median of ${sales}`, latest && `last ${formatDate(latest)}`);
}

/** What the figure is, and from when. */
export function priceNoteOf(priced: ScannedVariant, copy: Copy): Note {
  const { source, standIn } = valueOf(priced, copy);
  const { card, prices } = priced;
  const whose = [languageOf(card), copy.unlistedVariant && card.variant].filter(Boolean).join(' ');
  if (copy.slab) {
    const text = joinFacts(standIn && `Stand-in: ${whose}`, slabNote(priced, copy, copy.slab));
    return { text, date: text, caution: standIn || !source };
  }
  const price = priceAt(prices, source === 'price' ? copy.condition : 'NM');
  if (!source || !price) return { text: 'No market price for this card yet', caution: true };
  const stale = stalePriceNote(price) !== null;
  return {
    text: joinFacts(
      source === 'price' ? !standIn && CONDITION_NAMES[copy.condition] : 'Estimated from Near Mint',
      standIn ? `Stand-in: ${whose} price` : source === 'price' && `${whose} price`,
      stale ? `not updated since ${priceDateOf(price)}` : priceDateOf(price),
    ),
    date: priceDateOf(price),
    caution: standIn || stale || source !== 'price',
  };
}

export function heldNoteOf({ certHeldIn, copy, seen }: Scanned): string | null {
  const cert = copy.slab?.cert;
  return cert && cert === seen.slab?.cert && certHeldIn.length > 0
    ? `Certificate ${cert} is already in your ${certHeldIn.join(' and ')}`
    : null;
}

/** The result as one sentence, for screen readers. */
export function spokenResult(record: Settled, money: Money): string {
  const { chosen, copy } = record;
  const { card } = chosen;
  const { seen, assumed } = factsOf(record);
  const name = [card.name, `${card.setName} ${card.number}`, ...assumed, ...seen].join(', ');
  return `${name}. ${figureOf(record, money)} ${priceNoteOf(chosen, copy).text}.`;
}
