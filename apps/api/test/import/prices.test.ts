import { beforeEach, describe, expect, test } from 'bun:test';
import { GAMES } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import { priceMonths } from '../../src/db/schema';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  envelope,
  groupsCsv,
  importFolder,
  lines,
  marketOf,
  productsCsv,
  variantsOf,
} from '../support/import';
import { useTestServer } from '../support/server';

const server = useTestServer();
const load = (files, options?) => importFolder(server, files, options);
const mossling = (market) => productsCsv([`7,Mossling,1/60,Rare,Normal,${market}`]);
const current = async () => (await variantsOf(server, 'tcgplayer-7'))[0].prices[0];
const history = async () =>
  (await server.db.select().from(priceMonths)).map(({ market }) => market);

beforeEach(() => emptyCatalog(server));

test('the feed brings the cards of all 18 games, and neither sealed goods nor other games', async () => {
  const categories = [1, 2, 3, 25, 27, 62, 63, 68, 71, 74, 77, 79, 80, 81, 85, 86, 87, 89, 4];
  const files = categories.map((category) => [
    `${category}/ProductsAndPrices.csv`,
    productsCsv([`${category},Card,1,C,Normal,1`, `${category}00,Booster Box,,,Normal,90`], {
      category,
      group: category,
    }),
  ]);
  const { report } = await load(Object.fromEntries(files));
  const catalog = await catalogOf(server);
  expect(catalog.map(({ game }) => game).sort()).toEqual(GAMES.toSorted());
  expect(catalog.filter(({ language }) => language === 'ja')).toMatchObject([
    { game: 'pokemon-japan' },
  ]);
  expect(report.sum(({ skipped }) => skipped.total)).toBe(20);
});

test('JSON gives what CSV gives', async () => {
  await load({ g: groupsCsv('10,Deep Tides,DT,2020-01-02T00:00:00,3'), p: mossling(1.5) });
  const fromCsv = await catalogOf(server);
  await emptyCatalog(server);
  const extendedData = [
    { name: 'Number', value: '1/60' },
    { name: 'Rarity', value: 'Rare' },
  ];
  await load({
    groups: envelope([
      {
        groupId: 10,
        name: 'Deep Tides',
        abbreviation: 'DT',
        publishedOn: '2020-01-02T00:00:00',
        categoryId: 3,
      },
    ]),
    '10/products': JSON.stringify([
      { productId: 7, name: 'Mossling', categoryId: 3, groupId: 10, extendedData },
    ]),
    '10/prices': envelope([
      { productId: 7, lowPrice: null, marketPrice: 1.5, subTypeName: 'Normal' },
    ]),
  });
  expect(await catalogOf(server)).toEqual(fromCsv);
  expect(fromCsv).toMatchObject([
    { setName: 'Deep Tides', setCode: 'DT', releaseDate: '2020-01-02' },
  ]);
});

describe("a price's date", () => {
  test.each([
    ['a dated folder', { '2025-03-02/3/10/p': mossling(1) }, '2025-03-02'],
    [
      'last-updated.txt',
      { 'tcgplayer/3/10/p': mossling(1), 'last-updated.txt': '2025-03-03T20:05:00+0000\n' },
      '2025-03-03',
    ],
    ['--date', { p: mossling(1) }, '2025-03-04'],
  ])('comes from %s', async (_, files, date) => {
    await load(files, { date: '2025-03-04' });
    expect((await current()).date).toBe(date);
  });

  test('when unknown, adds no history and replaces no dated price', async () => {
    expect((await load({ p: mossling(1) })).summary).toContain('1 price had no date');
    await load({ p: mossling(2) });
    expect(await current()).toMatchObject({
      market: 2,
      date: null,
      importedOn: expect.any(String),
    });
    expect(await history()).toEqual([]);

    await load({ '2025-03-01/p': mossling(3) });
    await load({ p: mossling(4) });
    expect(await current()).toMatchObject({ market: 3, date: '2025-03-01' });
  });
});

test('an older day joins the history and the trend, and leaves the current price', async () => {
  await load({ '2025-04-02/p': mossling(3) });
  await load({ '2025-03-03/p': mossling(2), '2025-03-01/p': mossling(1) });
  expect(await current()).toMatchObject({ market: 3, date: '2025-04-02', trendPct: 50 });
  expect(await history()).toEqual(
    expect.arrayContaining([
      [100, null, 200],
      [null, 300],
    ]),
  );
});

test('an older file does not rename a product', async () => {
  const named = (name, modified) => ({ p: productsCsv([`7,${name},1,Rare`], { modified }) });
  await load(named('Mossling', '2025-02-01T10:00:00.5'));
  await load(named('Mosslign', '2025-01-01T10:00:00.123'));
  expect(await catalogOf(server)).toMatchObject([{ name: 'Mossling' }]);
});

test('a price that a newer feed lacks is missing, unless the whole file lacks prices', async () => {
  const day = (marketAt) =>
    productsCsv(
      Array.from({ length: 12 }, (_, at) => `${at + 1},C,${at},C,Normal,${marketAt(at + 1)}`),
    );
  await load({ '2025-03-01/p': day(() => 5), '2025-03-02/p': day(() => '') });
  expect(await current()).toMatchObject({ market: 5, date: '2025-03-01' });
  await load({ '2025-03-03/p': day((id) => (id === 7 ? '' : 6)) });
  expect(await current()).toMatchObject({ market: null, date: '2025-03-03' });
});

test('a reverse holo has its own price and history', async () => {
  await load({
    '2025-03-01/p': productsCsv(['7,Mossling,1,C,Reverse Holofoil,4', '7,Mossling,1,C,Normal,0.2']),
  });
  expect(await marketOf(server, 'tcgplayer-7')).toEqual({
    Normal: { NM: 0.2 },
    'Reverse Holofoil': { NM: 4 },
  });
  expect((await history()).flat().sort()).toEqual([20, 400]);
});

describe('a seller export', () => {
  /** Rows are `name,number,rarity,condition,market`. */
  const seller = (rows, line = 'Pokemon') =>
    lines(
      'TCGplayer Id,Product Line,Set Name,Product Name,Number,Rarity,Condition,TCG Market Price',
      ...rows.map((row) => `C-7,${line},Deep Tides,${row}`),
    );
  const groups = groupsCsv('10,Deep Tides,DT,,3');

  test('prices conditions of the right finish and language, and creates nothing', async () => {
    await load({
      groups,
      p: productsCsv([
        '7,Mossling (1),01/60,Rare,Normal,',
        '7,Mossling (1),01/60,Rare,1st Edition Holofoil,',
      ]),
    });
    const { summary } = await load({
      s: seller([
        'Mossling (1),1/60,Rare,Lightly Played,0.8000',
        'Mossling (1),1/60,Rare,Damaged 1st Edition Holofoil,12',
        'Mossling (1),1/60,Rare,Lightly Played - Japanese,99',
        'Mossling (1),1/60,Rare,Near Mint Foil,99',
        'Reedling,2/60,Rare,Near Mint,99',
        'Booster,,,Unopened,99',
      ]),
    });
    expect(await marketOf(server, 'tcgplayer-7')).toEqual({
      Normal: { NM: null, LP: 0.8 },
      '1st Edition Holofoil': { NM: null, DMG: 12 },
    });
    expect(await catalogOf(server)).toHaveLength(1);
    for (const part of [
      '6 rows, 2 imported',
      'another language',
      'a finish',
      'not in the catalog',
      'sealed',
    ])
      expect(summary).toContain(part);
  });

  test("never gives a card its sibling's price", async () => {
    const siblings = [
      '1,Mossling,12/60,Rare',
      '2,Mossling,H12/H32,Rare',
      '3,Mossling (Serial Numbered),12/60,Rare',
      '4,Mossling,12a/60,Rare',
    ];
    await load({ groups, p: productsCsv(siblings) });
    const { problems } = await load({
      s: seller([
        'Mossling,012,Rare,Near Mint,1',
        'Mossling,H12,Rare,Near Mint,2',
        'Mossling (Serial Numbered),12,Rare,Near Mint,3',
        'Mossling,,Rare,Damaged,9',
      ]),
    });
    const markets = (await catalogOf(server)).map(({ cards }) =>
      cards[0].prices.map(({ market }) => market),
    );
    expect(markets).toEqual([[1], [2], [3], []]);
    expect(problems).toEqual([
      's, line 5: it could be any of tcgplayer-1, tcgplayer-2, tcgplayer-4, so none was priced.',
    ]);
  });

  test('does not value a plain catalog card as its alternate art', async () => {
    await load({ c: catalogCsv('a,pokemon,dt,Deep Tides,1,Mossling') });
    await load({
      s: seller(['Mossling,1,Rare,Near Mint,1', 'Mossling (Alternate Art),1,Rare,Near Mint,90']),
    });
    expect(await marketOf(server, 'a')).toEqual({ Normal: { NM: 1 } });
  });

  test('keeps both rarities of one printed code, each with its price', async () => {
    const products = productsCsv(
      ['1,Imp,AB01-EN001,Super Rare,Limited,1', '2,Imp (UR),AB01-EN001,Ultra Rare,Limited,7'],
      { category: 2 },
    );
    const offers = seller(['Imp (UR),AB01-EN001,Ultra Rare,Damaged Limited,3'], 'YuGiOh');
    await load({ g: groupsCsv('10,Deep Tides,DT,,2'), products, offers });
    expect(await catalogOf(server)).toMatchObject([
      { name: 'Imp', artNote: 'Super Rare', cards: [{ prices: [{ market: 1 }] }] },
      { name: 'Imp', artNote: 'Ultra Rare', cards: [{ prices: [{ market: 7 }, { market: 3 }] }] },
    ]);
  });

  test.each([
    ['feed', 'seller'],
    ['seller', 'feed'],
  ])("yields to the feed's price of the same day: %s first", async (...order) => {
    const files = { feed: mossling(5), seller: seller(['Mossling,1,Rare,Near Mint,4']) };
    await load({ groups, p: productsCsv(['7,Mossling,1/60,Rare']) });
    for (const source of order) await load({ '2025-03-01/f': files[source] });
    expect([(await current()).market, await history()]).toEqual([5, [[500]]]);
    await load({ '2025-03-02/f': files.seller });
    expect([(await current()).market, await history()]).toEqual([4, [[500, 400]]]);
  });
});

describe('files that go in together', () => {
  const dozen = (first, market) =>
    Array.from({ length: 12 }, (_, at) => `${first + at},Card ${at},${at},C,Normal,${market}`);
  const set = (group, market, modified = '') =>
    productsCsv(dozen(group * 100, market), { group, modified });
  const marketsOf = (...ids) =>
    Promise.all(ids.map(async (id) => (await marketOf(server, `tcgplayer-${id}`)).Normal.NM));

  test('are each judged alone, and each named as the origin of its prices', async () => {
    await load({ '2025-01-01/1/p': set(1, 1), '2025-01-01/2/p': set(2, 2) });
    const { report } = await load({ '2025-01-02/1/p': set(1, ''), '2025-01-02/2/p': set(2, 3) });
    expect([await marketsOf(100, 200), report.distrustedGaps]).toEqual([[1, 3], 12]);
    const origins = await server.db.rows(
      sql`SELECT DISTINCT right(name, 14) AS file FROM prices JOIN source_files ON id = file_id ORDER BY 1`,
    );
    expect(origins).toEqual([{ file: '2025-01-01/1/p' }, { file: '2025-01-02/2/p' }]);
  });

  test('keep their order where they share a set', async () => {
    const renamed = set(1, 1, '2025-01-02T00:00:00').replace('Card 0', 'Renamed');
    const older = set(1, 2, '2025-01-01T00:00:00').replace(/.*Card 11.*\n/, '');
    await load({ '2025-01-03/a': renamed, '2025-01-03/b': older });
    const catalog = await catalogOf(server);
    expect(catalog[0].name).toBe('Renamed');
    expect(catalog.filter(({ delisted }) => delisted)).toMatchObject([{ name: 'Card 11' }]);
    expect(await marketsOf(100, 111)).toEqual([2, 1]);
  });
});
