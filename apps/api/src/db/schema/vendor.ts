import type { Condition } from '@tcscan/contracts/cards';
import type { Slab } from '@tcscan/contracts/copy';
import type { DealType, Direction } from '@tcscan/contracts/deals';
import type { LotStatus } from '@tcscan/contracts/lots';
import type { ExpenseCategory } from '@tcscan/contracts/shows';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { cardColumn } from './catalog';
import { cents, createdAtColumn, idColumn, moment, newId } from './columns';

// No card is unique in these tables, so merging two cards loses no copy and no cost.

/** Every amount of the record and of its lines is in hundredths of this currency. */
const ownedInCurrency = () => ({
  id: idColumn(),
  userId: ownerColumn(),
  currency: text().notNull(),
  perDollar: doublePrecision().notNull(),
});

const copyOfCard = () => ({
  cardId: cardColumn().notNull(),
  condition: text().$type<Condition>().notNull(),
  language: text(),
  unlistedVariant: text(),
  slab: jsonb().$type<Slab>(),
});

const arrivalOrder = () => bigint({ mode: 'number' }).generatedByDefaultAsIdentity();
const CASCADE = { onDelete: 'cascade' } as const;

export const lots = pgTable(
  'lots',
  {
    ...ownedInCurrency(),
    customerLabel: text().notNull(),
    buyPct: doublePrecision().notNull(),
    useEstimates: boolean().notNull().default(false),
    status: text().$type<LotStatus>().notNull().default('open'),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);

export const lotItems = pgTable(
  'lot_items',
  {
    id: text().notNull().$defaultFn(newId),
    lotId: text()
      .notNull()
      .references(() => lots.id, CASCADE),
    position: arrivalOrder(),
    ...copyOfCard(),
    offerOverride: cents(),
    /** As frozen when the lot last stopped being open. An open lot reads today's prices instead. */
    marketValue: cents(),
    estimated: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.lotId, table.id] }), index().on(table.cardId)],
);

export const shows = pgTable(
  'shows',
  {
    ...ownedInCurrency(),
    name: text().notNull(),
    startDate: date().notNull(),
    closedAt: moment(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);

export const expenses = pgTable(
  'expenses',
  {
    id: idColumn(),
    showId: text()
      .notNull()
      .references(() => shows.id, CASCADE),
    category: text().$type<ExpenseCategory>().notNull(),
    amount: cents().notNull(),
    note: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.showId)],
);

/** A deal never changes once recorded, except to be marked void. */
export const deals = pgTable(
  'deals',
  {
    ...ownedInCurrency(),
    type: text().$type<DealType>().notNull(),
    lotId: text()
      .unique()
      .references(() => lots.id, CASCADE),
    showId: text().references(() => shows.id, CASCADE),
    cashIn: cents().notNull(),
    cashOut: cents().notNull(),
    /** The prices and costs of its outgoing items, summed here so that a closeout reads no items. */
    revenue: cents().notNull(),
    costOfGoods: cents().notNull(),
    createdAt: createdAtColumn(),
    voidedAt: moment(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.showId, table.createdAt, table.id),
  ],
);

export const dealItems = pgTable(
  'deal_items',
  {
    dealId: text()
      .notNull()
      .references(() => deals.id, CASCADE),
    line: integer().notNull(),
    ...copyOfCard(),
    direction: text().$type<Direction>().notNull(),
    price: cents().notNull(),
    cost: cents(),
    /** The stock row that the copy left or joined. Null for one sold without being in stock. */
    stockId: text(),
  },
  (table) => [primaryKey({ columns: [table.dealId, table.line] }), index().on(table.cardId)],
);

/** A row stays at 0 after its last copy, so that a voided sale can return to its place in the queue. */
export const stockItems = pgTable(
  'stock_items',
  {
    ...ownedInCurrency(),
    position: arrivalOrder(),
    ...copyOfCard(),
    quantity: integer().notNull(),
    unitCost: cents().notNull(),
  },
  (table) => [
    index()
      .on(table.userId, table.position)
      .where(sql`quantity > 0`),
    index().on(table.cardId, table.userId),
  ],
);

export const stockAdjustments = pgTable(
  'stock_adjustments',
  {
    id: idColumn(),
    userId: ownerColumn(),
    stockId: text()
      .notNull()
      .references(() => stockItems.id, CASCADE),
    change: integer().notNull(),
    reason: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.stockId)],
);
