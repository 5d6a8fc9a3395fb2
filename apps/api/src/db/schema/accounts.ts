import type { Role, Tier } from '@tcscan/contracts/account';
import { sql } from 'drizzle-orm';
import { bigint, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, moment } from './columns';

/**
 * What agents find a user by, spelt as its index has it. The domain and the word that every first
 * display name begins with would match nearly everyone, so they are left out.
 */
export const userFragments = sql`text_fragments(split_part(email, '@', 1) || ' ' || regexp_replace(name, '^Collector ', ''))`;

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    email: text().notNull().unique(),
    /** The display name. */
    name: text().notNull(),
    role: text().$type<Role>().notNull().default('user'),
    tier: text().$type<Tier>().notNull().default('free'),
    /** A tier bought under --demo. It counts only while the server runs as a demo. */
    demoTier: text().$type<Tier>(),
    freeGradesUsed: integer().notNull().default(0),
    currency: text().notNull().default('USD'),
    defaultBuyPct: doublePrecision().notNull().default(60),
    /** The sum of its photos' sizes, for the quota. */
    photoBytes: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: createdAtColumn(),
    updatedAt: createdAtColumn(),
    deletedAt: moment(),
  },
  () => [index('users_by_fragment').using('gin', userFragments).with({ fastupdate: false })],
);

/** A row's owner. Purging an account deletes every row that has one. */
export const ownerColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: ownerColumn(),
    tokenHash: text().notNull().unique(),
    expiresAt: moment().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** Lets a deleted account's other devices learn that it is gone. It names no account. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  expiresAt: moment().notNull(),
});

/** Suspensions that outlast their account, by a keyed hash of its address. */
export const suspendedAddresses = pgTable('suspended_addresses', {
  addressHash: text().primaryKey(),
});

export const identities = pgTable(
  'identities',
  {
    id: idColumn(),
    userId: ownerColumn(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.providerId, table.accountId)],
);

/** One row for each sign-in mail. Every hash is keyed with the server's secret. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: idColumn(),
    addressHash: text().notNull(),
    networkHash: text().notNull(),
    shortCodeHash: text().notNull(),
    longCodeHash: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.addressHash)],
);
