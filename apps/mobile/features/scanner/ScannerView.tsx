import { CONDITIONS, type Condition } from '@tcscan/contracts/cards';
import { useIsFocused } from 'expo-router';
import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showError } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import { isSecondTap } from '@/components/ui/double-tap';
import { useToastsOnTop } from '@/components/ui/toast';
import { isTrouble, type CameraHandle, type CameraStatus } from '@/features/camera/feed';
import { Viewfinder } from '@/features/camera/Viewfinder';
import { revise, scannedOf, type Destination } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { buzz } from '@/lib/haptics';
import { useWide } from '@/lib/layout';
import { pickBitmaps } from '@/lib/photo';
import { useServerInfo } from '@/lib/server-info';
import { Controls, WithoutCamera } from './Controls';
import { Hint } from './Hint';
import { LiveOutline } from './LiveOutline';
import { PANEL } from './ResultCard';
import type { Place } from './run-settings';
import { SampleOffer } from './SampleOffer';
import { shownKeyOf } from './scanner';
import { ScannerSheets } from './ScannerSheets';
import { Shade } from './Shade';
import { useShortcuts } from './shortcuts';
import { LowResult, SpokenResult, WideResult, type ShownResultProps } from './ShownResult';
import { SideTools } from './SideTools';
import { TopBar, type TopBarProps } from './TopBar';
import { useWatching } from './useWatching';

const MOST_PHOTOS = 100;

interface ScannerViewProps extends Omit<ShownResultProps, 'otherwise'> {
  /** The run is of the cards scanned for this. Without it, of the whole list. */
  only?: Destination;
  top: TopBarProps;
  /** Under the result on a wide screen. Without it the result stays over the camera. */
  aside?: ReactNode;
  places?: Place[];
}

export function ScannerView(props: ScannerViewProps): ReactElement {
  const { scanner, only, top, aside, places, actions, add } = props;
  const { mode, covered, outlined } = useStore(
    scanner,
    useShallow(({ mode, sheet, sight }) => ({
      mode,
      covered: sheet !== null,
      outlined: Boolean(sight?.corners),
    })),
  );
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const live = status === 'live';
  const bottomSpace = use(BottomSpaceContext);
  const { width, height } = useWindowDimensions();
  // A phone on its side has no height to spare for the result.
  const sideBySide = (useWide() || width > 1.5 * height) && aside !== undefined;
  const focused = useIsFocused();
  const demo = useServerInfo()?.demo ?? false;

  function shoot(): void {
    const lens = camera.current;
    if (!lens || !live || scanner.getState().preparing) return;
    buzz('tap');
    void scanner.scan([() => lens.still()], 'camera');
  }

  function choosePhotos(): void {
    pickBitmaps(MOST_PHOTOS).then(scanner.scan, showError);
  }

  function setCondition(condition: Condition): void {
    const shown = scannedOf(shownKeyOf(scanner.getState()) ?? '');
    if (shown && !shown.removed) revise(shown.key, { condition });
  }

  useWatching(scanner, camera, live && !covered);
  useToastsOnTop(focused);
  useShortcuts(
    focused
      ? {
          s: () => isSecondTap(scanner) || shoot(),
          ...Object.fromEntries(
            CONDITIONS.map((condition, index) => [index + 1, () => setCondition(condition)]),
          ),
        }
      : null,
  );

  // The slot keeps its height, so the guide stays put. A taller card grows over it.
  const reserved = !isTrouble(status) && mode !== 'page';
  const samples = demo && (
    <View className={cn(PANEL, 'p-2.5')}>
      <SampleOffer scanner={scanner} />
    </View>
  );
  const result = { scanner, add, actions, otherwise: samples };

  return (
    <View className="flex-1 flex-row">
      <Viewfinder
        ref={camera}
        onStatus={setStatus}
        resolution={mode === 'page' ? 'full' : 'card'}
        guide={{
          shape: mode === 'page' ? 'area' : 'card',
          hidden: outlined,
          children: live && <Hint scanner={scanner} />,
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
                  {mode !== 'page' && <LowResult {...result} />}
                </View>
              </View>
            )}
          </View>
        }
      >
        <SideTools {...{ scanner, only, demo }} />
      </Viewfinder>
      {sideBySide && (
        <View className="w-100 max-w-1/2 border-l border-rule bg-surface">
          <ScrollView contentContainerStyle={{ paddingBottom: bottomSpace }}>
            <View className="p-6">
              <WideResult {...result} />
            </View>
            {aside}
          </ScrollView>
        </View>
      )}
      <SpokenResult scanner={scanner} />
      {focused && <ScannerSheets {...{ scanner, only, places, actions }} />}
    </View>
  );
}
