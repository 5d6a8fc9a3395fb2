import { beforeEach, expect, test } from 'bun:test';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { gradedSales, imports, prices, sourceFiles } from '../../src/db/schema';
import { FITTED_RATIOS, WORN_CONDITIONS } from '../../src/services/catalog/estimates';
import { fitRatios } from '../../src/services/catalog/fit-ratios';
import { removeGradedSale } from '../../src/services/catalog/write/sales';
import {
  catalogCsv,
  emptyCatalog,
  importFolder,
  lines,
  pricesCsv,
  variantsOf,
} from '../support/import';
import { useTestServer } from '../support/server';

const server = useTestServer();
const load = (files) => importFolder(server, files, { date: '2026-02-03' });
const pricedOf = async (id) => (await variantsOf(server, id))[0];
const estimatesOf = async (id) =>
  Object.fromEntries(
    (await pricedOf(id)).estimates.map(({ condition, market }) => [condition, market]),
  );

beforeEach(async () => {
  await emptyCatalog(server);
  await server.db.rows(sql`DELETE FROM shared_values WHERE name = ${FITTED_RATIOS}`);
});

test('a condition without a price is estimated, beside the real prices', async () => {
  const c = catalogCsv(...['a', 'b', 'c'].map((id) => `${id},magic,,,,Owl`));
  await load({ c, p: pricesCsv('a,,NM,10,,', 'a,,MP,9,,', 'b,,NM,0.01,,', 'c,,LP,5,,') });
  expect((await pricedOf('a')).prices.map(({ condition }) => condition)).toEqual(['NM', 'MP']);
  expect(await estimatesOf('a')).toEqual({ LP: 8.2, HP: 5.4, DMG: 5.2 });
  expect([(await estimatesOf('b')).DMG, await estimatesOf('c')]).toEqual([0.01, {}]);
});

test("estimates follow the operator's own prices where there are enough", async () => {
  const ids = Array.from({ length: 50 }, (_, at) => `c${at}`);
  const rows = ids
    .slice(1)
    .flatMap((id, at) => [`${id},,NM,${10 + at},,`, `${id},,HP,${(10 + at) * 0.25},,`]);
  const { summary } = await load({
    c: catalogCsv(...ids.map((id) => `${id},magic,,,,Owl`)),
    p: pricesCsv('c0,,NM,100,,', 'c1,,LP,1,,', ...rows),
  });
  expect(await estimatesOf('c0')).toEqual({ LP: 82, MP: 65, HP: 25, DMG: 25 });
  expect(summary).toMatch(
    /follow 50 pairs.*held out their median error is 0%; the Near Mint price's is 300%/,
  );
});

test('no prices make an estimate rise with wear', () => {
  const cents = fc.integer({ min: 1, max: 5000 });
  const pairs = fc.array(fc.tuple(fc.constantFrom(...WORN_CONDITIONS), cents, cents), {
    minLength: 150,
    maxLength: 400,
  });
  const holds = fc.property(pairs, (some) => {
    for (const band of fitRatios(some).ratios)
      expect([1000, ...band]).toEqual([1000, ...band].sort((a, b) => b - a));
  });
  fc.assert(holds, { seed: 7, numRuns: 20 });
});

test("a price knows its file, and the marketplace's links only to a web page", async () => {
  const header = 'productId,name,categoryId,groupId,extNumber,url,subTypeName,marketPrice';
  await load({
    'feed.csv': lines(
      header,
      '1,Owl,1,10,1,https://shop.example/1,Normal,2',
      '2,Bat,1,10,2,javascript:alert(1),Normal,2',
    ),
    'own.csv': pricesCsv('tcgplayer-1,Normal,LP,1,,'),
  });
  const [owl, bat] = [await pricedOf('tcgplayer-1'), await pricedOf('tcgplayer-2')];
  expect([...owl.prices, ...bat.prices].map(({ source, url }) => [source, url])).toEqual([
    ['feed', 'https://shop.example/1'],
    ['own', undefined],
    ['feed', undefined],
  ]);
  const origins = await server.db
    .select({ file: sourceFiles.name, kind: imports.kind })
    .from(prices)
    .innerJoin(sourceFiles, eq(sourceFiles.id, prices.fileId))
    .innerJoin(imports, eq(imports.id, prices.importId))
    .where(eq(prices.condition, 'LP'));
  expect(origins).toEqual([{ file: expect.stringMatching(/.\/own.csv$/), kind: 'import' }]);
});

test('a removed sale stays removed when its file is imported again', async () => {
  const files = {
    c: catalogCsv('a,magic,,,,Owl'),
    s: lines(
      'printingId,company,grade,soldPrice,soldAt',
      'a,PSA,9,40,2024-01-01',
      'a,PSA,9,4000,2024-01-02',
    ),
  };
  await load(files);
  const [wrong] = await server.db
    .select()
    .from(gradedSales)
    .where(eq(gradedSales.soldPrice, 400_000));
  await removeGradedSale(server.db, wrong.id);
  await load(files);
  expect(await server.db.select().from(gradedSales)).toMatchObject([{ soldPrice: 4000 }]);
});
