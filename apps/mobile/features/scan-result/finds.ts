import { dollarsOf, inDollars, type TypedAmount } from '@tcscan/contracts/typed-amount';
import { valueOf } from '@tcscan/contracts/valuation';
import { isSettled, rangeOf, type Scanned } from '@/features/scanned';
import { createAccountStore } from '@/lib/session/account-store';

interface FindSettings {
  /** Null turns finds off. */
  from: TypedAmount | null;
  sound: boolean;
}

export const useFindSettings = createAccountStore<FindSettings>(
  { name: 'finds', version: 1 },
  () => ({ from: inDollars(20), sound: true }),
);

/** A doubtful card is a find only if every candidate is. */
export function isFind(record: Scanned, from = useFindSettings.getState().from): boolean {
  const value = isSettled(record)
    ? valueOf(record.chosen, record.copy).market
    : rangeOf(record)?.low;
  return from !== null && value != null && value >= dollarsOf(from);
}

export const useIsFind = (record: Scanned | undefined): boolean =>
  useFindSettings(({ from }) => record !== undefined && isFind(record, from));
