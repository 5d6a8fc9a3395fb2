import type { ReactElement, ReactNode } from 'react';
import { Skeleton, Text } from '@/components/ui';

/** Says why a section has nothing to show. */
export function SectionNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="small" tone="soft">
      {children}
    </Text>
  );
}

/** Stands in for what only the server has. */
export function NotLoaded({ loading }: { loading: boolean }): ReactElement {
  return loading ? (
    <Skeleton className="h-24" />
  ) : (
    <SectionNote>Reconnect to see this.</SectionNote>
  );
}
