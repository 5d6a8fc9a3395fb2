import { CONDITIONS } from '@tcscan/contracts/cards';
import { useIsFocused } from 'expo-router';

import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';

import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EmptyState, showError, Text } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import { isSecondTap } from '@/components/ui/double-tap';
import { Rise } from '@/components/ui/Rise';
import { useToastsOnTop } from '@/components/ui/toast';
import { isTrouble, type CameraHandle, type CameraStatus } from '@/features/camera/feed';
import { Viewfinder } from '@/features/camera/Viewfinder';
import { RecordDetails, type RecordDetailsProps } from '@/features/scan-result/RecordDetails';
import { isSettled, revise, useScanned, type Scanned } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { buzz } from '@/lib/haptics';
import { useWide } from '@/lib/layout';
import { pickBitmaps } from '@/lib/photo';
import { useServerInfo } from '@/lib/server-info';
import { Controls, WithoutCamera } from './Controls';

import { Hint } from './Hint';
import { LiveOutline } from './LiveOutline';
import { PageOffer, PANEL, ResultCard, type ResultCardProps } from './ResultCard';
import type { Place } from './run-settings';

import { SampleOffer } from './SampleOffer';
import type { Scanner } from './scanner';
import { ScannerSheets } from './ScannerSheets';
import { Shade } from './Shade';
import { useShortcuts } from './shortcuts';
import { SideTools } from './SideTools';
import { TopBar, type TopBarProps } from './TopBar';
import { useAnnouncement } from './useAnnouncement';
import { useWatching } from './useWatching';

const MOST_PHOTOS = 100;

interface ScannerViewProps
  extends Pick<RecordDetailsProps, 'actions'>, Pick<ResultCardProps, 'add'> {
  scanner: Scanner;
  /** The cards of this run, newest first. */
  records: Scanned[];
  top: TopBarProps;
  /** Under the result on a wide screen. Without it the result stays over the camera. */
  aside?: ReactNode;
  places?: Place[];
}

export function ScannerView(props: ScannerViewProps): ReactElement {
  const { scanner, records, top, aside, places, actions, add } = props;
  const { mode, shownKey, preparing, sheet, outlined } = useStore(
    scanner,
    useShallow(({ sight, ...state }) => ({ ...state, outlined: Boolean(sight?.corners) })),
  );
  const record = useScanned(shownKey);
  // The last card's price must not pass for the next one's, nor take its condition.
  const shown = preparing || record?.removed ? undefined : record;
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const live = status === 'live';
  const bottomSpace = use(BottomSpaceContext);
  const { width, height } = useWindowDimensions();
  // A phone on its side has no height to spare for the result.
  const sideBySide = (useWide() || width > 1.5 * height) && aside !== undefined;
  const focused = useIsFocused();
  const demo = useServerInfo()?.demo ?? false;
  const announcement = useAnnouncement(shown);

  function shoot(): void {
    const lens = camera.current;
    if (!lens || !live || scanner.getState().preparing) return;
    buzz('tap');
    void scanner.scan([() => lens.still()], 'camera');
  }

  function choosePhotos(): void {
    pickBitmaps(MOST_PHOTOS).then(scanner.scan, showError);
  }

  useWatching(scanner, camera, live && !sheet);
  useToastsOnTop(focused);
  useShortcuts(
    focused
      ? {
          s: () => isSecondTap(scanner) || shoot(),
          ...Object.fromEntries(
            CONDITIONS.map((condition, index) => [
              index + 1,
              () => shown && revise(shown.key, { condition }),
            ]),
          ),
        }
      : null,
  );

  const result = (shown || preparing) && (
    <Rise>
      <ResultCard scanner={scanner} record={shown} add={add} reportable={actions !== undefined} />
    </Rise>
  );
  // The slot keeps its height, so the guide stays put. A taller card grows over it.
  const reserved = !isTrouble(status) && mode !== 'page';
  const samples = demo && (
    <View className={cn(PANEL, 'p-2.5')}>
      <SampleOffer scanner={scanner} />
    </View>
  );

  return (
    <View className="flex-1 flex-row">
      <Viewfinder
        ref={camera}
        onStatus={setStatus}
        resolution={mode === 'page' ? 'full' : 'card'}
        guide={{
          shape: mode === 'page' ? 'area' : 'card',
          hidden: outlined,
          children: live && <Hint scanner={scanner} waiting={shown?.status === 'unsent'} />,
        }}
        overlay={<LiveOutline scanner={scanner} />}
        alternatives={<WithoutCamera scanner={scanner} onChoosePhotos={choosePhotos} />}
        top={
          <TopBar
            {...top}
            withPlace={places !== undefined}
            onSettings={() => scanner.open('settings')}
          />
        }
        bottom={
          <View className="flex-col-reverse">
            <ScopedTheme theme="dark">
              <View style={{ paddingBottom: bottomSpace }}>
                {isTrouble(status) ? (
                  <View className="h-2" />
                ) : (
                  <>
                    <Shade edge="bottom" />
                    <Controls
                      scanner={scanner}
                      live={live}
                      onShoot={shoot}
                      onChoosePhotos={choosePhotos}
                    />
                  </>
                )}
              </View>
            </ScopedTheme>
            {!sideBySide && (
              <View className={cn('w-full max-w-110 self-center px-3', reserved && 'h-[168px]')}>
                <View className={cn(reserved && 'absolute inset-x-3 bottom-0')}>
                  {mode !== 'page' && (result || samples)}
                </View>
              </View>
            )}
          </View>
        }
      >
        <SideTools
          {...{ scanner, records, shownKey }}
          offersSample={demo && (Boolean(result) || mode === 'page')}
        />
      </Viewfinder>
      {sideBySide && (
        <View className="w-100 max-w-1/2 border-l border-rule bg-surface">
          <ScrollView contentContainerStyle={{ paddingBottom: bottomSpace }}>
            <View className="p-6">
              {shown && isSettled(shown) ? (
                <View role="region" aria-label="Scan result" className="gap-3">
                  <PageOffer scanner={scanner} record={shown} />
                  <RecordDetails key={shown.key} record={shown} actions={actions} />
                </View>
              ) : (
                result || (
                  <>
                    <EmptyState
                      icon={ScanIcon}
                      title="Hold a card up to the camera"
                      message="Its price appears here. Press S to scan, and 1 to 5 for the condition."
                    />
                    {samples}
                  </>
                )
              )}
            </View>
            {aside}
          </ScrollView>
        </View>
      )}
      {Platform.OS === 'web' && (
        <Text
          aria-live="polite"
          role="status"
          className="absolute size-px overflow-hidden opacity-0"
        >
          {announcement}
        </Text>
      )}
      {focused && <ScannerSheets {...{ scanner, records, places, actions }} />}
    </View>
  );
}
