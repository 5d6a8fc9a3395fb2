import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { writeSharedValue } from '../../platform/shared-values';

const NAME = 'catalog-revision';

/** Differs after every change to the catalog, so a value stamped with it is known to be current. */
export const catalogRevision = sql`coalesce((SELECT value FROM shared_values WHERE name = ${NAME}), '')`;

/** Call it in the transaction that makes the change. */
export function markCatalogChanged(db: Database): Promise<void> {
  return writeSharedValue(db, NAME, crypto.randomUUID());
}

export const PICTURES_REVISION = 'pictures revision';

/** Tells every instance that rows of `pictures` were added or deleted. */
export function announcePictureChange(db: Database): Promise<void> {
  return writeSharedValue(db, PICTURES_REVISION, crypto.randomUUID());
}
