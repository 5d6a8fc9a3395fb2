import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, moment } from './columns';

export type SyncOutcome = 'running' | 'imported' | 'unchanged' | 'failed';

export const syncRuns = pgTable('sync_runs', {
  id: idColumn(),
  startedAt: createdAtColumn(),
  finishedAt: moment(),
  outcome: text().$type<SyncOutcome>().notNull().default('running'),
  prices: integer().notNull().default(0),
  newPrintings: integer().notNull().default(0),
  /** Why it failed; otherwise empty. */
  error: text().notNull().default(''),
  /** Its summary and first problems, as `tcscan import` would print them. */
  summary: text().notNull().default(''),
  problems: text().notNull().default(''),
});

/** What each of the source's files was like when it last went in. */
export const syncedFiles = pgTable('synced_files', {
  name: text().primaryKey(),
  fingerprint: text().notNull(),
});
