import { readPhoto } from '@tcscan/vision/decode';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { PICTURE_ORIGINS, type PictureOrigin } from '../../../db/schema';
import type { Platform } from '../../../platform';
import type { FileStore } from '../../../platform/file-store';
import { announcePictureChange } from '../revision';
import { picturePath } from '../picture-files';
import { given, lastOfEach } from './batches';
import { forgetDigestsOf } from './product-digests';

/** Enough to read a card's number from, and for the largest picture that the app shows. */
const MAX_SIDE = 680;
const KEPT_FORMATS: Record<string, string | undefined> = { jpeg: 'jpg', png: 'png', webp: 'webp' };
/** A picture of that size with more bytes is lossless or padded, and worth compressing. */
const MAX_KEPT_BYTES = 200_000;

/** Pictures handled at once: each waits for the disk far longer than it computes. */
export const PICTURES_AT_ONCE = 16;

export interface Face {
  printingId: string;
  /** 0 is the front. */
  face: number;
}

export interface StoredPicture extends Face {
  key: string;
  source: string;
  origin: PictureOrigin;
}

const FACE = { printingId: 'text', face: 'smallint' };
export const faceKeyOf = ({ printingId, face }: Face): string => `${face} ${printingId}`;

export const hashOf = (bytes: Uint8Array): string => Bun.SHA256.hash(bytes, 'hex').slice(0, 32);

/** Stores a picture that decodes, and resolves to its key. Throws `UnreadablePhoto` otherwise. */
export async function storePicture(files: FileStore, original: Uint8Array): Promise<string> {
  const [bytes, extension] = await readPhoto(original, MAX_SIDE, async (picture) => {
    const { format, width, height, orientation = 1, pages = 1 } = await picture.metadata();
    const kept = KEPT_FORMATS[format];
    const small = Math.max(width, height) <= MAX_SIDE && original.length <= MAX_KEPT_BYTES;
    if (!kept || !small || orientation !== 1 || pages !== 1)
      return [await picture.jpeg({ quality: 85 }).toBuffer(), 'jpg'] as const;
    // Decoding a thumbnail reads the whole file, which proves it whole.
    await picture.resize(8, 8, { fit: 'fill' }).raw().toBuffer();
    return [original, kept] as const;
  });
  const key = `${hashOf(bytes)}.${extension}`;
  await files.put(picturePath(key), bytes);
  return key;
}

/** Where each of these faces got its present picture, by `faceKeyOf`. */
export async function pictureSources(db: Database, faces: Face[]): Promise<Map<string, string>> {
  const rows = await db.rows<StoredPicture>(sql`
    SELECT printing_id AS "printingId", face, source
    FROM pictures JOIN ${given(faces, FACE)} USING (printing_id, face)`);
  return new Map(rows.map((row) => [faceKeyOf(row), row.source]));
}

const rankOf = (origin: SQL): SQL =>
  sql`array_position(${sql.param(PICTURE_ORIGINS)}::text[], ${origin})`;

/** Deletes the rows of `pictures p` that `which` selects, and notes their files for the clean-up. */
export async function dropPictures(db: Database, which: SQL): Promise<void> {
  await db.rows(sql`
    WITH dropped AS (DELETE FROM pictures p ${which} RETURNING p.key)
    INSERT INTO replaced_pictures SELECT key FROM dropped ON CONFLICT DO NOTHING`);
}

/** Points faces at their stored files, unless they have a picture of a stronger origin. */
export async function writePictures(db: Database, stored: StoredPicture[]): Promise<void> {
  if (stored.length === 0) return;
  const rows = given(lastOfEach(stored, faceKeyOf), {
    ...FACE,
    key: 'text',
    source: 'text',
    origin: 'text',
  });
  const yields = (
    row: SQL,
  ): SQL => sql`(${row}.printing_id, ${row}.face) = (given.printing_id, given.face)
    AND ${rankOf(sql`${row}.origin`)} <= ${rankOf(sql`given.origin`)}`;
  await db.rows(sql`DELETE FROM picture_links l USING ${rows} WHERE ${yields(sql`l`)}`);
  await dropPictures(db, sql`USING ${rows} WHERE ${yields(sql`p`)} AND p.key <> given.key`);
  await db.rows(sql`
    INSERT INTO pictures (printing_id, face, key, source, origin)
    SELECT given.* FROM ${rows} JOIN printings ON printings.id = given.printing_id
    ON CONFLICT (printing_id, face) DO UPDATE SET source = excluded.source, origin = excluded.origin
    WHERE ${rankOf(sql`pictures.origin`)} <= ${rankOf(sql`excluded.origin`)}`);
  await db.rows(sql`
    INSERT INTO replaced_pictures SELECT key FROM ${rows}
    WHERE NOT EXISTS (SELECT FROM pictures WHERE key = given.key) ON CONFLICT DO NOTHING`);
  // The feed may have given another address while this one was being fetched.
  await forgetDigestsOf(
    db,
    stored.filter(({ origin }) => origin === 'feed'),
  );
  await announcePictureChange(db);
}

/** An agent's picture for a printing's front, which imports leave alone. Throws `UnreadablePhoto`. */
export async function replacePicture(
  { db, files, jobs }: Platform,
  printingId: string,
  bytes: Uint8Array,
): Promise<void> {
  const key = await storePicture(files, bytes);
  await db.atomically(async () => {
    await writePictures(db, [
      { printingId, face: 0, key, source: hashOf(bytes), origin: 'support' },
    ]);
    await jobs.enqueue('update-pictures', {});
  });
}

export interface PictureLink extends Face {
  url: string;
  /** The card's record changed, so the host may have another picture at the same address. */
  again?: boolean;
}

/** Queues the pictures that are not stored or queued yet, unless one of a stronger origin is. */
export async function queueLinks(
  db: Database,
  links: PictureLink[],
  origin: PictureOrigin,
): Promise<void> {
  if (links.length === 0) return;
  const rows = lastOfEach(links, faceKeyOf).map((link) => ({
    ...link,
    host: new URL(link.url).host,
  }));
  const isNewTo = (table: SQL, url: SQL): SQL => sql`NOT EXISTS (
    SELECT FROM ${table} t WHERE (t.printing_id, t.face) = (given.printing_id, given.face)
      AND (${rankOf(sql`t.origin`)} > ${rankOf(sql`${origin}`)} OR ${url} = given.url AND again IS NOT TRUE))`;
  await db.rows(sql`
    INSERT INTO picture_links (printing_id, face, url, host, origin)
    SELECT printing_id, face, url, host, ${origin}
    FROM ${given(rows, { ...FACE, url: 'text', host: 'text', again: 'bool' })}
    WHERE ${isNewTo(sql`pictures`, sql`t.source`)} AND ${isNewTo(sql`picture_links`, sql`t.url`)}
    ON CONFLICT (printing_id, face) DO UPDATE
    SET url = excluded.url, host = excluded.host, origin = excluded.origin, missing_on = NULL`);
}
