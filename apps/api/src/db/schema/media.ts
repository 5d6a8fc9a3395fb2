import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { createdAtColumn, moment } from './columns';

export type PhotoKind = 'scan' | 'upload';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    userId: ownerColumn(),
    kind: text().$type<PhotoKind>().notNull().default('upload'),
    bytes: integer().notNull().default(0),
    /** Then it goes, unless it is attached to something. Null once it has been found to be. */
    expiresAt: moment(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.kind, table.expiresAt), index().on(table.expiresAt)],
);
