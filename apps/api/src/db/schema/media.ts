import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { createdAtColumn } from './columns';

export const media = pgTable(
  'media',
  { key: text().primaryKey(), userId: ownerColumn(), createdAt: createdAtColumn() },
  (table) => [index().on(table.userId)],
);
