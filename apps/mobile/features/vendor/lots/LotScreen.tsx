import { isUndecided, type Lot, type LotStatus } from '@tcscan/contracts/lots';
import { useLocalSearchParams } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { WaitingChanges } from '@/components/shell/WaitingChanges';
import { EmptyState, IconButton, List, QueryView, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { formatDate } from '@/lib/format';
import { AddCards } from '../AddCards';
import { newLot } from '../new-records';
import { formatRate } from '../amounts';
import { useVendorSelection } from '../selection';
import { ShowSelect } from '../shows/ShowSelect';
import { contentsOf, STATUS_NAMES } from './describe-lot';
import { useLot, useLotWrites } from './lot-queue';
import { LotActions } from './LotActions';
import { LotItemRow, LotItemSheet } from './LotItemRow';
import { LotSheet } from './LotSheet';
import { TotalsBar } from './TotalsBar';

const STATUS_NOTES: Record<LotStatus, string> = {
  open: '',
  offered:
    'Prices are frozen as offered. A change of its cards or terms reopens the lot at the current prices.',
  accepted: 'This lot was accepted and is read-only. Its cards went into stock.',
  declined: 'This lot was declined and is read-only.',
};

const VOIDED_NOTE =
  'This lot was accepted, but its deal was voided. Its cards have left stock again.';

function LotHeader({ lot }: { lot: Lot }): ReactElement {
  const rate =
    lot.currency !== 'USD' &&
    `Market values are converted at ${formatRate(lot.perDollar)} ${lot.currency} a dollar, the rate when the lot was started.`;
  const note = [lot.dealVoided ? VOIDED_NOTE : STATUS_NOTES[lot.status], rate]
    .filter(Boolean)
    .join(' ');
  return (
    <View className="gap-3 pb-1">
      {isUndecided(lot) && <ShowSelect />}
      {note ? (
        <Text variant="small" tone="soft">
          {note}
        </Text>
      ) : null}
      <Text variant="label">{contentsOf(lot.totals)}</Text>
    </View>
  );
}

function LotBody({ lot }: { lot: Lot }): ReactElement {
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = lot.items.find(({ id }) => id === editedId);
  const editable = isUndecided(lot);
  useEffect(() => {
    if (editable) useVendorSelection.setState({ lotId: lot.id });
  }, [editable, lot.id]);

  return (
    <>
      {editable && (
        <AddCards
          title="Scan into the lot"
          className="mx-4 mb-3"
          summary={<TotalsBar lot={lot} />}
          destination={{ kind: 'lot', id: lot.id, reopen: lot.status === 'offered' }}
        />
      )}
      <List
        data={lot.items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<LotHeader lot={lot} />}
        ListEmptyComponent={
          editable ? (
            <EmptyState
              icon={ScanIcon}
              title="Scan the customer's cards"
              message="Each starts as Near Mint. Tap one later to correct it or override its offer."
            />
          ) : null
        }
        renderItem={(item) => (
          <LotItemRow lot={lot} item={item} onEdit={() => setEditedId(item.id)} />
        )}
      />
      {edited && <LotItemSheet lot={lot} item={edited} onClose={() => setEditedId(null)} />}
    </>
  );
}

export function LotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, lot } = useLot(id);
  const writes = [...newLot.usePending().filter(({ key }) => key === id), ...useLotWrites(id)];
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      title={lot?.customerLabel ?? 'Lot'}
      subtitle={
        lot && joinFacts(STATUS_NAMES[lot.status], `${lot.buyPct}%`, formatDate(lot.createdAt))
      }
      back="/vendor"
      scroll={false}
      actions={
        lot &&
        isUndecided(lot) && (
          <IconButton icon={PencilSimpleIcon} label="Edit lot" onPress={() => setEditing(true)} />
        )
      }
      footer={
        lot && (
          <>
            <WaitingChanges brief writes={writes} />
            <TotalsBar lot={lot} />
            <LotActions lot={lot} saving={writes.some(({ state }) => state !== 'refused')} />
          </>
        )
      }
    >
      {lot ? (
        <LotBody lot={lot} />
      ) : (
        <View className="px-4">
          <QueryView query={query}>{() => null}</QueryView>
        </View>
      )}
      {editing && <LotSheet lot={lot} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
