import { beforeEach, describe, expect, test } from 'bun:test';
import { listAudit } from '@tcscan/contracts/audit';
import {
  countHeldFiles,
  discardHeldFile,
  listHeldFiles,
  releaseHeldFile,
} from '@tcscan/contracts/held-files';
import { getRates } from '@tcscan/contracts/rates';
import { writeSharedValue } from '../../src/platform/shared-values';
import { NEWEST_PRICE_DATE } from '../../src/services/import/importer';
import { syncStatus } from '../../src/services/sync/sync-status';
import { daysAgo, feedFiles } from '../support/feed';
import { useFileServer } from '../support/file-server';
import {
  emptyCatalog,
  envelope,
  folderOf,
  lines,
  marketOf,
  pricesCsv,
  productsCsv,
  catalogCsv,
  variantsOf,
} from '../support/import';
import { refusalOf, useTestServer } from '../support/server';
import { until } from '../support/until';

const source = useFileServer();
const server = useTestServer({ env: { SYNC_GAMES: 'pokemon' } });
let agent;

const configure = (settings) => Object.assign(server.services.platform.settings, settings);
const answer =
  (status, headers = {}) =>
  () =>
    new Response('', { status, headers });
const market = async (productId) => (await marketOf(server, `tcgplayer-${productId}`)).Normal?.NM;
const held = async () => (await agent.call(listHeldFiles)).items;

function sync(files?, changes = {}) {
  Object.assign(source, { requests: [], log: [] }, files && { files: { ...files, ...changes } });
  return server.services.feedSync.sync();
}

beforeEach(async () => {
  agent ??= await server.newUser({ role: 'agent' });
  await emptyCatalog(server);
  await writeSharedValue(server.db, NEWEST_PRICE_DATE, '');
  configure({ SYNC_SOURCE: source.url, RATES_SOURCE: undefined, SYNC_SETS: [] });
});

describe('a run that missed something', () => {
  const today = feedFiles(0, { 10: [2], 11: [4] });

  test.each([
    ['blocked prices', { 'tcgplayer/3/10/prices': answer(403) }, 'answered 403'],
    ['blocked products', { 'tcgplayer/3/10/products': answer(403) }, 'answered 403'],
    ['a vanished file', { 'tcgplayer/3/10/prices': undefined }, 'does not have it'],
    ['an emptied file', { 'tcgplayer/3/10/prices': envelope([]) }, 'had prices before'],
    ['a web page', { 'tcgplayer/3/10/prices': '<html>Blocked</html>' }, 'web page'],
  ])('fails, and the next fetches only that: %s', async (_, faults, cause) => {
    await sync(feedFiles(1, { 10: [1], 11: [3] }));
    expect(await sync(today, faults)).toMatchObject({
      outcome: 'failed',
      error: expect.stringContaining(cause),
    });
    expect([await market(100), await market(110)]).toEqual([1, 4]);
    expect((await syncStatus(server.services.platform)).health).toBe('failed');

    expect([(await sync(today)).outcome, await market(100)]).toEqual(['imported', 2]);
    expect(source.requests.filter((path) => path.includes('/11/'))).toEqual([]);
  });

  test.each(['last-updated.txt', 'tcgplayer/3/groups'])(
    'fails when %s is blocked',
    async (path) => {
      expect((await sync(today, { [path]: answer(403) })).error).toContain('403');
      expect((await sync(today)).prices).toBe(2);
    },
  );

  test('stops asking a source that has blocked it', async () => {
    const many = feedFiles(
      0,
      Object.fromEntries(Array.from({ length: 30 }, (_, at) => [at + 10, [1]])),
    );
    const blocked = Object.keys(many)
      .slice(2)
      .map((path) => [path, answer(403)]);
    expect((await sync(many, Object.fromEntries(blocked))).outcome).toBe('failed');
    expect(source.requests.length).toBeLessThan(20);
  });
});

describe('what the source asks of its clients', () => {
  test('a name with a version, pauses, and waiting out Retry-After', async () => {
    const files = feedFiles(0, { 10: [2] });
    const replies = [
      answer(429, { 'retry-after': '1' })(),
      answer(500)(),
      new Response(files['tcgplayer/3/10/prices']),
    ];
    expect((await sync(files, { 'tcgplayer/3/10/prices': () => replies.shift() })).outcome).toBe(
      'imported',
    );
    const pauses = source.log.slice(1).map(({ at }, before) => at - source.log[before].at);
    // A busy machine can only lengthen these.
    expect(Math.min(...pauses)).toBeGreaterThanOrEqual(100);
    expect(pauses.at(-2)).toBeGreaterThanOrEqual(1000);
    for (const { headers } of source.log)
      expect(headers['user-agent']).toMatch(/^tcscan\/\d+\.\d+\.\d+$/);
  });

  test('files that answer 304 are not sent again, and their prices get the new date', async () => {
    const statuses = [];
    const tagged = (files) =>
      Object.fromEntries(
        Object.entries(files).map(([path, body]) => [
          path,
          ({ headers }) => {
            const etag = `"${Bun.hash(body)}"`;
            statuses.push(headers.get('if-none-match') === etag ? 304 : 200);
            return new Response(statuses.at(-1) === 200 ? body : null, {
              status: statuses.at(-1),
              headers: { etag },
            });
          },
        ]),
      );
    await sync(tagged(feedFiles(1, { 10: [2] })));
    await sync(tagged(feedFiles(0, { 10: [2] })));
    expect(statuses.slice(4)).toEqual([200, 304, 304, 304]);
    expect((await variantsOf(server, 'tcgplayer-100'))[0].prices).toMatchObject([
      { market: 2, date: daysAgo(0) },
    ]);
  });

  test('a long Retry-After ends the run and pauses the schedule, but not a sync by hand', async () => {
    const files = feedFiles(0, { 10: [2], 11: [3] });
    const { error } = await sync(files, {
      'tcgplayer/3/10/products': answer(429, { 'retry-after': '7200' }),
    });
    expect([error, source.requests.length]).toEqual([
      expect.stringContaining('asks to wait 7200 s'),
      3,
    ]);
    await expect(server.services.feedSync.runScheduled()).rejects.toThrow('asked not to be called');
    expect(source.requests).toHaveLength(3);
    expect((await sync(files)).prices).toBe(2);
  });

  test('only the chosen sets are fetched', async () => {
    configure({ SYNC_SETS: [{ game: 'pokemon', id: 11 }] });
    await sync(feedFiles(0, { 10: [2], 11: [3] }));
    expect([await market(100), await market(110)]).toEqual([undefined, 3]);
  });
});

test('exchange rates come from a source of their own, also when the feed has not changed', async () => {
  const files = feedFiles(0, { 10: [2] });
  await sync(files);
  configure({ RATES_SOURCE: `${source.url}/bank/daily.csv` });
  expect((await sync()).error).toContain('bank/daily.csv');
  await sync(files, { 'bank/daily.csv': lines('Date,USD,JPY', `${daysAgo(0)},1.25,150`) });
  expect((await agent.call(getRates)).perDollar).toEqual({ USD: 1, EUR: 0.8, JPY: 120 });
});

describe('prices that cannot be believed', () => {
  const sane = [1, 2, 3, 4];
  const hundredfold = sane.map((price) => price * 100);
  beforeEach(() => sync(feedFiles(2, { 10: sane, 11: [5] })));

  test.each([
    [
      'a hundred times too high',
      hundredfold,
      'last price (Mossling 103, Set 10: from $4.00 to $400.00)',
    ],
    ['a hundred times too low', sane.map((price) => price / 100), 'of their last price or less'],
    ['low prices only', sane.map((lowPrice) => ({ lowPrice })), 'lost their market price'],
    [
      'mostly rejected',
      [9, ...sane.slice(1).map(() => ({ marketPrice: 'soon' }))],
      '3 of 4 rows are rejected',
    ],
  ])('are held until a sound day goes in by itself: %s', async (_, prices, cause) => {
    expect((await sync(feedFiles(1, { 10: prices, 11: [6] }))).error).toContain(cause);
    expect([await market(100), await market(110)]).toEqual([1, 6]);
    expect(await held()).toMatchObject([
      { name: `${source.url}/tcgplayer/3/10/prices`, date: daysAgo(1) },
    ]);
    expect((await sync()).outcome).toBe('failed');

    expect((await sync(feedFiles(0, { 10: [1.5, 2, 3, 4], 11: [6] }))).outcome).toBe('imported');
    expect([await market(100), await held()]).toEqual([1.5, []]);
  });

  test("one card's spike is not held", async () => {
    expect((await sync(feedFiles(1, { 10: [100, 2, 3, 4], 11: [500] }))).outcome).toBe('imported');
    expect([await market(100), await market(110)]).toEqual([100, 500]);
  });

  test('a bad day takes its small and its new sets with it, and can be discarded at once', async () => {
    await sync(feedFiles(1, { 10: hundredfold, 11: [500], 12: [700] }));
    expect([await market(110), await market(120)]).toEqual([5, undefined]);
    expect(await agent.call(countHeldFiles)).toEqual({ waiting: 3 });

    await agent.call(discardHeldFile, { params: (await held())[0], body: { andOlder: true } });
    expect([(await sync()).outcome, await held(), await market(100)]).toEqual(['unchanged', [], 1]);
  });

  test('an agent can release a file, once', async () => {
    await sync(feedFiles(1, { 10: hundredfold, 11: [5] }));
    const request = { params: (await held())[0], body: {} };
    await agent.call(releaseHeldFile, request);
    expect((await refusalOf(agent.call(discardHeldFile, request))).code).toBe('not_found');
    await until(async () => (await syncStatus(server.services.platform)).health === 'ok', 60_000);
    expect((await variantsOf(server, 'tcgplayer-100'))[0].prices).toMatchObject([
      { market: 100, date: daysAgo(1) },
    ]);
    expect((await agent.call(listAudit)).items[0].action).toBe('held-file.release');
    await until(
      async () => (await syncStatus(server.services.platform)).lastRun.outcome === 'unchanged',
    );
  });
});

describe('a folder', () => {
  const day = (ago, factor) => ({
    [`${daysAgo(ago)}/p`]: productsCsv(
      [1, 2, 3].map((id) => `${id},Mossling,${id},Rare,Normal,${id * factor}`),
    ),
  });

  test('keeps a bad day held, and fails only until a later one is in', async () => {
    const folder = await folderOf(day(2, 1));
    configure({ SYNC_SOURCE: folder });
    await sync();
    await folderOf(day(1, 100), folder);
    expect([(await sync()).outcome, (await sync()).outcome, await market(1)]).toEqual([
      'failed',
      'failed',
      1,
    ]);
    await folderOf(day(0, 2), folder);
    expect([(await sync()).outcome, (await sync()).outcome, await market(1)]).toEqual([
      'imported',
      'unchanged',
      2,
    ]);
    expect(await held()).toHaveLength(1);
  });

  test('reads an unchanged price file again when its cards arrive, and only then', async () => {
    const files = feedFiles(0, { 10: [2] });
    const folder = await folderOf({
      prices: files['tcgplayer/3/10/prices'],
      own: pricesCsv('a,Foil,NM,7,,', 'b,Foil,NM,8,,'),
      first: catalogCsv('a,magic,,,,Owl'),
      seller: lines(
        'Product Line,Set Name,Product Name,Number,Condition,TCG Market Price',
        'Pokemon,Set 10,Mossling 100,1,Damaged,0.5',
      ),
    });
    configure({ SYNC_SOURCE: folder });
    await sync();
    expect((await sync()).outcome).toBe('unchanged');
    await folderOf(
      { products: files['tcgplayer/3/10/products'], second: catalogCsv('b,magic,,,,Bat') },
      folder,
    );
    await sync();
    expect(await marketOf(server, 'tcgplayer-100')).toEqual({ Normal: { NM: 2, DMG: 0.5 } });
    expect([await marketOf(server, 'b'), (await sync()).outcome]).toEqual([
      { Foil: { NM: 8 } },
      'unchanged',
    ]);
  });
});
