import { basename } from 'node:path';
import { subDays } from 'date-fns';
import { and, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/paging';
import { media, users, type PhotoKind } from '../../db/schema';
import type { Platform } from '../../platform';
import { isAttached } from './references';

export const KEPT_DAYS: Record<PhotoKind, number> = {
  scan: 30,
  /** Past the 90 days for which a queued message can get the same key again. */
  upload: 100,
};

const SWEEP_BATCH = 500;

export const mediaFolderOf = (userId: string): string => `media/${userId}`;
export const pathOf = ({ userId, key }: { userId: string; key: string }): string =>
  `${mediaFolderOf(userId)}/${key}`;

/** Adds to an account's use of its quota, and returns the sum. */
export async function countBytes({ db }: Platform, userId: string, bytes: number): Promise<number> {
  const [user] = await db
    .update(users)
    .set({ photoBytes: sql`${users.photoBytes} + ${bytes}` })
    .where(eq(users.id, userId))
    .returning({ photoBytes: users.photoBytes });
  return user?.photoBytes ?? 0;
}

/** Their URLs stop working with the caller's commit; a job then removes the files. */
export async function deletePhotos(platform: Platform, which: SQL | undefined): Promise<void> {
  const removed = await platform.db.delete(media).where(which).returning();
  for (const [userId, photos] of Map.groupBy(removed, (photo) => photo.userId))
    await countBytes(platform, userId, -photos.reduce((sum, { bytes }) => sum + bytes, 0));
  if (removed.length > 0)
    await platform.jobs.enqueue('remove-photos', { paths: removed.map(pathOf) });
}

/** Ends the time of the `count` photos that would expire first. Returns how many there were. */
export function expireOldest(
  platform: Platform,
  among: SQL | undefined,
  count: number,
): Promise<number> {
  const { db } = platform;
  return db.atomically(async () => {
    const oldest = await db
      .select({ key: media.key })
      .from(media)
      .where(among)
      .orderBy(media.expiresAt)
      .limit(count);
    const these = inArray(
      media.key,
      oldest.map(({ key }) => key),
    );
    await deletePhotos(platform, and(these, not(isAttached)));
    await db.update(media).set({ expiresAt: null }).where(these);
    return oldest.length;
  });
}

export async function sweepExpiredPhotos(platform: Platform): Promise<void> {
  const due = lt(media.expiresAt, new Date());
  if ((await expireOldest(platform, due, SWEEP_BATCH)) === SWEEP_BATCH)
    await platform.jobs.enqueue('sweep-expired-photos', {});
}

/** A write that fails after its photo was stored, or a crash there, leaves a file without a row. */
export async function sweepStrayFiles({ db, files }: Platform): Promise<void> {
  const settled = subDays(new Date(), 1);
  for await (const page of files.list('media')) {
    const old = page.filter(({ modifiedAt }) => modifiedAt < settled).map(({ path }) => path);
    const rows = await db
      .select()
      .from(media)
      .where(
        isAnyOf(
          media.key,
          old.map((path) => basename(path)),
        ),
      );
    const known = new Set(rows.map(({ key }) => key));
    for (const path of old) if (!known.has(basename(path))) await files.remove(path);
  }
}
