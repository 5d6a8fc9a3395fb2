import { expect, test } from 'bun:test';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { listCollection } from '@tcscan/contracts/collection';
import * as tar from 'tar';
import { sweepExpiredPhotos } from '../src/services/media/retention';
import { tcscan } from './support/cli';
import { freshInstallation, POSTGRES_URL } from './support/data-dir';
import { installRelease1, stored } from './support/release-1';
import { scratchDir } from './support/scratch';
import { startSeaweed, WEED } from './support/seaweed';
import { startTestServer } from './support/server';

async function embeddedRelease1() {
  const env = { DATA_DIR: scratchDir(), DATABASE_URL: '' };
  await installRelease1(env);
  return env;
}

async function expectWhole(env) {
  const server = await startTestServer({ env });
  try {
    const user = server.caller(stored.token);
    for (const [path, reply] of Object.entries(stored.replies))
      expect({ [path]: await (await user.fetch(path)).json() }).toMatchObject({ [path]: reply });

    const [entry] = stored.replies['/collection'].items;
    const { items } = await user.call(listCollection, { query: { q: entry.card.name } });
    expect(items.map(({ id }) => id)).toContain(entry.id);

    // Photos were a year old, but their time counts from the upgrade.
    await sweepExpiredPhotos(server.services.platform);
    for (const path of stored.files)
      expect(Buffer.from(await server.services.media.read(basename(path))).toString()).toBe(path);

    // A sale of that release, and then the buy behind it, can be voided.
    for (const { id } of stored.replies['/deals'].items.filter(({ showId }) => showId))
      expect((await user.fetch(`/deals/${id}/void`, { method: 'POST' })).status).toBe(200);
    expect(await (await user.fetch('/stock')).json()).toMatchObject(stored.replies['/stock']);

    const body = JSON.stringify({ subject: 'After', body: 'Numbers go on from where they were.' });
    expect((await user.fetch('/tickets', { method: 'POST', body })).status).toBe(200);
  } finally {
    await server.stop();
  }
}

if (POSTGRES_URL) {
  test('a Postgres database of the first release opens whole, with its sessions', async () => {
    const { env, drop } = await freshInstallation();
    await installRelease1(env);
    await expectWhole(env);
    await drop();
  });

  if (WEED)
    test('one command moves an embedded database and its files to Postgres and S3', async () => {
      const [from, to, seaweed] = await Promise.all([
        embeddedRelease1(),
        freshInstallation(),
        startSeaweed(),
      ]);
      const shared = { ...seaweed.env, DATABASE_URL: to.env.DATABASE_URL };
      try {
        expect(await tcscan(['move'], { ...from, ...shared })).toMatchObject({ code: 0 });
        expect((await tcscan(['move'], { ...from, ...shared })).stderr).toContain('already holds');
        await expectWhole({ ...shared, DATA_DIR: scratchDir() });
      } finally {
        await Promise.all([seaweed.stop(), to.drop()]);
      }
    }, 240_000);
} else {
  test('a data folder of the first release opens whole, with its sessions', async () => {
    await expectWhole(await embeddedRelease1());
  });

  test("the first release's backup restores whole, and so does a backup of the result", async () => {
    const { DATA_DIR } = await embeddedRelease1();
    const [first, second] = ['first.tgz', 'second.tgz'].map((name) => join(scratchDir(), name));
    await Bun.write(join(DATA_DIR, 'tcscan-backup.json'), '{"format":1}');
    await tar.create({ file: first, cwd: DATA_DIR, gzip: { level: 1 } }, readdirSync(DATA_DIR));

    const [restored, again] = [1, 2].map(() => ({ DATA_DIR: scratchDir(), DATABASE_URL: '' }));
    expect(await tcscan(['restore', first], restored)).toMatchObject({ code: 0 });
    expect(await tcscan(['backup', second], restored)).toMatchObject({ code: 0 });
    expect(await tcscan(['restore', second], again)).toMatchObject({ code: 0 });
    await expectWhole(again);
  }, 240_000);
}
