import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { messageOf } from '@/lib/errors';
import { onFailure } from '@/lib/failures';
import { TAB_BAR } from '@/lib/layout';
import { Button } from './Button';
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
    <View className="items-center px-4">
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
            label="Undo"
            variant="ghost"
            onPress={() => {
              dismiss();
              Promise.resolve(undo()).catch(showError);
            }}
          />
        )}
      </View>
    </View>,
    undo || failed ? 7000 : 3500,
  );
}

export function showError(error: unknown): void {
  showToast(messageOf(error), { failed: true });
}

onFailure(showError);

const useOnTopRequests = create<number>(() => 0);
const HEADER_HEIGHT = 60;

/** Moves toasts to the top while `active`, where they cannot cover a shutter. */
export function useToastsOnTop(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    useOnTopRequests.setState((count) => count + 1);
    return () => useOnTopRequests.setState((count) => count - 1);
  }, [active]);
}

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const onTop = useOnTopRequests() > 0;
  return (
    <Toaster
      position={onTop ? 'top-center' : 'bottom-center'}
      offset={onTop ? top + HEADER_HEIGHT : bottom + TAB_BAR.height + 2 * TAB_BAR.margin}
    />
  );
}
