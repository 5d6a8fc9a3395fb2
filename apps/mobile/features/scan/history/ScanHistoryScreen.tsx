import { clearScans, deleteScan, listScans, type ScanRecord } from '@tcscan/contracts/scan';
import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, confirm, EmptyState, PagedList } from '@/components/ui';
import { showCardDetail } from '@/features/cards/CardRow';
import { useApiMutation, usePagedQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { HistoryRow } from './HistoryRow';
import { SettleScan } from './SettleScan';

export function ScanHistoryScreen(): ReactElement {
  const scans = usePagedQuery(listScans);
  const remove = useApiMutation(deleteScan, { invalidates: [listScans] });
  const clear = useApiMutation(clearScans, { invalidates: [listScans] });
  const [unsettled, setUnsettled] = useState<ScanRecord | null>(null);
  const { note } = useMoney();

  async function clearAll(): Promise<void> {
    const message = 'Every scan and its photo is deleted. Your collection stays as it is.';
    if (
      await confirm({
        title: 'Clear scan history?',
        message,
        action: 'Delete all',
        destructive: true,
      })
    )
      clear.mutate({});
  }

  return (
    <Screen
      title="Scan history"
      subtitle={note ?? 'Near Mint market prices'}
      back="/scan"
      scroll={false}
      actions={
        scans.data?.[0] && (
          <Button
            compact
            label="Clear all"
            variant="outline"
            loading={clear.isPending}
            onPress={clearAll}
          />
        )
      }
    >
      <PagedList
        query={scans}
        keyExtractor={(scan) => scan.id}
        renderItem={(scan) => (
          <HistoryRow
            scan={scan}
            onOpen={() => (scan.card ? showCardDetail(scan.card, scan.id) : setUnsettled(scan))}
            onDelete={() => remove.mutate({ params: { id: scan.id } })}
          />
        )}
        empty={
          <EmptyState
            icon={ClockCounterClockwiseIcon}
            title="No scans yet"
            message="Every card that you scan is listed here, with its price."
          >
            <Button label="Scan a card" onPress={() => router.dismissTo('/scan')} />
          </EmptyState>
        }
      />
      {unsettled && <SettleScan scan={unsettled} onClose={() => setUnsettled(null)} />}
    </Screen>
  );
}
