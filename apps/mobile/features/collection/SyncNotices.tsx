import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { countOf, formatDateTime } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { editQueue, useWaitingEditCount } from './edit-queue';
import type { CollectionView } from './useCollection';

function Notice({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-card border border-rule bg-surface py-1.5 pr-1 pl-3">
      {children}
    </View>
  );
}

/** What has not reached the server, and what the server would not take. */
export function SyncNotices({ view }: { view: CollectionView }): ReactElement {
  const online = useOnline();
  const waiting = useWaitingEditCount();
  const refused = editQueue.usePending().filter(({ refusal }) => refusal);
  const lines = [
    waiting > 0 && `${countOf(waiting, 'edit')} waiting to be sent`,
    view.asOf > 0 && `Prices as of ${formatDateTime(view.asOf)}`,
    view.partial && 'Only the newest cards are kept on this device',
  ].filter(Boolean);

  return (
    <>
      {view.cutOff && lines.length > 0 && (
        <Notice>
          <View role="status" className="flex-1">
            <Text variant="name">{online ? "Can't reach the server" : "You're offline"}</Text>
            <Text variant="caption">{lines.join('\n')}</Text>
          </View>
          <Button compact label="Retry" variant="ghost" onPress={() => view.entries.refetch()} />
        </Notice>
      )}
      {refused.map(({ key, job, refusal }) => (
        <Notice key={key}>
          <View className="flex-1">
            <Text variant="name" tone="danger">
              Not saved: {job.label}
            </Text>
            <Text variant="caption">{refusal}</Text>
          </View>
          <Button compact label="Dismiss" variant="ghost" onPress={() => editQueue.discard(key)} />
        </Notice>
      ))}
    </>
  );
}
