import type { Deal, DealType, Direction } from '@tcscan/contracts/deals';
import { fromCents, toCents } from '@tcscan/contracts/money';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui';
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

export function DealRow({ deal }: { deal: Deal }): ReactElement {
  const cash = toCents(deal.cashIn) - toCents(deal.cashOut);
  return (
    <Row
      title={joinFacts(DEAL_NAMES[deal.type].noun, countOf(deal.items.length, 'card'))}
      detail={joinFacts(formatDateTime(deal.createdAt), deal.showName)}
      right={
        <RowAmount
          value={formatBooked(fromCents(Math.abs(cash)), deal)}
          note={cash === 0 ? 'no cash' : cash < 0 ? 'cash out' : 'cash in'}
        />
      }
      href={`/deals/${deal.id}`}
    />
  );
}
