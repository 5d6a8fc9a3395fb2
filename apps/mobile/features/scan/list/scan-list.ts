import { valueAt } from '@tcscan/contracts/cards';
import { fromCents, toCents } from '@tcscan/contracts/money';
import { showError } from '@/components/ui';
import { countOf } from '@/lib/format';
import { createAccountStore } from '@/lib/session/account-store';
import { useUnsentWork } from '@/lib/session/unsent-work';
import type { ScannedCard } from '@/features/cards/scanned-card';

/** A line takes 2 to 5 KB, and Android's storage cannot read an entry over 2 MB. */
const MAX_LINES = 300;

export interface ScanListItem extends ScannedCard {
  quantity: number;
  /** Its entry in the collection, once added by itself. "Add all" then leaves it out. */
  entryId?: string;
}

/** The cards scanned since the list was last emptied, newest first. */
export const useScanList = createAccountStore<{ lines: ScanListItem[] }>(
  { name: 'scan-lines', version: 1 },
  () => ({ lines: [] }),
);

function change(edit: (lines: ScanListItem[]) => ScanListItem[]): void {
  useScanList.setState(({ lines }) => ({ lines: edit(lines) }));
}

export function editLine(key: string, edit: Partial<ScanListItem>): void {
  change((lines) => lines.map((line) => (line.key === key ? { ...line, ...edit } : line)));
}

export const lineOf = (key: string): ScanListItem | undefined =>
  useScanList.getState().lines.find((line) => line.key === key);

export function addLine(line: ScanListItem): void {
  if (useScanList.getState().lines.length < MAX_LINES) change((lines) => [line, ...lines]);
  else
    showError(
      `The list is full at ${MAX_LINES} scans, so this card is not counted. Add it to your collection or clear it.`,
    );
}

/** Returns a function that puts the lines back where they were. */
export function removeLines(removed: ScanListItem[]): () => void {
  const before = useScanList.getState().lines;
  const keysOf = (lines: ScanListItem[]): Set<string> => new Set(lines.map(({ key }) => key));
  const gone = keysOf(removed);
  change((lines) => lines.filter(({ key }) => !gone.has(key)));
  return () =>
    change((lines) => {
      const known = keysOf(before);
      const current = new Map([...removed, ...lines].map((line) => [line.key, line]));
      return [
        ...lines.filter(({ key }) => !known.has(key)),
        ...before.flatMap(({ key }) => current.get(key) ?? []),
      ];
    });
}

export interface Tally {
  cards: number;
  /** US dollars. Null when there are cards and none has a price. */
  value: number | null;
  unpriced: number;
  estimated: number;
}

export function tallyOf(lines: ScanListItem[]): Tally {
  const counts = { cards: 0, unpriced: 0, estimated: 0 };
  let cents = 0;
  for (const { chosen, condition, quantity } of lines) {
    const { market, estimated } = valueAt(chosen.prices, condition);
    counts.cards += quantity;
    if (market === null) counts.unpriced += quantity;
    else cents += toCents(market) * quantity;
    if (estimated) counts.estimated += quantity;
  }
  const priceless = counts.cards > 0 && counts.unpriced === counts.cards;
  return { ...counts, value: priceless ? null : fromCents(cents) };
}

export function useScanListWarning(): void {
  const count = useScanList(({ lines }) => tallyOf(lines.filter((line) => !line.entryId)).cards);
  useUnsentWork(
    count > 0 ? `Your list of ${countOf(count, 'scanned card')} is only on this device.` : null,
  );
}
