import type { ReactNode } from 'react';

/** On a phone the toaster raises itself. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
