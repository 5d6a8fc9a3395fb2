import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import { PLAIN_COPY } from '@tcscan/contracts/copy';
import { takeAccountEntry } from '@/lib/session/account-store';
import { LIST, type Scanned } from './record';
import { newRecord, saveRecords } from './store';

/** A row of the list as release 0.1 stored it, all in one entry and newest first. */
interface Line {
  key: string;
  scanId: string | null;
  variants: PricedCard[];
  chosen: PricedCard;
  condition: Condition;
  quantity: number;
  entryId?: string;
}

const recordOf = ({ key, scanId, condition, ...line }: Line): Scanned => ({
  ...newRecord(key, LIST),
  ...line,
  status: 'settled',
  copy: { ...PLAIN_COPY, condition },
  corrections: { condition },
  scanId: scanId ?? undefined,
  inHistory: scanId !== null,
  entryConfirmed: line.entryId !== undefined,
});

export function carryOverList(): void {
  const read = ({ state }: { state: { lines: Line[] } }): Scanned[] =>
    state.lines.reverse().map(recordOf);
  saveRecords(takeAccountEntry('scan-sitting', read) ?? []);
}
