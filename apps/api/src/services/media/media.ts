import { timingSafeEqual } from 'node:crypto';
import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { cleanPhoto } from '@tcscan/vision/decode';
import { addDays } from 'date-fns';
import { and, eq, isNotNull, not } from 'drizzle-orm';
import { isAnyOf } from '../../db/paging';
import { media, type PhotoKind } from '../../db/schema';
import { found, invalidField, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import { FairQueue } from '../../platform/fair-queue';
import { keyedHash } from '../../platform/keyed-hash';
import type { RateLimit } from '../../platform/rate-limits';
import { photoBytes, refuseUnreadable } from './photo-faults';
import { isAttached, isScanned } from './references';
import { countBytes, deletePhotos, expireOldest, KEPT_DAYS, pathOf } from './retention';

/** Enough for grading to see an edge's wear. */
const UPLOAD_MAX_SIDE = 2560;
const UPLOADS: RateLimit = { of: 'uploads', max: 300, windowMinutes: 60 };
const HOUR = 3600;
/** The oldest scan photos that go at a time to make room under the quota. */
const GIVE_WAY = 20;

/** A file in the store that no row names yet. */
export interface StoredPhoto {
  userId: string;
  key: string;
  kind: PhotoKind;
  bytes: number;
}

/** Users' photos: checked by content, stripped of metadata, and reached by signed URL alone. */
export class Media {
  private readonly decoding: FairQueue;

  constructor(private readonly platform: Platform) {
    this.decoding = new FairQueue(platform.settings.SCAN_WORKERS);
  }

  async removeFiles(paths: string[]): Promise<void> {
    for (const path of paths) await this.platform.files.remove(path);
  }

  private clean(bytes: Uint8Array, maxSide: number): Promise<Uint8Array> {
    return this.decoding.run(() => cleanPhoto(bytes, maxSide)).catch(refuseUnreadable);
  }

  /** Slow, so call it outside a transaction and `register` the result inside one. */
  async store(
    userId: string,
    cleanedPhoto: Uint8Array,
    kind: PhotoKind = 'scan',
  ): Promise<StoredPhoto> {
    const stored = { userId, key: `${crypto.randomUUID()}.jpg`, kind, bytes: cleanedPhoto.length };
    await this.platform.files.put(pathOf(stored), cleanedPhoto);
    return stored;
  }

  /** Stores a scan's photo while `looking` is under way, and keeps nothing if that fails. */
  async storeDuring<Result>(
    looking: Promise<Result>,
    userId: string,
    bytes: Uint8Array,
    maxSide: number,
  ): Promise<[Result, StoredPhoto]> {
    const storing = this.clean(bytes, maxSide).then((cleaned) => this.store(userId, cleaned));
    const [looked, stored] = await Promise.allSettled([looking, storing]);
    if (looked.status === 'rejected' && stored.status === 'fulfilled')
      await this.removeFiles([pathOf(stored.value)]);
    return Promise.all([looking, storing]);
  }

  async storeUpload(userId: string, photo: Blob, ownerId = userId): Promise<StoredPhoto> {
    this.decoding.requireRoom();
    await this.platform.spendRate(UPLOADS, userId);
    return this.store(
      ownerId,
      await this.clean(await photoBytes(photo), UPLOAD_MAX_SIDE),
      'upload',
    );
  }

  async register(stored: StoredPhoto): Promise<{ key: string; url: string }> {
    await this.makeRoomFor(stored);
    const expiresAt = addDays(new Date(), KEPT_DAYS[stored.kind]);
    await this.platform.db.insert(media).values({ ...stored, expiresAt });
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

  /** Call it after deleting the records that named them. Those that others still name stay. */
  remove(keys: string[]): Promise<void> {
    return deletePhotos(
      this.platform,
      and(isAnyOf(media.key, keys), not(isAttached), not(isScanned)),
    );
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

  private async makeRoomFor({ userId, kind, bytes }: StoredPhoto): Promise<void> {
    const { PHOTO_QUOTA_MB } = this.platform.settings;
    const quota = PHOTO_QUOTA_MB * 2 ** 20;
    const scanPhotos = and(
      eq(media.userId, userId),
      eq(media.kind, 'scan'),
      isNotNull(media.expiresAt),
    );
    let used = await countBytes(this.platform, userId, bytes);
    while (used > quota && (await expireOldest(this.platform, scanPhotos, GIVE_WAY)) > 0)
      used = await countBytes(this.platform, userId, 0);
    // Scanning goes on regardless: the next scan's photo takes this one's place.
    if (used > quota && kind === 'upload') {
      const advice = 'Delete some posts with photos, or write to support.';
      throw new Refusal('too_large', `Your photos fill your ${PHOTO_QUOTA_MB} MB. ${advice}`);
    }
  }

  private sign(key: string, expires: number): string {
    return keyedHash(this.platform.secret, 'media', `${key} ${expires}`);
  }
}
