import type { ReportAction, ReportTarget } from '@tcscan/contracts/reports';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn, users } from './accounts';
import { cardColumn } from './catalog';
import { createdAtColumn, idColumn } from './columns';

const contentColumns = () => ({
  id: idColumn(),
  authorId: ownerColumn(),
  text: text().notNull(),
  createdAt: createdAtColumn(),
});

export const posts = pgTable(
  'posts',
  { ...contentColumns(), cardId: cardColumn(), photoKey: text() },
  (table) => [index().on(table.authorId), index().on(table.cardId)],
);

export const comments = pgTable(
  'comments',
  {
    ...contentColumns(),
    postId: text()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.postId, table.id), index().on(table.authorId)],
);

export const blocks = pgTable(
  'blocks',
  { userId: ownerColumn(), blockedId: ownerColumn() },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/** Users who may read but not post or comment. */
export const suspensions = pgTable('suspensions', { userId: ownerColumn().primaryKey() });

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    /** Null, like the reason, once the reporter has deleted their account. */
    reporterId: text().references(() => users.id, { onDelete: 'cascade' }),
    targetType: text().$type<ReportTarget['targetType']>().notNull(),
    targetId: text().notNull(),
    /** The excerpt is this user's words, so the report goes with that account too. */
    authorId: ownerColumn(),
    excerpt: text().notNull(),
    /** The post's photo, which is kept while the report is open. */
    photoKey: text(),
    reason: text(),
    /** Null while the report is open. */
    lastAction: text().$type<ReportAction>(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index()
      .on(table.id)
      .where(sql`last_action IS NULL`),
    index().on(table.targetId),
    index().on(table.reporterId),
    index().on(table.authorId),
  ],
);
