import { readPhoto } from '@tcscan/vision/decode';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import type { FileStore } from '../../../platform/file-store';
import { announcePictureChange } from '../revision';
import { picturePath } from '../picture-files';
import { given, lastOfEach } from './batches';

const MAX_SIDE = 1000;
const KEPT_FORMATS: Record<string, string | undefined> = { jpeg: 'jpg', png: 'png', webp: 'webp' };
/** A 1,000-pixel picture past this size is lossless or padded, and worth compressing. */
const MAX_KEPT_BYTES = 600_000;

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
      return [await picture.jpeg({ quality: 90 }).toBuffer(), 'jpg'] as const;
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

/** Points faces at their stored files. */
export async function writePictures(db: Database, stored: StoredPicture[]): Promise<void> {
  if (stored.length === 0) return;
  const rows = given(lastOfEach(stored, faceKeyOf), { ...FACE, key: 'text', source: 'text' });
  await db.rows(sql`
    DELETE FROM picture_links l USING ${rows}
    WHERE (l.printing_id, l.face) = (given.printing_id, given.face)`);
  await db.rows(sql`
    DELETE FROM pictures p USING ${rows}
    WHERE (p.printing_id, p.face) = (given.printing_id, given.face) AND p.key <> given.key`);
  await db.rows(sql`
    INSERT INTO pictures (printing_id, face, key, source)
    SELECT given.* FROM ${rows} JOIN printings ON printings.id = given.printing_id
    ON CONFLICT (printing_id, face) DO UPDATE SET source = excluded.source`);
  await announcePictureChange(db);
}

export interface PictureLink extends Face {
  url: string;
}

/** Queues pictures for fetching. A catalog's link replaces a picture; a feed's only fills a gap. */
export async function queueLinks(
  db: Database,
  links: PictureLink[],
  from: 'catalog' | 'feed',
): Promise<void> {
  if (links.length === 0) return;
  const rows = lastOfEach(links, faceKeyOf).map((link) => ({
    ...link,
    host: new URL(link.url).host,
  }));
  const replaces = from === 'catalog';
  const lacksRowIn = (table: string, also = sql`true`): SQL => sql`NOT EXISTS (
    SELECT FROM ${sql.identifier(table)} t
    WHERE (t.printing_id, t.face) = (given.printing_id, given.face) AND ${also})`;
  await db.rows(sql`
    INSERT INTO picture_links (printing_id, face, url, host)
    SELECT * FROM ${given(rows, { ...FACE, url: 'text', host: 'text' })}
    WHERE ${lacksRowIn('pictures', replaces ? sql`t.source = given.url` : undefined)}
      AND ${lacksRowIn('picture_links', replaces ? sql`t.url = given.url` : undefined)}
    ON CONFLICT (printing_id, face) DO UPDATE
    SET url = excluded.url, host = excluded.host, missing_on = NULL`);
}
