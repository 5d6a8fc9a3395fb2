import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { cn } from '@/lib/cn';
import { messageOf } from '@/lib/errors';
import { onFailure } from '@/lib/failures';
import { TAB_BAR } from '@/lib/layout';
import { Button } from './Button';
import { forgetLastTap } from './double-tap';
import { Icon } from './Icon';
import { Text } from './Text';
import { presentToast, Toaster } from './toaster';

interface ToastOptions {
  undo?: () => unknown;
  failed?: boolean;
}

export function showToast(message: string, { undo, failed }: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  const dismiss = presentToast(
    <ToastRow>
      <View
        role={failed ? 'alert' : 'status'}
        className="min-h-13 w-full max-w-100 flex-row items-center gap-3 rounded-card border border-rule bg-overlay py-1 pr-1 pl-3"
      >
        <Icon
          icon={failed ? WarningIcon : CheckIcon}
          tone={failed ? 'danger' : 'gain'}
          weight="bold"
        />
        <Text variant="small" className="flex-1 py-1 pr-2">
          {message}
        </Text>
        {undo && (
          <Button
            compact
            guardsSpot
            label="Undo"
            variant="ghost"
            onPress={() => {
              dismiss();
              Promise.resolve(undo()).catch(showError);
            }}
          />
        )}
      </View>
    </ToastRow>,
    undo || failed ? 7000 : 3500,
  );
}

export function showError(error: unknown): void {
  forgetLastTap();
  showToast(messageOf(error), { failed: true });
}

onFailure(showError);

type Place = 'underHeader' | 'overTitle' | 'overSheet';

const usePlaceRequests = create<Record<Place, number>>(() => ({
  underHeader: 0,
  overTitle: 0,
  overSheet: 0,
}));
const HEADER_HEIGHT = 60;
const EDGE_GAP = 4;

function usePlace(place: Place, active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const count = (change: number): void =>
      usePlaceRequests.setState((requests) => ({ [place]: requests[place] + change }));
    count(1);
    return () => count(-1);
  }, [place, active]);
}

/** Moves toasts to the top while `active`, where they cannot cover a shutter. */
export const useToastsOnTop = (active: boolean): void => usePlace('underHeader', active);

/** Moves toasts to the screen's upper edge, clear of the fields and buttons of an open sheet. */
export const useToastsOverSheet = (): void => usePlace('overSheet', true);

/** Moves toasts over the screen's title while `active`, clear of a form's fields and buttons. */
export const useToastsOverTitle = (active: boolean): void => usePlace('overTitle', active);

function ToastRow({ children }: { children: ReactNode }): ReactElement {
  const besideBack = usePlaceRequests(({ overTitle, overSheet }) => overTitle > 0 && !overSheet);
  return <View className={cn('items-center px-4', besideBack && 'ml-9')}>{children}</View>;
}

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { underHeader, overTitle, overSheet } = usePlaceRequests();
  const atEdge = overTitle + overSheet > 0;
  return atEdge || underHeader > 0 ? (
    <Toaster position="top-center" offset={top + (atEdge ? EDGE_GAP : HEADER_HEIGHT)} />
  ) : (
    <Toaster position="bottom-center" offset={bottom + TAB_BAR.height + 2 * TAB_BAR.margin} />
  );
}
