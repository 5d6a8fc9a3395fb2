import type { ScannedCard } from '@/features/cards/scanned-card';
import { addEntries, removeEntryIds, type Addition } from '@/features/collection/edits';
import { addLine, editLine, lineOf, type ScanListItem } from './scan-list';

export const additionOf = ({ chosen, condition, quantity }: ScanListItem): Addition => ({
  ...chosen,
  condition,
  quantity,
});

export function collect(line: ScanListItem): void {
  editLine(line.key, { entryId: addEntries([additionOf(line)])[0]?.id });
}

export function uncollect({ key, entryId }: ScanListItem): void {
  if (entryId) removeEntryIds([entryId]);
  editLine(key, { entryId: undefined });
}

export function reviseLine(line: ScanListItem, edit: Partial<ScanListItem>): void {
  editLine(line.key, edit);
}

export function putInScanList(scanned: ScannedCard): void {
  if (lineOf(scanned.key)) editLine(scanned.key, scanned);
  else addLine({ ...scanned, quantity: 1 });
}
