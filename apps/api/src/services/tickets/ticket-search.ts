import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { ticketMessages, tickets, userFragments, users } from '../../db/schema';

/** One or two letters begin so many words, and lie in so many names, that they single out nothing. */
const SHORTEST_FRAGMENT = 3;
/** Up to here, people's tickets are looked up. Past it they are common enough to be come upon. */
const MAX_PEOPLE_LISTED = 2000;

const MAIL_REFERENCE = /\[#(\d{1,9})\]/;
const MAIL_PREFIXES = /^(?:(?:re|fwd?|aw|wg):\s*)+/i;
const BARE_REFERENCE = /^#?([1-9]\d{0,8})$/;
/** Scripts written without spaces, which `text_tokens` cuts into pairs of characters. */
const UNSPACED = /[\u0e00-\u0e7f\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

interface Token {
  word: string;
  /** Null for a word such as "the". */
  stem: string | null;
}

/** A text-search query for each word that must occur. The last may be unfinished. */
function termsOf(tokens: Token[]): string[] {
  const terms = tokens.flatMap(({ word, stem }, place) => {
    if (UNSPACED.test(word)) {
      if (word.length > 1) return word;
      return tokens[place - 1]?.word.endsWith(word) ? [] : `${word}:*`;
    }
    const unfinished =
      place === tokens.length - 1 && word.length >= SHORTEST_FRAGMENT && !/^\d+$/.test(word);
    if (!unfinished) return stem ?? [];
    // "for" is ignored in "refund for", and the start of "forest" on its own.
    if (!stem) return tokens.length === 1 ? `${word}:*` : [];
    return stem === word ? `${word}:*` : `(${stem} | ${word}:*)`;
  });
  return [...new Set(terms)];
}

const has = (words: AnyPgColumn, query: string): SQL => sql`${words} @@ ${query}::tsquery`;

const numbered = (rows: { number: number }[]): SQL | undefined =>
  isAnyOf(
    tickets.number,
    rows.map(({ number }) => number),
  ).if(rows.length > 0);

async function byWords(db: Database, search: string): Promise<SQL | undefined> {
  const terms = termsOf(await db.rows<Token>(sql`SELECT * FROM text_tokens(${search})`));
  if (terms.length === 0) return undefined;
  const inMessages = terms.map((term) => sql`bool_or(${has(ticketMessages.words, term)})`);
  const inThread = terms.map(
    (term, place) => sql`(later.found[${place + 1}] OR ${has(tickets.words, term)})`,
  );
  const longThreads = await db.rows<{ number: number }>(sql`
    SELECT number FROM tickets JOIN (
      SELECT ticket_id, ARRAY[${sql.join(inMessages, sql`, `)}] AS found FROM ticket_messages
      WHERE ${has(ticketMessages.words, terms.join(' | '))} GROUP BY ticket_id
    ) later ON ticket_id = id
    WHERE ${and(...inThread)}`);
  return or(has(tickets.words, terms.join(' & ')), numbered(longThreads));
}

/** The part of a search that `userFragments` has. Empty for what may be a domain. */
function indexedPartOf(search: string): string {
  if (search.includes('@')) return search.slice(0, search.indexOf('@'));
  return /^\S*\.\S*$/.test(search) ? '' : search.replace(/^collector /i, '');
}

async function byWriter(db: Database, search: string): Promise<SQL | undefined> {
  if (search.length < SHORTEST_FRAGMENT && !UNSPACED.test(search)) return undefined;
  const holds = (text: SQL | AnyPgColumn): SQL => sql`strpos(${text}, fold_text(${search})) > 0`;
  // Or "mail" would find half of all addresses.
  const inAddress = (email: AnyPgColumn): SQL =>
    holds(/[@.]/.test(search) ? email : sql`split_part(${email}, '@', 1)`);
  const indexed = indexedPartOf(search);
  const people = () =>
    db
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          sql`${userFragments} @> text_fragments(${indexed})`.if(
            indexed.length >= SHORTEST_FRAGMENT,
          ),
          or(inAddress(users.email), holds(sql`fold_text(${users.name})`)),
        ),
      );

  const listed = await people().limit(MAX_PEOPLE_LISTED + 1);
  const guests = await db
    .select({ number: tickets.number })
    .from(tickets)
    .where(sql`${tickets.guestEmail} IS NOT NULL AND ${inAddress(tickets.guestEmail)}`);
  return or(
    listed.length > MAX_PEOPLE_LISTED
      ? inArray(tickets.userId, people())
      : isAnyOf(
          tickets.userId,
          listed.map(({ id }) => id),
        ).if(listed.length > 0),
    numbered(guests),
  );
}

/** The tickets with that reference, with all of those words, or from someone of that name or address. */
export async function matching(db: Database, typed: string): Promise<SQL> {
  const quoted = MAIL_REFERENCE.exec(typed)?.[1];
  if (quoted) return eq(tickets.number, Number(quoted));
  const search = typed.replace(MAIL_PREFIXES, '');
  const reference = BARE_REFERENCE.exec(search)?.[1];
  const match = or(
    reference ? eq(tickets.number, Number(reference)) : undefined,
    await byWords(db, search),
    // A number is a reference or a card's, though many addresses hold it too.
    /^#?\d{1,6}$/.test(search) ? undefined : await byWriter(db, search),
  );
  return match ?? sql`false`;
}
