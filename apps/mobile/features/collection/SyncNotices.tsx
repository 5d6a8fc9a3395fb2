import type { ReactElement } from 'react';
import { Notice, WaitingChanges } from '@/components/shell/WaitingChanges';
import { Button } from '@/components/ui';
import { countOf, formatDateTime } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { editWrite } from './edit-queue';
import type { CollectionView } from './useCollection';

/** What has not reached the server, and what the server would not take. */
export function SyncNotices({ view }: { view: CollectionView }): ReactElement {
  const online = useOnline();
  const writes = editWrite.usePending();
  const waiting = writes.filter(({ state }) => state !== 'refused');
  const cutOff = view.cutOff || waiting.some(({ reason }) => reason);
  const lines = [
    waiting.length > 0 && `${countOf(waiting.length, 'edit')} waiting to be sent`,
    view.asOf > 1 && `Prices as of ${formatDateTime(view.asOf)}`,
    view.cutOff && view.partial && 'Only the newest cards are kept on this device',
  ].filter(Boolean);

  return (
    <>
      {cutOff && lines.length > 0 && (
        <Notice
          title={online ? "Can't reach the server" : "You're offline"}
          text={lines.join('\n')}
        >
          <Button compact label="Retry" variant="ghost" onPress={() => view.entries.refetch()} />
        </Notice>
      )}
      <WaitingChanges writes={writes.filter(({ state }) => state === 'refused')} />
    </>
  );
}
