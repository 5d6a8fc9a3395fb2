import type { CardInPhoto } from './card-in-photo';
import { type Edition, readEdition } from './edition';
import { type Finish, readFinish } from './finish';
import { readLanguage } from './language';

/** A field is null when the photo does not settle it. */
export interface Looks {
  language: string | null;
  edition: Edition | null;
  finish: Finish | null;
}

/** What sets this copy apart from others of its printing. */
export function readLooks(card: CardInPhoto): Looks {
  return { language: readLanguage(card), edition: readEdition(card), finish: readFinish(card) };
}
