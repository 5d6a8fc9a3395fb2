import { centsIn } from '@tcscan/contracts/books';
import { fromCents } from '@tcscan/contracts/money';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { useScannedFor } from '@/features/scanned';
import { countOf } from '@/lib/format';
import { formatBooked } from '../amounts';
import { RowAmount } from '../parts';
import { DEAL_NAMES } from './deal-parts';
import { cashOf, copiesOf, linesOf, sideOf, type Draft } from './draft';
import { dealWrite, useDealDrafts } from './drafts';

function DraftDealRow({ draft }: { draft: Draft }): ReactElement | null {
  const records = [...useScannedFor(sideOf(draft, 'in')), ...useScannedFor(sideOf(draft, 'out'))];
  const sent = dealWrite.usePending().some(({ key }) => key === draft.id);
  const lines = linesOf(draft, records);
  if (lines.length === 0) return null;
  const { cashIn, cashOut } = cashOf(draft, lines);
  return (
    <Row
      title={joinFacts(DEAL_NAMES[draft.type].noun, countOf(copiesOf(lines).length, 'card'))}
      detail={sent ? 'Kept on this device, and sent by itself' : draft.faults.deal}
      right={
        <RowAmount
          value={formatBooked(fromCents(centsIn([cashIn, cashOut])), draft.terms)}
          note={sent ? 'waiting' : 'not recorded'}
        />
      }
      href={`/deals/new?type=${draft.type}&draft=${draft.id}`}
    />
  );
}

/** Deals that are only on this device, newest first. */
export function UnrecordedDeals(): ReactElement {
  const { drafts } = useDealDrafts();
  return <>{drafts.map((draft) => <DraftDealRow key={draft.id} draft={draft} />).reverse()}</>;
}
