import { beforeEach, describe, expect, test } from 'bun:test';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { sql } from 'drizzle-orm';
import { syncRuns } from '../../src/db/schema';
import { readSettings } from '../../src/settings';
import { NEWEST_PRICE_DATE } from '../../src/services/import/importer';
import { syncStatus } from '../../src/services/sync/sync-status';
import { writeSharedValue } from '../../src/platform/shared-values';
import { daysAgo } from '../support/feed';
import { useFileServer } from '../support/file-server';
import {
  catalogOf,
  emptyCatalog,
  envelope,
  folderOf,
  groupsCsv,
  importInto,
  marketOf,
  productsCsv,
} from '../support/import';
import { photoOf } from '../support/samples';
import { scratchDir } from '../support/scratch';
import { useTestServer } from '../support/server';
import { until } from '../support/until';

const source = useFileServer();
const server = useTestServer({
  scanner: true,
  env: { PICTURE_HOSTS: source.host, SYNC_GAMES: 'pokemon, magic' },
});
const sync = () => server.services.feedSync.sync();
const health = async () => (await syncStatus(server.services.platform)).health;
const setSource = (value) =>
  Object.assign(server.services.platform.settings, { SYNC_SOURCE: value });
const market = async () => (await marketOf(server, 'tcgplayer-7')).Normal.NM;

const mossling = (dollars) => productsCsv([`7,Mossling,1,Rare,Normal,${dollars}`]);

beforeEach(async () => {
  await emptyCatalog(server);
  await writeSharedValue(server.db, NEWEST_PRICE_DATE, '');
});

test('without a source there is nothing to sync', async () => {
  setSource(undefined);
  expect(await health()).toBe('off');
  expect(await sync().catch(({ message }) => message)).toContain('Set SYNC_SOURCE');
});

test.each([
  ['SYNC_SOURCE', 'ftp://example.com'],
  ['SYNC_SCHEDULE', 'daily'],
  ['RATES_SOURCE', 'https://me:secret@example.com/rates'],
  ['SYNC_SETS', 'chess:1'],
  ['SYNC_GAMES', 'chess'],
  ['PICTURE_HOSTS', 'https://example.com/'],
])('a bad %s is refused', (name, value) =>
  expect(() => readSettings({ [name]: value })).toThrow(name),
);

describe('from a folder', () => {
  const setCsv = (group, dollars, ...more) =>
    productsCsv(
      [1, 2, 3]
        .map((at) => `${group * 10 + at},Owl ${at},${at},Rare,Normal,${dollars}`)
        .concat(more),
      { group },
    );
  /** More than are read at once, so that some are read while others go in. */
  const manySets = (day, csvOf) =>
    Object.fromEntries(
      Array.from({ length: 60 }, (_, at) => [`${daysAgo(day)}/${at + 10}/p`, csvOf(at + 10)]),
    );

  test('many sets give what importing them does, faults included', async () => {
    const unusual = {
      12: setCsv(12, 1, '129,Deep Tides Booster Pack,,,Normal,4'),
      40: setCsv(40, 1, '409,Bat,9,Rare,Normal,cheap'),
      65: setCsv(65, 1, '659,"Bat'),
    };
    const folder = await folderOf(manySets(1, (group) => unusual[group] ?? setCsv(group, group)));
    setSource(folder);
    const { problems, summary } = await sync();
    const synced = await catalogOf(server);
    await emptyCatalog(server);
    const imported = await importInto(server, [folder]);

    expect(synced).toEqual(await catalogOf(server));
    expect([problems, summary]).toEqual([imported.problems.join('\n'), imported.summary]);
    expect(imported.problems).toEqual([
      expect.stringContaining('40/p, line 5: marketPrice'),
      expect.stringContaining('65/p: line 5 has no end'),
    ]);
    expect(synced.find(({ id }) => id === 'tcgplayer-121').setName).toBe('Deep Tides');
  });

  test("a held file's changed records go in with its next sound version", async () => {
    const folder = await folderOf(manySets(3, (group) => setCsv(group, 1)));
    const nameAndPrice = async (id) => [
      (await catalogOf(server)).find((printing) => printing.id === id).name,
      (await marketOf(server, id)).Normal.NM,
    ];
    const renamed = (group, dollars) => setCsv(group, dollars).replaceAll('Owl', 'Bat');
    setSource(folder);
    await sync();
    await folderOf(
      manySets(2, (group) => renamed(group, group === 50 ? 100 : 2)),
      folder,
    );
    expect(await sync()).toMatchObject({ outcome: 'failed', prices: 177 });
    expect(await nameAndPrice('tcgplayer-501')).toEqual(['Owl 1', 1]);
    await folderOf(
      manySets(1, (group) => renamed(group, 3)),
      folder,
    );
    expect(await sync()).toMatchObject({ outcome: 'imported', prices: 180 });
    expect(await nameAndPrice('tcgplayer-501')).toEqual(['Bat 1', 3]);
  });

  test('skips what is unchanged, and a feed that has stopped is flagged', async () => {
    const folder = await folderOf({ [`${daysAgo(9)}/p`]: mossling(1), 'unreleased.csv': '' });
    setSource(folder);
    expect(await sync()).toMatchObject({ outcome: 'imported', prices: 1, newPrintings: 1 });
    expect(await sync()).toMatchObject({ outcome: 'unchanged', prices: 0 });
    expect(await health()).toBe('stale');

    await folderOf({ [`${daysAgo(0)}/p`]: mossling(2) }, folder);
    expect(await sync()).toMatchObject({ outcome: 'imported', prices: 1 });
    expect([await market(), await health()]).toEqual([2, 'ok']);
  });

  test('a missing, empty or cut-off source fails on record and leaves the old prices', async () => {
    const folder = await folderOf({ p: mossling(1) });
    setSource(folder);
    await sync();
    for (const [path, files, cause] of [
      [`${folder}/gone`, {}, 'no such file'],
      [scratchDir(), {}, 'nothing to import'],
      [folder, { p: '' }, 'empty'],
      [folder, { p: productsCsv([]) }, 'empty'],
      [folder, { p: mossling(25).slice(0, -2) }, 'cut off'],
    ]) {
      setSource(await folderOf(files, path));
      // The second run must not take the bad file for one that it has dealt with.
      await sync();
      expect(await sync()).toMatchObject({
        outcome: 'failed',
        error: expect.stringContaining(cause),
      });
      expect([await market(), await health()]).toEqual([1, 'failed']);
    }
  });

  test('runs on its schedule', async () => {
    setSource(await folderOf({ p: mossling(3) }));
    const [{ cron }] = await server.db.rows(
      sql`SELECT cron FROM pgboss.schedule WHERE name = 'feed-sync'`,
    );
    expect(cron).toBe('30 21 * * *');
    // What the scheduler does when that time comes.
    await server.db.rows(sql`INSERT INTO pgboss.job (name, data) VALUES ('feed-sync', '{}')`);
    await until(
      async () => (await server.db.select().from(syncRuns)).some(({ summary }) => summary),
      60_000,
    );
    expect(await market()).toBe(3);
  });
});

describe('from a base URL', () => {
  const group = (groupId) => ({ groupId, name: `Set ${groupId}`, abbreviation: '', categoryId: 3 });
  const product = {
    productId: 7,
    name: 'Mossling',
    categoryId: 3,
    groupId: 10,
    extendedData: [{ name: 'Number', value: '1' }],
  };
  const publish = (day, dollars, more = {}) => {
    source.requests = [];
    source.files = {
      'feed/last-updated.txt': `${daysAgo(day)}T00:00:00+0000`,
      'feed/tcgplayer/3/groups': envelope([group(10), group(11)]),
      'feed/tcgplayer/3/10/products': envelope([product]),
      'feed/tcgplayer/3/10/prices': envelope([
        { productId: 7, marketPrice: dollars, subTypeName: 'Normal' },
      ]),
      ...more,
    };
  };
  beforeEach(() => void setSource(`${source.url}/feed`));

  test('an unchanged source costs one request, and a new set becomes scannable by itself', async () => {
    publish(1, 1);
    expect(await sync()).toMatchObject({ outcome: 'imported', prices: 1 });
    publish(1, 1);
    expect([(await sync()).outcome, source.requests]).toEqual([
      'unchanged',
      ['feed/last-updated.txt'],
    ]);

    publish(0, 2, {
      'feed/tcgplayer/3/11/ProductsAndPrices.csv': productsCsv(
        [`8,Reedling,1,Rare,Foil,6.5,,${source.url}/8.jpg`],
        { group: 11 },
      ),
      '8.jpg': await drawPicture(FIXTURES.tenDollar.id),
    });
    const { summary } = await sync();
    expect(summary).not.toContain('10/products');
    expect(await market()).toBe(2);
    const { candidates } = await server.services.scanning.identify(
      await photoOf(FIXTURES.tenDollar, { seed: 1 }),
    );
    expect(candidates[0]).toMatchObject({
      card: { name: 'Reedling', setName: 'Set 11' },
      prices: [{ market: 6.5, date: daysAgo(0) }],
    });
  });

  test('a URL that holds no feed fails', async () => {
    expect(await sync()).toMatchObject({
      outcome: 'failed',
      error: 'The source holds nothing to import.',
    });
  });

  test('a copy may hold CSV files only', async () => {
    source.files = {
      'feed/tcgplayer/3/Groups.csv': groupsCsv('10,Deep Tides,DT,,3'),
      'feed/tcgplayer/3/10/ProductsAndPrices.csv': mossling(4),
    };
    await sync();
    expect([await market(), (await sync()).outcome]).toEqual([4, 'unchanged']);
  });
});
