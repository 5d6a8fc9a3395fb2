import { CONDITIONS } from '@tcscan/contracts/cards';
import { useIsFocused } from 'expo-router';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useStore } from 'zustand';
import { Button, EmptyState, Text } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import { Rise } from '@/components/ui/Rise';
import { useToastsOnTop } from '@/components/ui/toast';
import { Viewfinder } from '@/features/camera/Viewfinder';
import { cn } from '@/lib/cn';
import { useWide } from '@/lib/layout';
import { CaptureBar } from './CaptureBar';
import { CardChooser } from './CardChooser';
import { OutcomePanel } from './OutcomePanel';
import { SampleOffer } from './SampleOffer';
import type { ScannedCard } from '@/features/cards/scanned-card';
import type { Scanner } from './scanner-store';
import { useShortcuts } from './shortcuts';
import { useAnnouncement } from './useAnnouncement';
import { useCapture } from './useCapture';
import { ViewfinderNotes } from './ViewfinderNotes';

interface ScannerViewProps {
  scanner: Scanner;
  /** Over the camera, and dark like it. */
  header: ReactNode;
  /** Under the header. The result gives way to it, so that the camera keeps its least height. */
  banner?: ReactNode;
  /** The buttons on a result. */
  actions: (scanned: ScannedCard) => ReactNode;
  /** Under the result, where the screen is wide enough. */
  aside?: ReactNode;
  /** Part of another screen or sheet. */
  embedded?: boolean;
  /** Something covers the camera, so hands-free waits. */
  paused?: boolean;
}

export function ScannerView({
  scanner,
  header,
  banner,
  actions,
  aside,
  embedded = false,
  paused = false,
}: ScannerViewProps): ReactElement {
  const { shown, sending, chooser, openChooser, revise, dismiss } = useStore(scanner);
  const capture = useCapture(scanner, paused);
  const bottomSpace = use(BottomSpaceContext);
  const sideBySide = useWide() && !embedded;
  const focused = useIsFocused();
  const announcement = useAnnouncement(shown);
  const busy = capture.preparing || sending.some((order) => order > (shown?.order ?? 0));
  const hasCamera = capture.status === 'live' || capture.status === 'starting';

  useToastsOnTop(focused && !chooser && !paused);
  useShortcuts(
    focused
      ? {
          s: capture.shoot,
          ...Object.fromEntries(
            CONDITIONS.map((condition, index) => [index + 1, () => revise({ condition })]),
          ),
        }
      : null,
  );

  function searchAfresh(): void {
    dismiss();
    openChooser('search');
  }

  return (
    <View className={cn('flex-1', sideBySide && 'flex-row')}>
      <ScopedTheme theme="dark">
        <View className={cn('flex-1 bg-canvas', banner ? 'min-h-68' : 'min-h-52')}>
          {header}
          {banner}
          <Viewfinder
            ref={capture.camera}
            onStatus={capture.setStatus}
            alternatives={
              <>
                <Button
                  label="Choose a photo"
                  icon={ImageIcon}
                  variant={capture.status === 'denied' ? 'outline' : 'primary'}
                  loading={busy}
                  onPress={capture.choosePhoto}
                />
                <Button
                  label="Search manually"
                  icon={MagnifyingGlassIcon}
                  variant="outline"
                  onPress={searchAfresh}
                />
              </>
            }
          >
            <ViewfinderNotes scanner={scanner} capture={capture} busy={busy} />
          </Viewfinder>
        </View>
      </ScopedTheme>
      <View
        className={cn('border-rule bg-surface', sideBySide ? 'w-100 border-l' : 'shrink border-t')}
        style={{ paddingBottom: bottomSpace }}
      >
        <ScrollView
          className={cn(!sideBySide && 'grow-0')}
          contentContainerClassName="w-full max-w-xl grow self-center"
        >
          {shown ? (
            // The last card's price must not pass for the next one's.
            <View
              aria-busy={busy}
              className={cn(sideBySide ? 'p-6' : 'px-4 pt-3', busy && 'opacity-30')}
            >
              <Rise key={shown.key}>
                <OutcomePanel
                  scanner={scanner}
                  outcome={shown}
                  embedded={embedded}
                  actions={actions}
                />
              </Rise>
            </View>
          ) : (
            sideBySide && (
              <View className="grow justify-center">
                <EmptyState
                  icon={ScanIcon}
                  title="Hold a card up to the camera"
                  message="Its price appears here. Press S to scan, and 1 to 5 for the condition."
                />
              </View>
            )
          )}
          {sideBySide && aside}
        </ScrollView>
        {!(shown && hasCamera) && <SampleOffer capture={capture} />}
        {hasCamera ? <CaptureBar capture={capture} /> : <View className="h-2" />}
      </View>
      {Platform.OS === 'web' && (
        <Text
          aria-live="polite"
          role="status"
          className="absolute size-px overflow-hidden opacity-0"
        >
          {announcement}
        </Text>
      )}
      <CardChooser
        mode={chooser}
        onClose={() => openChooser(null)}
        photoUri={shown?.shot?.photo.uri ?? null}
        candidates={shown?.reply?.candidates ?? []}
        twinCount={shown?.reply?.twinCount}
        current={shown?.scanned?.chosen.card}
        onChoose={scanner.getState().choose}
      />
    </View>
  );
}
