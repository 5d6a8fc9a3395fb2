import { clearScans, listScans } from '@tcscan/contracts/scan';
import { router, useIsFocused } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, confirm, EmptyState, PagedList } from '@/components/ui';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import { openFromHistory, useScanHistory } from '@/features/scanned';
import { useApiMutation } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { actionsFor } from '../ResultActions';
import { HistoryRow } from './HistoryRow';

export function ScanHistoryScreen(): ReactElement {
  const scans = useScanHistory();
  const focused = useIsFocused();
  const clear = useApiMutation(clearScans, { invalidates: [listScans] });
  const [openKey, setOpenKey] = useState<string | null>(null);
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
      subtitle={note ?? "At today's prices"}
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
          <HistoryRow scan={scan} onCorrect={() => setOpenKey(openFromHistory(scan))} />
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
      {focused && openKey && (
        <RecordSheet recordKey={openKey} actions={actionsFor} onClose={() => setOpenKey(null)} />
      )}
    </Screen>
  );
}
