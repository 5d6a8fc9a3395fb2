import { createHmac, timingSafeEqual } from 'node:crypto';
import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { cleanPhoto } from '@tcscan/vision/decode';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../db/paging';
import { media } from '../../db/schema';
import { found, invalidField, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import { photoBytes, refuseUnreadable } from './photo-faults';

/** Enough for grading to see an edge's wear. */
const UPLOAD_MAX_SIDE = 2560;
const UPLOADS: RateLimit = { of: 'uploads', max: 300, windowMinutes: 60 };
const HOUR = 3600;

/** A file in the store that no row names yet. */
export interface StoredPhoto {
  userId: string;
  key: string;
}

export const mediaFolderOf = (userId: string): string => `media/${userId}`;
const pathOf = ({ userId, key }: StoredPhoto): string => `${mediaFolderOf(userId)}/${key}`;

/** Users' photos: checked by content, stripped of metadata, and reached by signed URL alone. */
export class Media {
  constructor(private readonly platform: Platform) {}

  async removeFiles(paths: string[]): Promise<void> {
    for (const path of paths) await this.platform.files.remove(path);
  }

  clean(bytes: Uint8Array, maxSide: number): Promise<Uint8Array> {
    return cleanPhoto(bytes, maxSide).catch(refuseUnreadable);
  }

  /** Slow, so call it outside a transaction and `register` the result inside one. */
  async store(userId: string, cleanedPhoto: Uint8Array): Promise<StoredPhoto> {
    const stored = { userId, key: `${crypto.randomUUID()}.jpg` };
    await this.platform.files.put(pathOf(stored), cleanedPhoto);
    return stored;
  }

  async storeUpload(userId: string, photo: Blob, ownerId = userId): Promise<StoredPhoto> {
    await this.platform.spendRate(UPLOADS, userId);
    return this.store(ownerId, await this.clean(await photoBytes(photo), UPLOAD_MAX_SIDE));
  }

  async register(stored: StoredPhoto): Promise<{ key: string; url: string }> {
    await this.platform.db.insert(media).values(stored);
    return { key: stored.key, url: this.urlOf(stored.key) };
  }

  /** Guards a key that a request names in `field`. */
  async requireOwned(userId: string, key: string, field: string): Promise<void> {
    const owned = await this.platform.db.$count(
      media,
      and(eq(media.key, key), eq(media.userId, userId)),
    );
    if (!owned) throw invalidField(field, 'That photo was not found. Attach it again.');
  }

  async read(key: string): Promise<Uint8Array<ArrayBuffer>> {
    const [row] = await this.platform.db.select().from(media).where(eq(media.key, key));
    return found(await this.platform.files.get(pathOf(found(row, 'photo'))), 'photo');
  }

  /** Their URLs stop working with the caller's commit; a job then removes the files. */
  async remove(keys: string[]): Promise<void> {
    const removed = await this.platform.db
      .delete(media)
      .where(isAnyOf(media.key, keys))
      .returning();
    if (removed.length > 0)
      await this.platform.jobs.enqueue('remove-photos', { paths: removed.map(pathOf) });
  }

  /** Works for one to two hours, and stays the same within an hour so that clients can cache. */
  urlOf(key: string, issuedAt = Date.now()): string {
    const expires = (Math.floor(issuedAt / 1000 / HOUR) + 2) * HOUR;
    return `${API_PREFIX}/media/${key}?expires=${expires}&signature=${this.sign(key, expires)}`;
  }

  download(key: string, expires: number, signature: string): Promise<Uint8Array<ArrayBuffer>> {
    const given = Buffer.from(signature);
    const expected = Buffer.from(this.sign(key, expires));
    const genuine = given.length === expected.length && timingSafeEqual(given, expected);
    if (!genuine || expires * 1000 < Date.now()) {
      throw new Refusal('forbidden', 'This link has expired or is not valid.');
    }
    return this.read(key);
  }

  private sign(key: string, expires: number): string {
    return createHmac('sha256', this.platform.secret)
      .update(`media ${key} ${expires}`)
      .digest('base64url');
  }
}
