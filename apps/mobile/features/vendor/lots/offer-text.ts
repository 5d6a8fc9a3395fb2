import { CONDITION_NAMES } from '@tcscan/contracts/cards';
import type { Lot, LotItem } from '@tcscan/contracts/lots';
import { finishOf, joinFacts, languageOf, placeOf } from '@/features/cards/describe';
import { countOf, formatDate } from '@/lib/format';
import { formatBooked } from '../amounts';

/** A line break in a name could pass for a line of the offer. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/**
 * The offer as the customer gets it. Plain text opens on any phone and cannot be read as markup or
 * a formula. Market values and the buy percentage stay out, since they would give the margin away.
 */
export function offerText(lot: Lot, day: Date): string {
  const entryOf = ({ card, condition, offer }: LotItem, at: number): string[] => [
    `${at + 1}. ${card.name}: ${offer === null ? 'no offer' : formatBooked(offer, lot)}`,
    `(${joinFacts(placeOf(card), finishOf(card), languageOf(card), CONDITION_NAMES[condition])})`,
    '',
  ];
  const lines = [
    `Offer for ${lot.customerLabel}`,
    joinFacts(formatDate(day), countOf(lot.items.length, 'card'), `amounts in ${lot.currency}`),
    '',
    ...[...lot.items].reverse().flatMap(entryOf),
    `Total offer: ${formatBooked(lot.totals.offer, lot)}`,
  ];
  return `${lines.map(oneLine).join('\n')}\n`;
}
