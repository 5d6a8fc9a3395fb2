import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoMark } from '@/components/shell/DemoMark';
import { IconButton } from '@/components/ui';
import { OpenLotBar, useOpenLot } from '@/features/vendor/lots/OpenLot';
import { cn } from '@/lib/cn';
import { GamePicker } from '@/features/scanner/GamePicker';
import { ResultActions } from './ResultActions';
import { ScannerView } from '@/features/scanner/ScannerView';
import { putInScanList } from './list/collecting';
import { RecentScans } from './list/RecentScans';
import { ScanListSheet } from './list/ScanListSheet';
import { TallyButton } from './list/TallyButton';
import { useScanner } from '@/features/scanner/useScanner';

export function ScanScreen(): ReactElement {
  const scanner = useScanner(putInScanList);
  const [listOpen, setListOpen] = useState(false);
  const lot = useOpenLot();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" aria-label="Scan" className={cn('flex-1', !focused && 'web:invisible')}>
      {focused && <StatusBar style="light" />}
      <ScannerView
        scanner={scanner}
        paused={listOpen}
        aside={<RecentScans />}
        banner={lot && <OpenLotBar lot={lot} />}
        header={
          <View
            className="flex-row items-center gap-2 pr-1 pb-1.5 pl-4"
            style={{ paddingTop: top + 6 }}
          >
            <View className="flex-1 flex-row">
              <TallyButton onPress={() => setListOpen(true)} />
            </View>
            <DemoMark />
            <GamePicker />
            <IconButton
              icon={ClockCounterClockwiseIcon}
              label="Scan history"
              className="-ml-1"
              onPress={() => router.push('/scans')}
            />
          </View>
        }
        actions={(scanned) => <ResultActions scanned={scanned} />}
      />
      {listOpen && <ScanListSheet scanner={scanner} onClose={() => setListOpen(false)} />}
    </View>
  );
}
