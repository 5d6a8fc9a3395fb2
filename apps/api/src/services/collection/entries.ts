import {
  copyOfEntry,
  MAX_ENTRIES,
  NEW_ENTRY,
  slabFaultOf,
  withChanges,
  type CollectionItem,
  type CollectionQuery,
  type EntryChanges,
  type EntryFields,
  type NewEntry,
} from '@tcscan/contracts/collection';
import { foreignLanguage } from '@tcscan/contracts/copy';
import type { Page } from '@tcscan/contracts/endpoint';
import { dollarsOf } from '@tcscan/contracts/typed-amount';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { collectionItems as items } from '../../db/schema';
import { newId } from '../../db/schema/columns';
import { found, invalidField, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { withPrices } from '../prices/priced-copies';
import type { Binders } from './binders';
import { pageOfEntries, type EntryRow } from './entry-pages';
import { storeValues } from './valuation';

const ownEntries = (userId: string, ids: string[]): SQL | undefined =>
  and(eq(items.userId, userId), isAnyOf(items.id, ids));

/** A card that becomes a slab must name its company and grade, if only as null for unknown. */
function changed(current: EntryFields, changes: Partial<EntryFields>): EntryFields {
  const fields = withChanges(current, changes);
  if (fields.kind === 'graded' && current.kind === 'raw') {
    if (changes.gradeCompany === undefined)
      throw invalidField('gradeCompany', 'Choose the grading company.');
    if (changes.gradeValue === undefined)
      throw invalidField('gradeValue', 'Enter the grade on the slab.');
  }
  const fault = slabFaultOf(fields);
  if (fault) throw invalidField(fault.field, fault.message);
  return fields;
}

export async function requireRoom(db: Database, userId: string, more: number): Promise<void> {
  if ((await db.$count(items, eq(items.userId, userId))) + more <= MAX_ENTRIES) return;
  const most = MAX_ENTRIES.toLocaleString('en');
  throw new Refusal('conflict', `A collection can have at most ${most} entries.`);
}

export class Entries {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly binders: Binders,
  ) {}

  async list(userId: string, query: CollectionQuery): Promise<Page<CollectionItem>> {
    const page = await pageOfEntries(this.db, userId, query);
    return { ...page, items: await this.present(page.items) };
  }

  async get(userId: string, id: string): Promise<CollectionItem> {
    const rows = await this.db
      .select()
      .from(items)
      .where(ownEntries(userId, [id]));
    return found((await this.present(rows))[0], 'entry');
  }

  /** Gives the entries' ids. One that the user has already stays as it is. */
  async add(userId: string, entries: NewEntry[]): Promise<string[]> {
    if (entries.length === 0) return [];
    await requireRoom(this.db, userId, entries.length);
    const cards = await this.cards.byIds(entries.map(({ cardId }) => cardId));
    const binderIds = await this.binders.stillOwned(
      userId,
      entries.map(({ binderId }) => binderId),
    );
    const values = entries.map(({ id = newId(), cardId, binderId, language = null, ...fields }) => {
      const { card } = found(cards.get(cardId), 'card');
      return {
        ...changed(NEW_ENTRY, fields),
        id,
        userId,
        cardId: card.id,
        language: foreignLanguage(card, language),
        binderId: binderId && binderIds.has(binderId) ? binderId : null,
      };
    });
    await this.db.insert(items).values(values).onConflictDoNothing();
    const ids = values.map(({ id }) => id);
    await storeValues(this.db, ownEntries(userId, ids));
    return ids;
  }

  async addOne(userId: string, entry: NewEntry): Promise<CollectionItem> {
    return this.get(userId, onlyRow(await this.add(userId, [entry])));
  }

  /** A move into a binder that has since been deleted leaves the entry in none, as the deletion would have. */
  async update(userId: string, id: string, changes: EntryChanges): Promise<CollectionItem> {
    const binderIds = await this.binders.stillOwned(userId, [changes.binderId]);
    const own = ownEntries(userId, [id]);
    const current = found(
      (await this.db.select().from(items).where(own).for('update'))[0],
      'entry',
    );
    const { card } = await this.cards.require(changes.cardId ?? current.cardId);
    const fields = changed(current, changes);
    if (changes.binderId && !binderIds.has(changes.binderId)) fields.binderId = null;
    await this.db
      .update(items)
      .set({ ...fields, cardId: card.id, language: foreignLanguage(card, fields.language) })
      .where(own);
    await storeValues(this.db, own);
    return this.get(userId, id);
  }

  /** Gives the ids that were there to remove. */
  async remove(userId: string, ids: string[]): Promise<string[]> {
    const rows = await this.db
      .delete(items)
      .where(ownEntries(userId, ids))
      .returning({ id: items.id });
    return rows.map(({ id }) => id);
  }

  private async present(rows: EntryRow[]): Promise<CollectionItem[]> {
    const copies = rows.map((row) => ({ ...row, slab: copyOfEntry(row).slab }));
    return (await withPrices(this.db, this.cards, copies)).map((row) => ({
      ...row,
      purchasePrice: dollarsOf(row.purchasePrice),
      purchasePriceTyped: row.purchasePrice,
      addedAt: row.addedAt.toISOString(),
    }));
  }
}
