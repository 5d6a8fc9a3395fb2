import { DOLLARS } from '@tcscan/contracts/books';
import type { CollectionQuery, CollectionSort } from '@tcscan/contracts/collection';
import type { Page } from '@tcscan/contracts/endpoint';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, toPage } from '../../db/paging';
import { collectionItems as items, nameKey } from '../../db/schema';
import { entriesMatching, paidIn, valuedEntries } from './valuation';

export type EntryRow = typeof items.$inferSelect;

/** 2 before 10, and OP01-009 before OP01-010. */
const numberOrder = sql`length(number_key), number_key COLLATE "C"`;

/** Every order but that by gain, which belongs to a purchase, keeps a card's entries together. */
function sortedIds(sort: Exclude<CollectionSort, 'newest'>, entries: SQL | undefined): SQL {
  const by = (source: SQL, order: SQL): SQL =>
    sql`SELECT entry.id FROM ${source} ORDER BY ${order}, card_id COLLATE "C", position DESC`;
  const valued = sql`${valuedEntries(entries)} entry`;
  const named = sql`(SELECT id, card_id, position FROM ${items} WHERE ${entries}) entry
    JOIN cards ON cards.id = card_id JOIN printings ON printings.id = printing_id`;
  switch (sort) {
    case 'value':
      return by(valued, sql`cents DESC NULLS LAST`);
    case 'gain':
      return by(valued, sql`quantity * (cents - ${paidIn(DOLLARS)}) DESC NULLS LAST`);
    case 'name':
      return by(named, sql`${nameKey}, set_name COLLATE "C", ${numberOrder}`);
    case 'set':
      return by(named, sql`lower(set_name) COLLATE "C", set_key COLLATE "C", ${numberOrder}`);
  }
}

/** The cursor is a position while newest come first, and otherwise the number of rows passed. */
export async function pageOfEntries(
  db: Database,
  userId: string,
  { sort, ids, cursor, limit, ...filter }: CollectionQuery,
): Promise<Page<EntryRow>> {
  const from = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const entries = and(
    entriesMatching(userId, filter),
    ids ? isAnyOf(items.id, ids.split(',')) : undefined,
  );
  if (sort === 'newest') {
    const rows = await db
      .select()
      .from(items)
      .where(and(entries, cursor ? lt(items.position, from) : undefined))
      .orderBy(desc(items.position))
      .limit(limit + 1);
    return toPage(rows, limit, ({ position }) => encodeCursor(position));
  }
  const page = sql`${sortedIds(sort, entries)} OFFSET ${from} LIMIT ${limit + 1}`;
  const sorted = (await db.rows<{ id: string }>(page)).map(({ id }) => id);
  const rows = await db
    .select()
    .from(items)
    .where(and(eq(items.userId, userId), isAnyOf(items.id, sorted)));
  rows.sort((a, b) => sorted.indexOf(a.id) - sorted.indexOf(b.id));
  return toPage(rows, limit, () => encodeCursor(from + limit));
}
