import type { Condition } from '@tcscan/contracts/cards';
import type { EntryState } from '@tcscan/contracts/collection';
import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { cardColumn } from './catalog';
import { cents, createdAtColumn, idColumn, newId } from './columns';
import { typedAmountColumn } from './typed-amount';

/** A client may choose it, so it is unique only with its owner and says nothing of order. */
const chosenIdColumn = () => text().notNull().$defaultFn(newId);

export const binders = pgTable(
  'binders',
  {
    id: chosenIdColumn(),
    userId: ownerColumn(),
    name: text().notNull(),
    createdAt: createdAtColumn(),
    /** The import that made it, which undoing that import looks for. */
    importId: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const collectionItems = pgTable(
  'collection_items',
  {
    id: chosenIdColumn(),
    userId: ownerColumn(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    cardId: cardColumn().notNull(),
    kind: text().$type<EntryState['kind']>().notNull(),
    condition: text().$type<Condition>(),
    gradeCompany: text().$type<EntryState['gradeCompany']>(),
    gradeValue: doublePrecision(),
    cert: text(),
    language: text(),
    unlistedVariant: text(),
    quantity: integer().notNull(),
    purchasePrice: typedAmountColumn(),
    binderId: text(),
    addedAt: createdAtColumn(),
    importId: text(),
    // Copied from the catalog. The value of one copy holds only while `valuedAt` is its revision.
    game: text().$type<Game>(),
    words: text(),
    value: cents(),
    estimated: boolean(),
    valuedAt: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    foreignKey({
      name: 'collection_items_binder_fk',
      columns: [table.userId, table.binderId],
      foreignColumns: [binders.userId, binders.id],
    }),
    index().on(table.userId, table.position),
    index().on(table.binderId, table.position),
    index().on(table.cardId),
    index()
      .on(table.userId, table.cert)
      .where(sql`cert IS NOT NULL`),
  ],
);

export const portfolioSnapshots = pgTable(
  'portfolio_snapshots',
  { userId: ownerColumn(), date: date().notNull(), totalValue: cents().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

/** A card is not unique here, so that merging two cards loses neither's target price. */
export const wishlistItems = pgTable(
  'wishlist_items',
  {
    id: idColumn(),
    userId: ownerColumn(),
    cardId: cardColumn().notNull(),
    targetPrice: typedAmountColumn(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.cardId, table.userId)],
);
