import { listLots } from '@tcscan/contracts/lots';
import { useIsFocused } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, PagedList, Row } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { usePagedQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { formatBooked } from '../amounts';
import { newLot } from '../new-records';
import { RowAmount } from '../parts';
import { contentsOf, STATUS_NAMES } from './describe-lot';
import { LotSheet } from './LotSheet';

export function LotList(): ReactElement {
  // Every scanned card changes this list, so it catches up only when it is looked at.
  const lots = usePagedQuery(listLots, undefined, { enabled: useIsFocused() });
  const unlisted = newLot
    .usePending()
    .filter(({ key }) => !lots.data?.some(({ id }) => id === key));
  const [starting, setStarting] = useState(false);
  return (
    <>
      <Button
        label="New lot"
        icon={PlusIcon}
        className="mx-4 mb-2"
        onPress={() => setStarting(true)}
      />
      <PagedList
        query={lots}
        header={
          <>
            {unlisted.map(({ key, job, state, reason }) => (
              <Row
                key={key}
                title={job.body.customerLabel}
                detail={
                  state === 'refused'
                    ? `Not saved. ${reason}`
                    : 'Kept on this device, and sent by itself'
                }
                href={`/lots/${key}`}
              />
            ))}
          </>
        }
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={StackIcon}
            title="No lots yet"
            message="Start a lot, then scan a customer's cards into it to make an offer."
          />
        }
        renderItem={(lot) => (
          <Row
            title={lot.customerLabel}
            detail={joinFacts(formatDate(lot.createdAt), contentsOf(lot.totals))}
            right={
              <RowAmount
                value={formatBooked(lot.totals.offer, lot)}
                note={STATUS_NAMES[lot.status]}
              />
            }
            href={`/lots/${lot.id}`}
          />
        )}
      />
      {starting && <LotSheet onClose={() => setStarting(false)} />}
    </>
  );
}
