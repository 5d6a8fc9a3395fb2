import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { create } from 'zustand';

// Sheets and dialogs are views in one host, not `Modal`s: stacked or swapped ones can freeze iOS,
// and on Android each is a window of its own that the keyboard does not resize.

export interface OverlayProps {
  label: string;
  /** The back button, the screen reader's escape gesture or the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

const useOpenOverlays = create<string[]>(() => []);

const hiddenFromScreenReaders = (hidden: boolean) =>
  ({
    accessibilityElementsHidden: hidden,
    importantForAccessibility: hidden ? 'no-hide-descendants' : 'auto',
  }) as const;

/** Overlays draw above its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useOpenOverlays((open) => open.length > 0);
  return (
    <PortalProvider>
      <View collapsable={false} className="flex-1" {...hiddenFromScreenReaders(covered)}>
        {children}
      </View>
    </PortalProvider>
  );
}

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const covered = useOpenOverlays((open) => open.at(-1) !== id);
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    useOpenOverlays.setState((open) => [...open, id], true);
    // The newest listener hears the button first.
    const back = BackHandler.addEventListener('hardwareBackPress', () => (requestClose(), true));
    return () => {
      back.remove();
      useOpenOverlays.setState((open) => open.filter((other) => other !== id), true);
    };
  }, [id]);

  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        className="absolute inset-0"
        {...hiddenFromScreenReaders(covered)}
      >
        {children}
      </View>
    </Portal>
  );
}
