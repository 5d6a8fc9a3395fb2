import { beforeEach, describe, expect, test } from 'bun:test';
import { join } from 'node:path';
import { listPrintings, listSets, searchCards } from '@tcscan/contracts/catalog';
import { sql } from 'drizzle-orm';
import { daysAgo } from '../support/feed';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  groupsCsv,
  importFolder,
  importInto,
  lines,
  marketOf,
  pricesCsv,
  productsCsv,
  variantsOf,
} from '../support/import';
import { useTestServer } from '../support/server';

const FAULTS = join(import.meta.dir, '../fixtures/faults');
const server = useTestServer();
let user;

const load = (path, date?) => importInto(server, [path], { cwd: FAULTS, date });
const search = async (q) => (await user.call(searchCards, { query: { q } })).items;

beforeEach(async () => {
  await emptyCatalog(server);
  user ??= await server.newUser();
});

describe('a variant that the feed dropped', () => {
  const headline = async () => {
    const [{ card, prices }] = await variantsOf(server, 't-1');
    return [card.variant, prices[0].market];
  };
  beforeEach(() => load('dropped-finish/catalog.csv'));

  test.each([
    ['today.csv', 60, 0],
    ['blank-normal.csv', 60, 0],
    ['today.csv', 60, undefined],
    ['today.csv', undefined, undefined],
    ['today.csv', 0, 0],
  ])('is not the default after %s (%p and %p days old)', async (file, first, second) => {
    const dated = (days) => (days === undefined ? undefined : daysAgo(days));
    await load('dropped-finish/presale.csv', dated(first));
    await load(`dropped-finish/${file}`, dated(second));
    expect(await headline()).toEqual(['Holofoil', 4.1]);
    expect((await search('testmon')).map(({ delisted }) => delisted)).toEqual([undefined, true]);
  });

  test('is not the default when its day arrives late, and is again once it is listed again', async () => {
    await load('dropped-finish/today.csv', daysAgo(1));
    await load('dropped-finish/presale.csv', daysAgo(60));
    expect(await headline()).toEqual(['Holofoil', 4.1]);
    const both = ['Normal,2', 'Holofoil,4'].map((price) => `9100001,Testmon,42/146,Rare,${price}`);
    await importFolder(server, { p: productsCsv(both, { group: 99100 }) }, { date: daysAgo(0) });
    expect(await headline()).toEqual(['Normal', 2]);
  });

  test('is told from one that merely stands far down the file', async () => {
    const filler = Array.from({ length: 600 }, (_, at) => `${at + 1},Filler,${at},Rare,Normal,1`);
    const rows = [
      '9100001,Testmon,42,Rare,Normal,2',
      ...filler,
      '9100001,Testmon,42,Rare,Holofoil,4',
    ];
    await importFolder(server, { p: productsCsv(rows) });
    expect((await variantsOf(server, 't-1')).map(({ card }) => card.delisted)).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('a relisted product', () => {
  test.each([
    ['in order', [1, 2], true],
    ['out of order', [2, 1], true],
    ['undated', [1, 2], false],
  ])('comes before the dead one, with days %s', async (_, days, dated) => {
    for (const day of days) {
      await load(`relisted-product/groups${day}.csv`);
      await load(`relisted-product/day${day}.csv`, dated ? daysAgo(3 - day) : undefined);
    }
    expect(await search('gonemon')).toMatchObject([
      { prices: [{ market: 5 }] },
      { prices: [{ market: 50 }], delisted: true },
    ]);
    expect((await catalogOf(server)).filter(({ delisted }) => delisted)).toHaveLength(1);
  });

  test('is not a product that an older, undated list could not know', async () => {
    const rows = ['1,Owl,1,Rare', '2,Bat,2,Rare'];
    await importFolder(server, {
      p: productsCsv([...rows, '3,Elk,3,Rare'], { modified: '2026-02-01T00:00:00' }),
    });
    await importFolder(server, { p: productsCsv(rows, { modified: '2026-01-01T00:00:00' }) });
    expect((await catalogOf(server)).filter(({ delisted }) => delisted)).toEqual([]);
  });

  test('is not what an excerpt of a set leaves out', async () => {
    await load('relisted-product/day1.csv');
    await importFolder(server, {
      p: productsCsv(['9100012,Movemon,044/100,Rare,Normal,3'], { group: 99101 }),
    });
    expect((await catalogOf(server)).filter(({ delisted }) => delisted)).toEqual([]);
  });
});

describe("a catalog row with another card's product id", () => {
  test.each(['catalog feed', 'feed catalog', 'catalog feed catalog feed'])(
    'is reported, and gets only its own price: %s',
    async (order) => {
      const problems = [];
      for (const name of order.split(' '))
        problems.push(...(await load(`wrong-product-id/${name}.csv`)).problems);
      expect(problems.join()).toMatch(/9100207.*Test Villain 207/);
      expect(problems.join()).toMatch(/9100002.*Testmon 002/);
      expect(await marketOf(server, 't-206')).toEqual({ Normal: { NM: 0.1 } });
      expect(await marketOf(server, 't-207')).toEqual({ Normal: { NM: 25 } });
      expect(await marketOf(server, 't-103')).toEqual({ Holofoil: { NM: 40 } });
    },
  );

  test.each([
    ['16,Espeon ★', 'Espeon Star,016/017', true],
    ['3,Mew δ', 'Mew (Delta Species),3/17', true],
    ['57,Nidoran ♀', 'Nidoran F,57/64', true],
    ['97,Rider // Swift End', 'Rider,97', true],
    ['001,Orla', 'Orla - Unit Seven,OP01-001', true],
    ['AB-DE001,Knight', 'Knight,AB-EN001', true],
    [',Mossling', 'Mossling,5', true],
    ['5,Mew', 'Mewtwo,5', false],
    [',Mossling', 'Mossling ex,5', false],
    ['36,Orla', 'Orla,036a/298', false],
    ['1,Flareon', 'Flareon,TG01/TG30', false],
  ])('%s as product %s: %p', async (row, product, agrees) => {
    const c = catalogCsv(`a,pokemon,x,X,${row},,,,,7`);
    await importFolder(server, { c, p: productsCsv([`7,${product},Rare,Normal,2`]) });
    expect((await marketOf(server, 'a')).Normal).toEqual(agrees ? { NM: 2 } : {});
  });
});

test("Magic's catalogs may add to a number, and number the oldest sets as they like", async () => {
  const c = catalogCsv(
    'a,magic,7ED,,11★,Owl,,,2001-04-11,,7',
    'b,magic,3ED,,295,Bat,,,1994-04-11,,8',
  );
  const p = productsCsv(['7,Owl,11,R,Normal,2', '8,Bat (A),287,R,Normal,3'], { category: 1 });
  expect((await importFolder(server, { c, p })).problems).toEqual([]);
});

describe.each(['cp', 'pc'])("Magic's promos and lone second faces, in the order %s", (order) => {
  test.each([
    ['a,magic,PAGL,,12,Owl', { Normal: { NM: 2 } }],
    ['a,magic,PMEI,,1999-1,Owl', { Normal: { NM: 2 } }],
    ['a-back,magic,EMN,,8,Dire Bat', { Normal: { NM: 2 } }],
    ['a,magic,PAGL,,12,Bat', { Normal: {} }],
    ['a,magic,PEMN,,12s,Owl', { Normal: {} }],
    ['a,magic,EMN,,12,Owl', { Normal: {} }],
    ['a-back,magic,EMN,,12,Dire Bat', { Normal: {} }],
  ])('%s, as the product Owl 8, has the prices %j', async (row, prices) => {
    const files = {
      c: catalogCsv(`${row},,,2020-01-01,,7`),
      p: productsCsv(['7,Owl,8,R,Normal,2'], { category: 1 }),
    };
    for (const name of order) await importFolder(server, { [name]: files[name] });
    expect(await marketOf(server, row.split(',')[0])).toEqual(prices);
  });
});

describe('an alternate art without a product id', () => {
  const row = (id, note, productId = '') =>
    `${id},one-piece,OP01,Dawn,OP01-001,Vey,${note},,,,${productId}`;
  const feed = (...notes) =>
    productsCsv(
      notes.map((note, at) => `${at + 1},Vey (001)${note},OP01-001,L,Foil,${at + 1}00`),
      { category: 68 },
    );
  const g = groupsCsv('10,Dawn,OP01,,68');

  test.each([[1], ['']])('joins the only parallel product (plain id %p)', async (plainId) => {
    const c = catalogCsv(row('a', '', plainId), row('b', 'Alternate Art p1'));
    await importFolder(server, { c, g, p: feed('', ' (Parallel)') });
    expect([await marketOf(server, 'a'), await marketOf(server, 'b')]).toEqual([
      { Foil: { NM: 100 } },
      { Foil: { NM: 200 } },
    ]);
  });

  test.each([
    ['Alternate Art p1', [' (Parallel)', ' (Parallel) (Manga)']],
    ['Alternate Art p2', [' (Parallel)']],
  ])('%s is not guessed among %p', async (note, products) => {
    const c = catalogCsv(row('a', '', 1), row('b', note));
    await importFolder(server, { c, g, p: feed('', ...products) });
    expect(await marketOf(server, 'b')).toEqual({ Normal: {} });
  });
});

describe('a set shows under one name', () => {
  test("the catalog's, where both mean the same set", async () => {
    await load('search-codes');
    const labels = (await search('charizard base')).map(({ setCode, setName }) => [
      setCode,
      setName,
    ]);
    expect(labels).toEqual([
      ['base1', 'Base'],
      ['base1', 'Base'],
    ]);
    expect((await load('search-codes')).report.changedPrintings).toBe(0);
  });

  test("the feed's, where a stray row's product is in another set", async () => {
    await importFolder(server, {
      c: catalogCsv('a,pokemon,base1,Base,8,Mossling,,,,,1'),
      g: groupsCsv('10,Deck Exclusives,PR,,3'),
      p: productsCsv(['1,Mossling,8,Rare', '2,Reedling,9,Rare', '3,Fernling,10,Rare']),
    });
    expect(new Set((await catalogOf(server)).map(({ setName }) => setName))).toEqual(
      new Set(['Deck Exclusives']),
    );
    expect((await user.call(listSets, { params: { game: 'pokemon' } })).items).toHaveLength(1);
    expect(await search('base 8')).toMatchObject([{ printingId: 'a' }]);
  });
});

describe('namesakes', () => {
  test('are listed together, whatever the feed appends', async () => {
    await load('name-suffixes');
    for (const name of ['birds of paradise', "boss's orders", 'forest']) {
      const found = await search(name);
      expect(found).toHaveLength(2);
      for (const { id } of found)
        expect((await user.call(listPrintings, { params: { id } })).items).toHaveLength(2);
    }
  });

  test.each([
    ['magic', 'Negate (Spanish) - "Negar"', 'Negate', true],
    ['magic', 'Rider // Swift End', 'Rider (Showcase)', true],
    ['pokemon', 'Umbreon ★', 'Umbreon Star', true],
    ['pokemon', 'Mew δ', 'Mew (Delta Species)', true],
    ['pokemon', 'Flabébé - 62/106 [Staff]', 'Flabebe', true],
    ['lorcana', 'Orla - Unit 7 (Enchanted)', 'Orla - Unit 7 - Foil', true],
    ['dragon-ball-fusion-world', 'Orla - FB03-018 (Judge Pack (Store) 02)', 'Orla', true],
    ['lorcana', 'Orla - Unit 7', 'Orla - Brave Tailor', false],
    ['yugioh', 'Dusk HERO - Plasma', 'Dusk HERO - Drill', false],
    ['magic', 'Emblem - Orla', 'Emblem - Vey', false],
    ['flesh-and-blood', 'Low Sweep (Red)', 'Low Sweep (Blue)', false],
    ['pokemon', 'Unown [A]', 'Unown (B)', false],
  ])('%s: %s and %s: %p', async (game, a, b, same) => {
    const rows = await server.db.rows(
      sql`SELECT namesake_key(${a}, ${game}) = namesake_key(${b}, ${game}) AS same`,
    );
    expect(rows).toEqual([{ same }]);
  });
});

test.each([
  [
    'search-codes',
    {
      'charizard base set': 't-2',
      'BS 4': 't-2',
      'base1 4': 't-2',
      '4/102': 't-2',
      'OBF 125': 't-1',
      '125/197': 't-1',
      'OBF EN 164/197': 9200002,
      'obf de 164': 9200002,
      'RA03-DE001': 9200004,
      'test dragon RA03-FR001': 9200004,
    },
  ],
  [
    'search-symbols',
    {
      'Umbreon ★': 9200001,
      'Umbreon☆': 9200001,
      'umbreon gold star': 9200001,
      'espeon gold star': 't-1',
      'Espeon ★': 't-1',
      'Charizard δ': 9200002,
      'mew delta': 't-2',
      'mew delta species': 't-2',
      'mega rayquaza ex': 9200005,
      'M Rayquaza-EX': 9200005,
      'Live☆Twin Ki-sikil': 9200003,
      'Nidoran♀': 9200004,
      'nidoran female': 9200004,
    },
  ],
  [
    'search-two-faces',
    {
      'Murderous Rider // Swift End': 9200001,
      'Murderous Rider // Swift End (ELD) 97': 9200001,
      'Delver of Secrets/Insectile Aberration': 9200002,
      'Insectile Aberration // Delver of Secrets': 9200002,
      'Fire // Ice': 9200003,
      ice: 9200003,
    },
  ],
])('search finds the card first: %s', async (folder, wanted) => {
  await load(folder);
  const found = {};
  for (const typed of Object.keys(wanted)) {
    const id = (await search(typed))[0]?.printingId;
    found[typed] = Number(id?.replace('tcgplayer-', '')) || id;
  }
  expect(found).toEqual(wanted);
});

describe('prices typed by hand', () => {
  beforeEach(() => load('prices-by-hand/catalog.csv'));

  test.each([
    ['unquoted-thousands', 'split at its comma'],
    ['comma-file-decimal-comma', 'could be 1250 or 1.250'],
    ['currency-column', 'the currency is JPY'],
    ['euro-header', '"Market (€)" names another currency'],
  ])('%s names the cause', async (file, cause) => {
    expect((await load(`prices-by-hand/${file}.csv`)).problems[0]).toContain(cause);
    expect((await marketOf(server, 'p-4')).Holofoil?.NM).toBeUndefined();
  });

  test.each([
    [pricesCsv('p-4,Foil,NM,"$1,250.00",,'), 1250],
    [pricesCsv('p-4,Foil,NM,500,450.00,'), 500],
    [pricesCsv('p-4,Foil,NM,12.5,10,,'), 12.5],
    [lines('printingId,variant,condition,market,Currency', 'p-4,Foil,NM,5,usd'), 5],
    [pricesCsv('p-4,Foil,NM,1,250.00'), undefined],
    [pricesCsv('p-4,Foil,NM,4,10,,'), undefined],
    [`Prices in EUR\n${pricesCsv('p-4,Foil,NM,5,,')}`, undefined],
    [lines('printingId,variant,condition,Market £', 'p-4,Foil,NM,5'), undefined],
  ])('%j gives %p', async (p, dollars) => {
    const { problems } = await importFolder(server, { p });
    expect((await marketOf(server, 'p-4')).Foil?.NM).toBe(dollars);
    expect(problems.length > 0).toBe(dollars === undefined);
  });
});
