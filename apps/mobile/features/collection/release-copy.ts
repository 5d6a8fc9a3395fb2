import { listBinders, type Binder } from '@tcscan/contracts/binders';
import { DOLLARS } from '@tcscan/contracts/books';
import {
  getCollectionTotals,
  listCollection,
  listSnapshots,
  NEW_ENTRY,
  totalsOfEntries,
  type CollectionItem,
  type PortfolioSnapshot,
} from '@tcscan/contracts/collection';
import type { Totals } from '@tcscan/contracts/valuation';
import { keyOf, seedRead } from '@/lib/api';
import { onAccountOpened, takeAccountEntry } from '@/lib/session/account-store';
import { listRequest, totalsRequest } from './cached-entries';

/** The collection as release 0.1 stored it, with its waiting edits already applied. */
interface ReleaseCopy {
  entries: CollectionItem[];
  complete: boolean;
  totals: Totals | null;
  binders: Binder[];
  snapshots: PortfolioSnapshot[];
  readAt: number;
}

function carryOver({ state }: { state: ReleaseCopy }): void {
  const { complete, totals, binders, snapshots } = state;
  const readAt = state.readAt || 1;
  const items = state.entries.map((entry) => ({ ...NEW_ENTRY, ...entry }));
  // The list is read afresh before any further page, so the cursor only says that there is more.
  const pages = [{ items, nextCursor: complete ? null : 'more' }];
  seedRead(
    [...keyOf(listCollection, listRequest({})), 'pages'],
    { pages, pageParams: [null] },
    readAt,
  );
  seedRead(keyOf(listBinders), { items: binders, nextCursor: null }, readAt);
  seedRead(keyOf(listSnapshots), { items: snapshots, nextCursor: null }, readAt);
  const key = keyOf(getCollectionTotals, totalsRequest({}, DOLLARS));
  if (totals) seedRead(key, { ...totalsOfEntries(items), ...totals }, readAt);
}

onAccountOpened(() => takeAccountEntry('collection', carryOver));
