import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * What a held copy is found by: its card's name, set, number and variant, and `ownText`. The query
 * must join `cards` and `printings`.
 */
export function wordsOfCopy(ownText: SQLWrapper[]): SQL {
  const own = sql`search_words(nullif(concat_ws(' ', ${sql.join(ownText, sql`, `)}), ''))`;
  return sql`concat_ws(' ', printings.search_text, lower(cards.variant), ${own})`;
}

/** The set total of "44/167" is passed over, since a catalog may list the card as 44. */
export function hasEveryWord(words: SQLWrapper, text: string): SQL {
  return sql`${words} LIKE ALL (ARRAY(
    SELECT '%' || regexp_replace(word, '[%_]', '\\\\\\&') || '%'
    FROM unnest(string_to_array(search_words(${text}), ' ')) word WHERE word NOT LIKE '/%'
  ))`;
}

/** For a table that does not store its copies' words. */
export function copyHasWords(text: string, cardId: SQLWrapper, ownText: SQLWrapper[]): SQL {
  return sql`EXISTS (
    SELECT FROM cards JOIN printings ON printings.id = cards.printing_id
    WHERE cards.id = ${cardId} AND ${hasEveryWord(wordsOfCopy(ownText), text)}
  )`;
}
