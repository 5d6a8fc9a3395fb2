import { eq, or, sql, type SQL } from 'drizzle-orm';
import { tickets, users } from '../../db/schema';

/** Postgres refuses a vector of 1 MB, and that must never refuse a message. */
const MAX_WORDS_BYTES = 500_000;

// Postgres would take "<b>" for markup and skip it, and "holo/foil" for one word.
const spaced = (text: string): string => text.replace(/[<>/]/g, ' ');

export const wordsOf = (text: string): SQL => sql`strip(to_tsvector('english', ${spaced(text)}))`;

export const wordsWith = (text: string): SQL =>
  sql`CASE WHEN octet_length(${tickets.words}::text) < ${MAX_WORDS_BYTES}
    THEN ${tickets.words} || ${wordsOf(text)} ELSE ${tickets.words} END`;

/** Finds a reference, a user's whole address, or every word; the last word may be unfinished. */
export function matching(search: string): SQL | undefined {
  if (/^#\d{1,9}$/.test(search)) return eq(tickets.number, Number(search.slice(1)));
  const words = sql`nullif(plainto_tsquery('english', ${spaced(search)})::text, '')`;
  // One or two letters begin so many words that reading them all would be slow.
  const unfinished = /[\p{L}\p{N}]{3}$/u.test(search) ? ':*' : '';
  const ownerOf = sql`(SELECT ${users.id} FROM ${users} WHERE ${users.email} = lower(${search}))`;
  return or(
    sql`${tickets.words} @@ (${words} || ${unfinished})::tsquery`,
    /^\d{1,9}$/.test(search) ? eq(tickets.number, Number(search)) : undefined,
    search.includes('@') ? eq(tickets.userId, ownerOf) : undefined,
  );
}
