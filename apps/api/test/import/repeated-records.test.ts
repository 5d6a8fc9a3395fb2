import { beforeEach, expect, test } from 'bun:test';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { pictureLinks, pictures, productDigests } from '../../src/db/schema';
import { writePictures } from '../../src/services/catalog/write/pictures';
import { useFileServer } from '../support/file-server';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  groupsCsv,
  importFolder,
  marketOf,
  productsCsv,
} from '../support/import';
import { plainPicture } from '../support/photos';
import { useTestServer } from '../support/server';

// A product's record that is as it was is not compared again. Nothing may show that.

const server = useTestServer();
const cdn = useFileServer();
const load = (files, pictureHosts = []) => importFolder(server, files, { pictureHosts });
const picture = (height) => plainPicture(200, height).jpeg().toBuffer();

const product = (id, name, { dollars = 1, image = id } = {}) =>
  `${id},${name},${id},Rare,Normal,${dollars},,${cdn.url}/${image}`;
const row = (id, name, number, { productId = '', image = '', language = '' } = {}) =>
  `${id},pokemon,dt,Deep Tides,${number},${name},,${language},,${image},${productId}`;

const facesIn = async (table, address) =>
  (await server.db.select().from(table))
    .map((face) => `${face.printingId} ${face[address]}`.replace(`${cdn.url}/`, ''))
    .sort();
const links = () => facesIn(pictureLinks, 'url');

beforeEach(() => emptyCatalog(server));

test('its prices go in, and its picture comes once the host is allowed', async () => {
  cdn.files = { 1: await picture(281) };
  await load({ '2025-01-01/p': productsCsv([product(1, 'Owl')]) });
  expect(await server.db.$count(productDigests)).toBe(1);
  await load({ '2025-01-02/p': productsCsv([product(1, 'Owl', { dollars: 2 })]) }, [cdn.host]);
  expect(await marketOf(server, 'tcgplayer-1')).toEqual({ Normal: { NM: 2 } });
  expect(await facesIn(pictures, 'source')).toEqual(['tcgplayer-1 1']);
});

test("it gives its picture once the catalog's turns out to be a placeholder", async () => {
  const [p, image] = [productsCsv([product(1, 'Owl')]), 'none.jpg'];
  const files = { [image]: await picture(283) };
  await load({ ...files, p, c: catalogCsv(row('owl', 'Owl', 1, { productId: 1, image })) });
  await load({ p });
  expect(await links()).toEqual([]);
  await load({
    ...files,
    c: catalogCsv(row('bat', 'Bat', 2, { image }), row('elk', 'Elk', 3, { image })),
  });
  await load({ p });
  expect(await links()).toEqual(['owl 1']);
});

test('it restores what a catalog row hid, once the row names another product', async () => {
  const p = productsCsv([product(1, 'Owl'), product(2, 'Bat')]);
  const image = `${cdn.url}/own`;
  await load({ p, c: catalogCsv(row('card', 'Owl', 1, { productId: 1, image })) });
  await load({ c: catalogCsv(row('card', 'Bat', 2, { productId: 2 })) });
  await load({ p });
  expect(await links()).toEqual(['card own', 'tcgplayer-1 1']);
});

test('its new address is queued again when a fetch of the old one ends after it came', async () => {
  const p = productsCsv([product(1, 'Owl', { image: 'new' })]);
  await load({ p });
  const fetched = { key: 'a.jpg', source: `${cdn.url}/old`, origin: 'feed' };
  await writePictures(server.db, [{ printingId: 'tcgplayer-1', face: 0, ...fetched }]);
  await load({ p });
  expect(await links()).toEqual(['tcgplayer-1 new']);
});

test('it goes in after a run that failed on it', async () => {
  await load({ p: productsCsv([product(1, 'Owl')]) });
  const p = productsCsv([product(1, 'Barn Owl', { dollars: 7 })]);
  await server.db.rows(
    sql`ALTER TABLE prices ADD CONSTRAINT broken CHECK (imported_market <> 700)`,
  );
  const outcome = await load({ p }).catch(() => 'failed');
  await server.db.rows(sql`ALTER TABLE prices DROP CONSTRAINT broken`);
  expect(outcome).toBe('failed');
  await load({ p });
  expect(await catalogOf(server)).toMatchObject([{ name: 'Barn Owl' }]);
});

test('any series of imports ends as it does when every record is compared', async () => {
  const [owl, bat, elk] = [product(1, 'Owl'), product(2, 'Bat'), product(3, 'Elk')];
  const usual = productsCsv([owl, bat, elk], { modified: '2025-01-01T00:00:00' });
  const others = [
    productsCsv([owl, bat]),
    productsCsv([product(1, 'Owl (Promo)'), bat, elk], { modified: '2025-02-01T00:00:00' }),
    productsCsv([product(1, 'Owl', { image: 'other' }), bat, elk]),
    productsCsv([product(1, 'Old Owl'), owl], { modified: '2025-01-01T00:00:00' }),
    productsCsv([owl], { group: 11 }),
    productsCsv([owl], { category: 1, group: 12 }),
    groupsCsv('10,Deep Tides,DT,2020-01-01,3'),
    groupsCsv('10,Deeper Tides,DT2,2020-01-01,3'),
    catalogCsv(row('owl', 'Owl', 1)),
    catalogCsv(row('owl', 'Owl', 1, { productId: 1, image: `${cdn.url}/own` })),
    catalogCsv(row('owl', 'Eule', 1, { productId: 1, language: 'de' })),
    catalogCsv(row('owl', 'Bat', 2, { productId: 2 })),
    catalogCsv(row('elk', 'Elk', 3, { productId: 2 })),
  ];
  const outcomeOf = async (files, beforeEach) => {
    await emptyCatalog(server);
    const outcome = [];
    for (const file of files.flatMap((other) => [other, usual])) {
      await beforeEach();
      const { problems, summary } = await load({ file });
      outcome.push({ problems, summary, catalog: await catalogOf(server), links: await links() });
    }
    return outcome;
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...others), { minLength: 4, maxLength: 4 }),
      async (files) =>
        expect(await outcomeOf(files, () => undefined)).toEqual(
          await outcomeOf(files, () => server.db.delete(productDigests)),
        ),
    ),
    { seed: 3, numRuns: 12 },
  );
});
