import { showToast } from '@/components/ui';
import { addEntries, nameOf, removeEntries, type Addition } from './edits';

function addMany(additions: Addition[], onUndo?: () => void): void {
  const added = addEntries(additions);
  showToast(`Added ${nameOf(added)} to your collection`, {
    undo() {
      removeEntries(added);
      onUndo?.();
    },
  });
}

const actions = { add: (addition: Addition) => addMany([addition]), addMany };

/** Adds at once, also offline, and says so in a toast with Undo. */
export const useCollectionActions = (): typeof actions => actions;
