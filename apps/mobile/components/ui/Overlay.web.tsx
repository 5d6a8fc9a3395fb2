import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

// In a browser a `Modal` is a portal already, and it traps the focus.

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
