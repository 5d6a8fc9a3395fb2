import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { listBinders } from '@tcscan/contracts/binders';
import { getCard, listPrintings, listSetCards, searchCards } from '@tcscan/contracts/catalog';
import { getCollectionTotals, listCollection, listSnapshots } from '@tcscan/contracts/collection';
import { listDeals } from '@tcscan/contracts/deals';
import type { Endpoint } from '@tcscan/contracts/endpoint';
import { getLot, listLots } from '@tcscan/contracts/lots';
import { getCardPrices } from '@tcscan/contracts/prices';
import { getRates } from '@tcscan/contracts/rates';
import { listScans } from '@tcscan/contracts/scan';
import { getShow, listExpenses, listShows } from '@tcscan/contracts/shows';
import { getStockTotals, listStock } from '@tcscan/contracts/stock';
import { getTicket, listTickets } from '@tcscan/contracts/tickets';
import { listWishlist } from '@tcscan/contracts/wishlist';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { z } from 'zod';
import { openAccountFolder } from '@/lib/session/account-store';
import { queryClient } from './query-client';

// The replies of these endpoints are stored for the account, one entry each, and put back into the
// query cache at the start. A group that is full drops what was read longest ago.

interface Group {
  endpoints: (Endpoint & { reply: z.ZodType })[];
  maxCharacters: number;
  maxAgeMs: number;
}

export const PRICES_KEPT_MS = millisecondsInDay;

const GROUPS: Group[] = [
  {
    endpoints: [getCard, getCardPrices, searchCards, listPrintings, listSetCards],
    maxCharacters: 2_000_000,
    maxAgeMs: PRICES_KEPT_MS,
  },
  {
    endpoints: [
      ...[listCollection, getCollectionTotals, listSnapshots, listBinders, listWishlist, listScans],
      ...[listLots, getLot, listStock, getStockTotals, listDeals, listShows, getShow, listExpenses],
      ...[listTickets, getTicket, getRates],
    ],
    maxCharacters: 6_000_000,
    maxAgeMs: Infinity,
  },
];

/** Android cannot read an entry above 2 MB, and a character can take more than a byte. */
const MAX_READ_CHARACTERS = 1_500_000;
const KEPT_PAGES = 5;
/** A poll that brings nothing new is stored only this often. */
const SAME_REPLY_MS = 10 * millisecondsInMinute;

interface KeptRead {
  queryKey: QueryKey;
  data: unknown;
  readAt: number;
  characters: number;
}

const rules = new Map(
  GROUPS.flatMap((group) => group.endpoints.map(({ path, reply }) => [path, { group, reply }])),
);
for (const path of rules.keys()) queryClient.setQueryDefaults([path], { gcTime: Infinity });

const ruleOf = ([path]: QueryKey) => rules.get(path as string);
const isPaged = (queryKey: QueryKey): boolean => queryKey.at(-1) === 'pages';

/** By the hash of the query's key. */
const kept = new Map<string, KeptRead>();

/** A reply from elsewhere than its own call. It is shown, and read again when a screen needs it. */
export function seedRead(queryKey: QueryKey, data: unknown, readAt = Date.now()): void {
  queryClient.setQueryData(queryKey, data, { updatedAt: readAt });
  queryClient.getQueryCache().get(hashKey(queryKey))?.invalidate();
}

/** Null for a reply that is too old, or that today's contract no longer describes. */
function usable(read: KeptRead): KeptRead | null {
  const rule = ruleOf(read.queryKey);
  if (!rule || Date.now() - read.readAt > rule.group.maxAgeMs) return null;
  const pages = isPaged(read.queryKey) ? (read.data as InfiniteData<unknown>).pages : [read.data];
  return pages.every((page) => rule.reply.safeParse(page).success) ? read : null;
}

const store = openAccountFolder(
  'reads',
  (read: KeptRead) => ({ hash: hashKey(read.queryKey), read: usable(read) }),
  (stored) => {
    kept.clear();
    for (const { hash, read } of stored) {
      if (read) kept.set(hash, read);
      if (read) seedRead(read.queryKey, read.data, read.readAt);
      // Later, since the folder may not be open yet.
      else queueMicrotask(() => kept.has(hash) || store(hash, null));
    }
  },
);

function drop(hash: string): void {
  kept.delete(hash);
  store(hash, null);
}

function makeRoom(group: Group): void {
  const newestFirst = [...kept]
    .filter(([, { queryKey }]) => ruleOf(queryKey)?.group === group)
    .sort(([, a], [, b]) => b.readAt - a.readAt);
  let room = group.maxCharacters;
  for (const [hash, { characters }] of newestFirst) {
    if ((room -= characters) >= 0) continue;
    const query = queryClient.getQueryCache().get(hash);
    if (query?.getObserversCount()) continue;
    drop(hash);
    if (query) queryClient.getQueryCache().remove(query);
  }
}

/** The first pages of a list, with a cursor that leads on from them. */
function firstPages(list: InfiniteData<unknown>): InfiniteData<unknown> {
  const { pages, pageParams } = list;
  if (pages.length <= KEPT_PAGES) return list;
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

function keep({ queryKey, queryHash, state }: Query): void {
  const [group, earlier] = [ruleOf(queryKey)?.group, kept.get(queryHash)];
  const readAt = state.dataUpdatedAt;
  if (!group || state.data === undefined) return;
  if (earlier?.data === state.data && readAt - earlier.readAt < SAME_REPLY_MS) return;
  const data = isPaged(queryKey) ? firstPages(state.data as InfiniteData<unknown>) : state.data;
  const read = { queryKey, data, readAt, characters: JSON.stringify(data).length };
  if (read.characters > MAX_READ_CHARACTERS) return drop(queryHash);
  kept.set(queryHash, { ...read, data: state.data });
  store(queryHash, read);
  makeRoom(group);
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'updated') keep(query as Query);
});
