import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { createdAtColumn, moment } from './columns';

/** Single values that every instance shares, such as the signing secret. */
export const sharedValues = pgTable('shared_values', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: ownerColumn(),
    key: text().notNull(),
    /** Method, path and digest of the first request, to notice a key reused for another. */
    call: text().notNull(),
    reply: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  count: integer().notNull(),
  endsAt: moment().notNull(),
});
