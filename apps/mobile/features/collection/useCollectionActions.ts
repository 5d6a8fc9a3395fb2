import type { CollectionItem } from '@tcscan/contracts/collection';
import { useMemo } from 'react';
import { showToast } from '@/components/ui';
import { useUser } from '@/lib/session/session';
import { useDeviceCopy } from './device-copy';
import { addEntries, nameOf, removeEntries, type Addition } from './edits';

interface CollectionActions {
  /** One raw Near Mint copy, unless told otherwise. */
  add: (addition: Addition, onUndo?: () => void) => void;
  addMany: (additions: Addition[], onUndo?: () => void) => void;
}

function takeBack(added: CollectionItem[]): void {
  const current = new Map(useDeviceCopy.getState().entries.map((entry) => [entry.id, entry]));
  removeEntries(added.map((entry) => current.get(entry.id) ?? entry));
}

/** Adds at once, also offline, and says so in a toast with Undo. */
export function useCollectionActions(): CollectionActions {
  const { id: userId } = useUser();
  return useMemo(() => {
    function addMany(additions: Addition[], onUndo?: () => void): void {
      const added = addEntries(userId, additions);
      showToast(`Added ${nameOf(added)} to your collection`, {
        undo() {
          takeBack(added);
          onUndo?.();
        },
      });
    }
    return { add: (addition, onUndo) => addMany([addition], onUndo), addMany };
  }, [userId]);
}
