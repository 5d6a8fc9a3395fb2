import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Whether a held copy has every word of `text` in its card's name, set, number or variant, or in
 * `ownText`. The set total of "44/167" is passed over, since a catalog may list the card as 44.
 */
export function copyHasWords(text: string, cardId: SQLWrapper, ownText: SQLWrapper[]): SQL {
  const own = sql`coalesce(search_words(nullif(concat_ws(' ', ${sql.join(ownText, sql`, `)}), '')), '')`;
  return sql`EXISTS (
    SELECT FROM cards held JOIN printings printing ON printing.id = held.printing_id
    WHERE held.id = ${cardId}
      AND printing.search_text || ' ' || lower(held.variant) || ' ' || ${own} LIKE ALL (ARRAY(
        SELECT '%' || regexp_replace(word, '[%_]', '\\\\\\&') || '%'
        FROM unnest(string_to_array(search_words(${text}), ' ')) word WHERE word NOT LIKE '/%'
      ))
  )`;
}
