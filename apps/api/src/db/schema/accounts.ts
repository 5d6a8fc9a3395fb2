import type { Role, Tier } from '@tcscan/contracts/account';
import { boolean, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, moment } from './columns';

// Better Auth writes these four tables, so its own fields keep the names that it expects.

export const users = pgTable('users', {
  id: idColumn(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  /** The display name. */
  name: text().notNull(),
  image: text(),
  role: text().$type<Role>().notNull().default('user'),
  tier: text().$type<Tier>().notNull().default('free'),
  /** A tier bought under --demo. It counts only while the server runs as a demo. */
  demoTier: text().$type<Tier>(),
  freeGradesUsed: integer().notNull().default(0),
  currency: text().notNull().default('USD'),
  defaultBuyPct: doublePrecision().notNull().default(60),
  createdAt: createdAtColumn(),
  updatedAt: createdAtColumn(),
  deletedAt: moment(),
});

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
    token: text().notNull().unique(),
    ipAddress: text(),
    userAgent: text(),
    expiresAt: moment().notNull(),
    createdAt: createdAtColumn(),
    updatedAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

export const identities = pgTable(
  'identities',
  {
    id: idColumn(),
    userId: ownerColumn(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: moment(),
    refreshTokenExpiresAt: moment(),
    scope: text(),
    password: text(),
    createdAt: createdAtColumn(),
    updatedAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.providerId, table.accountId)],
);

export const verifications = pgTable(
  'verifications',
  {
    id: idColumn(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: moment().notNull(),
    createdAt: createdAtColumn(),
    updatedAt: createdAtColumn(),
  },
  (table) => [index().on(table.identifier)],
);
