import type { SavedReply } from '@tcscan/contracts/saved-replies';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';

const ANSWERS_OFFERED = 3;
/** A word of the title is enough to be offered; in the text it takes this many. */
const TITLE_WEIGHT = 3;
/** Nearly every question to a card scanner's support has these. */
const SAYS_NOTHING = 'card app please help hello hi thanks problem get';

/** The answers that share most words with a question. A word that few answers have counts for more. */
export function findHelpAnswers(db: Database, question: string): Promise<SavedReply[]> {
  return db.rows<SavedReply>(sql`
    SELECT id, title, text
    FROM (
      SELECT id, title, text, count(*) OVER (PARTITION BY stem) AS answers,
        CASE WHEN stem = ANY(title_stems) THEN ${TITLE_WEIGHT}::int ELSE 1 END AS weight
      FROM unnest(text_stems(${question})) stem
        JOIN help_answers ON stem = ANY(title_stems || text_stems)
      WHERE stem <> ALL(text_stems(${SAYS_NOTHING}))
    ) shared
    GROUP BY id, title, text HAVING sum(weight) >= ${TITLE_WEIGHT}
    ORDER BY sum(weight::float8 / answers) DESC, title LIMIT ${ANSWERS_OFFERED}`);
}
