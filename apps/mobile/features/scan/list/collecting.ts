import type { CollectionItem } from '@tcscan/contracts/collection';
import { showToast } from '@/components/ui';
import { useDeviceCopy } from '@/features/collection/device-copy';
import { addEntries, removeEntries, type Addition } from '@/features/collection/edits';
import { correctInLot } from '@/features/vendor/lots/lot-queue';
import { useSession } from '@/lib/session/session';
import type { ScannedCard } from '@/features/cards/scanned-card';
import { addLine, editLine, lineOf, type ScanListItem } from './scan-list';

export const additionOf = ({ chosen, condition, quantity }: ScanListItem): Addition => ({
  ...chosen,
  condition,
  quantity,
});

function addEntry(addition: Addition): string | undefined {
  const { user } = useSession.getState();
  return user ? addEntries(user.id, [addition])[0]?.id : undefined;
}

export function collect(line: ScanListItem): void {
  const entryId = addEntry(additionOf(line));
  if (lineOf(line.key)) editLine(line.key, { entryId });
  else addLine({ ...line, entryId });
}

const entriesOf = ({ entryId }: ScanListItem): CollectionItem[] =>
  useDeviceCopy.getState().entries.filter(({ id }) => id === entryId);

export function uncollect(line: ScanListItem): void {
  removeEntries(entriesOf(line));
  editLine(line.key, { entryId: undefined });
}

function followInLot({ key, chosen, condition }: ScannedCard): void {
  correctInLot(key, { ...chosen, condition });
}

/** Edits a line. If it is in the collection already, the entry follows, or it would keep the wrong card. */
export function reviseLine(line: ScanListItem, edit: Partial<ScanListItem>): void {
  editLine(line.key, edit);
  const revised = { ...line, ...edit };
  const [entry] = entriesOf(line);
  const sameCard =
    revised.chosen.card.id === line.chosen.card.id && revised.condition === line.condition;
  if (!sameCard) followInLot(revised);
  if (!entry || (sameCard && revised.quantity === line.quantity)) return;
  removeEntries([entry]);
  const { binderId, purchasePriceTyped: purchasePrice } = entry;
  editLine(line.key, { entryId: addEntry({ ...additionOf(revised), binderId, purchasePrice }) });
  showToast('Changed in your collection too');
}

export function putInScanList(scanned: ScannedCard): void {
  const line = lineOf(scanned.key);
  if (line) return reviseLine(line, scanned);
  addLine({ ...scanned, quantity: 1 });
  followInLot(scanned);
}
