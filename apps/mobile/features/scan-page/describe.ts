import { joinFacts } from '@/features/cards/describe';
import { figureOf } from '@/features/scan-result/describe-record';
import { isCounted, type Scanned, type Tally } from '@/features/scanned';
import { countOf } from '@/lib/format';
import type { Money } from '@/lib/money';

/** The card as it stands, or the likeliest one while it is in doubt. */
export const shownCardOf = ({ chosen, status, candidates }: Scanned) =>
  (chosen ?? (status === 'doubtful' ? candidates[0] : undefined))?.card;

/** What a card that is in no total waits for. */
export function needOf(record: Scanned): string | null {
  if (isCounted(record)) return null;
  return record.stranded ?? (record.status === 'doubtful' ? 'To check' : 'Not recognized');
}

export function spokenCard(record: Scanned, place: number, money: Money): string {
  const card = shownCardOf(record);
  const facts = [card?.name, needOf(record), card && figureOf(record, money)];
  return `Card ${place + 1}: ${facts.filter(Boolean).join(', ')}`;
}

/** What the total counts, and what it leaves out. */
export function describeTally({
  cardCount,
  toCheck,
  unpricedCount,
  estimatedCount,
}: Tally): string {
  return joinFacts(
    countOf(cardCount, 'card'),
    estimatedCount > 0 && `${estimatedCount} estimated`,
    unpricedCount > 0 && `${unpricedCount} without a price`,
    toCheck > 0 && `${toCheck} more to check`,
  );
}
