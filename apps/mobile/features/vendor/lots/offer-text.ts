import { CONDITION_NAMES } from '@tcscan/contracts/cards';
import type { Lot, LotItem } from '@tcscan/contracts/lots';
import { finishOf, joinFacts, languageOf, placeOf } from '@/features/cards/describe';
import { cardAsHeld, stateOf } from '@/features/cards/describe-copy';
import { countOf, formatDate } from '@/lib/format';
import { formatBooked } from '../amounts';

/** A line break in a name could pass for a line of the offer. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function entryOf(item: LotItem, at: number, lot: Lot): string[] {
  const card = cardAsHeld(item.card, item);
  const state = item.slab ? stateOf(item) : CONDITION_NAMES[item.condition];
  return [
    `${at + 1}. ${card.name}: ${item.offer === null ? 'no offer' : formatBooked(item.offer, lot)}`,
    `(${joinFacts(placeOf(card), finishOf(card), languageOf(card), state)})`,
    '',
  ];
}

/**
 * The offer as the customer gets it. Plain text opens on any phone and cannot be read as markup or
 * a formula. Market values and the buy percentage stay out, since they would give the margin away.
 */
export function offerText(lot: Lot, day: Date): string {
  const lines = [
    `Offer for ${lot.customerLabel}`,
    joinFacts(formatDate(day), countOf(lot.items.length, 'card'), `amounts in ${lot.currency}`),
    '',
    ...[...lot.items].reverse().flatMap((item, at) => entryOf(item, at, lot)),
    `Total offer: ${formatBooked(lot.totals.offer, lot)}`,
  ];
  return `${lines.map(oneLine).join('\n')}\n`;
}
