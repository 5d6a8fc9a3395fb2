import { expect, test } from 'bun:test';
import { join, relative } from 'node:path';
import { parse } from 'csv-parse/sync';
import { catalogOf, emptyCatalog, folderOf, importInto, marketOf } from '../support/import';
import { useTestServer } from '../support/server';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR;
const SLOW = 600_000;

/** A file's records, counted without the importer. */
async function recordsIn(path) {
  const text = await Bun.file(path).text();
  if (text.startsWith('<')) return text.match(/time=/g).length;
  if (!/^[[{]/.test(text)) return parse(text, { columns: true }).length;
  const json = JSON.parse(text);
  return (json.results ?? json).length;
}

if (REAL_DATA_DIR) {
  const server = useTestServer();
  const feeds = join(REAL_DATA_DIR, 'feeds');
  // The recognition tests index these pictures; here that would only add minutes.
  const text = await Bun.file(join(REAL_DATA_DIR, 'cards/catalog.csv')).text();
  const catalog = await folderOf({ 'catalog.csv': text.replace(',image,', ',unused,') });

  test(
    'every feed file imports, with counts that match it',
    async () => {
      const { report, problems } = await importInto(server, [catalog, feeds]);
      const files = report.files.filter(({ name }) => name.startsWith(feeds));
      const read = [...files.map(({ name }) => name), ...report.emptyFiles].map((path) =>
        relative(feeds, path),
      );
      const expected = [...new Bun.Glob('**').scanSync(feeds)].filter(
        (path) => !/README|^history\/[^/]+$/.test(path),
      );
      expect(read.sort()).toEqual(expected.sort());
      for (const { name, rows, failed } of files)
        expect({ name, rows, failed }).toEqual({
          name,
          rows: await recordsIn(name),
          failed: undefined,
        });

      const countsOf = (end) => files.find(({ name }) => name.endsWith(end));
      expect(countsOf('604/ProductsAndPrices.csv')).toMatchObject({ rows: 109, imported: 102 });
      expect(countsOf('graded-sales.csv')).toMatchObject({ imported: 1629, rejected: 1 });
      expect(problems.filter((line) => !line.includes('may be product'))).toHaveLength(1);
      expect(await marketOf(server, 'pokemon-base3-6')).toMatchObject({
        '1st Edition Holofoil': { LP: 64.03 },
      });
    },
    SLOW,
  );

  test(
    'the catalog and the feed give the same result in either order',
    async () => {
      const paths = [catalog, join(feeds, 'tcgcsv'), join(feeds, 'tcgcsv-json')];
      const results = [];
      for (const order of [paths, paths.toReversed()]) {
        await emptyCatalog(server);
        for (const path of order) await importInto(server, [path]);
        results.push(await catalogOf(server));
      }
      expect(results[1].length).toBe(results[0].length);
      for (const [at, printing] of results[0].entries()) expect(results[1][at]).toEqual(printing);
      expect(await marketOf(server, 'pokemon-base3-53')).toEqual({
        Unlimited: { NM: 1.68 },
        '1st Edition': { NM: 10.29 },
      });

      const at = Map.groupBy(results[0], ({ setKey, numberKey }) => `${setKey} ${numberKey}`);
      const siblingsOf = (id) => {
        const { setKey, numberKey } = results[0].find((printing) => printing.id === id);
        return at
          .get(`${setKey} ${numberKey}`)
          .filter(({ catalogSet }) => catalogSet === null)
          .map(({ artNote }) => artNote);
      };
      expect(siblingsOf('pokemon-base3-53')).toEqual([]);
      expect(siblingsOf('pokemon-xy12-11')).toEqual([]);
      expect(siblingsOf('pokemon-base1-4')).toEqual(['Black Dot Error']);
      expect(siblingsOf('one-piece-OP01-001')).toEqual([]);
      expect(await marketOf(server, 'one-piece-OP01-001_p1')).toMatchObject({
        Foil: { NM: expect.any(Number) },
      });
    },
    SLOW,
  );
}
