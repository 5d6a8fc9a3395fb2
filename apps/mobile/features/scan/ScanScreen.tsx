import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui';
import { ScannerView } from '@/features/scanner/ScannerView';
import { useScanner } from '@/features/scanner/useScanner';
import { OpenLotBar, useOpenLot } from '@/features/vendor/lots/OpenLot';
import { cn } from '@/lib/cn';
import { RecentScans } from './list/RecentScans';
import { ScanListSheet } from './list/ScanListSheet';
import { TallyButton } from './list/TallyButton';
import { actionsFor, MainAction } from './ResultActions';
import { usePlaces } from './usePlaces';

export function ScanScreen(): ReactElement {
  const lot = useOpenLot();
  const { places, destination } = usePlaces(lot);
  const scanner = useScanner(destination);
  const listOpen = useStore(scanner, ({ sheet }) => sheet === 'list');
  const focused = useIsFocused();
  return (
    <View role="main" aria-label="Scan" className={cn('flex-1', !focused && 'web:invisible')}>
      {focused && <StatusBar style="light" />}
      <ScannerView
        {...{ scanner, places }}
        top={{
          topSpace: useSafeAreaInsets().top,
          tally: <TallyButton onPress={() => scanner.open('list')} />,
          tools: (
            <IconButton
              icon={ClockCounterClockwiseIcon}
              label="Scan history"
              className="min-w-[44px]"
              onPress={() => router.push('/scans')}
            />
          ),
          banner: lot && <OpenLotBar lot={lot} />,
        }}
        aside={<RecentScans onOpen={scanner.show} />}
        add={(record) => <MainAction record={record} />}
        actions={actionsFor}
      />
      {focused && listOpen && (
        <ScanListSheet actions={actionsFor} onClose={() => scanner.open(null)} />
      )}
    </View>
  );
}
