import { NAMED_CARDS, type Deal, type DealType, type Direction } from '@tcscan/contracts/deals';
import { fromCents, toCents } from '@tcscan/contracts/money';
import type { ReactElement } from 'react';
import { Row, Tag } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { countOf, formatDateTime } from '@/lib/format';
import { formatBooked } from '../amounts';
import { RowAmount } from '../parts';

export const DEAL_NAMES: Record<DealType, { verb: string; noun: string }> = {
  buy: { verb: 'Buy', noun: 'Buy' },
  sell: { verb: 'Sell', noun: 'Sale' },
  trade: { verb: 'Trade', noun: 'Trade' },
};

export const SIDE_NAMES: Record<Direction, string> = { in: 'Cards in', out: 'Cards out' };

/** "Psyduck, Golduck and more" */
function cardsOf({ cardNames, items }: Deal): string {
  const names = cardNames.join(', ');
  const more = new Set(items.map(({ cardId }) => cardId)).size > cardNames.length;
  return more && cardNames.length === NAMED_CARDS ? `${names} and more` : names;
}

export function DealRow({ deal }: { deal: Deal }): ReactElement {
  const cash = toCents(deal.cashIn) - toCents(deal.cashOut);
  const way = cash === 0 ? 'no cash' : cash < 0 ? 'cash out' : 'cash in';
  const lot = deal.customerLabel !== null && `Lot of ${deal.customerLabel}`;
  return (
    <Row
      title={joinFacts(DEAL_NAMES[deal.type].noun, countOf(deal.items.length, 'card'), lot)}
      detail={`${cardsOf(deal)}\n${joinFacts(formatDateTime(deal.createdAt), deal.showName)}`}
      tone={deal.voidedAt ? 'soft' : undefined}
      right={
        deal.voidedAt ? (
          <Tag label="Void" tone="loss" />
        ) : (
          <RowAmount value={formatBooked(fromCents(Math.abs(cash)), deal)} note={way} />
        )
      }
      href={`/deals/${deal.id}`}
    />
  );
}
