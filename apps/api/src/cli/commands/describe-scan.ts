import { GAME_NAMES } from '@tcscan/contracts/games';
import {
  verdictOf,
  type Candidate,
  type Identification,
  type ScannedVariant,
} from '@tcscan/contracts/scan';
import type { Seen, SeenSlab } from '@tcscan/contracts/seen';
import { copyFromSeen } from '@tcscan/contracts/copy';
import { totalOf, valueOf } from '@tcscan/contracts/valuation';
import { EDITION_NAMES, FINISH_NAMES } from '@tcscan/contracts/variant-names';

const languages = new Intl.DisplayNames('en', { type: 'language' });

const dollars = (amount: number): string => `$${amount.toFixed(2)}`;
const indented = (lines: string[]): string[] => lines.map((line) => `  ${line}`);
const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(', ');

function slabName({ company, grade }: SeenSlab): string {
  return `${company && company !== 'other' ? company : 'slab'} ${grade ?? 'of unknown grade'}`;
}

function seenLines({ edition, finish, language, slab }: Seen): string[] {
  const facts = joined(
    slab && slabName(slab),
    slab?.cert ? `certificate ${slab.cert}` : null,
    edition && EDITION_NAMES[edition],
    finish && FINISH_NAMES[finish],
    language !== 'en' && language && (languages.of(language) ?? language),
  );
  return facts ? [`Seen: ${facts}`] : [];
}

function rawPrice({ card, prices }: ScannedVariant): string {
  const price = prices.find(({ condition }) => condition === 'NM');
  if (price?.market == null) return 'no Near Mint price';
  const date = price.date ?? `date unknown, imported ${price.importedOn}`;
  return `${languages.of(card.language)} price ${dollars(price.market)} (${date})`;
}

function priceLine(variant: ScannedVariant, slab: SeenSlab | null): string {
  const { card, slabValue } = variant;
  if (!slab) return `${card.variant}: ${rawPrice(variant)}`;
  const graded = slabValue
    ? `${dollars(slabValue.median)} (median of sales up to ${slabValue.soldOn[0]})`
    : 'has no sales';
  return `${card.variant}: ${slabName(slab)} ${graded}; raw: ${rawPrice(variant)}`;
}

function candidateLines(candidate: Candidate, slab: SeenSlab | null): string[] {
  const { name, setName, number, game, sample } = candidate.card;
  const printing = joined(
    name,
    `${setName} ${number}`.trim(),
    GAME_NAMES[game],
    sample && 'sample card',
  );
  return [
    `${printing} (confidence ${candidate.confidence.toFixed(2)})`,
    ...indented([candidate, ...candidate.otherVariants].map((variant) => priceLine(variant, slab))),
  ];
}

export function describeScan(
  title: string,
  { candidates, failure, seen }: Identification,
): string[] {
  const verdict = verdictOf(candidates);
  const remarks = {
    direct: '',
    picker: ' not certain; it may be one of these',
    unrecognized: ` card not recognized (${failure})`,
  };
  const shown = { direct: candidates.slice(0, 1), picker: candidates, unrecognized: [] }[verdict];
  const lines = shown.flatMap((candidate) => candidateLines(candidate, seen.slab));
  return [`${title}:${remarks[verdict]}`, ...indented([...lines, ...seenLines(seen)])];
}

/** The total counts the certain cards, each as the copy that was seen, in Near Mint. */
export function describePage(title: string, cards: Identification[]): string[] {
  if (cards.length === 0) return [`${title}: no cards found`];
  const values = cards.flatMap(({ candidates: [top], seen }) =>
    top && verdictOf([top]) === 'direct' ? [valueOf(top, copyFromSeen(top.card, seen))] : [],
  );
  const { totalValue, cardCount, unpricedCount, estimatedCount } = totalOf(values);
  const priced = cardCount - unpricedCount;
  const total = joined(
    `${priced > 0 ? dollars(totalValue) : 'unknown'} for ${priced} of ${cards.length}`,
    estimatedCount > 0 && `${estimatedCount} estimated`,
    unpricedCount > 0 && `${unpricedCount} without a price`,
    cardCount < cards.length && `${cards.length - cardCount} to check`,
  );
  const each = cards.flatMap((card, place) => describeScan(`Card ${place + 1}`, card));
  return [`${title}:`, ...indented([...each, `Total: ${total}`])];
}
