import { boolean, date, integer, pgTable, text } from 'drizzle-orm/pg-core';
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
  /** The source's `last-updated.txt` when the file was last found to be in. */
  stamp: text(),
  /** Printings that its rows named and the catalog lacked. It is read again when one arrives. */
  awaitedIds: text().array().notNull().default([]),
  /** For rows without ids: the catalog's last printing then. It is read again after any newer one. */
  awaitsAfter: integer(),
});

/** Files that the sync did not believe. Each has a copy in the file store until an agent decides. */
export const heldFiles = pgTable('held_files', {
  id: idColumn(),
  name: text().notNull().unique(),
  fingerprint: text().notNull(),
  /** The day of its prices. */
  date: date(),
  reason: text().notNull(),
  heldAt: createdAtColumn(),
  /** An agent has released it, and it waits for its import. */
  released: boolean().notNull().default(false),
});
