import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { tickets } from '../../db/schema';

// A thread's words stand in its ticket's row, where one look answers a search. That row is written
// anew with every message, so a long thread's later words stay with the message that brought them.
const MAX_WORDS_IN_TICKET = 500;

/** A migration defines `ticket_words`, and `text_tokens` that it stands on. */
export const wordsOf = (text: string): SQL => sql`ticket_words(${text})`;

/** The `words` to give the ticket, or else the message, so that search finds a new message. */
export async function placeWords(
  db: Database,
  ticketId: string,
  text: string,
): Promise<{ ticket?: SQL; message?: string }> {
  const { fresh, total } = onlyRow(
    await db.rows<{ fresh: string; total: number }>(sql`
      SELECT fresh::text, length(words) + length(fresh) AS total
      FROM tickets, ts_delete(${wordsOf(text)}, tsvector_to_array(words)) fresh
      WHERE id = ${ticketId}`),
  );
  if (!fresh) return {};
  return total <= MAX_WORDS_IN_TICKET
    ? { ticket: sql`${tickets.words} || ${fresh}::tsvector` }
    : { message: fresh };
}
