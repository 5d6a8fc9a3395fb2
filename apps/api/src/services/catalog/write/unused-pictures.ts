import { basename } from 'node:path';
import { subDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../../../db/database';
import { isAnyOf } from '../../../db/paging';
import { pictures, replacedPictures } from '../../../db/schema';
import type { Platform } from '../../../platform';
import { picturePath } from '../picture-files';
import { announcePictureChange } from '../revision';
import { given } from './batches';
import { dropPictures, PICTURES_AT_ONCE } from './pictures';
import { forgetDigestsOf } from './product-digests';

/** Two cards can share a picture by a slip of the host's. It takes more to show that it is of neither. */
const CARDS_SHARING_A_PLACEHOLDER = 3;
const KEYS_PER_STEP = 500;

/**
 * Takes placeholders off their printings: those known already, and any of these pictures that a source
 * gave for several unrelated cards. Their links are asked for again later. Resolves to how many went.
 */
export async function dropPlaceholders(db: Database, newKeys: string[]): Promise<number> {
  const imported = sql`p.origin <> 'support'`;
  // By language, since one card's translations have other names.
  await db.rows(sql`
    INSERT INTO placeholder_pictures
    SELECT key FROM pictures p,
      LATERAL (SELECT namesake_key, language FROM printings WHERE id = printing_id OFFSET 0) card
    WHERE key = ANY(${sql.param(newKeys)}) AND ${imported}
    GROUP BY key, language HAVING count(DISTINCT namesake_key) >= ${CARDS_SHARING_A_PLACEHOLDER}
    ON CONFLICT DO NOTHING`);
  const isPlaceholder = sql`p.key = ANY(ARRAY(SELECT key FROM placeholder_pictures)) AND ${imported}`;
  const shown = await db.rows<{
    printingId: string;
    face: number;
    url: string;
    origin: string;
  }>(sql`
    SELECT printing_id AS "printingId", face, source AS url, origin FROM pictures p WHERE ${isPlaceholder}`);
  if (shown.length === 0) return 0;

  const links = shown.flatMap((link) => {
    const host = URL.parse(link.url)?.host;
    return host ? { ...link, host } : [];
  });
  await db.rows(sql`
    INSERT INTO picture_links (printing_id, face, url, host, origin, missing_on)
    SELECT *, current_date
    FROM ${given(links, { printingId: 'text', face: 'smallint', url: 'text', host: 'text', origin: 'text' })}
    ON CONFLICT DO NOTHING`);
  await dropPictures(db, sql`WHERE ${isPlaceholder}`);
  await forgetDigestsOf(db, shown);
  await announcePictureChange(db);
  return shown.length;
}

async function deleteUnused({ db, files }: Platform, keys: string[]): Promise<void> {
  const used = await db
    .select({ key: pictures.key })
    .from(pictures)
    .where(isAnyOf(pictures.key, keys));
  const unused = new Set(keys).difference(new Set(used.map(({ key }) => key)));
  await pLimit(PICTURES_AT_ONCE).map(unused, (key) => files.remove(picturePath(key)));
}

/** Call while nothing else stores pictures: a file is stored before the row that uses it. */
export async function deleteReplacedPictures(platform: Platform): Promise<void> {
  const { db } = platform;
  for (;;) {
    const keys = (await db.select().from(replacedPictures).limit(KEYS_PER_STEP)).map(
      ({ key }) => key,
    );
    if (keys.length === 0) return;
    await deleteUnused(platform, keys);
    await db.delete(replacedPictures).where(isAnyOf(replacedPictures.key, keys));
  }
}

/** An import that is cut short leaves files without a row. */
export async function deleteStrayPictures(platform: Platform): Promise<void> {
  const settled = subDays(new Date(), 1);
  for await (const page of platform.files.list('pictures')) {
    const old = page.filter(({ modifiedAt }) => modifiedAt < settled);
    await deleteUnused(
      platform,
      old.map(({ path }) => basename(path)),
    );
  }
}
