import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Draws above open sheets, which a browser stacks outside the app's root. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div className="pointer-events-none fixed inset-0 z-[10000] flex">{children}</div>,
    document.body,
  );
}
