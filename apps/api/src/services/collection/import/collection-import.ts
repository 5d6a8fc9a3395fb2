import type { User } from '@tcscan/contracts/account';
import { MAX_BINDERS } from '@tcscan/contracts/binders';
import { entryFieldsOf } from '@tcscan/contracts/collection';
import {
  PREVIEW_ROWS,
  type ImportResult,
  type PastImport,
} from '@tcscan/contracts/collection-files';
import type { Page } from '@tcscan/contracts/endpoint';
import { and, desc, eq, isNotNull, notExists, sql, sum } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { binders, collectionItems as items } from '../../../db/schema';
import { newId, timeOfId } from '../../../db/schema/columns';
import { found, Refusal } from '../../../errors';
import type { Platform } from '../../../platform';
import type { RateLimit } from '../../../platform/rate-limits';
import type { CardReader } from '../../catalog/card-reader';
import { newestRates } from '../../catalog/exchange-rates';
import { given, giveWay, inBatches } from '../../catalog/write/batches';
import { requireRoom } from '../entries';
import { VALUE_COLUMNS, valuesToStore } from '../valuation';
import { readCollectionFile, type ReadFile } from './read-file';
import { RowMatcher, type MatchedRow } from './row-matcher';

const IMPORTS: RateLimit = { of: 'imports', max: 200, windowMinutes: 60 };
const LISTED_IMPORTS = 20;
const ENTRIES_WORTH_ANALYZING = 2000;

const ENTRY_COLUMNS = {
  place: 'int',
  id: 'text',
  cardId: 'text',
  kind: 'text',
  condition: 'text',
  gradeCompany: 'text',
  gradeValue: 'float8',
  cert: 'text',
  language: 'text',
  unlistedVariant: 'text',
  quantity: 'int',
  purchasePrice: 'text',
  binderId: 'text',
  addedAt: 'timestamptz',
};

export type PreparedImport = ReadFile & { currency: string };

export class CollectionImport {
  private readonly db: Database;

  constructor(
    private readonly platform: Platform,
    private readonly cards: CardReader,
  ) {
    this.db = platform.db;
  }

  /** The slow part, which writes nothing. */
  async read(user: User, upload: Blob): Promise<PreparedImport> {
    await this.platform.spendRate(IMPORTS, user.id);
    const { perDollar } = await newestRates(this.db);
    const currency = perDollar[user.currency] ? user.currency : 'USD';
    const matcher = new RowMatcher(this.db, this.platform.demo);
    return { ...(await readCollectionFile(upload, { currency, perDollar }, matcher)), currency };
  }

  /** A dry run is refused where the import would be. */
  async finish(
    userId: string,
    { entries, ...file }: PreparedImport,
    dryRun = false,
  ): Promise<ImportResult> {
    await requireRoom(this.db, userId, entries.length);
    const importId = dryRun || entries.length === 0 ? null : newId();
    const binderIds = await this.bindersFor(userId, entries, importId);
    if (importId) await this.insert(userId, importId, entries, binderIds);

    const first = entries.slice(0, PREVIEW_ROWS);
    const cards = await this.cards.byIds(first.map(({ cardId }) => cardId));
    return {
      ...file,
      importId,
      added: entries.length,
      cardCount: entries.reduce((copies, { quantity }) => copies + quantity, 0),
      warnings: entries.flatMap(({ line, warning }) => (warning ? { line, reason: warning } : [])),
      preview: first.map((entry) => ({
        ...entry,
        card: found(cards.get(entry.cardId), 'card').card,
      })),
    };
  }

  async list(userId: string): Promise<Page<PastImport>> {
    const rows = await this.db
      .select({
        id: sql<string>`${items.importId}`,
        cardCount: sum(items.quantity).mapWith(Number),
      })
      .from(items)
      .where(and(eq(items.userId, userId), isNotNull(items.importId)))
      .groupBy(items.importId)
      .orderBy(desc(items.importId))
      .limit(LISTED_IMPORTS);
    return {
      items: rows.map((row) => ({ ...row, importedAt: timeOfId(row.id).toISOString() })),
      nextCursor: null,
    };
  }

  async undo(userId: string, importId: string): Promise<{ removed: number }> {
    const imported = and(eq(items.userId, userId), eq(items.importId, importId));
    const removed = found((await this.db.$count(items, imported)) || null, 'import');
    await this.db.delete(items).where(imported);
    const contents = this.db
      .select()
      .from(items)
      .where(and(eq(items.userId, userId), eq(items.binderId, binders.id)));
    await this.db
      .delete(binders)
      .where(and(eq(binders.userId, userId), eq(binders.importId, importId), notExists(contents)));
    return { removed };
  }

  /** Ids by name. With an `importId`, it creates those that the user lacks. */
  private async bindersFor(
    userId: string,
    entries: MatchedRow[],
    importId: string | null,
  ): Promise<Map<string, string>> {
    const owned = await this.db
      .select()
      .from(binders)
      .where(eq(binders.userId, userId))
      .orderBy(desc(binders.createdAt))
      .for('key share');
    const names = new Set(entries.flatMap(({ binder }) => binder ?? []));
    const lacking = [...names.difference(new Set(owned.map(({ name }) => name)))];
    if (owned.length + lacking.length > MAX_BINDERS)
      throw new Refusal(
        'conflict',
        `That file names too many binders. You can have ${MAX_BINDERS}.`,
      );
    const created = lacking.map((name) => ({ id: newId(), userId, name, importId }));
    if (importId && created.length > 0) await this.db.insert(binders).values(created);
    return new Map([...owned, ...created].map(({ name, id }) => [name, id]));
  }

  private async insert(
    userId: string,
    importId: string,
    entries: MatchedRow[],
    binderIds: Map<string, string>,
  ): Promise<void> {
    const now = new Date();
    for await (const batch of inBatches(entries)) {
      const rows = batch.map(
        ({ cardId, quantity, purchasePrice, binder, addedAt, ...copy }, place) => ({
          ...entryFieldsOf(copy),
          place,
          id: newId(),
          cardId,
          quantity,
          purchasePrice: purchasePrice && items.purchasePrice.mapToDriverValue(purchasePrice),
          binderId: binder && binderIds.get(binder),
          addedAt: addedAt ?? now,
        }),
      );
      await this.db.rows(sql`
        INSERT INTO ${items} (user_id, import_id, id, card_id, kind, condition, grade_company, grade_value,
          cert, language, unlisted_variant, quantity, purchase_price, binder_id, added_at, ${VALUE_COLUMNS})
        SELECT ${userId}, ${importId}, id, card_id, kind, condition, grade_company, grade_value,
          cert, language, unlisted_variant, quantity, purchase_price::jsonb, binder_id, added_at, stored.*
        FROM (SELECT * FROM ${given(rows, ENTRY_COLUMNS)}) ${items}, LATERAL ${valuesToStore} stored
        ORDER BY place`);
      await giveWay();
    }
    // Plans made for the few rows that the statistics know of would take minutes over so many.
    if (entries.length >= ENTRIES_WORTH_ANALYZING)
      await this.db.rows(sql`ANALYZE (SKIP_LOCKED) ${items}`);
  }
}
