import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import { lt, sql, type Column, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { invalidField } from '../errors';

/** Makes a page of rows fetched with `limit + 1`; the extra row only shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

/** The condition for a list ordered by id, newest first. */
export function olderThanCursor(
  id: Column,
  { cursor }: Pick<PageQuery, 'cursor'>,
): SQL | undefined {
  return cursor ? lt(id, cursor) : undefined;
}

/** For lists whose order needs more than an id. */
export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'That cursor is not one that this list gave out.');
  }
}

/** `IN`, with the list as one parameter, so its length has no limit. */
export function isAnyOf(column: Column | SQL, values: readonly (string | number)[]): SQL {
  return sql`${column} = ANY(${sql.param(values)})`;
}
