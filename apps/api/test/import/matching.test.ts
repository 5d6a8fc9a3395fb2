import { afterEach, beforeEach, describe, expect, test } from 'bun:test';
import { sql } from 'drizzle-orm';
import { gradedSales } from '../../src/db/schema';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  groupsCsv,
  importFolder,
  lines,
  marketOf,
  pricesCsv,
  productsCsv,
  variantsOf,
} from '../support/import';
import { useTestServer } from '../support/server';

const server = useTestServer();
const load = (files) => importFolder(server, files);
const cardIdsOf = async (id) => (await variantsOf(server, id)).map(({ card }) => card.id);
const idsInCatalog = async () => (await catalogOf(server)).map(({ id }) => id);

const row = (productId = '', language = '') =>
  catalogCsv(`a,pokemon,dt1,Tides,53,Mossling,,${language},,,${productId}`);
const GROUPS = groupsCsv('10,DT - Deep Tides,DT,2020-01-02T00:00:00,3');
const FEED = productsCsv([
  '7,Mossling,53/62,Common,1st Edition,10.29',
  '7,Mossling,53/62,Common,Unlimited,1.68',
  '8,Mossling (Misprint),53/62,Common,Unlimited,80',
]);
const PRICED = { Unlimited: { NM: 1.68 }, '1st Edition': { NM: 10.29 } };

beforeEach(() => emptyCatalog(server));

test('a catalog, products and groups give the same result in any order', async () => {
  const files = {
    c: `${row(7)}b,pokemon,dt1,,54,Reedling\nc,pokemon,,Tides,55,Fernling\n`,
    p: FEED,
    g: GROUPS,
  };
  const results = [];
  for (const order of ['cpg', 'cgp', 'pcg', 'pgc', 'gcp', 'gpc', 'cpgcpg']) {
    await emptyCatalog(server);
    for (const name of order) await load({ [name]: files[name] });
    results.push(await catalogOf(server));
  }
  for (const result of results) expect(result).toEqual(results[0]);
  expect(await marketOf(server, 'a')).toEqual(PRICED);
  expect(results[0]).toMatchObject([
    { id: 'a', setCode: 'dt1', setName: 'Tides', number: '53', releaseDate: '2020-01-02' },
    { id: 'b' },
    { id: 'c' },
    { id: 'tcgplayer-8', name: 'Mossling', artNote: 'Misprint', numberKey: '53' },
  ]);
  expect(new Set(results[0].map(({ setKey }) => setKey)).size).toBe(1);
});

test('a lone products file names its set until a groups file does', async () => {
  await load({ 'set_5.csv': productsCsv(['7,Mossling,1,Rare', '9,Tides Booster Pack']) });
  expect(await catalogOf(server)).toMatchObject([{ setName: 'Tides', setCode: '' }]);
  await load({ g: GROUPS });
  expect(await catalogOf(server)).toMatchObject([{ setName: 'DT - Deep Tides', setCode: 'DT' }]);
});

describe("a card's id", () => {
  test('survives the feed naming its variants', async () => {
    await load({ c: row(7) });
    const [id] = await cardIdsOf('a');
    await load({ FEED });
    expect((await server.services.cards.require(id)).card).toMatchObject({
      id,
      variant: 'Unlimited',
    });
  });

  test("survives a catalog naming its product, and the product's old id resolves", async () => {
    await load({ FEED });
    const ids = await cardIdsOf('tcgplayer-7');
    await load({ c: row(7), p: pricesCsv('tcgplayer-7,Unlimited,LP,1,,') });
    expect(await cardIdsOf('a')).toEqual(ids);
    expect((await marketOf(server, 'a')).Unlimited).toEqual({ NM: 1.68, LP: 1 });
  });
});

describe('two records that turn out to be one', () => {
  let [ours, theirs] = ['', ''];
  const notes = () =>
    server.db.rows(sql`SELECT card_id AS "cardId", note FROM later ORDER BY note`);
  const addNote = (cardId, owner, note) =>
    server.db.rows(sql`INSERT INTO later VALUES (${cardId}, ${owner}, ${note})`);

  beforeEach(async () => {
    await load({ c: row(), '2025-03-01/p': FEED });
    [[ours], [theirs]] = [await cardIdsOf('a'), await cardIdsOf('tcgplayer-7')];
    await server.db.rows(sql`
      CREATE TABLE later (card_id text REFERENCES cards, owner text, note text, UNIQUE (owner, card_id))`);
  });

  afterEach(() => server.db.rows(sql`DROP TABLE later`));

  test('merge, and every reference follows, even from a table that the importer has never seen', async () => {
    await addNote(theirs, 'x', 'kept');
    for (const cardId of [ours, theirs]) await addNote(cardId, 'y', 'same');
    const sale = (id) =>
      lines('printingId,variant,company,grade,soldPrice,soldAt', `${id},,PSA,9,40,2024-01-01`);
    await load({ s1: sale('a'), s2: sale('tcgplayer-7') });

    expect((await load({ c: row(7) })).problems).toEqual([]);
    expect(await idsInCatalog()).toEqual(['a', 'tcgplayer-8']);
    expect(await marketOf(server, 'a')).toEqual(PRICED);
    expect((await server.services.cards.require(theirs)).card).toMatchObject({
      id: ours,
      variant: 'Unlimited',
    });
    expect(await notes()).toEqual([
      { cardId: ours, note: 'kept' },
      { cardId: ours, note: 'same' },
    ]);
    expect(await server.db.select().from(gradedSales)).toMatchObject([{ printingId: 'a' }]);
  });

  test("keep the newer price and both records' history", async () => {
    await load({ p: pricesCsv('a,Unlimited,NM,3.36,,2025-03-31') });
    await load({ c: row(7) });
    expect((await variantsOf(server, 'a'))[0].prices).toMatchObject([
      { market: 3.36, trendPct: 100 },
    ]);
  });

  test("stay apart when merging would lose someone's row", async () => {
    await addNote(ours, 'x', 'first');
    await addNote(theirs, 'x', 'second');
    expect((await load({ c: row(7) })).problems).toEqual([
      expect.stringContaining('would be lost'),
    ]);
    expect(await notes()).toEqual([
      { cardId: ours, note: 'first' },
      { cardId: theirs, note: 'second' },
    ]);
    expect(await marketOf(server, 'tcgplayer-7')).toEqual(PRICED);
  });
});

test("correcting a row's product id hands the old prices back to their product", async () => {
  await load({ c: row(8), FEED });
  const [id] = await cardIdsOf('a');
  await load({ c: row(7) });
  expect(await marketOf(server, 'a')).toEqual(PRICED);
  expect(await marketOf(server, 'tcgplayer-8')).toEqual({ Unlimited: { NM: 80 } });
  expect((await server.services.cards.require(id)).card.printingId).toBe('a');
});

test('two rows cannot be one product', async () => {
  const { problems } = await load({ c: `${row(7)}b,pokemon,dt1,Tides,54,Reedling,,,,,7\n`, FEED });
  expect(problems).toEqual([expect.stringContaining('line 3: imported without product 7')]);
  expect(await marketOf(server, 'b')).toEqual({ Normal: {} });
});

describe('a row without a product id', () => {
  const alone = productsCsv(['7,Mossling,053/62,Common,Holofoil,2']);
  const entry = (rest) => catalogCsv(`a,pokemon,x,Deep Tides,53,${rest}`);

  test('joins the only product with its set, number and name', async () => {
    await load({ c: entry('Mossling') });
    const ids = await cardIdsOf('a');
    await load({ GROUPS, alone });
    expect(await catalogOf(server)).toMatchObject([
      { id: 'a', tcgplayerId: 7, cards: [{ variant: 'Holofoil' }] },
    ]);
    expect(await cardIdsOf('a')).toEqual(ids);
  });

  test.each([
    ['the number has two products', 'Mossling', FEED],
    ['it is an alternate art', 'Mossling,Alternate Art', alone],
    [
      'the product is an alternate art',
      'Mossling',
      alone.replace('Mossling', 'Mossling (Parallel)'),
    ],
    ['its name differs', 'Reedling', alone],
  ])('is reported and stays unpriced when %s', async (_, rest, products) => {
    const { problems } = await load({ c: entry(rest), GROUPS, products });
    expect(problems).toEqual([expect.stringContaining('"a" may be product 7')]);
    expect(await marketOf(server, 'a')).toEqual({ Normal: {} });
    // Sharing set and number is what makes a scan offer the products beside it.
    expect(new Set((await catalogOf(server)).map((p) => p.setKey + p.numberKey)).size).toBe(1);
  });

  test('joins it also when the import that brought the product was interrupted', async () => {
    await load({ c: entry('Mossling'), GROUPS });
    const stop = new AbortController();
    const observer = { problem: () => stop.abort(), progress: () => undefined };
    const files = { 1: alone, 2: productsCsv(['bad', '9,Other,9']) };
    await importFolder(server, files, { observer, signal: stop.signal }).catch(() => undefined);
    expect(await idsInCatalog()).toEqual(['a', 'tcgplayer-7']);
    await load({ alone });
    expect(await idsInCatalog()).toEqual(['a']);
  });

  test('never joins a product in another language', async () => {
    await load({ c: entry('Mossling,,French'), GROUPS, alone });
    expect(await catalogOf(server)).toMatchObject([
      { language: 'fr', tcgplayerId: null },
      { language: 'en' },
    ]);
  });
});

describe('languages', () => {
  test.each(['cp', 'pc', 'cpc'])(
    "a translated row shows its product's prices as English: %s",
    async (order) => {
      for (const name of order) await load({ [name]: name === 'c' ? row(7, 'zh') : FEED });
      expect((await variantsOf(server, 'a'))[0]).toMatchObject({
        card: { language: 'en' },
        prices: [{ market: 1.68 }],
      });
    },
  );

  test.each([[7], ['']])(
    "a row with prices in its own language takes no product's (id %p at first)",
    async (productId) => {
      await load({ c: row(productId, 'fr'), p: pricesCsv('a,Unlimited,NM,4,,2025-01-01') });
      const { problems: first } = await load({ '2025-03-01/p': FEED });
      const { problems: second } = await load({ c: row(7, 'fr') });
      expect([...first, ...second].join()).toContain('French prices');
      expect(await variantsOf(server, 'a')).toMatchObject([
        { card: { language: 'fr' }, prices: [{ market: 4 }] },
      ]);
    },
  );
});
