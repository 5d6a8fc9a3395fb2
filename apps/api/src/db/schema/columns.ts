import { bigint, text, timestamp } from 'drizzle-orm/pg-core';

/** Ids sort by the time they were made, so "newest first" pages by id alone. */
export const newId = (): string => Bun.randomUUIDv7();

export const timeOfId = (id: string): Date =>
  new Date(parseInt(id.slice(0, 13).replace('-', ''), 16));

export const idColumn = () => text().primaryKey().$defaultFn(newId);
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
export const createdAtColumn = () => moment().notNull().defaultNow();
export const cents = () => bigint({ mode: 'number' });
