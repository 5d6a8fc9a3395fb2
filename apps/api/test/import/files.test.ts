import { beforeEach, describe, expect, test } from 'bun:test';
import { join } from 'node:path';
import { gradedSales } from '../../src/db/schema';
import { newestRates } from '../../src/services/catalog/exchange-rates';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  envelope,
  folderOf,
  importFolder,
  importInto,
  lines,
  marketOf,
  pricesCsv,
  productsCsv,
  variantsOf,
} from '../support/import';
import { useTestServer } from '../support/server';

const server = useTestServer();
const CATALOG = catalogCsv(
  'a,pokemon,dt,Deep Tides,1,Mossling',
  'b,pokemon,dt,Deep Tides,2,Reedling',
);
const load = (files, options?) => importFolder(server, files, options);

beforeEach(async () => {
  await emptyCatalog(server);
  await load({ 'catalog.csv': CATALOG });
});

describe('a file saved by a spreadsheet gives the same result', () => {
  const clean = pricesCsv('a,Normal,NM,1234.50,2.00,2025-03-04', 'b,Foil,LP,0.75,,2025-03-14');
  const header = 'printingId,variant,condition,market,low,date';
  test.each([
    [
      'semicolons and decimal commas',
      lines(
        'sep=;',
        header.replaceAll(',', ';'),
        'a;Normal;NM;1.234,50;2;04.03.2025',
        'b;Foil;LP;0,75;;14.03.2025',
      ),
    ],
    [
      'a title, empty rows, currency and US dates',
      lines(
        'My prices,,',
        '',
        header,
        'a,Normal,NM,"$1,234.50",$2,3/4/25',
        ',,,,,',
        'b,Foil,LP,.75,,3/14/25',
      ),
    ],
    [
      'other case, order and words',
      lines(
        ' Date ,Printing ID,MARKET,Condition,Variant,Low',
        '4/3/2025,a,1234.5,near mint,Normal,2',
        '14/3/2025,b,0.75,lp,Foil',
      ),
    ],
    ['a byte order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le')],
  ])('%s', async (_, saved) => {
    expect((await load({ saved })).problems).toEqual([]);
    const result = await catalogOf(server);
    await emptyCatalog(server);
    await load({ clean, 'catalog.csv': CATALOG });
    expect(result).toEqual(await catalogOf(server));
    expect(await marketOf(server, 'a')).toEqual({ Normal: { NM: 1234.5 } });
  });
});

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['big-endian UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('stray quotes stay in their cells, in %s', async (_, encode) => {
  // In UTF-16, the last two names hold the bytes of a quote and of a comma.
  const names = ['"Buddha" Owl', 'Owl 5" tall', '"一" Owl', '∀一', 'Ⰰ一'];
  const saved = encode(catalogCsv(...names.map((name, at) => `q${at},pokemon,,,,${name}`)));
  expect((await load({ saved })).problems).toEqual([]);
  expect((await catalogOf(server)).slice(2).map(({ name }) => name)).toEqual(names);
});

test('bad rows are reported by file and line, and the rest go in', async () => {
  const { problems, summary, report } = await load({
    'p.csv': pricesCsv(
      'a,"Two\nLines",NM,1,,',
      'a,Normal,Mint,1,,',
      'a,Normal,NM,cheap,,',
      'a,Normal,NM,1,,2999-01-01',
      'a,Normal,NM,1,,3/4/2025',
      'a,Normal,NM,1,000.00,,2025-01-01',
      'zz,Normal,NM,1,,',
      'b,Normal,NM,2.50,,',
    ),
  });
  expect(problems).toEqual([
    'p.csv, line 4: condition: "Mint" is not one of NM, LP, MP, HP, DMG.',
    'p.csv, line 5: market: "cheap" is not a number of zero or more.',
    'p.csv, line 6: 2999-01-01 is in the future.',
    'p.csv, line 7: date: "3/4/2025" could be day/month or month/day. Write it as YYYY-MM-DD.',
    'p.csv, line 8: more cells than columns. Put quotes around any ",".',
    'p.csv, line 9: the catalog has no printing "zz". Import it first.',
  ]);
  expect(summary).toContain('p.csv (prices): 8 rows, 2 imported, 6 rejected');
  expect(report.failedFiles).toBe(0);
  expect(await marketOf(server, 'b')).toEqual({ Normal: { NM: 2.5 } });
});

test('a catalog row needs a known game, UTF-8 and an id of its own', async () => {
  const rows = [
    'c,chess,,,,Rook',
    'sample-1,magic,,,,Owl',
    'd,Yu-Gi-Oh!,,,,Imp',
    'd,magic,,,,Elf',
    'e,magic,,,,Fée',
  ];
  const { problems } = await load({ 'c.csv': Buffer.from(catalogCsv(...rows), 'latin1') });
  expect(problems).toEqual(
    ['"chess" is not one of', 'sample cards', 'line 4 already has the id', 'not UTF-8'].map(
      (cause) => expect.stringContaining(cause),
    ),
  );
  expect((await catalogOf(server)).map(({ id }) => id)).toEqual(['a', 'b', 'd']);
});

test('real files cannot price a sample card', async () => {
  await server.services.catalogWriter.printings([{ id: 'sample-x', game: 'magic', name: 'X' }], {
    sample: true,
  });
  const { report } = await load({ 'p.csv': pricesCsv('sample-x,Normal,NM,5,,') });
  expect(report.failedFiles).toBe(1);
  expect(await marketOf(server, 'sample-x')).toEqual({ Normal: {} });
});

describe('a file that is not whole leaves the old price', () => {
  const priced = (market) => productsCsv([`7,"Mossling",1,Rare,Normal,${market},1.00,`]);
  const json = envelope([{ productId: 7, marketPrice: 125, subTypeName: 'Normal' }]);
  test.each([
    ['cut in a price', priced(125).slice(0, -8), 'cut off in line 2'],
    ['cut in a quote', priced(125).split('ling')[0], 'line 2 has no end'],
    ['cut JSON', json.slice(0, -9), 'not whole JSON'],
    [
      'a failure',
      '{"success":false,"errors":["down"],"results":[]}',
      'reported a failure: ["down"]',
    ],
    ['an error page', '<html>Bad gateway</html>', 'a web page'],
  ])('%s', async (_, prices, cause) => {
    await load({ '2025-01-01/old.csv': priced(100) });
    const { report, problems } = await load({ '2025-01-02/prices': prices });
    expect([report.failedFiles, problems]).toEqual([1, [expect.stringContaining(cause)]]);
    expect(await marketOf(server, 'tcgplayer-7')).toEqual({ Normal: { NM: 100 } });
  });
});

test('a folder may hold other files, but a file asked for by name must be ours', async () => {
  const folder = await folderOf({
    'notes.txt': 'Bought in May',
    'empty.csv': '',
    'short.csv': lines('printingId,variant,market', 'a,Normal,1'),
    'deep/er/renamed.dat': pricesCsv('a,Normal,NM,3,,'),
  });
  const { report } = await importInto(server, [folder]);
  expect([report.failedFiles, report.ignored.length, report.emptyFiles.length]).toEqual([0, 2, 1]);
  expect(await marketOf(server, 'a')).toEqual({ Normal: { NM: 3 } });

  const named = await importInto(server, [join(folder, 'short.csv'), join(folder, 'gone.csv')]);
  expect(named.problems).toEqual([
    expect.stringContaining('gone.csv: there is no such file'),
    expect.stringContaining('it needs a column named "condition"'),
  ]);
});

test('an interrupted import, repeated, gives what an unbroken one does', async () => {
  const rows = Array.from(
    { length: 1200 },
    (_, at) => `${at + 1},Card ${at},${at},Rare,Foil,${at + 1}`,
  );
  const files = { '2025-01-01/p.csv': productsCsv(rows.toSpliced(700, 0, 'bad')) };
  const stop = new AbortController();
  const observer = { problem: () => stop.abort(), progress: () => undefined };
  const outcome = await load(files, { observer, signal: stop.signal }).catch((error) => error.name);
  expect(outcome).toBe('AbortError');
  expect(await catalogOf(server)).toHaveLength(502);

  await load(files);
  const resumed = await catalogOf(server);
  await emptyCatalog(server);
  await load({ ...files, 'catalog.csv': CATALOG });
  expect(resumed).toEqual(await catalogOf(server));
});

test('a price without a variant needs a printing that has only one', async () => {
  await load({ p: pricesCsv('a,Normal,NM,1,,', 'a,Foil,NM,9,,', 'b,Foil,NM,4,,') });
  const { problems } = await load({ p: pricesCsv('a,,NM,2,,', 'b,,NM,5,,') });
  expect(problems).toEqual(['p, line 2: variant is empty, and could be Foil or Normal.']);
  expect(await variantsOf(server, 'b')).toMatchObject([
    { card: { variant: 'Foil' }, prices: [{ market: 5 }] },
  ]);
});

test('graded sales keep an unknown variant unknown, and need a grade that the company gives', async () => {
  const sales = lines(
    'printingId,variant,company,grade,soldPrice,soldAt',
    'a,,psa,10.0,299.97,2020-05-27',
    'a,normal,BGS,9.5,50,2020-05-28',
    'a,,PSA,9.5,1,2020-05-27',
    'a,,PSA,,1,2020-05-27',
  );
  await load({ sales });
  const { problems } = await load({ sales });
  expect(problems).toEqual([
    'sales, line 4: grade: PSA gives no grade of 9.5.',
    'sales, line 5: grade is empty.',
  ]);
  expect(await server.db.select().from(gradedSales).orderBy(gradedSales.soldAt)).toMatchObject([
    { variant: null, company: 'PSA', grade: 10, soldPrice: 29997 },
    { variant: 'Normal', company: 'BGS', grade: 9.5, soldPrice: 5000 },
  ]);
});

test.each([
  ['daily CSV', lines('Date, USD, JPY, GBP, ', '06 March 2025, 1.25, 150.000, 0.5, ')],
  [
    'history CSV',
    lines('Date,USD,JPY,CYP,GBP,', '2025-03-06,1.25,150,N/A,0.5,', '2025-03-05,1,1,N/A,1,'),
  ],
  [
    'XML',
    `<?xml version="1.0"?><g:Envelope xmlns:g="urn:g"><Cube><Cube time='2025-03-06'><Cube currency='USD' rate='1.25'/>
      <Cube currency='JPY' rate='150'/><Cube currency='GBP' rate='0.5'/></Cube></Cube></g:Envelope>`,
  ],
])('rates per euro become rates per dollar: %s', async (_, rates) => {
  await load({ rates });
  expect(await newestRates(server.db)).toEqual({
    date: '2025-03-06',
    perDollar: { USD: 1, EUR: 0.8, JPY: 120, GBP: 0.4 },
  });
});
