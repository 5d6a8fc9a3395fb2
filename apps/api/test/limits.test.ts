import { expect, test } from 'bun:test';
import { utimesSync } from 'node:fs';
import { join } from 'node:path';
import { getMe, updateMe } from '@tcscan/contracts/account';
import { uploadMedia } from '@tcscan/contracts/media';
import { listScans, scanPhoto } from '@tcscan/contracts/scan';
import { getServerInfo } from '@tcscan/contracts/system';
import { createTicket, getTicket } from '@tcscan/contracts/tickets';
import { subDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { media, users } from '../src/db/schema';
import { vacuumTables } from '../src/platform/vacuum';
import {
  mediaFolderOf,
  sweepExpiredPhotos,
  sweepStrayFiles,
} from '../src/services/media/retention';
import { POSTGRES_URL } from './support/data-dir';
import { asFile, photoWithMetadata } from './support/photos';
import { refusalOf, useTestServer } from './support/server';

const server = useTestServer({ scanner: true, env: { PHOTO_QUOTA_MB: '1' } });

const scan = async (user, photo?) =>
  user.call(scanPhoto, { body: { photo: photo ?? (await photoWithMetadata()) } });
const upload = async (user, photo?) =>
  user.call(uploadMedia, { body: { photo: photo ?? (await photoWithMetadata()) } });
const isServed = async (url: string | null) => url !== null && (await fetch(server.url + url)).ok;

/** About 300 kB once stored. */
async function heavyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const create = { width: 700, height: 700, channels: 3, background: '#000', noise };
  return asFile(await sharp({ create }).jpeg({ quality: 90 }).toBuffer());
}

async function letDaysPass(days: number) {
  await server.db
    .update(media)
    .set({ expiresAt: sql`${media.expiresAt} - make_interval(days => ${days})` });
  await sweepExpiredPhotos(server.services.platform);
}

test('one account is served while another keeps the scanner full', async () => {
  const [eager, other, photo] = [
    await server.newUser(),
    await server.newUser(),
    await photoWithMetadata(),
  ];
  let [flooding, refused] = [true, 0];
  const flood = Array.from({ length: 40 }, async () => {
    for (let sent = 0; flooding && sent < 200; sent++)
      await scan(eager, photo).catch(() => (refused++, Bun.sleep(100)));
  });
  const served = [];
  for (let turn = 0; turn < 10; turn++) served.push(await scan(other, photo).catch(() => null));
  flooding = false;
  await Promise.all(flood);
  expect(refused).toBeGreaterThan(0);
  expect(served.filter(Boolean)).toHaveLength(10);
});

test('photos expire unless they are attached, and their records stay', async () => {
  const user = await server.newUser();
  const [{ scanId }, loose, attached] = [await scan(user), await upload(user), await upload(user)];
  const report = { kind: 'wrong-card', scanId };
  const ticket = await user.call(createTicket, {
    body: { subject: 'Kept', body: 'Kept', screenshotKey: attached.key, report },
  });
  const [{ photoUrl }] = (await user.call(listScans)).items;
  const reportedUrl = (await user.call(getTicket, { params: { id: ticket.id } })).report.photoUrl;
  const served = () => Promise.all([photoUrl, loose.url, attached.url, reportedUrl].map(isServed));

  await letDaysPass(29);
  expect(await served()).toEqual([true, true, true, true]);
  await letDaysPass(62);
  expect(await served()).toEqual([false, true, true, true]);
  await letDaysPass(10);
  expect(await served()).toEqual([false, false, true, true]);
  expect((await user.call(listScans)).items).toHaveLength(1);
});

test('at the quota old scan photos make way, uploads are refused and scanning goes on', async () => {
  const [user, photo] = [await server.newUser(), await heavyPhoto()];
  for (let count = 0; count < 6; count++) await scan(user, photo);
  const { items } = await user.call(listScans);
  expect([
    items.length,
    await isServed(items[0].photoUrl),
    await isServed(items[5].photoUrl),
  ]).toEqual([6, true, false]);

  const uploads = async () => {
    for (let count = 0; count < 6; count++) await upload(user, photo);
  };
  expect((await refusalOf(uploads())).code).toBe('too_large');
  expect((await scan(user, photo)).scanId).toBeString();

  const [{ photoBytes }] = await server.db.select().from(users).where(eq(users.id, user.id));
  const kept = await server.db.select().from(media).where(eq(media.userId, user.id));
  expect(photoBytes).toBe(kept.reduce((sum, { bytes }) => sum + bytes, 0));
});

test('a file that no row names is swept after a day', async () => {
  const { platform } = server.services;
  const user = await server.newUser();
  const paths = [(await upload(user)).key, 'old.jpg', 'new.jpg'].map(
    (key) => `${mediaFolderOf(user.id)}/${key}`,
  );
  for (const path of paths.slice(1)) await platform.files.put(path, new Uint8Array(1));
  const then = subDays(new Date(), 2);
  for (const path of paths.slice(0, 2))
    utimesSync(join(platform.settings.DATA_DIR, 'files', path), then, then);
  await sweepStrayFiles(platform);
  expect(
    await Promise.all(paths.map(async (path) => Boolean(await platform.files.get(path)))),
  ).toEqual([true, false, true]);
});

test('a full disk refuses writes, keeps reading, says so, and resumes', async () => {
  const user = await server.newUser();
  const { settings } = server.services.platform;
  const rename = () => user.call(updateMe, { body: { displayName: 'Roomy' } });
  settings.MIN_FREE_DISK_MB = 1e9;
  const refusals = [await refusalOf(rename()), await refusalOf(scan(user))];
  const reads = [(await user.call(getMe)).id, (await user.call(getServerInfo)).diskFull];
  settings.MIN_FREE_DISK_MB = undefined;

  for (const { code, message } of refusals)
    expect([code, message]).toEqual(['unavailable', expect.stringContaining('disk is full')]);
  expect(reads).toEqual([user.id, true]);
  expect((await rename()).displayName).toBe('Roomy');
});

if (!POSTGRES_URL)
  test('a table that keeps changing stops growing', async () => {
    const { db } = server;
    await db.rows(
      sql`INSERT INTO rate_windows SELECT n::text, 0, now() FROM generate_series(1, 5000) n`,
    );
    const sizes = [];
    for (let round = 0; round < 5; round++) {
      await db.rows(sql`UPDATE rate_windows SET key = md5(key)`);
      await vacuumTables(db);
      sizes.push((await db.rows(sql`SELECT pg_relation_size('rate_windows') AS size`))[0].size);
    }
    expect(sizes[4]).toBeLessThan(sizes[1] * 1.2);
  });
