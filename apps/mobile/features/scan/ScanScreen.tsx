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
import { GamePicker } from './GamePicker';
import { ResultActions } from './ResultActions';
import { ScannerView } from './ScannerView';
import { putInSitting } from './sitting/collecting';
import { RecentLines } from './sitting/RecentLines';
import { SittingSheet } from './sitting/SittingSheet';
import { TallyButton } from './sitting/TallyButton';
import { useScanner } from './useScanner';

export function ScanScreen(): ReactElement {
  const scanner = useScanner(putInSitting);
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
        aside={<RecentLines />}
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
      {listOpen && <SittingSheet scanner={scanner} onClose={() => setListOpen(false)} />}
    </View>
  );
}
