import {
  MAX_ENTRIES,
  NEW_ENTRY,
  slabFaultOf,
  withChanges,
  type CollectionFilter,
  type CollectionItem,
  type EntryFields,
  type NewEntry,
} from '@tcscan/contracts/collection';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { dollarsOf } from '@tcscan/contracts/typed-amount';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, toPage } from '../../db/paging';
import { collectionItems as items } from '../../db/schema';
import { found, invalidField, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import type { Binders } from './binders';
import { entriesMatching, slabValuesOf, storeValues } from './valuation';

type EntryRow = typeof items.$inferSelect;

const ownEntries = (userId: string, ids: string[]): SQL | undefined =>
  and(eq(items.userId, userId), isAnyOf(items.id, ids));

function checked(fields: EntryFields): EntryFields {
  const fault = slabFaultOf(fields);
  if (fault) throw invalidField(fault.field, fault.message);
  return fields;
}

export class Entries {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly binders: Binders,
  ) {}

  async list(userId: string, query: PageQuery & CollectionFilter): Promise<Page<CollectionItem>> {
    const older = query.cursor
      ? lt(items.position, decodeCursor(query.cursor, z.int()))
      : undefined;
    const rows = await this.db
      .select()
      .from(items)
      .where(and(entriesMatching(userId, query), older))
      .orderBy(desc(items.position))
      .limit(query.limit + 1);
    const page = toPage(rows, query.limit, ({ position }) => encodeCursor(position));
    return { ...page, items: await this.present(userId, page.items) };
  }

  async add(userId: string, entries: NewEntry[]): Promise<CollectionItem[]> {
    if (entries.length === 0) return [];
    if ((await this.db.$count(items, eq(items.userId, userId))) + entries.length > MAX_ENTRIES) {
      const most = MAX_ENTRIES.toLocaleString('en');
      throw new Refusal('conflict', `A collection can have at most ${most} entries.`);
    }
    const cards = await this.cards.byIds(entries.map(({ cardId }) => cardId));
    const values = entries.map(({ id, cardId, ...fields }) => ({
      ...checked(withChanges(NEW_ENTRY, fields)),
      id,
      userId,
      cardId: found(cards.get(cardId), 'card').card.id,
    }));
    await this.binders.requireOwned(
      userId,
      values.map(({ binderId }) => binderId),
    );
    const rows = await this.db.insert(items).values(values).onConflictDoNothing().returning();
    if (rows.length < entries.length) throw new Refusal('conflict', 'That entry exists already.');
    await storeValues(
      this.db,
      ownEntries(
        userId,
        rows.map(({ id }) => id),
      ),
    );
    return this.present(userId, rows);
  }

  async update(userId: string, id: string, changes: Partial<EntryFields>): Promise<CollectionItem> {
    await this.binders.requireOwned(userId, [changes.binderId]);
    const own = ownEntries(userId, [id]);
    const [current] = await this.db.select().from(items).where(own).for('update');
    const fields = checked(withChanges(found(current, 'entry'), changes));
    const rows = await this.db.update(items).set(fields).where(own).returning();
    await storeValues(this.db, own);
    return (await this.present(userId, rows))[0];
  }

  /** Gives the ids that were there to remove. */
  async remove(userId: string, ids: string[]): Promise<string[]> {
    const rows = await this.db
      .delete(items)
      .where(ownEntries(userId, ids))
      .returning({ id: items.id });
    return rows.map(({ id }) => id);
  }

  private async present(userId: string, rows: EntryRow[]): Promise<CollectionItem[]> {
    const slabIds = rows.filter(({ kind }) => kind === 'graded').map(({ id }) => id);
    const cards = await this.cards.byIds(rows.map(({ cardId }) => cardId));
    const slabValues = await slabValuesOf(this.db, ownEntries(userId, slabIds));
    return rows.map((row) => ({
      ...row,
      ...found(cards.get(row.cardId), 'card'),
      purchasePrice: dollarsOf(row.purchasePrice),
      purchasePriceTyped: row.purchasePrice,
      addedAt: row.addedAt.toISOString(),
      slabValue: slabValues.get(row.id) ?? null,
    }));
  }
}
