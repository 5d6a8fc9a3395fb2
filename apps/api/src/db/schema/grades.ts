import type { GradeFailure, GradeReport } from '@tcscan/contracts/grades';
import type { Grade } from '@tcscan/vision/grading/grade';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { cardColumn } from './catalog';
import { createdAtColumn, idColumn } from './columns';

export const grades = pgTable(
  'grades',
  {
    id: idColumn(),
    userId: ownerColumn(),
    cardId: cardColumn(),
    frontKey: text().notNull(),
    backKey: text(),
    status: text().$type<GradeReport['status']>().notNull().default('pending'),
    /** It took one of the account's free grades, which a failure gives back. */
    free: boolean().notNull(),
    measured: jsonb().$type<Grade>(),
    failure: jsonb().$type<GradeFailure>(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.id)],
);
