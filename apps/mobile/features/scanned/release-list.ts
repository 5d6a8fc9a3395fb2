import { conditionSchema, pricedCardSchema } from '@tcscan/contracts/cards';
import { PLAIN_COPY } from '@tcscan/contracts/copy';
import { z } from 'zod';
import { takeAccountEntry } from '@/lib/session/account-store';
import { LIST, type Scanned } from './record';
import { newRecord, saveRecords } from './store';

/** A row of the list as release 0.1 stored it, all in one entry and newest first. */
const lineSchema = z.object({
  key: z.string(),
  scanId: z.string().nullable(),
  variants: z.array(pricedCardSchema),
  chosen: pricedCardSchema,
  condition: conditionSchema,
  quantity: z.number(),
  entryId: z.string().optional(),
});

const recordOf = ({ key, scanId, condition, ...line }: z.infer<typeof lineSchema>): Scanned => ({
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
  const read = ({ state }: { state: { lines: unknown[] } }): Scanned[] =>
    state.lines
      .flatMap((line) => lineSchema.safeParse(line).data ?? [])
      .reverse()
      .map(recordOf);
  saveRecords(takeAccountEntry('scan-sitting', read) ?? []);
}
